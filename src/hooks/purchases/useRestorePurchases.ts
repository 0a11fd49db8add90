import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectPurchaseIntents } from '../../store/purchases/purchaseIntents';
import { type RestoreResult, restorePurchases } from '../../store/purchases/restorePurchases';
import { useAppStore } from '../useAppStore';
import { useToast } from '../useToast';

export function useRestorePurchases() {
  const { t } = useTranslation('purchases');
  const store = useAppStore();
  const { showToast, showError } = useToast();
  const [isRestoring, setIsRestoring] = useState(false);

  function showResults(results: RestoreResult[]): void {
    const error = results.find(result => result.error)?.error;
    const restoredCount = results.filter(
      ({ outcome }) => outcome && outcome !== 'pending' && outcome !== 'refunded',
    ).length;
    if (error) {
      showError(error);
    } else if (restoredCount > 0) {
      showToast({ message: t('restore.restored', { count: restoredCount }) });
    } else {
      const intents = selectPurchaseIntents(store.getState());
      const isPending = intents.some(intent => intent.status === 'pending');
      showToast({ message: t(isPending ? 'restore.pending' : 'restore.nothing'), tone: 'info' });
    }
  }

  async function startRestore(): Promise<void> {
    setIsRestoring(true);
    await store.dispatch(restorePurchases()).then(showResults, showError);
    setIsRestoring(false);
  }

  return { isRestoring, startRestore };
}
