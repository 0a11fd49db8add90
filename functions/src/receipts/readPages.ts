import { AppError } from '../../../domain/protocol/errors';
import type { ReceiptLanguage } from './languages/receiptLanguage';
import { joinPages } from './layout/joinPages';
import { layOutPage, toCells, type PageRow } from './layout/layOutPage';
import { findGrayLevels, type GrayImage } from './pages/grayImage';
import { detectLanguage } from './parsing/detectLanguage';
import { parseReceipt, type ParsedReceipt, type ParsingContext } from './parsing/parseReceipt';
import { getRowText } from './parsing/row';
import { detectScript } from './recognition/detectScript';
import type { PaddleModels } from './recognition/paddleModels';
import { recognizePage, type RecognizedPage } from './recognition/recognizePage';
import { rereadSpan } from './recognition/rereadSpan';
import { straightenPage } from './recognition/straightenPage';
import type { TesseractPool } from './recognition/tesseractPool';

export interface Engines {
  paddle: PaddleModels;
  tesseract: TesseractPool;
}

export interface PagesReading {
  receipt: ParsedReceipt;
  language: ReceiptLanguage;
  rows: PageRow[];
}

/** With this much evidence for a language that PaddleOCR reads, no other script is tried. */
const CERTAIN_LANGUAGE_EVIDENCE = 2;
const MAX_BLANK_CONTRAST = 60;

function isBlank(page: GrayImage): boolean {
  const [darkLevel = 0, lightLevel = 0] = findGrayLevels(page, [0.01, 0.99]);
  return lightLevel - darkLevel < MAX_BLANK_CONTRAST;
}

async function chooseLanguage(
  engines: Engines,
  rows: PageRow[],
  firstPage: RecognizedPage,
): Promise<ReceiptLanguage> {
  const { language, evidence } = detectLanguage(rows.map(getRowText));
  if (evidence >= CERTAIN_LANGUAGE_EVIDENCE && language.code !== 'zh') {
    return language;
  }
  return (await detectScript(engines.tesseract, firstPage)) ?? language;
}

async function rereadRow(
  engines: Engines,
  row: PageRow,
  language: ReceiptLanguage,
): Promise<PageRow> {
  const spans = await Promise.all(
    row.spans.map(span => rereadSpan(engines.tesseract, row.frame.image, span, language)),
  );
  return { ...row, spans, cells: toCells(spans, row.frame) };
}

/** Reads one receipt from its decoded pages. */
export async function readPages(
  engines: Engines,
  images: GrayImage[],
  hints: Omit<ParsingContext, 'language'>,
): Promise<PagesReading> {
  const pages: RecognizedPage[] = [];
  for (const image of images) {
    const straightPage = await straightenPage(engines.paddle, image);
    if (straightPage) {
      pages.push(await recognizePage(engines.paddle, straightPage));
    }
  }
  if (!pages[0]) {
    throw new AppError(images.every(isBlank) ? 'blankPage' : 'notAReceipt', 'no page has text');
  }
  const firstRows = joinPages(pages.map(layOutPage));
  const language = await chooseLanguage(engines, firstRows, pages[0]);
  const context = { ...hints, language };
  const draft = parseReceipt(firstRows, context);
  const nameRowIndexes = [
    draft.merchant?.rowIndex,
    ...draft.lines.flatMap(line => line.rowIndexes),
  ];
  const rows = await Promise.all(
    firstRows.map((row, index) =>
      language.script || nameRowIndexes.includes(index) ? rereadRow(engines, row, language) : row,
    ),
  );
  const receipt = parseReceipt(rows, context);
  if (receipt.total === null && receipt.lines.length === 0) {
    throw new AppError('notAReceipt', 'the text has neither a total nor a priced line');
  }
  return { receipt, language, rows };
}
