import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  applyQuantityPrefix,
  isBlankLine,
  type LineField,
  type LineValues,
  listLineErrors,
} from '../../forms/lineForm';
import type { LineEditing } from './useLineEditing';
import { useLineErrorMessage } from './useLineErrorMessage';
import { useNextKeyProps } from './useNextKeyProps';

/** Gives the inputs of the open line their label, error, focus and next key. */
export function useLineInputs(line: LineValues, currency: string, lineEditing: LineEditing) {
  const { t } = useTranslation('editor');
  const { activeLine, requestFocus, updateLine, submitLine } = lineEditing;
  const getLineErrorMessage = useLineErrorMessage(line, currency);
  const nextKeyProps = useNextKeyProps();
  const inputs = useRef<Partial<Record<LineField, TextInput | null>>>({});
  const errors = listLineErrors(line, currency).filter(
    error => activeLine?.isValidated || error.reason !== 'empty',
  );

  const focusField = activeLine?.focusField;
  useEffect(() => {
    if (focusField) {
      inputs.current[focusField]?.focus();
      requestFocus(undefined);
    }
  }, [focusField, requestFocus]);

  /** Skips the quantity, which is 1 on most lines. */
  function moveToNextInput(field: LineField) {
    if (field === 'translation') {
      inputs.current.text?.focus();
    } else if ((field === 'text' && !isBlankLine(line)) || field === 'quantity') {
      updateLine(applyQuantityPrefix(line));
      inputs.current[line.priceBasis]?.focus();
    } else {
      submitLine(line);
    }
  }

  function getInputProps(field: LineField) {
    const error = errors.find(candidate => candidate.field === field);
    return {
      ...nextKeyProps,
      ref(input: TextInput | null) {
        inputs.current[field] = input;
      },
      label: t(`line.fields.${field}`),
      error: error && getLineErrorMessage(error),
      onSubmitEditing: () => moveToNextInput(field),
    };
  }

  return { getInputProps, errorMessage: errors[0] && getLineErrorMessage(errors[0]) };
}
