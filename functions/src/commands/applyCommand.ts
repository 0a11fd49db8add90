import type { Transaction } from 'firebase-admin/firestore';
import type { MediaStore } from '../../../domain/media';
import type { CallableRequest } from '../../../domain/protocol/callables';
import type { ServerCommand } from '../../../domain/protocol/commands';
import { closeBill, deleteBill, reopenBill } from '../bills/billLifecycle';
import { editBill } from '../bills/editBill';
import { removeClaim } from '../bills/removeClaim';
import { getUserCollection } from '../common/collections';
import type { Caller } from '../common/defineCallable';
import { runTransaction } from '../common/documents';
import { DAY_MS } from '../common/durations';
import { recordPayment, undoPayment } from '../payments/payments';
import { deleteUnusedPages, type TripPages } from '../scans/pages';
import { resolveScanDraft } from '../scans/resolveScanDraft';
import { addPlaceholder } from '../trips/placeholders';
import { loadTripContext } from '../trips/tripContext';

/** A phone that lost a reply may not be opened again until the next holiday. */
const RECEIPT_TTL_MS = 400 * DAY_MS;

/** Returns the pages that the command released, if any. */
async function dispatchCommand(
  transaction: Transaction,
  userId: string,
  command: ServerCommand,
): Promise<TripPages | void> {
  if (command.type === 'resolveScanDraft') {
    return resolveScanDraft(transaction, userId, command);
  }
  const context = await loadTripContext(transaction, command.tripId, userId);
  switch (command.type) {
    case 'addPlaceholder':
      return addPlaceholder(context, command);
    case 'editBill':
      return editBill(context, command);
    case 'closeBill':
      return closeBill(context, command);
    case 'reopenBill':
      return reopenBill(context, command);
    case 'deleteBill':
      return deleteBill(context, command);
    case 'removeClaim':
      return removeClaim(context, command);
    case 'recordPayment':
      return recordPayment(context, command);
    case 'undoPayment':
      return undoPayment(context, command);
  }
}

/** Applies a command exactly once: its receipt is written in the same transaction. */
export async function applyCommand(
  { userId }: Caller,
  { commandId, command }: CallableRequest<'applyCommand'>,
  mediaStore: MediaStore | null,
): Promise<null> {
  const receiptRef = getUserCollection(userId, 'commandReceipts').doc(commandId);
  const releasedPages = await runTransaction<TripPages | null>(async transaction => {
    const receipt = await transaction.get(receiptRef);
    if (receipt.exists) {
      return receipt.get('releasedPages');
    }
    const pages = (await dispatchCommand(transaction, userId, command)) ?? null;
    transaction.create(receiptRef, {
      releasedPages: pages,
      expiresAt: new Date(Date.now() + RECEIPT_TTL_MS),
    });
    return pages;
  });
  // The receipt lists the pages, so a resend completes a deletion that was interrupted here.
  if (releasedPages) {
    await deleteUnusedPages(mediaStore, releasedPages);
  }
  return null;
}
