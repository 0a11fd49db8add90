import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { startLinkHandling } from '../../store/session/startLinkHandling';
import { invitationLinkCleared, signInLinkCleared } from '../../store/slices/linksSlice';
import { useAppSelector, useAppStore } from '../useAppStore';
import { useServices } from '../useServices';
import { useAccount, useSessionStatus } from '../useSession';
import { useToast } from '../useToast';

/**
 * Receives links while the caller is mounted, and explains those that lead to no screen.
 * `useLinkSignIn` and `useOpenPendingInvitation` handle the others.
 */
export function useIncomingLinks(): { isRestored: boolean } {
  const { t } = useTranslation('auth');
  const { showToast } = useToast();
  const store = useAppStore();
  const services = useServices();
  const account = useAccount();
  const isSessionKnown = useSessionStatus() !== 'loading';
  const { isRestored, signInLink, invitationLink } = useAppSelector(state => state.links);

  useEffect(() => startLinkHandling(store, services), [store, services]);

  useEffect(() => {
    if (isSessionKnown && invitationLink?.joinCode === null) {
      showToast({ message: t('links.malformedInvitation'), tone: 'error' });
      store.dispatch(invitationLinkCleared());
    }
  }, [isSessionKnown, invitationLink, showToast, store, t]);

  useEffect(() => {
    if (isSessionKnown && account && signInLink) {
      showToast({ message: t('links.alreadySignedIn', { email: account.email }), tone: 'info' });
      store.dispatch(signInLinkCleared());
    }
  }, [isSessionKnown, account, signInLink, showToast, store, t]);

  return { isRestored };
}
