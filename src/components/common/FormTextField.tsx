import type { FieldPath, FieldValues } from 'react-hook-form';
import { type FormInputOptions, useFormInput } from '../../hooks/useFormInput';
import { TextField, type TextFieldProps } from './TextField';

/** A TextField bound to a string in a react-hook-form form. Focus it with the form's `setFocus`. */
export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  ...fieldProps
}: FormInputOptions<Values, Name> & Omit<TextFieldProps, 'value' | 'ref'>) {
  const inputProps = useFormInput({ control, name, rules }, fieldProps);
  return <TextField {...fieldProps} {...inputProps} />;
}
