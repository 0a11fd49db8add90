import { getLineValue } from '../../domain/bills/checkTotal';
import { computeEqualShares } from '../../domain/bills/equalShares';
import { toLocalCalendarDay } from '../../domain/calendarDay';
import { getSplitGroupId } from '../../domain/claims/splitGroupId';
import type { BillContent, BillInput, LineInput, ShareInput } from '../../domain/documents/bill';
import { sumAmounts, sumBy } from '../../domain/money/arithmetic';
import { createId } from '../../src/services/createId';
import { sendCommand } from './sendCommand';
import {
  type BillSeed,
  getActingAccount,
  getMemberId,
  type LineSeed,
  type SeededBill,
  type SeededTrip,
} from './tripSeed';

function getLineId(billId: string, position: number): string {
  return `${billId}-${position}`;
}

function buildLines(billId: string, seed: BillSeed, language: string): LineInput[] {
  return (seed.lines ?? []).map(
    ({ text, translation, qty = 1, amount, discount = 0 }, position) => ({
      id: getLineId(billId, position),
      textOriginal: text,
      translations: translation ? { [language]: translation } : {},
      qty,
      amount,
      discount,
      position,
    }),
  );
}

function buildShares(trip: SeededTrip, seed: BillSeed, payerMemberId: string): ShareInput[] {
  if (seed.lines) {
    return [];
  }
  if (seed.shares) {
    return Object.entries(seed.shares).map(([name, amount]) => ({
      memberId: getMemberId(trip, name),
      amount,
    }));
  }
  if (seed.total === undefined) {
    throw new Error('A BillSeed needs lines, shares or total');
  }
  const names = seed.participants ?? Object.keys(trip.memberIds);
  const memberIds = names.map(name => getMemberId(trip, name));
  return computeEqualShares(seed.total, memberIds, payerMemberId);
}

function getSplitMode(seed: BillSeed): BillInput['splitMode'] {
  if (seed.lines) {
    return 'items';
  }
  return seed.shares ? 'custom' : 'equal';
}

function buildContent(
  trip: SeededTrip,
  seed: BillSeed,
  payerMemberId: string,
  lines: LineInput[],
): BillContent {
  const shares = buildShares(trip, seed, payerMemberId);
  const adjustments = seed.adjustments ?? [];
  const bill: BillInput = {
    kind: seed.lines ? 'receipt' : 'amount',
    splitMode: getSplitMode(seed),
    merchant: seed.merchant ?? 'Dinner',
    date: seed.date ?? toLocalCalendarDay(Date.now()),
    currency: seed.currency ?? trip.homeCurrency,
    payerMemberId,
    total: seed.total ?? sumBy(lines, getLineValue) + sumAmounts([...adjustments, ...shares]),
    adjustments,
    chargedAmount: seed.chargedAmount ?? null,
    language: seed.language ?? null,
    imageKeys: seed.imageKeys ?? [],
    scanId: seed.scanId ?? null,
  };
  return { bill, lines, shares };
}

async function seedClaims(
  trip: SeededTrip,
  billId: string,
  lineId: string,
  seed: LineSeed,
): Promise<void> {
  const plainClaims = (seed.claimedBy ?? []).map(name => ({ name, splitGroupId: null }));
  const splitClaims = (seed.splits ?? []).flatMap((names, index) =>
    names.map(name => ({ name, splitGroupId: getSplitGroupId('unit', lineId, index + 1) })),
  );
  for (const { name, splitGroupId } of [...plainClaims, ...splitClaims]) {
    const account = getActingAccount(trip, name);
    await sendCommand(account, {
      type: 'addClaims',
      tripId: trip.id,
      billId,
      lineId,
      byMemberId: getMemberId(trip, account.displayName),
      claims: [{ id: createId(), memberId: getMemberId(trip, name), splitGroupId, units: 1 }],
    });
  }
}

/** Adds a bill with its claims to `trip`. */
export async function seedBill(trip: SeededTrip, seed: BillSeed): Promise<SeededBill> {
  const billId = createId();
  const payerName = seed.payer ?? trip.creator.displayName;
  const creator = getActingAccount(trip, seed.createdBy ?? payerName);
  const lines = buildLines(billId, seed, creator.language);

  await sendCommand(creator, {
    type: 'createBill',
    tripId: trip.id,
    billId,
    createdBy: getMemberId(trip, creator.displayName),
    content: buildContent(trip, seed, getMemberId(trip, payerName), lines),
  });
  for (const [position, lineSeed] of (seed.lines ?? []).entries()) {
    await seedClaims(trip, billId, getLineId(billId, position), lineSeed);
  }
  if (seed.isClosed) {
    await sendCommand(creator, {
      type: 'closeBill',
      tripId: trip.id,
      billId,
      unclaimedSharedBy: [],
    });
  }
  return { id: billId, lineIds: lines.map(line => line.id) };
}
