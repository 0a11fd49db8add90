import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';
import { ConfirmEmailStep } from '../../components/auth/ConfirmEmailStep';
import { Recipient } from '../../components/auth/Recipient';
import { SignInStepScreen } from '../../components/auth/SignInStepScreen';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Spinner } from '../../components/common/Spinner';
import { useLinkSignIn } from '../../hooks/auth/useLinkSignIn';
import { usePasteSignInLink } from '../../hooks/auth/usePasteSignInLink';

export function CheckMailScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const pasteSignInLink = usePasteSignInLink();
  const { step, email, errorMessage, isResending, confirmEmail, resendLink, retrySignIn } =
    useLinkSignIn();
  const resendAction = { label: t('checkMail.resend'), loading: isResending, onPress: resendLink };

  switch (step) {
    case 'awaitingLink':
      return (
        <SignInStepScreen
          illustration="mail"
          title={t('checkMail.title')}
          message={t('checkMail.message')}
          footer={
            <>
              <Button
                label={t('links.paste')}
                icon={ClipboardPaste}
                variant="tint"
                onPress={pasteSignInLink}
              />
              <Button {...resendAction} variant="text" size="small" />
            </>
          }
        >
          <Recipient email={email} />
          <AppText variant="secondary" color="textSecondary" align="center">
            {t('checkMail.help')}
          </AppText>
        </SignInStepScreen>
      );
    case 'needsEmail':
      return (
        <ConfirmEmailStep
          defaultEmail={email}
          errorMessage={errorMessage}
          onConfirm={confirmEmail}
        />
      );
    case 'signingIn':
      return (
        <SignInStepScreen illustration="mail" title={t('checkMail.signingIn')}>
          <Spinner />
        </SignInStepScreen>
      );
    case 'requestFailed':
      return (
        <SignInStepScreen
          illustration="offline"
          title={t('checkMail.requestFailed')}
          message={errorMessage}
          footer={<Button label={t('common:actions.retry')} onPress={retrySignIn} />}
        />
      );
    case 'linkRejected':
      return (
        <SignInStepScreen
          illustration="mailError"
          title={t('checkMail.linkRejected')}
          message={errorMessage}
          footer={<Button {...resendAction} />}
        >
          <Recipient email={email} />
        </SignInStepScreen>
      );
  }
}
