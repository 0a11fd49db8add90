import { hasCategory, isFlavour, isFood, isIngredient } from './categories';
import { getWordClass, NAMESAKES, PRODUCT_FORMS } from './concepts';
import type { Grammar } from './glossaries';
import { isUnknown, isUnknownAbbreviation, MAX_CODE_LENGTH, type Term } from './term';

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
]);
const MAX_FRAGMENT_LENGTH = 6;

/** A matched term with the rest of its line. */
interface TermContext {
  conceptId: string;
  printedLength: number;
  isGuess: boolean;
  previousTerms: Term[];
  terms: Term[];
  line: string;
  grammar: Grammar;
}

/** Whether the concept is found both on food and on other goods: "capsules", "spray". */
function isNeutral(conceptId: string): boolean {
  return hasCategory(conceptId, 'general') || PRODUCT_FORMS.has(conceptId);
}

/** Lists the concepts that show what kind of item the line is. */
function listCertainIds(terms: Term[]): string[] {
  return terms
    .flatMap(({ form, productId, isGuess }) =>
      isGuess ? [] : (form?.conceptId ?? productId ?? []),
    )
    .filter(conceptId => !isNeutral(conceptId) && !NAMESAKES.has(conceptId));
}

function isFoodOnly(conceptId = ''): boolean {
  return isFood(conceptId) && !isFlavour(conceptId) && !COSMETIC_INGREDIENTS.has(conceptId);
}

/** "KONZ." beside a tomato is not a concert. */
function isConflictingGuess({ conceptId, isGuess, terms }: TermContext): boolean {
  return (
    isGuess &&
    listCertainIds(terms).some(certainId =>
      hasCategory(conceptId, 'other')
        ? !hasCategory(certainId, 'other')
        : hasCategory(certainId, 'household') && isFoodOnly(conceptId),
    )
  );
}

/** A household product contains no food: "PAN." after "Spontex" is a cloth, not bread. */
function isFoodAfterHouseholdProduct({ conceptId, previousTerms }: TermContext): boolean {
  return isFoodOnly(conceptId) && hasCategory(listCertainIds(previousTerms)[0], 'household');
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
    return isEvidence(listCertainIds(terms)[0]);
  }
  // Any other word is the item itself if it comes first ("Tour vino") or is the main noun
  // ("Wein Tour").
  const isMainNoun =
    !grammar.isHeadFirst && (isHousehold || !terms.some(term => isUnknown(term) || term.productId));
  return !isMainNoun && isEvidence(listCertainIds(previousTerms)[0]);
}

/** No drink is made of meat, so an animal directly after one is its name: "Cerveza Gallo". */
function isPartOfDrinkName({ conceptId, isGuess, previousTerms, grammar }: TermContext): boolean {
  return (
    grammar.isHeadFirst &&
    hasCategory(previousTerms[0]?.form?.conceptId, 'drink') &&
    (hasCategory(conceptId, 'meat', 'cut', 'sauce') ||
      (isGuess && hasCategory(conceptId, 'dish'))) &&
    previousTerms.slice(1).every(isUnknown)
  );
}

/** An ingredient in the name of a wine estate is part of that name: "Quinta do Cardo". */
function isPartOfEstateName({ conceptId, previousTerms }: TermContext): boolean {
  return (
    previousTerms[0]?.productId === 'wine' &&
    isIngredient(conceptId) &&
    !previousTerms.some(term => isFood(term.form?.conceptId))
  );
}

/** After unknown words and abbreviations, a short or unusual guess is probably a chance match. */
function isChanceMatch(context: TermContext): boolean {
  const { conceptId, printedLength, isGuess, previousTerms, terms, line } = context;
  if (!isGuess || hasCategory(conceptId, 'household')) {
    return false;
  }
  const unknownWords = previousTerms.filter(
    term => isUnknown(term) && term.end - term.start > MAX_CODE_LENGTH,
  );
  const isFragment =
    printedLength <= MAX_FRAGMENT_LENGTH &&
    unknownWords.some(term => isUnknownAbbreviation(line, term));
  return (
    unknownWords.length > 1 &&
    (hasCategory(conceptId, 'other') || isFragment) &&
    !listCertainIds(terms).some(isFood)
  );
}

/** A second word for the same noun is more informative as printed: "black tea Earl Grey". */
function isRepeatedNoun({ conceptId, previousTerms }: TermContext): boolean {
  const firstIndex = previousTerms.findIndex(term => term.form?.conceptId === conceptId);
  if (firstIndex < 0 || getWordClass(conceptId) !== 'noun') {
    return false;
  }
  const termsBetween = previousTerms.slice(firstIndex + 1);
  return (
    termsBetween.some(term => term.end - term.start > 1) && termsBetween.every(term => !term.form)
  );
}

const PREDICATES = [
  isFoodAfterHouseholdProduct,
  isPartOfFoodName,
  isPartOfDrinkName,
  isPartOfEstateName,
  isChanceMatch,
  isConflictingGuess,
  isRepeatedNoun,
];

/** The parts of a compound share one printed word, which only the first part's term spans. */
function isCompoundPart(terms: Term[], index: number): boolean {
  return terms.slice(index, index + 2).some(({ start, end }) => start === end);
}

/** Leaves as printed the `terms` whose meaning does not fit the rest of `line`. */
export function dropImprobableTerms(line: string, terms: Term[], grammar: Grammar): Term[] {
  const previousTerms: Term[] = [];
  terms.forEach((term, index) => {
    const { start, end, form, isGuess = false } = term;
    const context = form && {
      conceptId: form.conceptId,
      printedLength: end - start,
      isGuess,
      previousTerms,
      terms,
      line,
      grammar,
    };
    const isImprobable =
      context && !isCompoundPart(terms, index) && PREDICATES.some(predicate => predicate(context));
    previousTerms.push(isImprobable ? { start, end } : term);
  });
  return previousTerms;
}
