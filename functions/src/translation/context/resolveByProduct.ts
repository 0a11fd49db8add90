import { PRODUCT_SENSES_BY_CONCEPT, type ProductSense } from '../concepts/productSenses';
import {
  createTerm,
  findQualifiedTerm,
  getConceptId,
  isNoun,
  isUnknownWord,
  replaceConcept,
  replaceTerms,
  type Term,
} from '../matching/term';

/** Lists the terms that may be the product: the first other noun and the brand, or the qualified one. */
function listProducts(terms: Term[], term: Term, { position }: ProductSense): (Term | undefined)[] {
  if (position === 'qualifier') {
    return term.form?.words.length === 1 ? [findQualifiedTerm(terms, terms.indexOf(term))] : [];
  }
  return [
    terms.find(other => other !== term && isNoun(other)),
    terms.find(other => other.productId),
  ];
}

function isApplicable(line: string, terms: Term[], term: Term, sense: ProductSense): boolean {
  const { fitsProduct, position, linePattern } = sense;
  const product = listProducts(terms, term, sense).find(
    candidate => candidate && fitsProduct(getConceptId(candidate)),
  );
  if (!product || (linePattern && !linePattern.test(line))) {
    return false;
  }
  const index = terms.indexOf(term);
  if (position === 'last') {
    return !terms.slice(index + 1).some(other => other.form || isUnknownWord(other));
  }
  return position !== 'afterProduct' || index > terms.indexOf(product);
}

/** Selects the meanings of `terms` that fit the product of `line`. */
export function resolveByProduct(line: string, terms: Term[]): Term[] {
  return replaceTerms(terms, term => {
    const sense = PRODUCT_SENSES_BY_CONCEPT.get(term.form?.conceptId ?? '')?.find(candidate =>
      isApplicable(line, terms, term, candidate),
    );
    if (!sense) {
      return term;
    }
    return sense.senseId ? replaceConcept(term, sense.senseId) : createTerm(term);
  });
}
