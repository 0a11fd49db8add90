import { hasCategory, isFood, isSolidFood, TOILETRIES } from '../concepts/categories';
import { PRODUCT_FORMS, SHAPES, WITH_CONNECTOR } from '../concepts/concepts';
import {
  getConceptId,
  hasConcept,
  isNoun,
  isUnknownWord,
  type Term,
  type TermContext,
} from '../matching/term';
import { LITRES, SUN_PROTECTION_FACTOR, TECHNICAL_MEASURE, WEIGHT } from '../text/measures';

/** Hardware is named after food in many languages: "COUDE PVC D125MM" is no pasta. */
function isFoodAmongHardware({ conceptId, line, terms, venue }: TermContext): boolean {
  const isHardware =
    TECHNICAL_MEASURE.test(line) || (venue === 'nonFoodShop' && isSolidFood(conceptId));
  return isHardware && isFood(conceptId) && terms.some(isUnknownWord);
}

/** No toiletry is made of a dish: "Marmelada za sunčanje" is no jam. */
function isFoodInToiletry({ conceptId, terms, line }: TermContext): boolean {
  return (
    isSolidFood(conceptId) &&
    (SUN_PROTECTION_FACTOR.test(line) ||
      terms.some(({ form, isGuess }) => form && !isGuess && TOILETRIES.has(form.conceptId)))
  );
}

/** Nothing solid is sold by the litre, outside a soup or a sauce: "FUENTE DEHESA 1,5L". */
function isSolidByVolume({ conceptId, terms, line }: TermContext): boolean {
  return (
    (hasCategory(conceptId, 'meat', 'cut', 'cheese') || conceptId === 'platter') &&
    LITRES.test(line) &&
    !terms.some(term => hasCategory(getConceptId(term), 'dish', 'sauce', 'dairy', 'household')) &&
    // In a set menu, the measure belongs to another item.
    !/[+&]|, /.test(line) &&
    !hasConcept(terms, WITH_CONNECTOR)
  );
}

/** A brand is better evidence than a guess: "ICHITAN BROW" is a tea and no brownie. */
function isGuessAgainstBrand({ conceptId, isGuess, previousTerms }: TermContext): boolean {
  return (
    isSolidFood(conceptId) &&
    // Blends of tea are named after desserts.
    previousTerms.some(({ productId }) =>
      isGuess ? hasCategory(productId, 'drink') : productId === 'tea',
    )
  );
}

/** Between two foods, or beside one on a restaurant's bill, a word for other goods is a homonym. */
function isGoodsAmongFood({ conceptId, previousTerms, terms, venue }: TermContext): boolean {
  if (!hasCategory(conceptId, 'household', 'other')) {
    return false;
  }
  const hasFood = (side: Term[]) =>
    side.some(
      ({ form }) => form && (isSolidFood(form.conceptId) || hasCategory(form.conceptId, 'drink')),
    );
  const sides = [previousTerms, terms.slice(previousTerms.length + 1)];
  return venue === 'restaurant' || venue === 'pizzeria'
    ? sides.some(hasFood)
    : sides.every(hasFood);
}

/** Beside a dish or a meat, a word for other goods is its shape or its name: "kuřecí obálka". */
function isGoodsBesideDish({ conceptId, terms }: TermContext): boolean {
  const isDish = ({ form, isGuess }: Term) =>
    !!form && !isGuess && !form.isAbbreviation && isSolidFood(form.conceptId);
  return (
    hasCategory(conceptId, 'household', 'other') &&
    !TOILETRIES.has(conceptId) &&
    !PRODUCT_FORMS.has(conceptId) &&
    terms.every(term => term.form) &&
    !hasConcept(terms, 'link_for') &&
    terms.some(isDish)
  );
}

/** Without its dot and in lower case, a short abbreviation is part of a name: "Sir Edward's". */
function isUndottedAbbreviation({ term, printedText, terms, line }: TermContext): boolean {
  return (
    !!term.form?.isAbbreviation &&
    isFood(term.form.conceptId) &&
    /^[A-Za-z][a-z]{1,2}$/.test(printedText) &&
    !line.includes('.') &&
    terms.some(isUnknownWord)
  );
}

/** Two letters after the product and its weight are a maker's code: "LASAGNES 400G BF". */
function isCodeAfterWeight({
  term,
  printedText,
  previousTerms,
  line,
  grammar,
}: TermContext): boolean {
  return (
    !grammar.hasToneMarks &&
    /^[a-z]{2}$/i.test(printedText) &&
    WEIGHT.test(line.slice(0, term.start)) &&
    previousTerms.some(isNoun)
  );
}

/** Beside an unknown word, a shape alone reads as another product: "PERLAS SOL". */
function isShapeOfUnknownProduct({ conceptId, terms }: TermContext): boolean {
  return (
    SHAPES.has(conceptId) &&
    terms.some(isUnknownWord) &&
    terms.every(term => !term.productId && (!isNoun(term) || SHAPES.has(getConceptId(term))))
  );
}

const PREDICATES = [
  isFoodAmongHardware,
  isFoodInToiletry,
  isSolidByVolume,
  isGuessAgainstBrand,
  isGoodsAmongFood,
  isGoodsBesideDish,
  isUndottedAbbreviation,
  isCodeAfterWeight,
  isShapeOfUnknownProduct,
];

/** Whether a measure, a brand or the rest of the receipt contradicts a word's meaning. */
export function isContradicted(context: TermContext): boolean {
  return isNoun(context.term) && PREDICATES.some(predicate => predicate(context));
}
