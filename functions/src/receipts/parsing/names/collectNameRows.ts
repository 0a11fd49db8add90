import { clampValue, computeSum } from '../../statistics';
import type { AnalyzedRow } from '../analyzeRows';
import { isKeywordRow } from '../listItemRows';
import type { Vocabulary } from '../vocabulary';
import { findNameRows } from './findNameRows';
import { measureNameColumn } from './nameColumn';
import { areAdjacent, isFreeText, type NamedRow } from './nameRows';
import { scoreWrapAbove, scoreWrapBelow } from './scoreWrap';

type Side = 'above' | 'below';

interface WrappedName {
  amountRow: AnalyzedRow;
  /** Top to bottom. */
  rows: NamedRow[];
}

const MAX_NAME_ROW_COUNT = 4;
/** The most that the wraps on one side of their amounts count against a wrap on the other. */
const MAX_SIDE_BIAS = 1.5;

function isBesideAmount({ amountRow }: WrappedName): boolean {
  return amountRow.name !== null;
}

/** Maps each priced row to all the rows of its name, top to bottom. */
export function collectNameRows(
  rows: AnalyzedRow[],
  vocabulary: Vocabulary,
): Map<AnalyzedRow, NamedRow[]> {
  const nameRows = findNameRows(rows, vocabulary);
  const column = measureNameColumn(rows, nameRows);
  const usedRows = new Set(nameRows.values());
  const names = [...nameRows].map(([amountRow, nameRow]) => ({ amountRow, rows: [nameRow] }));
  const itemNames = names.filter(name => !isKeywordRow(name.rows[0]!));

  function findExtension(name: WrappedName, side: Side) {
    const edge = name.rows.at(side === 'above' ? 0 : -1)!;
    const row = rows[rows.indexOf(edge) + (side === 'above' ? -1 : 1)];
    if (!isFreeText(row) || usedRows.has(row) || name.rows.length === MAX_NAME_ROW_COUNT) {
      return null;
    }
    const [upper, lower] = side === 'above' ? [row, edge] : [edge, row];
    const pair = { upper, lower, isBesideFigures: isBesideAmount(name), column, vocabulary };
    if (!areAdjacent(upper, lower)) {
      return null;
    }
    const isAboveFigures = row.index < name.amountRow.index;
    return {
      row,
      score: side === 'above' ? scoreWrapAbove(pair) : scoreWrapBelow(pair, isAboveFigures),
    };
  }

  function extendName(name: WrappedName, side: Side, minScore: number): void {
    const extension = findExtension(name, side);
    if (extension && extension.score > minScore) {
      usedRows.add(extension.row);
      name.rows.splice(side === 'above' ? 0 : name.rows.length, 0, extension.row);
      extendName(name, side, minScore);
    }
  }

  // A till prints the amount on the first row of every wrapped name, or on the last.
  const sumEvidence = (side: Side) =>
    computeSum(
      itemNames
        .filter(name => isBesideAmount(name) && column.nameRows.includes(name.rows[0]!))
        .map(name => Math.max(findExtension(name, side)?.score ?? 0, 0)),
    );
  const bias = sumEvidence('above') - sumEvidence('below');
  const [usualSide, otherSide]: [Side, Side] = bias > 0 ? ['above', 'below'] : ['below', 'above'];
  const otherSideMinScore = clampValue(Math.abs(bias), 0, MAX_SIDE_BIAS);
  itemNames.forEach(name => extendName(name, usualSide, 0));
  itemNames.forEach(name =>
    extendName(name, otherSide, isBesideAmount(name) ? otherSideMinScore : 0),
  );
  return new Map(names.map(name => [name.amountRow, name.rows]));
}
