import type { PickedFile } from './device';

export type PageOrigin = 'camera' | 'library' | 'pdf';

/** One photo, or a whole PDF. */
export interface ScanPage {
  id: string;
  origin: PageOrigin;
  file: PickedFile;
}

/** The server reads and charges each `scanId` once, so different pages need a different id. */
export interface ScanInput {
  tripId: string;
  scanId: string;
  pages: readonly ScanPage[];
}

/** `preparing` uploads a page, or encodes it for the request when there is no MediaStore. */
export type ScanProgress = { step: 'preparing'; pageIndex: number } | { step: 'reading' };
