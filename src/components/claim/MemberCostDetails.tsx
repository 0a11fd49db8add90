import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBillBreakdown } from '../../../domain/bills/billBreakdown';
import { spacing } from '../../constants/layout';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useScopedBillData } from '../../hooks/claim/useBreakdown';
import type { BillKey } from '../../types/claim';
import { Divider } from '../common/Divider';
import { BillScopeProvider } from './BillScopeProvider';
import { ConversionRow } from './ConversionRow';
import { CostRow, LineCostRow } from './CostRow';

/** Explains one member's part of a bill: lines, adjustments, rounding, total and exchange rate. */
export function MemberCostDetails({ tripId, billId, memberId }: BillKey & { memberId: string }) {
  return (
    <BillScopeProvider tripId={tripId} billId={billId}>
      <MemberCostRows memberId={memberId} />
    </BillScopeProvider>
  );
}

function MemberCostRows({ memberId }: { memberId: string }) {
  const { t } = useTranslation('claim');
  const { bill } = useBillScope();
  const { formatAmount, formatMoney } = useBillFormat();
  const billData = useScopedBillData();
  const cost = billData && getBillBreakdown(billData).costsByMemberId.get(memberId);
  if (!cost) {
    return <CostRow label={t('cost.none')} />;
  }

  const isParticipant = billData.shares.some(share => share.memberId === memberId);

  return (
    <View>
      {cost.lineCosts.map(lineCost => (
        <LineCostRow key={lineCost.line.id} lineCost={lineCost} />
      ))}
      {isParticipant && bill.splitMode === 'equal' && (
        <CostRow
          label={t('cost.equalShare')}
          detail={t('cost.equalShareDetail', {
            amount: formatAmount(bill.total),
            memberCount: billData.shares.length,
          })}
          amount={formatAmount(cost.subtotal)}
        />
      )}
      {isParticipant && bill.splitMode === 'custom' && (
        <CostRow label={t('cost.customShare')} amount={formatAmount(cost.subtotal)} />
      )}
      {cost.adjustments.map(({ kind, amount }, index) => (
        <CostRow
          key={index}
          label={t(`adjustments.${kind}`)}
          detail={t('cost.adjustmentDetail', {
            amount: formatAmount(bill.adjustments[index]?.amount ?? 0),
          })}
          amount={formatAmount(amount)}
        />
      ))}
      {cost.unclaimedShare !== 0 && (
        <CostRow
          label={t('cost.unclaimedShare')}
          detail={t('cost.unclaimedShareDetail', { count: bill.unclaimedSharedBy.length })}
          amount={formatAmount(cost.unclaimedShare)}
        />
      )}
      {cost.rounding !== 0 && (
        <CostRow
          label={t('cost.rounding')}
          detail={t('cost.roundingDetail')}
          amount={formatAmount(cost.rounding)}
        />
      )}
      <Divider style={styles.divider} />
      <CostRow isTotal label={t('cost.total')} amount={formatMoney(cost.total)} />
      <ConversionRow amount={cost.total} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: spacing.xs },
});
