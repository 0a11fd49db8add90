import { computeQuantile, computeSum, findMaxBy } from '../../statistics';
import type { AnalyzedRow } from '../analyzeRows';
import { isKeywordRow, listItemRows } from '../listItemRows';
import { sumWeights } from '../sumWeights';
import type { Vocabulary } from '../vocabulary';
import {
  areAdjacent,
  hasName,
  INDENT_TOLERANCE,
  scoreName,
  startsItem,
  type NamedRow,
} from './nameRows';

/** The step from a row of figures towards its name. */
type Direction = -1 | 1;

const MAX_CANDIDATE_COUNT = 5;
const MIN_NAME_SCORE = -1;
/** Few tills print the name below the figures, so that needs this much more evidence. */
const NAME_BELOW_MARGIN = 1.5;

function isColumnHeader(row: AnalyzedRow): boolean {
  const captionCount = row.cells.filter(({ text }) => !/\d/.test(text)).length;
  return (
    row.label !== null &&
    (captionCount > 2 || (row.label.role === 'columnHeader' && isKeywordRow(row)))
  );
}

/** Returns the texts from `amountRow` to the next amount, gap or column header, nearest first. */
function listCandidates(
  rows: AnalyzedRow[],
  amountRow: AnalyzedRow,
  direction: Direction,
): NamedRow[] {
  const candidates: NamedRow[] = [];
  let index = rows.indexOf(amountRow) + direction;
  for (; candidates.length < MAX_CANDIDATE_COUNT; index += direction) {
    const [row, nearer] = [rows[index], rows[index - direction]!];
    if (!row || row.amount || isColumnHeader(row)) {
      break;
    }
    if (!(direction < 0 ? areAdjacent(row, nearer) : areAdjacent(nearer, row))) {
      break;
    }
    if (hasName(row)) {
      candidates.push(row);
    }
  }
  return candidates;
}

/** True if a quantity, a unit price or an article number precedes the amount. */
function hasItemFigures({ quantity, amount, tokens }: AnalyzedRow): boolean {
  return (
    quantity !== null || tokens.slice(0, amount?.tokenIndex).some(({ text }) => /\d/.test(text))
  );
}

/** A row between two items counts for both directions, so the ends of the list decide. */
function inferDirection(
  rows: AnalyzedRow[],
  figureRows: AnalyzedRow[],
  vocabulary: Vocabulary,
): Direction {
  const scoreDirection = (direction: Direction) =>
    computeSum(
      figureRows.filter(hasItemFigures).map(row => {
        const scores = listCandidates(rows, row, direction).map(
          (candidate, offset) => scoreName(candidate, vocabulary) - 0.5 * offset,
        );
        return Math.max(MIN_NAME_SCORE, ...scores);
      }),
    );
  return scoreDirection(1) > scoreDirection(-1) + NAME_BELOW_MARGIN ? 1 : -1;
}

/** Returns how many rows of description most items have between their name and their figures. */
function inferNameOffset(rows: AnalyzedRow[], figureRows: AnalyzedRow[]): number {
  const offsets = figureRows
    .map(row => listCandidates(rows, row, -1))
    // The text above the first item may run on into the receipt's header.
    .filter(texts => texts.length > 0 && texts.length < 4 && texts.at(-1)!.index > 0)
    .map(texts => texts.length - 1);
  return offsets.length > 1 ? computeQuantile(offsets, 0.3) : 0;
}

/** Maps each priced row to the row with its name: itself, or the most name-like text beside it. */
export function findNameRows(
  rows: AnalyzedRow[],
  vocabulary: Vocabulary,
): Map<AnalyzedRow, NamedRow> {
  const figureRows = listItemRows(rows).filter(row => !row.name);
  const itemDirection = inferDirection(rows, figureRows, vocabulary);
  const usualOffset = itemDirection < 0 ? inferNameOffset(rows, figureRows) : 0;
  const nameRows = new Map<AnalyzedRow, NamedRow>();

  function findNameRow(amountRow: AnalyzedRow): NamedRow | undefined {
    const direction = hasItemFigures(amountRow) ? itemDirection : -1;
    const usedRows = [...nameRows.values()];
    const candidates = listCandidates(rows, amountRow, direction).filter(
      row => !usedRows.includes(row),
    );
    const [nearest] = candidates;
    const isItemDetail =
      amountRow.quantity?.source === 'product' ||
      (nearest?.label?.role === 'metadata' && hasItemFigures(amountRow));
    if (!nearest || (direction < 0 && isKeywordRow(nearest) && !isItemDetail)) {
      return nearest;
    }
    const margin = Math.min(...candidates.map(row => row.cells[0]!.left));
    const scoreCandidate = (row: NamedRow) =>
      scoreName(row, vocabulary) +
      sumWeights([
        [true, -0.3 * candidates.indexOf(row)],
        [candidates.indexOf(row) === usualOffset, 1],
        [startsItem(row) && scoreName(row, vocabulary) >= 1, 1.2],
        [row.cells[0]!.left > margin + 2 * INDENT_TOLERANCE, -0.8],
      ]);
    const best = findMaxBy(candidates, scoreCandidate)!;
    return scoreName(best, vocabulary) > MIN_NAME_SCORE ? best : undefined;
  }

  for (const row of rows.filter(({ amount }) => amount)) {
    const nameRow = hasName(row) ? row : findNameRow(row);
    if (nameRow) {
      nameRows.set(row, nameRow);
    }
  }
  return nameRows;
}
