import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PACK_SCAN_COUNT } from '../../../domain/limits';
import type { ErrorInfo } from '../../../domain/protocol/errors';
import { buyProduct } from '../../store/purchases/buyProduct';
import { redeemPassCredit } from '../../store/purchases/redeem';
import type { BuyOutcome, Order } from '../../types/purchases';
import { useAppDispatch } from '../useAppStore';
import { useReportUnexpectedError } from '../useReportUnexpectedError';
import { useToast } from '../useToast';

/** The latest purchase on this screen. */
export type PurchaseAttempt = Order &
  ({ status: 'running' | BuyOutcome } | { status: 'failed'; error: ErrorInfo });

export type PurchaseActions = ReturnType<typeof usePurchaseActions>;

export function usePurchaseActions() {
  const { t } = useTranslation('purchases');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const reportUnexpectedError = useReportUnexpectedError('purchase');
  const [attempt, setAttempt] = useState<PurchaseAttempt | null>(null);
  // Two taps can arrive before the render that disables the button.
  const isRunning = useRef(false);

  async function runAttempt(order: Order, start: () => Promise<BuyOutcome>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setAttempt({ ...order, status: 'running' });
    try {
      const status = await start();
      setAttempt({ ...order, status });
      if (status === 'passActivated' || status === 'scansAdded') {
        showToast({ message: t(`delivered.${status}`, { scanCount: PACK_SCAN_COUNT }) });
      }
    } catch (cause) {
      setAttempt({ ...order, status: 'failed', error: reportUnexpectedError(cause) });
    } finally {
      isRunning.current = false;
    }
  }

  return {
    attempt,
    isBusy: attempt?.status === 'running',
    buyProduct: (order: Order) => runAttempt(order, () => dispatch(buyProduct(order))),
    redeemPassCredit: (tripId: string) =>
      runAttempt({ product: 'tripPass', tripId }, () => dispatch(redeemPassCredit(tripId))),
  };
}
