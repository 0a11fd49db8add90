import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import type { PurchaseActions } from '../../hooks/purchases/usePurchaseActions';
import { useUnfinishedStatus } from '../../hooks/purchases/usePurchases';
import type { StorePrices } from '../../hooks/purchases/useStorePrices';
import { useConfirm } from '../../hooks/useConfirm';
import type { Order } from '../../types/purchases';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

export interface ProductCardProps {
  prices: StorePrices;
  actions: PurchaseActions;
}

/** Buys `order`. While a payment for it is unfinished, a banner takes the button's place. */
export function BuyButton({ order, prices, actions }: ProductCardProps & { order: Order }) {
  const { t } = useTranslation('purchases');
  const confirm = useConfirm();
  const unfinishedStatus = useUnfinishedStatus(order);
  const { product } = order;
  const price = prices.getPrice(product);
  const isRunning = actions.isBusy && actions.attempt?.product === product;
  const isLoading = isRunning || prices.status === 'loading';
  const isDisabled = price === undefined || actions.isBusy;

  // The stores do not report a declined approval, so a pending purchase must not block a new one.
  async function confirmSecondPurchase() {
    const isConfirmed = await confirm({
      title: t('buyAgain.title'),
      message: t(`buyAgain.${product}`),
      confirmLabel: t('buyAgain.action'),
    });
    if (isConfirmed) {
      actions.buyProduct(order);
    }
  }

  if (unfinishedStatus && !isRunning) {
    const buyAgainAction = {
      label: t('buyAgain.declined'),
      onPress: confirmSecondPurchase,
      disabled: isDisabled,
    };
    return (
      <Banner
        tone="attention"
        icon={Clock}
        title={t(`unfinished.${unfinishedStatus}.title`)}
        message={t(`unfinished.${unfinishedStatus}.message`)}
        actions={unfinishedStatus === 'pending' ? [buyAgainAction] : []}
      />
    );
  }
  return (
    <Button
      label={price === undefined ? t(`${product}.buy`) : t(`${product}.buyAtPrice`, { price })}
      variant={product === 'tripPass' ? 'accent' : 'outline'}
      loading={isLoading}
      disabled={isDisabled && !isLoading}
      onPress={() => actions.buyProduct(order)}
    />
  );
}
