import { useTranslation } from 'react-i18next';
import type { BillDetailsState } from '../../hooks/editor/useBillDetails';
import { useIsOnline } from '../../hooks/useSession';
import { Banner } from '../common/Banner';

export function MissingRateBanner({ details }: { details: BillDetailsState }) {
  const { t } = useTranslation('editor');
  const isOnline = useIsOnline();
  if (!details.isRateMissing) {
    return null;
  }
  return (
    <Banner
      tone="attention"
      title={t('rate.missingTitle', { currency: details.values.currency })}
      message={t(isOnline ? 'rate.missingMessage' : 'rate.missingOfflineMessage')}
      actions={[{ label: t('cardCharge.enter'), onPress: () => details.openSheet('cardCharge') }]}
    />
  );
}
