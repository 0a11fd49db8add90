import type { Label } from './classifyLabel';

/** A run of text. `left` and `right` are in line heights from the left edge of the page's text. */
export interface Cell {
  text: string;
  left: number;
  right: number;
  /** From 0 to 1. */
  confidence: number;
}

/** One printed row. `y` and `height` are in line heights of its page. */
export interface Row {
  cells: Cell[];
  y: number;
  height: number;
  /** Further readings of the row's last figures, from a second pass over the pixels. */
  alternativeTexts?: string[];
}

/** A row with what does not depend on the number format. */
export interface LabelledRow extends Row {
  index: number;
  label: Label | null;
}

/** Two spaces separate cells, so that a column gap differs from a word gap. */
export const CELL_SEPARATOR = '  ';

export function getRowText({ cells }: Row): string {
  return cells.map(cell => cell.text).join(CELL_SEPARATOR);
}

/** Returns the x of the character at `offset` in the row's text. */
export function getOffsetX({ cells }: Row, offset: number): number {
  let cellOffset = offset;
  for (const { text, left, right } of cells) {
    if (cellOffset <= text.length) {
      return left + ((right - left) * Math.max(cellOffset, 0)) / Math.max(text.length, 1);
    }
    cellOffset -= text.length + CELL_SEPARATOR.length;
  }
  return cells.at(-1)?.right ?? 0;
}

export function endsWithFigure(row: Row | undefined): boolean {
  return (
    row !== undefined && /(?:^|[^\d:-])\d{1,6}(?:[.,] ?\d{2,3})*\D{0,3}$/.test(getRowText(row))
  );
}

/** True for a number with a separator, and at most a sign and a tax letter beside it. */
export function isAmountCell({ text }: Cell): boolean {
  return /^\D{0,4}\d[\d ]*[.,] ?\d{2,3}\D{0,4}$/.test(text);
}
