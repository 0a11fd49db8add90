import { useMemo, useState } from 'react';
import { getRateDatesAfterEdit } from '../../../domain/bills/billEdit';
import { convertAmount } from '../../../domain/rates/conversion';
import { type BillDetails, getChargedAmount } from '../../forms/billDetailsForm';
import { listRecentCurrencies } from '../../forms/existingBills';
import { useDraftConversion } from '../useRates';
import type { BillLifecycle } from './useBillLifecycle';
import type { OpenedBill } from './useOpenedBill';

type DetailSheet = 'date' | 'currency' | 'payer' | 'cardCharge';

interface BillDetailsOptions {
  bill: OpenedBill;
  lifecycle: BillLifecycle;
  values: BillDetails;
  total: number;
  updateValues(changes: Partial<BillDetails>): void;
  changeCurrency(currency: string): void;
}

export type BillDetailsState = ReturnType<typeof useBillDetails>;

/** The date, currency, payer and home-currency value of either kind of bill, and their sheets. */
export function useBillDetails({ bill, lifecycle, ...options }: BillDetailsOptions) {
  const { values, total } = options;
  const { currency, date, payerMemberId } = values;
  const { bills, trip } = bill.tripData;
  const { homeCurrency } = trip;
  const [visibleSheet, setVisibleSheet] = useState<DetailSheet | null>(null);

  const pinnedRateDates = lifecycle.stored && getRateDatesAfterEdit(lifecycle.stored.bill, values);
  const chargedAmount = getChargedAmount(values, homeCurrency);
  const { conversion, isFetching } = useDraftConversion(
    { currency, date, total: Math.max(total, 0), chargedAmount, pinnedRateDates },
    homeCurrency,
  );
  const recentCurrencies = useMemo(
    () =>
      listRecentCurrencies(
        bills.map(billData => billData.bill),
        homeCurrency,
      ),
    [bills, homeCurrency],
  );

  return {
    ...options,
    members: lifecycle.members,
    ownMemberId: bill.ownMemberId,
    payer: bill.tripData.members.find(member => member.id === payerMemberId),
    homeCurrency,
    recentCurrencies,
    chargedAmount,
    /** Null for a bill in the home currency, and without a rate. */
    homeValue:
      conversion && currency !== homeCurrency
        ? { amount: convertAmount(total, conversion), conversion }
        : null,
    isRateMissing: !conversion && !isFetching && chargedAmount === null,
    visibleSheet,
    openSheet: (sheet: DetailSheet) => setVisibleSheet(sheet),
    closeSheet: () => setVisibleSheet(null),
  };
}
