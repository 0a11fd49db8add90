import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../domain/documents/trip';
import { formatInvitationLink } from '../../../domain/trips/joinCode';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

export function useInvitation({ name: tripName, joinCode }: Trip) {
  const { t } = useTranslation('trips');
  const { showToast, showError } = useToast();
  const { clipboard, settings, shareSheet } = useServices();
  const link = formatInvitationLink(settings.linkOrigin, joinCode);

  function copyText(text: string, message: string): Promise<void> {
    return clipboard.writeText(text).then(() => showToast({ message }), showError);
  }

  return {
    link,
    copyCode: () => copyText(joinCode, t('invite.codeCopied')),
    copyLink: () => copyText(link, t('invite.linkCopied')),
    // The link is last and on its own line, so that no messenger takes punctuation into it.
    shareInvitation: () =>
      shareSheet
        .shareText(`${t('invite.sharedMessage', { tripName, joinCode })}\n${link}`)
        .catch(showError),
  };
}
