import { type Command, getSettlementId } from '../../../domain/protocol/commands';
import type { OutboxEntry } from '../../types/outbox';

/** True if `command` acts on a document or a revision that `earlier` creates. */
function dependsOn(command: Command, earlier: Command): boolean {
  switch (earlier.type) {
    case 'createBill':
      return command.type === 'resolveScanDraft'
        ? command.scanId === earlier.content.bill.scanId
        : 'billId' in command && command.billId === earlier.billId;
    case 'editBill':
      return command.type === 'editBill' && command.billId === earlier.billId;
    case 'addClaims':
      return 'claimId' in command && earlier.claims.some(claim => claim.id === command.claimId);
    case 'recordPayment':
      return command.type === 'undoPayment' && command.settlementId === getSettlementId(earlier);
    default:
      return false;
  }
}

/**
 * Lists the entries with `status` that are rejected and retried together with `earlier`. Sent
 * alone, the removal of a rejected claim would succeed, and retrying the claim would revive it.
 */
export function listDependentEntries(
  outbox: readonly OutboxEntry[],
  earlier: OutboxEntry,
  status: OutboxEntry['status'],
): OutboxEntry[] {
  return outbox.filter(
    entry =>
      entry.status === status &&
      entry.sequence > earlier.sequence &&
      dependsOn(entry.command, earlier.command),
  );
}
