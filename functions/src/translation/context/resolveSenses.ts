import {
  BEERS,
  hasCategory,
  isFlavour,
  isFood,
  isMeat,
  MIXERS,
  SPIRITS,
  WATERS,
  WINES,
} from '../concepts/categories';
import {
  BEER_STYLES,
  CONJUNCTIONS,
  getWordClass,
  OF_CONNECTOR,
  SIDE_DISHES,
  WITH_CONNECTOR,
} from '../concepts/concepts';
import { findExactForm } from '../lexicon/findForm';
import type { Form } from '../lexicon/form';
import type { Lexicon } from '../lexicon/lexicon';
import {
  createTerm,
  getConceptId,
  hasSoleWordSense,
  hasWordClass,
  isNoun,
  listNameTerms,
  replaceTerms,
  type Term,
  type TextRange,
  type Venue,
} from '../matching/term';
import { DRINK_MARKER, FOOD_MARKER, SHOP_MARKER, SOLE_WORD_MARKER } from '../parseEntry';
import { BEER_MEASURE, VOLUME, WEIGHT } from '../text/measures';

function findSense(
  lexicon: Lexicon,
  line: string,
  range: TextRange,
  marker: string,
): Form | undefined {
  const text = line.slice(range.start, range.end);
  return /\p{L}/u.test(text) ? findExactForm(lexicon, marker + text) : undefined;
}

/** A brand keeps its kind: "Badoit rouge" is no wine, and "Média Sagres" no coffee. */
function contradictsBrand(conceptId: string, { productId = '' }: Term): boolean {
  if (!hasCategory(productId, 'drink')) {
    return isFood(productId) && hasCategory(conceptId, 'drink');
  }
  return (
    isFood(conceptId) &&
    [WATERS, BEERS, WINES].some(drinks => drinks.has(conceptId) !== drinks.has(productId))
  );
}

/** Applies the meaning that a word or phrase has as the only one of `line`, brands aside. */
export function resolveSoleWord(lexicon: Lexicon, line: string, terms: Term[]): Term[] {
  const words = listNameTerms(line, terms).filter(term => !term.isLiteral);
  const [first, second] = words;
  if (first && second) {
    const phrase = { start: first.start, end: (words.at(-1) ?? second).end };
    const form = findSense(lexicon, line, phrase, SOLE_WORD_MARKER);
    const isOutside = ({ start }: Term) => start < phrase.start || start >= phrase.end;
    return form
      ? terms.filter(isOutside).toSpliced(terms.indexOf(first), 0, createTerm(phrase, { form }))
      : terms;
  }
  return replaceTerms(terms, term => {
    const form =
      words.every(word => word === term) && findSense(lexicon, line, term, SOLE_WORD_MARKER);
    return form && !terms.some(other => other !== term && contradictsBrand(form.conceptId, other))
      ? createTerm(term, { form })
      : term;
  });
}

function namesOtherFood({ form, productId }: Term): boolean {
  return productId !== 'beer' && isFood(form?.conceptId ?? productId);
}

/** A colour beside a beer measure is a beer, if no other word names a food: "Hausbräu Hell 0,5l". */
function resolveBeerStyles(lexicon: Lexicon, line: string, terms: Term[]): Term[] {
  if (!BEER_MEASURE.test(line) || terms.some(namesOtherFood)) {
    return terms;
  }
  return replaceTerms(terms, term => {
    const form = findSense(lexicon, line, term, SOLE_WORD_MARKER);
    return form && BEER_STYLES.has(form.conceptId) ? createTerm(term, { form }) : term;
  });
}

/** "Cortado" after a food is chopped. "Crudo" is ham on a dish, but "salmone crudo" is raw. */
function resolveSensesAfterFood(lexicon: Lexicon, line: string, terms: Term[]): Term[] {
  const foodIndex = terms.findIndex(term => isFood(term.form?.conceptId));
  return replaceTerms(terms, (term, index) => {
    const form = foodIndex >= 0 && index > foodIndex && findSense(lexicon, line, term, FOOD_MARKER);
    // A connector or a comma starts another food: "tarte et glace" is not iced.
    const startsFood =
      term.form &&
      (hasWordClass(terms[index - 1], 'connector') || /[,+] ?$/.test(line.slice(0, term.start)));
    if (!form || (startsFood && getWordClass(form.conceptId) === 'adjective')) {
      return term;
    }
    const mayBeTopping =
      hasCategory(getConceptId(terms[foodIndex]), 'dish') &&
      !isMeat(terms[index - 1]?.form?.conceptId);
    return mayBeTopping || !isMeat(form.conceptId) ? createTerm(term, { form }) : term;
  });
}

