import { seedTrip } from '../../dev/seed/seedTrip';
import type { TripSeed } from '../../dev/seed/tripSeed';
import { formatInvitationLink } from '../../domain/trips/joinCode';
import { callFunction, createUser } from '../support/clients';
import { openTripScreen, submitJoinCode } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getVisibleText } from './support/locators';
import { PREVIEW_ORIGIN } from './support/phone';

const UNUSED_CODE = 'ZZZZZZ';

async function seedMiasTrip(seed: Omit<TripSeed, 'members'> = {}) {
  return seedTrip({ members: [await createUser({ displayName: 'Mia' }), 'Sam', 'Jo'], ...seed });
}

test('acceptance 10: picking a placeholder takes over its claims, paid bill and payment', async ({
  openPhone,
}) => {
  const trip = await seedMiasTrip({
    bills: [
      {
        merchant: 'Café',
        lines: [{ text: 'Coffee', qty: 3, amount: 900, claimedBy: ['Sam', 'Sam'] }],
      },
      { merchant: 'Taxi', payer: 'Sam', total: 3000 },
    ],
    payments: [{ from: 'Jo', to: 'Sam', amount: 1000 }],
  });
  const { page } = await openPhone({ user: await createUser({ displayName: 'Samuel' }) });
  const { page: miasPage } = await openPhone({ user: trip.creator });
  await miasPage.getByRole('button', { name: trip.name }).click();

  await getButton(page, 'Join').click();
  await submitJoinCode(
    page,
    ` ${trip.joinCode.slice(0, 3)}-${trip.joinCode.slice(3)}`.toLowerCase(),
  );
  await getButton(page, "That's me: Sam").click();

  // 20.00 for the taxi, less 6.00 for two coffees and the 10.00 that Jo paid.
  await expect(getHeading(page, 'You are owed 4.00 EUR')).toBeVisible();
  await expect(getButton(page, /Café/)).toContainText('your part 6.00');
  await expect(getButton(page, /Taxi/)).toContainText('You paid');
  await expect(getButton(miasPage, /Taxi/)).toContainText('Samuel paid');
  await getButton(miasPage, /Café/).click();
  await expect(miasPage.getByRole('img', { name: 'Samuel ×2' })).toBeVisible();
});

test('a link that launches the app puts a signed-in user in the trip with one more tap', async ({
  openPhone,
}) => {
  const trip = await seedMiasTrip({ bills: [{ merchant: 'Taxi', total: 3000 }] });
  const { page } = await openPhone({ link: formatInvitationLink(PREVIEW_ORIGIN, trip.joinCode) });

  await getButton(page, "I'm new").click();

  await expect(getButton(page, /Taxi/)).toContainText('split by 3');
});

test('an invitation to a trip that the user is on opens that trip', async ({ openPhone }) => {
  const trip = await seedMiasTrip();
  const phone = await openPhone({ user: trip.creator });
  await expect(getHeading(phone.page, 'Your trips')).toBeVisible();

  await phone.openLink(`tabaway://join/${trip.joinCode}`);

  await getButton(phone.page, 'Members').click();
  await expect(getHeading(phone.page, '3 people')).toBeVisible();
});

test('the drawn QR image decodes to a link that joins', async ({ openPhone }) => {
  const trip = await seedMiasTrip();
  const { page: miasPage } = await openPhone({ user: trip.creator, colorScheme: 'dark' });
  const phone = await openPhone();
  await openTripScreen(miasPage, trip.name, 'Invite');
  const qrImage = await miasPage
    .getByRole('img', { name: 'QR code of the invitation' })
    .screenshot();

  await getButton(phone.page, 'Join').click();
  await getButton(phone.page, /^Scan QR code/).click();
  await phone.scanQrCode(qrImage);
  await getButton(phone.page, "I'm new").click();

  await expect(miasPage.getByRole('listitem')).toHaveText([/Mia/, /Sam/, /Jo/, /Alex/]);
});

test('the shared message can be pasted when the camera is refused', async ({ openPhone }) => {
  const trip = await seedMiasTrip();
  const miasPhone = await openPhone({ user: trip.creator });
  const phone = await openPhone({ settings: { isCameraDenied: true } });
  await openTripScreen(miasPhone.page, trip.name, 'Invite');
  await getButton(miasPhone.page, 'Share invitation').click();

  await getButton(phone.page, 'Join').click();
  await getButton(phone.page, /^Scan QR code/).click();
  await expect(getButton(phone.page, 'Open settings')).toBeVisible();
  await phone.writeClipboard(await miasPhone.getSharedText());
  await getButton(phone.page, 'Paste').click();

  await expect(getHeading(phone.page, trip.name)).toBeVisible();
});

test('of two people who pick one name at once, one wins and the other picks again', async ({
  openPhone,
}) => {
  const trip = await seedMiasTrip();
  const link = formatInvitationLink(PREVIEW_ORIGIN, trip.joinCode);
  const pages = [(await openPhone({ link })).page, (await openPhone({ link })).page];
  await Promise.all(pages.map(page => getButton(page, "That's me: Sam").waitFor()));

  const outcomes = await Promise.all(
    pages.map(async page => {
      await getButton(page, "That's me: Sam").click();
      const refusal = page.getByText('Someone else just picked that name.');
      await expect(refusal.or(getButton(page, 'Members'))).toBeVisible();
      return (await refusal.isVisible()) ? 'refused' : 'joined';
    }),
  );

  expect([...outcomes].sort()).toEqual(['joined', 'refused']);
  const refusedPage = pages[outcomes.indexOf('refused')];
  await expect(getButton(refusedPage, "That's me: Sam")).toBeHidden();
  await getButton(refusedPage, "That's me: Jo").click();
  await expect(getButton(refusedPage, 'Members')).toBeVisible();
});

test('after ten wrong codes, even the right one is throttled', async ({ openPhone }) => {
  const trip = await seedMiasTrip();
  const { page, user } = await openPhone();
  for (let guessCount = 0; guessCount < 9; guessCount += 1) {
    const guess = callFunction(user, 'previewInvitation', { joinCode: UNUSED_CODE });
    await expect(guess).rejects.toMatchObject({ code: 'joinCodeNotFound' });
  }
  await getButton(page, 'Join').click();

  await submitJoinCode(page, UNUSED_CODE);
  await expect(page.getByRole('alert')).toHaveText('No trip with that code.');
  await submitJoinCode(page, trip.joinCode);

  await expect(page.getByRole('alert')).toContainText('Too many attempts.');
});

test('a malformed invitation link is explained and opens nothing', async ({ openPhone }) => {
  const { page } = await openPhone({ link: `${PREVIEW_ORIGIN}/join/AB%` });

  await expect(getVisibleText(page, 'This invitation is incomplete.')).toBeVisible();
  await expect(getHeading(page, 'No trips yet')).toBeVisible();
});

test('a second link replaces the invitation that is on screen', async ({ openPhone }) => {
  const [firstTrip, secondTrip] = await Promise.all([
    seedMiasTrip(),
    seedMiasTrip({ name: 'Lisbon' }),
  ]);
  const phone = await openPhone();
  await getButton(phone.page, 'Join').click();
  await submitJoinCode(phone.page, firstTrip.joinCode);
  await expect(getHeading(phone.page, firstTrip.name)).toBeVisible();

  await phone.openLink(`tabaway://join/${secondTrip.joinCode}`);

  await expect(getHeading(phone.page, 'Lisbon')).toBeVisible();
});
