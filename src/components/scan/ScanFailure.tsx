import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import type { ErrorInfo } from '../../../domain/protocol/errors';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useSession';
import { Banner } from '../common/Banner';

/** Says why the pages are not read. Renders nothing when they can be. */
export function ScanFailure({ error }: { error: ErrorInfo | null }) {
  const { t } = useTranslation(['scan', 'errors']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Banner
        tone="attention"
        icon={CloudOff}
        title={t('offline.title')}
        message={t('offline.pagesKept')}
      />
    );
  }
  if (!error || error.code === 'offline') {
    return null;
  }
  if (error.code === 'noScansLeft') {
    return <Banner tone="attention" title={t('failure.noScans')} message={t('failure.getScans')} />;
  }

  function describeFailure({ code }: ErrorInfo): string {
    switch (code) {
      case 'readingFailed':
        return t('failure.nothingUsed');
      // Without an answer, the phone cannot know whether the server charged the scan.
      case 'unavailable':
        return t('failure.interrupted');
      default:
        return t('failure.reasonAndNothingUsed', { reason: getErrorMessage(error) });
    }
  }
  return <Banner tone="error" title={t('errors:readingFailed')} message={describeFailure(error)} />;
}
