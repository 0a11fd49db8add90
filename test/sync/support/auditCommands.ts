import { type Command, getSettlementId, isDirectCommand } from '../../../domain/protocol/commands';
import type { OutboxEntry } from '../../../src/types/outbox';
import { adminFirestore } from '../../support/admin';
import { fetchServerDocuments } from './serverTrip';

export interface Submission {
  userId: string;
  entry: OutboxEntry;
}

type ServerDocuments = Awaited<ReturnType<typeof fetchServerDocuments>>;

/** Returns undefined for a command whose effect a later one can replace. */
function hasLastingEffect(documents: ServerDocuments, command: Command): boolean | undefined {
  const findById = (name, id) => documents[name].find(document => document.id === id);
  switch (command.type) {
    case 'createBill':
      return Boolean(findById('bills', command.billId));
    case 'deleteBill':
      return findById('bills', command.billId).deleted;
    case 'addClaims':
      return command.claims.every(claim => findById('claims', claim.id));
    case 'removeClaim':
    case 'removeOwnClaim': {
      const claim = findById('claims', command.claimId);
      const isOnDeletedBill = findById('bills', command.billId).deleted;
      return !claim || claim.deleted || claim.removedAt !== null || isOnDeletedBill;
    }
    case 'recordPayment':
      return Boolean(findById('settlements', getSettlementId(command)));
    case 'undoPayment':
      return findById('settlements', command.settlementId).status === 'undone';
    default:
      return undefined;
  }
}

async function hasServerReceipt({ userId, entry }: Submission): Promise<boolean> {
  return (await adminFirestore.doc(`users/${userId}/commandReceipts/${entry.id}`).get()).exists;
}

/** Returns a message for each command that was lost, applied twice, or applied though rejected. */
export async function auditCommands(
  tripId: string,
  submissions: Submission[],
  rejectedEntryIds: Set<string>,
): Promise<string[]> {
  const documents = await fetchServerDocuments(tripId);
  const violations: string[] = [];

  for (const submission of submissions) {
    const { id, command } = submission.entry;
    const isRejected = rejectedEntryIds.has(id);
    if (!isRejected && hasLastingEffect(documents, command) === false) {
      violations.push(`${command.type} ${id} is neither applied nor rejected`);
    }
    if (!isDirectCommand(command) && (await hasServerReceipt(submission)) === isRejected) {
      violations.push(`${command.type} ${id} has isRejected=${isRejected}, unlike its receipt`);
    }
  }

  const listAccepted = type =>
    submissions
      .filter(({ entry }) => entry.command.type === type && !rejectedEntryIds.has(entry.id))
      .map(({ entry }) => entry.command);
  const expectedCounts = {
    bills: listAccepted('createBill').length,
    claims: listAccepted('addClaims').flatMap(command => command.claims).length,
    settlements: new Set(listAccepted('recordPayment').map(getSettlementId)).size,
  };
  for (const [name, expectedCount] of Object.entries(expectedCounts)) {
    if (documents[name].length !== expectedCount) {
      violations.push(`${name} has ${documents[name].length} documents, expected ${expectedCount}`);
    }
  }
  for (const bill of documents.bills) {
    const editCount = listAccepted('editBill').filter(({ billId }) => billId === bill.id).length;
    if (bill.revision !== editCount + 1) {
      violations.push(`bill ${bill.id} has revision ${bill.revision} after ${editCount} edits`);
    }
  }
  return violations;
}
