import './mockNativeModules';
import { writeFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { MAX_FILE_BYTES } from '../../domain/limits';
import { pdfPicker } from '../../src/services/phone/pdfPicker';

const DOCUMENT = { uri: 'content://files/7', name: 'Hotel.pdf', size: 5, hasRequestedType: true };
const LOCAL_URI = 'file:///cache/1/receipt.pdf';

beforeEach(async () => {
  jest.clearAllMocks();
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: LOCAL_URI }]);
  await writeFile(LOCAL_URI, '%PDF-');
});

test('returns the local copy under the original name', async () => {
  const file = await pdfPicker.pickPdf();
  expect(file).toMatchObject({ uri: LOCAL_URI, name: 'Hotel.pdf', mime: 'application/pdf' });
  expect(Buffer.from(await file.readBytes()).toString()).toBe('%PDF-');
});

test('measures the copy when the provider reports no size', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: null }]);
  expect(await pdfPicker.pickPdf()).toMatchObject({ byteCount: 5 });
});

test('returns null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pdfPicker.pickPdf()).toBeNull();
});

test('rethrows any other picker error', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(pdfPicker.pickPdf()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('rejects an oversized document without copying it', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: MAX_FILE_BYTES + 1 }]);
  await expect(pdfPicker.pickPdf()).rejects.toMatchObject({ code: 'fileTooLarge' });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('rejects a document of another type', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, hasRequestedType: false }]);
  await expect(pdfPicker.pickPdf()).rejects.toMatchObject({ code: 'fileCorrupt' });
});

test('rejects when keepLocalCopy resolves with an error status', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
  await expect(pdfPicker.pickPdf()).rejects.toMatchObject({ code: 'fileCorrupt' });
});
