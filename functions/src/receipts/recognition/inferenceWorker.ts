// The entry point of the threads of inferencePool.ts. The build bundles it separately.
import { on } from 'node:events';
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { createStripRecognizer, type RecognizerFiles } from './stripRecognizer';

/** Answers each image that arrives on `port` with the models' output, in order, until null. */
async function serveModels(port: MessagePort, files: RecognizerFiles): Promise<void> {
  const recognizeStrip = await createStripRecognizer(files);
  for await (const [image] of on(port, 'message')) {
    if (image === null) {
      break;
    }
    const output = await recognizeStrip(image);
    port.postMessage(output, [output.paddleProbabilities.buffer as ArrayBuffer]);
  }
}

// A rejection ends the thread and reaches the pool as an 'error' event.
serveModels(parentPort!, workerData);
