import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/useSession';
import { AppText } from '../common/AppText';

export function PassCreditNote() {
  const { t } = useTranslation('purchases');
  const creditCount = useUser()?.passCreditsLeft ?? 0;
  return creditCount === 0 ? null : (
    <AppText variant="secondary" color="textSecondary" align="center">
      {t('credits.left', { count: creditCount })}
    </AppText>
  );
}
