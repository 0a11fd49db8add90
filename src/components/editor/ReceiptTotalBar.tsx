import Pencil from 'lucide-react-native/icons/pencil';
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
  const label = t(isBlankText(totalText) ? 'total.followingLabel' : 'total.label');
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
      <Row wrap gap={spacing.md}>
        <View style={styles.total}>
          <AppText
            aria-hidden
            variant="secondary"
            color={hasMismatch ? 'negative' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {hasMismatch ? t('total.mismatchLabel') : label}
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
        <Button label={t('saveBill')} onPress={editor.saveBill} style={styles.saveButton} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Takes the spare width beside the button, which fills its own row once it wraps.
  total: { flexGrow: 100, maxWidth: '100%', marginBottom: -spacing.sm },
  label: { marginBottom: -spacing.sm },
  underlay: { minHeight: MIN_TOUCH_SIZE },
  spacer: { flexShrink: 1, opacity: 0 },
  field: { justifyContent: 'center' },
  input: { fontFamily: typography.total.fontFamily, fontSize: typography.total.fontSize },
  saveButton: { flexGrow: 1 },
});
