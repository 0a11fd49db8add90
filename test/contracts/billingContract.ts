import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { type Product, PRODUCTS, storeReceiptSchema } from '../../domain/documents/purchase';
import type { Billing, BuyResult } from '../../src/types/billing';

/** Connects the contract to one implementation and to its store's sandbox. */
export interface BillingHarness {
  /** Each call stands for a new launch of the app on the same phone. */
  launchBilling(storeAccountToken: string): Billing;
  setPurchaseOutcome(status: BuyResult['status']): void;
  approvePendingPurchases(): Promise<void>;
}

/** Defines the tests that every implementation of Billing must pass. */
export function describeBillingContract(name: string, createHarness: () => BillingHarness) {
  describe(`Billing contract: ${name}`, () => {
    let harness: BillingHarness;
    let storeAccountToken: string;
    let billing: Billing;

    beforeEach(() => {
      harness = createHarness();
      harness.setPurchaseOutcome('purchased');
      storeAccountToken = randomUUID();
      billing = harness.launchBilling(storeAccountToken);
    });

    async function buyProduct(product: Product) {
      const result = await billing.buy(product);
      if (result.status !== 'purchased') {
        throw new Error(`buy(${product}) returned status ${result.status}`);
      }
      return result.receipt;
    }

    test('lists every product with a price', async () => {
      const expectedProducts = PRODUCTS.map(product => ({
        product,
        displayPrice: expect.stringMatching(/\d/),
      }));
      expect(await billing.getProducts()).toEqual(expect.arrayContaining(expectedProducts));
    });

    test.each(PRODUCTS)('returns a valid receipt for %s', async product => {
      const receipt = v.parse(storeReceiptSchema, await buyProduct(product));
      expect(receipt.product).toBe(product);
    });

    test('restores an unfinished purchase after a restart', async () => {
      const receipt = await buyProduct('tripPass');
      expect(await harness.launchBilling(storeAccountToken).restore()).toEqual([receipt]);
    });

    test('stops restoring only the purchase that was finished', async () => {
      const finishedReceipt = await buyProduct('scans10');
      const unfinishedReceipt = await buyProduct('scans10');
      await billing.finish(finishedReceipt);
      expect(await harness.launchBilling(storeAccountToken).restore()).toEqual([unfinishedReceipt]);
    });

    test('accepts a second finish of the same receipt', async () => {
      const receipt = await buyProduct('scans10');
      await billing.finish(receipt);
      await expect(billing.finish(receipt)).resolves.toBeUndefined();
    });

    test("does not restore another account's purchase", async () => {
      await buyProduct('tripPass');
      expect(await harness.launchBilling(randomUUID()).restore()).toEqual([]);
    });

    test.each(['failed', 'cancelled', 'pending'] as const)(
      'has no receipt for a %s purchase',
      async status => {
        harness.setPurchaseOutcome(status);
        expect(await billing.buy('tripPass')).toEqual({ status });
        expect(await billing.restore()).toEqual([]);
      },
    );

    test('restores a pending purchase once it is approved', async () => {
      harness.setPurchaseOutcome('pending');
      await billing.buy('tripPass');
      await harness.approvePendingPurchases();
      expect(await billing.restore()).toEqual([expect.objectContaining({ product: 'tripPass' })]);
    });
  });
}
