import { describeBillingContract } from '../../test/contracts/billingContract';
import { emulatorAddress } from '../../test/support/emulators';
import { createLocalAppStore, DEFAULT_APP_STORE_SETTINGS } from './localAppStore';

describeBillingContract('local app store', () => {
  const settings = { ...DEFAULT_APP_STORE_SETTINGS };
  const entries = new Map();
  const storage = {
    getItem: async key => entries.get(key) ?? null,
    async setItem(key, value) {
      entries.set(key, value);
    },
  };
  let appStore;

  return {
    launchBilling(storeAccountToken) {
      appStore = createLocalAppStore({
        storage,
        address: emulatorAddress,
        getSettings: () => settings,
      });
      return appStore.createBilling(storeAccountToken);
    },
    setPurchaseOutcome(status) {
      settings.purchaseOutcome = status;
    },
    async approvePendingPurchases() {
      for (const { transactionId } of await appStore.listTransactions()) {
        await appStore.approveTransaction(transactionId);
      }
    },
  };
});
