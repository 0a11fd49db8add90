import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ADJUSTMENT_KINDS, type AdjustmentKind } from '../../../domain/documents/bill';
import { spacing } from '../../constants/layout';
import {
  type AdjustmentValues,
  readAdjustmentAmount,
  readPercentage,
} from '../../forms/adjustmentForm';
import { useAmountValidator } from '../../hooks/useAmountValidator';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { FormTextField } from '../common/FormTextField';
import { Row } from '../common/Row';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet, type SheetControlProps } from '../common/Sheet';

interface AdjustmentSheetProps extends SheetControlProps {
  /** The initial values. Give the sheet a new `key` to start from others. */
  adjustment: AdjustmentValues;
  subtotal: number;
  currency: string;
  onSave(adjustment: AdjustmentValues): void;
  onRemove?(adjustmentId: string): void;
}

export function AdjustmentSheet(props: AdjustmentSheetProps) {
  const { adjustment, subtotal, currency, visible, onClose, onSave, onRemove } = props;
  const { t } = useTranslation(['editor', 'common']);
  const { formatAmountInput, formatMoney } = useFormat();
  const getAmountError = useAmountValidator();
  const confirmDiscard = useConfirmDiscard();
  const { control, watch, setValues, clearErrors, handleSubmit } = useForm({
    defaultValues: adjustment,
  });
  const values = watch();
  const isPercent = values.basis === 'percent';
  const amount = readAdjustmentAmount(values, subtotal, currency) ?? 0;

  function validateValue(text: string): string | undefined {
    if (isPercent) {
      return readPercentage(text) ? undefined : t('adjustment.percentageInvalid');
    }
    return getAmountError(text, { currency });
  }

  function selectKind(kind: AdjustmentKind) {
    const basis = kind === 'rounding' ? 'amount' : values.basis;
    setValues({ kind, basis, isNegative: kind === 'discount' });
  }

  function selectBasis(basis: AdjustmentValues['basis']) {
    setValues({ basis });
    clearErrors();
  }

  const submitForm = handleSubmit(submittedValues => {
    onSave(submittedValues);
    onClose();
  });

  function removeAdjustment() {
    onRemove?.(adjustment.id);
    onClose();
  }

  async function dismissSheet() {
    if (values.valueText === adjustment.valueText || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      visible={visible}
      onClose={dismissSheet}
      title={t('adjustment.title')}
      footer={
        <Row wrap>
          {onRemove && (
            <Button
              label={t('common:actions.remove')}
              variant="neutral"
              color="negative"
              onPress={removeAdjustment}
              style={styles.button}
            />
          )}
          <Button label={t('common:actions.done')} onPress={submitForm} style={styles.button} />
        </Row>
      }
    >
      <View style={styles.content}>
        <Row wrap role="radiogroup" aria-label={t('adjustment.kind')} gap={spacing.xs}>
          {ADJUSTMENT_KINDS.map(kind => (
            <Chip
              key={kind}
              label={t(`adjustment.kinds.${kind}`)}
              selected={kind === values.kind}
              onPress={() => selectKind(kind)}
            />
          ))}
        </Row>
        {values.kind === 'rounding' ? (
          <SegmentedControl
            label={t('adjustment.kinds.rounding')}
            options={[
              { value: 'up', label: t('adjustment.roundedUp') },
              { value: 'down', label: t('adjustment.roundedDown') },
            ]}
            value={values.isNegative ? 'down' : 'up'}
            onChange={direction => setValues({ isNegative: direction === 'down' })}
          />
        ) : (
          <SegmentedControl
            label={t('adjustment.basis')}
            options={[
              { value: 'amount', label: t('adjustment.amount') },
              { value: 'percent', label: t('adjustment.percent') },
            ]}
            value={values.basis}
            onChange={selectBasis}
          />
        )}
        <FormTextField
          control={control}
          name="valueText"
          rules={{ validate: validateValue }}
          label={
            isPercent
              ? t('adjustment.percentLabel', { subtotal: formatMoney(subtotal, currency) })
              : t('adjustment.amountLabel', { currency })
          }
          hint={t('adjustment.hint')}
          placeholder={isPercent ? '0' : formatAmountInput(0, currency)}
          keyboardType="decimal-pad"
          autoFocus
          onSubmitEditing={() => submitForm()}
          trailing={
            isPercent && (
              <AppText
                color="textSecondary"
                tabular
                maxFontSizeMultiplier={1.5}
                style={styles.result}
              >
                {t('adjustment.percentResult', { amount: formatMoney(amount, currency) })}
              </AppText>
            )
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  result: { maxWidth: '65%', paddingRight: spacing.gutter },
  button: { flexGrow: 1 },
});
