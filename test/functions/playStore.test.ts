import { randomUUID } from 'node:crypto';
import { androidpublisher } from '@googleapis/androidpublisher';
import { createPlayStoreVerifier } from '../../functions/src/purchases/playStoreVerifier';
import { listPurchases, readUser } from './support/documents';
import { startPlayServer } from './support/playServer';
import { createServer, getErrorCode } from './support/server';
import { createUser } from './support/trips';

jest.mock('firebase-functions/logger');

const PACKAGE_NAME = 'com.tabaway';
const CANCELLED_STATE = 1;
const PENDING_STATE = 2;

let playServer, server;
let user, token, purchase;

beforeAll(async () => {
  playServer = await startPlayServer(PACKAGE_NAME);
  // The client's default fetch is an ES module, which Jest cannot import.
  const client = androidpublisher({
    version: 'v3',
    rootUrl: playServer.rootUrl,
    fetchImplementation: fetch,
    retry: false,
  });
  const verifier = createPlayStoreVerifier(PACKAGE_NAME, client);
  server = createServer({ storeVerifiers: new Map([['playStore', async () => verifier]]) });
});
afterAll(() => playServer.close());

beforeEach(async () => {
  user = await createUser();
  token = `${randomUUID()}.${'x'.repeat(200)}`;
  purchase = {
    productId: 'scans_10',
    purchaseState: 0,
    acknowledgementState: 0,
    obfuscatedExternalAccountId: (await readUser(user)).storeAccountToken,
  };
  playServer.purchasesByToken.set(token, purchase);
  playServer.failures.clear();
});

async function verifyToken(product = 'scans10') {
  const receipt = { store: 'playStore', product, token };
  return (await server.callFunction(user, 'verifyPurchase', { receipt, tripId: null })).outcome;
}

async function readPackScanCount() {
  return (await readUser(user)).packScansLeft;
}

test('a purchase adds ten scans and is acknowledged', async () => {
  await verifyToken();
  expect(await readPackScanCount()).toBe(10);
  expect(purchase.acknowledgementState).toBe(1);
});

test('a failed acknowledgement does not fail the purchase', async () => {
  playServer.failures.set('acknowledge', 503);
  expect(await verifyToken()).toBe('scansAdded');
});

test('a token is redeemed once', async () => {
  await verifyToken();
  expect(await verifyToken()).toBe('alreadyRedeemed');
});

test('a pending purchase is neither granted nor acknowledged', async () => {
  purchase.purchaseState = PENDING_STATE;
  expect(await verifyToken()).toBe('pending');
  expect(await readPackScanCount()).toBe(0);
  expect(purchase.acknowledgementState).toBe(0);
});

test('a pending purchase that is cancelled is recorded as failed', async () => {
  purchase.purchaseState = PENDING_STATE;
  await verifyToken();
  purchase.purchaseState = CANCELLED_STATE;
  await verifyToken();
  expect(await listPurchases(user)).toMatchObject([{ status: 'failed' }]);
});

test('the token of a pack is refused as a pass', async () => {
  expect(await getErrorCode(verifyToken('tripPass'))).toBe('storeReceiptInvalid');
});

test.each([
  ['a test purchase', { purchaseType: 0 }, 'storeReceiptInvalid'],
  ['a quantity of two', { quantity: 2 }, 'storeReceiptInvalid'],
  ['another account’s purchase', { obfuscatedExternalAccountId: 'other' }, 'storeAccountMismatch'],
])('%s is refused', async (_name, changes, errorCode) => {
  Object.assign(purchase, changes);
  expect(await getErrorCode(verifyToken())).toBe(errorCode);
});

test.each([
  [503, 'unavailable'],
  [403, 'purchasesUnavailable'],
])('status %i gives %s and leaves the token redeemable', async (status, errorCode) => {
  playServer.failures.set('get', status);
  expect(await getErrorCode(verifyToken())).toBe(errorCode);
  playServer.failures.clear();
  expect(await verifyToken()).toBe('scansAdded');
});

test('the scheduled poll applies a refund from a later page', async () => {
  await verifyToken();
  playServer.voidedTokens.push('unknown-token', token);
  await server.functions.pollRefunds.run({});
  expect(await readPackScanCount()).toBe(0);
});
