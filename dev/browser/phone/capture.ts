import { AppError } from '../../../domain/protocol/errors';
import type { Camera, PdfPicker, PickedFile } from '../../../src/types/device';
import { fetchSampleFile } from '../sampleReceiptClient';
import { chooseFiles, drawImageFile } from './files';
import type { SettingsStore } from './phoneSettings';

const JPEG_QUALITY = 0.8;
const PDF_MIME = 'application/pdf';

function toPickedFile(blob: Blob, name: string): PickedFile {
  return {
    uri: URL.createObjectURL(blob),
    name,
    mime: blob.type,
    byteCount: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
  };
}

async function compressImage(file: File): Promise<PickedFile> {
  const { canvas } = await drawImageFile(file);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return toPickedFile(jpeg, file.name);
}

/** Returns the selected sample if its type starts with `mimePrefix`, and otherwise null. */
async function loadSample(settings: SettingsStore, mimePrefix: string): Promise<File | null> {
  const { sampleReceiptName } = settings.get();
  const file = sampleReceiptName === null ? null : await fetchSampleFile(sampleReceiptName);
  return file?.type.startsWith(mimePrefix) ? file : null;
}

export function createCamera(settings: SettingsStore): Camera {
  async function pickPhotos(maxCount: number): Promise<PickedFile[]> {
    const sample = await loadSample(settings, 'image/');
    const files = sample ? [sample] : await chooseFiles({ multiple: maxCount > 1 });
    return Promise.all(files.slice(0, maxCount).map(compressImage));
  }

  async function takePhoto(): Promise<PickedFile | null> {
    if (settings.get().isCameraDenied) {
      throw new AppError('cameraPermissionDenied', 'isCameraDenied is set');
    }
    const [photo] = await pickPhotos(1);
    return photo ?? null;
  }

  return { takePhoto, pickPhotos };
}

export function createPdfPicker(settings: SettingsStore): PdfPicker {
  return {
    async pickPdf() {
      const sample = await loadSample(settings, PDF_MIME);
      const [file] = sample ? [sample] : await chooseFiles({ accept: PDF_MIME });
      return file ? toPickedFile(file, file.name) : null;
    },
  };
}
