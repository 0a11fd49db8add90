import { toLocalCalendarDay } from '../../../domain/calendarDay';
import type { ReceiptReading } from '../../../domain/documents/scan';
import { createTaskQueue } from '../../../domain/taskQueue';
import { decodePages } from './pages/decodePages';
import { readPages } from './readPages';
import type { ReadingRequest, ReceiptReader } from './receiptReader';
import { loadRecognitionModels, type RecognitionModels } from './recognition/recognitionModels';
import { toReceiptReading } from './toReceiptReading';

export interface ClosableReceiptReader extends ReceiptReader {
  /** Ends the worker threads, which otherwise keep the process alive. */
  close(): Promise<void>;
}

/** Models load on the first request. Requests run one at a time, which bounds the memory. */
export function createReceiptReader(): ClosableReceiptReader {
  let models: RecognitionModels | undefined;
  const enqueueTask = createTaskQueue();

  async function readRequest({
    files,
    targetLanguage,
    tripCurrencies,
  }: ReadingRequest): Promise<ReceiptReading> {
    const images = await decodePages(files);
    models ??= await loadRecognitionModels();
    const hints = { tripCurrencies, today: toLocalCalendarDay(Date.now()) };
    const { receipt, language } = await readPages(models, images, hints);
    return toReceiptReading(receipt, language.code, targetLanguage);
  }

  return {
    read: request => enqueueTask(() => readRequest(request)),
    close: () => enqueueTask(async () => models?.close()),
  };
}
