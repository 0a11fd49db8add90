import type { Product, StoreReceipt } from '../../domain/documents/purchase';
import { AppError } from '../../domain/protocol/errors';
import { createId } from '../../src/services/createId';
import type { Billing, BillingFactory, StoreProduct } from '../../src/types/billing';
import type { KeyValueStorage } from '../../src/types/device';
import { type EmulatorAddress, getFunctionUrl } from './emulatorAddress';

const TRANSACTIONS_KEY = 'localAppStore.transactions';

const STORE_PRODUCTS: StoreProduct[] = [
  { product: 'tripPass', displayPrice: '4.99 EUR' },
  { product: 'scans10', displayPrice: '1.99 EUR' },
];

export interface AppStoreSettings {
  purchaseOutcome: 'purchased' | 'failed' | 'cancelled' | 'pending';
  isStoreUnavailable: boolean;
}

export const DEFAULT_APP_STORE_SETTINGS: AppStoreSettings = {
  purchaseOutcome: 'purchased',
  isStoreUnavailable: false,
};

export interface LocalTransaction {
  transactionId: string;
  product: Product;
  storeAccountToken: string;
  state: 'pending' | 'purchased' | 'refunded';
  isFinished: boolean;
}

/** A simulated app store. `createBilling` is the app's side; the rest is the store's. */
export interface LocalAppStore {
  createBilling: BillingFactory;
  /** Oldest first. */
  listTransactions(): Promise<LocalTransaction[]>;
  approveTransaction(transactionId: string): Promise<void>;
  refundTransaction(transactionId: string): Promise<void>;
}

interface LocalAppStoreOptions {
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>;
  address: EmulatorAddress;
  getSettings?: () => AppStoreSettings;
}

export function createLocalReceipt({
  transactionId,
  product,
  storeAccountToken,
  state,
}: Omit<LocalTransaction, 'isFinished'>): StoreReceipt {
  const token = JSON.stringify({ transactionId, product, storeAccountToken, state });
  return { store: 'local', product, token };
}

export function createLocalAppStore({
  storage,
  address,
  getSettings = () => DEFAULT_APP_STORE_SETTINGS,
}: LocalAppStoreOptions): LocalAppStore {
  // Read once, so that concurrent changes apply to the same array.
  const loadedTransactions = storage
    .getItem(TRANSACTIONS_KEY)
    .then(json => JSON.parse(json ?? '[]') as LocalTransaction[]);

  async function listTransactions(): Promise<LocalTransaction[]> {
    return (await loadedTransactions).map(transaction => ({ ...transaction }));
  }

  async function addTransaction(transaction: LocalTransaction): Promise<void> {
    const transactions = await loadedTransactions;
    transactions.push(transaction);
    await storage.setItem(TRANSACTIONS_KEY, JSON.stringify(transactions));
  }

  async function updateTransaction(
    transactionId: string,
    changes: Partial<LocalTransaction>,
  ): Promise<void> {
    const transactions = await loadedTransactions;
    const transaction = transactions.find(candidate => candidate.transactionId === transactionId);
    if (!transaction) {
      throw new Error(`Unknown transactionId ${transactionId}`);
    }
    Object.assign(transaction, changes);
    await storage.setItem(TRANSACTIONS_KEY, JSON.stringify(transactions));
  }

  function assertStoreAvailable(): void {
    if (getSettings().isStoreUnavailable) {
      throw new AppError('purchasesUnavailable', 'isStoreUnavailable is set');
    }
  }

  function createBilling(storeAccountToken: string): Billing {
    return {
      async getProducts() {
        assertStoreAvailable();
        return STORE_PRODUCTS;
      },

      async buy(product) {
        assertStoreAvailable();
        const status = getSettings().purchaseOutcome;
        if (status === 'failed' || status === 'cancelled') {
          return { status };
        }
        const transaction: LocalTransaction = {
          transactionId: `local-${createId()}`,
          product,
          storeAccountToken,
          state: status,
          isFinished: false,
        };
        await addTransaction(transaction);
        return status === 'pending'
          ? { status }
          : { status, receipt: createLocalReceipt(transaction) };
      },

      async restore() {
        assertStoreAvailable();
        return (await listTransactions())
          .filter(transaction => transaction.storeAccountToken === storeAccountToken)
          .filter(transaction => transaction.state === 'purchased' && !transaction.isFinished)
          .map(createLocalReceipt);
      },

      async finish(receipt) {
        const { transactionId } = JSON.parse(receipt.token) as LocalTransaction;
        await updateTransaction(transactionId, { isFinished: true });
      },
    };
  }

  return {
    createBilling,
    listTransactions,
    approveTransaction: transactionId => updateTransaction(transactionId, { state: 'purchased' }),

    async refundTransaction(transactionId) {
      const response = await fetch(getFunctionUrl(address, 'devRefund'), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ transactionId }),
      });
      if (!response.ok) {
        throw new Error(`devRefund returned status ${response.status} for ${transactionId}`);
      }
      await updateTransaction(transactionId, { state: 'refunded' });
    },
  };
}
