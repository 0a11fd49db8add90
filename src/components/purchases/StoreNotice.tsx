import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import type { StorePrices } from '../../hooks/purchases/useStorePrices';
import { Banner } from '../common/Banner';

/** Says why nothing can be bought. Renders nothing when the store works. */
export function StoreNotice({ prices: { status, reloadPrices } }: { prices: StorePrices }) {
  const { t } = useTranslation(['purchases', 'common']);
  if (status === 'ready' || status === 'loading') {
    return null;
  }
  const retryAction = { label: t('common:actions.retry'), onPress: reloadPrices };
  return (
    <Banner
      tone="attention"
      icon={status === 'offline' ? CloudOff : undefined}
      title={t(`store.${status}.title`)}
      message={t(`store.${status}.message`)}
      actions={status === 'unavailable' ? [retryAction] : []}
    />
  );
}
