import type { TripLedger } from '../../types/tripLedger';

export type BalanceStatus = 'owed' | 'owing' | 'settled';

export function getBalanceStatus(balance: number): BalanceStatus {
  if (balance === 0) {
    return 'settled';
  }
  return balance > 0 ? 'owed' : 'owing';
}

/** Returns an empty string while the document of `memberId` has not synced. */
export function getMemberName({ membersById }: TripLedger, memberId: string): string {
  return membersById.get(memberId)?.name ?? '';
}

export function usesBankRates({ balances }: TripLedger): boolean {
  return balances.bills.some(({ conversion }) => conversion.source === 'bankRate');
}
