import { setReaderFault } from '../support/admin';
import { expect, test } from '../e2e/support/fixtures';
import {
  getButton,
  holdRequests,
  openAddBill,
  seedScanTrip,
  waitForScannedBill,
} from '../e2e/support/scanSteps';

test('a scan from the photo to its pictures', async ({ openPhone, takeScreenshot }) => {
  const { alex } = await seedScanTrip({}, { passBuyer: 'Mia' });
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  const releaseUploads = await holdRequests(page, 'devMedia');
  const releaseReading = await holdRequests(page, 'readReceipt');

  await openAddBill(page);
  await takeScreenshot(phone, 'scan-add-bill');
  await getButton(page, 'Scan receipt').click();
  await phone.chooseSamples('berghaus.jpg');
  await expect(page.getByText('Uploading…')).toBeVisible();
  await takeScreenshot(phone, 'scan-uploading');
  releaseUploads();
  await expect(page.getByText('Reading…')).toBeVisible();
  await takeScreenshot(phone, 'scan-reading');
  releaseReading();
  await waitForScannedBill(page);

  await phone.goOffline();
  await getButton(page, 'Show the receipt').click();
  await takeScreenshot(phone, 'scan-picture-offline');
  await phone.goOnline();
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  await takeScreenshot(phone, 'scan-picture');
  await page.mouse.dblclick(100, 300, { delay: 30 });
  await takeScreenshot(phone, 'scan-picture-zoomed');

  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await takeScreenshot(phone, 'scan-draft');
});

test('page review and failures', async ({ openPhone, takeScreenshot }) => {
  const { alex, trip } = await seedScanTrip();
  await setReaderFault(trip.id, true);
  const phone = await openPhone({ user: alex, settings: { isCameraDenied: true } });
  const { page } = phone;

  await openAddBill(page);
  await phone.goOffline();
  await takeScreenshot(phone, 'scan-add-bill-offline');
  await phone.goOnline();
  await getButton(page, 'Several pages').click();
  await takeScreenshot(phone, 'scan-camera-denied');

  await getButton(page, 'PDF').click();
  await phone.chooseSamples('bistro.pdf');
  await expect(page.getByRole('alert')).toBeVisible();
  await takeScreenshot(phone, 'scan-failed-pdf');
  await getButton(page, 'Remove').click();
  await takeScreenshot(phone, 'scan-no-pages');

  await getButton(page, 'From photos').click();
  await phone.chooseSamples('supermarket-1.jpg');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  await takeScreenshot(phone, 'scan-one-page');
  await getButton(page, 'Add page').click();
  await phone.chooseSamples('supermarket-2.jpg', 'trattoria.jpg');
  await expect(page.getByText('Page 2 of 3')).toBeVisible();
  await takeScreenshot(phone, 'scan-pages');
  await getButton(page, 'Read 3 pages').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await takeScreenshot(phone, 'scan-failed');
});
