import { doc, type DocumentData, type Firestore, getDocFromServer } from 'firebase/firestore';
import type { CommandOfType, DirectCommand } from '../../../domain/protocol/commands';
import type { ErrorCode } from '../../../domain/protocol/errors';
import { toAppError } from './toAppError';

type Diagnosis = ErrorCode | 'alreadyApplied';

/** The cause may have ended since, as when a bill is reopened. The outbox retries this code. */
const NO_CAUSE_FOUND: Diagnosis = 'unknown';

/** Reads the document at `path` below the command's trip; no `path` reads the trip itself. */
type ReadDocument = (...path: string[]) => Promise<DocumentData | undefined>;

async function diagnoseMembers(
  readDocument: ReadDocument,
  memberIds: string[],
): Promise<Diagnosis> {
  const activeMemberIds: string[] = (await readDocument())?.activeMemberIds ?? [];
  const areAllActive = memberIds.every(memberId => activeMemberIds.includes(memberId));
  return areAllActive ? NO_CAUSE_FOUND : 'memberNotFound';
}

async function diagnoseCreateBill(
  readDocument: ReadDocument,
  { billId, content }: CommandOfType<'createBill'>,
): Promise<Diagnosis> {
  if (await readDocument('bills', billId)) {
    return 'alreadyApplied';
  }
  const participantIds = content.shares.map(share => share.memberId);
  return diagnoseMembers(readDocument, [content.bill.payerMemberId, ...participantIds]);
}

async function diagnoseAddClaims(
  readDocument: ReadDocument,
  { billId, lineId, claims }: CommandOfType<'addClaims'>,
): Promise<Diagnosis> {
  // The batch is atomic, so its first claim stands for all of them.
  if (claims[0] && (await readDocument('claims', claims[0].id))) {
    return 'alreadyApplied';
  }
  const bill = await readDocument('bills', billId);
  if (!bill || bill.deleted) {
    return 'billNotFound';
  }
  if (bill.status === 'closed') {
    return 'billClosed';
  }
  const line = await readDocument('lines', lineId);
  if (!line || line.deleted) {
    return 'lineNotFound';
  }
  const claimerIds = claims.map(claim => claim.memberId);
  return diagnoseMembers(readDocument, claimerIds);
}

async function diagnoseRemoveOwnClaim(
  readDocument: ReadDocument,
  { billId, claimId }: CommandOfType<'removeOwnClaim'>,
): Promise<Diagnosis> {
  const claim = await readDocument('claims', claimId);
  if (!claim || claim.deleted || claim.removedAt !== null) {
    return 'alreadyApplied';
  }
  const bill = await readDocument('bills', billId);
  return bill?.status === 'closed' ? 'billClosed' : NO_CAUSE_FOUND;
}

/** The rules give no reason for a refusal, so this derives one from the current documents. */
export async function diagnoseRefusal(
  firestore: Firestore,
  command: DirectCommand,
): Promise<Diagnosis> {
  if (command.type === 'updateProfile') {
    return 'permissionDenied';
  }
  const readDocument: ReadDocument = async (...path) =>
    (await getDocFromServer(doc(firestore, 'trips', command.tripId, ...path))).data();
  try {
    switch (command.type) {
      case 'updateTrip':
        return 'notTripCreator';
      case 'createBill':
        return await diagnoseCreateBill(readDocument, command);
      case 'addClaims':
        return await diagnoseAddClaims(readDocument, command);
      case 'removeOwnClaim':
        return await diagnoseRemoveOwnClaim(readDocument, command);
    }
  } catch (error) {
    const { code } = toAppError(error);
    return code === 'permissionDenied' ? 'notMember' : code;
  }
}
