import { replayClaims } from '../../../domain/claims/replayClaims';
import { buildBillData, buildClaim, buildTripData } from '../../../test/support/builders';
import {
  buildClaimCommand,
  buildCreateBillCommand,
  buildRenameBillCommand,
} from '../../../test/support/commands';
import { openOfflineStore } from '../../../test/support/offlineStore';
import { submitCommand } from '../outbox/outboxThunks';
import { commandRejected } from '../slices/outboxSlice';
import { selectBillData, selectTripData } from './tripSelectors';

const BILL = { tripId: 'trip-1', billId: 'bill-1' };
const LINE = { ...BILL, lineId: 'line-1' };

async function openTrip() {
  const { store, receiveTrip, receiveChanges } = await openOfflineStore();
  const bills = [
    buildBillData({ lines: [{ qty: 2 }] }),
    buildBillData({ bill: { id: 'bill-2' }, lines: [{ id: 'line-2' }] }),
  ];
  await receiveTrip(buildTripData({ bills }));
  return {
    store,
    receiveChanges,
    submit: command => store.dispatch(submitCommand(command)),
    getBill: (billId = 'bill-1') => selectBillData(store.getState(), 'trip-1', billId),
  };
}

test('shows a queued bill', async () => {
  const { submit, getBill } = await openTrip();
  const command = buildCreateBillCommand('trip-1', 'alex', [1, 2]);

  submit(command);

  expect(getBill(command.billId).lines.map(line => line.qty)).toEqual([1, 2]);
});

test('shows a claim once while it is both queued and received', async () => {
  const { submit, getBill, receiveChanges } = await openTrip();
  const command = buildClaimCommand(LINE, 'alex');
  const serverClaim = buildClaim(command.claims[0]);

  submit(command);
  await receiveChanges({ claims: [serverClaim] });

  expect(getBill().claims).toEqual([serverClaim]);
});

test("orders a queued claim after the server's claims when the phone's clock is behind", async () => {
  const { submit, getBill, receiveChanges } = await openTrip();
  const at = Date.now() + 3_600_000;
  await receiveChanges({ claims: ['mia', 'sam'].map(memberId => buildClaim({ memberId, at })) });

  submit(buildClaimCommand(LINE, 'alex'));

  const { countedClaims } = replayClaims(getBill().lines[0], getBill().claims);
  expect(countedClaims.map(claim => claim.memberId).sort()).toEqual(['mia', 'sam']);
});

test('leaves a rejected command out', async () => {
  const { store, submit, getBill } = await openTrip();
  submit(buildClaimCommand(LINE, 'alex'));

  const [entry] = store.getState().outbox;
  store.dispatch(commandRejected({ entry, error: { code: 'billClosed' } }));

  expect(getBill().claims).toEqual([]);
});

test('leaves a queued claim out once the bill is known to be closed', async () => {
  const { submit, getBill, receiveChanges } = await openTrip();
  submit(buildClaimCommand(LINE, 'alex'));

  await receiveChanges({ bills: [{ ...getBill().bill, status: 'closed' }] });

  expect(getBill().claims).toEqual([]);
});

test('applies queued edits one on top of the other', async () => {
  const { submit, getBill } = await openTrip();

  submit(buildRenameBillCommand('trip-1', getBill(), 'First'));
  submit(buildRenameBillCommand('trip-1', getBill(), 'Second'));

  expect(getBill().bill).toMatchObject({ merchant: 'Second', revision: 3 });
});

test('hides a bill whose deletion is queued', async () => {
  const { submit, getBill } = await openTrip();

  submit({ type: 'deleteBill', ...BILL });

  expect(getBill()).toBeUndefined();
});

test('shows one payment when the same row is marked paid twice', async () => {
  const { store, submit } = await openTrip();
  const command = {
    type: 'recordPayment',
    tripId: 'trip-1',
    transfer: { fromMemberId: 'mia', toMemberId: 'alex', amount: 500 },
    priorPaymentCount: 0,
    rateDatesByBillId: {},
  };

  submit(command);
  submit(command);

  expect(selectTripData(store.getState(), 'trip-1').settlements).toHaveLength(1);
});

test('keeps the identity of the bills that a command does not touch', async () => {
  const { submit, getBill } = await openTrip();
  const otherBill = getBill('bill-2');

  submit(buildClaimCommand(LINE, 'alex'));

  expect(getBill('bill-2')).toBe(otherBill);
});
