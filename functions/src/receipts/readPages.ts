import { AppError } from '../../../domain/protocol/errors';
import { chooseLanguage } from './chooseLanguage';
import type { ReceiptLanguage } from './languages/receiptLanguage';
import { joinPages } from './layout/joinPages';
import { layOutPage, type PageRow } from './layout/layOutPage';
import { findGrayLevels, type GrayImage } from './pages/grayImage';
import { parseReceipt, type ParsedReceipt, type ParsingContext } from './parsing/parseReceipt';
import { getRowText } from './parsing/row';
import type { RecognitionModels } from './recognition/recognitionModels';
import { recognizePage, type RecognizedPage } from './recognition/recognizePage';
import { reviseSpans } from './recognition/reviseSpans';
import { straightenPage } from './recognition/straightenPage';
import { rereadFigures } from './rereadFigures';
import { rereadRows } from './rereadRows';
import { combineReadings } from './spelling/combineReadings';

export interface PagesReading {
  receipt: ParsedReceipt;
  language: ReceiptLanguage;
  rows: PageRow[];
}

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

async function layOutInLanguage(
  models: RecognitionModels,
  page: RecognizedPage,
  language: ReceiptLanguage,
): Promise<PageRow[]> {
  const { image, spans } = language.script ? await reviseSpans(models, page) : page;
  const combinedSpans = spans.map(span => ({
    ...span,
    glyphs: combineReadings([span.reading], span.region.height, language),
  }));
  return layOutPage({ image, spans: combinedSpans });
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
  models: RecognitionModels,
  images: GrayImage[],
  hints: Omit<ParsingContext, 'language'>,
): Promise<PagesReading> {
  const pages: RecognizedPage[] = [];
  for (const image of images.filter(hasInk)) {
    const straightPage = await straightenPage(models, image);
    if (straightPage) {
      pages.push(await recognizePage(models, straightPage));
    }
  }
  if (pages.length === 0) {
    throw new AppError(images.every(isBlank) ? 'blankPage' : 'notAReceipt', 'no page has text');
  }
  const language = chooseLanguage(
    pages.flatMap(layOutPage).map(getRowText),
    pages.flatMap(page => page.spans).flatMap(span => span.reading.letterSlots),
  );
  const rowsByPage = await Promise.all(pages.map(page => layOutInLanguage(models, page, language)));
  const context = { ...hints, language };
  let rows = await rereadRows(models, chooseRows(rowsByPage, context), context);
  let receipt = parseReceipt(rows, context);
  if (!receipt.isBalanced && receipt.total !== null) {
    rows = await rereadFigures(models, rows);
    receipt = parseReceipt(rows, context);
  }
  if (receipt.total === null && receipt.lines.length < MIN_LINE_COUNT_WITHOUT_TOTAL) {
    throw new AppError('notAReceipt', `the text has no total and ${receipt.lines.length} lines`);
  }
  if (receipt.isRefund) {
    throw new AppError('refundReceipt', 'the total and all items are negative');
  }
  return { receipt, language, rows };
}
