import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { computeSum, findMaxBy } from '../statistics';
import type { RecognizerFiles, RecognizerOutput, StripRecognizer } from './stripRecognizer';

export interface InferencePool {
  recognizeStrip: StripRecognizer;
  close(): Promise<void>;
}

interface PendingJob {
  pixelCount: number;
  resolve(output: RecognizerOutput): void;
  reject(error: unknown): void;
}

interface PooledThread {
  worker: Worker;
  /** In the order in which `worker` answers them. */
  jobs: PendingJob[];
}

/** `worker.terminate()` aborts the process if ONNX Runtime is loading or running a model. */
async function stopThread({ worker }: PooledThread): Promise<void> {
  worker.postMessage(null);
  await once(worker, 'exit');
}

/**
 * Recognizes strips in `threadCount` worker threads. A small input gains little from ONNX Runtime's own
 * threads, so running several inputs at once is faster.
 */
export function createInferencePool(files: RecognizerFiles, threadCount: number): InferencePool {
  const threads = new Set<PooledThread>();

  function startMissingThreads(): void {
    while (threads.size < threadCount) {
      const options = { workerData: files, env: { ...process.env } };
      const worker = new Worker(require.resolve('./inferenceWorker'), options);
      const thread: PooledThread = { worker, jobs: [] };
      worker.on('message', output => thread.jobs.shift()!.resolve(output));
      worker.on('error', error => {
        threads.delete(thread);
        thread.jobs.forEach(job => job.reject(error));
      });
      threads.add(thread);
    }
  }

  startMissingThreads();
  return {
    recognizeStrip(image) {
      startMissingThreads();
      const { worker, jobs } = findMaxBy(
        threads,
        thread => -computeSum(thread.jobs.map(job => job.pixelCount)),
      )!;
      return new Promise((resolve, reject) => {
        jobs.push({ pixelCount: image.pixels.length, resolve, reject });
        worker.postMessage(image);
      });
    },
    async close() {
      const exits = [...threads].map(stopThread);
      threads.clear();
      await Promise.all(exits);
    },
  };
}
