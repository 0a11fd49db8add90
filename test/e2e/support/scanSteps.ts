import { expect, type Page } from '@playwright/test';
import { seedTrip } from '../../../dev/seed/seedTrip';
import type { TripSeed } from '../../../dev/seed/tripSeed';
import { setUserCounters, type UserCounters } from '../../support/admin';
import { createUser } from '../../support/clients';
import { getButton } from './locators';
import { openTrip, TRIP_NAME } from './openTrip';

export const BUY_PASS_LABEL = 'Buy for everyone · 4.99 EUR';
export const BUY_PACK_LABEL = 'Buy · 1.99 EUR';

/** Creates a trip of Alex, Mia and two placeholders. Both users get `counters`. */
export async function seedScanTrip(counters: UserCounters = {}, seed: Partial<TripSeed> = {}) {
  const [alex, mia] = await Promise.all(
    ['Alex', 'Mia'].map(async displayName => {
      const user = await createUser({ displayName });
      await setUserCounters(user, { packScansLeft: 0, ...counters });
      return user;
    }),
  );
  const trip = await seedTrip({ name: TRIP_NAME, members: [alex, mia, 'Sam', 'Jo'], ...seed });
  return { alex, mia, trip };
}

export async function openAddBill(page: Page) {
  await openTrip(page);
  await getButton(page, 'Add bill').first().click();
}

export async function openPurchases(page: Page, tripName = TRIP_NAME) {
  await openTrip(page, tripName);
  await getButton(page, /scans? left|unlimited scans/).click();
}

/** The first reading of a run also loads the reader's models. */
export async function waitForScannedBill(page: Page) {
  await expect(page.getByRole('heading', { name: 'Check the bill' })).toBeVisible({
    timeout: 120_000,
  });
}

/** Holds the page's requests to `functionName` until the returned function is called. */
export async function holdRequests(page: Page, functionName: string): Promise<() => void> {
  let releaseRequests: () => void;
  const release = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });
  await page.route(new RegExp(`/${functionName}`), route => release.then(() => route.continue()));
  return releaseRequests;
}

/** Fails the page's requests to `functionName` until the returned function is called. */
export async function failRequests(page: Page, functionName: string): Promise<() => Promise<void>> {
  const urlPattern = new RegExp(`/${functionName}`);
  await page.route(urlPattern, route => route.abort());
  return () => page.unroute(urlPattern);
}
