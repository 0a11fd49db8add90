import { listSampleReceipts } from '../../dev/receipts/sampleReceipts';
import { seedBill } from '../../dev/seed/seedBill';
import { createLocalMediaStore } from '../../dev/standIns/localMediaStore';
import { formatPageKey } from '../../domain/media';
import { openSeededTrip } from '../e2e/support/editor';
import { expect, test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/locators';
import { openTrip } from '../e2e/support/openTrip';
import { holdRequests, openAddBill, seedScanTrip } from '../e2e/support/scanSteps';
import { setReaderFault } from '../support/admin';
import { emulatorAddress } from '../support/emulators';

test('a scan in progress', async ({ openPhone, takeScreenshot }) => {
  const { alex } = await seedScanTrip({}, { passBuyer: 'Mia' });
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  const releaseUploads = await holdRequests(page, 'devMedia');
  await holdRequests(page, 'readReceipt');

  await openAddBill(page);
  await takeScreenshot(phone, 'scan-add-bill');
  await getButton(page, 'Scan receipt').click();
  await phone.chooseSamples('berghaus.jpg');
  await expect(page.getByText('Uploading…')).toBeVisible();
  await takeScreenshot(phone, 'scan-uploading');
  releaseUploads();
  await expect(page.getByText('Reading…')).toBeVisible();
  await takeScreenshot(phone, 'scan-reading');
});

test('a scan draft', async ({ openPhone, takeScreenshot }) => {
  const { phone, page } = await openSeededTrip(openPhone, {
    reading: { currency: 'VND', total: 12_345_678 },
  });

  await getButton(page, 'Add bill').first().click();
  await takeScreenshot(phone, 'scan-draft');
  await getButton(page, /^Discard the scan/).click();
  await takeScreenshot(phone, 'scan-draft-discard');
});

test("a bill's pictures", async ({ openPhone, takeScreenshot }) => {
  const { alex, trip } = await seedScanTrip();
  const imageKeys = ['photo', 'pdf', 'missing'].map(pageId =>
    formatPageKey({ tripId: trip.id, scanId: 'scan-1', pageId }),
  );
  const mediaStore = createLocalMediaStore(alex.auth, emulatorAddress);
  for (const [index, sampleName] of ['trattoria.jpg', 'bistro.pdf'].entries()) {
    const sample = listSampleReceipts().find(({ name }) => name === sampleName);
    await mediaStore.put(imageKeys[index], await sample.render(), sample.mime);
  }
  await seedBill(trip, {
    merchant: 'Trattoria',
    imageKeys,
    lines: [{ text: 'Pizza', amount: 900 }],
  });
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  await openTrip(page);
  await getButton(page, /Trattoria/).click();
  await getButton(page, 'More options').click();

  await phone.goOffline();
  await getButton(page, 'See the receipt').click();
  await expect(page.getByText('Pictures need internet')).toBeVisible();
  await takeScreenshot(phone, 'scan-picture-offline');
  await phone.goOnline();
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  await takeScreenshot(phone, 'scan-picture');
  await getButton(page, 'Zoom in').click();
  await takeScreenshot(phone, 'scan-picture-zoomed');

  await getButton(page, 'Next page').click();
  await expect(getButton(page, 'Open PDF')).toBeVisible();
  await takeScreenshot(phone, 'scan-picture-pdf');
  await getButton(page, 'Next page').click();
  await expect(page.getByText('This picture is gone')).toBeVisible();
  await takeScreenshot(phone, 'scan-picture-missing');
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
