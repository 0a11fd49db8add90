import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { seedTrip } from '../../dev/seed/seedTrip';
import { sumBy } from '../../domain/money/arithmetic';
import { adminFirestore } from '../support/admin';
import { createUser } from '../support/clients';
import { openBalance, openTripSummary } from './support/balanceScreens';
import { expect, test } from './support/fixtures';
import { getButton, getGroup, getHeading } from './support/locators';
import type { Phone } from './support/phone';

/** Paid by the trip's creator and split equally. */
const TAXI_BILL = { merchant: 'Taxi', total: 1500 };

async function waitForSync(page: Page) {
  await expect(page.getByText(/Not synced|Syncing/).filter({ visible: true })).toHaveCount(0);
}

async function submitPartPayment(page: Page, amountText: string) {
  await page.getByRole('textbox', { name: 'Amount paid in EUR' }).fill(amountText);
  await getButton(page, 'Mark part paid').click();
}

test('acceptance 6: Simplified shows exactly two transfers to the creditor', async ({
  openPhone,
}) => {
  const alex = await createUser();
  await seedTrip({
    members: [alex, 'Ben', 'Cleo'],
    bills: [{ shares: { Ben: 1000 } }, { payer: 'Ben', shares: { Cleo: 500 } }],
  });
  const { page } = await openPhone({ user: alex });

  await openBalance(page, 'Simplified');

  await expect(getGroup(page, 'You are owed 10.00 EUR')).toBeVisible();
  await expect(getGroup(page, 'Ben pays you, 5.00 EUR')).toBeVisible();
  await expect(getGroup(page, 'Cleo pays you, 5.00 EUR')).toBeVisible();
  await expect(getGroup(page, / pays? /)).toHaveCount(2);
});

