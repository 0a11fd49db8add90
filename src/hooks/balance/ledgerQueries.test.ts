import { buildBillData, buildMember } from '../../../test/support/builders';
import { buildLedger } from '../../../test/support/buildLedger';
import { buildDebtBill } from '../../../test/support/tripBalances';
import type { TripLedger } from '../../types/tripLedger';
import { isOwnBalanceSettled, listBalanceMembers } from './ledgerQueries';

const alex = buildMember({ id: 'alex' });
const formerMember = buildMember({ id: 'jo', userId: null, leftAt: 1 });

function listMemberIds(ledger: TripLedger): string[] {
  return listBalanceMembers(ledger).map(member => member.id);
}

describe('listBalanceMembers', () => {
  it('lists the user first', () => {
    const ledger = buildLedger({ members: [buildMember({ id: 'mia' }), alex] });

    expect(listMemberIds(ledger)).toEqual(['alex', 'mia']);
  });

  it('leaves out a member who left with no balance', () => {
    expect(listMemberIds(buildLedger({ members: [alex, formerMember] }))).toEqual(['alex']);
  });

  it('lists a member who left and has a balance again', () => {
    const ledger = buildLedger({
      members: [alex, formerMember],
      bills: [buildDebtBill('jo', 'alex', 500)],
    });

    expect(listMemberIds(ledger)).toEqual(['alex', 'jo']);
  });
});

describe('isOwnBalanceSettled', () => {
  it('is true when the debts cancel out', () => {
    const bills = [buildDebtBill('mia', 'alex', 500), buildDebtBill('alex', 'mia', 500)];

    expect(isOwnBalanceSettled(buildLedger({ bills }))).toBe(true);
  });

  it('is false before the first bill', () => {
    expect(isOwnBalanceSettled(buildLedger({ bills: [] }))).toBe(false);
  });

  it('is false while a line is unclaimed', () => {
    const bills = [buildBillData({ lines: [{ amount: 900 }] })];

    expect(isOwnBalanceSettled(buildLedger({ bills }))).toBe(false);
  });
});
