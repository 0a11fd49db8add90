import { seedTrip } from '../../dev/seed/seedTrip';
import { getUserCounters, setUserCounters } from '../support/admin';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { openTrip } from './support/openTrip';
import {
  BUY_PACK_LABEL,
  BUY_PASS_LABEL,
  failRequests,
  holdRequests,
  openAddBill,
  openPurchases,
  seedScanTrip,
  waitForScannedBill,
} from './support/scanSteps';

const NO_SCANS = { freeScansLeft: 0 };

test('acceptance 8: without scans, Scan opens Purchases and typing still works', async ({
  openPhone,
}) => {
  const { alex } = await seedScanTrip(NO_SCANS);
  const { page } = await openPhone({ user: alex });

  await openAddBill(page);
  await getButton(page, 'Scan receipt').click();
  await expect(page.getByRole('heading', { name: 'Keep scanning' })).toBeVisible();
  await expect(page.getByText('0 free scans and 0 pack scans left')).toBeVisible();

  await getButton(page, 'Type the lines instead, always free').click();
  await page.getByRole('textbox', { name: 'Item' }).fill('Pizza');
  await page.getByRole('textbox', { name: 'Unit price' }).fill('12.50');
  await getButton(page, 'Save bill').click();
  await expect(getButton(page, 'Add Pizza')).toBeVisible();
});

test("acceptance 9: one member's Trip Pass lets another scan for free", async ({ openPhone }) => {
  const { alex, mia } = await seedScanTrip(NO_SCANS);
  const [buyer, scanner] = await Promise.all([openPhone({ user: mia }), openPhone({ user: alex })]);
  await openAddBill(scanner.page);
  await expect(getButton(scanner.page, /No scans left/)).toBeVisible();

  await openPurchases(buyer.page);
  await getButton(buyer.page, BUY_PASS_LABEL).click();
  await expect(buyer.page.getByText('You bought the Trip Pass')).toBeVisible();

  await expect(getButton(scanner.page, /Trip Pass from Mia/)).toBeVisible();
  await getButton(scanner.page, 'PDF').click();
  await scanner.chooseSamples('bistro.pdf');
  await waitForScannedBill(scanner.page);
  expect(await getUserCounters(alex)).toMatchObject({ freeScansLeft: 0, packScansLeft: 0 });
});

test('buying a pack leads straight back to the scan', async ({ openPhone }) => {
  const { alex } = await seedScanTrip(NO_SCANS);
  const { page } = await openPhone({ user: alex, settings: { sampleReceiptName: 'bistro.pdf' } });

  await openAddBill(page);
  await getButton(page, 'PDF').click();
  await getButton(page, BUY_PACK_LABEL).click();

  await waitForScannedBill(page);
  await getButton(page, 'Back').click();
  await expect(getButton(page, '9 pack scans left')).toBeVisible();
});

test("someone else's pass leads straight back to the scan", async ({ openPhone }) => {
  const { alex, mia } = await seedScanTrip(NO_SCANS);
  const [buyer, scanner] = await Promise.all([
    openPhone({ user: mia }),
    openPhone({ user: alex, settings: { sampleReceiptName: 'berghaus.jpg' } }),
  ]);
  await openAddBill(scanner.page);
  await getButton(scanner.page, 'Several pages').click();
  await expect(getButton(scanner.page, BUY_PASS_LABEL)).toBeVisible();

  await openPurchases(buyer.page);
  await getButton(buyer.page, BUY_PASS_LABEL).click();

  await expect(getButton(scanner.page, 'Read this page')).toBeVisible();
});

test('captured pages survive a purchase when the last scan is used elsewhere', async ({
  openPhone,
}) => {
  const { alex } = await seedScanTrip();
  const { page } = await openPhone({ user: alex, settings: { sampleReceiptName: 'berghaus.jpg' } });
  await openAddBill(page);
  await getButton(page, 'Several pages').click();
  await getButton(page, 'Add page').click();
  await expect(page.getByText('Page 2 of 2')).toBeVisible();

  await setUserCounters(alex, NO_SCANS);
  await getButton(page, 'Get more scans').click();
  await getButton(page, BUY_PACK_LABEL).click();

  await expect(getButton(page, 'Read 2 pages')).toBeEnabled();
});

