import { computeSum } from '../statistics';
import type { AnalyzedRow } from './analyzeRows';
import type { Label } from './classifyLabel';
import { findProduct, type QuantityMatch } from './findQuantity';
import type { RowAmount } from './locateAmounts';
import { collectNameRows } from './names/collectNameRows';
import { areAdjacent, type NamedRow } from './names/nameRows';
import { hasGlossaryWord, joinNameParts } from './names/nameWords';
import { removeStrayNames } from './names/removeStrayNames';
import { getRowText } from './row';
import type { Vocabulary } from './vocabulary';

/** One printed amount with the rows that describe it: an item, a sum, a tax or a payment. */
export interface Entry {
  /** Top to bottom. */
  rows: AnalyzedRow[];
  amountRow: AnalyzedRow;
  amount: RowAmount;
  name: string;
  /** True if the translator knows a word of the name. */
  hasKnownName: boolean;
  label: Label | null;
  quantity: QuantityMatch | null;
}

/** A package size that starts a row, such as "750ml" or "6x25g", and is not multiplied. */
const SIZE_PATTERN =
  /^(?:[\d.,]+% )?(?:\d+ ?x ?)?\d+(?:[.,]\d\d?)? ?(?:[mcd]?l|gr?|oz)\b(?! *[x×*/])/i;

/** Leaves out damaged amounts, which in the header are mostly other numbers. */
export function sumLegibleAmounts(entries: Entry[]): number {
  return computeSum(entries.map(({ amount }) => (amount.isDamaged ? 0 : amount.value)));
}

/** Takes a figure between a name and its amount, outside the amount column, for a unit price. */
function removeUnitPrices(rows: AnalyzedRow[]): AnalyzedRow[] {
  return rows.map((row, index) => {
    const [previous, next] = [rows[index - 1], rows[index + 1]];
    const isInsideItem =
      previous?.name && !previous.amount && !next?.name && next?.amount?.isAligned;
    return isInsideItem && !row.name && !row.amount?.isAligned ? { ...row, amount: null } : row;
  });
}

/** Returns the size on the row below `lastNameRow`, if that is all that the till wrapped. */
function findWrappedSize(rows: AnalyzedRow[], lastNameRow: NamedRow | undefined): string[] {
  const row = lastNameRow && rows[rows.indexOf(lastNameRow) + 1];
  if (
    !row ||
    row.name ||
    (row.amount && row.quantity?.tokenIndexes[0] === 0) ||
    !areAdjacent(lastNameRow, row)
  ) {
    return [];
  }
  return SIZE_PATTERN.exec(getRowText(row))?.slice(0, 1) ?? [];
}

/** Returns the rows of a name, its amount, and any rows of figures between them. */
function listEntryRows(rows: AnalyzedRow[], amountRow: AnalyzedRow, nameRows: AnalyzedRow[]) {
  const firstIndex = nameRows[0]?.index ?? amountRow.index;
  return rows.filter(
    row =>
      row === amountRow ||
      nameRows.includes(row) ||
      (row.index > firstIndex && row.index < amountRow.index && !row.name && row.quantity),
  );
}

function findEntryQuantity(
  rows: AnalyzedRow[],
  amountRow: AnalyzedRow,
  amount: RowAmount,
): QuantityMatch | null {
  const quantities = [amountRow, ...rows].flatMap(row => row.quantity ?? []);
  // A wrapped item has its count on the first row and its unit price on the last.
  const factors = rows.flatMap(row =>
    row.factors.filter(({ tokenIndex, position }) =>
      row === amountRow ? tokenIndex < amount.tokenIndex : !row.name || position === 'leading',
    ),
  );
  return (
    quantities.find(({ source }) => source === 'product') ??
    (rows.length > 1 ? findProduct(factors, amount.value) : null) ??
    quantities[0] ??
    null
  );
}

/** Joins each amount with its name, which may be wrapped or stand on a row of its own. */
export function assembleEntries(analyzedRows: AnalyzedRow[], vocabulary: Vocabulary): Entry[] {
  const rows = removeUnitPrices(removeStrayNames(analyzedRows, vocabulary));
  const nameRowsByAmountRow = collectNameRows(rows, vocabulary);
  return rows.flatMap(amountRow => {
    const { amount } = amountRow;
    if (!amount || amount.value === 0) {
      return [];
    }
    const nameRows = nameRowsByAmountRow.get(amountRow) ?? [];
    const entryRows = listEntryRows(rows, amountRow, nameRows);
    const name = joinNameParts(
      [...nameRows.map(row => row.name.text), ...findWrappedSize(rows, nameRows.at(-1))],
      vocabulary,
    );
    return {
      rows: entryRows,
      amountRow,
      amount,
      name,
      hasKnownName: hasGlossaryWord(name, vocabulary),
      label: (nameRows[0] ?? amountRow).label,
      quantity: findEntryQuantity(entryRows, amountRow, amount),
    };
  });
}
