import * as v from 'valibot';
import { billContentSchema, memberIdsSchema, rateDatesSchema } from '../documents/bill';
import { claimInputSchema } from '../documents/claim';
import {
  countSchema,
  currencySchema,
  idSchema,
  memberNameSchema,
  tripNameSchema,
} from '../documents/fields';
import { transferSchema } from '../documents/settlement';
import { tripStatusSchema } from '../documents/trip';
import { profileSchema } from '../documents/user';
import { MAX_MEMBERS_PER_TRIP } from '../limits';

const tripEntries = { tripId: idSchema };
const billEntries = { ...tripEntries, billId: idSchema };
const lineEntries = { ...billEntries, lineId: idSchema };
const homeCurrencyEntries = {
  /** The currency of `chargedAmount` or `transfer`. The outbox sets it when it queues the command. */
  homeCurrency: v.optional(currencySchema),
};

/** Commands that touch only the sender's own documents. They are sent as Firestore writes. */
const directCommandSchema = v.variant('type', [
  v.object({ type: v.literal('updateProfile'), changes: v.partial(profileSchema) }),
  v.object({
    type: v.literal('updateTrip'),
    ...tripEntries,
    changes: v.partial(v.object({ name: tripNameSchema, status: tripStatusSchema })),
  }),
  v.object({
    type: v.literal('createBill'),
    ...billEntries,
    ...homeCurrencyEntries,
    createdBy: idSchema,
    content: billContentSchema,
  }),
  v.object({
    type: v.literal('addClaims'),
    ...lineEntries,
    byMemberId: idSchema,
    claims: v.pipe(v.array(claimInputSchema), v.minLength(1), v.maxLength(MAX_MEMBERS_PER_TRIP)),
  }),
  v.object({ type: v.literal('removeOwnClaim'), ...lineEntries, claimId: idSchema }),
]);

/** Commands that the `applyCommand` function authorizes and applies. */
export const serverCommandSchema = v.variant('type', [
  v.object({
    type: v.literal('addPlaceholder'),
    ...tripEntries,
    memberId: idSchema,
    name: memberNameSchema,
  }),
  v.object({
    type: v.literal('editBill'),
    ...billEntries,
    ...homeCurrencyEntries,
    baseRevision: countSchema,
    content: billContentSchema,
  }),
  v.object({ type: v.literal('closeBill'), ...billEntries, unclaimedSharedBy: memberIdsSchema }),
  v.object({ type: v.literal('reopenBill'), ...billEntries }),
  v.object({ type: v.literal('deleteBill'), ...billEntries }),
  v.object({ type: v.literal('removeClaim'), ...lineEntries, claimId: idSchema }),
  v.object({
    type: v.literal('recordPayment'),
    ...tripEntries,
    ...homeCurrencyEntries,
    transfer: transferSchema,
    /** How many payments from this payer to this payee the phone had seen, undone ones included. */
    priorPaymentCount: countSchema,
    /** The rate dates that the phone showed for each bill that was not pinned yet. */
    rateDatesByBillId: v.record(idSchema, rateDatesSchema),
  }),
  v.object({ type: v.literal('undoPayment'), ...tripEntries, settlementId: idSchema }),
  v.object({
    type: v.literal('resolveScanDraft'),
    scanId: idSchema,
    resolution: v.picklist(['saved', 'discarded']),
  }),
]);

export const commandSchema = v.variant('type', [directCommandSchema, serverCommandSchema]);

export type DirectCommand = v.InferOutput<typeof directCommandSchema>;
export type ServerCommand = v.InferOutput<typeof serverCommandSchema>;
export type Command = DirectCommand | ServerCommand;
export type CommandOfType<Type extends Command['type']> = Extract<Command, { type: Type }>;

export function isDirectCommand(command: Command): command is DirectCommand {
  return directCommandSchema.options.some(option => option.entries.type.literal === command.type);
}

/** Two phones that mark the same row paid derive the same id, and so make one payment. */
export function getSettlementId({
  transfer,
  priorPaymentCount,
}: Pick<CommandOfType<'recordPayment'>, 'transfer' | 'priorPaymentCount'>): string {
  return [transfer.fromMemberId, transfer.toMemberId, transfer.amount, priorPaymentCount].join('_');
}
