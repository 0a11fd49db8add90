import type { Page } from '@playwright/test';
import { seedBill } from '../../dev/seed/seedBill';
import { seedTrip } from '../../dev/seed/seedTrip';
import type { BillSeed } from '../../dev/seed/tripSeed';
import { addDays, toLocalCalendarDay } from '../../domain/calendarDay';
import { openTripHome } from '../e2e/support/balanceScreens';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, getHeading } from '../e2e/support/locators';
import { callFunction, createUser } from '../support/clients';

const FOUR_DAYS_MS = 4 * 24 * 60 * 60 * 1000;
const yesterday = addDays(toLocalCalendarDay(Date.now()), -1);

const ALPS_BILLS: BillSeed[] = [
  { merchant: 'Taxi from the station', date: yesterday, currency: 'CHF', total: 3600 },
  { merchant: 'Cable car', payer: 'Mia', currency: 'CHF', total: 12_800 },
  {
    merchant: 'Berghaus Alpenblick',
    currency: 'CHF',
    language: 'de',
    adjustments: [{ kind: 'tip', amount: 710 }],
    lines: [
      {
        text: 'Käsefondue',
        translation: 'Cheese fondue',
        amount: 5800,
        claimedBy: ['Alex', 'Mia', 'Jo'],
      },
      {
        text: 'Kaffee Crème',
        translation: 'Coffee with cream',
        qty: 3,
        amount: 1440,
        claimedBy: ['Alex'],
        splits: [['Alex', 'Jo']],
      },
      {
        text: 'Gemischter Salat',
        translation: 'Mixed salad',
        qty: 2,
        amount: 1900,
        claimedBy: ['Mia', 'Sam'],
      },
      { text: 'Apfelstrudel', translation: 'Apple strudel', amount: 1150 },
    ],
  },
];

const LONG_NAME = 'Maximiliane von Hohenzollern';
// prettier-ignore
const PLACEHOLDER_NAMES = [
  LONG_NAME, 'Nguyễn Thị Minh Khai', 'Sam', 'Jo', 'Priya', 'Tomás', 'Yuki', 'Olu', 'Ingrid', 'Ben', 'Cleo',
];

async function scrollDown(page: Page, distance: number) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height * 0.72);
  await page.mouse.wheel(0, distance);
}

async function waitForRates(page: Page) {
  await expect(getButton(page, /counted yet/)).toBeHidden();
}

test('a typical trip', async ({ openPhone, takeScreenshot }) => {
  const phone = await openPhone();
  const { page } = phone;
  await seedTrip({
    members: [phone.user, await createUser({ displayName: 'Mia' }), 'Sam', 'Jo'],
    bills: ALPS_BILLS,
    payments: [{ from: 'Sam', to: 'Mia', amount: 3120 }],
    passBuyer: 'Mia',
  });
  await openTripHome(page);
  await waitForRates(page);
  await takeScreenshot(phone, 'home');
  await scrollDown(page, 2000);
  await takeScreenshot(phone, 'home-scrolled');

  await getButton(page, 'Balance').click();
  await takeScreenshot(phone, 'balance-simplified');

  await getButton(page, /^Part payment/)
    .first()
    .click();
  await page.getByRole('textbox').fill('5');
  await takeScreenshot(phone, 'balance-part-payment');
  await getButton(page, 'Mark part paid').click();

  await page.getByRole('radio', { name: 'Direct' }).click();
  await scrollDown(page, 250);
  await takeScreenshot(phone, 'balance-direct');

  await getButton(page, /^For Taxi/)
    .first()
    .click();
  await getButton(page, /^Berghaus Alpenblick/).click();
  await getButton(page, 'Open bill').scrollIntoViewIfNeeded();
  await takeScreenshot(phone, 'balance-direct-expanded');

  await page.getByRole('radio', { name: 'Simplified' }).click();
  await getButton(page, /^Mark paid/)
    .first()
    .click();
  await scrollDown(page, 2000);
  await takeScreenshot(phone, 'balance-paid');

  await getButton(page, 'Share or export').click();
  await takeScreenshot(phone, 'summary');
});

