import { Converter } from 'opencc-js/cn2t';
import type { Script } from '../languages/receiptLanguage';
import { computeConfidence, type Glyph } from './glyph';

/** What one engine read in one view of a strip. */
export interface Reading {
  engine: 'paddle' | 'tesseract';
  glyphs: Glyph[];
}

/** One glyph of a reading. */
export interface Vote extends Glyph {
  engine: Reading['engine'];
  weight: number;
  /** The characters that the glyph may stand for, each with its share of `weight`. */
  shares: Map<string, number>;
}

/** PaddleOCR is the better engine for the characters that it has. */
const PADDLE_WEIGHT = 3;
/** Tesseract's models of these scripts read digits and punctuation for Latin letters. */
const FOREIGN_CHARACTER_WEIGHT = 0.4;
const SECOND_CHOICE_SHARE = 0.45;
/** In line heights. A glyph among doubtful neighbors is doubtful itself. */
const NEIGHBORHOOD_RADIUS = 1.2;
/** Above this confidence, a letter that resembles a mark is a letter. */
const MAX_MARK_CONFIDENCE = 0.8;

const convertersByLocale = new Map<string, (text: string) => string>();

function convertIdeograph(character: string, locale: 'jp' | 'tw'): string {
  const convertText = convertersByLocale.get(locale) ?? Converter({ from: 'cn', to: locale });
  convertersByLocale.set(locale, convertText);
  return convertText(character);
}

function createShares(firstChoices: string[], secondChoices: string[]): Vote['shares'] {
  return new Map([
    ...secondChoices.map(character => [character, SECOND_CHOICE_SHARE] as const),
    ...firstChoices.map(character => [character, 1] as const),
  ]);
}

function interpretPaddleCharacter(character: string, script: Script): Vote['shares'] {
  const { ideographLocale, lookAlikes = {} } = script;
  if (/\p{Lo}/u.test(character)) {
    return ideographLocale
      ? createShares([convertIdeograph(character, ideographLocale)], [character])
      : new Map();
  }
  const [likeliest = character, ...others] = lookAlikes[character] ?? '';
  return createShares([character, likeliest], others);
}

function interpretTesseractCharacter(character: string, script: Script): Vote['shares'] {
  // Tills print no Thai digits.
  if (/[๐-๙]/.test(character)) {
    return new Map();
  }
  const latinLetters = Object.entries(script.lookAlikes ?? {})
    .filter(([latin, letters]) => /[A-Z]/.test(latin) && letters.startsWith(character))
    .map(([latin]) => latin);
  return createShares([character], latinLetters);
}

/** Joins each mark that was read as a character of its own to the letter before it. */
function attachMarks(glyphs: Glyph[], { marksByLookAlike = {} }: Script): Glyph[] {
  const joined: Glyph[] = [];
  for (const glyph of glyphs) {
    const previous = joined.at(-1);
    const isLetter = /\p{Lo}/u.test(glyph.character) && glyph.confidence > MAX_MARK_CONFIDENCE;
    const mark = !isLetter && marksByLookAlike[glyph.character];
    const character = previous && mark && (previous.character + mark).normalize('NFC');
    if (character && character.length === 1) {
      joined[joined.length - 1] = { ...previous, character };
    } else {
      joined.push(glyph);
    }
  }
  return joined;
}

/** Weighs each glyph of a reading. The `x` of a vote is in multiples of `lineHeight`. */
export function toVotes({ engine, glyphs }: Reading, script: Script, lineHeight: number): Vote[] {
  const scaledGlyphs = attachMarks(glyphs, script).map(glyph => ({
    ...glyph,
    x: glyph.x / lineHeight,
  }));
  const votes = scaledGlyphs.map(glyph => {
    const { character, confidence } = glyph;
    const neighbors = scaledGlyphs.filter(({ x }) => Math.abs(x - glyph.x) < NEIGHBORHOOD_RADIUS);
    const reliability = confidence * computeConfidence(neighbors) ** 2;
    if (engine === 'paddle') {
      const shares = interpretPaddleCharacter(character, script);
      return { ...glyph, engine, shares, weight: PADDLE_WEIGHT * confidence * reliability };
    }
    const isNative = character === ' ' || script.letterPattern.test(character);
    const weight = reliability * (isNative ? 1 : FOREIGN_CHARACTER_WEIGHT);
    return { ...glyph, engine, shares: interpretTesseractCharacter(character, script), weight };
  });
  return votes.filter(vote => vote.shares.size > 0);
}
