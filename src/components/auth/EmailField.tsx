import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EmailFormValues } from '../../hooks/auth/useEmailForm';
import { FormTextField } from '../common/FormTextField';
import type { TextFieldProps } from '../common/TextField';

interface EmailFieldProps extends Pick<TextFieldProps, 'error' | 'autoFocus' | 'onChangeText'> {
  control: Control<EmailFormValues>;
  onSubmit(): void;
}

export function EmailField({ onSubmit, ...fieldProps }: EmailFieldProps) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      {...fieldProps}
      name="email"
      label={t('email.label')}
      placeholder={t('email.placeholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
