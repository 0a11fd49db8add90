import { AppError } from '../../../domain/protocol/errors';

const MAX_LONG_EDGE_PX = 2000;

/** Opens the browser's file chooser. Resolves to an empty array when the user cancels. */
export function chooseFiles({ accept = '', multiple = false } = {}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    // Browsers open a chooser only within a few seconds of a tap.
    if (navigator.userActivation.isActive) {
      input.click();
    } else {
      resolve([]);
    }
  }).finally(() => input.remove());
}

/** Decodes `file` upright according to its EXIF orientation, with a long edge of at most 2000 px. */
export async function drawImageFile(file: File): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(file, { imageOrientation: 'from-image' }).catch(() => {
    throw new AppError('fileCorrupt', `Cannot decode the file of type "${file.type}" as an image`);
  });
  const scale = Math.min(1, MAX_LONG_EDGE_PX / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));

  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new AppError('cameraUnavailable', 'OffscreenCanvas has no 2d context');
  }
  // JPEG has no alpha channel, so transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context;
}
