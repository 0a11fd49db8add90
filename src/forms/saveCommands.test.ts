import { MAX_BILLS_PER_TRIP } from '../../domain/limits';
import { buildFormContext } from '../../test/support/billForms';
import { buildBillData, buildMember, buildTripData } from '../../test/support/builders';
import { findSaveError, planSave } from './saveCommands';

function buildRequest(overrides = {}) {
  return {
    tripData: buildTripData({}),
    ownMemberId: 'alex',
    billId: 'bill-1',
    baseRevision: null,
    stored: undefined,
    content: buildBillData({ lines: [{}] }),
    ...overrides,
  };
}

describe('planSave', () => {
  const listCommands = overrides =>
    planSave(buildRequest(overrides), buildFormContext().createId).commands;
  const scannedBill = buildBillData({
    bill: { scanId: 'bill-1', imageKeys: ['key'] },
    lines: [{}],
  });

  test('creates a typed bill', () => {
    expect(listCommands({})).toMatchObject([{ type: 'createBill', billId: 'bill-1' }]);
  });

  test('creates a scanned bill before it resolves the draft', () => {
    expect(listCommands({ content: scannedBill })).toMatchObject([
      { type: 'createBill' },
      { type: 'resolveScanDraft', scanId: 'bill-1', resolution: 'saved' },
    ]);
  });

  test('edits a stored bill', () => {
    expect(
      listCommands({ baseRevision: 1, stored: scannedBill, content: scannedBill }),
    ).toMatchObject([{ type: 'editBill', baseRevision: 1 }]);
  });

  test('recreates a deleted bill with new ids and without its pictures', () => {
    expect(listCommands({ baseRevision: 1, content: scannedBill })).toMatchObject([
      {
        type: 'createBill',
        billId: 'id-2',
        content: { bill: { imageKeys: [], scanId: null }, lines: [{ id: 'id-1' }] },
      },
    ]);
  });
});

describe('findSaveError', () => {
  const members = [
    buildMember({ id: 'alex' }),
    buildMember({ id: 'mia', userId: null, leftAt: 1 }),
  ];
  const tripWithoutMia = { ...buildTripData({}), members };
  const paidByMia = buildBillData({ bill: { payerMemberId: 'mia', createdBy: 'alex' } });

  test('refuses a new bill on a full trip', () => {
    const tripData = buildTripData({ bills: Array(MAX_BILLS_PER_TRIP).fill(buildBillData()) });
    expect(findSaveError(buildRequest({ tripData }))).toBe('billLimitReached');
  });

  test('refuses an edit by a member who neither added nor paid the bill', () => {
    const request = buildRequest({ ownMemberId: 'mia', stored: buildBillData() });
    expect(findSaveError(request)).toBe('notBillManager');
  });

  test('refuses a new payer who has left', () => {
    const request = buildRequest({ tripData: tripWithoutMia, content: paidByMia });
    expect(findSaveError(request)).toBe('memberNotFound');
  });

  test('allows a payer who has left to stay on their bill', () => {
    const request = buildRequest({
      tripData: tripWithoutMia,
      stored: paidByMia,
      content: paidByMia,
    });
    expect(findSaveError(request)).toBeNull();
  });
});
