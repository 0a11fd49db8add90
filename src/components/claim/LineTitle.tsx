import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getLineValue, getUnitPrice } from '../../../domain/bills/checkTotal';
import type { Line } from '../../../domain/documents/bill';
import { spacing } from '../../constants/layout';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { AppText } from '../common/AppText';
import { LineText } from '../common/LineText';
import { Touchable } from '../common/Touchable';
import { AmountRow } from './AmountRow';

interface LineTitleProps {
  line: Line;
  lineName: string;
  onPress(lineId: string): void;
}

/** A line's texts and price, as one button that opens its details. */
export const LineTitle = memo(function LineTitleContent({
  line,
  lineName,
  onPress,
}: LineTitleProps) {
  const { t } = useTranslation('claim');
  const { formatAmount } = useBillFormat();
  return (
    <Touchable
      accessibilityHint={t('line.detailsHint')}
      onPress={() => onPress(line.id)}
      style={styles.button}
    >
      <AmountRow
        label={<LineText original={line.textOriginal || lineName} translation={lineName} />}
      >
        <AppText variant="bodyStrong" tabular>
          {formatAmount(getLineValue(line))}
        </AppText>
        {line.qty > 1 && (
          <AppText variant="secondary" color="textSecondary">
            {t('line.unitPrice', { qty: line.qty, amount: formatAmount(getUnitPrice(line)) })}
          </AppText>
        )}
        {line.discount > 0 && (
          <AppText variant="secondary" color="positive">
            {t('line.discount', { amount: formatAmount(line.discount) })}
          </AppText>
        )}
      </AmountRow>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
