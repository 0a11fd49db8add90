import { useRef } from 'react';
import { createId } from '../../services/createId';
import type { Services } from '../../services/services';
import type { PickedFile } from '../../types/device';
import type { PageOrigin, ScanPage } from '../../types/scan';
import { useServices } from '../useServices';

async function pickFiles(
  { camera, pdfPicker }: Services,
  origin: PageOrigin,
  maxCount: number,
): Promise<PickedFile[]> {
  if (origin === 'library') {
    return camera.pickPhotos(maxCount);
  }
  const file = await (origin === 'camera' ? camera.takePhoto() : pdfPicker.pickPdf());
  return file ? [file] : [];
}

/** Returns a function that opens the camera or a picker. It resolves to [] if the user cancels. */
export function usePagePicker(): (origin: PageOrigin, maxCount: number) => Promise<ScanPage[]> {
  const services = useServices();
  // The native pickers keep one callback, so a double tap would lose the first result.
  const isOpen = useRef(false);

  return async (origin, maxCount) => {
    if (isOpen.current) {
      return [];
    }
    isOpen.current = true;
    try {
      const files = await pickFiles(services, origin, maxCount);
      return files.map(file => ({ id: createId(), origin, file }));
    } finally {
      isOpen.current = false;
    }
  };
}
