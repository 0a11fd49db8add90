import { joinGlyphs } from './glyph';
import { mergeGlyphs } from './mergeGlyphs';
import { recognizeWithTesseract } from './recognizeWithTesseract';
import type { Rereader } from './rereadSpan';
import type { TesseractPool } from './tesseractPool';

/** Adds the accents that PaddleOCR lacks, with the Tesseract `model`. */
export function createLatinRereader(tesseract: TesseractPool, model: string): Rereader {
  return {
    needsRereading({ glyphs }) {
      const text = joinGlyphs(glyphs).trim();
      // A lone letter is a tax class or a multiplication sign, unless it is a word such as "à".
      // PaddleOCR reads "Öl" and "Øl" as "01".
      return /\p{L}{2}|^[aeiou]?$|^[0O][1l]$/u.test(text);
    },
    async rereadWords(image, { region, glyphs }) {
      return mergeGlyphs(glyphs, await recognizeWithTesseract(tesseract, model, image, region));
    },
  };
}
