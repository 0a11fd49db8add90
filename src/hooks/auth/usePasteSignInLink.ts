import { useTranslation } from 'react-i18next';
import { findSignInLink } from '../../services/incomingLinks';
import { linkReceived } from '../../store/slices/linksSlice';
import { useAppDispatch } from '../useAppStore';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** For a mail app that opens the link in a browser instead of Tabaway. */
export function usePasteSignInLink(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const { showToast } = useToast();
  const { clipboard, firebase } = useServices();
  const dispatch = useAppDispatch();

  return async () => {
    const link = findSignInLink(firebase.auth, await clipboard.readText().catch(() => ''));
    if (link) {
      dispatch(linkReceived(link));
    } else {
      showToast({ message: t('links.nothingToPaste'), tone: 'info' });
    }
  };
}
