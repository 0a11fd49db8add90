import { endsWithFigure, getOffsetX, getRowText, type LabelledRow } from './row';

const DAY_AND_MONTH = String.raw`(?:0?\d|1[0-2])/\d\d|\d\d/(?:0\d|1[0-2])|\d\d\.\d\d\.|\d\d?[ -]?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)`;
const DATE_PATTERN = new RegExp(
  String.raw`^(?:(?:${DAY_AND_MONTH})(?:[ /-]?(?:20)?\d\d)?|\d{2,4}-\d\d-\d{2,4}|\d\d:\d\d)(?: |$)`,
  'i',
);
const MIN_DATED_ROW_COUNT = 2;

function removeDate(row: LabelledRow): LabelledRow {
  const [first, ...others] = row.cells;
  const dateLength = DATE_PATTERN.exec(first?.text ?? '')?.[0].length;
  if (!first || !dateLength) {
    return row;
  }
  const rest = { ...first, text: first.text.slice(dateLength), left: getOffsetX(row, dateLength) };
  return { ...row, cells: rest.text === '' ? others : [rest, ...others] };
}

/** Removes the date or time that starts each item of a hotel folio or a bar tab. */
export function removeDateColumn(rows: LabelledRow[]): LabelledRow[] {
  const datedRows = rows.filter(
    row =>
      removeDate(row) !== row &&
      endsWithFigure(row) &&
      /\p{L}{2}.* {2}.*\d[.,]\d+\D*$/u.test(getRowText(removeDate(row))),
  );
  if (datedRows.length < MIN_DATED_ROW_COUNT) {
    return rows;
  }
  const isAmongItems = ({ index }: LabelledRow) =>
    index >= datedRows[0]!.index && index <= datedRows.at(-1)!.index;
  return rows.map(row => (isAmongItems(row) ? removeDate(row) : row));
}
