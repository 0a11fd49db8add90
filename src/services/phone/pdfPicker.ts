import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { MAX_FILE_BYTES } from '../../../domain/limits';
import { AppError } from '../../../domain/protocol/errors';
import type { PdfPicker } from '../../types/device';
import { openLocalFile } from './localFile';

// keepLocalCopy puts each copy in a new directory, so a constant name overwrites nothing.
const LOCAL_FILE_NAME = 'receipt.pdf';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ type: types.pdf });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Returns the file:// URI of the copy. Access to the picker's own `uri` is temporary. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new AppError('fileCorrupt', `keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

export const pdfPicker: PdfPicker = {
  async pickPdf() {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    // Some Android document providers ignore the requested type.
    if (!document.hasRequestedType) {
      throw new AppError('fileCorrupt', `Expected application/pdf, got ${document.type}`);
    }
    // Checked before the copy, which downloads a document that is in cloud storage.
    if (document.size !== null && document.size > MAX_FILE_BYTES) {
      throw new AppError('fileTooLarge', `size ${document.size} exceeds ${MAX_FILE_BYTES} bytes`);
    }
    return openLocalFile({
      uri: await copyToCache(document.uri),
      name: document.name ?? LOCAL_FILE_NAME,
      mime: 'application/pdf',
    });
  },
};
