import { checkLineTotal } from '../../domain/bills/checkTotal';
import { computeEqualShares } from '../../domain/bills/equalShares';
import { type Bill, getShareId, type Line, type Share } from '../../domain/documents/bill';
import type { Claim } from '../../domain/documents/claim';
import type { Rate } from '../../domain/documents/rate';
import type { Settlement } from '../../domain/documents/settlement';
import type { Member, Trip } from '../../domain/documents/trip';
import type { BillData, TripData } from '../../domain/documents/tripData';
import { isActiveMember } from '../../domain/permissions';

export const DEFAULT_DAY = '2026-02-10';
export const DEFAULT_TIME = Date.UTC(2026, 1, 10, 12);
/** The first one creates the trip and pays its bills. */
export const DEFAULT_MEMBER_IDS = ['alex', 'mia', 'sam', 'jo'];

const SYNCED_FIELDS = { updatedAt: DEFAULT_TIME, deleted: false };

let sequenceNumber = 0;

/** Each call returns a new id and a later time, so events replay in the order they were built. */
function createEventFields(idPrefix: string) {
  sequenceNumber += 1;
  const at = DEFAULT_TIME + sequenceNumber;
  return { id: `${idPrefix}-${sequenceNumber}`, at, updatedAt: at, deleted: false };
}

/** The member "mia" is named "Mia" and belongs to the user "user-mia". */
export function buildMember(overrides: Partial<Member> = {}): Member {
  const id = overrides.id ?? 'alex';
  return {
    id,
    name: id.charAt(0).toUpperCase() + id.slice(1),
    userId: `user-${id}`,
    placeholderName: null,
    colorIndex: 0,
    joinedAt: DEFAULT_TIME,
    leftAt: null,
    ...SYNCED_FIELDS,
    ...overrides,
  };
}

export function buildMembers(memberIds: readonly string[] = DEFAULT_MEMBER_IDS): Member[] {
  return memberIds.map((id, colorIndex) => buildMember({ id, colorIndex }));
}

export function buildTrip(
  overrides: Partial<Trip> = {},
  members: readonly Member[] = buildMembers(),
): Trip {
  const memberIdsByUserId = Object.fromEntries(
    members.flatMap(({ id, userId }) => (userId ? [[userId, id]] : [])),
  );
  const memberUserIds = Object.keys(memberIdsByUserId);
  return {
    id: 'trip-1',
    name: 'Swiss Alps',
    homeCurrency: 'EUR',
    joinCode: 'ABC234',
    creatorId: memberUserIds[0] ?? 'user-alex',
    passActive: false,
    passBuyerId: null,
    status: 'open',
    memberUserIds,
    memberIdsByUserId,
    activeMemberIds: members.filter(isActiveMember).map(member => member.id),
    createdAt: DEFAULT_TIME,
    updatedAt: DEFAULT_TIME,
    ...overrides,
  };
}

export function buildBill(overrides: Partial<Bill> = {}): Bill {
  return {
    id: 'bill-1',
    kind: 'receipt',
    splitMode: 'items',
    merchant: 'Berghaus Alpenblick',
    date: DEFAULT_DAY,
    currency: 'EUR',
    payerMemberId: 'alex',
    total: 1000,
    adjustments: [],
    chargedAmount: null,
    language: null,
    imageKeys: [],
    scanId: null,
    status: 'open',
    unclaimedSharedBy: [],
    pinnedRateDates: null,
    revision: 1,
    createdBy: overrides.payerMemberId ?? 'alex',
    createdAt: DEFAULT_TIME,
    ...SYNCED_FIELDS,
    ...overrides,
  };
}

export function buildLine(overrides: Partial<Line> = {}): Line {
  return {
    id: 'line-1',
    billId: 'bill-1',
    textOriginal: 'Kaffee Crème',
    translations: {},
    qty: 1,
    amount: 1000,
    discount: 0,
    position: 0,
    ...SYNCED_FIELDS,
    ...overrides,
  };
}

export function buildShare(overrides: Partial<Share> = {}): Share {
  const { billId = 'bill-1', memberId = 'alex' } = overrides;
  const id = getShareId(billId, memberId);
  return { id, billId, memberId, amount: 1000, ...SYNCED_FIELDS, ...overrides };
}

export function buildClaim(overrides: Partial<Claim> = {}): Claim {
  return {
    billId: 'bill-1',
    lineId: 'line-1',
    memberId: 'alex',
    byMemberId: overrides.memberId ?? 'alex',
    splitGroupId: null,
    units: 1,
    removedAt: null,
    ...createEventFields('claim'),
    ...overrides,
  };
}

/** Builds one claim for each of `memberIds`, in that order. */
export function buildClaims(memberIds: readonly string[], overrides: Partial<Claim> = {}): Claim[] {
  return memberIds.map(memberId => buildClaim({ memberId, ...overrides }));
}

/** Returns `claim` as removed after every claim that has been built so far. */
export function markClaimRemoved(claim: Claim): Claim {
  const { at } = createEventFields('removal');
  return { ...claim, removedAt: at, updatedAt: at };
}

export function buildSettlement(overrides: Partial<Settlement> = {}): Settlement {
  return {
    fromMemberId: 'mia',
    toMemberId: 'alex',
    amount: 1000,
    status: 'paid',
    byMemberId: overrides.fromMemberId ?? 'mia',
    ...createEventFields('settlement'),
    ...overrides,
  };
}

export function buildRate(overrides: Partial<Rate> = {}): Rate {
  return {
    date: DEFAULT_DAY,
    base: 'EUR',
    quote: 'CHF',
    value: '0.9123',
    source: 'ecb',
    ...overrides,
  };
}

interface BillDataOptions {
  bill?: Partial<Bill>;
  lines?: readonly Partial<Line>[];
  shares?: readonly Partial<Share>[];
  claims?: readonly Partial<Claim>[];
}

/** Lines get the ids "line-1", "line-2" and so on. The total defaults to lines plus adjustments. */
export function buildBillData(options: BillDataOptions = {}): BillData {
  const bill = buildBill(options.bill);
  const billId = bill.id;
  const lines = (options.lines ?? []).map((line, position) =>
    buildLine({ id: `line-${position + 1}`, position, ...line, billId }),
  );
  if (options.bill?.total === undefined && lines.length > 0) {
    bill.total = Math.max(0, checkLineTotal(bill, lines).sum);
  }
  return {
    bill,
    lines,
    shares: (options.shares ?? []).map(share => buildShare({ ...share, billId })),
    claims: (options.claims ?? []).map(claim => buildClaim({ ...claim, billId })),
  };
}

/** Builds an amount bill that is split equally among `memberIds`. */
export function buildEqualBillData(
  overrides: Partial<Bill>,
  memberIds: readonly string[],
): BillData {
  const bill = buildBill({ kind: 'amount', splitMode: 'equal', merchant: 'Taxi', ...overrides });
  const shares = computeEqualShares(bill.total, memberIds, bill.payerMemberId);
  return buildBillData({ bill, shares });
}

export function buildTripData({
  trip,
  members = buildMembers(),
  bills = [],
  settlements = [],
}: Partial<Omit<TripData, 'trip'>> & { trip?: Partial<Trip> } = {}): TripData {
  return { trip: buildTrip(trip, members), members, bills, settlements };
}
