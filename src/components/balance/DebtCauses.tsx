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
  const payments = listEntryPayments(entries);
  const [firstPayment] = payments;

  function renderBills(messageKey: 'addingBills' | 'reducingBills', billEntries: DebtEntry[]) {
    const titles = listEntryBills(billEntries).map(getBillTitle);
    return titles.length > 0 ? (
      <AppText variant="secondary" numberOfLines={3}>
        {t(`causes.${messageKey}`, { bills: formatNameList(titles, MAX_NAMED_BILL_COUNT) })}
      </AppText>
    ) : null;
  }

  return (
    <DisclosureRow {...disclosureProps}>
      {renderBills(
        'addingBills',
        entries.filter(entry => entry.amount > 0),
      )}
      {renderBills(
        'reducingBills',
        entries.filter(entry => entry.amount < 0),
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
