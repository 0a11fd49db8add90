import { useTranslation } from 'react-i18next';
import type { PurchaseAttempt } from '../../hooks/purchases/usePurchaseActions';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { Order } from '../../types/purchases';
import { Banner } from '../common/Banner';

/** The result of `attempt`, if it was for `order` and the card does not show it otherwise. */
export function AttemptNotice({
  order,
  attempt,
}: {
  order: Order;
  attempt: PurchaseAttempt | null;
}) {
  const { t } = useTranslation('purchases');
  const getErrorMessage = useErrorMessage();
  if (attempt?.product !== order.product || attempt.tripId !== order.tripId) {
    return null;
  }

  switch (attempt.status) {
    case 'failed':
      return attempt.error.code === 'passAlreadyActive' ? null : (
        <Banner tone="error" title={t('attempt.failed')} message={getErrorMessage(attempt.error)} />
      );
    case 'cancelled':
    case 'refunded':
    case 'passCredited':
      return (
        <Banner
          tone="info"
          title={t(`attempt.${attempt.status}.title`)}
          message={t(`attempt.${attempt.status}.message`)}
        />
      );
    default:
      return null;
  }
}
