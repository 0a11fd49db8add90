import { onRequest } from 'firebase-functions/https';
import * as v from 'valibot';
import { productSchema } from '../../domain/documents/purchase';
import { AppError } from '../../domain/protocol/errors';
import { applyRefund } from '../../functions/src/purchases/refunds';
import type { StoreVerifier } from '../../functions/src/purchases/storeVerifier';

export const LOCAL_STORE = 'local';

const refundRequestSchema = v.object({ transactionId: v.pipe(v.string(), v.nonEmpty()) });

const tokenSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    ...refundRequestSchema.entries,
    product: productSchema,
    storeAccountToken: v.string(),
    state: v.picklist(['purchased', 'pending']),
  }),
);

/** Accepts the unsigned JSON tokens of the local Billing. */
export const localStoreVerifier: StoreVerifier = {
  async verifyReceipt({ product, token }) {
    const result = v.safeParse(tokenSchema, token);
    if (!result.success || result.output.product !== product) {
      throw new AppError('storeReceiptInvalid', `token is not a local transaction of ${product}`);
    }
    return result.output;
  },
};

/** POST {transactionId} refunds a local purchase as a store's notification would. */
export const devRefund = onRequest({ cors: true }, async (request, response) => {
  if (request.method !== 'POST' || !v.is(refundRequestSchema, request.body)) {
    response.sendStatus(400);
    return;
  }
  await applyRefund(LOCAL_STORE, request.body.transactionId);
  response.sendStatus(204);
});
