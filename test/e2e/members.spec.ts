import { seedBill } from '../../dev/seed/seedBill';
import { seedTrip } from '../../dev/seed/seedTrip';
import { callFunction, createUser } from '../support/clients';
import { openTripScreen } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getSheet, getVisibleText } from './support/locators';

async function seedAlexAndMia() {
  const [alex, mia] = await Promise.all([createUser(), createUser({ displayName: 'Mia' })]);
  return { alex, mia, trip: await seedTrip({ members: [alex, mia, 'Sam'] }) };
}

test('any member renames and removes a placeholder', async ({ openPhone }) => {
  const { mia, trip } = await seedAlexAndMia();
  const { page } = await openPhone({ user: mia });
  await openTripScreen(page, trip.name, 'Members');

  await getButton(page, 'Sam Not joined yet').click();
  await getButton(page, 'Rename').click();
  await getField(page, 'Name').fill('Samira');
  await getButton(page, 'Save').click();
  await getButton(page, 'Samira Not joined yet').click();
  await getButton(page, 'Remove from trip').click();
  await getButton(getSheet(page, 'Remove Samira?'), 'Remove').click();

  await expect(getHeading(page, '2 people')).toBeVisible();
});

test('the creator undoes a wrong pick, and the person who picked is told', async ({
  openPhone,
}) => {
  const [alex, jo] = await Promise.all([createUser(), createUser({ displayName: 'Jo' })]);
  const trip = await seedTrip({ members: [alex, 'Sam'], bills: [{ total: 3000 }] });
  await callFunction(jo, 'joinTrip', {
    joinCode: trip.joinCode,
    placeholderId: trip.memberIds.Sam,
  });
  const { page } = await openPhone({ user: alex });
  const { page: josPage } = await openPhone({ user: jo });
  await openTripScreen(josPage, trip.name, 'Members');
  await openTripScreen(page, trip.name, 'Members');

  await getButton(page, /^Jo Joined as “Sam”/).click();
  await getButton(page, /^Undo name pick/).click();
  await getButton(page, 'Undo pick').click();

  await expect(getButton(page, 'Sam Not joined yet owes 15.00 EUR')).toBeVisible();
  await expect(getHeading(josPage, "You're no longer on this trip")).toBeVisible();
});

test('the creator removes a settled member', async ({ openPhone }) => {
  const { alex, trip } = await seedAlexAndMia();
  const { page } = await openPhone({ user: alex });
  await openTripScreen(page, trip.name, 'Members');

  await getButton(page, 'Mia Joined').click();
  await getButton(page, 'Remove from trip').click();
  await getButton(getSheet(page, 'Remove Mia?'), 'Remove').click();

  await expect(getHeading(page, 'Former members')).toBeVisible();
  await expect(getHeading(page, '2 people')).toBeVisible();
});

test('the server refuses leaving with a balance, and the app names it and opens Balance', async ({
  openPhone,
}) => {
  const { mia, trip } = await seedAlexAndMia();
  const { page } = await openPhone({ user: mia });
  await openTripScreen(page, trip.name, 'Members');
  await getButton(page, 'Leave trip').click();
  // Added after the phone's own check, so only the server can refuse.
  await seedBill(trip, { total: 3000 });

  await getButton(getSheet(page, `Leave ${trip.name}?`), 'Leave trip').click();

  await expect(getSheet(page, 'Settle up first')).toContainText('You still owe 10.00 EUR.');
  await getButton(page, 'Open Balance').click();
  await expect(getHeading(page, 'Balance')).toBeVisible();
});

test('leaving by choice returns to the list without a notice of removal', async ({ openPhone }) => {
  const { alex, trip } = await seedAlexAndMia();
  const { page } = await openPhone({ user: alex });
  await openTripScreen(page, trip.name, 'Members');

  await getButton(page, 'Leave trip').click();
  await getButton(getSheet(page, `Leave ${trip.name}?`), 'Leave trip').click();

  await expect(getHeading(page, 'No trips yet')).toBeVisible();
  await expect(getVisibleText(page, /no longer/)).toHaveCount(0);
});

test('replacing the code ends the old one, and Invite copies the new one', async ({
  openPhone,
}) => {
  const { alex, mia, trip } = await seedAlexAndMia();
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  await openTripScreen(page, trip.name, 'Members');

  await getButton(page, /^Replace code/).click();
  await getButton(page, 'Replace code').click();
  await expect(page.getByText(trip.joinCode)).toBeHidden();
  await getButton(page, 'Invite').click();
  await getButton(page, 'Copy code').click();
  await expect(page.getByText('Code copied')).toBeVisible();

  const previewInvitation = (joinCode: string) =>
    callFunction(mia, 'previewInvitation', { joinCode });
  await expect(previewInvitation(await phone.readClipboard())).resolves.toMatchObject({
    tripId: trip.id,
  });
  await expect(previewInvitation(trip.joinCode)).rejects.toMatchObject({
    code: 'joinCodeNotFound',
  });
});

test("the creator's changes to the name, the currency and the status reach the others", async ({
  openPhone,
}) => {
  const { alex, mia, trip } = await seedAlexAndMia();
  const { page } = await openPhone({ user: alex });
  const { page: miasPage } = await openPhone({ user: mia });
  await openTripScreen(page, trip.name, 'Members');

  await getButton(page, /^Trip name/).click();
  await getField(page, 'Trip name').fill('Zermatt');
  await getButton(page, 'Save').click();
  await getButton(page, /^Home currency/).click();
  await page.getByRole('radio', { name: 'CHF' }).click();
  await getButton(page, /^Archive trip/).click();
  await expect(getHeading(miasPage, 'Archived')).toBeVisible();
  await getButton(page, /^Restore trip/).click();
  await expect(getHeading(miasPage, 'Open')).toBeVisible();

  await openTripScreen(miasPage, 'Zermatt', 'Members');
  await expect(getVisibleText(miasPage, 'CHF')).toBeVisible();
  await expect(getButton(miasPage, /^(Trip name|Home currency|Archive trip)/)).toHaveCount(0);
});
