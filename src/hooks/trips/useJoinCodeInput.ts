import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { extractJoinCode, JOIN_CODE_LENGTH } from '../../../domain/trips/joinCode';
import { useServices } from '../useServices';

/** A code with a separator after each character. Longer input is a pasted link or message. */
const MAX_TYPED_LENGTH = JOIN_CODE_LENGTH * 2;

/** The code field's state. `onSubmit` receives only well-formed codes, so typos cost no guess. */
export function useJoinCodeInput(initialCode: string, onSubmit: (joinCode: string) => void) {
  const { t } = useTranslation('trips');
  const { clipboard } = useServices();
  const [input, setInput] = useState(initialCode);
  const [inputError, setInputError] = useState<string>();

  function changeInput(text: string): void {
    const pastedCode = text.length > MAX_TYPED_LENGTH ? extractJoinCode(text) : null;
    setInput(pastedCode ?? text);
    setInputError(undefined);
  }

  function submitCode(joinCode: string): void {
    changeInput(joinCode);
    onSubmit(joinCode);
  }

  function submitText(text: string, errorMessage: string): void {
    const joinCode = extractJoinCode(text);
    if (joinCode) {
      submitCode(joinCode);
    } else {
      setInputError(errorMessage);
    }
  }

  function submitInput(): void {
    submitText(input, t(input.trim() === '' ? 'join.emptyCode' : 'join.malformedCode'));
  }

  async function pasteCode(): Promise<void> {
    submitText(await clipboard.readText().catch(() => ''), t('join.nothingToPaste'));
  }

  return { input, inputError, changeInput, submitInput, submitCode, pasteCode };
}
