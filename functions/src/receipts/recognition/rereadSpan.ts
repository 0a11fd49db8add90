import type { ReceiptLanguage } from '../languages/receiptLanguage';
import type { GrayImage } from '../pages/grayImage';
import { computeMean } from '../statistics';
import { cropRegion } from './cropRegion';
import { mergeGlyphs } from './mergeGlyphs';
import { joinGlyphs, type Glyph } from './recognizeGlyphs';
import type { TextSpan } from './recognizePage';
import { joinSpans, measureUnreadWidth, splitSpan } from './splitSpan';
import type { TesseractPool } from './tesseractPool';
import type { TextRegion } from './textRegion';

const STRIP_HEIGHT = 48;
/** Accents and Thai vowel marks lie outside the detector's box. */
const HEIGHT_FACTOR = 1.12;
/** Tills print condensed type, which Tesseract reads better when it is widened. */
const RETRY_STRETCH = 1.5;
const RETRY_CONFIDENCE = 0.85;
const JAPANESE_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]/u;

export function computeConfidence(glyphs: Glyph[]): number {
  return computeMean(
    glyphs.filter(glyph => glyph.character !== ' ').map(glyph => glyph.confidence),
  );
}

export async function recognizeWithTesseract(
  tesseract: TesseractPool,
  model: string,
  image: GrayImage,
  region: TextRegion,
  stretch = 1,
): Promise<Glyph[]> {
  const height = region.height * HEIGHT_FACTOR;
  const width = Math.ceil((stretch * (region.right - region.left) * STRIP_HEIGHT) / height);
  const glyphs = await tesseract.recognize(
    model,
    cropRegion(image, { ...region, height }, width, STRIP_HEIGHT),
  );
  // The Japanese model puts spaces between words that are printed without.
  const isInsertedSpace = ({ character }: Glyph, index: number) =>
    character === ' ' && JAPANESE_CHARACTER.test(joinGlyphs(glyphs.slice(index - 1, index + 2)));
  return glyphs.filter((glyph, index) => !isInsertedSpace(glyph, index));
}

function needsRereading(part: TextSpan, { script, lookAlikes }: ReceiptLanguage): boolean {
  const text = joinGlyphs(part.glyphs).trim();
  if (!script) {
    return /\p{L}/u.test(text) && !/^\D?[\d.,]+\D?$/.test(text);
  }
  const isFullyRead = measureUnreadWidth(part) < 0.5;
  if (/^[^\p{L}]*\d[^\p{L}]*$/u.test(text)) {
    return (
      !isFullyRead &&
      (computeConfidence(part.glyphs) < 0.7 ||
        part.region.right - part.region.left > part.region.height * (1 + 0.75 * text.length))
    );
  }
  const mayBeLookAlike = lookAlikes !== undefined && !/[CDGJLRSUVW]|\d[.,]\d\d/.test(text);
  return (
    !isFullyRead ||
    mayBeLookAlike ||
    part.glyphs.some(glyph => glyph.character !== ' ' && glyph.confidence < 0.85)
  );
}

async function rereadPart(
  tesseract: TesseractPool,
  image: GrayImage,
  part: TextSpan,
  language: ReceiptLanguage,
  model: string,
): Promise<TextSpan> {
  const { region } = part;
  let glyphs = await recognizeWithTesseract(tesseract, model, image, region);
  if (language.script && computeConfidence(glyphs) < RETRY_CONFIDENCE) {
    const retried = await recognizeWithTesseract(tesseract, model, image, region, RETRY_STRETCH);
    glyphs = computeConfidence(retried) > computeConfidence(glyphs) ? retried : glyphs;
  }
  const merged = mergeGlyphs(part.glyphs, glyphs, language);
  const pitch = (region.right - region.left - 0.4 * region.height) / merged.length;
  const firstX = (region.left + region.right - pitch * (merged.length - 1)) / 2;
  return {
    region,
    glyphs: merged.map((glyph, index) => ({ ...glyph, x: firstX + index * pitch })),
  };
}

/** Reads the words of `span` again with the Tesseract model of `language`. Figures stay as read. */
export async function rereadSpan(
  tesseract: TesseractPool,
  image: GrayImage,
  span: TextSpan,
  language: ReceiptLanguage,
): Promise<TextSpan> {
  const model = language.tesseractModel;
  if (!model) {
    return span;
  }
  const groups: { parts: TextSpan[]; isReread: boolean }[] = [];
  for (const part of splitSpan(image, span)) {
    const isReread = needsRereading(part, language);
    const group = groups.at(-1);
    const isNear =
      group && part.region.left - group.parts.at(-1)!.region.right < 0.6 * part.region.height;
    if (isNear && group.isReread === isReread) {
      group.parts.push(part);
    } else {
      groups.push({ parts: [part], isReread });
    }
  }
  return joinSpans(
    await Promise.all(
      groups.map(({ parts, isReread }) =>
        isReread
          ? rereadPart(tesseract, image, joinSpans(parts), language, model)
          : joinSpans(parts),
      ),
    ),
  );
}
