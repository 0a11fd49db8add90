import { GrpcStatus } from 'firebase-admin/firestore';
import { requestSchemas } from '../../domain/protocol/callables';
import { serverCommandSchema } from '../../domain/protocol/commands';
import { buildBill } from '../support/builders';
import { callFunction, firestore, getErrorCode } from './support/server';
import {
  buildPayment,
  createTrip,
  createUser,
  manageTrip,
  sendCommand,
  uploadScan,
} from './support/trips';

const CALLABLE_NAMES = Object.keys(requestSchemas);

let trip;
const nonMembers = {};

function listVariantTypes(variantSchema) {
  return variantSchema.options.map(option => option.entries.type.literal);
}

beforeAll(async () => {
  trip = await createTrip('Jo');
  await manageTrip(trip.jo, trip.tripId, { type: 'leaveTrip' });
  nonMembers.outsider = await createUser();
  nonMembers.formerMember = trip.jo;
});

test.each(CALLABLE_NAMES)('%s refuses a signed-out caller', async name => {
  expect(await getErrorCode(callFunction(null, name, {}))).toBe('unauthenticated');
});

describe.each([null, 'text'])('a request of %p', data => {
  test.each(CALLABLE_NAMES)('is refused by %s', async name => {
    expect(await getErrorCode(callFunction(trip.alex, name, data))).toBe('invalidRequest');
  });
});

test.each([
  ['createProfile', 'a blank name', { displayName: '  ', language: 'en' }],
  ['createTrip', 'a path as its id', { tripId: 'a/members/b', name: 'Alps', homeCurrency: 'EUR' }],
  ['createTrip', 'an oversized name', { tripId: 'a', name: 'x'.repeat(61), homeCurrency: 'EUR' }],
  ['createTrip', 'an unknown currency', { tripId: 'a', name: 'Alps', homeCurrency: 'EUX' }],
  ['previewInvitation', 'a numeric code', { joinCode: 234567 }],
  ['joinTrip', 'a missing field', { joinCode: 'ABC234' }],
  ['manageTrip', 'an unknown action', { tripId: 'a', action: { type: 'activatePass' } }],
  [
    'applyCommand',
    'a direct command',
    { commandId: 'a', command: { type: 'updateProfile', changes: {} } },
  ],
  [
    'applyCommand',
    'a negative payment',
    { commandId: 'a', command: buildPayment('a', 'b', 'c', -1) },
  ],
  ['readReceipt', 'no pages', { scanId: 'a', tripId: 'a', targetLanguage: 'en', pages: [] }],
  [
    'translateBills',
    'a field path as its language',
    { tripId: 'a', billIds: [], targetLanguage: 'en.x' },
  ],
  ['getRates', 'an impossible day', { queries: [{ currency: 'CHF', date: '2026-02-30' }] }],
  [
    'verifyPurchase',
    'an unknown product',
    { receipt: { store: 'local', product: 'gold', token: 'x' }, tripId: null },
  ],
  ['redeemPassCredit', 'no trip', { tripId: null }],
])('%s refuses %s', async (name, _description, data) => {
  expect(await getErrorCode(callFunction(trip.alex, name, data))).toBe('invalidRequest');
});

describe.each(['outsider', 'formerMember'])('the role %s', role => {
  const tripCommandTypes = listVariantTypes(serverCommandSchema).filter(
    type => type !== 'resolveScanDraft',
  );

  // Each request holds the fields of every variant; the schema drops those that it does not name.
  test.each(tripCommandTypes)('cannot send the command %s', async type => {
    const command = {
      ...buildPayment(trip.tripId, trip.jo.memberId, trip.alex.memberId),
      type,
      memberId: 'sam',
      name: 'Sam',
      billId: 'bill-1',
      lineId: 'line-1',
      claimId: 'claim-1',
      settlementId: 'settlement-1',
      baseRevision: 1,
      content: { bill: buildBill(), lines: [], shares: [] },
      unclaimedSharedBy: [],
    };
    expect(await getErrorCode(sendCommand(nonMembers[role], command))).toBe('notMember');
  });

  test.each(listVariantTypes(requestSchemas.manageTrip.entries.action))(
    'cannot take the action %s',
    async type => {
      const action = { type, memberId: trip.alex.memberId, name: 'Sam', homeCurrency: 'CHF' };
      expect(await getErrorCode(manageTrip(nonMembers[role], trip.tripId, action))).toBe(
        'notMember',
      );
    },
  );

  test.each(['readReceipt', 'translateBills', 'redeemPassCredit'])('cannot call %s', async name => {
    const request = { ...(await uploadScan(trip.tripId)), billIds: ['bill-1'] };
    expect(await getErrorCode(callFunction(nonMembers[role], name, request))).toBe('notMember');
  });

  test('cannot overwrite the trip with createTrip', async () => {
    const request = { tripId: trip.tripId, name: 'Mine', homeCurrency: 'EUR' };
    expect(await getErrorCode(callFunction(nonMembers[role], 'createTrip', request))).toBe(
      'permissionDenied',
    );
  });
});

describe('a Firestore error', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['ABORTED', 'unavailable'],
    ['DEADLINE_EXCEEDED', 'unavailable'],
    ['RESOURCE_EXHAUSTED', 'unavailable'],
    ['UNAVAILABLE', 'unavailable'],
    ['FAILED_PRECONDITION', 'unknown'],
  ])('with the status %s is sent as %s', async (status, expectedCode) => {
    const error = Object.assign(new Error(status), { code: GrpcStatus[status] });
    jest.spyOn(firestore, 'runTransaction').mockRejectedValueOnce(error);
    const command = { type: 'deleteBill', tripId: trip.tripId, billId: 'bill-1' };
    expect(await getErrorCode(sendCommand(trip.alex, command))).toBe(expectedCode);
  });
});
