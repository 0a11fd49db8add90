import path from 'node:path';
import { createWorker, OEM, PSM, type Page, type Worker } from 'tesseract.js';
import type { GrayImage } from '../pages/grayImage';
import { createSpace, type Glyph } from './glyph';

export interface TesseractJob {
  model: string;
  /** Jobs of one model run in parallel if their indexes differ. */
  workerIndex: number;
  /** One line of text. */
  strip: GrayImage;
  /** True to skip Tesseract's own search for the line in `strip`. */
  isRawLine: boolean;
}

/** Tesseract workers by model. The least recently used ends when there are too many. */
export interface TesseractPool {
  recognize(job: TesseractJob): Promise<Glyph[]>;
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
    preserve_interword_spaces: '1',
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return worker;
}

function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

/** Words of Japanese, Korean and Thai are often printed without a space, which only `text` shows. */
function toGlyphs({ blocks, text }: Page): Glyph[] {
  const symbols = (blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(line => line.words)
    .flatMap(word => word.symbols);
  let textOffset = 0;
  return symbols.flatMap(({ text: character, confidence, bbox }) => {
    const hasSpace = textOffset > 0 && text[textOffset] === ' ';
    textOffset = text.indexOf(character, textOffset) + character.length;
    const glyph = {
      character,
      confidence: Math.max((confidence - GUESS_CONFIDENCE) / (100 - GUESS_CONFIDENCE), 0),
      // The right edge of a symbol is often far off.
      x: bbox.x0,
    };
    return hasSpace ? [createSpace(bbox.x0), glyph] : [glyph];
  });
}

async function stopWorker(workerStart: Promise<Worker>): Promise<void> {
  const [result] = await Promise.allSettled([workerStart]);
  if (result.status === 'fulfilled') {
    await result.value.terminate();
  }
}

export function createTesseractPool(): TesseractPool {
  const workerStarts = new Map<string, Promise<Worker>>();

  function acquireWorker({ model, workerIndex }: TesseractJob): Promise<Worker> {
    const key = `${model} ${workerIndex}`;
    const workerStart = workerStarts.get(key) ?? startWorker(model);
    workerStart.catch(() => workerStarts.delete(key));
    workerStarts.delete(key);
    workerStarts.set(key, workerStart);
    const [oldest] = workerStarts;
    if (oldest && workerStarts.size > MAX_WORKER_COUNT) {
      workerStarts.delete(oldest[0]);
      stopWorker(oldest[1]);
    }
    return workerStart;
  }

  return {
    async recognize(job) {
      const worker = await acquireWorker(job);
      const parameters = { tessedit_pageseg_mode: job.isRawLine ? PSM.RAW_LINE : PSM.SINGLE_LINE };
      const options = { rotateAuto: false, ...parameters };
      const { data } = await worker.recognize(encodePgm(job.strip), options, { blocks: true });
      return toGlyphs(data);
    },
    async close() {
      const stops = [...workerStarts.values()].map(stopWorker);
      workerStarts.clear();
      await Promise.all(stops);
    },
  };
}
