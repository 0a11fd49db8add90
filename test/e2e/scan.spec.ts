import { createPdf, lockPdf } from '../../dev/receipts/createPdf';
import { seedTrip } from '../../dev/seed/seedTrip';
import { createLocalMediaStore } from '../../dev/standIns/localMediaStore';
import { MAX_FILE_BYTES } from '../../domain/limits';
import { adminFirestore, getUserCounters, setReaderFault } from '../support/admin';
import { createUser } from '../support/clients';
import { emulatorAddress } from '../support/emulators';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { openTrip, TRIP_NAME } from './support/openTrip';
import { holdRequests, openAddBill, seedScanTrip, waitForScannedBill } from './support/scanSteps';

const FAILURE_MESSAGE = "Couldn't read – retry or type lines";

async function listScans({ userId }) {
  const scans = await adminFirestore.collection('scans').where('userId', '==', userId).get();
  return scans.docs.map(scan => scan.data());
}

test('acceptance 11: a failed scan offers a retry and uses no scan', async ({ openPhone }) => {
  const { alex, trip } = await seedScanTrip();
  await setReaderFault(trip.id, true);
  const phone = await openPhone({ user: alex });
  const { page } = phone;

  await openAddBill(page);
  await getButton(page, 'Scan receipt').click();
  await phone.chooseSamples('berghaus.jpg');

  await expect(page.getByRole('alert')).toContainText(FAILURE_MESSAGE);
  expect(await getUserCounters(alex)).toMatchObject({ freeScansLeft: 3 });
  expect((await phone.getState()).crashReports).toMatchObject([
    { metadata: { code: 'readingFailed' } },
  ]);

  await setReaderFault(trip.id, false);
  await getButton(page, 'Retry').click();
  await waitForScannedBill(page);
  expect(await listScans(alex)).toMatchObject([{ status: 'done' }]);
  expect(await getUserCounters(alex)).toMatchObject({ freeScansLeft: 2 });
});

test('each member reads a scanned German bill in their own language', async ({ openPhone }) => {
  const [alex, chloe, diego] = await Promise.all([
    createUser({ displayName: 'Alex', language: 'en' }),
    createUser({ displayName: 'Chloé', language: 'fr' }),
    createUser({ displayName: 'Diego', language: 'es' }),
  ]);
  await seedTrip({ name: TRIP_NAME, members: [alex, chloe, diego] });
  const phone = await openPhone({ user: alex });
  await openAddBill(phone.page);
  await getButton(phone.page, 'Scan receipt').click();
  await phone.chooseSamples('berghaus.jpg');
  await waitForScannedBill(phone.page);
  await getButton(phone.page, 'Save bill').click();
  await expect(getButton(phone.page, 'Close bill')).toBeVisible();

  async function expectAboveOriginal(page, translation) {
    const translationBox = await getVisibleText(page, translation).boundingBox();
    const originalBox = await getVisibleText(page, 'Gemischter Salat').boundingBox();
    expect(translationBox.y).toBeLessThan(originalBox.y);
  }

  async function openBillAs(user) {
    const { page } = await openPhone({ user });
    await openTrip(page);
    await getButton(page, /Berghaus Alpenblick/i).click();
    return page;
  }

  await expectAboveOriginal(phone.page, 'Mixed salad');
  await expectAboveOriginal(await openBillAs(chloe), /^Salade (mixte|composée)$/);
  await expectAboveOriginal(await openBillAs(diego), 'Ensalada mixta');
});

test('several pages are read as retaken, reordered and removed', async ({ openPhone }) => {
  const { alex } = await seedScanTrip();
  const phone = await openPhone({ user: alex });
  const { page } = phone;

  await openAddBill(page);
  await getButton(page, 'Several pages').click();
  await phone.chooseSamples('trattoria.jpg');
  await getButton(page, 'Add page').click();
  await phone.chooseSamples('supermarket-1.jpg');
  await getButton(page, 'Move left').click();
  await getButton(page, 'Add page').click();
  await phone.chooseSamples('berghaus.jpg');
  await expect(page.getByText('Page 3 of 3')).toBeVisible();
  await getButton(page, 'Remove').click();

  const secondThumbnail = page.getByRole('tab', { name: 'Page 2' }).locator('img');
  const replacedSource = await secondThumbnail.getAttribute('src');
  await getButton(page, 'Retake').click();
  await phone.chooseSamples('supermarket-2.jpg');
  await expect(secondThumbnail).not.toHaveAttribute('src', replacedSource);
  await getButton(page, 'Read 2 pages').click();

  await waitForScannedBill(page);
  const [{ reading }] = await listScans(alex);
  expect(reading.lines.map(line => line.amount)).toEqual([
    189, 449, 379, 714, 998, 187, 159, 235, 236, 399, 520,
  ]);
});

test('a PDF is read, and handed to the share sheet when opened', async ({ openPhone }) => {
  const { alex } = await seedScanTrip();
  const phone = await openPhone({ user: alex });
  const { page } = phone;

  await openAddBill(page);
  await getButton(page, 'PDF').click();
  await phone.chooseSamples('bistro.pdf');
  await waitForScannedBill(page);
  await expect(getVisibleText(page, 'Tarte aux pommes')).toBeVisible();

  await getButton(page, 'Show the receipt').click();
  await getButton(page, 'Open PDF').click();
  const sharedFile = await phone.getSharedFile();
  expect(sharedFile.name).toBe('receipt.pdf');
  expect(sharedFile.bytes.subarray(0, 5).toString()).toBe('%PDF-');
});

