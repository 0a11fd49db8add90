import type { Connect, Plugin } from 'vite';
import { SAMPLES_PATH } from '../browser/sampleReceiptClient';
import { listSampleReceipts } from '../receipts/sampleReceipts';

/** Answers `/` with the list of samples, and `/<name>` with one sample's file. */
const serveSamples: Connect.NextHandleFunction = (request, response, next) => {
  const samples = listSampleReceipts();
  const sample = samples.find(({ name }) => request.url === `/${encodeURIComponent(name)}`);
  if (sample) {
    sample.render().then(bytes => response.setHeader('Content-Type', sample.mime).end(bytes), next);
  } else if (request.url === '/') {
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(samples));
  } else {
    response.writeHead(404).end();
  }
};

export const sampleReceiptsPlugin: Plugin = {
  name: 'sample-receipts',
  configureServer(server) {
    server.middlewares.use(SAMPLES_PATH, serveSamples);
  },
  configurePreviewServer(server) {
    server.middlewares.use(SAMPLES_PATH, serveSamples);
  },
};