test('the second of two simultaneous passes is used on another trip', async ({ openPhone }) => {
  const { alex, mia } = await seedScanTrip();
  await seedTrip({ name: 'Lisbon', members: [alex] });
  const [firstBuyer, { page }] = await Promise.all([
    openPhone({ user: mia }),
    openPhone({ user: alex }),
  ]);
  const releaseRequests = await holdRequests(page, 'verifyPurchase');
  await Promise.all([openPurchases(firstBuyer.page), openPurchases(page)]);

  await getButton(page, BUY_PASS_LABEL).click();
  await getButton(firstBuyer.page, BUY_PASS_LABEL).click();
  await expect(page.getByText('Mia bought the Trip Pass')).toBeVisible();
  await expect(getButton(page, BUY_PASS_LABEL)).toBeHidden();
  releaseRequests();
  await expect(page.getByText('You have 1 spare Trip Pass')).toBeVisible();

  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /Purchases/).click();
  await getButton(page, 'Choose a trip').click();
  await getButton(page, /Lisbon/).click();
  await getButton(page, 'Use your spare pass').click();
  await expect(page.getByText('Trip Pass for Lisbon')).toBeVisible();
  expect(await getUserCounters(alex)).toMatchObject({ passCreditsLeft: 0 });
});

test('an interrupted purchase completes at the next launch, for its trip', async ({
  openPhone,
}) => {
  const { alex } = await seedScanTrip();
  await seedTrip({ name: 'Lisbon', members: [alex] });
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  const stopFailing = await failRequests(page, 'verifyPurchase');
  await openPurchases(page);
  await getButton(page, BUY_PASS_LABEL).click();
  await expect(page.getByText('Paid, and on its way')).toBeVisible();

  await page.goto('about:blank');
  await stopFailing();
  await phone.restart();

  await openTrip(page);
  await expect(getButton(page, /Your Trip Pass/)).toBeVisible();
  await expect.poll(() => phone.listPurchases()).toMatchObject([{ isFinished: true }]);
});

test('a pending pass arrives on Restore once it is approved', async ({ openPhone }) => {
  const { alex } = await seedScanTrip();
  const phone = await openPhone({ user: alex, settings: { purchaseOutcome: 'pending' } });
  const { page } = phone;
  await openPurchases(page);

  await getButton(page, BUY_PASS_LABEL).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await expect(getButton(page, BUY_PASS_LABEL)).toBeHidden();

  await phone.approveLastPurchase();
  await getButton(page, 'Restore').click();
  await expect(page.getByText('You bought the Trip Pass')).toBeVisible();
});

test('a refund ends the pass and shows in the past purchases', async ({ openPhone }) => {
  const { alex } = await seedScanTrip();
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  await openPurchases(page);
  await getButton(page, BUY_PASS_LABEL).click();
  await expect(page.getByText('The Trip Pass is on for everyone.')).toBeVisible();

  await phone.refundLastPurchase();

  await expect(getVisibleText(page, /^Refunded/)).toBeVisible();
  await expect(getButton(page, BUY_PASS_LABEL)).toBeEnabled();
});

test('a cancelled and a failed purchase each say so', async ({ openPhone }) => {
  const { alex } = await seedScanTrip();
  const phone = await openPhone({ user: alex, settings: { purchaseOutcome: 'cancelled' } });
  const { page } = phone;
  await openPurchases(page);

  await getButton(page, BUY_PACK_LABEL).click();
  await expect(page.getByText('Purchase cancelled')).toBeVisible();

  await phone.updateSettings({ purchaseOutcome: 'failed' });
  await getButton(page, BUY_PACK_LABEL).click();
  await expect(page.getByRole('alert')).toContainText("The purchase didn't go through.");
  expect(await getUserCounters(alex)).toMatchObject({ packScansLeft: 0 });
});

test('an unavailable store can be retried', async ({ openPhone }) => {
  const { alex } = await seedScanTrip();
  const phone = await openPhone({ user: alex, settings: { isStoreUnavailable: true } });
  const { page } = phone;
  await openPurchases(page);
  await expect(page.getByText("The store isn't answering.")).toBeVisible();

  await phone.updateSettings({ isStoreUnavailable: false });
  await getButton(page, 'Retry').click();

  await expect(getButton(page, BUY_PASS_LABEL)).toBeEnabled();
});

test('a build without billing says that purchases are unavailable', async ({ openPhone }) => {
  const { alex } = await seedScanTrip();
  const { page } = await openPhone({ user: alex, settings: { hasBilling: false } });

  await openPurchases(page);

  await expect(page.getByText('Purchases are unavailable')).toBeVisible();
  await expect(getButton(page, 'Buy for everyone')).toBeDisabled();
});
