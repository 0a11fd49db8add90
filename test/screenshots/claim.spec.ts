import { SAMPLE_LUNCH } from '../../dev/seed/sampleData';
import { sendCommand } from '../../dev/seed/sendCommand';
import type { BillSeed } from '../../dev/seed/tripSeed';
import { getPart, openBill, seedClaimTrip, sendClaim } from '../e2e/support/claiming';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, getGroup, getVisibleText } from '../e2e/support/locators';
import { openTrip } from '../e2e/support/openTrip';

// prettier-ignore
const LARGE_GROUP = [
  'Maximiliane von Hohenlohe-Langenburg', 'Sam', 'Jo', 'Nguyễn Thị Minh Khai', 'Bartholomew', 'Eva',
  'Finn', 'Greta', 'Hugo', 'Ines',
];

const BANQUET: BillSeed = {
  merchant: 'Nhà hàng Hải sản Biển Đông Sài Gòn chi nhánh Quận 1',
  currency: 'VND',
  language: 'vi',
  total: 16_000_000,
  adjustments: [
    { kind: 'tax', amount: 1_200_000 },
    { kind: 'service', amount: 600_000 },
  ],
  lines: [
    {
      text: 'Tôm hùm Alaska nướng phô mai sốt bơ tỏi (phần lớn)',
      translation: 'Grilled Alaskan lobster with cheese and garlic butter (large)',
      amount: 12_345_678,
      claimedBy: ['Alex', 'Mia', ...LARGE_GROUP],
    },
    {
      text: 'Bia Sài Gòn',
      translation: 'Saigon beer',
      qty: 24,
      amount: 840_000,
      discount: 40_000,
      claimedBy: ['Alex', 'Alex', 'Mia', 'Sam', 'Sam', 'Sam', 'Jo', 'Eva', 'Finn'],
      splits: [['Greta', 'Hugo', 'Ines', 'Eva', 'Finn']],
    },
    {
      text: 'Chả giò',
      translation: 'Spring rolls',
      qty: 3,
      amount: 360_000,
      claimedBy: ['Mia', 'Jo'],
    },
    { text: 'Nước dừa', translation: 'Coconut water', qty: 6, amount: 270_000 },
  ],
};

test('claiming a bill', async ({ openPhone, takeScreenshot }) => {
  const { alex } = await seedClaimTrip([SAMPLE_LUNCH]);
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  await openBill(page, SAMPLE_LUNCH.merchant);
  await expect(getPart(page)).toContainText('EUR');
  await takeScreenshot(phone, 'claim-01-lines');

  await page.getByRole('radio', { name: 'Mia' }).click();
  await takeScreenshot(phone, 'claim-02-for-another');
  await getButton(page, 'Back to me').click();

  await getButton(page, /^Coffee with cream/).click();
  await takeScreenshot(phone, 'claim-03-line-details');
  await getButton(page, 'Choose people…').click();
  await takeScreenshot(phone, 'claim-04-share');
  await getButton(page, 'Close').last().click();

  await getPart(page).click();
  await takeScreenshot(phone, 'claim-05-breakdown');
  await getButton(page, 'See the lines').click();

  await getButton(page, 'Close bill').click();
  await takeScreenshot(phone, 'claim-06-close');
  await getButton(page, /^Share it equally/).click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await takeScreenshot(phone, 'claim-07-closed');

  await getButton(page, 'More options').click();
  await takeScreenshot(phone, 'claim-08-menu');
  await getButton(page, 'Delete bill').click();
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await takeScreenshot(phone, 'claim-09-delete');
});

test('a second member on the bill', async ({ openPhone, takeScreenshot }) => {
  const { alex, mia, trip } = await seedClaimTrip([SAMPLE_LUNCH]);
  const [bill] = trip.bills;
  const billKey = { tripId: trip.id, billId: bill.id };
  const phone = await openPhone({ user: mia });
  const { page } = phone;
  await openBill(page, SAMPLE_LUNCH.merchant);
  await expect(getPart(page)).toContainText('EUR');

  await phone.goOffline();
  await getButton(page, 'Add Coffee with cream').click();
  await takeScreenshot(phone, 'claim-10-offline');

  await sendClaim(trip, { lineIndex: 1, memberName: 'Jo' });
  await sendClaim(trip, { lineIndex: 3, memberName: 'Mia' });
  await phone.goOnline();
  await expect(getButton(page, 'Share it')).toBeVisible();
  await takeScreenshot(phone, 'claim-11-lost-unit');
  await getButton(page, 'Share it').click();
  await getButton(page, 'Not mine').scrollIntoViewIfNeeded();
  await takeScreenshot(phone, 'claim-12-claimed-for-you');

  await sendCommand(alex, { type: 'deleteBill', ...billKey });
  await expect(getVisibleText(page, 'This bill was deleted', { exact: true })).toBeVisible();
  await takeScreenshot(phone, 'claim-13-deleted');
});

test('twelve members, long names and large amounts', async ({ openPhone, takeScreenshot }) => {
  const { alex } = await seedClaimTrip([BANQUET], LARGE_GROUP);
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  await openBill(page, BANQUET.merchant);
  await expect(getPart(page)).toContainText('EUR');
  await takeScreenshot(phone, 'claim-14-large');

  await getButton(page, 'Claim for…').click();
  await takeScreenshot(phone, 'claim-15-member-list');
  await page.getByRole('dialog').getByRole('radio', { name: LARGE_GROUP[0] }).click();
  await getGroup(page, 'Saigon beer').evaluate(card => card.scrollIntoView());
  await takeScreenshot(phone, 'claim-16-large-for-another');

  await getPart(page).click();
  await takeScreenshot(phone, 'claim-17-large-breakdown');
});

test('not picked yet', async ({ openPhone, takeScreenshot }) => {
  const bakery = {
    merchant: 'Bakery',
    payer: 'Mia',
    lines: [{ text: 'Croissant', qty: 4, amount: 720 }],
  };
  const { alex, mia, trip } = await seedClaimTrip([SAMPLE_LUNCH, bakery]);
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  await openTrip(page);
  await getButton(page, /^Not picked yet/).click();
  await takeScreenshot(phone, 'claim-18-not-picked');

  await getButton(page, /^Apple strudel/).click();
  await takeScreenshot(phone, 'claim-19-highlighted');
  await getButton(page, 'Close bill').click();
  await getButton(page, /^Pay the rest yourself/).click();
  await getButton(page, 'Done').click();

  await sendCommand(mia, { type: 'deleteBill', tripId: trip.id, billId: trip.bills[1].id });
  await expect(getVisibleText(page, 'Everything is picked', { exact: true })).toBeVisible();
  await takeScreenshot(phone, 'claim-20-all-picked');
});

test('an amount bill without a rate', async ({ openPhone, takeScreenshot }) => {
  const { alex } = await seedClaimTrip([
    { merchant: 'Cable car', total: 10_000, currency: 'KPW', participants: ['Alex', 'Mia', 'Sam'] },
  ]);
  const phone = await openPhone({ user: alex });
  await openBill(phone.page, 'Cable car');
  await expect(
    getVisibleText(phone.page, 'No exchange rate for KPW', { exact: true }),
  ).toBeVisible();
  await takeScreenshot(phone, 'claim-21-amount-bill');
});
