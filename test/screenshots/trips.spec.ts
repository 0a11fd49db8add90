import { seedTrip } from '../../dev/seed/seedTrip';
import { addDays, toLocalCalendarDay } from '../../domain/calendarDay';
import { openTripScreen, submitJoinCode } from '../e2e/support/accountFlows';
import { test } from '../e2e/support/fixtures';
import { getButton, getField, getHeading, getSheet } from '../e2e/support/locators';
import { callFunction, createUser } from '../support/clients';

const LONG_TRIP_NAME = 'Three weeks from Hà Nội to Hồ Chí Minh City by night train';
// prettier-ignore
const PLACEHOLDER_NAMES = [
  'Maximiliane von Hohenzollern-Sigmaringen', 'Sam', 'Nguyễn Thị Minh Khai', 'Priya', 'Tomasz',
  'Chloé', 'Oluwaseun', 'Ines', 'Björn', 'Yuki',
];

test('the list of trips', async ({ openPhone, takeScreenshot }) => {
  const today = toLocalCalendarDay(Date.now());
  const phone = await openPhone();
  const { page, user: alex } = phone;
  await getHeading(page, 'No trips yet').waitFor();
  await takeScreenshot(phone, 'trips-empty');

  await seedTrip({
    name: 'Lisbon',
    members: [alex, 'Sam'],
    bills: [
      { total: 2000, date: addDays(today, -118) },
      { total: 2000, payer: 'Sam', date: addDays(today, -114) },
    ],
    isArchived: true,
  });
  await seedTrip({
    name: LONG_TRIP_NAME,
    homeCurrency: 'VND',
    members: [alex, 'Mia', ...PLACEHOLDER_NAMES],
    bills: [{ total: 12_345_678, participants: ['Sam'], date: addDays(today, -40) }],
  });
  await seedTrip({
    name: "New Year's dinner",
    members: [alex, 'Mia', 'Jo'],
    bills: [{ total: 5625, payer: 'Mia', date: addDays(today, -8) }],
  });
  await seedTrip({
    members: [alex, 'Mia', 'Sam', 'Jo'],
    bills: [{ total: 3600, date: addDays(today, -6) }, { total: 2000 }],
  });
  await page.getByText('42.00 EUR').waitFor();
  await takeScreenshot(phone, 'trips');

  await phone.goOffline();
  await takeScreenshot(phone, 'trips-offline');
});

test('a new trip and its invitation', async ({ openPhone, takeScreenshot }) => {
  const phone = await openPhone();
  const { page } = phone;
  await getButton(page, 'New trip').first().click();
  await takeScreenshot(phone, 'trips-new');

  await getField(page, 'Trip name').fill('Swiss Alps');
  await getButton(page, 'Create trip').click();
  await page.getByRole('listitem').waitFor();
  await takeScreenshot(phone, 'trips-invite');

  await getButton(page, 'Add by name').click();
  await getField(page, 'Name').fill('Mia, Sam, Jo');
  await getButton(page, 'Add').click();
  await takeScreenshot(phone, 'trips-add-by-name');
});

test('joining', async ({ openPhone, takeScreenshot }) => {
  const [alex, sam] = await Promise.all([createUser(), createUser({ displayName: 'Sam' })]);
  const trip = await seedTrip({ members: [alex, ...PLACEHOLDER_NAMES.slice(0, 4)] });
  const tripWithoutPlaceholders = await seedTrip({ name: LONG_TRIP_NAME, members: [alex] });
  const phone = await openPhone({ user: sam });
  const { page } = phone;
  await getButton(page, 'Join').click();
  await takeScreenshot(phone, 'join');

  await getButton(page, /^Scan QR code/).click();
  await takeScreenshot(phone, 'join-scanning');

  await getButton(page, 'Stop scanning').click();
  await phone.updateSettings({ isCameraDenied: true });
  await getButton(page, /^Scan QR code/).click();
  await submitJoinCode(page, 'WWWWWW');
  await page.getByText('No trip with that code.').waitFor();
  await takeScreenshot(phone, 'join-errors');

  await submitJoinCode(page, trip.joinCode);
  await getButton(page, "I'm new").waitFor();
  await takeScreenshot(phone, 'join-pick-name');

  await phone.openLink(`tabaway://join/${tripWithoutPlaceholders.joinCode}`);
  await getButton(page, 'Join trip').waitFor();
  await takeScreenshot(phone, 'join-as-new');
});

test('members', async ({ openPhone, takeScreenshot }) => {
  const [alex, mia, jo, samuel] = await Promise.all(
    ['Alex', 'Mia', 'Jo', 'Samuel'].map(displayName => createUser({ displayName })),
  );
  const trip = await seedTrip({
    members: [alex, mia, 'Sam', 'Priya', jo],
    bills: [{ total: 6315, participants: ['Alex', 'Sam', 'Priya'] }],
  });
  await callFunction(samuel, 'joinTrip', {
    joinCode: trip.joinCode,
    placeholderId: trip.memberIds.Sam,
  });
  await callFunction(jo, 'manageTrip', { tripId: trip.id, action: { type: 'leaveTrip' } });
  const phone = await openPhone({ user: alex });
  const { page } = phone;
  await openTripScreen(page, trip.name, 'Members');
  await takeScreenshot(phone, 'members');

  await getButton(page, /^Samuel/).click();
  await takeScreenshot(phone, 'members-actions');

  await getButton(page, /^Undo name pick/).click();
  await getSheet(page, 'Undo the name pick?').waitFor();
  await takeScreenshot(phone, 'members-undo-pick');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Leave trip').click({ trial: true });
  await takeScreenshot(phone, 'members-trip-settings');

  await getButton(page, 'Leave trip').click();
  await takeScreenshot(phone, 'members-leave-refused');
});

test('twelve members with long names and large amounts', async ({ openPhone, takeScreenshot }) => {
  const [alex, mia] = await Promise.all([createUser(), createUser({ displayName: 'Mia' })]);
  const trip = await seedTrip({
    name: LONG_TRIP_NAME,
    homeCurrency: 'VND',
    members: [alex, mia, ...PLACEHOLDER_NAMES],
    bills: [{ total: 12 * 12_345_678 }],
  });
  const phone = await openPhone({ user: mia });
  await openTripScreen(phone.page, trip.name, 'Members');
  await takeScreenshot(phone, 'members-twelve');

  await getButton(phone.page, 'Leave trip').scrollIntoViewIfNeeded();
  await takeScreenshot(phone, 'members-read-only-settings');
});
