import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import type { AmountBillEditor } from '../../hooks/editor/useAmountBillEditor';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

const STATUS_COLORS = {
  exact: 'positive',
  noTotal: 'textSecondary',
  noParticipants: 'attention',
  underTotal: 'attention',
  overTotal: 'negative',
  invalidShare: 'negative',
} as const;

/** Says what keeps the split from being saved, beside the Save button. */
export function AmountSplitBar({ editor }: { editor: AmountBillEditor }) {
  const { t } = useTranslation(['editor', 'common']);
  const { formatMoney } = useFormat();
  const { status, shares, unassignedAmount } = editor.split;
  const { currency, splitMode } = editor.values;
  const isEqualSplit = status === 'exact' && splitMode === 'equal';
  const amount = formatMoney(Math.abs(unassignedAmount), currency);

  return (
    <Row gap={spacing.md}>
      <AppText
        role="status"
        aria-live="polite"
        variant="bodyStrong"
        color={isEqualSplit ? 'text' : STATUS_COLORS[status]}
        maxFontSizeMultiplier={1.5}
        style={styles.status}
      >
        {isEqualSplit
          ? t('split.equalSummary', { count: shares.length })
          : t(`split.status.${status}`, { amount })}
      </AppText>
      <Button
        label={t('common:actions.save')}
        disabled={status !== 'exact'}
        onPress={editor.saveBill}
        style={styles.saveButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
  saveButton: { minWidth: 96, maxWidth: '60%' },
});
