import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Bill } from '../../../domain/documents/bill';
import type { BillData } from '../../../domain/documents/tripData';
import { MAX_BILLS_PER_TRANSLATION_REQUEST } from '../../../domain/protocol/callables';
import { callFunction } from '../../services/firebase/callFunction';
import type { Unsubscribe } from '../../types/device';
import type { RootState } from '../createStore';
import { selectTranslationLanguage } from '../selectors/sessionSelectors';
import { listBills } from '../selectors/tripSelectors';
import { startWorker } from './startWorker';
import type { SyncContext } from './syncContext';

interface TranslationTask {
  tripId: string;
  bills: Bill[];
  targetLanguage: string;
}

const listUntranslatedBills = weakMapMemoize((bills: readonly BillData[], language: string) =>
  bills
    .filter(({ bill }) => bill.language !== language)
    .filter(({ lines }) => lines.some(line => line.translations[language] === undefined))
    .map(({ bill }) => bill),
);

function getRequestId(bill: Bill, language: string): string {
  return `${bill.id}/${bill.revision}/${language}`;
}

/** Asks the server to add the user's language to every stored line that lacks it. */
export function startTranslationSync({ store, services }: SyncContext): Unsubscribe {
  const answeredRequestIds = new Set<string>();

  function findTask(state: RootState): TranslationTask | undefined {
    if (!state.userData.user) {
      return undefined;
    }
    const targetLanguage = selectTranslationLanguage(state);
    for (const [tripId, { documents }] of Object.entries(state.syncedTrips)) {
      const bills = listUntranslatedBills(listBills(documents.billsById), targetLanguage)
        .filter(bill => !answeredRequestIds.has(getRequestId(bill, targetLanguage)))
        .sort((left, right) => right.createdAt - left.createdAt)
        .slice(0, MAX_BILLS_PER_TRANSLATION_REQUEST);
      if (bills.length > 0) {
        return { tripId, bills, targetLanguage };
      }
    }
    return undefined;
  }

  return startWorker(store, {
    findTask,
    runTask: ({ tripId, bills, targetLanguage }) =>
      callFunction(services.firebase.functions, 'translateBills', {
        tripId,
        billIds: bills.map(bill => bill.id),
        targetLanguage,
      }),
    onResult(_response, { bills, targetLanguage }) {
      bills.forEach(bill => answeredRequestIds.add(getRequestId(bill, targetLanguage)));
    },
  });
}
