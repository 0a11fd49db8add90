import { hasCategory, isFlavour, isFood, isIngredient } from './categories';
import { getWordClass, NAMESAKES, PRODUCT_FORMS } from './concepts';
import type { Grammar } from './glossaries';
import { isUnknown, isUnknownAbbreviation, type Term } from './term';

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
const MIN_NOISE_ABBREVIATION_COUNT = 3;

type Predicate = (term: Term, index: number, terms: Term[]) => boolean;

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
const isConflictingGuess: Predicate = ({ form, isGuess }, _, terms) => {
  const conflictsWith = (certainId: string) =>
    hasCategory(form?.conceptId, 'other')
      ? !hasCategory(certainId, 'other')
      : hasCategory(certainId, 'household') && isFoodOnly(form?.conceptId);
  return !!isGuess && listCertainIds(terms).some(conflictsWith);
};

/** A household product contains no food: "PAN." after "Spontex" is a cloth, not bread. */
const isFoodAfterHouseholdProduct: Predicate = ({ form }, index, terms) => {
  const [productId] = listCertainIds(terms.slice(0, index));
  return hasCategory(productId, 'household') && isFoodOnly(form?.conceptId);
};

/** After a food, a word for anything else is part of a name: "Vino Castello", "JAMON DIA". */
function createNamePredicate({ isHeadFirst }: Grammar): Predicate {
  return ({ form, isGuess }, index, terms) => {
    if (!form || isFood(form.conceptId) || isNeutral(form.conceptId)) {
      return false;
    }
    // Any other word may be the item itself if it comes first: "Tour vino Rossi".
    const context = NAMESAKES.has(form.conceptId) || isGuess ? terms : terms.slice(0, index);
    // Where the main noun comes last, it may follow a food: "Wein Tour".
    const isMainNoun =
      !isHeadFirst &&
      !isGuess &&
      !NAMESAKES.has(form.conceptId) &&
      (hasCategory(form.conceptId, 'household') ||
        !terms.some(term => isUnknown(term) || term.productId));
    const isEvidence = hasCategory(form.conceptId, 'household') ? isFoodOnly : isFood;
    const [productId] = listCertainIds(context);
    return !isMainNoun && isEvidence(productId);
  };
}

/** No drink is made of meat, so an animal directly after one is its name: "Cerveza Gallo". */
function createDrinkNamePredicate({ isHeadFirst }: Grammar): Predicate {
  return ({ form }, index, terms) =>
    isHeadFirst &&
    hasCategory(terms[0]?.form?.conceptId, 'drink') &&
    hasCategory(form?.conceptId, 'meat', 'cut', 'sauce') &&
    terms.slice(1, index).every(isUnknown);
}

/** An ingredient in the name of a wine estate is part of that name: "Quinta do Cardo". */
const isPartOfEstateName: Predicate = ({ form }, index, terms) =>
  terms[0]?.productId === 'wine' &&
  isIngredient(form?.conceptId) &&
  !terms.slice(0, index).some(term => isFood(term.form?.conceptId));

/** Among several unknown abbreviations, a later guess is probably a chance match. */
function createNoisePredicate(line: string): Predicate {
  return ({ form, isGuess }, index, terms) => {
    const previousTerms = terms.slice(0, index);
    const abbreviations = previousTerms.filter(term => isUnknownAbbreviation(line, term));
    return (
      !!isGuess &&
      abbreviations.length >= MIN_NOISE_ABBREVIATION_COUNT &&
      !hasCategory(form?.conceptId, 'household') &&
      !listCertainIds(terms).some(isFood)
    );
  };
}

/** A second word for the same noun is more informative as printed: "black tea Earl Grey". */
const isRepeatedNoun: Predicate = ({ form }, index, terms) => {
  if (!form || getWordClass(form.conceptId) !== 'noun') {
    return false;
  }
  const firstIndex = terms.findIndex(term => term.form?.conceptId === form.conceptId);
  const termsBetween = terms.slice(firstIndex + 1, index);
  return (
    termsBetween.some(term => term.end - term.start > 1) && termsBetween.every(term => !term.form)
  );
};

/** Leaves as printed the `terms` whose meaning does not fit the rest of the line. */
export function dropImprobableTerms(line: string, terms: Term[], grammar: Grammar): Term[] {
  const predicates = [
    isFoodAfterHouseholdProduct,
    createNamePredicate(grammar),
    createDrinkNamePredicate(grammar),
    isPartOfEstateName,
    createNoisePredicate(line),
    isConflictingGuess,
    isRepeatedNoun,
  ];
  // The parts of a compound share one printed word, so none can be dropped alone.
  const isCompoundPart = (index: number) =>
    terms.slice(index, index + 2).some(({ start, end }) => start === end);
  return predicates.reduce(
    (remaining, isImprobable) =>
      remaining.map((term, index) =>
        term.form && !isCompoundPart(index) && isImprobable(term, index, remaining)
          ? { start: term.start, end: term.end }
          : term,
      ),
    terms,
  );
}
