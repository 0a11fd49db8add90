import type { Page } from '@playwright/test';
import { SAMPLE_LUNCH } from '../../dev/seed/sampleData';
import { sendCommand } from '../../dev/seed/sendCommand';
import { createUniqueEmail } from '../support/clients';
import { expectAccessible } from './support/accessibility';
import { openSettings, requestSignInLink } from './support/accountFlows';
import { getPart, openBill, seedClaimTrip } from './support/claiming';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { openTrip, TRIP_NAME } from './support/openTrip';
import { waitForSignInLink } from './support/phone';
import { holdRequests, openAddBill, waitForScannedBill } from './support/scanSteps';

// axe would measure the contrast of text that is still fading in.
const WITHOUT_MOTION = { reducedMotion: 'reduce' } as const;

async function checkScreen(page: Page, heading: string) {
  await expect(getHeading(page, heading)).toBeVisible();
  await expectAccessible(page, heading);
}

/** Opens the screen behind `buttonName`, checks it and returns. */
async function checkLinkedScreen(page: Page, buttonName: string | RegExp, heading: string) {
  await getButton(page, buttonName).first().click();
  await checkScreen(page, heading);
  await getButton(page, /^(Back|Close)$/).click();
}

test.describe('axe finds no serious violation', () => {
  test('on the screens for signing in', async ({ openPhone }) => {
    const phone = await openPhone({ ...WITHOUT_MOTION, user: null });
    const { page } = phone;
    const email = createUniqueEmail();

    await checkScreen(page, 'Split the bill by what you had');
    await requestSignInLink(page, email);
    await checkScreen(page, 'Check your mail');
    await phone.openLink(await waitForSignInLink(email));
    await checkScreen(page, 'What should we call you?');
  });

  test('on the screens of an account and its trip', async ({ openPhone }) => {
    const { alex } = await seedClaimTrip([SAMPLE_LUNCH]);
    const { page } = await openPhone({ ...WITHOUT_MOTION, user: alex });

    await page.getByRole('button', { name: TRIP_NAME }).waitFor();
    await checkScreen(page, 'Your trips');
    await checkLinkedScreen(page, 'New trip', 'New trip');
    await checkLinkedScreen(page, 'Join', 'Join a trip');
    await openTrip(page);
    await checkScreen(page, TRIP_NAME);
    await checkLinkedScreen(page, 'Invite', 'Invite');
    await checkLinkedScreen(page, 'Members', 'Members');
    await checkLinkedScreen(page, /scans left/, 'Keep scanning');
    await checkLinkedScreen(page, /^Not picked yet/, 'Not picked yet');
    await getButton(page, 'Balance').click();
    await checkScreen(page, 'Balance');
    await checkLinkedScreen(page, 'Share or export', 'Trip summary');
    await getButton(page, 'Back').click();
    await openSettings(page);
    await checkScreen(page, 'Settings');
  });

  test('on the screens that add a bill', async ({ openPhone }) => {
    const { alex } = await seedClaimTrip([]);
    const phone = await openPhone({ ...WITHOUT_MOTION, user: alex });
    const { page } = phone;
    const releaseReading = await holdRequests(page, 'readReceipt');

    await openAddBill(page);
    await checkScreen(page, 'Add bill');
    await checkLinkedScreen(page, /^Amount only/, 'Amount bill');
    await getButton(page, 'Add bill').first().click();
    await getButton(page, 'Scan receipt').click();
    await phone.chooseSamples('berghaus.jpg');
    await checkScreen(page, 'Scan receipt');
    releaseReading();
    await waitForScannedBill(page);
    await checkScreen(page, 'Check the bill');
    await checkLinkedScreen(page, 'Show the receipt', 'Receipt');
  });

  test('on the screens that claim a bill', async ({ openPhone }) => {
    const { alex, trip } = await seedClaimTrip([SAMPLE_LUNCH]);
    const billKey = { tripId: trip.id, billId: trip.bills[0].id };
    const phone = await openPhone({ ...WITHOUT_MOTION, user: alex });
    const { page } = phone;

    await openBill(page, SAMPLE_LUNCH.merchant);
    await checkScreen(page, SAMPLE_LUNCH.merchant);
    await getPart(page).click();
    await checkScreen(page, 'Who pays what');
    await getButton(page, 'Back').click();

    // The server rejects a claim that arrives after the bill was closed.
    await phone.goOffline();
    await getButton(page, 'Add Coffee with cream').click();
    await sendCommand(alex, { type: 'closeBill', ...billKey, unclaimedSharedBy: [] });
    await phone.goOnline();
    await checkLinkedScreen(page, '1 change not synced', 'Unsynced changes');
  });
});
