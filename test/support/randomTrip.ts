import { addDays } from '../../domain/calendarDay';
import { getClaimSplitGroupId, getSplitGroupId } from '../../domain/claims/splitGroupId';
import { ADJUSTMENT_KINDS, type Bill, type Line } from '../../domain/documents/bill';
import type { Claim } from '../../domain/documents/claim';
import type { Rate } from '../../domain/documents/rate';
import type { BillData, TripData } from '../../domain/documents/tripData';
import {
  buildBillData,
  buildClaim,
  buildEqualBillData,
  buildLine,
  buildMembers,
  buildRate,
  buildSettlement,
  buildTripData,
  DEFAULT_DAY,
  DEFAULT_TIME,
} from './builders';

const DAY_COUNT = 14;
const RATE_PREFIXES = { CHF: '0.91', USD: '1.18', JPY: '184.', KWD: '0.363', VND: '308' };
const CURRENCIES = ['EUR', ...Object.keys(RATE_PREFIXES)];

/** Claims precede everything that the other builders create. */
const CLAIM_START_TIME = DEFAULT_TIME - 1000;

export interface Random {
  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

export interface RandomTripOptions {
  seed: number;
  memberCount?: number;
  billCount?: number;
  /** Spread evenly over the itemised bills, which are three in four. */
  claimCount?: number;
  paymentCount?: number;
}

/** A Park–Miller generator. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = ((Math.abs(seed) * 1_000_003) % (modulus - 1)) + 1;
  function nextFloat() {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  const nextInteger = (min: number, max: number) => min + Math.floor(nextFloat() * (max - min + 1));
  return {
    nextInteger,
    nextBoolean: probability => nextFloat() < probability,
    pickItem: items => items[nextInteger(0, items.length - 1)]!,
  };
}

/** Includes races, equal times, repeated members, splits of every kind and removals. */
export function buildRandomClaims(
  random: Random,
  lines: readonly Line[],
  memberIds: readonly string[],
  claimCount: number,
): Claim[] {
  const claims: Claim[] = [];
  for (let index = 0; index < claimCount; index += 1) {
    const line = random.pickItem(lines);
    const earlierClaim = claims.find(claim => claim.lineId === line.id);
    const split = random.pickItem([
      { splitGroupId: getSplitGroupId('unit', line.id, random.nextInteger(1, 2)) },
      { splitGroupId: getSplitGroupId('line', line.id, 1), units: random.nextInteger(1, line.qty) },
      { splitGroupId: earlierClaim ? getClaimSplitGroupId(earlierClaim.id) : null },
    ]);
    const at = CLAIM_START_TIME + random.nextInteger(0, 30);
    const removedAt = random.nextBoolean(0.15) ? at + random.nextInteger(0, 15) : null;
    claims.push(
      buildClaim({
        id: `${line.billId}-claim-${index}`,
        billId: line.billId,
        lineId: line.id,
        memberId: random.pickItem(memberIds),
        at,
        removedAt,
        updatedAt: removedAt ?? at,
        ...(random.nextBoolean(0.3) ? split : {}),
      }),
    );
  }
  return claims;
}

function buildRandomReceipt(
  random: Random,
  bill: Partial<Bill>,
  memberIds: readonly string[],
  claimCount: number,
): BillData {
  const lines = Array.from({ length: Math.max(1, Math.ceil(claimCount / 2)) }, (_, position) =>
    buildLine({
      id: `${bill.id}-line-${position}`,
      billId: bill.id,
      position,
      qty: random.pickItem([1, 1, 1, 2, 3, 6]),
      amount: random.nextInteger(-300, 6000),
      discount: random.nextBoolean(0.1) ? random.nextInteger(1, 300) : 0,
    }),
  );
  const adjustments = ADJUSTMENT_KINDS.filter(() => random.nextBoolean(0.2)).map(kind => ({
    kind,
    amount: random.nextInteger(1, 900) * (kind === 'discount' ? -1 : 1),
  }));
  const closing: Partial<Bill> = random.nextBoolean(0.3)
    ? { status: 'closed', unclaimedSharedBy: memberIds.filter(() => random.nextBoolean(0.4)) }
    : {};
  const mismatch = random.nextBoolean(0.1) ? { total: random.nextInteger(0, 30_000) } : {};
  return buildBillData({
    bill: { ...bill, adjustments, ...closing, ...mismatch },
    lines,
    claims: buildRandomClaims(random, lines, memberIds, claimCount),
  });
}

/** Custom shares are random, so they seldom add up to the total. */
function buildRandomAmountBill(random: Random, bill: Partial<Bill>, memberIds: readonly string[]) {
  const total = random.nextInteger(1, 30_000);
  const participantIds = memberIds.filter(() => random.nextBoolean(0.7));
  if (random.nextBoolean(0.7)) {
    return buildEqualBillData({ ...bill, total }, participantIds);
  }
  return buildBillData({
    bill: { ...bill, total, kind: 'amount', splitMode: 'custom' },
    shares: participantIds.map(memberId => ({ memberId, amount: random.nextInteger(0, 5000) })),
  });
}

function buildRandomRates(random: Random, days: readonly string[]): Rate[] {
  return Object.entries(RATE_PREFIXES).flatMap(([quote, prefix]) =>
    days.map(date => buildRate({ quote, date, value: prefix + random.nextInteger(10, 99) })),
  );
}

/** Builds a trip in mixed currencies, with the rates it needs. Equal options give equal trips. */
export function buildRandomTrip({
  seed,
  memberCount = 5,
  billCount = 8,
  claimCount = billCount * 8,
  paymentCount = 0,
}: RandomTripOptions): { tripData: TripData; rates: Rate[] } {
  const random = createRandom(seed);
  const memberIds = Array.from({ length: memberCount }, (_, index) => `member-${index}`);
  const days = Array.from({ length: DAY_COUNT }, (_, index) => addDays(DEFAULT_DAY, index));

  let remainingReceiptCount = billCount - Math.floor(billCount / 4);
  let remainingClaimCount = claimCount;
  const bills = Array.from({ length: billCount }, (_, index) => {
    const bill = {
      id: `bill-${index}`,
      date: random.pickItem(days),
      currency: random.pickItem(CURRENCIES),
      payerMemberId: random.pickItem(memberIds),
      chargedAmount: random.nextBoolean(0.1) ? random.nextInteger(1, 30_000) : null,
    };
    if (index % 4 === 3) {
      return buildRandomAmountBill(random, bill, memberIds);
    }
    const billClaimCount = Math.round(remainingClaimCount / remainingReceiptCount);
    remainingClaimCount -= billClaimCount;
    remainingReceiptCount -= 1;
    return buildRandomReceipt(random, bill, memberIds, billClaimCount);
  });

  const settlements = Array.from({ length: paymentCount }, (_, index) => {
    const fromMemberId = random.pickItem(memberIds);
    return buildSettlement({
      id: `payment-${index}`,
      fromMemberId,
      toMemberId: random.pickItem(memberIds.filter(memberId => memberId !== fromMemberId)),
      amount: random.nextInteger(1, 20_000),
      status: random.nextBoolean(0.2) ? 'undone' : 'paid',
      at: CLAIM_START_TIME + index,
      updatedAt: CLAIM_START_TIME + index,
    });
  });

  const trip = { homeCurrency: random.pickItem(CURRENCIES) };
  return {
    tripData: buildTripData({ trip, members: buildMembers(memberIds), bills, settlements }),
    rates: buildRandomRates(random, days),
  };
}
