import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CircleCause, DebtEntry, PaymentCause } from '../../../domain/balances/directDebts';
import { getMemberName } from '../../hooks/balance/ledgerQueries';
import { useTransferText } from '../../hooks/balance/useTransferText';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../hooks/useTheme';
import type { TripLedger } from '../../types/tripLedger';
import { Divider } from '../common/Divider';
import { AmountColumns } from './AmountColumns';
import { BillEntry } from './BillEntry';
import { DISCLOSURE_INSET, type DisclosureProps } from './DisclosureRow';

interface DebtEntryRowProps extends DisclosureProps {
  ledger: TripLedger;
  entry: DebtEntry;
  isLast: boolean;
}

/** One bill, payment or circle of a direct debt. It is drawn as a part of the DebtCard above. */
export function DebtEntryRow({ ledger, entry, isLast, ...disclosureProps }: DebtEntryRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('balance');
  const { formatMoney, formatDateTime, formatNameList } = useFormat();
  const describeTransfer = useTransferText(ledger);
  const amountText = formatMoney(entry.amount, ledger.trip.homeCurrency);

  function describeCause(cause: PaymentCause | CircleCause) {
    if (cause.type === 'payment') {
      const { payment } = cause;
      return { title: describeTransfer('paid', payment), subtitle: formatDateTime(payment.at) };
    }
    if (cause.payments.length > 0) {
      return {
        title: t('entries.indirectPayment', { count: cause.payments.length }),
        subtitle: cause.payments.map(payment => describeTransfer('paidAmount', payment)).join('\n'),
      };
    }
    const names = formatNameList(cause.memberIds.map(memberId => getMemberName(ledger, memberId)));
    return { title: t('entries.circleTitle'), subtitle: t('entries.circleMessage', { names }) };
  }

  return (
    <View style={[styles.row, isLast && styles.lastRow]}>
      <Divider />
      {entry.cause.type === 'bill' ? (
        <BillEntry
          ledger={ledger}
          cause={entry.cause}
          amountText={amountText}
          {...disclosureProps}
        />
      ) : (
        <View style={styles.staticEntry}>
          <AmountColumns variant="label" {...describeCause(entry.cause)} amount={amountText} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  row: { paddingHorizontal: spacing.gutter, backgroundColor: colors.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  staticEntry: { paddingVertical: spacing.cardGap, paddingRight: DISCLOSURE_INSET },
}));
