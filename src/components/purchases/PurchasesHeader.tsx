import { useTranslation } from 'react-i18next';
import { useRestorePurchases } from '../../hooks/purchases/useRestorePurchases';
import type { StoreStatus } from '../../hooks/purchases/useStorePrices';
import { useUser } from '../../hooks/useSession';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { HeroHeader } from '../common/HeroHeader';

interface PurchasesHeaderProps {
  storeStatus: StoreStatus;
  isPassActive: boolean;
}

export function PurchasesHeader({ storeStatus, isPassActive }: PurchasesHeaderProps) {
  const { t } = useTranslation('purchases');
  const user = useUser();
  const { isRestoring, startRestore } = useRestorePurchases();

  return (
    <HeroHeader
      backButton="close"
      trailing={
        storeStatus !== 'unsupported' && (
          <Button
            label={t('restore.action')}
            variant="translucent"
            size="small"
            loading={isRestoring}
            disabled={storeStatus === 'offline'}
            onPress={startRestore}
          />
        )
      }
    >
      <AppText role="heading" variant="title" color="onDark">
        {t(isPassActive ? 'titleWithPass' : 'title')}
      </AppText>
      <AppText aria-live="polite" color="onDarkSecondary" maxFontSizeMultiplier={1.5}>
        {t('scansLeft.both', {
          freeScans: t('scansLeft.free', { count: user?.freeScansLeft ?? 0 }),
          packScans: t('scansLeft.pack', { count: user?.packScansLeft ?? 0 }),
        })}
      </AppText>
    </HeroHeader>
  );
}
