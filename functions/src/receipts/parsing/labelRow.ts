import { classifyLabel, type Label } from './classifyLabel';
import { isCurrencyMark } from './detectCurrency';
import { repairWords } from './names/repairWords';
import { normalizeText } from './normalizeText';
import { getRowText, type Cell, type LabelledRow, type Row } from './row';
import type { Vocabulary } from './vocabulary';

/** Wide type leaves so large a gap at a decimal separator that one number becomes two cells. */
function joinSplitNumbers(cells: Cell[]): Cell[] {
  const joined: Cell[] = [];
  for (const cell of cells) {
    const previous = joined.at(-1);
    if (previous && /\d[.,]$/.test(previous.text) && /^\d{2,3}\D{0,3}$/.test(cell.text)) {
      joined[joined.length - 1] = {
        ...previous,
        text: previous.text + cell.text,
        right: cell.right,
      };
    } else {
      joined.push(cell);
    }
  }
  return joined;
}

/** "Total items 3" is a counter. "Total 3 items 8.79" and "Total items 3  8.79" are totals. */
function findLabel(text: string, vocabulary: Vocabulary): Label | null {
  const label = classifyLabel(text, vocabulary);
  const hasCountAndAmount = /^\D*\d+[^\d.,]+\d+[.,]\d/.test(text);
  if (label?.role !== 'counter' || !hasCountAndAmount) {
    return label;
  }
  const wordLabels = text.split(' ').map(word => classifyLabel(word, vocabulary));
  return wordLabels.find(wordLabel => /total/.test(wordLabel?.role ?? '')) ?? label;
}

/** Normalizes the text of `row` and finds its keywords. */
export function labelRow(row: Row, index: number, vocabulary: Vocabulary): LabelledRow {
  const correctText = (text: string) =>
    vocabulary.corrections.reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      text,
    );
  const normalizedRow = {
    ...row,
    cells: joinSplitNumbers(row.cells).map(cell => ({
      ...cell,
      text: repairWords(normalizeText(correctText(cell.text)), vocabulary),
    })),
    alternativeTexts: row.alternativeTexts?.map(text => normalizeText(correctText(text))),
  };
  const labelText = getRowText(normalizedRow).replace(/(?<=[\s\d])[\p{L}\p{M}]+/gu, word =>
    isCurrencyMark(word) ? '' : word,
  );
  return { ...normalizedRow, index, label: findLabel(labelText, vocabulary) };
}
