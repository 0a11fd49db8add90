import { hasCategory, isFood } from '../concepts/categories';
import { findFormByKey } from '../lexicon/findForm';
import { findCompletedForm } from '../lexicon/findShortenedForm';
import type { Lexicon } from '../lexicon/lexicon';
import { matchBrand } from '../lexicon/matchBrand';
import { foldLetters, isKatakana } from '../text/normalizeText';
import type { Token } from '../text/tokenizeLine';
import { createTerm, isUnknown, type Term, type TextRange } from './term';

const MAX_FORM_LENGTH = 24;
const WORD_COST = 1;
const GUESS_COST = 5;
const UNKNOWN_LETTER_COST = 3;
const MIN_ISOLATED_WEIGHT = 3;
const MIN_ENCLOSED_WEIGHT = 5;
const MIN_CUT_OFF_WEIGHT = 8;
const MIN_LOANWORD_PREFIX_LENGTH = 3;
const MIN_LOANWORD_SUFFIX_LENGTH = 5;

/** The cheapest way to segment the rest of a run, given by its first term. */
interface Segmentation {
  cost: number;
  term?: Term;
}

/** A Chinese character or a Hangul syllable identifies a word about as well as two letters. */
function getWeight(text: string): number {
  return text.length + (text.match(/[\p{sc=Han}\p{sc=Hang}]/gu)?.length ?? 0);
}

/** Thai vowels and tone marks, and small kana, belong to the letter before or after them. */
function splitsSyllable(line: string, offset: number): boolean {
  return (
    /[เ-ไッ]/.test(line.charAt(offset - 1)) ||
    /[\u0e30-\u0e3a\u0e47-\u0e4eァィゥェォャュョゃゅょ]/.test(line.charAt(offset))
  );
}

function matchSegment(
  lexicon: Lexicon,
  line: string,
  range: TextRange,
  foldedKey: string,
): Term | undefined {
  const { start, end } = range;
  const localBrand = matchBrand(range, foldedKey, lexicon.localBrands);
  if (localBrand || lexicon.untranslatedWords.has(foldedKey)) {
    return localBrand ?? createTerm(range, { isLiteral: true });
  }
  const text = line.slice(start, end);
  const form = findFormByKey(lexicon, text, foldedKey);
  if (form) {
    return createTerm(range, { form });
  }
  const mayBeCutOff = end === line.length && getWeight(text) >= MIN_CUT_OFF_WEIGHT;
  const completion = mayBeCutOff && findCompletedForm(lexicon, foldedKey, 'lineEnd');
  const guess = completion ? createTerm(range, { form: completion, isGuess: true }) : undefined;
  return matchBrand(range, foldedKey) ?? guess;
}

function getCost(term: Term): number {
  if (isUnknown(term)) {
    return WORD_COST + UNKNOWN_LETTER_COST * (term.end - term.start);
  }
  return term.isGuess ? GUESS_COST : WORD_COST;
}

function findCheapestSegmentation(lexicon: Lexicon, line: string, token: Token): Term[] {
  const foldedLetters = line.slice(token.start, token.end).split('').map(foldLetters);
  const cheapestByStart = new Map<number, Segmentation>([[token.end, { cost: 0 }]]);
  for (let start = token.end - 1; start >= token.start; start--) {
    let foldedKey = '';
    for (let end = start + 1; end <= Math.min(token.end, start + MAX_FORM_LENGTH); end++) {
      foldedKey += foldedLetters[end - 1 - token.start];
      const range = { start, end };
      const match = matchSegment(lexicon, line, range, foldedKey);
      const term =
        match && !splitsSyllable(line, start) && !splitsSyllable(line, end)
          ? match
          : createTerm(range);
      const cost = getCost(term) + (cheapestByStart.get(end)?.cost ?? Infinity);
      // On a tie the longer first term wins.
      if (cost <= (cheapestByStart.get(start)?.cost ?? Infinity)) {
        cheapestByStart.set(start, { cost, term });
      }
    }
  }
  const terms: Term[] = [];
  let term = cheapestByStart.get(token.start)?.term;
  while (term) {
    terms.push(term);
    term = cheapestByStart.get(term.end)?.term;
  }
  return terms;
}

/** Whether the match at `index` is probably part of an unknown word: "パン" in "パンダ". */
function isFragment(line: string, segments: Term[], index: number): boolean {
  const [previous, segment, next] = [segments[index - 1], segments[index], segments[index + 1]];
  const text = line.slice(segment?.start, segment?.end);
  // A loanword that continues in unknown letters is another word: "ホワイト" in "ホワイトニング".
  if (next && isUnknown(next) && isKatakana(text + line[next.start])) {
    const isLastLetter = next.end - next.start === 1;
    return (
      text.length < MIN_LOANWORD_PREFIX_LENGTH || isLastLetter || !isFood(segment?.form?.conceptId)
    );
  }
  // One stray letter before a loanword makes another word too: "エール" in "ピエール".
  if (
    previous &&
    isUnknown(previous) &&
    previous.end - previous.start === 1 &&
    isKatakana(line[previous.start] + text) &&
    text.length < MIN_LOANWORD_SUFFIX_LENGTH
  ) {
    return true;
  }
  // The last character of a Chinese name is its main noun: "非洲雞".
  const conceptId = segment?.form?.conceptId;
  if (
    !next &&
    /\p{sc=Han}/u.test(text) &&
    (hasCategory(conceptId, 'dish', 'meat') || conceptId === 'tea')
  ) {
    return false;
  }
  const [followsUnknown, precedesUnknown] = [previous, next].map(term => !!term && isUnknown(term));
  const isEnclosed =
    precedesUnknown && (followsUnknown || hasCategory(segment?.form?.conceptId, 'other'));
  // Chinese characters have a meaning of their own, and so form few words by chance.
  const minWeight =
    isEnclosed && !/\p{sc=Han}{2}/u.test(text) ? MIN_ENCLOSED_WEIGHT : MIN_ISOLATED_WEIGHT;
  return (!!followsUnknown || !!precedesUnknown) && getWeight(text) < minWeight;
}

/** Leaves the fragments among `segments` as printed, and joins unknown neighbors. */
function rejectFragments(
  line: string,
  segments: Term[],
  isExempt?: (term: Term) => boolean,
): Term[] {
  const terms: Term[] = [];
  for (const [index, segment] of segments.entries()) {
    const { end, form, isLiteral } = segment;
    const previous = terms.at(-1);
    if (isLiteral || isExempt?.(segment) || (form && !isFragment(line, segments, index))) {
      terms.push(segment);
    } else if (previous && isUnknown(previous)) {
      previous.end = end;
    } else {
      terms.push(createTerm(segment));
    }
  }
  return terms;
}

/** Segments a run of a script without spaces into the fewest known words. */
export function segmentRun(lexicon: Lexicon, line: string, token: Token): Term[] {
  const segments = findCheapestSegmentation(lexicon, line, token);
  // A dot joins the parts of a foreign name, which contain other words only by chance.
  const isNamePart =
    [line[token.start - 1], line[token.end]].includes('・') && isKatakana(token.letters);
  if (isNamePart && segments.some(isUnknown)) {
    return [createTerm(token)];
  }
  // A rejected fragment makes its neighbor one too ("大" in "大排档"), except a food in Chinese
  // characters, which is the name's main noun.
  const isMainNoun = ({ start, form }: Term) =>
    isFood(form?.conceptId) && /\p{sc=Han}/u.test(line.charAt(start));
  return rejectFragments(line, rejectFragments(line, segments), isMainNoun);
}
