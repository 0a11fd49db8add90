import type { Settlement } from '../documents/settlement';
import type { CommandOfType } from '../protocol/commands';

type BillCommand = CommandOfType<'createBill' | 'editBill'>;

/** Payments are in the home currency too, and they outlive deleted bills. */
export function isHomeCurrencyFixed(
  billCount: number,
  settlements: readonly Pick<Settlement, 'status'>[],
): boolean {
  return billCount > 0 || settlements.some(settlement => settlement.status === 'paid');
}

/** True if the trip changed to `homeCurrency` while `command` was in an outbox. */
export function hasHomeCurrencyChanged(
  command: BillCommand | CommandOfType<'recordPayment'>,
  homeCurrency: string,
): boolean {
  return command.homeCurrency !== undefined && command.homeCurrency !== homeCurrency;
}

/** Removes a `chargedAmount` in a former home currency, so that the bill uses the bank's rate. */
export function removeStaleCharge<Command extends BillCommand>(
  command: Command,
  homeCurrency: string,
): Command {
  if (!hasHomeCurrencyChanged(command, homeCurrency)) {
    return command;
  }
  const bill = { ...command.content.bill, chargedAmount: null };
  return { ...command, content: { ...command.content, bill } };
}
