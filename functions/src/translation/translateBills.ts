import { billSchema, type Line, lineSchema } from '../../../domain/documents/bill';
import { TRANSLATION_LANGUAGES } from '../../../domain/languages';
import { MAX_LINE_TEXT_LENGTH } from '../../../domain/limits';
import type { CallableRequest } from '../../../domain/protocol/callables';
import { AppError } from '../../../domain/protocol/errors';
import { queryBillChildren } from '../bills/loadBill';
import { getTripCollection } from '../common/collections';
import type { Caller } from '../common/defineCallable';
import {
  decodeAll,
  decodeIfExists,
  isLive,
  runReadOnlyTransaction,
  runTransaction,
  updateSynced,
} from '../common/documents';
import { loadMembership } from '../trips/membership';

function needsTranslation(line: Line, language: string): boolean {
  return isLive(line) && line.translations[language] === undefined;
}

/** Reads the lines again, so that an edit or a correction made since the first read wins. */
function storeTranslations(
  tripId: string,
  lineIds: string[],
  language: string,
  translationsByOriginal: Map<string, string | undefined>,
): Promise<void> {
  const lineRefs = lineIds.map(lineId => getTripCollection(tripId, 'lines').doc(lineId));
  return runTransaction(async transaction => {
    for (const snapshot of await transaction.getAll(...lineRefs)) {
      const line = decodeIfExists(lineSchema, snapshot);
      const translation = line ? translationsByOriginal.get(line.textOriginal) : undefined;
      if (line && translation !== undefined && needsTranslation(line, language)) {
        updateSynced(transaction, snapshot.ref, {
          [`translations.${language}`]: translation.slice(0, MAX_LINE_TEXT_LENGTH),
        });
      }
    }
  });
}

async function translateBill(
  tripId: string,
  billId: string,
  targetLanguage: string,
): Promise<void> {
  const [billSnapshot, lineSnapshots] = await Promise.all([
    getTripCollection(tripId, 'bills').doc(billId).get(),
    queryBillChildren(tripId, billId, 'lines').get(),
  ]);
  const bill = decodeIfExists(billSchema, billSnapshot);
  const lines = decodeAll(lineSchema, lineSnapshots).filter(isLive);
  const untranslatedLineIds = lines
    .filter(line => needsTranslation(line, targetLanguage))
    .map(line => line.id);
  if (!bill || untranslatedLineIds.length === 0) {
    return;
  }

  // Every line is passed, because an unknown language is detected from the whole bill.
  const { translateLines } = await import('./translateLines');
  const originals = lines.map(line => line.textOriginal);
  const translations = translateLines(originals, { sourceLanguage: bill.language, targetLanguage });
  const translationsByOriginal = new Map(
    originals.map((original, index) => [original, translations[index]]),
  );
  await storeTranslations(tripId, untranslatedLineIds, targetLanguage, translationsByOriginal);
}

/** Gives every line an entry for `targetLanguage`, even an unchanged one, so that phones stop asking. */
export async function translateBills(
  { userId }: Caller,
  { tripId, billIds, targetLanguage }: CallableRequest<'translateBills'>,
): Promise<null> {
  await runReadOnlyTransaction(transaction => loadMembership(transaction, tripId, userId));
  if (!TRANSLATION_LANGUAGES.some(language => language === targetLanguage)) {
    throw new AppError('invalidRequest', `targetLanguage "${targetLanguage}" is not supported`);
  }
  await Promise.all(
    [...new Set(billIds)].map(billId => translateBill(tripId, billId, targetLanguage)),
  );
  return null;
}
