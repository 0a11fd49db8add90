import * as v from 'valibot';
import type { CalendarDay } from '../../domain/calendarDay';
import type { Bill } from '../../domain/documents/bill';
import {
  calendarDaySchema,
  currencySchema,
  idSchema,
  positiveAmountSchema,
} from '../../domain/documents/fields';
import type { AmountFormatter } from './amountText';

/** The fields that both kinds of bill have. */
export const billDetailsSchema = v.object({
  merchant: v.string(),
  date: calendarDaySchema,
  currency: currencySchema,
  payerMemberId: idSchema,
  totalText: v.string(),
  /** It names its currency because a trip without bills can still change its home currency. */
  cardCharge: v.nullable(v.object({ amount: positiveAmountSchema, currency: currencySchema })),
});

export type BillDetails = v.InferOutput<typeof billDetailsSchema>;

/** What the initial values of a form depend on, apart from its bill or scan. */
export interface BillFormContext {
  today: CalendarDay;
  defaultCurrency: string;
  homeCurrency: string;
  ownMemberId: string;
  activeMemberIds: readonly string[];
  userLanguage: string;
  formatter: AmountFormatter;
  createId(): string;
}

export function createBillDetails(context: BillFormContext): BillDetails {
  return {
    merchant: '',
    date: context.today,
    currency: context.defaultCurrency,
    payerMemberId: context.ownMemberId,
    totalText: '',
    cardCharge: null,
  };
}

export function toBillDetails(bill: Bill, context: BillFormContext): BillDetails {
  const { merchant, date, currency, payerMemberId, total, chargedAmount } = bill;
  return {
    merchant,
    date,
    currency,
    payerMemberId,
    totalText: context.formatter.formatAmountInput(total, currency),
    cardCharge: chargedAmount ? { amount: chargedAmount, currency: context.homeCurrency } : null,
  };
}

export function getChargedAmount(details: BillDetails, homeCurrency: string): number | null {
  const { currency, cardCharge } = details;
  const isApplicable = currency !== homeCurrency && cardCharge?.currency === homeCurrency;
  return isApplicable ? cardCharge.amount : null;
}

export interface BillContentOptions {
  homeCurrency: string;
  /** Replaces a blank `merchant`. */
  defaultMerchant: string;
}

export function toBillInputFields(details: BillDetails, options: BillContentOptions) {
  return {
    merchant: details.merchant.trim() || options.defaultMerchant,
    date: details.date,
    currency: details.currency,
    payerMemberId: details.payerMemberId,
    chargedAmount: getChargedAmount(details, options.homeCurrency),
  };
}
