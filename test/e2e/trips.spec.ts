import { seedTrip } from '../../dev/seed/seedTrip';
import { createUser } from '../support/clients';
import { openTripScreen } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getSheet } from './support/locators';

test('a first trip is created from the empty list and leads to its invitation', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await expect(getHeading(page, 'No trips yet')).toBeVisible();
  await expect(getButton(page, 'Join')).toBeVisible();

  await getButton(page, 'New trip').first().click();
  await getField(page, 'Trip name').fill('  Kyoto ');
  await getButton(page, /^Home currency: EUR/).click();
  await page.getByLabel('Search by name or code').fill('yen');
  await page.getByRole('radio', { name: 'JPY' }).click();
  await getButton(page, 'Create trip').click();
  await expect(page.getByRole('img', { name: 'QR code of the invitation' })).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getHeading(page, 'Kyoto')).toBeVisible();
  await getButton(page, 'Members').click();
  await expect(getButton(page, /^Home currency/)).toContainText('JPY');
});

test("the list shows each trip's dates, people and balance, also after an offline restart", async ({
  openPhone,
}) => {
  const alex = await createUser();
  await Promise.all([
    seedTrip({
      name: 'Swiss Alps',
      members: [alex, 'Sam'],
      bills: [
        { total: 3000, date: '2026-01-02' },
        { total: 1000, date: '2026-01-09' },
      ],
    }),
    seedTrip({ name: 'Dinner', members: [alex, 'Jo'], bills: [{ total: 3750, payer: 'Jo' }] }),
    seedTrip({ name: 'Lisbon', members: [alex], bills: [{ total: 900 }], isArchived: true }),
  ]);
  const phone = await openPhone({ user: alex });

  async function expectTripCards() {
    await expect(getButton(phone.page, /^Swiss Alps/)).toHaveAccessibleName(
      'Swiss Alps 2 – 9 Jan 2026 Alex, Sam 20.00 EUR you are owed',
    );
    await expect(getButton(phone.page, /^Dinner/)).toHaveAccessibleName(/18\.75 EUR you owe$/);
    await expect(getButton(phone.page, /^Lisbon/)).toHaveAccessibleName(/Settled 1 bill$/);
  }

  await expectTripCards();
  await phone.goOffline();
  await expect(phone.page.getByRole('status')).toContainText(/offline/i);
  await phone.restart();
  await expectTripCards();
});

test('several names are added in a row, and a repeated one is refused', async ({ openPhone }) => {
  const trip = await seedTrip({ members: [await createUser()] });
  const { page } = await openPhone({ user: trip.creator });
  await openTripScreen(page, trip.name, 'Invite');
  await getButton(page, 'Add by name').click();
  const sheet = getSheet(page, 'Add by name');

  for (const names of ['Sam', 'Jo, Mia', 'sam']) {
    await expect(getField(sheet, 'Name')).toBeFocused();
    await expect(getField(sheet, 'Name')).toBeEmpty();
    await page.keyboard.type(`${names}\n`);
  }
  await expect(sheet.getByRole('alert')).toContainText('The name sam is taken on this trip.');
  await page.keyboard.type(' K');
  await getButton(sheet, 'Done').click();

  await expect(page.getByRole('listitem')).toHaveText([/Alex/, /Sam/, /Jo/, /Mia/, /sam K/]);
});