test('an oversized and a locked PDF are each refused with their reason', async ({ openPhone }) => {
  const { alex } = await seedScanTrip();
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  const choosePdf = buffer =>
    phone.chooseFiles({ name: 'a.pdf', mimeType: 'application/pdf', buffer });

  await openAddBill(page);
  await getButton(page, 'PDF').click();
  await choosePdf(Buffer.alloc(MAX_FILE_BYTES + 1));
  await expect(page.getByText('This file is over 10 MB.')).toBeVisible();

  await getButton(page, 'PDF').click();
  await choosePdf(lockPdf(await createPdf(['Coffee|3.00'])));
  await expect(page.getByRole('alert')).toContainText('locked with a password', {
    timeout: 60_000,
  });
  await expect(getButton(page, 'Choose another PDF')).toBeVisible();
  expect(await getUserCounters(alex)).toMatchObject({ freeScansLeft: 3 });
});

test('a reading whose answer never arrived is a draft after a restart', async ({ openPhone }) => {
  const { alex } = await seedScanTrip();
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  const serverResponse = new Promise(resolve => {
    page.route(/\/readReceipt/, async route => {
      await phone.updateSettings({ isInBackground: true });
      resolve(await route.fetch({ timeout: 120_000 }));
    });
  });

  await openAddBill(page);
  await getButton(page, 'PDF').click();
  await phone.chooseSamples('bistro.pdf');
  await serverResponse;
  await phone.restart({ settings: { isInBackground: false } });

  await openTrip(page);
  await expect(getButton(page, '2 free scans left')).toBeVisible();
  await getButton(page, /5 lines · 109.50\sEUR/).click();
  await expect(getVisibleText(page, 'Tarte aux pommes')).toBeVisible();
});

test('a reading opens by itself when a lost connection returns', async ({ openPhone }) => {
  const { alex } = await seedScanTrip({ freeScansLeft: 1 });
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  const serverResponse = new Promise(resolve => {
    page.route(/\/readReceipt/, async route => {
      await phone.goOffline();
      resolve(await route.fetch({ timeout: 120_000 }));
    });
  });

  await openAddBill(page);
  await getButton(page, 'PDF').click();
  await phone.chooseSamples('bistro.pdf');
  await serverResponse;
  await expect(page.getByText('Your pages are still here.')).toBeVisible();
  await phone.goOnline();

  await expect(getVisibleText(page, 'Tarte aux pommes')).toBeVisible();
});

test('a reading continues after the user leaves the screen', async ({ openPhone }) => {
  const { alex } = await seedScanTrip();
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  const releaseRequests = await holdRequests(page, 'readReceipt');

  await openAddBill(page);
  await getButton(page, 'PDF').click();
  await phone.chooseSamples('bistro.pdf');
  await expect(page.getByRole('heading', { name: 'Reading…' })).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(page.getByText('Still reading.')).toBeVisible();
  releaseRequests();

  await getButton(page, /5 lines · 109.50\sEUR/).click({ timeout: 120_000 });
  await getButton(page, 'Show the receipt').click();
  await expect(getButton(page, 'Open PDF')).toBeVisible();
});

test('the uploaded pages of an abandoned scan are deleted', async ({ openPhone }) => {
  const { alex, trip } = await seedScanTrip();
  await setReaderFault(trip.id, true);
  const mediaStore = createLocalMediaStore(alex.auth, emulatorAddress);
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  await openAddBill(page);
  await getButton(page, 'Scan receipt').click();
  await phone.chooseSamples('berghaus.jpg');
  await expect(page.getByRole('alert')).toContainText(FAILURE_MESSAGE);
  const [{ imageKeys }] = await listScans(alex);
  expect(await mediaStore.get(imageKeys[0])).not.toBeNull();

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();

  await expect.poll(async () => (await mediaStore.get(imageKeys[0])) === null).toBe(true);
});

test('without a media store the pages travel with the request', async ({ openPhone }) => {
  const { alex } = await seedScanTrip();
  const phone = await openPhone({ user: alex, settings: { hasMediaStore: false } });
  const { page } = phone;

  await openAddBill(page);
  await getButton(page, 'From photos').click();
  await phone.chooseSamples('berghaus.jpg');

  await waitForScannedBill(page);
  await expect(getVisibleText(page, 'Käsefondue')).toBeVisible();
  await expect(getButton(page, 'Show the receipt')).toBeHidden();
});

test('a refused camera explains itself and leaves the other ways open', async ({ openPhone }) => {
  const { alex } = await seedScanTrip();
  const phone = await openPhone({ user: alex, settings: { isCameraDenied: true } });
  const { page } = phone;

  await openAddBill(page);
  await getButton(page, 'Several pages').click();
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await getButton(page, 'Open settings').click();
  expect((await phone.getState()).appSettingsOpenCount).toBe(1);

  await getButton(page, 'From photos').click();
  await phone.chooseSamples('berghaus.jpg');
  await expect(getButton(page, 'Read this page')).toBeEnabled();
});

test('offline, scanning says that it needs internet until it is back', async ({ openPhone }) => {
  const { alex } = await seedScanTrip();
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  await openAddBill(page);

  await phone.goOffline();
  await expect(page.getByText('Scanning needs internet')).toBeVisible();
  await expect(getButton(page, 'Scan receipt')).toBeDisabled();

  await phone.goOnline();
  await expect(getButton(page, 'Scan receipt')).toBeEnabled();
});
