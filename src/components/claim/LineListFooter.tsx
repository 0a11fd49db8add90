import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { usePayerCaption } from '../../hooks/claim/usePayerCaption';
import { CostRow } from './CostRow';

/** What a receipt has beneath its lines: the adjustments, the total and who paid it. */
export function LineListFooter() {
  const { t } = useTranslation('claim');
  const { bill, billKey } = useBillScope();
  const { formatAmount, formatMoney } = useBillFormat();
  const payerCaption = usePayerCaption(billKey.tripId, bill);
  return (
    <View style={styles.footer}>
      {bill.adjustments.map(({ kind, amount }, index) => (
        <CostRow
          key={index}
          label={t(`adjustments.${kind}`)}
          detail={t('summary.adjustmentNote')}
          amount={formatAmount(amount)}
        />
      ))}
      {bill.status === 'closed' && bill.unclaimedSharedBy.length > 0 && (
        <CostRow
          label={t('cost.unclaimedShare')}
          detail={t('cost.unclaimedShareDetail', { count: bill.unclaimedSharedBy.length })}
        />
      )}
      <CostRow
        isTotal
        label={t('cost.total')}
        detail={payerCaption}
        amount={formatMoney(bill.total)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.cardGap, paddingHorizontal: spacing.gutter },
});
