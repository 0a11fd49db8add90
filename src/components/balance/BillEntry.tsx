import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BillCause } from '../../../domain/balances/directDebts';
import { getMemberName } from '../../hooks/balance/ledgerQueries';
import { useBillTitle } from '../../hooks/home/useBillTitle';
import { useOpenBill } from '../../hooks/home/useOpenBill';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../hooks/useTheme';
import type { TripLedger } from '../../types/tripLedger';
import { MemberCostDetails } from '../claim/MemberCostDetails';
import { Button } from '../common/Button';
import { AmountColumns } from './AmountColumns';
import { type DisclosureProps, DisclosureRow } from './DisclosureRow';

interface BillEntryProps extends DisclosureProps {
  ledger: TripLedger;
  cause: BillCause;
  /** The entry's amount in the home currency. */
  amountText: string;
}

/** One party's part of a bill. It expands to the lines, the adjustments and the rate. */
export function BillEntry({ ledger, cause, amountText, isExpanded, onToggle }: BillEntryProps) {
  const styles = useStyles();
  const { t } = useTranslation('balance');
  const { formatMoney, formatRelativeDay } = useFormat();
  const getBillTitle = useBillTitle();
  const { trip } = ledger;
  const { openBill } = useOpenBill(trip.id);
  const { bill } = cause.convertedBill.billData;
  const { memberId, originalAmount } = cause.part;
  const partText =
    memberId === ledger.ownMemberId
      ? t('entries.ownPart')
      : t('entries.memberPart', { name: getMemberName(ledger, memberId) });
  const isConverted = bill.currency !== trip.homeCurrency;

  return (
    <>
      <DisclosureRow isExpanded={isExpanded} onToggle={onToggle}>
        <AmountColumns
          variant="label"
          title={getBillTitle(bill)}
          subtitle={`${formatRelativeDay(bill.date)} · ${partText}`}
          amount={amountText}
          amountNote={isConverted ? formatMoney(originalAmount, bill.currency) : undefined}
        />
      </DisclosureRow>
      {isExpanded && (
        <View style={styles.details}>
          <MemberCostDetails tripId={trip.id} billId={bill.id} memberId={memberId} />
          <Button
            label={t('entries.openBill')}
            trailingIcon={ChevronRight}
            variant="text"
            size="small"
            onPress={() => openBill(bill)}
            style={styles.openButton}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  details: {
    marginBottom: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentSubtle,
  },
  openButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
}));
