import type { Page } from '@playwright/test';

export const TRIP_NAME = 'Swiss Alps';

/** Starts on Trips. */
export async function openTrip(page: Page, tripName = TRIP_NAME): Promise<void> {
  await page.getByRole('button', { name: tripName }).click();
}
