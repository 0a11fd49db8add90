import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { type AdjustmentValues, readAdjustmentAmount } from '../../forms/adjustmentForm';
import { useAmountValidator } from '../../hooks/useAmountValidator';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { RowError } from './RowError';

interface AdjustmentRowProps {
  adjustment: AdjustmentValues;
  subtotal: number;
  currency: string;
  onPress(): void;
}

export function AdjustmentRow({ adjustment, subtotal, currency, onPress }: AdjustmentRowProps) {
  const { t } = useTranslation('editor');
  const { formatAmount } = useFormat();
  const getAmountError = useAmountValidator();
  const { basis, valueText } = adjustment;
  const amount = readAdjustmentAmount(adjustment, subtotal, currency);
  const kind = t(`adjustment.kinds.${adjustment.kind}`);
  const percentage = valueText.replace('%', '').trim();

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Row wrap justify="space-between">
        <AppText>
          {basis === 'percent' ? t('adjustment.withPercentage', { kind, percentage }) : kind}
        </AppText>
        <AppText variant="bodyStrong" color={amount === null ? 'negative' : 'text'} tabular>
          {amount === null ? valueText : formatAmount(amount, currency, { signed: true })}
        </AppText>
      </Row>
      {amount === null && <RowError message={getAmountError(valueText, { currency })} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingVertical: spacing.md },
});