test('acceptance 7: Undo brings the debt back and reverts the balances', async ({ openPhone }) => {
  const alex = await createUser();
  await seedTrip({ members: [alex, 'Sam', 'Jo'], bills: [TAXI_BILL] });
  const { page } = await openPhone({ user: alex });
  await openBalance(page);

  await getButton(page, 'Mark paid: Sam pays you, 5.00 EUR').click();
  await expect(page.getByText('Sam paid you')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(getGroup(page, 'You are owed 5.00 EUR')).toBeVisible();
  await getButton(page, 'Undo: Sam paid you, 5.00 EUR').click();

  await expect(getGroup(page, 'Sam pays you, 5.00 EUR')).toBeVisible();
  await expect(getGroup(page, 'You are owed 10.00 EUR')).toBeVisible();
  await expect(getGroup(page, 'Sam owes 5.00 EUR')).toBeVisible();
});

test("acceptance 12: a CHF bill on a EUR trip is converted at its date's rate", async ({
  openPhone,
}) => {
  const alex = await createUser();
  await seedTrip({
    members: [alex, 'Sam'],
    bills: [{ merchant: 'Cable car', currency: 'CHF', date: '2026-02-10', total: 10_000 }],
  });
  const { page } = await openPhone({ user: alex });

  await openBalance(page, 'Direct');
  await getButton(page, 'For Cable car').click();
  await getButton(page, /^Cable car .* 54.81 EUR 50.00 CHF/).click();

  await expect(getGroup(page, 'Sam owes you, 54.81 EUR')).toBeVisible();
  await expect(page.getByText(/0\.9123|1\.0961/).first()).toBeVisible();
});

test('Direct opens down to the lines and adjustments of a bill', async ({ openPhone }) => {
  const alex = await createUser();
  const lines = [
    { text: 'Steak', amount: 8591, claimedBy: ['Sam'] },
    { text: 'Soda', amount: 500, claimedBy: ['Alex'] },
  ];
  await seedTrip({
    members: [alex, 'Sam'],
    bills: [{ merchant: 'Diner', lines, adjustments: [{ kind: 'tax', amount: 909 }] }],
  });
  const { page } = await openPhone({ user: alex });
  await openBalance(page, 'Direct');

  await getButton(page, 'For Diner').click();
  await getButton(page, "Diner Today · Sam's part 94.50 EUR").click();

  await expect(page.getByText('Steak')).toBeVisible();
  await expect(page.getByText('85.91')).toBeVisible();
  await expect(page.getByText('8.59')).toBeVisible();
});

test('Direct names a payment on each debt that it reduces', async ({ openPhone }) => {
  const alex = await createUser();
  await seedTrip({
    members: [alex, 'Ben', 'Cleo'],
    bills: [{ shares: { Ben: 1000 } }, { payer: 'Ben', shares: { Cleo: 1000 } }],
    payments: [{ from: 'Cleo', to: 'Alex', amount: 400 }],
  });
  const { page } = await openPhone({ user: alex });

  await openBalance(page, 'Direct');

  await expect(getGroup(page, 'Ben owes you, 6.00 EUR')).toBeVisible();
  await expect(getGroup(page, 'Cleo owes Ben, 6.00 EUR')).toBeVisible();
  await expect(page.getByText('After Cleo paid you 4.00 EUR')).toHaveCount(2);
});

test('a double tap on Mark paid makes one payment', async ({ openPhone }) => {
  const alex = await createUser();
  await seedTrip({ members: [alex, 'Sam', 'Jo'], bills: [TAXI_BILL] });
  const { page } = await openPhone({ user: alex });
  await openBalance(page);

  await getButton(page, 'Mark paid: Sam pays you, 5.00 EUR').dblclick();

  await expect(getButton(page, 'Undo: Sam paid you, 5.00 EUR')).toBeEnabled();
  await expect(getGroup(page, 'Jo pays you, 5.00 EUR')).toBeVisible();
  await expect(getGroup(page, 'You are owed 5.00 EUR')).toBeVisible();
});

test('both parties marking the same row make one payment', async ({ openPhone }) => {
  const alex = await createUser();
  const mia = await createUser({ displayName: 'Mia' });
  const trip = await seedTrip({ members: [alex, mia], bills: [TAXI_BILL] });
  const alexPhone = await openPhone({ user: alex });
  const miaPhone = await openPhone({ user: mia });
  const phones = [alexPhone, miaPhone];

  for (const phone of phones) {
    await openBalance(phone.page);
    await phone.goOffline();
    await getButton(phone.page, /^Mark paid/).click();
    await expect(phone.page.getByText('Not synced')).toBeVisible();
  }
  await Promise.all(phones.map(phone => phone.goOnline()));

  for (const { page } of phones) {
    await waitForSync(page);
    await expect(getGroup(page, 'You are settled')).toBeVisible();
    await expect(getButton(page, /^Undo/)).toHaveCount(1);
  }
  expect((await adminFirestore.collection(`trips/${trip.id}/settlements`).get()).size).toBe(1);
});

test('the recipient undoes a payment that the sender marked', async ({ openPhone }) => {
  const alex = await createUser();
  const miaPhone = await openPhone({ user: await createUser({ displayName: 'Mia' }) });
  await seedTrip({
    members: [alex, miaPhone.user],
    bills: [TAXI_BILL],
    payments: [{ from: 'Mia', to: 'Alex', amount: 750 }],
  });
  const { page } = await openPhone({ user: alex });
  await openBalance(page);
  await openBalance(miaPhone.page);
  await expect(page.getByText(/^Marked by Mia · Today, \d\d:\d\d$/)).toBeVisible();

  await getButton(page, 'Undo: Mia paid you, 7.50 EUR').click();

  await expect(getGroup(miaPhone.page, 'You pay Alex, 7.50 EUR')).toBeVisible();
});

test('an archived trip can be settled', async ({ openPhone }) => {
  const alex = await createUser();
  await seedTrip({ members: [alex, 'Sam'], bills: [TAXI_BILL], isArchived: true });
  const { page } = await openPhone({ user: alex });
  await openBalance(page);

  await getButton(page, /^Mark paid/).click();
  await waitForSync(page);
  await getButton(page, 'Back').click();

  await expect(getHeading(page, 'All settled')).toBeVisible();
  await expect(page.getByText('This trip is archived')).toBeVisible();
});

test('a part payment leaves the rest open', async ({ openPhone }) => {
  const alex = await createUser();
  await seedTrip({ members: [alex, 'Sam', 'Jo'], bills: [TAXI_BILL] });
  const { page } = await openPhone({ user: alex });
  await openBalance(page);

  await getButton(page, 'Part payment: Sam pays you, 5.00 EUR').click();
  await submitPartPayment(page, '1,50');

  await expect(getGroup(page, 'Sam paid you, 1.50 EUR')).toBeVisible();
  await expect(getGroup(page, 'Sam pays you, 3.50 EUR')).toBeVisible();
  await expect(getGroup(page, 'Jo pays you, 5.00 EUR')).toBeVisible();
});

test('the summary is shared as text', async ({ openPhone }) => {
  const alex = await createUser();
  await seedTrip({ members: [alex, 'Sam'], bills: [TAXI_BILL] });
  const phone = await openPhone({ user: alex });
  await openTripSummary(phone.page);
  await expect(getHeading(phone.page, 'Total spent 15.00 EUR')).toBeVisible();

  await getButton(phone.page, 'Share as text').click();

  const text = await phone.getSharedText();
  expect(text).toContain('Alex paid 15.00 EUR and used 7.50 EUR');
  expect(text).toContain('Sam pays Alex 7.50 EUR');
});

test.describe('the exported CSV', () => {
  async function exportCsvRows(phone: Phone) {
    await openTripSummary(phone.page);
    await expect(getButton(phone.page, /counted yet/)).toBeHidden();
    await getButton(phone.page, 'Export CSV').click();
    const { bytes } = await phone.getSharedFile();
    return Papa.parse<Record<string, string>>(bytes.toString('utf8'), { header: true }).data;
  }

  test("adds up to each member's balance", async ({ openPhone }) => {
    const alex = await createUser();
    await seedTrip({
      members: [alex, 'Zoë'],
      bills: [
        { currency: 'CHF', date: '2026-02-10', total: 10_000 },
        { payer: 'Zoë', lines: [{ text: 'Coffee', qty: 3, amount: 1000, claimedBy: ['Alex'] }] },
      ],
      payments: [{ from: 'Zoë', to: 'Alex', amount: 2000 }],
    });
    const phone = await openPhone({ user: alex });

    const rows = (await exportCsvRows(phone)).filter(row => row.Type !== 'Balance');

    const sumColumn = (column: string) => sumBy(rows, row => Math.round(Number(row[column]) * 100));
    const expectedBalance = 5481 - 333 - 2000;
    expect(sumColumn('Alex (EUR)')).toBe(expectedBalance);
    expect(sumColumn('Zoë (EUR)')).toBe(-expectedBalance);
  });

  test('keeps a name that starts with = as text', async ({ openPhone }) => {
    const alex = await createUser();
    await seedTrip({
      members: [alex, '=1+1'],
      bills: [{ merchant: '=SUM(A1:A9)', payer: '=1+1', total: 1000 }],
    });
    const phone = await openPhone({ user: alex });

    const [billRow] = await exportCsvRows(phone);

    expect(billRow).toMatchObject({
      Description: "'=SUM(A1:A9)",
      Person: "'=1+1",
      "'=1+1 (EUR)": '10',
    });
  });
});
