import type { ReceiptLanguage } from './languages/receiptLanguage';
import { toCells, type PageRow } from './layout/layOutPage';
import type { GrayImage } from './pages/grayImage';
import { parseReceipt, type ParsedReceipt, type ParsingContext } from './parsing/parseReceipt';
import { endsWithFigure } from './parsing/row';
import type { RecognitionModels } from './recognition/recognitionModels';
import { readRegion, type StripReading } from './recognition/recognizeGlyphs';
import type { TextSpan } from './recognition/recognizePage';
import { measureCertainty } from './recognition/slots';
import { getRelativeWidth, type TextRegion } from './recognition/textRegion';
import { combineReadings } from './spelling/combineReadings';

const SUFFICIENT_CONFIDENCE = 0.8;
const CERTAINTY_TOLERANCE = 0.1;
/** In line heights. */
const SIDE_MARGIN = 0.1;
/** In line heights. Longer text is prose, or a keyword that is found despite one wrong letter. */
const MAX_KEYWORD_WIDTH = 6;

function isDoubtful({ glyphs }: TextSpan): boolean {
  const letters = glyphs.filter(glyph => /\p{L}/u.test(glyph.character));
  return glyphs.length === 0 || letters.some(letter => letter.confidence < SUFFICIENT_CONFIDENCE);
}

function enlargeRegion(region: TextRegion, heightFactor: number): TextRegion {
  const margin = SIDE_MARGIN * region.height;
  const height = heightFactor * region.height;
  return { ...region, left: region.left - margin, right: region.right + margin, height };
}

/** Leaves out the views that distort the type, such as the usual one of double-width type. */
function selectClearReadings(readings: StripReading[]): StripReading[] {
  const certainties = readings.map(reading => measureCertainty(reading.letterSlots));
  const minCertainty = Math.max(...certainties) - CERTAINTY_TOLERANCE;
  return readings.filter((_, index) => certainties[index]! >= minCertainty);
}

async function rereadSpan(
  models: RecognitionModels,
  image: GrayImage,
  span: TextSpan,
  language: ReceiptLanguage,
): Promise<TextSpan> {
  const { region, reading } = span;
  const furtherReadings = await Promise.all(
    language.script!.views.map(({ heightFactor, stretch }) =>
      readRegion(models, image, enlargeRegion(region, heightFactor), { stretch }),
    ),
  );
  const readings = selectClearReadings([reading, ...furtherReadings]);
  return { ...span, glyphs: combineReadings(readings, region.height, language) };
}

/** True for a row that holds the merchant or a name, or would if a nameless line had one. */
function mayHaveName({ merchant, lines }: ParsedReceipt, index: number): boolean {
  return (
    merchant?.rowIndex === index ||
    lines.some(
      ({ name, rowIndexes }) =>
        rowIndexes.includes(index) || (name === '' && rowIndexes.includes(index + 1)),
    )
  );
}

/** Reads the doubtful names and keywords in `rows` again from other crops. Latin ones gain nothing. */
export async function rereadRows(
  models: RecognitionModels,
  rows: PageRow[],
  context: ParsingContext,
): Promise<PageRow[]> {
  if (!context.language.script) {
    return rows;
  }
  const draft = parseReceipt(rows, context);

  async function rereadRow(row: PageRow, index: number): Promise<PageRow> {
    const mayBeKeyword = ({ region }: TextSpan) =>
      endsWithFigure(row) && getRelativeWidth(region) < MAX_KEYWORD_WIDTH;
    const spans = await Promise.all(
      row.spans.map(span =>
        isDoubtful(span) && (mayHaveName(draft, index) || mayBeKeyword(span))
          ? rereadSpan(models, row.frame.image, span, context.language)
          : span,
      ),
    );
    return { ...row, spans, cells: toCells(spans, row.frame) };
  }

  return Promise.all(rows.map(rereadRow));
}
