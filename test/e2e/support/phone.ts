import { expect, type FileChooser, type Page } from '@playwright/test';
import { formatPhonePath, type LaunchOptions } from '../../../dev/browser/phone/phoneControls';
import type { PhoneSettings } from '../../../dev/browser/phone/phoneSettings';
import { listSampleReceipts } from '../../../dev/receipts/sampleReceipts';
import { getPreviewOrigin } from '../../../dev/stack/previewServer';
import { listSignInMails } from '../../../dev/standIns/inbox';
import type { Account } from '../../support/clients';
import { emulatorAddress } from '../../support/emulators';

/** The origin of the preview, and of the app's invitation and sign-in links. */
export const PREVIEW_ORIGIN = getPreviewOrigin(emulatorAddress);

const PHONE_NAME = 'test';

/** Chromium logs each refused request as an error, and so does Firestore a lost connection. */
const NETWORK_LOG_PATTERNS = [
  /^Failed to load resource/,
  /Could not reach Cloud Firestore backend/,
];

async function renderSample(name: string) {
  const sample = listSampleReceipts().find(candidate => candidate.name === name);
  if (!sample) {
    throw new Error(`No sample receipt is named ${name}`);
  }
  return { name, mimeType: sample.mime, buffer: await sample.render() };
}

/** Returns an array that collects the uncaught errors and console errors of `page`. */
function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack || error.message));
  page.on('console', message => {
    const isNetworkLog = NETWORK_LOG_PATTERNS.some(pattern => pattern.test(message.text()));
    if (message.type() === 'error' && !isNetworkLog) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** One simulated phone. Use the app through `page`; the methods operate what is around the app. */
export class Phone {
  readonly page: Page;
  /** The user that the phone was opened with. */
  readonly user: Account;
  private readonly errors: string[];
  private readonly allowedErrorPatterns: RegExp[] = [];
  private readonly openFileChoosers: FileChooser[] = [];

  constructor(page: Page, user: Account) {
    this.page = page;
    this.user = user;
    this.errors = collectErrors(page);
    page.on('filechooser', chooser => this.openFileChoosers.push(chooser));
  }

  /** Starts the app anew. Its storage, its session and the settings (offline too) are kept. */
  async restart(launchOptions: LaunchOptions = {}) {
    await this.page.evaluate(() => window.phone?.waitForStorage());
    await this.page.goto(PREVIEW_ORIGIN + formatPhonePath(PHONE_NAME, launchOptions));
    await this.page.waitForFunction(() => window.phone !== undefined);
  }

  async updateSettings(changes: Partial<PhoneSettings>) {
    await this.page.evaluate(settings => window.phone.updateSettings(settings), changes);
  }

  goOffline() {
    return this.updateSettings({ isOffline: true });
  }

  goOnline() {
    return this.updateSettings({ isOffline: false });
  }

  /** Switches the account without going through the sign-in screen. */
  async signIn({ email }: { email: string }) {
    await this.page.evaluate(address => window.phone.signIn(address), email);
  }

  async openLink(url: string) {
    await this.page.evaluate(link => window.phone.openLink(link), url);
  }

  /** Answers the camera or the picker. Call it after the tap that opens it; `[]` cancels. */
  async chooseFiles(files: Parameters<FileChooser['setFiles']>[0]) {
    await expect
      .poll(() => this.openFileChoosers.length, 'the app opens the camera or a picker')
      .toBeGreaterThan(0);
    await this.openFileChoosers.shift().setFiles(files);
  }

  /** Answers the camera or the picker with sample receipts, such as `berghaus.jpg`. */
  async chooseSamples(...names: string[]) {
    await this.chooseFiles(await Promise.all(names.map(renderSample)));
  }

  /** Shows a PNG, such as another phone's screenshot, to the open QR scanner. */
  async scanQrCode(png: Buffer) {
    await this.page.getByTestId('qr-scanner-stand-in').dispatchEvent('click');
    await this.chooseFiles({ name: 'qr.png', mimeType: 'image/png', buffer: png });
  }

  getState() {
    return this.page.evaluate(() => window.phone.getState());
  }

  /** Waits until the app has shared a text, and returns the last one. */
  async getSharedText(): Promise<string> {
    await this.page.waitForFunction(() => window.phone.getState().sharedTexts.length > 0);
    return (await this.getState()).sharedTexts.at(-1);
  }

  /** Waits until the app has shared a file, and returns the last one. */
  async getSharedFile(): Promise<{ name: string; mime: string; bytes: Buffer }> {
    await this.page.waitForFunction(() => window.phone.getState().sharedFiles.length > 0);
    const { name, mime, url } = (await this.getState()).sharedFiles.at(-1);
    const bytes = await this.page.evaluate(
      async objectUrl => new Uint8Array(await (await fetch(objectUrl)).arrayBuffer()),
      url,
    );
    return { name, mime, bytes: Buffer.from(bytes) };
  }

  readClipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  async writeClipboard(text: string) {
    await this.page.evaluate(value => navigator.clipboard.writeText(value), text);
  }

  listPurchases() {
    return this.page.evaluate(() => window.phone.listPurchases());
  }

  async approveLastPurchase() {
    const { transactionId } = (await this.listPurchases()).at(-1);
    await this.page.evaluate(id => window.phone.approvePurchase(id), transactionId);
  }

  async refundLastPurchase() {
    const { transactionId } = (await this.listPurchases()).at(-1);
    await this.page.evaluate(id => window.phone.refundPurchase(id), transactionId);
  }

  /** Keeps errors that match `pattern` from failing the test. */
  allowError(pattern: RegExp) {
    this.allowedErrorPatterns.push(pattern);
  }

  listUnexpectedErrors(): string[] {
    return this.errors.filter(
      error => !this.allowedErrorPatterns.some(pattern => pattern.test(error)),
    );
  }

  close() {
    return this.page.context().close();
  }
}

/** Waits for a sign-in mail to `email`, and returns the newest link. */
export async function waitForSignInLink(email: string): Promise<string> {
  const findMail = async () =>
    (await listSignInMails(emulatorAddress)).find(mail => mail.email === email.toLowerCase());
  await expect.poll(findMail, `a sign-in mail to ${email}`).toBeDefined();
  return (await findMail()).link;
}
