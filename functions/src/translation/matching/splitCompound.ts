import {
  APPEARANCE_ADJECTIVES,
  hasCategory,
  isFlavour,
  isFood,
  isMeat,
} from '../concepts/categories';
import { getWordClass, NAMESAKES } from '../concepts/concepts';
import { findExactForm, findInflectedForm } from '../lexicon/findForm';
import { findCompletedForm, type Shortening } from '../lexicon/findShortenedForm';
import type { Form } from '../lexicon/form';
import type { Lexicon } from '../lexicon/lexicon';
import { hasListedPrefix } from '../lexicon/wordIndex';
import { FOOD_MARKER, NOUN_PLACEHOLDER } from '../parseEntry';
import { foldLetters } from '../text/normalizeText';
import type { Token } from '../text/tokenizeLine';
import { createTerm, type Term } from './term';

const MIN_PART_LENGTH = 3;
const SHORT_HEAD_LENGTH = 2;
const MIN_COMPOUND_LENGTH = 6;
const MIN_UNKNOWN_PART_LENGTH = 4;
const MIN_DOTTED_PART_LENGTH = 2;
const MIN_KNOWN_HEAD_LENGTH = 4;
const MIN_INGREDIENT_HEAD_LENGTH = 5;
const MIN_NON_FOOD_HEAD_LENGTH = 6;
/** From this length, a last part is no chance match, even inflected or after three letters. */
const MIN_CERTAIN_HEAD_LENGTH = 7;
const MIN_KNOWN_MODIFIER_LENGTH = 7;

function findStem({ formsByFoldedKey }: Lexicon, stem: string): Form | undefined {
  const form = formsByFoldedKey.get(stem + NOUN_PLACEHOLDER) ?? formsByFoldedKey.get(stem);
  const isShortAbbreviation = form?.isAbbreviation && stem.length <= MIN_PART_LENGTH;
  return form && !isShortAbbreviation && getWordClass(form.conceptId) !== 'connector'
    ? form
    : undefined;
}

function findModifier(lexicon: Lexicon, text: string): Form | undefined {
  const { compoundLinks } = lexicon.grammar;
  // Where a link is compulsory, it replaces the word's ending: "ντομάτα" in "ντοματόσουπα".
  if (!compoundLinks.includes('')) {
    return compoundLinks.some(link => text.endsWith(link))
      ? (lexicon.formsByFoldedKey.get(text) ?? findInflectedForm(lexicon, text))
      : undefined;
  }
  for (const link of compoundLinks) {
    const stemLength = text.length - link.length;
    const form =
      text.endsWith(link) &&
      stemLength >= MIN_PART_LENGTH &&
      findStem(lexicon, text.slice(0, stemLength));
    if (form) {
      return form;
    }
  }
  return undefined;
}

function isInedible({ conceptId }: Form): boolean {
  return hasCategory(conceptId, 'household', 'other');
}

/** A "Spinattasche" is a turnover, but "kaasballetjes" contain no meat. */
function findHeadAfterFood(lexicon: Lexicon, modifier: Form, word: string): Form[] | undefined {
  const head = isFood(modifier.conceptId) && lexicon.formsByFoldedKey.get(FOOD_MARKER + word);
  return head && !isMeat(head.conceptId) ? [head] : undefined;
}

/** Whether the "s" before `index` begins a noun, and so is no link: "urtesmør" is not "urtes mør". */
function takesInitialOfHead(
  lexicon: Lexicon,
  word: string,
  index: number,
  modifier: Form,
): boolean {
  const head = word[index - 1] === 's' && lexicon.formsByFoldedKey.get(word.slice(index - 1));
  return (
    !!head &&
    !head.isAbbreviation &&
    getWordClass(head.conceptId) !== 'adjective' &&
    findModifier(lexicon, word.slice(0, index - 1))?.conceptId === modifier.conceptId
  );
}

function findParts(
  lexicon: Lexicon,
  word: string,
  partCount: number,
  shortening: Shortening,
): Form[] | undefined {
  if (partCount === 1) {
    const head =
      lexicon.formsByFoldedKey.get(word) ??
      findInflectedForm(lexicon, word) ??
      findCompletedForm(lexicon, word, shortening);
    const isHead =
      head &&
      getWordClass(head.conceptId) !== 'connector' &&
      !(
        head.isAbbreviation &&
        (shortening === 'none' || (word.length <= MIN_PART_LENGTH && !isFood(head.conceptId)))
      );
    // A cut-off head may look like a short adjective: "FISKGRA" is no grey fish.
    const isFragment =
      word.length <= MIN_PART_LENGTH && APPEARANCE_ADJECTIVES.has(head?.conceptId ?? '');
    return isHead && !isFragment ? [head] : undefined;
  }
  // A food rarely qualifies other goods, so another split is preferred: "Filetstreifen" is no tyre.
  let fallback: Form[] | undefined;
  for (let index = word.length - MIN_PART_LENGTH; index >= MIN_PART_LENGTH; index--) {
    const modifier = findModifier(lexicon, word.slice(0, index));
    const remainder = word.slice(index);
    const rest =
      modifier &&
      (findHeadAfterFood(lexicon, modifier, remainder) ??
        findParts(lexicon, remainder, partCount - 1, shortening));
    if (!modifier || !rest || takesInitialOfHead(lexicon, word, index, modifier)) {
      continue;
    }
    const isProbable = !isFood(modifier.conceptId) || !rest.some(isInedible);
    // A split into whole words wins: "Gemüsereis" is not "Gemüs." and "Eis".
    if (isProbable && !modifier.isAbbreviation) {
      return [modifier, ...rest];
    }
    if (
      isProbable ||
      (remainder.length > MIN_PART_LENGTH && !rest.some(form => form.isAbbreviation))
    ) {
      fallback ??= [modifier, ...rest];
    }
  }
  return fallback;
}

