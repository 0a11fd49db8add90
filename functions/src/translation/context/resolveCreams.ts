import { hasCategory, isSolidFood } from '../concepts/categories';
import { OF_CONNECTOR, STYLE_CONNECTOR, WITH_CONNECTOR } from '../concepts/concepts';
import { findExactForm } from '../lexicon/findForm';
import type { Lexicon } from '../lexicon/lexicon';
import { createImpliedTerm, getConceptId, replaceConcept, type Term } from '../matching/term';

const ACCOMPANYING_CONNECTORS = [WITH_CONNECTOR, STYLE_CONNECTOR, 'link_on', 'link_in'];

/** A cream of vegetables is a soup alone, and a purée with a dish: "pulpo con crema de patata". */
export function resolveCreams(lexicon: Lexicon, terms: Term[]): Term[] {
  return terms.flatMap((term, index) => {
    const words = term.form?.words ?? [];
    const isSideCream =
      getConceptId(term).endsWith('soup') &&
      /^crem[ae]$/.test(words[0] ?? '') &&
      ACCOMPANYING_CONNECTORS.includes(getConceptId(terms[index - 1])) &&
      terms.slice(0, index).some(other => isSolidFood(getConceptId(other)));
    const vegetableId = isSideCream
      ? findExactForm(lexicon, words.at(-1) ?? '')?.conceptId
      : undefined;
    return vegetableId && hasCategory(vegetableId, 'vegetable')
      ? [
          replaceConcept(term, 'cream'),
          ...[OF_CONNECTOR, vegetableId].map(id => createImpliedTerm(id, term.end)),
        ]
      : term;
  });
}
