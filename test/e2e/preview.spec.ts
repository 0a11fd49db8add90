import type { Page } from '@playwright/test';
import { sendSignInLinkToEmail } from 'firebase/auth';
import { getEmulatorOrigin, PROJECT_ID } from '../../dev/standIns/emulatorAddress';
import { createSignedOutClient, createUniqueEmail } from '../support/clients';
import { emulatorAddress } from '../support/emulators';
import { expect, test } from './support/fixtures';
import { PREVIEW_ORIGIN } from './support/phone';

const EMULATOR_CONFIG_URL = `${getEmulatorOrigin(emulatorAddress, 'auth')}/emulator/v1/projects/${PROJECT_ID}/config`;

function canReachEmulators(page: Page, phoneName: string): Promise<boolean> {
  return page
    .frameLocator(`#phone-${phoneName}`)
    .locator('body')
    .evaluate(
      (_body, url) =>
        fetch(url).then(
          () => true,
          () => false,
        ),
      EMULATOR_CONFIG_URL,
    );
}

test.beforeEach(({ page }) => page.goto(PREVIEW_ORIGIN));

test('a test login signs in one phone only', async ({ page }) => {
  await page.getByRole('button', { name: 'Sign in as Mia on phone B' }).click();

  await expect(page.locator('figcaption')).toHaveText([/Signed out/, /mia@example\.com/]);
});

test('the offline switch fails the requests of one phone only', async ({ page }) => {
  await page.getByRole('switch', { name: 'Offline' }).check();

  expect(await canReachEmulators(page, 'A')).toBe(false);
  expect(await canReachEmulators(page, 'B')).toBe(true);
});

test('the inbox lists a requested sign-in link', async ({ page }) => {
  const email = createUniqueEmail();
  const { auth } = createSignedOutClient();
  await sendSignInLinkToEmail(auth, email, { url: PREVIEW_ORIGIN, handleCodeInApp: true });

  await expect(page.getByRole('region', { name: 'Inbox' })).toContainText(email);
});

test('the preview serves the sample receipt that the panel offers', async ({ page }) => {
  const [sampleName] = await page
    .getByLabel('Receipt to scan')
    .selectOption({ label: 'Mountain hut (German)' });

  const response = await page.request.get(`${PREVIEW_ORIGIN}/samples/${sampleName}`);
  expect(response.headers()['content-type']).toBe('image/jpeg');
});

test('a narrow window offers the sign-in link over the phone', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const phone = page.frameLocator('#phone-A');
  await phone.getByRole('textbox', { name: 'E-mail address' }).fill(createUniqueEmail());
  await phone.getByRole('button', { name: 'Send me a sign-in link' }).click();

  await page.getByRole('button', { name: 'Open the sign-in link' }).click();

  await expect(phone.getByRole('heading', { name: 'What should we call you?' })).toBeVisible();
});
