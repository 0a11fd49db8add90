import { StyleSheet } from 'react-native';
import { getDecimalCount } from '../../../domain/money/currencies';
import { parseAmount } from '../../../domain/money/parseAmount';
import { useFormat } from '../../hooks/useFormat';
import { DisplayTextField } from './DisplayTextField';
import { TextField, type TextFieldProps } from './TextField';

export interface AmountFieldProps extends Omit<TextFieldProps, 'variant'> {
  value: string;
  onChangeText(text: string): void;
  currency: string;
  /** A TextField variant, or `display` for a large, centred amount. */
  variant?: TextFieldProps['variant'] | 'display';
}

/** While it has an `error` and its text is ambiguous ("1,500"), it offers both readings. */
export function AmountField({ currency, variant, style, ...fieldProps }: AmountFieldProps) {
  const { formatAmount, formatAmountInput } = useFormat();
  const result = fieldProps.error ? parseAmount(fieldProps.value, currency) : null;
  const readings = result?.ok === false && result.reason === 'ambiguous' ? result.readings : [];
  const amountProps: TextFieldProps = {
    keyboardType: getDecimalCount(currency) === 0 ? 'number-pad' : 'decimal-pad',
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
