import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toErrorInfo } from '../../../domain/protocol/errors';
import { useSendSignInLinkMutation, useSignInWithLinkMutation } from '../../store/api/authApi';
import { signInLinkCleared } from '../../store/slices/linksSlice';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useToast } from '../useToast';
import { getSignInStep, type SignInStep } from './signInStep';
import { useSignInErrorMessage } from './useSignInErrorMessage';

/** Redeems each sign-in link that arrives while the caller is mounted. */
export function useLinkSignIn() {
  const { t } = useTranslation('auth');
  const { showToast } = useToast();
  const getErrorMessage = useSignInErrorMessage();
  const dispatch = useAppDispatch();
  const { signInEmail, signInLink } = useAppSelector(state => state.links);
  const [sendSignInLink, { isLoading: isResending }] = useSendSignInLinkMutation();
  const [signInWithLink, { error, isLoading, isSuccess }] = useSignInWithLinkMutation();
  const [confirmedEmail, setConfirmedEmail] = useState<string | null>(null);
  const email = confirmedEmail ?? signInEmail;

  async function redeemLink(recipient: string | null): Promise<void> {
    if (signInLink && recipient && !isLoading) {
      await signInWithLink({ email: recipient, url: signInLink.url });
    }
  }

  const redeemNewLink = useEffectEvent(() => redeemLink(email));
  useEffect(() => {
    redeemNewLink();
  }, [signInLink]);

  useEffect(
    () => () => {
      dispatch(signInLinkCleared());
    },
    [dispatch],
  );

  function confirmEmail(recipient: string): Promise<void> {
    setConfirmedEmail(recipient);
    return redeemLink(recipient);
  }

  async function resendLink(): Promise<void> {
    if (email) {
      const result = await sendSignInLink(email);
      showToast(
        result.error
          ? { message: getErrorMessage(result.error), tone: 'error' }
          : { message: t('checkMail.resent') },
      );
    }
  }

  // After success the link is cleared, and the session takes a moment to open.
  const step: SignInStep = isSuccess
    ? 'signingIn'
    : getSignInStep({
        hasEmail: email !== null,
        hasLink: signInLink !== null,
        errorCode: error && toErrorInfo(error).code,
      });

  return {
    step,
    email: email ?? '',
    errorMessage: error && getErrorMessage(error),
    isResending,
    confirmEmail,
    resendLink,
    retrySignIn: () => redeemLink(email),
  };
}
