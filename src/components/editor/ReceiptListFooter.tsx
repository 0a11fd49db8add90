import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { ReceiptBillEditor } from '../../hooks/editor/useReceiptBillEditor';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { Row } from '../common/Row';
import { AdjustmentRow } from './AdjustmentRow';
import { CardSegment } from './CardSegment';
import { HomeValueCard } from './HomeValueCard';

/** Everything beneath the lines. */
export function ReceiptListFooter({ editor }: { editor: ReceiptBillEditor }) {
  const { t } = useTranslation('editor');
  const { values, totals, lineEditing, adjustmentEditing } = editor;
  return (
    <>
      <CardSegment isFirst={values.lines.length === 0} isLast>
        {values.adjustments.map(adjustment => (
          <View key={adjustment.id}>
            <AdjustmentRow
              adjustment={adjustment}
              subtotal={totals.subtotal}
              currency={values.currency}
              onPress={() => adjustmentEditing.editAdjustment(adjustment.id)}
            />
            <Divider />
          </View>
        ))}
        <Row wrap justify="space-between" style={styles.actions}>
          <Button
            icon={Plus}
            label={t('line.add')}
            aria-label={t('line.addLabel')}
            variant="text"
            size="small"
            onPress={lineEditing.addLine}
          />
          <Button
            icon={Percent}
            label={t('adjustment.title')}
            variant="text"
            size="small"
            onPress={adjustmentEditing.editNewAdjustment}
          />
        </Row>
      </CardSegment>
      <HomeValueCard details={editor.details} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: 0, marginHorizontal: -spacing.xs, paddingVertical: 2 },
});
