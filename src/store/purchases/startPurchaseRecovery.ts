import type { Unsubscribe } from '../../types/device';
import type { RootState } from '../createStore';
import { runWhile, type SyncContext } from '../sync/syncContext';
import { selectPurchaseIntents } from './purchaseIntents';
import { restorePurchases } from './restorePurchases';

/** `Billing` has no event for an approval, so the store is polled while a purchase is unfinished. */
export const POLL_INTERVAL_MS = 10_000;

function selectHasUnfinishedPurchase(state: RootState): boolean {
  return selectPurchaseIntents(state).some(intent => intent.status !== 'started');
}

/** Completes interrupted and approved purchases, once at the start and then while any is known. */
export function startPurchaseRecovery({ store, services }: SyncContext): Unsubscribe {
  let isRestoring = false;

  async function recoverPurchases(): Promise<void> {
    if (isRestoring) {
      return;
    }
    isRestoring = true;
    // An unavailable store keeps its receipts for the next run.
    await store.dispatch(restorePurchases()).catch(() => {});
    isRestoring = false;
  }

  function startPolling(): Unsubscribe {
    const timer = setInterval(recoverPurchases, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return runWhile(
    store,
    state => services.createBilling !== null && state.userData.user !== null,
    () => {
      recoverPurchases();
      return runWhile(store, selectHasUnfinishedPurchase, startPolling);
    },
  );
}
