import { sendCommand } from '../../dev/seed/sendCommand';
import { createUser } from '../support/clients';
import {
  answerSheet,
  fetchDocuments,
  openBillEditor,
  openNewBill,
  openScanDraft,
  openSeededTrip,
  selectCurrency,
  typeFields,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';

const SCREEN_ABOVE_KEYBOARD = { width: 390, height: 500 };
const CAFE_BILL = {
  merchant: 'Café',
  lines: [{ text: 'Coffee', qty: 3, amount: 900, claimedBy: ['Alex', 'Alex', 'Mia'] }],
};

test('acceptance 2: lines of 48.00 and a total of 50.00 show the red banner', async ({
  openPhone,
}) => {
  const { page } = await openSeededTrip(openPhone);
  await openNewBill(page, 'receipt');
  await typeFields(page, ['Trattoria', 'Pizza', '30', '4x Beer', '4,50']);
  await getField(page, 'Total in EUR').fill('50.00');

  const banner = page.getByRole('alert');
  await expect(banner).toContainText('Lines are 2.00 short of the total');
  await expect(banner).toContainText('Lines 48.00 · total 50.00 EUR');
});

test('ten lines are typed with the next key alone, and a double tap saves one bill', async ({
  openPhone,
}) => {
  const { page, trip } = await openSeededTrip(openPhone);
  await openNewBill(page, 'receipt');
  await page.setViewportSize(SCREEN_ABOVE_KEYBOARD);
  const lineTexts = Array.from({ length: 10 }, (_, index) => [`Tapa ${index + 1}`, `${index + 1}`]);
  await typeFields(page, ['Bodega', ...lineTexts.flat()]);
  await expect(getField(page, 'Unit price')).toBeInViewport({ ratio: 1 });
  await expect(getField(page, 'Total in EUR')).toHaveValue('55.00');

  await getButton(page, 'Save bill').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(page.getByRole('heading', { name: 'Bodega' })).toBeVisible();
  await expect.poll(() => fetchDocuments(trip, 'lines')).toHaveLength(10);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Bodega/)).toHaveCount(1);
});

test('the fixes for lines over the total remove the banner', async ({ openPhone }) => {
  const { page } = await openSeededTrip(openPhone, { reading: { total: 10000 } });
  await openScanDraft(page);
  await expect(page.getByRole('alert')).toContainText('Lines are 2.90 over the total');

  await getButton(page, 'Raise the total').click();
  await expect(getField(page, 'Total in CHF')).toHaveValue('102.90');

  await getField(page, 'Total in CHF').fill('100');
  await getButton(page, 'Add as discount').click();
  await expect(getButton(page, /^Discount/)).toContainText('−2.90');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a scanned draft keeps its corrections until it is saved', async ({ openPhone }) => {
  const { page, trip } = await openSeededTrip(openPhone, { reading: {} });
  await openScanDraft(page);
  await expect(page.getByText('Translated from German')).toBeVisible();
  await getButton(page, 'Add as tip').click();
  await getButton(page, /Mixed salad.*Check/).click();
  await getField(page, 'Translation').fill('House salad');
  await getButton(page, 'Back').click();

  await openScanDraft(page);
  await expect(getButton(page, /House salad/)).not.toContainText('Check');
  await getButton(page, 'Save bill').click();

  await expect
    .poll(() => fetchDocuments(trip, 'bills'))
    .toMatchObject([{ total: 11000, language: 'de', adjustments: [{ kind: 'tip', amount: 710 }] }]);
  const lines = await fetchDocuments(trip, 'lines');
  expect(lines.find(line => line.position === 2).translations).toEqual({ en: 'House salad' });
});

test('a scanned draft is discarded on purpose', async ({ openPhone }) => {
  const { page } = await openSeededTrip(openPhone, { reading: { total: null } });
  await openScanDraft(page);
  await expect(page.getByText('No total was found')).toBeVisible();

  await getButton(page, 'Discard draft').click();
  await answerSheet(page, 'Discard');

  await expect(getButton(page, 'Balance')).toBeVisible();
  await expect(page.getByText('Berghaus Alpenblick')).toBeHidden();
});

