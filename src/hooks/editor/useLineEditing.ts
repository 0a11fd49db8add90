import { useCallback, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MAX_LINES_PER_BILL } from '../../../domain/limits';
import {
  createLineValues,
  isBlankLine,
  type LineField,
  type LineValues,
  listLineErrors,
} from '../../forms/lineForm';
import { type ReceiptBillValues, removeBlankLines } from '../../forms/receiptBillForm';
import { createId } from '../../services/createId';
import { useToast } from '../useToast';

export interface ActiveLine {
  lineId: string;
  /** The input that the editor has yet to focus. */
  focusField?: LineField;
  /** False for a new line, whose empty fields are no errors until the user moves on. */
  isValidated: boolean;
}

export type LineEditing = ReturnType<typeof useLineEditing>;

/** One line at a time is open for editing. A line that is closed while blank is removed. */
export function useLineEditing({ getValues, setValues }: UseFormReturn<ReceiptBillValues>) {
  const { t } = useTranslation(['editor', 'common']);
  const { showToast } = useToast();
  const [activeLine, setActiveLine] = useState<ActiveLine | null>(() => {
    const blankLine = getValues('lines').find(isBlankLine);
    return blankLine ? { lineId: blankLine.id, isValidated: false } : null;
  });

  const openLine = useCallback(
    (lineId: string, focusField?: LineField) => {
      const lines = removeBlankLines(getValues()).lines.map(line =>
        line.id === lineId ? { ...line, needsReview: false } : line,
      );
      setValues({ lines });
      setActiveLine({ lineId, focusField, isValidated: true });
      if (!focusField) {
        Keyboard.dismiss();
      }
    },
    [getValues, setValues],
  );

  function closeLine() {
    Keyboard.dismiss();
    setValues(removeBlankLines(getValues()));
    setActiveLine(null);
  }

  /** Appends `line` unless `index` is given. Returns false if the bill is at its line limit. */
  function insertLine(line: LineValues, index?: number): boolean {
    const { lines } = getValues();
    if (lines.length >= MAX_LINES_PER_BILL) {
      showToast({ message: t('limits.lines', { maxLines: MAX_LINES_PER_BILL }), tone: 'error' });
      return false;
    }
    const position = index ?? lines.length;
    setValues({ lines: [...lines.slice(0, position), line, ...lines.slice(position)] });
    return true;
  }

  function addLine(initialValues: Partial<LineValues> = {}) {
    const line = { ...createLineValues(createId()), ...initialValues };
    setValues(removeBlankLines(getValues()));
    if (insertLine(line)) {
      const focusField = isBlankLine(line) ? 'text' : undefined;
      setActiveLine({ lineId: line.id, focusField, isValidated: false });
    }
  }

  function updateLine(line: LineValues) {
    setValues({ lines: getValues('lines').map(other => (other.id === line.id ? line : other)) });
  }

  function removeLine(line: LineValues) {
    const { lines } = getValues();
    const index = lines.findIndex(({ id }) => id === line.id);
    setValues({ lines: lines.filter(({ id }) => id !== line.id) });
    closeLine();
    if (!isBlankLine(line)) {
      showToast({
        message: t('line.removed'),
        tone: 'info',
        action: { label: t('common:actions.undo'), onPress: () => insertLine(line, index) },
      });
    }
  }

  /** Moves to the first error of `line`, or else to the next line, which is added at the end. */
  function submitLine(line: LineValues) {
    const { lines, currency } = getValues();
    const [error] = listLineErrors(line, currency);
    const nextLine = lines[lines.findIndex(({ id }) => id === line.id) + 1];
    if (isBlankLine(line)) {
      closeLine();
    } else if (error) {
      openLine(line.id, error.field);
    } else if (nextLine) {
      openLine(nextLine.id, 'text');
    } else {
      addLine();
    }
  }

  /** An undefined `focusField` marks the request as handled. */
  const requestFocus = useCallback(
    (focusField: LineField | undefined) =>
      setActiveLine(current => current && { ...current, focusField }),
    [],
  );

  return {
    activeLine,
    openLine,
    closeLine,
    addLine,
    updateLine,
    removeLine,
    submitLine,
    requestFocus,
  };
}
