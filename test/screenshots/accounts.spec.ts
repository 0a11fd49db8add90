import { seedTrip } from '../../dev/seed/seedTrip';
import {
  blockFirestore,
  failNextSignIn,
  openSettings,
  requestSignInLink,
} from '../e2e/support/accountFlows';
import { test } from '../e2e/support/fixtures';
import { getButton, getField, getHeading, getSheet } from '../e2e/support/locators';
import { waitForSignInLink } from '../e2e/support/phone';
import { createUniqueEmail, createUser } from '../support/clients';

test('signing in', async ({ openPhone, takeScreenshot }) => {
  const phone = await openPhone({ user: null });
  const { page } = phone;
  await getField(page, 'E-mail address').waitFor();
  await takeScreenshot(phone, 'auth-welcome');

  await phone.openLink('tabaway://join/ABCDEF');
  await getField(page, 'E-mail address').fill('alex@example');
  await getButton(page, 'Send me a sign-in link').click();
  await takeScreenshot(phone, 'auth-welcome-invited-error');

  const email = createUniqueEmail();
  await requestSignInLink(page, email);
  await takeScreenshot(phone, 'auth-check-mail');

  const link = await waitForSignInLink(email);
  await failNextSignIn(page, 'EXPIRED_OOB_CODE');
  await phone.openLink(link);
  await getHeading(page, "That link didn't work").waitFor();
  await takeScreenshot(phone, 'auth-link-expired');

  await failNextSignIn(page, 'INVALID_EMAIL');
  await phone.openLink(link);
  await getHeading(page, 'Confirm your address').waitFor();
  await takeScreenshot(phone, 'auth-confirm-address');

  await phone.goOffline();
  await getButton(page, 'Sign in').click();
  await takeScreenshot(phone, 'auth-link-offline');

  const unblockFirestore = await blockFirestore(page);
  await phone.goOnline();
  await getButton(page, 'Retry').click();
  await getButton(page, 'Sign out').waitFor();
  await takeScreenshot(phone, 'auth-launch-slow');

  await phone.goOffline();
  await takeScreenshot(phone, 'auth-launch-offline');

  await unblockFirestore();
  await phone.goOnline();
  await getField(page, 'Your name').waitFor();
  await takeScreenshot(phone, 'auth-profile');
});

test('settings', async ({ openPhone, takeScreenshot }) => {
  const alex = await createUser();
  await seedTrip({ members: [alex, 'Sam'], bills: [{ total: 3000 }] });
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  await page.getByText('15.00 EUR').waitFor();
  await openSettings(page);
  await takeScreenshot(phone, 'settings');

  await getButton(page, 'Delete account').click();
  await takeScreenshot(phone, 'settings-delete-account');
  await getButton(page, 'Keep my account').click();

  await phone.goOffline();
  await getButton(page, /^Language/).click();
  await takeScreenshot(phone, 'settings-language');
  await page.getByRole('radio', { name: 'Svenska' }).click();

  await getButton(page, /^Your name/).click();
  await getField(page, 'Your name').fill('Alexandra Konstantinopoulou-Whitfield');
  await takeScreenshot(phone, 'settings-name');
  await getButton(page, 'Save').click();
  await getSheet(page, 'Change your name').waitFor({ state: 'hidden' });
  await takeScreenshot(phone, 'settings-offline');

  await getButton(page, 'Sign out').click();
  await takeScreenshot(phone, 'settings-sign-out-unsynced');
});
