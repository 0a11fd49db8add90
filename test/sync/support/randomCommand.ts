import { createPaymentCommand } from '../../../domain/balances/payments';
import { planPlus, planShareLine, planSplitOne } from '../../../domain/claims/planClaims';
import { replayClaims } from '../../../domain/claims/replayClaims';
import type { TripData } from '../../../domain/documents/tripData';
import { canManageBill, canManagePayment, canRemoveClaim } from '../../../domain/permissions';
import type { Command } from '../../../domain/protocol/commands';
import { createId } from '../../../src/services/createId';
import { buildCreateBillCommand, buildRenameBillCommand } from '../../support/commands';
import type { Random } from '../../support/randomTrip';

interface Actor {
  random: Random;
  /** What the actor's phone shows, which may be out of date. */
  tripData: TripData;
  memberId: string;
}

/** Returns undefined when the actor's phone offers no such action. */
type CommandBuilder = (actor: Actor) => Command | undefined;

/** The emulator, unlike Firestore, can deliver a bill in an earlier snapshot than its lines. */
function listBillsWithLines({ bills }: TripData) {
  return bills.filter(({ lines }) => lines.length > 0);
}

function pickOpenBill({ random, tripData }: Actor) {
  return random.pickItem(
    listBillsWithLines(tripData)
      .filter(({ bill }) => bill.status === 'open')
      .slice(-5),
  );
}

function pickManagedBill({ random, tripData, memberId }: Actor) {
  const bills = listBillsWithLines(tripData).filter(({ bill }) =>
    canManageBill(tripData, memberId, bill),
  );
  return random.pickItem(bills.slice(-3));
}

const buildBillCreation: CommandBuilder = ({ random, tripData, memberId }) => {
  const quantities = [1, random.nextInteger(2, 4), random.nextInteger(1, 8)];
  const command = buildCreateBillCommand(tripData.trip.id, memberId, quantities);
  command.content.bill.payerMemberId = random.pickItem(tripData.members).id;
  command.content.bill.language = 'en';
  return command;
};

const buildClaimAddition: CommandBuilder = actor => {
  const { random, tripData, memberId } = actor;
  const billData = pickOpenBill(actor);
  if (!billData) {
    return undefined;
  }
  const line = random.pickItem(billData.lines);
  const lineClaims = replayClaims(
    line,
    billData.claims.filter(claim => claim.lineId === line.id),
  );
  const claimerId = random.pickItem(tripData.members).id;
  const plan = random.pickItem([
    planPlus(lineClaims, memberId),
    planPlus(lineClaims, claimerId),
    planSplitOne(lineClaims, memberId),
    planShareLine(lineClaims, [memberId, claimerId]),
  ]);
  if (!plan) {
    return undefined;
  }
  const claims = plan.claimsToAdd.map(claim => ({ ...claim, id: createId() }));
  const target = { tripId: tripData.trip.id, billId: line.billId, lineId: line.id };
  return { type: 'addClaims', ...target, byMemberId: memberId, claims };
};

const buildClaimRemoval: CommandBuilder = actor => {
  const { random, tripData, memberId } = actor;
  const billData = pickOpenBill(actor);
  const claim = random.pickItem(billData?.claims.filter(({ removedAt }) => !removedAt) ?? []);
  if (!claim || !canRemoveClaim(tripData, memberId, billData.bill, claim)) {
    return undefined;
  }
  const { billId, lineId, id: claimId } = claim;
  const type = claim.byMemberId === memberId ? 'removeOwnClaim' : 'removeClaim';
  return { type, tripId: tripData.trip.id, billId, lineId, claimId };
};

const buildBillEdit: CommandBuilder = actor => {
  const { random, tripData } = actor;
  const billData = pickManagedBill(actor);
  if (!billData) {
    return undefined;
  }
  const command = buildRenameBillCommand(tripData.trip.id, billData, createId());
  const changes = { qty: random.nextInteger(1, 5), amount: random.nextInteger(100, 5000) };
  Object.assign(random.pickItem(command.content.lines), changes);
  return command;
};

const buildBillStatusChange: CommandBuilder = actor => {
  const { random, tripData } = actor;
  const bill = pickManagedBill(actor)?.bill;
  if (!bill) {
    return undefined;
  }
  const target = { tripId: tripData.trip.id, billId: bill.id };
  if (random.nextBoolean(0.15)) {
    return { type: 'deleteBill', ...target };
  }
  const unclaimedSharedBy = random.nextBoolean(0.5) ? tripData.members.map(({ id }) => id) : [];
  return bill.status === 'open'
    ? { type: 'closeBill', ...target, unclaimedSharedBy }
    : { type: 'reopenBill', ...target };
};

const buildPayment: CommandBuilder = ({ random, tripData, memberId }) =>
  createPaymentCommand(tripData, new Map(), {
    fromMemberId: memberId,
    toMemberId: random.pickItem(tripData.members.filter(({ id }) => id !== memberId)).id,
    amount: random.nextInteger(1, 2000),
  });

const buildPaymentUndo: CommandBuilder = ({ random, tripData, memberId }) => {
  const payment = random.pickItem(tripData.settlements.filter(({ status }) => status === 'paid'));
  return payment && canManagePayment(tripData, memberId, payment)
    ? { type: 'undoPayment', tripId: tripData.trip.id, settlementId: payment.id }
    : undefined;
};

const WEIGHTED_BUILDERS: CommandBuilder[] = [
  ...Array(12).fill(buildClaimAddition),
  ...Array(5).fill(buildClaimRemoval),
  ...Array(2).fill(buildBillStatusChange),
  buildBillCreation,
  buildBillEdit,
  buildPayment,
  buildPaymentUndo,
];

export function buildRandomCommand(actor: Actor): Command {
  return actor.random.pickItem(WEIGHTED_BUILDERS)(actor) ?? buildRandomCommand(actor);
}
