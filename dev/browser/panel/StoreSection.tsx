import { useCallback } from 'react';
import type { Product } from '../../../domain/documents/purchase';
import type { AppStoreSettings } from '../../standIns/localAppStore';
import { Section, SettingSwitch } from './controls';
import { getControls, type PanelPhone } from './phones';
import { usePolledList } from './usePolledList';

type PurchaseOutcome = AppStoreSettings['purchaseOutcome'];

const OUTCOME_LABELS: Record<PurchaseOutcome, string> = {
  purchased: 'Succeeds',
  failed: 'Fails',
  cancelled: 'Is cancelled',
  pending: 'Stays pending',
};

const PRODUCT_LABELS: Record<Product, string> = { tripPass: 'Trip Pass', scans10: '10 scans' };

export function StoreSection({ phone }: { phone: PanelPhone }) {
  const loadTransactions = useCallback(
    async () => (await getControls(phone.name)?.listPurchases()) ?? [],
    [phone.name],
  );
  const { items: transactions } = usePolledList(loadTransactions);

  return (
    <Section title="App store">
      <label className="row">
        <span>Next purchase</span>
        <select
          value={phone.state.settings.purchaseOutcome}
          onChange={event =>
            phone.updateSettings({ purchaseOutcome: event.target.value as PurchaseOutcome })
          }
        >
          {Object.entries(OUTCOME_LABELS).map(([outcome, label]) => (
            <option key={outcome} value={outcome}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <SettingSwitch phone={phone} setting="isStoreUnavailable" label="Store unavailable" />
      {transactions.map(({ transactionId, product, state }) => (
        <div key={transactionId} className="row">
          <span>
            {PRODUCT_LABELS[product]} · {state}
          </span>
          {state === 'pending' && (
            <button
              onClick={() => phone.runAction(controls => controls.approvePurchase(transactionId))}
            >
              Approve
            </button>
          )}
          {state === 'purchased' && (
            <button
              onClick={() => phone.runAction(controls => controls.refundPurchase(transactionId))}
            >
              Refund
            </button>
          )}
        </div>
      ))}
    </Section>
  );
}
