import * as v from 'valibot';
import { checkShareTotal } from '../../domain/bills/checkTotal';
import { computeEqualShares } from '../../domain/bills/equalShares';
import type { BillContent, ShareInput } from '../../domain/documents/bill';
import { idSchema } from '../../domain/documents/fields';
import {
  type AmountFormatter,
  isBlankText,
  readAmount,
  readOptionalAmount,
  rewriteAmountText,
} from './amountText';
import {
  type BillContentOptions,
  billDetailsSchema,
  type BillFormContext,
  createBillDetails,
  toBillDetails,
  toBillInputFields,
} from './billDetailsForm';
import type { BillSource } from './billDraft';

export const amountBillValuesSchema = v.object({
  kind: v.literal('amount'),
  ...billDetailsSchema.entries,
  splitMode: v.picklist(['equal', 'custom']),
  /** The members of an equal split. */
  participantIds: v.array(idSchema),
  /** The amounts of a custom split, by member id. */
  shareTexts: v.record(idSchema, v.optional(v.string())),
});

export type AmountBillValues = v.InferOutput<typeof amountBillValuesSchema>;

export interface AmountSplit {
  /** Only an 'exact' split can be saved. */
  status: 'exact' | 'noTotal' | 'noParticipants' | 'invalidShare' | 'underTotal' | 'overTotal';
  total: number;
  shares: ShareInput[];
  /** `total` minus the custom shares. */
  unassignedAmount: number;
}

export function createAmountBillValues(
  { billData }: BillSource,
  context: BillFormContext,
): AmountBillValues {
  if (!billData) {
    return {
      ...createBillDetails(context),
      kind: 'amount',
      splitMode: 'equal',
      participantIds: [...context.activeMemberIds],
      shareTexts: {},
    };
  }
  const { bill, shares } = billData;
  const isCustom = bill.splitMode === 'custom';
  const shareEntries = shares.map(({ memberId, amount }) => [
    memberId,
    context.formatter.formatAmountInput(amount, bill.currency),
  ]);
  return {
    ...toBillDetails(bill, context),
    kind: 'amount',
    splitMode: isCustom ? 'custom' : 'equal',
    participantIds: shares.map(share => share.memberId),
    shareTexts: isCustom ? Object.fromEntries(shareEntries) : {},
  };
}

function computeEqualSplit(
  values: AmountBillValues,
  memberIds: readonly string[],
  total: number,
): AmountSplit {
  const participantIds = memberIds.filter(memberId => values.participantIds.includes(memberId));
  return {
    status: participantIds.length > 0 ? 'exact' : 'noParticipants',
    total,
    shares: computeEqualShares(total, participantIds, values.payerMemberId),
    unassignedAmount: 0,
  };
}

function computeCustomSplit(
  { shareTexts, currency }: AmountBillValues,
  memberIds: readonly string[],
  total: number,
): AmountSplit {
  const readShare = (memberId: string) => readOptionalAmount(shareTexts[memberId] ?? '', currency);
  const shares = memberIds
    .map(memberId => ({ memberId, amount: readShare(memberId) ?? 0 }))
    .filter(share => share.amount > 0);
  const { difference, hasMismatch } = checkShareTotal(total, shares);
  const split = { total, shares, unassignedAmount: difference };
  if (memberIds.some(memberId => readShare(memberId) === null)) {
    return { ...split, status: 'invalidShare' };
  }
  if (hasMismatch) {
    return { ...split, status: difference > 0 ? 'underTotal' : 'overTotal' };
  }
  return { ...split, status: 'exact' };
}

/** `memberIds` are the members who may have a share. Values for any other member are ignored. */
export function computeAmountSplit(
  values: AmountBillValues,
  memberIds: readonly string[],
): AmountSplit {
  const total = readAmount(values.totalText, values.currency) ?? 0;
  const computeSplit = values.splitMode === 'equal' ? computeEqualSplit : computeCustomSplit;
  const split = computeSplit(values, memberIds, total);
  return total === 0 ? { ...split, status: 'noTotal' } : split;
}

/**
 * Divides the unassigned amount of a custom split among the members whose amount is blank.
 * The payer bears the rounding if they are one of them, and otherwise the first of them does.
 */
export function computeRemainderShares(
  values: AmountBillValues,
  memberIds: readonly string[],
): ShareInput[] {
  const { status, unassignedAmount } = computeAmountSplit(values, memberIds);
  const blankIds = memberIds.filter(memberId => isBlankText(values.shareTexts[memberId] ?? ''));
  const roundingMemberId = blankIds.find(id => id === values.payerMemberId) ?? blankIds[0];
  return status === 'underTotal' && roundingMemberId
    ? computeEqualShares(unassignedAmount, blankIds, roundingMemberId)
    : [];
}

export function changeAmountBillCurrency(
  values: AmountBillValues,
  currency: string,
  formatter: AmountFormatter,
): AmountBillValues {
  const rewriteText = (text = '') => rewriteAmountText(text, values.currency, currency, formatter);
  return {
    ...values,
    currency,
    totalText: rewriteText(values.totalText),
    shareTexts: Object.fromEntries(
      Object.entries(values.shareTexts).map(([memberId, text]) => [memberId, rewriteText(text)]),
    ),
  };
}

export function toAmountBillContent(
  values: AmountBillValues,
  { total, shares }: AmountSplit,
  options: BillContentOptions,
): BillContent {
  return {
    bill: {
      ...toBillInputFields(values, options),
      kind: 'amount',
      splitMode: values.splitMode,
      total,
      adjustments: [],
      language: null,
      imageKeys: [],
      scanId: null,
    },
    lines: [],
    shares,
  };
}
