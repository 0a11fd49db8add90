import type { Script, ScriptLanguage } from '../languages/receiptLanguage';
import type { GrayImage } from '../pages/grayImage';
import type { Engines } from './engines';
import { joinGlyphs, omitSpaces, type Glyph } from './glyph';
import { isLegible } from './isLegible';
import { loadCharacterModel } from './loadCharacterModel';
import { listLabelStages, listNameStages, type ReadingStage } from './readingStages';
import { recognizeGlyphs } from './recognizeGlyphs';
import type { TextSpan } from './recognizePage';
import { RAW_VIEW, recognizeWithTesseract, type StripView } from './recognizeWithTesseract';
import type { Rereader } from './rereadSpan';
import { getRelativeWidth, type TextRegion } from './textRegion';
import { toVotes, type Reading } from './toVotes';
import { voteOnReadings } from './voteOnReadings';

export interface ScriptRereaders {
  /** Reads well enough to find keywords. */
  labelRereader: Rereader;
  /** Reads as well as possible, and reuses the readings of `labelRereader`. */
  nameRereader: Rereader;
}

/** In line heights, with the margins. A syllable or an ideograph is wider. */
const MAX_SYMBOL_WIDTH = 0.95;
const MIN_LOOK_ALIKE_SHARE = 0.7;
/** The letters that PaddleOCR skips or garbles. */
const TESSERACT_ONLY_PATTERN = /[\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Hangul}\p{sc=Thai}]/u;
const SUFFICIENT_RUN_CONFIDENCE = 0.85;
/** How PaddleOCR sees a run of glyphs. `margin` is in line heights from the center of a glyph. */
const RUN_VIEW = { heightFactor: 0.92, stretch: 1.1, margin: 0.55 };

function needsRereading(word: TextSpan, { lookAlikes = {} }: Script): boolean {
  const text = joinGlyphs(word.glyphs).trim();
  if (/^[!-~]$/.test(text) && getRelativeWidth(word.region) < MAX_SYMBOL_WIDTH) {
    return false;
  }
  const letters = text.match(/\p{L}/gu) ?? [];
  const lookAlikeCount = letters.filter(letter => letter in lookAlikes).length;
  const mayBeLookAlike = lookAlikeCount > Math.max(MIN_LOOK_ALIKE_SHARE * letters.length, 1);
  return mayBeLookAlike || /[^a-z]/i.test(letters.join('')) || !isLegible(word);
}

/** Punctuation does not count: it is often doubtful, and no view settles it. */
function isSettled(glyphs: Glyph[], { sufficientConfidence }: ReadingStage): boolean {
  const letters = glyphs.filter(({ character }) => /[\p{L}\p{M}\p{N}]/u.test(character));
  return letters.length > 0 && letters.every(glyph => glyph.confidence >= sufficientConfidence);
}

function toReading(glyphs: Glyph[], { distortedPattern }: ReadingStage): Reading {
  return {
    engine: 'tesseract',
    glyphs: glyphs.map(glyph =>
      distortedPattern?.test(glyph.character) ? { ...glyph, confidence: 0 } : glyph,
    ),
  };
}

/** Returns the regions of the doubtful runs of ideographs, Latin or Greek letters and digits. */
function listDoubtfulRuns({ region, glyphs }: TextSpan): TextRegion[] {
  const runs: Glyph[][] = [[]];
  for (const glyph of omitSpaces(glyphs)) {
    if (TESSERACT_ONLY_PATTERN.test(glyph.character)) {
      runs.push([]);
    } else {
      runs.at(-1)!.push(glyph);
    }
  }
  const margin = RUN_VIEW.margin * region.height;
  return runs
    .filter(run => run.some(glyph => glyph.confidence < SUFFICIENT_RUN_CONFIDENCE))
    .map(run => ({
      ...region,
      left: Math.max(region.left, run[0]!.x - margin),
      right: Math.min(region.right, run.at(-1)!.x + margin),
      height: RUN_VIEW.heightFactor * region.height,
    }))
    .filter(({ left, right }) => right > left);
}

export function createScriptRereaders(
  { paddle, tesseract }: Engines,
  language: ScriptLanguage,
): ScriptRereaders {
  const { script, tesseractModel } = language;
  const cachesByImage = new Map<GrayImage, Map<string, Promise<Glyph[]>>>();

  function readView(image: GrayImage, region: TextRegion, view: StripView): Promise<Glyph[]> {
    const cache = cachesByImage.get(image) ?? new Map<string, Promise<Glyph[]>>();
    const key = JSON.stringify([region, view]);
    const glyphs =
      cache.get(key) ?? recognizeWithTesseract(tesseract, tesseractModel, image, region, view);
    cachesByImage.set(image, cache.set(key, glyphs));
    return glyphs;
  }

  function combineReadings(readings: Reading[], { height }: TextRegion): Glyph[] {
    const votes = readings.map(reading => toVotes(reading, script, height));
    const glyphs = voteOnReadings(votes, loadCharacterModel(language));
    return glyphs.map(glyph => ({ ...glyph, x: glyph.x * height }));
  }

  async function readStages(image: GrayImage, words: TextSpan, stages: ReadingStage[]) {
    const { region } = words;
    const readings: Reading[] = [
      { engine: 'paddle', glyphs: words.glyphs },
      { engine: 'tesseract', glyphs: await readView(image, region, RAW_VIEW) },
    ];
    for (const stage of stages) {
      if (!isSettled(combineReadings(readings, region), stage)) {
        const results = await Promise.all(stage.views.map(view => readView(image, region, view)));
        readings.push(...results.map(glyphs => toReading(glyphs, stage)));
      }
    }
    return readings;
  }

  async function rereadLabel(image: GrayImage, words: TextSpan): Promise<Glyph[]> {
    const readings = await readStages(image, words, listLabelStages(words.region));
    return combineReadings(readings, words.region);
  }

  async function rereadName(image: GrayImage, words: TextSpan): Promise<Glyph[]> {
    const { region } = words;
    const readings = await readStages(image, words, listNameStages(script));
    // Beside letters that it lacks, PaddleOCR also skips those that it has.
    for (const run of listDoubtfulRuns({ region, glyphs: combineReadings(readings, region) })) {
      const glyphs = await recognizeGlyphs(paddle, image, run, { stretch: RUN_VIEW.stretch });
      readings.push({ engine: 'paddle', glyphs });
    }
    return combineReadings(readings, region);
  }

  const selectWord = (word: TextSpan) => needsRereading(word, script);
  return {
    labelRereader: { needsRereading: selectWord, rereadWords: rereadLabel },
    nameRereader: { needsRereading: selectWord, rereadWords: rereadName },
  };
}
