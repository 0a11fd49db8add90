import { sendCommand } from '../../dev/seed/sendCommand';
import { openBill, seedClaimTrip } from '../e2e/support/claiming';
import { answerSheet } from '../e2e/support/editor';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, getVisibleText } from '../e2e/support/locators';

test('unsynced changes', async ({ openPhone, takeScreenshot }) => {
  const lines = [{ text: 'Coffee', qty: 3, amount: 900 }];
  const { alex, mia, trip } = await seedClaimTrip([{ merchant: 'Café', lines }]);
  const phone = await openPhone({ user: mia });
  const { page } = phone;
  await openBill(page, 'Café');
  await phone.goOffline();
  await getButton(page, 'Add Coffee').tap();
  const billKey = { tripId: trip.id, billId: trip.bills[0].id };
  await sendCommand(alex, { type: 'closeBill', ...billKey, unclaimedSharedBy: [] });
  await phone.goOnline();

  await getButton(page, '1 change not synced').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await takeScreenshot(phone, 'sync-rejected');

  await getButton(page, 'Discard').click();
  await answerSheet(page, 'Discard');
  await expect(getVisibleText(page, 'Everything is synced', { exact: true })).toBeVisible();
  await takeScreenshot(phone, 'sync-empty');
});
