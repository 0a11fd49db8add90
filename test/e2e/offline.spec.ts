import { sendCommand } from '../../dev/seed/sendCommand';
import { callFunction } from '../support/clients';
import { getPart, openBill, seedClaimTrip } from './support/claiming';
import { answerSheet, fetchDocuments, openNewBill, typeFields } from './support/editor';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { openTrip } from './support/openTrip';
import { PREVIEW_ORIGIN } from './support/phone';

function seedCafe(claimedBy = []) {
  const lines = [{ text: 'Coffee', qty: 3, amount: 900, claimedBy }];
  return seedClaimTrip([{ merchant: 'Café', lines }]);
}

async function claimCoffeeOffline(openPhone, user) {
  const phone = await openPhone({ user });
  await openBill(phone.page, 'Café');
  await phone.goOffline();
  await getButton(phone.page, 'Add Coffee').tap();
  await expect(getPart(phone.page)).toContainText('3.00 EUR');
  return phone;
}

/** Leaves Mia's phone on the list of unsynced changes, with a claim that came after the closing. */
async function openRejectedClaim(openPhone) {
  const { alex, mia, trip } = await seedCafe();
  const billKey = { tripId: trip.id, billId: trip.bills[0].id };
  const phone = await claimCoffeeOffline(openPhone, mia);
  await sendCommand(alex, { type: 'closeBill', ...billKey, unclaimedSharedBy: [] });
  await phone.goOnline();
  await getButton(phone.page, '1 change not synced').click();
  const reopenBill = () => sendCommand(alex, { type: 'reopenBill', ...billKey });
  return { page: phone.page, reopenBill };
}

test('a claim and a bill made offline survive a restart and reach another phone', async ({
  openPhone,
}) => {
  const { alex, mia } = await seedCafe();
  const phone = await claimCoffeeOffline(openPhone, mia);
  await getButton(phone.page, 'Done').click();
  await openNewBill(phone.page, 'amount');
  await typeFields(phone.page, ['40', 'Taxi']);
  await getButton(phone.page, 'Save').click();
  await expect(phone.page.getByRole('heading', { name: 'You are owed 27.00' })).toBeVisible();

  await phone.restart();
  await openTrip(phone.page);
  await expect(phone.page.getByRole('heading', { name: 'You are owed 27.00' })).toBeVisible();
  await phone.goOnline();

  const { page: alexPage } = await openPhone({ user: alex });
  await openTrip(alexPage);
  await expect(alexPage.getByRole('heading', { name: 'You owe 7.00' })).toBeVisible();
});

test('of two offline phones that take the last unit, the first to reconnect gets it', async ({
  openPhone,
}) => {
  const { alex, mia, trip } = await seedCafe(['Sam', 'Jo']);
  const alexPhone = await claimCoffeeOffline(openPhone, alex);
  const miaPhone = await claimCoffeeOffline(openPhone, mia);

  await miaPhone.goOnline();
  await expect.poll(() => fetchDocuments(trip, 'claims')).toHaveLength(3);
  await alexPhone.goOnline();

  await expect(
    getVisibleText(alexPhone.page, 'Mia got the last Coffee', { exact: true }),
  ).toBeVisible();
  await expect(getPart(alexPhone.page)).toContainText('0.00 EUR');
  await expect(getPart(miaPhone.page)).toContainText('3.00 EUR');
});

test('a claim that arrives after the closing shows that reason, and can be discarded', async ({
  openPhone,
}) => {
  const { page } = await openRejectedClaim(openPhone);
  await expect(page.getByText(/^This bill is closed\. Ask/)).toBeVisible();

  await getButton(page, 'Discard').click();
  await answerSheet(page, 'Discard');

  await expect(getVisibleText(page, 'Everything is synced', { exact: true })).toBeVisible();
});

test('a rejected claim counts after Retry', async ({ openPhone }) => {
  const { page, reopenBill } = await openRejectedClaim(openPhone);
  await reopenBill();

  await getButton(page, 'Retry').click();
  await expect(getVisibleText(page, 'Everything is synced', { exact: true })).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getPart(page)).toContainText('3.00 EUR');
});

test('on a connection that answers nothing, the app starts and takes claims', async ({
  openPhone,
}) => {
  const { mia } = await seedCafe();
  const phone = await openPhone({ user: mia });
  await openBill(phone.page, 'Café');
  const leaveUnanswered = () => {};
  await phone.page.route(url => url.origin !== PREVIEW_ORIGIN, leaveUnanswered);

  await phone.restart();
  await openBill(phone.page, 'Café');
  await getButton(phone.page, 'Add Coffee').tap();

  await expect(getPart(phone.page)).toContainText('3.00 EUR');
});

test('a member who is removed while the trip is open is told', async ({ openPhone }) => {
  const { alex, mia, trip } = await seedCafe();
  const { page } = await openPhone({ user: mia });
  await openTrip(page);

  const action = { type: 'removeMember', memberId: trip.memberIds.Mia } as const;
  await callFunction(alex, 'manageTrip', { tripId: trip.id, action });

  await expect(
    getVisibleText(page, "You're no longer on this trip", { exact: true }),
  ).toBeVisible();
});
