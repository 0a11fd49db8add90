import { PRODUCT_SENSES_BY_CONCEPT } from '../concepts/productSenses';
import { getConceptId, isNoun, isUnknownWord, replaceConcept, type Term } from '../matching/term';

/** Selects the meanings that fit the product: the line's first other noun, or else its brand's. */
export function resolveByProduct(line: string, terms: Term[]): Term[] {
  return terms.map((term, index) => {
    const sense = PRODUCT_SENSES_BY_CONCEPT.get(term.form?.conceptId ?? '');
    const product =
      sense &&
      [
        terms.find(other => other !== term && isNoun(other)),
        terms.find(other => other.productId),
      ].find(candidate => candidate && sense.fitsProduct(getConceptId(candidate)));
    if (!sense || !product) {
      return term;
    }
    const { senseId, position, linePattern } = sense;
    const positions = {
      afterProduct: index > terms.indexOf(product),
      last: !terms.slice(index + 1).some(other => other.form || isUnknownWord(other)),
    };
    const isApplicable =
      (!position || positions[position]) && (!linePattern || linePattern.test(line));
    if (!isApplicable) {
      return term;
    }
    return senseId ? replaceConcept(term, senseId) : { start: term.start, end: term.end };
  });
}
