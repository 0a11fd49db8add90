import { expect, type Locator, type Page } from '@playwright/test';
import { seedTrip } from '../../../dev/seed/seedTrip';
import { sendCommand } from '../../../dev/seed/sendCommand';
import type { BillSeed, SeededTrip } from '../../../dev/seed/tripSeed';
import { createId } from '../../../src/services/createId';
import { createUser } from '../../support/clients';
import { getButton } from './locators';
import { openTrip, TRIP_NAME } from './openTrip';

/** Seeds a trip that Alex creates and Mia joins. The other members are placeholders. */
export async function seedClaimTrip(bills: BillSeed[], placeholderNames = ['Sam', 'Jo']) {
  const [alex, mia] = await Promise.all([createUser(), createUser({ displayName: 'Mia' })]);
  const trip = await seedTrip({
    name: TRIP_NAME,
    members: [alex, mia, ...placeholderNames],
    bills,
  });
  return { alex, mia, trip };
}

/** Claims a unit of the trip's first bill as its creator would from another phone. */
export function sendClaim(trip: SeededTrip, { lineIndex, memberName }) {
  const [bill] = trip.bills;
  return sendCommand(trip.creator, {
    type: 'addClaims',
    tripId: trip.id,
    billId: bill.id,
    lineId: bill.lineIds[lineIndex],
    byMemberId: trip.memberIds[trip.creator.displayName],
    claims: [
      { id: createId(), memberId: trip.memberIds[memberName], splitGroupId: null, units: 1 },
    ],
  });
}

/** Returns the pinned total of the acting member. */
export function getPart(page: Page): Locator {
  return getButton(page, /^(Your|.+'s) part/);
}

/** Opens a bill, starting from the list of trips. */
export async function openBill(page: Page, merchant: string): Promise<void> {
  await openTrip(page);
  await getButton(page, new RegExp(`^${merchant}`))
    .last()
    .click();
  await expect(page.getByRole('heading', { name: merchant })).toBeVisible();
}

export async function chooseMenuAction(page: Page, label: string): Promise<void> {
  await getButton(page, 'More options').click();
  await getButton(page.getByRole('dialog'), label).click();
}
