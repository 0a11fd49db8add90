import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { useScanAllowance } from '../../hooks/scan/useScanAllowance';
import { useIsOnline, useUser } from '../../hooks/useSession';
import type { Order } from '../../types/purchases';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { AttemptNotice } from './AttemptNotice';
import { BuyButton, type ProductCardProps } from './BuyButton';

/** Says who bought the pass of `tripId`, or offers it: from a credit if there is one. */
export function PassAction({ tripId, prices, actions }: ProductCardProps & { tripId: string }) {
  const { t } = useTranslation('purchases');
  const allowance = useScanAllowance(tripId);
  const isOnline = useIsOnline();
  const hasCredit = (useUser()?.passCreditsLeft ?? 0) > 0;
  const order: Order = { product: 'tripPass', tripId };
  const notice = <AttemptNotice order={order} attempt={actions.attempt} />;

  if (allowance?.source === 'pass') {
    return (
      <>
        <Banner
          tone="success"
          title={t(`tripPass.active.${allowance.buyer}`, { name: allowance.buyerName })}
          message={t('tripPass.active.message')}
        />
        {notice}
      </>
    );
  }
  return (
    <>
      {notice}
      {hasCredit ? (
        <Button
          label={t('credits.use')}
          icon={Ticket}
          variant="accent"
          loading={actions.isBusy}
          disabled={!isOnline}
          onPress={() => actions.redeemPassCredit(tripId)}
        />
      ) : (
        <BuyButton order={order} prices={prices} actions={actions} />
      )}
    </>
  );
}
