import { getMemberBalance } from '../../../domain/balances/balances';
import type { Member } from '../../../domain/documents/trip';
import { isActiveMember } from '../../../domain/permissions';
import type { TripLedger } from '../../types/tripLedger';

export type BalanceStatus = 'owed' | 'owing' | 'settled';

export function getBalanceStatus(balance: number): BalanceStatus {
  if (balance === 0) {
    return 'settled';
  }
  return balance > 0 ? 'owed' : 'owing';
}

/** A zero balance is not final before the first bill, or while a rate or a claim is missing. */
export function isOwnBalanceSettled({ bills, balances, ownMemberId }: TripLedger): boolean {
  return (
    getMemberBalance(balances, ownMemberId) === 0 &&
    bills.length > 0 &&
    balances.billsMissingRate.length === 0 &&
    balances.notPickedUnitCount === 0
  );
}

/** Returns an empty string while the document of `memberId` has not synced. */
export function getMemberName({ membersById }: TripLedger, memberId: string): string {
  return membersById.get(memberId)?.name ?? '';
}

export function usesBankRates({ balances }: TripLedger): boolean {
  return balances.bills.some(({ conversion }) => conversion.source === 'bankRate');
}

/** Every current member, and those who left with a balance. The user comes first. */
export function listBalanceMembers(ledger: TripLedger): Member[] {
  const members = ledger.members.filter(
    member => isActiveMember(member) || getMemberBalance(ledger.balances, member.id) !== 0,
  );
  return moveToFront(members, member => member.id === ledger.ownMemberId);
}

/** Returns `items` with those that match `isPreferred` first, otherwise in the same order. */
export function moveToFront<Item>(
  items: readonly Item[],
  isPreferred: (item: Item) => boolean,
): Item[] {
  return [...items.filter(isPreferred), ...items.filter(item => !isPreferred(item))];
}
