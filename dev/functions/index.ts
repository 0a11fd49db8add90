import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../functions/src/createFunctions';
import { createDevMedia } from './devMedia';
import { createFileMediaStore } from './fileMediaStore';
import { LOCAL_RATE_FEEDS } from './localRateFeeds';
import { devRefund, LOCAL_STORE, localStoreVerifier } from './localStore';
import { loadReaderUnlessFaulted } from './readerFaults';

const dataDirectory = process.env.TABAWAY_DATA_DIRECTORY;
if (!dataDirectory) {
  throw new Error('TABAWAY_DATA_DIRECTORY is not set');
}
const mediaStore = createFileMediaStore(path.join(dataDirectory, 'media'));

initializeApp();

const functions = createFunctions({
  mediaStore,
  loadReceiptReader: loadReaderUnlessFaulted,
  storeVerifiers: new Map([[LOCAL_STORE, async () => localStoreVerifier]]),
  rateFeeds: LOCAL_RATE_FEEDS,
  emailHashKey: { getValue: () => 'development', secrets: [] },
});

module.exports = { ...functions, devMedia: createDevMedia(mediaStore), devRefund };
