import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/layout';
import { MAX_FONT_SCALES, typography } from '../../constants/typography';
import { isBlankText } from '../../forms/amountText';
import type { ReceiptBillEditor } from '../../hooks/editor/useReceiptBillEditor';
import { useTotalInput } from '../../hooks/editor/useTotalInput';
import { useFormat } from '../../hooks/useFormat';
import { AmountField } from '../common/AmountField';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

interface ReceiptTotalBarProps {
  editor: ReceiptBillEditor;
  /** Scrolls to the mismatch banner, which a long bill pushes out of view. */
  onShowMismatch(): void;
}

export function ReceiptTotalBar({ editor, onShowMismatch }: ReceiptTotalBarProps) {
  const { t } = useTranslation(['editor', 'common']);
  const { formatAmount } = useFormat();
  const { total, hasMismatch } = editor.totals;
  const { currency, totalText } = editor.values;
  const formattedTotal = formatAmount(total, currency);
  const { inputProps, isFocused } = useTotalInput(
    { control: editor.form.control, name: 'totalText' },
    currency,
    formattedTotal,
  );

  useEffect(() => {
    if (isFocused && hasMismatch) {
      onShowMismatch();
    }
  }, [isFocused, hasMismatch, onShowMismatch]);

  return (
    <>
      <FieldError message={inputProps.error} />
      <Row wrap>
        <View style={styles.total}>
          <AppText aria-hidden variant="secondary" color="textSecondary" style={styles.label}>
            {t(isBlankText(totalText) ? 'total.followingLabel' : 'total.label')}
          </AppText>
          <View>
            {/* The input covers this row, whose invisible text moves the currency along. */}
            <Row aria-hidden gap={6} style={styles.underlay}>
              <AppText variant="total" tabular numberOfLines={1} style={styles.spacer}>
                {inputProps.value || formattedTotal}
              </AppText>
              <AppText variant="total">{currency}</AppText>
              <Icon icon={Pencil} color="accentText" size={14} />
            </Row>
            <AmountField
              {...inputProps}
              variant="plain"
              label={t('total.inputLabel', { currency })}
              placeholder={formattedTotal}
              hideErrorMessage
              maxFontSizeMultiplier={MAX_FONT_SCALES.total}
              returnKeyType="done"
              inputAccessoryViewButtonLabel={t('common:actions.done')}
              containerStyle={[StyleSheet.absoluteFill, styles.field]}
              style={styles.input}
            />
          </View>
        </View>
        <Row gap={spacing.xs} style={styles.actions}>
          {hasMismatch && (
            <IconButton
              icon={TriangleAlert}
              label={t('mismatch.show')}
              color="negative"
              onPress={onShowMismatch}
            />
          )}
          <Button label={t('saveBill')} onPress={editor.saveBill} style={styles.saveButton} />
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Takes the spare width beside the buttons, which fill their own row once they wrap.
  total: { flexGrow: 100, maxWidth: '100%', marginBottom: -spacing.sm },
  label: { marginBottom: -spacing.sm },
  underlay: { minHeight: MIN_TOUCH_SIZE },
  spacer: { flexShrink: 1, opacity: 0 },
  field: { justifyContent: 'center' },
  input: { fontFamily: typography.total.fontFamily, fontSize: typography.total.fontSize },
  actions: { flexGrow: 1 },
  saveButton: { flexGrow: 1 },
});
