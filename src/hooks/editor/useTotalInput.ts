import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useAmountValidator } from '../useAmountValidator';
import { type FormInputOptions, useFormInput } from '../useFormInput';

/**
 * Binds the input of a bill's total. Without focus, and unless its text is invalid, it shows
 * `formattedTotal`: "12,345,678" is easier to check than "12345678".
 */
export function useTotalInput<Values extends FieldValues, Name extends FieldPath<Values>>(
  field: Omit<FormInputOptions<Values, Name>, 'rules'>,
  currency: string,
  formattedTotal: string,
) {
  const getAmountError = useAmountValidator();
  const [isFocused, setIsFocused] = useState(false);
  const validate = (text: string) =>
    getAmountError(text, { currency, allowEmpty: true, allowZero: true });
  const input = useFormInput(
    { ...field, rules: { validate } },
    { onBlur: () => setIsFocused(false) },
  );
  return {
    isFocused,
    inputProps: {
      ...input,
      currency,
      value: isFocused || validate(input.value) ? input.value : formattedTotal,
      selectTextOnFocus: true,
      onFocus: () => setIsFocused(true),
    },
  };
}
