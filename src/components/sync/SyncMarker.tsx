import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useSession';
import type { SyncStatus } from '../../types/outbox';
import { IconText } from '../common/IconText';

export function SyncMarker({ status }: { status: SyncStatus }) {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  if (status === 'synced') {
    return null;
  }
  if (status === 'pending' && isOnline) {
    return <IconText icon={CloudUpload} text={t('syncing')} />;
  }
  const color = status === 'rejected' ? 'negative' : 'attention';
  return <IconText icon={CloudOff} text={t('notSynced')} color={color} />;
}
