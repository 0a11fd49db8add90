import { expect, type Locator, type Page } from '@playwright/test';

/** A string matches the whole name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getSheet(page: Page, title: string): Locator {
  return page.getByRole('dialog', { name: title });
}

export function getField(scope: Page | Locator, label: string): Locator {
  return scope.getByRole('textbox', { name: label, exact: true });
}

/** Skips the screens beneath the current one, which stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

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
  await page.getByRole('button', { name: tripName }).click();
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
