import { seedBill } from '../../dev/seed/seedBill';
import { seedTrip } from '../../dev/seed/seedTrip';
import { createUser } from '../support/clients';
import { openTripHome } from './support/balanceScreens';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';

const FOUR_DAYS_MS = 4 * 24 * 60 * 60 * 1000;
/** Neither rate feed publishes it. */
const UNQUOTED_CURRENCY = 'IRR';

test('the balance and the list follow a bill that another member adds', async ({ openPhone }) => {
  const alex = await createUser();
  const trip = await seedTrip({ members: [alex, await createUser({ displayName: 'Mia' })] });
  const { page } = await openPhone({ user: alex });
  await openTripHome(page);
  await expect(getHeading(page, 'Your balance 0.00 EUR')).toBeVisible();
  await expect(getHeading(page, 'No bills yet')).toBeVisible();

  await seedBill(trip, { merchant: 'Taxi', payer: 'Mia', total: 3600 });

  await expect(getHeading(page, 'You owe 18.00 EUR')).toBeVisible();
  await expect(getHeading(page, 'Today')).toBeVisible();
  await expect(
    getButton(page, 'Taxi Mia paid · split by 2 36.00 EUR your part 18.00'),
  ).toBeVisible();
});

test("unclaimed lines are nobody's debt and show beside the balance", async ({ openPhone }) => {
  const alex = await createUser();
  const lines = [
    { text: 'Fondue', amount: 6000, claimedBy: ['Sam'] },
    { text: 'Wine', qty: 2, amount: 4000 },
  ];
  await seedTrip({ members: [alex, 'Sam'], bills: [{ lines }] });
  const { page } = await openPhone({ user: alex });

  await openTripHome(page);

  await expect(getHeading(page, 'You are owed 60.00 EUR')).toBeVisible();
  await expect(page.getByText('40.00 not picked yet')).toBeVisible();
  await expect(getButton(page, 'Not picked yet 2')).toBeVisible();
});

test('trip home shows a claim after returning from the bill', async ({ openPhone }) => {
  const alex = await createUser();
  const lines = [{ text: 'Coffee', qty: 3, amount: 900 }];
  await seedTrip({ members: [alex, 'Sam'], bills: [{ merchant: 'Café', payer: 'Sam', lines }] });
  const { page } = await openPhone({ user: alex });
  await openTripHome(page);
  await getButton(page, /^Café/).click();

  await getButton(page, /^Add.*Coffee/).click();
  await getButton(page, 'Back').click();

  await expect(getHeading(page, 'You owe 3.00 EUR')).toBeVisible();
  await expect(getButton(page, 'Not picked yet 2')).toBeVisible();
});

test('a closed bill with a mismatch carries both markers', async ({ openPhone }) => {
  const alex = await createUser();
  const lines = [{ text: 'Pizza', amount: 4800 }];
  await seedTrip({
    members: [alex],
    bills: [{ merchant: 'Da Mario', total: 5000, lines, isClosed: true }],
  });
  const { page } = await openPhone({ user: alex });

  await openTripHome(page);

  await expect(getButton(page, /^Da Mario/)).toHaveAccessibleName(/Doesn't add up Closed/);
});

test('a long trip is searched by the translation of a line', async ({ openPhone }) => {
  const alex = await createUser();
  const taxis = Array.from({ length: 5 }, () => ({ merchant: 'Taxi', total: 1000 }));
  const lines = [{ text: 'Käsefondue', translation: 'Cheese fondue', amount: 5800 }];
  await seedTrip({ members: [alex], bills: [{ merchant: 'Berghaus', lines }, ...taxis] });
  const { page } = await openPhone({ user: alex });
  await openTripHome(page);

  await getButton(page, 'Search bills').click();
  await page.getByRole('searchbox', { name: 'Search bills' }).fill('cheese');

  await expect(getButton(page, /^Taxi/)).toHaveCount(0);
  await expect(getButton(page, /^Berghaus/)).toBeVisible();
});

test('a bill without a rate is left out until its charged amount is entered', async ({
  openPhone,
}) => {
  const alex = await createUser();
  await seedTrip({
    members: [alex, 'Sam'],
    bills: [
      { merchant: 'Taxi', total: 2000 },
      { merchant: 'Bazaar', currency: UNQUOTED_CURRENCY, total: 50_000_000 },
    ],
  });
  const { page } = await openPhone({ user: alex });
  await openTripHome(page);
  await expect(getHeading(page, 'You are owed 10.00 EUR')).toBeVisible();
  await expect(getButton(page, /^Bazaar/)).toContainText('No rate');

  await getButton(page, /^1 bill isn't counted yet/).click();
  await getButton(page, /^Bazaar .* Enter what the card charged/).click();
  await getButton(page, 'Enter what the card charged').click();
  await page.getByRole('textbox', { name: 'Charged in EUR' }).fill('12.00');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(getHeading(page, 'You are owed 16.00 EUR')).toBeVisible();
  await expect(getButton(page, /isn't counted yet/)).toBeHidden();
});

test('cached rates still convert after four days offline, with the stale notice', async ({
  openPhone,
}) => {
  const alex = await createUser();
  await seedTrip({
    members: [alex, 'Sam'],
    bills: [{ currency: 'CHF', date: '2026-02-10', total: 10_000 }],
  });
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  const staleNotice = page.getByText('Exchange rates are more than 3 days old');
  await openTripHome(page);
  await expect(getHeading(page, 'You are owed 54.81 EUR')).toBeVisible();
  await expect(staleNotice).toBeHidden();
  await getButton(page, 'Back').click();

  await phone.goOffline();
  await page.clock.setSystemTime(Date.now() + FOUR_DAYS_MS);
  await openTripHome(page);

  await expect(staleNotice).toBeVisible();
  await expect(getHeading(page, 'You are owed 54.81 EUR')).toBeVisible();
});
