import type { GrayImage } from '../pages/grayImage';
import type { Cell, Row } from '../parsing/row';
import { computeConfidence, joinGlyphs, omitSpaces, type Glyph } from '../recognition/glyph';
import type { RecognizedPage, TextSpan } from '../recognition/recognizePage';
import { isNarrowRegion } from '../recognition/refineRegions';
import { clampValue, computeMedian, computeQuantile, computeShare } from '../statistics';
import { groupRows } from './groupRows';

/** The pixels of a page, and how they map to the parser's units. */
export interface PageFrame {
  image: GrayImage;
  textLeft: number;
  lineHeight: number;
}

/** A row that keeps its spans, so that it can be read again. */
export interface PageRow extends Row {
  frame: PageFrame;
  spans: TextSpan[];
}

/** Between the centers of two glyphs, in line heights. */
const MIN_COLUMN_GAP = 1.15;
/** Short text below this confidence is a stain, a crease or the table. */
const NOISE_CONFIDENCE = 0.45;
/** In line heights. A tax letter stands nearer to its amount. */
const MAX_SPECK_DISTANCE = 3;

function splitAtColumnGaps({ region, glyphs }: TextSpan): Glyph[][] {
  const letters = omitSpaces(glyphs);
  const pitch = computeQuantile(
    letters.slice(1).map((glyph, index) => glyph.x - letters[index]!.x),
    0.4,
  );
  const minGap = Math.max(MIN_COLUMN_GAP * region.height, 2.7 * pitch);
  const groups: Glyph[][] = [[]];
  glyphs.forEach((glyph, index) => {
    const [previous, next] = [glyphs[index - 1], glyphs[index + 1]];
    if (glyph.character === ' ' && (!previous || !next || next.x - previous.x > minGap)) {
      groups.push([]);
    } else {
      groups.at(-1)!.push(glyph);
    }
  });
  return groups.filter(group => group.length > 0);
}

export function toCells(spans: TextSpan[], { textLeft, lineHeight }: PageFrame): Cell[] {
  return spans
    .flatMap(splitAtColumnGaps)
    .map(glyphs => ({
      text: joinGlyphs(glyphs),
      left: (glyphs[0]!.x - textLeft) / lineHeight - 0.2,
      right: (glyphs.at(-1)!.x - textLeft) / lineHeight + 0.2,
      confidence: computeConfidence(glyphs),
    }))
    .filter(({ text, confidence }) => text.length > 2 || confidence >= NOISE_CONFIDENCE);
}

/** The detector boxes katakana and lowercase words tightly, which cuts off their marks. */
function growToLineHeight(span: TextSpan, lineHeight: number): TextSpan {
  const height = clampValue(lineHeight, span.region.height, 1.25 * span.region.height);
  return { ...span, region: { ...span.region, height } };
}

/** The first letters of a neighboring paper would take the places of the amounts. */
function removeDistantSpecks(spans: TextSpan[]): TextSpan[] {
  const wideRegions = spans.map(span => span.region).filter(region => !isNarrowRegion(region));
  const textRight = Math.max(...wideRegions.map(region => region.right));
  const specks = spans.filter(
    ({ region }) => region.left > textRight + MAX_SPECK_DISTANCE * region.height,
  );
  const isAmountColumn = computeShare(specks, ({ glyphs }) => /\d/.test(joinGlyphs(glyphs))) > 0.5;
  return isAmountColumn ? spans : spans.filter(span => !specks.includes(span));
}

export function layOutPage({ image, spans: allSpans }: RecognizedPage): PageRow[] {
  const spans = removeDistantSpecks(allSpans);
  const frame = {
    image,
    textLeft: computeQuantile(
      spans.map(span => span.region.left),
      0.1,
    ),
    lineHeight: computeMedian(spans.map(span => span.region.height)),
  };
  return groupRows(spans).map(row => ({
    frame,
    spans: row.spans.map(span => growToLineHeight(span, frame.lineHeight)),
    cells: toCells(row.spans, frame),
    y: row.y / frame.lineHeight,
    height: Math.max(...row.spans.map(span => span.region.height)) / frame.lineHeight,
  }));
}
