import { type KeyboardTypeOptions, Platform, StyleSheet } from 'react-native';
import { getDecimalCount } from '../../../domain/money/currencies';
import { parseAmount } from '../../../domain/money/parseAmount';
import { useFormat } from '../../hooks/useFormat';
import { DisplayTextField } from './DisplayTextField';
import { TextField, type TextFieldProps } from './TextField';

export interface AmountFieldProps extends Omit<TextFieldProps, 'variant'> {
  value: string;
  onChangeText(text: string): void;
  currency: string;
  allowNegative?: boolean;
  /** A TextField variant, or `display` for a large, centred amount. */
  variant?: TextFieldProps['variant'] | 'display';
}

function getKeyboardType(currency: string, allowNegative: boolean): KeyboardTypeOptions {
  if (allowNegative) {
    // No numeric pad on iOS has a minus key.
    return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  }
  return getDecimalCount(currency) === 0 ? 'number-pad' : 'decimal-pad';
}

/** While it has an `error` and its text is ambiguous ("1,500"), it offers both readings. */
export function AmountField({
  currency,
  allowNegative = false,
  variant,
  style,
  ...fieldProps
}: AmountFieldProps) {
  const { formatAmount, formatAmountInput } = useFormat();
  const result = fieldProps.error
    ? parseAmount(fieldProps.value, currency, { allowNegative })
    : null;
  const readings = result?.ok === false && result.reason === 'ambiguous' ? result.readings : [];
  const amountProps = {
    keyboardType: getKeyboardType(currency, allowNegative),
    autoCorrect: false,
    placeholder: formatAmountInput(0, currency),
    errorActions: readings.map(amount => ({
      label: formatAmount(amount, currency),
      onPress: () => fieldProps.onChangeText(formatAmountInput(amount, currency)),
    })),
    ...fieldProps,
  };

  return variant === 'display' ? (
    <DisplayTextField {...amountProps} style={style} />
  ) : (
    <TextField
      {...amountProps}
      variant={variant}
      style={[styles.amount, variant === 'compact' && styles.compactAmount, style]}
    />
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
  compactAmount: { textAlign: 'right' },
});
