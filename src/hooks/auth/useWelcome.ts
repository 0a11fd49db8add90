import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSendSignInLinkMutation } from '../../store/api/authApi';
import type { AuthScreenProps } from '../../types/navigation';
import { useAppSelector } from '../useAppStore';
import { useEmailForm } from './useEmailForm';
import { useSignInErrorMessage } from './useSignInErrorMessage';

/** Sends the sign-in link, and opens CheckMail whenever a sign-in is under way. */
export function useWelcome() {
  const navigation = useNavigation<AuthScreenProps<'Welcome'>['navigation']>();
  const getErrorMessage = useSignInErrorMessage();
  const { signInEmail, signInLink, invitationLink } = useAppSelector(state => state.links);
  const [sendSignInLink, sendResult] = useSendSignInLinkMutation();

  const form = useEmailForm(signInEmail ?? '', async email => {
    const { error } = await sendSignInLink(email);
    if (!error) {
      Keyboard.dismiss();
      navigation.navigate('CheckMail');
    }
  });

  // Two effects, so that clearing the link on the way back does not open CheckMail again.
  useEffect(() => {
    if (signInEmail) {
      navigation.navigate('CheckMail');
    }
  }, [navigation, signInEmail]);
  useEffect(() => {
    if (signInLink) {
      navigation.navigate('CheckMail');
    }
  }, [navigation, signInLink]);

  return {
    ...form,
    hasInvitation: Boolean(invitationLink?.joinCode),
    sendErrorMessage: sendResult.error && getErrorMessage(sendResult.error),
    clearSendError: sendResult.reset,
  };
}
