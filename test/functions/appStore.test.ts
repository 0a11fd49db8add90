import { randomUUID } from 'node:crypto';
import { createAppStoreVerifier } from '../../functions/src/purchases/appStoreVerifier';
import { handleAppStoreNotification } from '../../functions/src/purchases/refundFeeds';
import { createAppStoreSigner } from './support/appStoreSigner';
import { readTrip, readUser } from './support/documents';
import { createServer, getErrorCode } from './support/server';
import { createTrip } from './support/trips';

jest.mock('firebase-functions/logger');

const APP = { bundleId: 'com.tabaway', appAppleId: 1234 };

const signer = createAppStoreSigner();
const untrustedSigner = createAppStoreSigner();
const verifier = createAppStoreVerifier({
  ...APP,
  rootCertificates: [signer.rootCertificate],
  enableOnlineChecks: false,
});
const storeVerifiers = new Map([['appStore', async () => verifier]]);
const { callFunction } = createServer({ storeVerifiers });

let tripId, alex;
let transaction;

beforeEach(async () => {
  ({ tripId, alex } = await createTrip());
  transaction = {
    transactionId: randomUUID(),
    bundleId: APP.bundleId,
    productId: 'trip_pass',
    quantity: 1,
    type: 'Consumable',
    appAccountToken: (await readUser(alex)).storeAccountToken.toUpperCase(),
    environment: 'Production',
    signedDate: Date.now(),
  };
});

function verifyToken(token) {
  return callFunction(alex, 'verifyPurchase', {
    receipt: { store: 'appStore', product: 'tripPass', token },
    tripId,
  });
}

async function isPassActive() {
  return (await readTrip(tripId)).passActive;
}

describe('a signed transaction', () => {
  test('activates the pass', async () => {
    expect(await verifyToken(signer.signPayload(transaction))).toEqual({
      outcome: 'passActivated',
    });
  });

  test('is redeemed once, even if it is signed again', async () => {
    await verifyToken(signer.signPayload(transaction));
    const token = signer.signPayload({ ...transaction, signedDate: transaction.signedDate + 1 });
    expect(await verifyToken(token)).toEqual({ outcome: 'alreadyRedeemed' });
  });

  test('grants nothing if it is revoked', async () => {
    const token = signer.signPayload({ ...transaction, revocationDate: Date.now() });
    expect(await verifyToken(token)).toEqual({ outcome: 'refunded' });
    expect(await isPassActive()).toBe(false);
  });

  test.each([
    [{ bundleId: 'com.other' }, 'storeReceiptInvalid'],
    [{ productId: 'scans_10' }, 'storeReceiptInvalid'],
    [{ quantity: 2 }, 'storeReceiptInvalid'],
    [{ environment: 'Sandbox' }, 'storeReceiptInvalid'],
    [{ environment: 'Xcode' }, 'storeReceiptInvalid'],
    [{ environment: 'LocalTesting' }, 'storeReceiptInvalid'],
    [{ appAccountToken: '00000000-0000-4000-8000-000000000000' }, 'storeAccountMismatch'],
    [{ appAccountToken: undefined }, 'storeAccountMismatch'],
  ])('with %p is refused as %s', async (changes, errorCode) => {
    expect(
      await getErrorCode(verifyToken(signer.signPayload({ ...transaction, ...changes }))),
    ).toBe(errorCode);
  });

  test('is refused from an untrusted root', async () => {
    expect(await getErrorCode(verifyToken(untrustedSigner.signPayload(transaction)))).toBe(
      'storeReceiptInvalid',
    );
  });

  test('is refused with the signature of another payload', async () => {
    const [header, payload] = signer.signPayload(transaction).split('.');
    const [, , signature] = signer
      .signPayload({ ...transaction, productId: 'scans_10' })
      .split('.');
    expect(await getErrorCode(verifyToken([header, payload, signature].join('.')))).toBe(
      'storeReceiptInvalid',
    );
  });

  test('is refused as plain JSON', async () => {
    expect(await getErrorCode(verifyToken(JSON.stringify(transaction)))).toBe(
      'storeReceiptInvalid',
    );
  });
});

describe('a notification', () => {
  beforeEach(() => verifyToken(signer.signPayload(transaction)));

  function sendNotification(notificationType, { signPayload } = signer) {
    const data = {
      ...APP,
      environment: 'Production',
      signedTransactionInfo: signPayload(transaction),
    };
    const signedPayload = signPayload({ notificationType, data, signedDate: Date.now() });
    return handleAppStoreNotification({ signedPayload }, storeVerifiers);
  }

  test('of a refund ends the pass', async () => {
    expect(await sendNotification('REFUND')).toBe(200);
    expect(await isPassActive()).toBe(false);
  });

  test('of a reversed refund restores the pass', async () => {
    await sendNotification('REFUND');
    await sendNotification('REFUND_REVERSED');
    expect(await isPassActive()).toBe(true);
  });

  test('of another type is acknowledged and changes nothing', async () => {
    expect(await sendNotification('CONSUMPTION_REQUEST')).toBe(200);
    expect(await isPassActive()).toBe(true);
  });

  test('from an untrusted root is refused', async () => {
    expect(await sendNotification('REFUND', untrustedSigner)).toBe(400);
    expect(await isPassActive()).toBe(true);
  });

  test('without a signed payload is refused', async () => {
    expect(await handleAppStoreNotification({}, storeVerifiers)).toBe(400);
  });
});
