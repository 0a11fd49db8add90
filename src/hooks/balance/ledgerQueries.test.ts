import { buildMember } from '../../../test/support/builders';
import { buildLedger } from '../../../test/support/buildLedger';
import { buildDebtBill } from '../../../test/support/tripBalances';
import type { TripLedger } from '../../types/tripLedger';
import { listBalanceMembers } from './ledgerQueries';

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
