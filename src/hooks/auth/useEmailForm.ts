import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseEmail } from './parseEmail';

export interface EmailFormValues {
  email: string;
}

/** Calls `onSubmit` with the normalized address, or sets the field's error. */
export function useEmailForm(defaultEmail: string, onSubmit: (email: string) => Promise<void>) {
  const { t } = useTranslation(['auth', 'errors']);
  const { control, formState, handleSubmit, setError } = useForm<EmailFormValues>({
    defaultValues: { email: defaultEmail },
  });

  const submitEmail = handleSubmit(async ({ email: input }) => {
    const email = parseEmail(input);
    if (email) {
      await onSubmit(email);
    } else {
      const message = input.trim() === '' ? t('email.empty') : t('errors:invalidEmail');
      setError('email', { message }, { shouldFocus: true });
    }
  });

  return { control, isSubmitting: formState.isSubmitting, submitEmail };
}
