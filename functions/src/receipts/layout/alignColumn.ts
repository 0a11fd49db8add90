import { findMaxBy } from '../statistics';

/** A cell of the amount column, with its vertical offset from each row, in line heights. */
export interface ColumnCell {
  y: number;
  /** Infinity for a row that the cell cannot join. */
  offsets: number[];
}

interface Alignment {
  cost: number;
  rowIndexes: (number | null)[];
  lastMatch: { rowIndex: number; offset: number; y: number } | null;
}

const MAX_OFFSET = 1.3;
const UNMATCHED_COST = 1.1;
const OFFSET_WEIGHT = 0.7;
const DRIFT_WEIGHT = 3;

function computeMatchCost({ lastMatch }: Alignment, cell: ColumnCell, offset: number): number {
  // The offset of a cell far above says little about this one.
  const correlation = lastMatch ? 1 / (1 + ((cell.y - lastMatch.y) / 5) ** 2) : 0;
  const drift = offset - correlation * (lastMatch?.offset ?? 0);
  return OFFSET_WEIGHT * offset ** 2 + DRIFT_WEIGHT * Math.max(correlation, 0.4) * drift ** 2;
}

/**
 * Returns the row index of each cell, or null for a cell on a row of its own. A crease shifts
 * neighboring amounts alike, so the order is kept and a change of offset costs more than an offset.
 */
export function alignColumn(cells: ColumnCell[]): (number | null)[] {
  let alignments: Alignment[] = [{ cost: 0, rowIndexes: [], lastMatch: null }];
  for (const cell of cells) {
    const bestByLastRow = new Map<number, Alignment>();
    const keepIfBest = (alignment: Alignment) => {
      const key = alignment.lastMatch?.rowIndex ?? -1;
      if (alignment.cost < (bestByLastRow.get(key)?.cost ?? Infinity)) {
        bestByLastRow.set(key, alignment);
      }
    };
    for (const alignment of alignments) {
      const { cost, rowIndexes, lastMatch } = alignment;
      keepIfBest({ cost: cost + UNMATCHED_COST, rowIndexes: [...rowIndexes, null], lastMatch });
      cell.offsets.forEach((offset, rowIndex) => {
        if (rowIndex > (lastMatch?.rowIndex ?? -1) && Math.abs(offset) < MAX_OFFSET) {
          keepIfBest({
            cost: cost + computeMatchCost(alignment, cell, offset),
            rowIndexes: [...rowIndexes, rowIndex],
            lastMatch: { rowIndex, offset, y: cell.y },
          });
        }
      });
    }
    alignments = [...bestByLastRow.values()].sort((a, b) => a.cost - b.cost).slice(0, 8);
  }
  return findMaxBy(alignments, alignment => -alignment.cost)!.rowIndexes;
}
