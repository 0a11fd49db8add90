import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLineValue, getUnitPrice } from '../../../domain/bills/checkTotal';
import { spacing } from '../../constants/layout';
import {
  getLineTranslation,
  type LineValues,
  listLineErrors,
  readLineAmounts,
} from '../../forms/lineForm';
import { useLineErrorMessage } from '../../hooks/editor/useLineErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { LineText } from '../common/LineText';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { CardSegment } from './CardSegment';
import { RowError } from './RowError';

interface LineRowProps {
  line: LineValues;
  currency: string;
  onOpen(lineId: string): void;
}

function LineRowContent({ line, currency, onOpen }: LineRowProps) {
  const { t } = useTranslation('editor');
  const { formatAmount } = useFormat();
  const getLineErrorMessage = useLineErrorMessage(line, currency);
  const amounts = readLineAmounts(line, currency);
  const errors = listLineErrors(line, currency);
  const hasPrice = !errors.some(error => error.field === line.priceBasis);

  return (
    <Touchable
      accessibilityHint={t('line.editHint')}
      onPress={() => onOpen(line.id)}
      style={styles.row}
    >
      <Row wrap style={styles.columns}>
        <LineText
          original={line.text.trim() || t('line.unnamed')}
          translation={getLineTranslation(line)}
          style={styles.text}
        />
        <Row gap={spacing.md} style={styles.figures}>
          {line.needsReview && <Badge label={t('line.review')} />}
          {hasPrice ? (
            <View style={styles.amounts}>
              <AppText variant="bodyStrong" align="right" tabular>
                {formatAmount(getLineValue(amounts), currency)}
              </AppText>
              <AppText variant="secondary" color="textSecondary" align="right" tabular>
                {t(amounts.discount > 0 ? 'line.discountedUnits' : 'line.units', {
                  quantity: amounts.qty,
                  unitPrice: formatAmount(getUnitPrice(amounts), currency),
                  discount: formatAmount(amounts.discount, currency),
                })}
              </AppText>
            </View>
          ) : (
            <AppText variant="bodyStrong" color="negative" numberOfLines={1} tabular>
              {line.priceText}
            </AppText>
          )}
        </Row>
      </Row>
      <RowError message={errors[0] && getLineErrorMessage(errors[0])} />
    </Touchable>
  );
}

/** A closed line. The form copies every line on each change, so `line` is compared by value. */
export const LineRow = memo(
  ({ isFirst, ...contentProps }: LineRowProps & { isFirst: boolean }) => (
    <CardSegment isFirst={isFirst}>
      <LineRowContent {...contentProps} />
    </CardSegment>
  ),
  (previous, next) =>
    previous.isFirst === next.isFirst &&
    previous.currency === next.currency &&
    previous.onOpen === next.onOpen &&
    JSON.stringify(previous.line) === JSON.stringify(next.line),
);

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.cardGap },
  columns: { rowGap: 0 },
  text: { flexGrow: 1, flexBasis: '45%' },
  figures: { maxWidth: '100%', marginLeft: 'auto' },
  amounts: { flexShrink: 1 },
});
