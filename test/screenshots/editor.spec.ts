import { sendCommand } from '../../dev/seed/sendCommand';
import {
  answerSheet,
  openBillEditor,
  openNewBill,
  openScanDraft,
  openSeededTrip,
  selectCurrency,
  typeFields,
} from '../e2e/support/editor';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, getField } from '../e2e/support/locators';

const LONG_NAME = 'Maximiliane von Hohenzollern-Sigmaringen';
const TEN_NAMES = ['Mia', 'Sam', 'Jo', 'Noor', 'Luca', 'Ines', 'Kai', 'Ravi', 'Elif', 'Tom'];

test('a scanned bill', async ({ openPhone, takeScreenshot }) => {
  const { page, phone } = await openSeededTrip(openPhone, { reading: {} });
  await openScanDraft(page);
  await expect(page.getByText(/Central bank: 1 CHF/)).toBeAttached();
  await takeScreenshot(phone, 'editor-scanned');

  await getButton(page, /Mixed salad/).click();
  await page.getByRole('checkbox', { name: 'Discount' }).click();
  await getField(page, 'Discount on this line').fill('2');
  await takeScreenshot(phone, 'editor-line');
  await getButton(page, 'Done').click();

  await getButton(page, 'Tip, tax or discount').click();
  await page.getByRole('radio', { name: 'Percent' }).click();
  await getField(page, /^Percent of/).fill('12');
  await takeScreenshot(phone, 'editor-adjustment');
  await answerSheet(page, 'Done');
  await getField(page, 'Total in CHF').click();
  await takeScreenshot(phone, 'editor-over-total');

  await getButton(page, 'Enter what the card charged').click();
  await takeScreenshot(phone, 'editor-card-charge');
  await answerSheet(page, 'Done');

  await selectCurrency(page, 'JPY');
  await takeScreenshot(phone, 'editor-currency-errors');
});

test('a typed bill', async ({ openPhone, takeScreenshot }) => {
  const { page, phone } = await openSeededTrip(openPhone, {
    otherMembers: [LONG_NAME],
    reading: { total: null },
  });
  await openNewBill(page, 'receipt');
  await takeScreenshot(phone, 'editor-empty');

  await selectCurrency(page, 'VND');
  await getButton(page, /^Paid by/).click();
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await getField(page, 'Merchant').click();
  await typeFields(page, ['Nhà hàng Hải Sản Biển Đông']);
  await typeFields(page, ['Two nights on a junk in Ha Long Bay, with all meals', '12345678']);
  await typeFields(page, ['12x Bia Saigon', '25000', 'Bottle deposit', '-12000']);
  await takeScreenshot(phone, 'editor-typing');

  await getButton(page, 'Back').click();
  await takeScreenshot(phone, 'editor-drafts');

  await openScanDraft(page);
  await takeScreenshot(phone, 'editor-no-total');
});

test('an existing bill', async ({ openPhone, takeScreenshot }) => {
  const lines = [{ text: 'Coffee', qty: 4, amount: 1200, claimedBy: ['Alex', 'Mia', 'Sam', 'Jo'] }];
  const { page, phone, trip } = await openSeededTrip(openPhone, {
    otherMembers: ['Mia', 'Sam', 'Jo'],
    bills: [{ merchant: 'Café', lines }],
  });
  await openBillEditor(page, /Café/);
  await getButton(page, /Coffee/).click();
  await getField(page, 'Quantity').fill('2');
  await getButton(page, 'Save bill').click();
  await takeScreenshot(phone, 'editor-dropped-claims');
  await answerSheet(page, 'Keep editing');

  await sendCommand(trip.creator, {
    type: 'deleteBill',
    tripId: trip.id,
    billId: trip.bills[0].id,
  });
  await page.getByText('Saving adds it again as a new bill.').scrollIntoViewIfNeeded();
  await takeScreenshot(phone, 'editor-deleted');
});

test('an amount bill', async ({ openPhone, takeScreenshot }) => {
  const { page, phone } = await openSeededTrip(openPhone, { otherMembers: ['Mia', 'Sam', 'Jo'] });
  await openNewBill(page, 'amount');
  await takeScreenshot(phone, 'amount-empty');

  await typeFields(page, ['36.00', 'Taxi from the station']);
  await selectCurrency(page, 'CHF');
  await expect(page.getByText(/≈ .* EUR/)).toBeVisible();
  await takeScreenshot(phone, 'amount-equal');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await getField(page, 'Your share').click();
  await typeFields(page, ['9.00', '9.00', '12.00']);
  await takeScreenshot(phone, 'amount-custom');
});

test('an amount bill for twelve, without a rate', async ({ openPhone, takeScreenshot }) => {
  const { page, phone } = await openSeededTrip(openPhone, {
    otherMembers: [LONG_NAME, ...TEN_NAMES],
  });
  await openNewBill(page, 'amount');
  await typeFields(page, ['12345678', 'Two nights on a junk in Ha Long Bay']);
  await phone.goOffline();
  await selectCurrency(page, 'VND');
  await takeScreenshot(phone, 'amount-no-rate');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await getField(page, 'Your share').click();
  await typeFields(page, ['12345678', '0.5', '1']);
  await takeScreenshot(phone, 'amount-share-error');
});
