import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getUnitPrice } from '../../../domain/bills/checkTotal';
import { spacing } from '../../constants/layout';
import {
  getLineTranslation,
  type LineValues,
  type PriceBasis,
  readLineAmounts,
  setLinePrice,
} from '../../forms/lineForm';
import type { LineEditing } from '../../hooks/editor/useLineEditing';
import { useLineInputs } from '../../hooks/editor/useLineInputs';
import { useFontScale } from '../../hooks/useFontScale';
import { useFormat } from '../../hooks/useFormat';
import { AmountField } from '../common/AmountField';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { TextField } from '../common/TextField';
import { OptionToggle } from './OptionToggle';

const PRICE_FIELDS = ['unitPrice', 'amount'] as const;
const FIELD_APPEARANCE = { variant: 'compact', hideLabel: false, hideErrorMessage: true } as const;
const QUANTITY_WIDTH = 64;
const MIN_PRICE_WIDTH = 88;

interface LineEditorProps {
  line: LineValues;
  currency: string;
  lineEditing: LineEditing;
  warning: string | undefined;
}

/** The open line. One instance serves every line, so the keyboard stays up between lines. */
export function LineEditor({ line, currency, lineEditing, warning }: LineEditorProps) {
  const { t } = useTranslation(['editor', 'common']);
  const { formatAmountInput } = useFormat();
  const fontScale = useFontScale();
  const { getInputProps, errorMessage } = useLineInputs(line, currency, lineEditing);
  const { updateLine } = lineEditing;
  const [discountLineId, setDiscountLineId] = useState<string | null>(null);
  const hasDiscount = line.discountText !== '' || discountLineId === line.id;
  const isTranslated = line.initialTranslation !== null;

  /** The field that was not typed in shows what follows from the other one. */
  function getPriceText(field: PriceBasis): string {
    if (field === line.priceBasis) {
      return line.priceText;
    }
    const amounts = readLineAmounts(line, currency);
    const price = field === 'amount' ? amounts.amount : getUnitPrice(amounts);
    return price === 0 ? '' : formatAmountInput(Math.abs(price), currency);
  }

  function setDiscountText(discountText: string) {
    setDiscountLineId(line.id);
    updateLine({ ...line, discountText });
  }

  function toggleDiscount() {
    setDiscountLineId(hasDiscount ? null : line.id);
    updateLine({ ...line, discountText: '' });
    if (!hasDiscount) {
      lineEditing.requestFocus('discount');
    }
  }

  return (
    <View style={styles.editor}>
      {isTranslated && (
        <TextField
          {...FIELD_APPEARANCE}
          {...getInputProps('translation')}
          value={getLineTranslation(line)}
          placeholder={
            line.correctedTranslation === null ? t('line.translationPending') : line.text
          }
          onChangeText={correctedTranslation => updateLine({ ...line, correctedTranslation })}
        />
      )}
      <TextField
        {...FIELD_APPEARANCE}
        {...getInputProps('text')}
        label={t(isTranslated ? 'line.fields.originalText' : 'line.fields.text')}
        value={line.text}
        placeholder={t('line.textPlaceholder')}
        autoCorrect={false}
        onChangeText={text => updateLine({ ...line, text })}
      />
      <Row wrap style={styles.figures}>
        <TextField
          {...FIELD_APPEARANCE}
          {...getInputProps('quantity')}
          value={line.quantityText}
          keyboardType="number-pad"
          selectTextOnFocus
          onChangeText={quantityText => updateLine({ ...line, quantityText })}
          containerStyle={{ width: QUANTITY_WIDTH * fontScale }}
          style={[styles.figure, styles.quantity]}
        />
        {PRICE_FIELDS.map(field => (
          <AmountField
            key={field}
            {...FIELD_APPEARANCE}
            {...getInputProps(field)}
            currency={currency}
            value={getPriceText(field)}
            leading={line.isNegative && <AppText variant="bodyStrong">−</AppText>}
            selectTextOnFocus
            onChangeText={text => updateLine(setLinePrice(line, field, text))}
            containerStyle={[styles.price, { flexBasis: MIN_PRICE_WIDTH * fontScale }]}
            style={styles.figure}
          />
        ))}
      </Row>
      {hasDiscount && (
        <AmountField
          {...FIELD_APPEARANCE}
          {...getInputProps('discount')}
          currency={currency}
          value={line.discountText}
          onChangeText={setDiscountText}
          style={styles.figure}
        />
      )}
      <FieldError message={errorMessage} />
      {!!warning && (
        <AppText role="status" variant="secondary" color="attention">
          {warning}
        </AppText>
      )}
      <Row wrap gap={spacing.xs}>
        <Row wrap gap={spacing.xs} style={styles.options}>
          <OptionToggle label={t('line.discount')} checked={hasDiscount} onPress={toggleDiscount} />
          <OptionToggle
            label={t('line.refund')}
            checked={line.isNegative}
            onPress={() => updateLine({ ...line, isNegative: !line.isNegative })}
          />
        </Row>
        <Row gap={spacing.xs} style={styles.lineActions}>
          <IconButton
            icon={Trash}
            label={t('line.remove')}
            variant="surface"
            color="negative"
            onPress={() => lineEditing.removeLine(line)}
          />
          <IconButton
            icon={Check}
            label={t('common:actions.done')}
            variant="accent"
            onPress={lineEditing.closeLine}
          />
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm, paddingVertical: spacing.sm },
  figures: { alignItems: 'flex-end' },
  figure: { paddingHorizontal: spacing.sm },
  quantity: { textAlign: 'center' },
  price: { flexGrow: 1 },
  options: { maxWidth: '100%' },
  lineActions: { marginLeft: 'auto' },
});
