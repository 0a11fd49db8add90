import { hasCategory, isSolidFood } from '../concepts/categories';
import { OF_CONNECTOR, STYLE_CONNECTOR, WITH_CONNECTOR } from '../concepts/concepts';
import { findExactForm } from '../lexicon/findForm';
import type { Lexicon } from '../lexicon/lexicon';
import { createImpliedTerm, getConceptId, replaceConcept, type Term } from '../matching/term';

const ACCOMPANYING_CONNECTORS = [WITH_CONNECTOR, STYLE_CONNECTOR, 'link_on', 'link_in'];

function isSideCream(term: Term, index: number, terms: Term[]): boolean {
  return (
    getConceptId(term).endsWith('soup') &&
    /^crem[ae]$/.test(term.form?.words[0] ?? '') &&
    ACCOMPANYING_CONNECTORS.includes(getConceptId(terms[index - 1])) &&
    terms.slice(0, index).some(other => isSolidFood(getConceptId(other)))
  );
}

/** A cream of vegetables is a soup alone, and a purée with a dish: "pulpo con crema de patata". */
export function resolveCreams(lexicon: Lexicon, terms: Term[]): Term[] {
  const index = terms.findIndex(isSideCream);
  const term = terms[index];
  const vegetableId = term && findExactForm(lexicon, term.form?.words.at(-1) ?? '')?.conceptId;
  if (!term || !vegetableId || !hasCategory(vegetableId, 'vegetable')) {
    return terms;
  }
  const qualifiers = [OF_CONNECTOR, vegetableId].map(id => createImpliedTerm(id, term.end));
  return terms.toSpliced(index, 1, replaceConcept(term, 'cream'), ...qualifiers);
}
