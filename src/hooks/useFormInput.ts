import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import type { BlurEvent, TextInputProps } from 'react-native';

export type FormInputOptions<Values extends FieldValues, Name extends FieldPath<Values>> = Pick<
  UseControllerProps<Values, Name>,
  'control' | 'name' | 'rules'
>;

type InputProps = Pick<TextInputProps, 'onChangeText' | 'onBlur'> & { error?: string };

/** Returns the props that bind an input to a string in a form. They also call `inputProps`. */
export function useFormInput<Values extends FieldValues, Name extends FieldPath<Values>>(
  options: FormInputOptions<Values, Name>,
  inputProps: InputProps,
) {
  const { field, fieldState } = useController(options);
  const value: string = field.value ?? '';
  return {
    ref: field.ref,
    value,
    error: fieldState.error?.message || inputProps.error,
    onChangeText(text: string) {
      field.onChange(text);
      inputProps.onChangeText?.(text);
    },
    onBlur(event: BlurEvent) {
      field.onBlur();
      inputProps.onBlur?.(event);
    },
  };
}
