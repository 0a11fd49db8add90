import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Bill } from '../../../domain/documents/bill';
import { spacing } from '../../constants/layout';
import { summarizeAdjustments } from '../../hooks/claim/summarizeAdjustments';
import { usePayerCaption } from '../../hooks/claim/usePayerCaption';
import { useBillTitle } from '../../hooks/home/useBillTitle';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { AmountRow } from './AmountRow';

interface NotPickedBillHeaderProps {
  tripId: string;
  bill: Bill;
  /** The value of the unclaimed units, adjustments included. */
  amount: number;
}

export function NotPickedBillHeader({ tripId, bill, amount }: NotPickedBillHeaderProps) {
  const { t } = useTranslation('claim');
  const { formatMoney } = useFormat();
  const getBillTitle = useBillTitle();
  const payerCaption = usePayerCaption(tripId, bill);
  const adjustmentKind = summarizeAdjustments(bill.adjustments).kind;
  return (
    <AmountRow
      style={styles.header}
      label={
        <>
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {getBillTitle(bill)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {payerCaption}
          </AppText>
        </>
      }
    >
      <AppText variant="bodyStrong" color="attention" tabular>
        {formatMoney(amount, bill.currency)}
      </AppText>
      {adjustmentKind !== 'none' && (
        <AppText variant="secondary" color="textSecondary">
          {t(`notPicked.includes.${adjustmentKind}`)}
        </AppText>
      )}
    </AmountRow>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
