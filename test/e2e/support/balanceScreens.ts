import type { Locator, Page } from '@playwright/test';

export function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function findHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Finds a bar ("Jo owes 5.00 EUR") or a row ("Jo pays you, 5.00 EUR") on the Balance screen. */
export function findRow(page: Page, name: string | RegExp): Locator {
  return page.getByRole('group', { name, exact: true });
}

// The following functions start on the list of trips.

export async function openTripHome(page: Page, tripName = 'Swiss Alps') {
  await page.getByRole('button', { name: tripName }).click();
  await findButton(page, 'Balance').waitFor();
}

export async function openBalance(page: Page, view: 'Direct' | 'Simplified' = 'Simplified') {
  await openTripHome(page);
  await findButton(page, 'Balance').click();
  await page.getByRole('radio', { name: view }).click();
}

export async function openTripSummary(page: Page) {
  await openBalance(page);
  await findButton(page, 'Share or export').click();
}
