import type { GrayImage } from './grayImage';

/** A decoded page is reduced to these bounds. */
export const MAX_PAGE_PIXELS = 4_000_000;
export const MAX_PAGE_EDGE = 6000;

/** An open image or PDF. */
export interface PageSource {
  pageCount: number;
  decodePage(pageIndex: number): Promise<GrayImage>;
  close(): void;
}
