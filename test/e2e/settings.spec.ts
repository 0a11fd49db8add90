import type { Page } from '@playwright/test';
import { seedTrip } from '../../dev/seed/seedTrip';
import { adminAuth } from '../support/admin';
import { createUser } from '../support/clients';
import { openSettings, openTripScreen, requestSignInLink } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getSheet, getVisibleText } from './support/locators';
import { waitForSignInLink } from './support/phone';

async function changeDisplayName(page: Page, displayName: string) {
  await getButton(page, /^Your name/).click();
  await getField(page, 'Your name').fill(displayName);
  await getButton(page, 'Save').click();
}

async function dumpStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('a new display name shows in every trip', async ({ openPhone }) => {
  const alex = await createUser();
  await Promise.all(['Lisbon', 'Dinner'].map(name => seedTrip({ name, members: [alex] })));
  const { page } = await openPhone({ user: alex });

  await openSettings(page);
  await changeDisplayName(page, 'Alexandra');
  await page.getByRole('tab', { name: 'Trips' }).click();

  await expect(page.getByRole('img', { name: 'Alexandra' })).toHaveCount(2);
});

test('choosing a language without an interface says that the app stays in English', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await openSettings(page);

  await getButton(page, 'Language English').click();
  await page.getByRole('radio', { name: 'Japanese' }).click();

  await expect(getButton(page, 'Language 日本語')).toBeVisible();
  await expect(page.getByText('The app itself stays in English.')).toBeVisible();
});

test('signing out warns of unsynced changes, and the next account sees nothing of this one', async ({
  openPhone,
}) => {
  const [alex, mia] = await Promise.all([createUser(), createUser({ displayName: 'Mia' })]);
  const trip = await seedTrip({ members: [alex] });
  const phone = await openPhone({ user: null });
  const { page } = phone;
  await requestSignInLink(page, alex.email);
  await phone.openLink(await waitForSignInLink(alex.email));
  await expect.poll(() => dumpStorage(page)).toContain(trip.name);
  await phone.goOffline();
  await openSettings(page);
  await changeDisplayName(page, 'Alexandra');

  await getButton(page, 'Sign out').click();
  await expect(getSheet(page, 'Sign out and lose changes?')).toContainText(
    "1 change hasn't synced",
  );
  await getButton(page, 'Sign out anyway').click();
  await expect(getField(page, 'E-mail address')).toBeEmpty();
  await phone.goOnline();
  await phone.signIn(mia);

  await expect(page.getByText('Hello, Mia')).toBeVisible();
  await expect(getHeading(page, 'No trips yet')).toBeVisible();
  await expect(page.getByText(trip.name)).toHaveCount(0);
  expect(await dumpStorage(page)).not.toMatch(new RegExp(`${alex.userId}|${trip.name}|Alexandra`));
});

test("deleting the account signs out and leaves the others' balances intact", async ({
  openPhone,
}) => {
  const [alex, mia] = await Promise.all([createUser(), createUser({ displayName: 'Mia' })]);
  const trip = await seedTrip({ members: [alex, mia], bills: [{ payer: 'Mia', total: 3000 }] });
  const { page } = await openPhone({ user: alex });
  await openSettings(page);

  await getButton(page, 'Delete account').click();
  await expect(page.getByText("You haven't settled up on 1 trip")).toBeVisible();
  await getButton(page, 'Delete my account').click();

  await expect(getField(page, 'E-mail address')).toBeVisible();
  await expect(adminAuth.getUser(alex.userId)).rejects.toThrow(/no user record/);
  const { page: miasPage } = await openPhone({ user: mia });
  await expect(getButton(miasPage, /15\.00 EUR you are owed/)).toBeVisible();
  await openTripScreen(miasPage, trip.name, 'Members');
  await expect(getVisibleText(miasPage, 'Left the trip')).toBeVisible();
});
