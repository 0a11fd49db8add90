import path from 'node:path';
import { createWorker, OEM, PSM, type Page, type Worker } from 'tesseract.js';
import type { GrayImage } from '../pages/grayImage';
import { findMaxBy } from '../statistics';
import { createSpace, type Glyph } from './glyph';

export interface TesseractJob {
  model: string;
  /** One line of text. */
  strip: GrayImage;
  /** True to skip Tesseract's own search for the line in `strip`. */
  isRawLine: boolean;
}

/** Tesseract workers by model. An idle one ends when there are too many. */
export interface TesseractPool {
  recognize(job: TesseractJob): Promise<Glyph[]>;
  close(): Promise<void>;
}

interface PooledWorker {
  model: string;
  start: Promise<Worker>;
  /** The jobs that are queued or running. */
  jobCount: number;
}

/** Each worker holds about 60 MB. */
const MAX_WORKER_COUNT = 7;
/** A longer queue starts a second worker. The samples that identify a script do not. */
const MAX_SINGLE_WORKER_BACKLOG = 5;
/** In a full pool, the queue must outlast the start of a worker, which takes as long as this. */
const MAX_FULL_POOL_BACKLOG = 12;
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

async function runJob(worker: Worker, { strip, isRawLine }: TesseractJob): Promise<Glyph[]> {
  const parameters = { tessedit_pageseg_mode: isRawLine ? PSM.RAW_LINE : PSM.SINGLE_LINE };
  const options = { rotateAuto: false, ...parameters };
  const { data } = await worker.recognize(encodePgm(strip), options, { blocks: true });
  return toGlyphs(data);
}

async function stopWorker(worker: PooledWorker): Promise<void> {
  const [result] = await Promise.allSettled([worker.start]);
  if (result.status === 'fulfilled') {
    await result.value.terminate();
  }
}

export function createTesseractPool(): TesseractPool {
  /** The least recently used comes first. */
  let workers: PooledWorker[] = [];

  function removeWorker(worker: PooledWorker): void {
    workers = workers.filter(other => other !== worker);
  }

  function chooseWorker(model: string): PooledWorker {
    const candidates = workers.filter(worker => worker.model === model);
    const leastBusy = findMaxBy(candidates, worker => -worker.jobCount);
    const maxBacklog =
      workers.length < MAX_WORKER_COUNT ? MAX_SINGLE_WORKER_BACKLOG : MAX_FULL_POOL_BACKLOG;
    if (leastBusy && (candidates.length > 1 || leastBusy.jobCount < maxBacklog)) {
      return leastBusy;
    }
    const worker = { model, start: startWorker(model), jobCount: 0 };
    worker.start.catch(() => removeWorker(worker));
    return worker;
  }

  /** Evicts a model's second worker before any model's only one. */
  function evictIdleWorker(): void {
    const idleWorkers = workers.filter(worker => worker.jobCount === 0);
    const isDuplicate = (worker: PooledWorker) =>
      workers.some(other => other !== worker && other.model === worker.model);
    const worker = idleWorkers.find(isDuplicate) ?? idleWorkers[0];
    if (worker) {
      removeWorker(worker);
      stopWorker(worker);
    }
  }

  function acquireWorker(model: string): PooledWorker {
    const worker = chooseWorker(model);
    removeWorker(worker);
    if (workers.length >= MAX_WORKER_COUNT) {
      evictIdleWorker();
    }
    workers.push(worker);
    return worker;
  }

  return {
    async recognize(job) {
      const worker = acquireWorker(job.model);
      worker.jobCount++;
      try {
        return await runJob(await worker.start, job);
      } finally {
        worker.jobCount--;
      }
    },
    async close() {
      await Promise.all(workers.splice(0).map(stopWorker));
    },
  };
}
