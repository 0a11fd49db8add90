import { getSettlementId } from '../../../domain/protocol/commands';
import { buildBillData, buildTripData } from '../../../test/support/builders';
import {
  buildClaimCommand,
  buildCreateBillCommand,
  buildRenameBillCommand,
} from '../../../test/support/commands';
import { openOfflineStore } from '../../../test/support/offlineStore';
import { selectBillData } from '../selectors/tripSelectors';
import { commandRejected } from '../slices/outboxSlice';
import { retryCommand, submitCommand } from './outboxThunks';

const tripId = 'trip-1';
const LINE = { tripId, billId: 'bill-1', lineId: 'line-1' };

const claim = buildClaimCommand(LINE, 'alex');
const scannedBill = buildCreateBillCommand(tripId, 'alex');
scannedBill.content.bill.scanId = 'scan-1';
const payment = {
  type: 'recordPayment',
  tripId,
  transfer: { fromMemberId: 'alex', toMemberId: 'mia', amount: 500 },
  priorPaymentCount: 0,
  rateDatesByBillId: {},
};

async function openTrip() {
  const { store, receiveTrip, receiveChanges } = await openOfflineStore();
  const billData = buildBillData({ lines: [{ qty: 2 }] });
  await receiveTrip(buildTripData({ bills: [billData] }));
  const getOutbox = () => store.getState().outbox;
  const getBill = () => selectBillData(store.getState(), tripId, 'bill-1');
  const queueCommand = command => store.dispatch(submitCommand(command));
  return {
    getOutbox,
    getBill,
    queueCommand,
    listStatuses: () => getOutbox().map(entry => entry.status),
    renameBill: merchant => queueCommand(buildRenameBillCommand(tripId, getBill(), merchant)),
    receiveRename: merchant =>
      receiveChanges({ bills: [{ ...billData.bill, merchant, revision: 2 }] }),
    rejectFirstEntry: (code = 'unknown') =>
      store.dispatch(commandRejected({ entry: getOutbox()[0], error: { code } })),
    retryEntry: index => store.dispatch(retryCommand(getOutbox()[index].id)),
  };
}

test.each([scannedBill, payment])('$type is queued with the home currency', async command => {
  const { queueCommand, getOutbox } = await openTrip();

  queueCommand(command);

  expect(getOutbox()[0].command.homeCurrency).toBe('EUR');
});

describe.each([
  ['removing a claim', claim, { type: 'removeOwnClaim', ...LINE, claimId: claim.claims[0].id }],
  ['deleting a bill', scannedBill, { type: 'deleteBill', tripId, billId: scannedBill.billId }],
  [
    'resolving the scan of a bill',
    scannedBill,
    { type: 'resolveScanDraft', scanId: 'scan-1', resolution: 'saved' },
  ],
  [
    'undoing a payment',
    payment,
    { type: 'undoPayment', tripId, settlementId: getSettlementId(payment) },
  ],
])('%s whose creation is rejected', (_name, creation, dependent) => {
  async function rejectCreation() {
    const trip = await openTrip();
    trip.queueCommand(creation);
    trip.queueCommand(dependent);
    trip.rejectFirstEntry();
    return trip;
  }

  test('is rejected with it', async () => {
    const { listStatuses } = await rejectCreation();

    expect(listStatuses()).toEqual(['rejected', 'rejected']);
  });

  test('is retried with it', async () => {
    const { listStatuses, retryEntry } = await rejectCreation();

    retryEntry(0);

    expect(listStatuses()).toEqual(['pending', 'pending']);
  });
});

test('a rejected claim leaves another claim on its line pending', async () => {
  const { queueCommand, rejectFirstEntry, listStatuses } = await openTrip();
  queueCommand(claim);
  queueCommand(buildClaimCommand(LINE, 'alex'));

  rejectFirstEntry();

  expect(listStatuses()).toEqual(['rejected', 'pending']);
});

test.each([
  [0, 'unknown', 'By Mia'],
  [1, 'unknown', 'By Mia'],
  [0, 'revisionConflict', 'Second'],
  [1, 'revisionConflict', 'Second'],
])("retrying edit %i after %s and Mia's edit gives %p", async (index, code, expected) => {
  const { renameBill, receiveRename, rejectFirstEntry, retryEntry, getBill } = await openTrip();
  renameBill('First');
  renameBill('Second');
  rejectFirstEntry(code);
  await receiveRename('By Mia');

  retryEntry(index);

  expect(getBill().bill.merchant).toBe(expected);
});
