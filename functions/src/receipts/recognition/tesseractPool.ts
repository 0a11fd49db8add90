import path from 'node:path';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { GrayImage } from '../pages/grayImage';
import type { Glyph } from './recognizeGlyphs';

/** Tesseract workers by model. The least recently used ends when there are too many. */
export interface TesseractPool {
  /** Starts the worker of `model`, so that it is ready when a strip arrives. */
  preload(model: string): void;
  /** Reads one line of text. Each `x` is in strip pixels. */
  recognize(model: string, strip: GrayImage): Promise<Glyph[]>;
  close(): Promise<void>;
}

/** Each worker holds about 60 MB. */
const MAX_WORKER_COUNT = 7;
/** What Tesseract reports, out of 100, for a character that it merely guesses. */
const GUESS_CONFIDENCE = 80;

async function startWorker(model: string): Promise<Worker> {
  const packageDirectory = path.dirname(require.resolve(`@tesseract.js-data/${model}`));
  // createWorker never settles when a model fails to load; it only calls errorHandler.
  const worker = await new Promise<Worker>((resolve, reject) => {
    const langPath = path.join(packageDirectory, '4.0.0_best_int');
    const options = { langPath, cacheMethod: 'none', errorHandler: reject };
    createWorker(model, OEM.LSTM_ONLY, options, 'debug_file /dev/null').then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return worker;
}

function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

async function stopWorker(workerStart: Promise<Worker>): Promise<void> {
  const [result] = await Promise.allSettled([workerStart]);
  if (result.status === 'fulfilled') {
    await result.value.terminate();
  }
}

export function createTesseractPool(): TesseractPool {
  const workerStarts = new Map<string, Promise<Worker>>();

  function acquireWorker(model: string): Promise<Worker> {
    const workerStart = workerStarts.get(model) ?? startWorker(model);
    workerStart.catch(() => workerStarts.delete(model));
    workerStarts.delete(model);
    workerStarts.set(model, workerStart);
    const [oldest] = workerStarts;
    if (oldest && workerStarts.size > MAX_WORKER_COUNT) {
      workerStarts.delete(oldest[0]);
      stopWorker(oldest[1]);
    }
    return workerStart;
  }

  return {
    preload(model) {
      acquireWorker(model);
    },
    async recognize(model, strip) {
      const worker = await acquireWorker(model);
      const { data } = await worker.recognize(encodePgm(strip), {}, { text: false, blocks: true });
      const words = (data.blocks ?? [])
        .flatMap(block => block.paragraphs)
        .flatMap(paragraph => paragraph.lines)
        .flatMap(line => line.words);
      return words.flatMap((word, wordIndex) => [
        ...(wordIndex > 0 ? [{ character: ' ', confidence: 1, x: word.bbox.x0 }] : []),
        ...word.symbols.map(({ text, confidence, bbox }) => ({
          character: text,
          confidence: Math.max((confidence - GUESS_CONFIDENCE) / (100 - GUESS_CONFIDENCE), 0),
          x: (bbox.x0 + bbox.x1) / 2,
        })),
      ]);
    },
    async close() {
      const stops = [...workerStarts.values()].map(stopWorker);
      workerStarts.clear();
      await Promise.all(stops);
    },
  };
}
