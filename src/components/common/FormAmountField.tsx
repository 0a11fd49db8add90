import type { FieldPath, FieldValues } from 'react-hook-form';
import { useAmountValidator } from '../../hooks/useAmountValidator';
import { type FormInputOptions, useFormInput } from '../../hooks/useFormInput';
import type { AmountRules } from '../../utils/getAmountError';
import { AmountField, type AmountFieldProps } from './AmountField';

interface FormAmountFieldProps
  extends AmountRules, Omit<AmountFieldProps, 'value' | 'onChangeText' | 'ref'> {
  onChangeText?(text: string): void;
  /** Runs on text that is a valid amount. Returns an error message or undefined. */
  validate?(text: string): string | undefined;
}

/** A validated AmountField in a react-hook-form form. The form holds text: use `parseAmount`. */
export function FormAmountField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  allowEmpty,
  allowZero,
  validate,
  ...fieldProps
}: Omit<FormInputOptions<Values, Name>, 'rules'> & FormAmountFieldProps) {
  const getAmountError = useAmountValidator();
  const { currency } = fieldProps;

  function validateText(text: string) {
    return getAmountError(text, { currency, allowEmpty, allowZero }) ?? validate?.(text);
  }

  const inputProps = useFormInput(
    { control, name, rules: { validate: text => validateText(text ?? '') } },
    fieldProps,
  );
  return <AmountField {...fieldProps} {...inputProps} />;
}
