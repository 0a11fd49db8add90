import { seedTrip } from '../../dev/seed/seedTrip';
import { expect, test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/locators';
import {
  BUY_PACK_LABEL,
  BUY_PASS_LABEL,
  failRequests,
  openPurchases,
  seedScanTrip,
} from '../e2e/support/scanSteps';
import { setUserCounters } from '../support/admin';
import { createUser } from '../support/clients';

test('purchases in a trip', async ({ openPhone, takeScreenshot }) => {
  const { alex } = await seedScanTrip({ freeScansLeft: 0 });
  const phone = await openPhone({ user: alex, settings: { purchaseOutcome: 'failed' } });
  const { page } = phone;

  await openPurchases(page);
  await takeScreenshot(phone, 'purchases');
  await phone.goOffline();
  await takeScreenshot(phone, 'purchases-offline');
  await phone.goOnline();
  await getButton(page, BUY_PASS_LABEL).click();
  await takeScreenshot(phone, 'purchases-failed');

  await phone.updateSettings({ purchaseOutcome: 'purchased' });
  const stopFailing = await failRequests(page, 'verifyPurchase');
  await getButton(page, BUY_PACK_LABEL).click();
  await expect(page.getByText('Paid, and on its way')).toBeVisible();
  await phone.updateSettings({ purchaseOutcome: 'pending' });
  await getButton(page, BUY_PASS_LABEL).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await takeScreenshot(phone, 'purchases-unfinished');

  await stopFailing();
  await phone.approveLastPurchase();
  await getButton(page, 'Restore').click();
  await expect(page.getByText('0 free scans and 10 pack scans left')).toBeVisible();
  await expect(page.getByText('You bought the Trip Pass')).toBeVisible();
  await takeScreenshot(phone, 'purchases-active');
  await getButton(page, 'Dismiss').waitFor({ state: 'hidden' });
  await page
    .getByText(/^Paid ·/)
    .last()
    .scrollIntoViewIfNeeded();
  await takeScreenshot(phone, 'purchases-history');
});

test('purchases from Settings, with a spare pass', async ({ openPhone, takeScreenshot }) => {
  const alex = await createUser();
  await setUserCounters(alex, { passCreditsLeft: 1 });
  const placeholders = 'Bea Cem Dana Eli Finn Gus Hana Ivo Jo Kai Lu'.split(' ');
  const name = "Maximiliane's thirtieth birthday in the Bernese Oberland";
  await seedTrip({ name, members: [alex, ...placeholders] });
  const phone = await openPhone({ user: alex, settings: { isStoreUnavailable: true } });
  const { page } = phone;

  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /Purchases/).click();
  await takeScreenshot(phone, 'purchases-unavailable');
  await phone.updateSettings({ isStoreUnavailable: false });
  await getButton(page, 'Retry').click();
  await getButton(page, 'Choose a trip').click();
  await takeScreenshot(phone, 'purchases-choose-trip');
  await getButton(page, /Maximiliane/).click();
  await takeScreenshot(phone, 'purchases-spare-pass');
});
