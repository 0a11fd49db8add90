import { AppError } from '../../../domain/protocol/errors';
import type { ReceiptLanguage } from './languages/receiptLanguage';
import { joinPages } from './layout/joinPages';
import { layOutPage, type PageRow } from './layout/layOutPage';
import { findGrayLevels, type GrayImage } from './pages/grayImage';
import { detectLanguage } from './parsing/detectLanguage';
import { parseReceipt, type ParsedReceipt, type ParsingContext } from './parsing/parseReceipt';
import { getRowText } from './parsing/row';
import { createSpanRereader } from './recognition/createSpanRereader';
import { detectScript } from './recognition/detectScript';
import type { PaddleModels } from './recognition/paddleModels';
import { recognizePage, type RecognizedPage } from './recognition/recognizePage';
import { RAW_VIEW, VOTING_VIEWS } from './recognition/recognizeWithTesseract';
import { straightenPage } from './recognition/straightenPage';
import type { TesseractPool } from './recognition/tesseractPool';
import { rereadFigures } from './rereadFigures';
import { rereadLabels, rereadNames } from './rereadRows';
import { findMaxBy } from './statistics';

export interface Engines {
  paddle: PaddleModels;
  tesseract: TesseractPool;
}

export interface PagesReading {
  receipt: ParsedReceipt;
  language: ReceiptLanguage;
  rows: PageRow[];
}

/**
 * With this much evidence, no script is tried. English and Chinese are exempt: receipts in every
 * script print English words, and Japanese ones print ideographs.
 */
const CERTAIN_LANGUAGE_EVIDENCE = 2;
/** Any sign or letter may have one row that ends in a number. */
const MIN_LINE_COUNT_WITHOUT_TOTAL = 2;
const MAX_EVEN_CONTRAST = 12;
const MAX_BLANK_CONTRAST = 60;

/** Returns the range of gray levels without the darkest and the lightest `outlierShare`. */
function measureContrast(page: GrayImage, outlierShare: number): number {
  const [darkLevel = 0, lightLevel = 0] = findGrayLevels(page, [outlierShare, 1 - outlierShare]);
  return lightLevel - darkLevel;
}

/** False for a page so even that detecting text on it would only take time. */
function hasInk(page: GrayImage): boolean {
  return measureContrast(page, 0.0001) > MAX_EVEN_CONTRAST;
}

function isBlank(page: GrayImage): boolean {
  return measureContrast(page, 0.01) < MAX_BLANK_CONTRAST;
}

async function chooseLanguage(
  engines: Engines,
  rows: PageRow[],
  samplePage: RecognizedPage,
): Promise<ReceiptLanguage> {
  const { language, evidence } = detectLanguage(rows.map(getRowText));
  if (evidence >= CERTAIN_LANGUAGE_EVIDENCE && language.tesseractModel !== null) {
    return language;
  }
  return (await detectScript(engines.tesseract, samplePage)) ?? language;
}

/** Rows that repeat across a page break are an overlap, unless only both copies add up. */
function chooseRows(rowsByPage: PageRow[][], context: ParsingContext): PageRow[] {
  const allRows = rowsByPage.flat();
  const joinedRows = joinPages(rowsByPage);
  const isRepetition =
    joinedRows.length < allRows.length &&
    !parseReceipt(joinedRows, context).isBalanced &&
    parseReceipt(allRows, context).isBalanced;
  return isRepetition ? allRows : joinedRows;
}

/** Reads one receipt from its decoded pages. */
export async function readPages(
  engines: Engines,
  images: GrayImage[],
  hints: Omit<ParsingContext, 'language'>,
): Promise<PagesReading> {
  const pages: RecognizedPage[] = [];
  for (const image of images.filter(hasInk)) {
    const straightPage = await straightenPage(engines.paddle, image);
    if (straightPage) {
      pages.push(await recognizePage(engines.paddle, straightPage));
    }
  }
  if (pages.length === 0) {
    throw new AppError(images.every(isBlank) ? 'blankPage' : 'notAReceipt', 'no page has text');
  }
  const rowsByPage = pages.map(layOutPage);
  const fullestPage = findMaxBy(pages, page => page.spans.length)!;
  const language = await chooseLanguage(engines, rowsByPage.flat(), fullestPage);
  const context = { ...hints, language };
  const firstRows = chooseRows(rowsByPage, context);
  const rereadSpan = createSpanRereader(engines.tesseract, language);
  let rows = language.script ? await rereadLabels(rereadSpan, firstRows) : firstRows;
  const nameViews = language.script ? VOTING_VIEWS : [RAW_VIEW];
  rows = await rereadNames(rereadSpan, rows, parseReceipt(rows, context), nameViews);
  let receipt = parseReceipt(rows, context);
  if (!receipt.isBalanced && receipt.total !== null) {
    rows = await rereadFigures(engines.paddle, rows);
    receipt = parseReceipt(rows, context);
  }
  if (receipt.total === null && receipt.lines.length < MIN_LINE_COUNT_WITHOUT_TOTAL) {
    throw new AppError('notAReceipt', `the text has no total and ${receipt.lines.length} lines`);
  }
  return { receipt, language, rows };
}
