import { useTranslation } from 'react-i18next';
import { useEmailForm } from '../../hooks/auth/useEmailForm';
import { Button } from '../common/Button';
import { EmailField } from './EmailField';
import { SignInStepScreen } from './SignInStepScreen';

interface ConfirmEmailStepProps {
  defaultEmail: string;
  errorMessage: string | undefined;
  onConfirm(email: string): Promise<void>;
}

/** For a link that was requested on another phone, or for another address. */
export function ConfirmEmailStep({ defaultEmail, errorMessage, onConfirm }: ConfirmEmailStepProps) {
  const { t } = useTranslation('auth');
  const { control, submitEmail, isSubmitting } = useEmailForm(defaultEmail, onConfirm);
  return (
    <SignInStepScreen
      illustration="mail"
      title={t('confirmEmail.title')}
      message={t('confirmEmail.message')}
      footer={<Button label={t('signIn')} loading={isSubmitting} onPress={submitEmail} />}
    >
      <EmailField autoFocus control={control} error={errorMessage} onSubmit={submitEmail} />
    </SignInStepScreen>
  );
}
