import { expect, type Page } from '@playwright/test';
import { getButton, getField, getHeading } from './locators';
import { openTrip } from './openTrip';

/** Starts on Welcome. */
export async function requestSignInLink(page: Page, typedEmail: string) {
  await getField(page, 'E-mail address').fill(typedEmail);
  await getButton(page, 'Send me a sign-in link').click();
  await expect(getHeading(page, 'Check your mail')).toBeVisible();
}

/** Starts on Join. */
export async function submitJoinCode(page: Page, input: string) {
  await getField(page, 'Trip code').fill(input);
  await getButton(page, 'Find trip').click();
}

/** Starts on Trips. */
export async function openTripScreen(page: Page, tripName: string, screen: 'Invite' | 'Members') {
  await openTrip(page, tripName);
  await getButton(page, screen).first().click();
  await expect(getHeading(page, screen)).toBeVisible();
}

export async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
}

/** Answers the next sign-in with `errorMessage`, since the Auth emulator's links never expire. */
export async function failNextSignIn(page: Page, errorMessage: string) {
  await page.route(
    /accounts:signInWithEmailLink/,
    route =>
      route.fulfill({
        status: 400,
        headers: { 'access-control-allow-origin': '*' },
        json: { error: { code: 400, message: errorMessage } },
      }),
    { times: 1 },
  );
}

/** Simulates a connection on which Firestore never answers. Returns a function that ends it. */
export async function blockFirestore(page: Page): Promise<() => Promise<void>> {
  const firestoreRequests = /google\.firestore\.v1\.Firestore/;
  await page.route(firestoreRequests, route => route.abort());
  return () => page.unroute(firestoreRequests);
}
