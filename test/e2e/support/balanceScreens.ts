import type { Page } from '@playwright/test';
import { getButton } from './locators';
import { openTrip } from './openTrip';

// The following functions start on the list of trips.

export async function openTripHome(page: Page, tripName = 'Swiss Alps') {
  await openTrip(page, tripName);
  await getButton(page, 'Balance').waitFor();
}

export async function openBalance(page: Page, view: 'Direct' | 'Simplified' = 'Simplified') {
  await openTripHome(page);
  await getButton(page, 'Balance').click();
  await page.getByRole('radio', { name: view }).click();
}

export async function openTripSummary(page: Page) {
  await openBalance(page);
  await getButton(page, 'Share or export').click();
}
