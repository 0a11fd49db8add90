import type { GrayImage } from '../pages/grayImage';
import type { Glyph } from './glyph';
import type { TextSpan } from './recognizePage';
import { joinSpans, splitSpan } from './splitSpan';

/** Improves on PaddleOCR's reading of words. */
export interface Rereader {
  /** False for a word or a figure whose reading stands. */
  needsRereading(word: TextSpan): boolean;
  rereadWords(image: GrayImage, words: TextSpan): Promise<Glyph[]>;
}

/** Neighboring words of a span. */
interface Segment extends TextSpan {
  isSelected: boolean;
}

/** In line heights. */
const MAX_WORD_GAP = 0.6;

/** Splits `span` at wide gaps, and between the words that `selectWord` accepts and the others. */
export function listSegments(
  image: GrayImage,
  span: TextSpan,
  selectWord: (word: TextSpan) => boolean,
): Segment[] {
  const groups: { words: TextSpan[]; isSelected: boolean }[] = [];
  for (const word of splitSpan(image, span)) {
    const isSelected = selectWord(word);
    const group = groups.at(-1);
    const gap = word.region.left - (group?.words.at(-1)?.region.right ?? 0);
    if (group?.isSelected === isSelected && gap < MAX_WORD_GAP * word.region.height) {
      group.words.push(word);
    } else {
      groups.push({ words: [word], isSelected });
    }
  }
  return groups.map(({ words, isSelected }) => ({ ...joinSpans(words), isSelected }));
}

/** Tesseract's character positions are rough, so the glyphs are spread over the ink. */
function spreadGlyphs({ region, glyphs }: TextSpan): TextSpan {
  const pitch = (region.right - region.left - 0.4 * region.height) / glyphs.length;
  const firstX = (region.left + region.right - pitch * (glyphs.length - 1)) / 2;
  return {
    region,
    glyphs: glyphs.map((glyph, index) => ({ ...glyph, x: firstX + index * pitch })),
  };
}

export async function rereadSpan(
  { needsRereading, rereadWords }: Rereader,
  image: GrayImage,
  span: TextSpan,
): Promise<TextSpan> {
  const segments = listSegments(image, span, needsRereading).map(async segment => {
    const glyphs = segment.isSelected ? await rereadWords(image, segment) : segment.glyphs;
    return spreadGlyphs({ region: segment.region, glyphs });
  });
  return joinSpans(await Promise.all(segments));
}
