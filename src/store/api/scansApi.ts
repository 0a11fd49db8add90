import { fromByteArray } from 'base64-js';
import { AppError, isErrorInfo } from '../../../domain/protocol/errors';
import type { Services } from '../../services/services';
import { MEDIA_TIMEOUT_MS, withTimeout } from '../../services/withTimeout';
import { baseApi, defineCallable, defineRequest } from './baseApi';

export interface StoredPage {
  mime: string;
  base64: string;
}

/** Resolves to null when the page is not kept. */
async function loadStoredPage({ mediaStore }: Services, key: string): Promise<StoredPage | null> {
  try {
    const file = mediaStore && (await withTimeout(mediaStore.get(key), MEDIA_TIMEOUT_MS));
    return file && { mime: file.mime, base64: fromByteArray(file.bytes) };
  } catch (error) {
    throw isErrorInfo(error) ? error : new AppError('unavailable', `MediaStore.get: ${error}`);
  }
}

export const scansApi = baseApi.injectEndpoints({
  endpoints: build => ({
    readReceipt: build.mutation(defineCallable('readReceipt')),
    getStoredPage: build.query(defineRequest(loadStoredPage)),
  }),
});

export const { useGetStoredPageQuery } = scansApi;
