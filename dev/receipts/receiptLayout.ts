/** Text at a position of the till's character grid. */
export interface GridCell {
  text: string;
  startColumn: number;
  endColumn: number;
  /** The edge that stays in place when the font is not monospaced. */
  alignment: 'left' | 'center' | 'right';
}

export interface GridRow {
  cells: GridCell[];
  isBold: boolean;
  isRule: boolean;
}

export interface ReceiptLayout {
  rows: GridRow[];
  columnCount: number;
}

/** East Asian characters fill two columns, and combining marks none. */
function countColumns(text: string): number {
  const wideCount = text.match(/[\u3000-\u9fff\uac00-\ud7af\uff01-\uff60]/g)?.length ?? 0;
  return text.replace(/\p{M}/gu, '').length + wideCount;
}

function splitCells(line: string): GridCell[] {
  return [...line.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }, cellIndex) => {
    const startColumn = countColumns(line.slice(0, index));
    const alignment = cellIndex > 0 && /^\P{L}*\d/u.test(text) ? 'right' : 'left';
    return { text, startColumn, endColumn: startColumn + countColumns(text), alignment };
  });
}

function layOutRow(line: string, columnCount: number): GridRow {
  const isBold = line.startsWith('!');
  const text = isBold ? line.slice(1) : line;
  if (text === '---') {
    return { cells: [], isBold, isRule: true };
  }
  if (text.startsWith('^')) {
    const startColumn = (columnCount - countColumns(text) + 1) / 2;
    const endColumn = columnCount - startColumn;
    const cell: GridCell = { text: text.slice(1), startColumn, endColumn, alignment: 'center' };
    return { cells: [cell], isBold, isRule: false };
  }
  const padding = ' '.repeat(columnCount - countColumns(text) + 1);
  return { cells: splitCells(text.replace('|', padding)), isBold, isRule: false };
}

/**
 * Lays out receipt markup, one row a line. `|` pushes the rest of a row to the right edge, a leading
 * `^` centers a row, a leading `!` prints it bold, `---` is a rule, and two spaces separate columns.
 * The indentation that all lines share is removed.
 */
export function layOutReceipt(markup: string): ReceiptLayout {
  const indentedLines = markup.replace(/^\n|\s+$/g, '').split('\n');
  const indentation = Math.min(
    ...indentedLines.filter(line => line.trim() !== '').map(line => line.search(/\S/)),
  );
  const lines = indentedLines.map(line => line.slice(indentation));
  const columnCount = Math.max(30, ...lines.map(line => countColumns(line) + 1));
  return { rows: lines.map(line => layOutRow(line, columnCount)), columnCount };
}
