import {
  COOKING_ADJECTIVES,
  COSMETIC_ADJECTIVES,
  hasCategory,
  isFlavour,
  isFood,
} from '../concepts/categories';
import { getWordClass, NAMESAKES, PRODUCT_FORMS } from '../concepts/concepts';
import type { Grammar } from '../glossaries';
import {
  createTerm,
  countKnownCharacters,
  countUnknownCharacters,
  getConceptId,
  hasConcept,
  isCompoundPart,
  isUnknown,
  isUnknownAbbreviation,
  isUnknownWord,
  type Term,
  type TermContext,
  type Venue,
} from '../matching/term';
import { isChanceCompletion } from './isChanceCompletion';
import { isContradicted } from './isContradicted';
import { isPartOfName } from './isPartOfName';

/** Foods that are also the ingredient or the consistency of toiletries and cleaners. */
const COSMETIC_INGREDIENTS = new Set([
  'oil',
  'milk',
  'water',
  'vinegar',
  'green_tea',
  'syrup',
  'olive_oil',
  'avocado',
  'foam',
]);
const MAX_FRAGMENT_LENGTH = 6;
/** Among abbreviations, a listed word of this length may be the start of any other. */
const MAX_AMBIGUOUS_LENGTH = 4;
const SHORT_WORD = /^[a-z]{1,3}$/i;
/** Capitals are excluded, since tills print them as codes: "H&B". */
const STRAY_LETTERS = /^[a-z]{1,2}$/;
const MIN_STRAY_COUNT = 3;

/** Whether the concept is found both on food and on other goods: "capsules", "spray". */
function isNeutral(conceptId: string): boolean {
  return hasCategory(conceptId, 'general') || PRODUCT_FORMS.has(conceptId);
}

/** Whether `term` shows what kind of item its line is. */
function isCertain(term: Term): boolean {
  const conceptId = getConceptId(term);
  return !term.isGuess && !isNeutral(conceptId) && !NAMESAKES.has(conceptId);
}

function getFirstCertainId(terms: Term[]): string {
  return getConceptId(terms.find(isCertain));
}

function isFoodOnly(conceptId = ''): boolean {
  return isFood(conceptId) && !isFlavour(conceptId) && !COSMETIC_INGREDIENTS.has(conceptId);
}

/** A household product contains no food: "PAN." after "Spontex" is a cloth, not bread. */
function isFoodAfterHouseholdProduct({ conceptId, previousTerms }: TermContext): boolean {
  return isFoodOnly(conceptId) && hasCategory(getFirstCertainId(previousTerms), 'household');
}

/** After a food, a word for anything else is part of a name: "Vino Castello", "JAMON DIA". */
function isPartOfFoodName({
  conceptId,
  isGuess,
  previousTerms,
  terms,
  grammar,
}: TermContext): boolean {
  if (isFood(conceptId) || isNeutral(conceptId)) {
    return false;
  }
  const isHousehold = hasCategory(conceptId, 'household');
  const isEvidence = isHousehold ? isFoodOnly : isFood;
  if (isGuess || NAMESAKES.has(conceptId)) {
    return isEvidence(getFirstCertainId(terms));
  }
  // Any other word is the item itself if it comes first ("Tour vino") or is the main noun
  // ("Wein Tour").
  const isMainNoun =
    !grammar.isHeadFirst && (isHousehold || !terms.some(term => isUnknown(term) || term.productId));
  return !isMainNoun && isEvidence(getFirstCertainId(previousTerms));
}

/** No meatball is for hair ("saç köfte"), and no toothpaste is seedless ("DEN."). */
function isAdjectiveOfOtherGoods({ conceptId, terms }: TermContext): boolean {
  if (COSMETIC_ADJECTIVES.has(conceptId)) {
    return (
      hasCategory(getFirstCertainId(terms), 'dish', 'meat', 'cut') && !hasConcept(terms, 'mousse')
    );
  }
  return COOKING_ADJECTIVES.has(conceptId) && hasCategory(getFirstCertainId(terms), 'household');
}

/** A household brand sells no other goods: "RAID JARDIN" is no garden. */
function isVarietyOfHouseholdBrand({ conceptId, previousTerms }: TermContext): boolean {
  return (
    hasCategory(conceptId, 'other') &&
    previousTerms.some(term => hasCategory(term.productId, 'household'))
  );
}

/** After unknown words and abbreviations, a short or unusual word is probably a chance match. */
function isChanceMatch(context: TermContext): boolean {
  const { conceptId, printedText, isGuess, previousTerms, terms, line } = context;
  const isWholeWord =
    !isGuess &&
    (printedText.length > MAX_AMBIGUOUS_LENGTH ||
      getWordClass(conceptId) !== 'noun' ||
      !/\.\p{L}/u.test(line));
  if (isWholeWord || hasCategory(conceptId, 'household')) {
    return false;
  }
  const unknownWords = previousTerms.filter(isUnknownWord);
  const isFragment =
    printedText.length <= MAX_FRAGMENT_LENGTH &&
    unknownWords.some(term => isUnknownAbbreviation(line, term));
  return (
    unknownWords.length > 1 &&
    (hasCategory(conceptId, 'other') || isFragment) &&
    !terms.some(term => isCertain(term) && isFood(getConceptId(term)))
  );
}

/** Among stray letters, on a mostly unknown line, a short word is a piece of a misread one. */
function isPieceOfMisreadWord({ printedText, terms, line, grammar }: TermContext): boolean {
  if (grammar.hasToneMarks || !SHORT_WORD.test(printedText)) {
    return false;
  }
  const strayLetters = terms.filter(
    term => isUnknown(term) && STRAY_LETTERS.test(line.slice(term.start, term.end)),
  );
  return (
    strayLetters.length >= MIN_STRAY_COUNT &&
    terms.every(term => !term.form || SHORT_WORD.test(line.slice(term.start, term.end))) &&
    countUnknownCharacters(terms) > countKnownCharacters(terms)
  );
}

/** A second word for the same noun is more informative as printed: "black tea Earl Grey". */
function isRepeatedNoun({ conceptId, previousTerms }: TermContext): boolean {
  const firstIndex = previousTerms.findIndex(term => term.form?.conceptId === conceptId);
  if (firstIndex < 0 || getWordClass(conceptId) !== 'noun') {
    return false;
  }
  const termsBetween = previousTerms.slice(firstIndex + 1);
  return termsBetween.length > 0 && termsBetween.every(term => !term.form);
}

const PREDICATES = [
  isFoodAfterHouseholdProduct,
  isPartOfFoodName,
  isPartOfName,
  isContradicted,
  isAdjectiveOfOtherGoods,
  isVarietyOfHouseholdBrand,
  isChanceMatch,
  isChanceCompletion,
  isPieceOfMisreadWord,
  isRepeatedNoun,
];

/** Leaves as printed the `terms` whose meaning does not fit the rest of `line`. */
export function dropImprobableTerms(
  line: string,
  terms: Term[],
  grammar: Grammar,
  venue: Venue,
): Term[] {
  const previousTerms: Term[] = [];
  terms.forEach((term, index) => {
    const { start, end, form, isGuess } = term;
    const context = form && {
      term,
      conceptId: form.conceptId,
      printedText: line.slice(start, end),
      isGuess,
      previousTerms,
      terms,
      line,
      grammar,
      venue,
    };
    const isImprobable =
      context && !isCompoundPart(terms, index) && PREDICATES.some(predicate => predicate(context));
    previousTerms.push(isImprobable ? createTerm(term) : term);
  });
  return previousTerms;
}
