import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BillBreakdown } from '../../../domain/bills/billBreakdown';
import { spacing } from '../../constants/layout';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { Card } from '../common/Card';
import { CostRow } from './CostRow';

/** The part of the total that is in no member's cost. Renders nothing when there is none. */
export function RemainderCard({ breakdown }: { breakdown: BillBreakdown }) {
  const { t } = useTranslation('claim');
  const { bill, ownMemberId, getMember } = useBillScope();
  const { formatAmount } = useBillFormat();
  const { unclaimedAmount, unassignedAmount } = breakdown;
  if (unclaimedAmount === 0 && unassignedAmount === 0) {
    return null;
  }

  const detail =
    bill.payerMemberId === ownMemberId
      ? t('breakdown.staysWithYou')
      : t('breakdown.staysWithPayer', { name: getMember(bill.payerMemberId).name });

  return (
    <Card padding="horizontal" style={styles.card}>
      {unclaimedAmount !== 0 && (
        <CostRow
          label={t(bill.status === 'open' ? 'line.notPicked' : 'line.nobodyPicked')}
          detail={detail}
          amount={formatAmount(unclaimedAmount)}
        />
      )}
      {unassignedAmount !== 0 && (
        <CostRow
          label={t('breakdown.difference')}
          detail={detail}
          amount={formatAmount(unassignedAmount)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
