import type { CalendarDay } from '../../../../domain/calendarDay';
import type { Adjustment } from '../../../../domain/documents/bill';
import { getDecimalCount } from '../../../../domain/money/currencies';
import type { ReceiptLanguage } from '../languages/receiptLanguage';
import { computeSum, findMaxBy } from '../statistics';
import { analyzeRows } from './analyzeRows';
import { assembleEntries } from './assembleEntries';
import { attachQuantityRows } from './attachQuantityRows';
import { buildLines, type ParsedLine } from './buildLines';
import { correctMagnitude } from './correctMagnitude';
import { detectCurrency } from './detectCurrency';
import { findDate } from './findDate';
import { findMerchant, type Merchant } from './findMerchant';
import { isRefund } from './isRefund';
import { labelCategorySums } from './labelCategorySums';
import { labelRow } from './labelRow';
import { labelSurcharge } from './labelSurcharge';
import { listAmountShifts } from './listAmountShifts';
import { nameFuelSale } from './nameFuelSale';
import { openBundles } from './openBundles';
import type { NumberFormat } from './parseNumber';
import { reconcileEntries } from './reconcileEntries';
import { relabelEntries } from './relabelEntries';
import { removeBackgroundText } from './removeBackgroundText';
import { removeDateColumn } from './removeDateColumn';
import { removeTipSuggestions } from './removeTipSuggestions';
import { getRowText, type Row } from './row';
import { createVocabulary, type Vocabulary } from './vocabulary';

export interface ParsingContext {
  language: ReceiptLanguage;
  tripCurrencies: string[];
  today: CalendarDay;
}

/** Amounts are in thousandths of `currency`. */
export interface ParsedReceipt {
  merchant: Merchant | null;
  date: CalendarDay | null;
  currency: string;
  total: number | null;
  lines: ParsedLine[];
  adjustments: Adjustment[];
  /** True if the lines and the adjustments add up to the total. */
  isBalanced: boolean;
  /** True if the amounts were paid back. They are positive all the same. */
  isRefund: boolean;
  /** How unusual the reading is. Of two readings of one receipt, the lower is more likely. */
  cost: number;
}

/** A moved amount column must make the reading this much more usual. */
const AMOUNT_SHIFT_COST = 2;

/** In order. Each one judges entries by the others, before the search. */
const ENTRY_REFINEMENTS = [
  removeTipSuggestions,
  openBundles,
  relabelEntries,
  labelCategorySums,
  labelSurcharge,
];

/** Returns the formats worth trying, each with a cost for how badly it fits the printed numbers. */
function listNumberFormats(rowTexts: string[], currency: string) {
  const countRows = (pattern: RegExp) => rowTexts.filter(text => pattern.test(text)).length;
  const decimalRowCount = countRows(/\d[.,](?:\d\d|-)(?![\d.,/]| ?%)/);
  const integerRowCount = countRows(/(?:\d[.,]\d{3}|(?: {2}|\p{Sc})\d{2,6}(?: \d{3})?)\D{0,4}$/u);
  const decimalShare = decimalRowCount / Math.max(decimalRowCount + integerRowCount, 1);
  const costsByDecimalCount: [NumberFormat['decimalCount'], number][] = [
    [2, decimalShare < 0.3 ? 4 : 0],
    [0, decimalShare < 0.3 ? 0 : 1 + 4.5 * decimalShare],
  ];
  if (getDecimalCount(currency) === 3) {
    costsByDecimalCount.push([3, -1]);
  }
  const groupings =
    countRows(/(?<![\d.,])\d{1,3} \d{3}(?:[.,]\d\d)?\D{0,5}$/) > 0 ? [false, true] : [false];
  return costsByDecimalCount.flatMap(([decimalCount, cost]) =>
    groupings.map(hasSpaceGrouping => ({
      format: { decimalCount, hasSpaceGrouping },
      cost: cost - (hasSpaceGrouping ? 0.05 : 0),
    })),
  );
}

function parseRows(rows: Row[], context: ParsingContext, vocabulary: Vocabulary): ParsedReceipt {
  const { language, tripCurrencies, today } = context;
  const labelledRows = removeBackgroundText(rows).map((row, index) =>
    labelRow(row, index, vocabulary),
  );
  const rowTexts = labelledRows.map(getRowText);
  const evidence = { rowTexts, languageCode: language.code, tripCurrencies };
  const likelyCurrency = detectCurrency({
    ...evidence,
    totalRowText: '',
    amounts: [],
    isTaxAdded: false,
  });

  const undatedRows = removeDateColumn(labelledRows);
  const reconciliations = listNumberFormats(rowTexts, likelyCurrency).map(({ format, cost }) => {
    const analyzedRows = attachQuantityRows(analyzeRows(undatedRows, format, vocabulary));
    const entries = ENTRY_REFINEMENTS.reduce(
      (refinedEntries, refine) => refine(refinedEntries),
      assembleEntries(analyzedRows, vocabulary),
    );
    const reconciliation = reconcileEntries(entries);
    return { ...reconciliation, cost: reconciliation.cost + cost };
  });
  const bestReconciliation = findMaxBy(reconciliations, candidate => -candidate.cost)!;
  const { assignments, total, cost } = bestReconciliation;
  const { lines, adjustments } = buildLines(assignments);

  const currency = detectCurrency({
    ...evidence,
    totalRowText: total ? getRowText(total.entry.amountRow) : '',
    amounts: [...lines.map(line => line.amount), ...(total ? [total.value] : [])],
    isTaxAdded: adjustments.some(adjustment => adjustment.kind === 'tax'),
  });
  const sum =
    computeSum(lines.map(line => line.amount - line.discount)) +
    computeSum(adjustments.map(adjustment => adjustment.amount));
  const receipt = {
    merchant: findMerchant(labelledRows.slice(0, lines[0]?.rowIndexes[0])),
    date: findDate(rowTexts, { languageCode: language.code, currency, today }),
    currency,
    total: total?.value ?? null,
    lines,
    adjustments,
    isBalanced: sum === total?.value,
    isRefund: isRefund(bestReconciliation),
    cost,
  };
  return nameFuelSale(receipt, labelledRows);
}

/** Reads the fields, lines and adjustments of a receipt from its rows of positioned text. */
export function parseReceipt(rows: Row[], context: ParsingContext): ParsedReceipt {
  const vocabulary = createVocabulary(context.language);
  const receipt = parseRows(rows, context, vocabulary);
  const shiftedReceipts = (receipt.cost > AMOUNT_SHIFT_COST ? listAmountShifts(rows) : [])
    .map(shiftedRows => parseRows(shiftedRows, context, vocabulary))
    .filter(({ isBalanced, cost }) => isBalanced && cost + AMOUNT_SHIFT_COST < receipt.cost);
  return correctMagnitude(findMaxBy(shiftedReceipts, ({ cost }) => -cost) ?? receipt, rows);
}
