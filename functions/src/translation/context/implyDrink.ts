import { hasCategory } from '../concepts/categories';
import type { Grammar } from '../glossaries';
import {
  findNameEnd,
  getConceptId,
  hasConcept,
  insertConceptAfter,
  isBrand,
  isNoun,
  isUnknownWord,
  type Term,
} from '../matching/term';
import {
  ALCOHOL_CONTENT,
  APPELLATION,
  DRINK_MEASURE,
  LITRES,
  SPIRIT_MEASURE,
  VINTAGE,
  VOLUME,
} from '../text/measures';

const BEER_COLOUR = /\b(?:blonde|ambrée|bionda|ambrata)\b/i;
const SOLID_FLAVOURS = new Set(['chocolate', 'caramel', 'vanilla', 'mint', 'ginger', 'liquorice']);

function inferDrink(line: string, terms: Term[]): string | undefined {
  if (SPIRIT_MEASURE.test(line)) {
    return 'spirits';
  }
  // In capitals or in English, "dry" describes hair, fruit or gin as often.
  const isDry = hasConcept(terms, 'adj_dry') && /\p{Ll}{3}/u.test(line) && !/dry/i.test(line);
  if (
    isDry ||
    hasConcept(terms, 'adj_medium_dry', 'adj_medium_sweet') ||
    APPELLATION.test(line) ||
    VINTAGE.test(line)
  ) {
    return 'wine';
  }
  if (hasConcept(terms, 'adj_draught', 'portion_pint') || BEER_COLOUR.test(line)) {
    return 'beer';
  }
  if (hasConcept(terms, 'adj_still', 'adj_lightly_sparkling') && LITRES.test(line)) {
    return 'water';
  }
  const isDrink =
    DRINK_MEASURE.test(line) ||
    ALCOHOL_CONTENT.test(line) ||
    hasConcept(terms, 'adj_alcohol_free', 'portion_carafe');
  return isDrink ? 'drink' : undefined;
}

/** Says what an unknown name is by how it is served: "Zirbelfeuer 2cl". */
function explainName(line: string, terms: Term[]): Term[] {
  const nameIndex = terms.findIndex(isUnknownWord);
  const hasBrand = terms.some(term => isBrand(line, term));
  const drinkId = nameIndex >= 0 && inferDrink(line, terms);
  return drinkId && !(hasBrand && drinkId === 'drink')
    ? insertConceptAfter(terms, findNameEnd(terms, nameIndex), drinkId)
    : terms;
}

/** With a name, millilitres may also be of an ice cream or a shampoo, so only the flavour is certain. */
function inferLiquid(line: string, terms: Term[]): string {
  const isFruit = terms.filter(isNoun).every(term => hasCategory(getConceptId(term), 'fruit'));
  const hasName = terms.some(term => isUnknownWord(term) || isBrand(line, term));
  if (isFruit && SPIRIT_MEASURE.test(line)) {
    return 'schnapps';
  }
  return DRINK_MEASURE.test(line) || (isFruit && (!hasName || LITRES.test(line)))
    ? 'drink'
    : 'flavour';
}

/** A flavour that is sold by volume is not the product: "Kirsche 2cl", "Mango 330ml". */
function explainFlavour(line: string, terms: Term[], { isHeadFirst }: Grammar): Term[] {
  const previousIndex = isHeadFirst ? terms.findIndex(isNoun) - 1 : terms.findLastIndex(isNoun);
  return insertConceptAfter(terms, previousIndex, inferLiquid(line, terms));
}

function isSolidFlavour(term: Term): boolean {
  const conceptId = getConceptId(term);
  // Açaí is served frozen, in cups that are sold by volume.
  return (
    (hasCategory(conceptId, 'fruit') && conceptId !== 'br_acai') || SOLID_FLAVOURS.has(conceptId)
  );
}

/** Adds to `terms` the drink that `line` implies, if no word names a product. */
export function implyDrink(line: string, terms: Term[], grammar: Grammar): Term[] {
  const nouns = terms.filter(isNoun);
  if (nouns.length === 0) {
    return explainName(line, terms);
  }
  return nouns.every(isSolidFlavour) && VOLUME.test(line)
    ? explainFlavour(line, terms, grammar)
    : terms;
}
