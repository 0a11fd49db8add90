import { expect, type Page } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';
import { seedTrip } from '../../../dev/seed/seedTrip';
import type { SeededTrip, TripSeed } from '../../../dev/seed/tripSeed';
import { createId } from '../../../src/services/createId';
import { adminFirestore } from '../../support/admin';
import { buildScan } from '../../support/billForms';
import { type Account, createUser } from '../../support/clients';
import { getButton } from './locators';
import { openTrip } from './openTrip';
import type { Phone } from './phone';
import type { PhoneOptions } from './phonePool';

interface TripOptions extends Omit<TripSeed, 'members'> {
  otherMembers?: (Account | string)[];
  /** Gives Alex a scan draft: these fields override the reading of `buildScan`. */
  reading?: object;
}

async function seedScanDraft(trip: SeededTrip, readingOverrides: object) {
  const scanId = createId();
  const { source, status, ms, isDraft, reading } = buildScan(readingOverrides);
  await adminFirestore.doc(`scans/${scanId}`).set({
    source,
    status,
    ms,
    isDraft,
    reading,
    userId: trip.creator.userId,
    tripId: trip.id,
    imageKeys: [`trips/${trip.id}/scans/${scanId}/page-1`],
    createdAt: Timestamp.now(),
  });
}

/** Taps a button of the open sheet, and waits until that sheet has closed. */
export async function answerSheet(page: Page, name: string) {
  const button = page.getByRole('dialog').getByRole('button', { name, exact: true });
  await button.click();
  await button.waitFor({ state: 'hidden' });
}

/** Seeds a trip that Alex created, and opens it on Alex's phone. */
export async function openSeededTrip(
  openPhone: (options: PhoneOptions) => Promise<Phone>,
  { otherMembers = [], reading, ...seed }: TripOptions = {},
) {
  const alex = await createUser();
  const trip = await seedTrip({ ...seed, members: [alex, ...otherMembers] });
  if (reading) {
    await seedScanDraft(trip, reading);
  }
  const phone = await openPhone({ user: alex });
  await openTrip(phone.page);
  return { trip, phone, page: phone.page };
}

export async function openNewBill(page: Page, kind: 'receipt' | 'amount') {
  await getButton(page, 'Add bill').first().click();
  await getButton(page, kind === 'receipt' ? /^Type the lines/ : /^Amount only/).click();
}

export async function openScanDraft(page: Page) {
  await getButton(page, 'Add bill').first().click();
  await getButton(page, /^Berghaus Alpenblick/).click();
}

export async function openBillEditor(page: Page, merchant: RegExp) {
  await getButton(page, merchant).click();
  await getButton(page, 'More options').click();
  await answerSheet(page, 'Edit bill');
  await getButton(page, /^Paid by/).waitFor();
}

/** Types each text into the focused input, and presses the keyboard's next key after it. */
export async function typeFields(page: Page, texts: string[]) {
  let previousInput = null;
  for (const text of texts) {
    // The form moves the focus in a later task than the key press.
    previousInput = await page.waitForFunction(previous => {
      const input = document.querySelector('input:focus');
      return input !== previous && input;
    }, previousInput);
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }
}

export async function selectCurrency(page: Page, currency: string) {
  await getButton(page, /^Currency/).click();
  await page.getByLabel('Search by name or code').fill(currency);
  await page
    .getByRole('radio', { name: new RegExp(currency) })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Returns the server's documents of one of the trip's collections, without tombstones. */
export async function fetchDocuments(trip: SeededTrip, collection: string) {
  const query = adminFirestore.collection(`trips/${trip.id}/${collection}`);
  const snapshot = await query.where('deleted', '==', false).get();
  return snapshot.docs.map(document => document.data());
}
