import { isPizza, ORIGIN_ADJECTIVES } from '../concepts/categories';
import { indexBrands } from '../lexicon/matchBrand';
import {
  createTerm,
  getConceptId,
  hasSoleWordSense,
  insertConceptAfter,
  isNoun,
  listNameTerms,
  replaceConcept,
  type Term,
  type TextRange,
  type Venue,
} from '../matching/term';
import pizzaNames from '../pizzaNames.json';
import { VINTAGE, VOLUME, WEIGHT } from '../text/measures';
import { createKey, foldLetters } from '../text/normalizeText';

const MAX_NAME_LENGTH = Math.max(
  ...Object.values(pizzaNames).flatMap(names => names.split('|').map(name => name.length)),
);
const PIZZA_IDS_BY_NAME = indexBrands(pizzaNames, []).productIdsByKey;

interface PizzaName extends TextRange {
  conceptId: string;
}

/** The name may begin with a number ("4 Formaggi"), which `words` leave out. */
function findPizzaName(line: string, terms: Term[], words: Term[]): PizzaName | undefined {
  const end = words.at(-1)?.end ?? 0;
  if (end - (words[0]?.start ?? 0) > MAX_NAME_LENGTH) {
    return undefined;
  }
  const firstIndex = terms.findIndex(term => term === words[0]);
  for (const { start } of terms.slice(Math.max(0, firstIndex - 1), firstIndex + 1)) {
    const conceptId = PIZZA_IDS_BY_NAME.get(foldLetters(createKey(line.slice(start, end))));
    if (conceptId) {
      return { start, end, conceptId };
    }
  }
  return undefined;
}

function replaceRange(terms: Term[], term: Term): Term[] {
  return [
    ...terms.filter(({ start }) => start < term.start),
    term,
    ...terms.filter(({ end }) => end > term.end),
  ];
}

/** A name without fixed toppings stays as printed beside "pizza", as a brand does. */
function createPizzaTerm(name: PizzaName): Term {
  const { conceptId } = name;
  return conceptId === 'pizza'
    ? createTerm(name, { isLiteral: true, productId: conceptId })
    : replaceConcept(name, conceptId);
}

/** Whether `word` is a brand, or a listed noun of its own: the cocktail "Margarita". */
function namesProduct(word: Term | undefined): boolean {
  return (
    !!word && (!!word.isLiteral || (isNoun(word) && !word.isGuess && word.form?.words.length === 1))
  );
}

/** Whether `line` is the name of a pizza with fixed toppings, and of nothing else. */
export function isPizzaName(line: string, terms: Term[]): boolean {
  const words = listNameTerms(line, terms);
  const conceptId = findPizzaName(line, terms, words)?.conceptId ?? 'pizza';
  return conceptId !== 'pizza' && (words.length > 1 || !namesProduct(words[0]));
}

/**
 * Reads a line that is only a pizza's name and size as that pizza: "12. Diavolo groß". An Italian
 * ingredient is such a name only outside Italy (`isItalianAbroad`) or in a pizzeria.
 */
export function implyPizza(
  line: string,
  terms: Term[],
  venue: Venue,
  isItalianAbroad: boolean,
): Term[] {
  const words = listNameTerms(line, terms);
  const name = findPizzaName(line, terms, words);
  const soleWord = words.length === 1 ? words[0] : undefined;
  if (!name) {
    return soleWord && venue === 'pizzeria' && ORIGIN_ADJECTIVES.has(getConceptId(soleWord))
      ? insertConceptAfter(terms, terms.indexOf(soleWord), 'pizza')
      : terms;
  }
  if ([VOLUME, VINTAGE].some(pattern => pattern.test(line)) || isPizza(getConceptId(soleWord))) {
    return terms;
  }
  if (venue === 'pizzeria') {
    return replaceRange(terms, createPizzaTerm(name));
  }
  const mayServePizza =
    venue === 'unknown' || (venue === 'restaurant' && name.conceptId !== 'pizza');
  if (!mayServePizza || WEIGHT.test(line)) {
    return terms;
  }
  if (!namesProduct(soleWord) || (isItalianAbroad && !soleWord?.isLiteral)) {
    return replaceRange(terms, createPizzaTerm(name));
  }
  // Only the other lines tell whether a Spanish "Napolitana" is a pizza or a pastry.
  return soleWord && hasSoleWordSense(soleWord) ? replaceRange(terms, createTerm(name)) : terms;
}