test('twelve members, long names and large amounts', async ({ openPhone, takeScreenshot }) => {
  const phone = await openPhone();
  const { page } = phone;
  const name = 'Vietnam from Hanoi to the Mekong Delta with the whole choir';
  await seedTrip({
    name,
    homeCurrency: 'VND',
    members: [phone.user, ...PLACEHOLDER_NAMES],
    bills: [
      { merchant: 'Night train', payer: 'Sam', total: 9_600_000 },
      { merchant: 'Phở Thìn', lines: [{ text: 'Phở bò', qty: 12, amount: 1_080_000 }] },
      {
        merchant: 'Two nights on a junk in Hạ Long Bay, full board',
        payer: LONG_NAME,
        total: 138_548_136,
      },
    ],
  });
  await openTripHome(page, name);
  await takeScreenshot(phone, 'home-large');

  await getButton(page, 'Balance').click();
  await takeScreenshot(phone, 'balance-large');
  await page.getByRole('radio', { name: 'Simplified' }).scrollIntoViewIfNeeded();
  await scrollDown(page, 350);
  await takeScreenshot(phone, 'balance-large-transfers');

  await getButton(page, 'Share or export').click();
  await takeScreenshot(phone, 'summary-large');
});

test('notices, markers and search', async ({ openPhone, takeScreenshot }) => {
  const phone = await openPhone();
  const { page } = phone;
  await seedTrip({
    members: [phone.user, 'Mia', 'Sam', 'Jo'],
    bills: [
      ...ALPS_BILLS,
      { merchant: 'Ski hire', payer: 'Sam', shares: { Sam: 4500, Jo: 3900 } },
      { merchant: 'Bazaar', currency: 'IRR', total: 50_000_000 },
      {
        merchant: 'Da Mario',
        total: 5000,
        isClosed: true,
        lines: [{ text: 'Pizza', amount: 4800, claimedBy: ['Alex', 'Jo'] }],
      },
    ],
    isArchived: true,
  });
  await openTripHome(page);
  await getButton(page, /^1 bill isn't counted yet/).click();
  await takeScreenshot(phone, 'home-missing-rate');
  await getButton(page, 'Close').click();

  await getButton(page, 'Search bills').click();
  await takeScreenshot(phone, 'home-search');
  await page.getByRole('searchbox').fill('sushi');
  await takeScreenshot(phone, 'home-search-empty');

  await phone.goOffline();
  await page.clock.setSystemTime(Date.now() + FOUR_DAYS_MS);
  await getButton(page, 'Close').click();
  await takeScreenshot(phone, 'home-notices');
});

test('unsynced changes and a circle of debt', async ({ openPhone, takeScreenshot }) => {
  const phone = await openPhone();
  const { page } = phone;
  await seedTrip({
    members: [phone.user, 'Ben', 'Cleo'],
    bills: [
      { merchant: 'Museum', shares: { Ben: 1000 } },
      {
        merchant: 'Café',
        payer: 'Ben',
        lines: [{ text: 'Cake', qty: 4, amount: 2000, claimedBy: ['Cleo', 'Cleo'] }],
      },
    ],
    payments: [{ from: 'Cleo', to: 'Alex', amount: 400 }],
  });
  await openTripHome(page);
  await phone.goOffline();
  await getButton(page, /^Café/).click();
  await getButton(page, 'Add Cake').click();
  await getButton(page, 'Back').click();
  await takeScreenshot(phone, 'home-not-synced');

  await getButton(page, 'Balance').click();
  await page.getByRole('radio', { name: 'Direct' }).click();
  await getButton(page, /^Mark paid: Ben/).click();
  await getButton(page, /^For Café/).click();
  await scrollDown(page, 300);
  await takeScreenshot(phone, 'balance-circle');
});

test('an empty, a settled and a departed trip', async ({ openPhone, takeScreenshot }) => {
  const phone = await openPhone();
  const { page } = phone;
  const trip = await seedTrip({ members: [await createUser({ displayName: 'Mia' }), phone.user] });
  await openTripHome(page);
  await takeScreenshot(phone, 'home-empty');
  await getButton(page, 'Balance').click();
  await takeScreenshot(phone, 'balance-empty');

  await seedBill(trip, { merchant: 'Taxi', total: 3000 });
  await getButton(page, /^Mark paid/).click();
  await expect(page.getByText('Syncing')).toBeHidden();
  await takeScreenshot(phone, 'balance-settled');

  await phone.goOffline();
  await callFunction(phone.user, 'manageTrip', { tripId: trip.id, action: { type: 'leaveTrip' } });
  await phone.goOnline();
  await expect(getHeading(page, "You're no longer on this trip")).toBeVisible();
  await takeScreenshot(phone, 'balance-not-member');
});
