import { useTranslation } from 'react-i18next';
import type { DebtEntry } from '../../../domain/balances/directDebts';
import { listEntryBills, listEntryPayments } from '../../hooks/balance/debts';
import { useTransferText } from '../../hooks/balance/useTransferText';
import { useBillTitle } from '../../hooks/home/useBillTitle';
import { useFormat } from '../../hooks/useFormat';
import type { TripLedger } from '../../types/tripLedger';
import { AppText } from '../common/AppText';
import { type DisclosureProps, DisclosureRow } from './DisclosureRow';

const MAX_NAMED_BILL_COUNT = 3;

interface DebtCausesProps extends DisclosureProps {
  ledger: TripLedger;
  entries: readonly DebtEntry[];
}

/** Names the bills and the payments behind a direct debt, and expands to their amounts. */
export function DebtCauses({ ledger, entries, ...disclosureProps }: DebtCausesProps) {
  const { t } = useTranslation('balance');
  const { formatNameList } = useFormat();
  const getBillTitle = useBillTitle();
  const describeTransfer = useTransferText(ledger);
  const billTitles = listEntryBills(entries).map(getBillTitle);
  const payments = listEntryPayments(entries);
  const [firstPayment] = payments;

  return (
    <DisclosureRow {...disclosureProps}>
      {billTitles.length > 0 && (
        <AppText variant="secondary" numberOfLines={3}>
          {t('causes.bills', { bills: formatNameList(billTitles, MAX_NAMED_BILL_COUNT) })}
        </AppText>
      )}
      {firstPayment && (
        <AppText variant="secondary" color="textSecondary">
          {payments.length === 1
            ? describeTransfer('afterPayment', firstPayment)
            : t('causes.payments', { count: payments.length })}
        </AppText>
      )}
    </DisclosureRow>
  );
}
