import { PRODUCT_SENSES_BY_CONCEPT, type ProductSense } from '../concepts/productSenses';
import { getConceptId, isNoun, isUnknownWord, replaceConcept, type Term } from '../matching/term';

/** Returns the first noun other than `term` or else the brand, whichever `sense` applies to. */
function findProduct(terms: Term[], term: Term, sense: ProductSense): Term | undefined {
  const noun = terms.find(other => other !== term && isNoun(other));
  const brand = terms.find(other => other.productId);
  return [noun, brand].find(candidate => candidate && sense.fitsProduct(getConceptId(candidate)));
}

/** Selects the meanings of `terms` that fit the product of `line`. */
export function resolveByProduct(line: string, terms: Term[]): Term[] {
  return terms.map((term, index) => {
    const sense = PRODUCT_SENSES_BY_CONCEPT.get(term.form?.conceptId ?? '');
    const product = sense && findProduct(terms, term, sense);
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
