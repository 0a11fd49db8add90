import {
  answerSheet,
  fetchDocuments,
  openBillEditor,
  openNewBill,
  openSeededTrip,
  selectCurrency,
  typeFields,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';

const TRIP_WITH_TAXI = { otherMembers: ['Mia', 'Sam'], bills: [{ merchant: 'Taxi', total: 3000 }] };

test('acceptance 1: 30.00 split equally among three shows "You are owed 20.00"', async ({
  openPhone,
}) => {
  const { page, trip } = await openSeededTrip(openPhone);
  await openNewBill(page, 'amount');
  await typeFields(page, ['30.00', 'Taxi']);
  await getButton(page, 'Add by name').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Mia, Sam');
  await answerSheet(page, 'Done');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'You are owed 20.00' })).toBeVisible();
  await expect.poll(() => fetchDocuments(trip, 'shares')).toHaveLength(3);
});

test('custom amounts keep Save disabled until they are exact', async ({ openPhone }) => {
  const { page } = await openSeededTrip(openPhone, { otherMembers: ['Mia', 'Sam'] });
  await openNewBill(page, 'amount');
  await typeFields(page, ['36', 'Tickets']);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await getField(page, 'Your share').click();

  await typeFields(page, ['9', '27,01']);
  await expect(page.getByText('0.01 EUR too much')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();

  await getField(page, "Mia's share").fill('21');
  await expect(page.getByText('6.00 EUR left to assign')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();

  await getButton(page, 'Fill in the rest').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'You are owed 27.00' })).toBeVisible();
});

test('a bill like an existing one, in the last currency used, asks first', async ({
  openPhone,
}) => {
  const bills = [{ merchant: 'Taxi', total: 3000, currency: 'CHF' }];
  const { page, trip } = await openSeededTrip(openPhone, { bills });
  await openNewBill(page, 'amount');
  await typeFields(page, ['30', 'taxi']);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('dialog')).toContainText('already has “Taxi” for 30.00 CHF');
  await answerSheet(page, 'Save anyway');
  await expect.poll(() => fetchDocuments(trip, 'bills')).toHaveLength(2);
});

test('a bill without a rate asks what the card charged', async ({ openPhone }) => {
  const { page, phone } = await openSeededTrip(openPhone, { otherMembers: ['Mia'] });
  await openNewBill(page, 'amount');
  await typeFields(page, ['100', 'Boat']);
  await phone.goOffline();
  await selectCurrency(page, 'CHF');

  await expect(page.getByText('No exchange rate for CHF')).toBeVisible();
  await getButton(page, 'Enter what the card charged').click();
  await getField(page, 'Charged in EUR').fill('112.40');
  await answerSheet(page, 'Done');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'You are owed 56.20' })).toBeVisible();
});

test('an amount bill can be edited', async ({ openPhone }) => {
  const { page, trip } = await openSeededTrip(openPhone, TRIP_WITH_TAXI);
  await openBillEditor(page, /Taxi/);
  await getField(page, 'Amount').fill('44');
  await page.getByRole('checkbox', { name: /Sam/ }).click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => fetchDocuments(trip, 'shares'))
    .toMatchObject([{ amount: 2200 }, { amount: 2200 }]);
});

test('leaving an edit asks first, and discarding it leaves no draft', async ({ openPhone }) => {
  const { page } = await openSeededTrip(openPhone, TRIP_WITH_TAXI);
  await openBillEditor(page, /Taxi/);
  await getField(page, 'Amount').fill('44');

  await getButton(page, 'Back').click();
  await answerSheet(page, 'Discard');
  await expect(getField(page, 'Amount')).toBeHidden();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'You are owed 20.00' })).toBeVisible();
  await expect(page.getByText('Unsaved changes')).toBeHidden();
});

test('an amount bill can be deleted', async ({ openPhone }) => {
  const { page, trip } = await openSeededTrip(openPhone, TRIP_WITH_TAXI);
  await openBillEditor(page, /Taxi/);
  await getButton(page, 'Delete bill').click();
  await answerSheet(page, 'Delete');

  await expect(getButton(page, 'Add the first bill')).toBeVisible();
  await expect.poll(() => fetchDocuments(trip, 'bills')).toEqual([]);
});