test('a typed bill survives a restart without a connection', async ({ openPhone }) => {
  const { page, phone } = await openSeededTrip(openPhone);
  await openNewBill(page, 'receipt');
  await phone.goOffline();
  await typeFields(page, ['Bakery', '2x Croissant', '1.80']);
  // The covered trip screen lists the draft once it is stored.
  await expect(page.getByText('Draft · 3.60 EUR').first()).toBeAttached();

  await phone.restart();
  await getButton(page, /Swiss Alps/).click();
  await getButton(page, /^Bakery/).click();

  await expect(getButton(page, /Croissant/)).toContainText('2 × 1.80');
});

test('another currency flags the prices that no longer fit', async ({ openPhone }) => {
  const { page } = await openSeededTrip(openPhone);
  await openNewBill(page, 'receipt');
  await typeFields(page, ['Izakaya', 'Ramen', '900.00', 'Tea', '2.50', '']);

  await selectCurrency(page, 'JPY');

  await expect(getButton(page, /Ramen/)).toContainText(/1 × 900$/);
  await expect(getButton(page, /Tea/)).toContainText('JPY has no decimals');
  await getButton(page, 'Save bill').click();
  await expect(getField(page, 'Unit price')).toBeFocused();
});

test('lowering a quantity says first whose claim will go', async ({ openPhone }) => {
  const { page, trip } = await openSeededTrip(openPhone, {
    otherMembers: ['Mia'],
    bills: [CAFE_BILL],
  });
  await openBillEditor(page, /Café/);
  await getButton(page, /Coffee/).click();
  await getField(page, 'Quantity').fill('2');
  await getButton(page, 'Save bill').click();

  await expect(page.getByRole('dialog')).toContainText('Coffee: Mia');
  await answerSheet(page, 'Save and remove');
  const ownClaim = { memberId: trip.memberIds.Alex };
  await expect.poll(() => fetchDocuments(trip, 'claims')).toMatchObject([ownClaim, ownClaim]);
});

test("another member's edit is announced and never overwritten silently", async ({ openPhone }) => {
  const mia = await createUser({ displayName: 'Mia' });
  const bills = [{ ...CAFE_BILL, payer: 'Mia', createdBy: 'Alex' }];
  const { page } = await openSeededTrip(openPhone, { otherMembers: [mia], bills });
  await openBillEditor(page, /Café/);
  await getField(page, 'Merchant').fill('Café Alex');

  const { page: miaPage } = await openPhone({ user: mia });
  await getButton(miaPage, /Swiss Alps/).click();
  await openBillEditor(miaPage, /Café/);
  await getField(miaPage, 'Merchant').fill('Café Mia');
  await getButton(miaPage, 'Save bill').click();

  await expect(page.getByText('This bill was changed on another phone')).toBeVisible();
  await getButton(page, 'Save bill').click();
  await expect(page.getByRole('dialog')).toContainText('Replace the newer version?');
  await answerSheet(page, 'Keep editing');
  await getButton(page, 'Load the new version').click();
  await answerSheet(page, 'Discard');
  await expect(getField(page, 'Merchant')).toHaveValue('Café Mia');
});

test('a bill that is deleted while it is edited can be saved as a new one', async ({
  openPhone,
}) => {
  const { page, trip } = await openSeededTrip(openPhone, {
    otherMembers: ['Mia'],
    bills: [CAFE_BILL],
  });
  await openBillEditor(page, /Café/);
  await getField(page, 'Merchant').fill('Café Central');

  await sendCommand(trip.creator, {
    type: 'deleteBill',
    tripId: trip.id,
    billId: trip.bills[0].id,
  });
  await expect(page.getByText('Saving adds it again as a new bill.')).toBeVisible();
  await getButton(page, 'Save bill').click();

  await expect
    .poll(() => fetchDocuments(trip, 'bills'))
    .toMatchObject([{ merchant: 'Café Central', total: 900 }]);
});

test('a bill of 300 lines refuses one more, and names the limit', async ({ openPhone }) => {
  const lines = Array.from({ length: 300 }, (_, index) => ({ text: `Item ${index}`, amount: 100 }));
  const { page } = await openSeededTrip(openPhone, {
    bills: [{ merchant: 'Market', total: 30500, lines }],
  });
  await openBillEditor(page, /Market/);

  await getButton(page, 'Add as a line').click();

  await expect(page.getByText('A bill holds up to 300 lines.')).toBeVisible();
});
