import type { ReceiptLanguage } from '../languages/receiptLanguage';
import type { GrayImage } from '../pages/grayImage';
import { computeConfidence, joinGlyphs, omitSpaces, type Glyph } from './glyph';
import { mergeGlyphs } from './mergeGlyphs';
import type { TextSpan } from './recognizePage';
import { recognizeWithTesseract, type StripView } from './recognizeWithTesseract';
import { removeDoubledGlyphs } from './removeDoubledGlyphs';
import { joinSpans, measureUnreadWidth, splitSpan } from './splitSpan';
import type { TesseractPool } from './tesseractPool';
import { getRelativeWidth } from './textRegion';
import { voteOnReadings } from './voteOnReadings';

/** Reads the words of `span` again with Tesseract, once for each of `views`. Figures stay as read. */
export type SpanRereader = (
  image: GrayImage,
  span: TextSpan,
  views: StripView[],
) => Promise<TextSpan>;

/** Neighboring words of a span. `readings` is null if PaddleOCR's reading stands. */
interface Segment extends TextSpan {
  readings: Map<StripView, Promise<Glyph[]>> | null;
}

/** In line heights. */
const MAX_WORD_GAP = 0.6;
/** The first worker reads this many strips in the time that a second one takes to start. */
const SINGLE_WORKER_JOB_COUNT = 12;

function needsRereading(
  part: TextSpan,
  { script, resemblesLatin, lookAlikes = {} }: ReceiptLanguage,
): boolean {
  const text = joinGlyphs(part.glyphs).trim();
  if (!script) {
    return text === '' || (/\p{L}/u.test(text) && !/^\D?[\d.,]+\D?$/.test(text));
  }
  const isFullyRead = measureUnreadWidth(part) < 0.5;
  if (/^\P{L}*[\d%]\P{L}*$/u.test(text)) {
    const hasRoomForWords = getRelativeWidth(part.region) > 1 + 0.75 * text.length;
    return !isFullyRead && (computeConfidence(part.glyphs) < 0.7 || hasRoomForWords);
  }
  const mayBeLookAlike = resemblesLatin
    ? !/[CDFGJLRSUVW]|\d[.,]\d\d/.test(text)
    : part.glyphs.some(glyph => glyph.character in lookAlikes);
  return (
    !isFullyRead || mayBeLookAlike || omitSpaces(part.glyphs).some(glyph => glyph.confidence < 0.85)
  );
}

function listSegments(image: GrayImage, span: TextSpan, language: ReceiptLanguage): Segment[] {
  const groups: { parts: TextSpan[]; isReread: boolean }[] = [];
  for (const part of splitSpan(image, span)) {
    const isReread = needsRereading(part, language);
    const group = groups.at(-1);
    const gap = part.region.left - (group?.parts.at(-1)?.region.right ?? 0);
    if (group?.isReread === isReread && gap < MAX_WORD_GAP * part.region.height) {
      group.parts.push(part);
    } else {
      groups.push({ parts: [part], isReread });
    }
  }
  return groups.map(({ parts, isReread }) => ({
    ...joinSpans(parts),
    readings: isReread ? new Map() : null,
  }));
}

/** Tesseract's character positions are unreliable, so the glyphs are spread over the ink. */
function spreadGlyphs({ region, glyphs }: TextSpan): TextSpan {
  const pitch = (region.right - region.left - 0.4 * region.height) / glyphs.length;
  const firstX = (region.left + region.right - pitch * (glyphs.length - 1)) / 2;
  return {
    region,
    glyphs: glyphs.map((glyph, index) => ({ ...glyph, x: firstX + index * pitch })),
  };
}

/** The returned function remembers its readings, so that more views of a span only add to them. */
export function createSpanRereader(
  tesseract: TesseractPool,
  language: ReceiptLanguage,
): SpanRereader {
  const segmentsBySpan = new Map<TextSpan, Segment[]>();

  let jobCount = 0;

  return async (image, span, views) => {
    const model = language.tesseractModel;
    if (!model) {
      return span;
    }
    const rereadSegment = async ({ region, glyphs, readings }: Segment): Promise<TextSpan> => {
      if (!readings) {
        return { region, glyphs };
      }
      for (const view of views.filter(candidate => !readings.has(candidate))) {
        jobCount++;
        const worker = {
          model,
          workerIndex: jobCount > SINGLE_WORKER_JOB_COUNT ? jobCount % 2 : 0,
        };
        readings.set(view, recognizeWithTesseract(tesseract, worker, image, region, view));
      }
      const results = await Promise.all(readings.values());
      const votedGlyphs = voteOnReadings(
        results.map(reading => removeDoubledGlyphs(reading, language.confusables ?? [])),
      );
      return spreadGlyphs({ region, glyphs: mergeGlyphs(glyphs, votedGlyphs, language) });
    };
    const segments = segmentsBySpan.get(span) ?? listSegments(image, span, language);
    segmentsBySpan.set(span, segments);
    return joinSpans(await Promise.all(segments.map(rereadSegment)));
  };
}
