import * as v from 'valibot';
import {
  calendarDaySchema,
  currencySchema,
  idSchema,
  languageSchema,
  memberNameSchema,
  tripNameSchema,
} from '../documents/fields';
import { storeReceiptSchema } from '../documents/purchase';
import type { Rate } from '../documents/rate';
import type { ReceiptReading, ScanSource } from '../documents/scan';
import type { Member } from '../documents/trip';
import { profileSchema } from '../documents/user';
import { serverCommandSchema } from './commands';

export const MAX_RATE_QUERIES_PER_REQUEST = 100;
export const MAX_BILLS_PER_TRANSLATION_REQUEST = 20;

const joinCodeSchema = v.pipe(v.string(), v.maxLength(32));

const tripActionSchema = v.variant('type', [
  v.object({ type: v.literal('renamePlaceholder'), memberId: idSchema, name: memberNameSchema }),
  v.object({ type: v.literal('removeMember'), memberId: idSchema }),
  v.object({ type: v.literal('undoPlaceholderPick'), memberId: idSchema }),
  v.object({ type: v.literal('replaceJoinCode') }),
  v.object({ type: v.literal('setHomeCurrency'), homeCurrency: currencySchema }),
  v.object({ type: v.literal('leaveTrip') }),
]);

const scanPageSchema = v.object({
  key: v.pipe(v.string(), v.maxLength(300)),
  /** The page's bytes, when the app shares no MediaStore with the server. */
  base64: v.nullish(v.string()),
});

/** Asks for the latest rate of `currency` on or before `date`. */
const rateQuerySchema = v.object({ currency: currencySchema, date: calendarDaySchema });

/** The request of every callable function, by the function's name. */
export const requestSchemas = {
  createProfile: profileSchema,
  deleteAccount: v.object({}),
  /** `tripId` is client-made, so a repeated request creates one trip. */
  createTrip: v.object({ tripId: idSchema, name: tripNameSchema, homeCurrency: currencySchema }),
  previewInvitation: v.object({ joinCode: joinCodeSchema }),
  joinTrip: v.object({ joinCode: joinCodeSchema, placeholderId: v.nullable(idSchema) }),
  manageTrip: v.object({ tripId: idSchema, action: tripActionSchema }),
  /** A repeated `commandId` is acknowledged and not applied again. */
  applyCommand: v.object({ commandId: idSchema, command: serverCommandSchema }),
  readReceipt: v.object({
    scanId: idSchema,
    tripId: idSchema,
    targetLanguage: languageSchema,
    pages: v.pipe(v.array(scanPageSchema), v.minLength(1)),
  }),
  translateBills: v.object({
    tripId: idSchema,
    billIds: v.pipe(v.array(idSchema), v.maxLength(MAX_BILLS_PER_TRANSLATION_REQUEST)),
    targetLanguage: languageSchema,
  }),
  getRates: v.object({
    queries: v.pipe(v.array(rateQuerySchema), v.maxLength(MAX_RATE_QUERIES_PER_REQUEST)),
  }),
  /** `tripId` is the trip that a pass was bought for; null keeps it as a credit. */
  verifyPurchase: v.object({ receipt: storeReceiptSchema, tripId: v.nullable(idSchema) }),
  redeemPassCredit: v.object({ tripId: idSchema }),
};

export interface InvitationPreview {
  tripId: string;
  tripName: string;
  isAlreadyMember: boolean;
  members: (Pick<Member, 'id' | 'name' | 'colorIndex'> & { isPlaceholder: boolean })[];
}

export type PurchaseOutcome =
  'passActivated' | 'passCredited' | 'scansAdded' | 'alreadyRedeemed' | 'pending' | 'refunded';

export interface CallableResponses {
  createProfile: null;
  deleteAccount: null;
  createTrip: null;
  previewInvitation: InvitationPreview;
  joinTrip: { tripId: string };
  manageTrip: null;
  applyCommand: null;
  readReceipt: { reading: ReceiptReading; source: ScanSource; imageKeys: string[] };
  /** The translations arrive on the line documents. */
  translateBills: null;
  /** `refreshedAt` is the server's last successful refresh from the banks, in epoch ms. */
  getRates: { rates: Rate[]; refreshedAt: number | null };
  verifyPurchase: { outcome: PurchaseOutcome };
  redeemPassCredit: null;
}

export type CallableName = keyof typeof requestSchemas;
export type CallableRequest<Name extends CallableName> = v.InferOutput<
  (typeof requestSchemas)[Name]
>;
export type CallableResponse<Name extends CallableName> = CallableResponses[Name];
export type TripAction = v.InferOutput<typeof tripActionSchema>;
export type RateQuery = v.InferOutput<typeof rateQuerySchema>;
