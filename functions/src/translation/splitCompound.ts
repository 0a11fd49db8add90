import { getWordClass } from './concepts';
import { findCompletedForm, findExactForm, findInflectedForm } from './findForm';
import type { Form, Lexicon } from './lexicon';
import { foldLetters } from './normalizeText';
import { NOUN_PLACEHOLDER } from './parseEntry';
import type { Term } from './term';
import type { Token } from './tokenizeLine';

const MIN_PART_LENGTH = 3;
const MIN_COMPOUND_LENGTH = 7;
const MAX_PART_COUNT = 3;
const MIN_UNKNOWN_PART_LENGTH = 5;
const MIN_KNOWN_HEAD_LENGTH = 5;
const MIN_KNOWN_MODIFIER_LENGTH = 7;

function findModifier(lexicon: Lexicon, text: string): Form | undefined {
  return lexicon.grammar.compoundLinks
    .filter(link => text.endsWith(link) && text.length - link.length >= MIN_PART_LENGTH)
    .map(link => text.slice(0, text.length - link.length))
    .flatMap(stem => [stem + NOUN_PLACEHOLDER, stem])
    .map(key => lexicon.formsByFoldedKey.get(key))
    .find((form): form is Form => !!form && getWordClass(form.conceptId) !== 'connector');
}

function findParts(
  lexicon: Lexicon,
  word: string,
  partCount: number,
  isDotted: boolean,
): Form[] | undefined {
  if (partCount === 1) {
    const head =
      lexicon.formsByFoldedKey.get(word) ??
      findInflectedForm(lexicon, word) ??
      findCompletedForm(lexicon, word, isDotted);
    return head && getWordClass(head.conceptId) !== 'connector' ? [head] : undefined;
  }
  for (let index = word.length - MIN_PART_LENGTH; index >= MIN_PART_LENGTH; index--) {
    const modifier = findModifier(lexicon, word.slice(0, index));
    const rest = modifier && findParts(lexicon, word.slice(index), partCount - 1, isDotted);
    if (modifier && rest) {
      return [modifier, ...rest];
    }
  }
  return undefined;
}

/** Splits `token` into the fewest known parts. The first part's term spans the whole token. */
export function splitCompound(lexicon: Lexicon, token: Token): Term[] | undefined {
  if (lexicon.grammar.compoundLinks.length === 0 || token.folded.length < MIN_COMPOUND_LENGTH) {
    return undefined;
  }
  for (let partCount = 2; partCount <= MAX_PART_COUNT; partCount++) {
    const parts = findParts(lexicon, token.folded, partCount, token.isDotted);
    if (parts) {
      const { start, end } = token;
      return parts.map((form, index) => ({ start: index === 0 ? start : end, end, form }));
    }
  }
  return undefined;
}

function findNoun(lexicon: Lexicon, text: string): Form | undefined {
  const form = findExactForm(lexicon, text);
  return form && getWordClass(form.conceptId) === 'noun' ? form : undefined;
}

/** Splits a compound of which only one end is known: "Zillertalschnitzel". */
export function splitPartlyKnownCompound(
  lexicon: Lexicon,
  line: string,
  { start, end, isDotted }: Token,
): Term[] | undefined {
  if (lexicon.grammar.compoundLinks.length === 0) {
    return undefined;
  }
  const lastHeadStart = isDotted ? start : end - MIN_KNOWN_HEAD_LENGTH;
  for (let index = start + MIN_UNKNOWN_PART_LENGTH; index <= lastHeadStart; index++) {
    const form = findNoun(lexicon, line.slice(index, end));
    if (form) {
      return [
        { start, end: index },
        { start: index, end, form },
      ];
    }
  }
  const firstModifierEnd = start + MIN_KNOWN_MODIFIER_LENGTH;
  for (let index = end - MIN_UNKNOWN_PART_LENGTH; index >= firstModifierEnd; index--) {
    const form = findModifier(lexicon, foldLetters(line.slice(start, index).toLowerCase()));
    // Linking letters do not count towards the minimum length.
    const isLongEnough = form && form.words.join('').length >= MIN_KNOWN_MODIFIER_LENGTH;
    if (isLongEnough && getWordClass(form.conceptId) === 'noun') {
      return [
        { start, end: index, form },
        { start: index, end },
      ];
    }
  }
  return undefined;
}