/** An adjective that begins a list of foods or drinks is one of them: "Crudo e rucola", "Fino com 7up". */
function resolveFirstListItem(lexicon: Lexicon, line: string, terms: Term[]): Term[] {
  const [first, second, third] = terms;
  const beginsList =
    first &&
    hasWordClass(first, 'adjective') &&
    ([...CONJUNCTIONS, WITH_CONNECTOR].includes(getConceptId(second)) || line[first.end] === ',') &&
    isFood(getConceptId(third));
  if (!beginsList) {
    return terms;
  }
  const isDrink = hasCategory(getConceptId(third), 'drink');
  const form = findSense(lexicon, line, first, isDrink ? SOLE_WORD_MARKER : FOOD_MARKER);
  return form && hasCategory(form.conceptId, isDrink ? 'drink' : 'meat')
    ? terms.with(0, createTerm(first, { form }))
    : terms;
}

/** "Berliner" before a food is its origin, not a doughnut. */
function resolveSensesBeforeFood(lexicon: Lexicon, line: string, terms: Term[]): Term[] {
  return replaceTerms(terms, (term, index) => {
    const nextId = terms[index + 1]?.form?.conceptId ?? '';
    const qualifiesNext =
      (hasCategory(nextId, 'dish', 'drink', 'meat', 'cut', 'cheese') && !SIDE_DISHES.has(nextId)) ||
      // After a connector, the word cannot be the line's product: "mit brauner Butter".
      (isFood(nextId) && hasWordClass(terms[index - 1], 'connector'));
    // Otherwise the word must still name the product: "Berliner Erdbeer", "pavé de cerf".
    const isQualified =
      isFlavour(nextId) ||
      hasCategory(nextId, 'sauce') ||
      (nextId === OF_CONNECTOR && isFood(getConceptId(terms[index + 2])));
    const form =
      (qualifiesNext || isQualified) &&
      findExactForm(lexicon, line.slice(term.start, term.end) + FOOD_MARKER);
    return form && (qualifiesNext || getWordClass(form.conceptId) === 'noun')
      ? createTerm(term, { form })
      : term;
  });
}

/** "Eis" is ice cream with a cake, but ice in a vodka. */
function resolveSensesInDrink(lexicon: Lexicon, line: string, terms: Term[]): Term[] {
  const productId = terms.find(isNoun)?.form?.conceptId ?? '';
  const isColdDrink = [productId, terms[0]?.productId ?? ''].some(
    id => MIXERS.has(id) || SPIRITS.has(id),
  );
  if (!isColdDrink) {
    return terms;
  }
  return replaceTerms(terms, (term, index) => {
    const form =
      hasWordClass(terms[index - 1], 'connector') && findSense(lexicon, line, term, DRINK_MARKER);
    return form ? createTerm(term, { form }) : term;
  });
}

/** A shop's "patatine" are crisps, and its "noisette" is a hazelnut where a bar's is a coffee. */
function resolveShopSenses(lexicon: Lexicon, line: string, terms: Term[]): Term[] {
  return replaceTerms(terms, (term, index) => {
    const { form, isLiteral } = term;
    const isProduct = !isLiteral && !terms.slice(0, index).some(isNoun);
    const shopForm = isProduct && findSense(lexicon, line, term, SHOP_MARKER);
    if (shopForm) {
      return createTerm(term, { form: shopForm });
    }
    const isBarSense = hasSoleWordSense(term) && hasCategory(form?.conceptId, 'drink');
    const plainForm = isBarSense ? findSense(lexicon, line, term, '') : undefined;
    const isSolid = isFood(plainForm?.conceptId) ? !VOLUME.test(line) : WEIGHT.test(line);
    return isBarSense && isSolid ? createTerm(term, { form: plainForm }) : term;
  });
}

/** Applies the marked meanings that depend on the other `terms` of `line`. */
export function resolveSenses(lexicon: Lexicon, line: string, terms: Term[], venue: Venue): Term[] {
  const isShopLine = venue === 'grocery' || WEIGHT.test(line);
  return [
    resolveFirstListItem,
    resolveSensesBeforeFood,
    resolveSensesAfterFood,
    resolveSensesInDrink,
    resolveBeerStyles,
  ].reduce(
    (resolvedTerms, resolve) => resolve(lexicon, line, resolvedTerms),
    isShopLine ? resolveShopSenses(lexicon, line, terms) : terms,
  );
}
