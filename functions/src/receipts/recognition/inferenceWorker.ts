// The entry point of the threads of inferencePool.ts. The build bundles it separately.
import { on } from 'node:events';
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { createModelRunner } from './modelRunner';

/** Answers each image that arrives on `port` with the model's output, in order, until null. */
async function serveModel(port: MessagePort, modelBytes: Uint8Array): Promise<void> {
  const runModel = await createModelRunner(modelBytes, 1);
  for await (const [image] of on(port, 'message')) {
    if (image === null) {
      break;
    }
    const output = await runModel(image);
    port.postMessage(output, [output.buffer as ArrayBuffer]);
  }
}

// A rejection ends the thread and reaches the pool as an 'error' event.
serveModel(parentPort!, workerData);
