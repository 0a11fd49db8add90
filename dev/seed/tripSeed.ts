import type { BillInput } from '../../domain/documents/bill';
import type { Account } from './clients';

// A seed refers to a member by display name, and gives amounts in minor units.

export interface LineSeed {
  text: string;
  /** In the language of the bill's creator. */
  translation?: string;
  qty?: number;
  /** For all `qty` units. */
  amount: number;
  discount?: number;
  /** One claim for each entry, in order. Repeat a name to claim several units. */
  claimedBy?: string[];
  /** Each entry is one "Split one" group. */
  splits?: string[][];
}

/** A receipt if it has `lines`; otherwise an amount bill, by default split equally among all. */
export interface BillSeed extends Partial<Omit<BillInput, 'kind' | 'splitMode' | 'payerMemberId'>> {
  /** The default is the trip's creator. */
  payer?: string;
  /** The default is the payer, or the trip's creator if the payer is a placeholder. */
  createdBy?: string;
  lines?: LineSeed[];
  participants?: string[];
  /** Custom amounts by name. */
  shares?: Record<string, number>;
  isClosed?: boolean;
}

export interface PaymentSeed {
  from: string;
  to: string;
  amount: number;
}

export interface TripSeed {
  /** In the order of joining. The first, the creator, is an account; a string is a placeholder. */
  members: [Account, ...(Account | string)[]];
  name?: string;
  homeCurrency?: string;
  bills?: BillSeed[];
  payments?: PaymentSeed[];
  /** The member who buys the Trip Pass. */
  passBuyer?: string;
  isArchived?: boolean;
}

export interface SeededBill {
  id: string;
  lineIds: string[];
}

export interface SeededTrip {
  id: string;
  name: string;
  homeCurrency: string;
  joinCode: string;
  creator: Account;
  accounts: Account[];
  /** By display name. */
  memberIds: Record<string, string>;
  bills: SeededBill[];
}

export function getMemberId(trip: SeededTrip, name: string): string {
  const memberId = trip.memberIds[name];
  if (!memberId) {
    throw new Error(`The trip has no member "${name}", only ${Object.keys(trip.memberIds)}`);
  }
  return memberId;
}

/** Returns the account of the member `name`. The trip's creator acts for a placeholder. */
export function getActingAccount(trip: SeededTrip, name: string): Account {
  return trip.accounts.find(account => account.displayName === name) ?? trip.creator;
}