/** Splits off a head of two letters, which only a flavour may precede: "mangólé", "Nussöl". */
function findPartsWithShortHead(lexicon: Lexicon, word: string): Form[] | undefined {
  const head = lexicon.formsByFoldedKey.get(word.slice(-SHORT_HEAD_LENGTH));
  const modifier = head && findModifier(lexicon, word.slice(0, -SHORT_HEAD_LENGTH));
  return modifier && isFood(head.conceptId) && isFlavour(modifier.conceptId)
    ? [modifier, head]
    : undefined;
}

/** Splits `token` into the fewest known parts. The first part's term spans the whole token. */
export function splitCompound(
  lexicon: Lexicon,
  token: Token,
  shortening: Shortening,
): Term[] | undefined {
  const { start, end, folded } = token;
  if (lexicon.grammar.compoundLinks.length === 0 || folded.length < MIN_COMPOUND_LENGTH) {
    return undefined;
  }
  // Most unknown words begin like no listed one, and then only a part of three letters can fit.
  if (!hasListedPrefix(lexicon, folded) && !findStem(lexicon, folded.slice(0, MIN_PART_LENGTH))) {
    return undefined;
  }
  const parts =
    findParts(lexicon, folded, 2, shortening) ??
    findPartsWithShortHead(lexicon, folded) ??
    findParts(lexicon, folded, 3, shortening);
  // A food is only named after other things: "Schlosskartoffeln".
  if (
    isFood(parts?.at(-1)?.conceptId) &&
    parts?.some(part => hasCategory(part.conceptId, 'other'))
  ) {
    return undefined;
  }
  // Within a word the main noun is last, whatever the order of separate words.
  const orderedParts = lexicon.grammar.isHeadFirst ? parts?.toReversed() : parts;
  return orderedParts?.map((form, index) =>
    createTerm({ start: index === 0 ? start : end, end }, { form }),
  );
}

function findNoun(lexicon: Lexicon, text: string): Form | undefined {
  const form =
    findExactForm(lexicon, text) ??
    (text.length >= MIN_CERTAIN_HEAD_LENGTH
      ? findInflectedForm(lexicon, foldLetters(text.toLowerCase()))
      : undefined);
  return form && !form.isAbbreviation && getWordClass(form.conceptId) === 'noun' ? form : undefined;
}

/** Short words end unrelated ones by chance ("Marathon"), but dishes often end real compounds. */
function getMinHeadLength({ conceptId }: Form): number {
  if (hasCategory(conceptId, 'dish', 'drink', 'sauce', 'cheese')) {
    return MIN_KNOWN_HEAD_LENGTH;
  }
  if (NAMESAKES.has(conceptId)) {
    return Infinity;
  }
  return isFood(conceptId) ? MIN_INGREDIENT_HEAD_LENGTH : MIN_NON_FOOD_HEAD_LENGTH;
}

/** Splits a compound of which only one end is known: "Zillertalschnitzel". */
export function splitPartlyKnownCompound(
  lexicon: Lexicon,
  line: string,
  { start, end, isDotted }: Token,
): Term[] | undefined {
  const { compoundLinks } = lexicon.grammar;
  if (compoundLinks.length === 0) {
    return undefined;
  }
  const lastHeadStart = isDotted ? start : end - MIN_KNOWN_HEAD_LENGTH;
  for (let index = start + MIN_PART_LENGTH; index <= lastHeadStart; index++) {
    const form = findNoun(lexicon, line.slice(index, end));
    if (!form) {
      continue;
    }
    const firstPart = foldLetters(line.slice(start, index).toLowerCase());
    const minLength =
      index - start < MIN_UNKNOWN_PART_LENGTH ? MIN_CERTAIN_HEAD_LENGTH : getMinHeadLength(form);
    // A shorter noun within a rejected one is no better: "Mietpreis" is no rice.
    if (end - index < minLength) {
      break;
    }
    if (compoundLinks.some(link => firstPart.endsWith(link))) {
      return [
        createTerm({ start, end: index }),
        createTerm({ start: index, end }, { form, isGuess: true }),
      ];
    }
  }
  const firstModifierEnd = start + MIN_KNOWN_MODIFIER_LENGTH;
  const lastModifierEnd = end - (isDotted ? MIN_DOTTED_PART_LENGTH : MIN_UNKNOWN_PART_LENGTH);
  for (let index = lastModifierEnd; index >= firstModifierEnd; index--) {
    const form = findModifier(lexicon, foldLetters(line.slice(start, index).toLowerCase()));
    // Linking letters do not count towards the minimum length.
    const isLongEnough = form && form.words.join('').length >= MIN_KNOWN_MODIFIER_LENGTH;
    if (isLongEnough && isFood(form.conceptId)) {
      // An "s" before these letters begins the last part more often than it links: "stick".
      const isSwallowed = /^s[tpc]/i.test(line.slice(index - 1)) && !form.key.endsWith('s');
      const boundary = isSwallowed ? index - 1 : index;
      return [
        createTerm({ start, end: boundary }, { form, isGuess: true }),
        createTerm({ start: boundary, end }),
      ];
    }
  }
  return undefined;
}
