import { APPEARANCE_ADJECTIVES, hasCategory, isFood } from '../concepts/categories';
import type { Glossary, Grammar } from '../glossaries';
import {
  createTerm,
  findIndexBeforeNoun,
  getConceptId,
  isNoun,
  isUnknownWord,
  replaceConcept,
  replaceTerms,
  type Term,
  type Venue,
} from '../matching/term';
import { addEndingConnectors } from './addEndingConnectors';
import { dropImprobableTerms } from './dropImprobableTerms';
import { implyProduct } from './implyProduct';
import { resolveByProduct } from './resolveByProduct';
import { resolveDrinkColours } from './resolveDrinkColours';

const COUNTERS = new Set(['portion_slice', 'cubes', 'leaves', 'balls', 'strips', 'sticks']);
const FEMININE_ENDING = /as?$/;

/** Chinese, Thai and Vietnamese count pieces with nouns for shapes: "30粒", "12 ใบ". */
function resolveCounter(line: string, term: Term, { hasCounterNouns }: Grammar): Term {
  const { form, start } = term;
  return hasCounterNouns &&
    form &&
    COUNTERS.has(form.conceptId) &&
    /\d ?$/.test(line.slice(0, start))
    ? replaceConcept(term, 'portion_piece')
    : term;
}

/** Reads a drink after a food as an adjective, and a noun with the same ending: "avellana tostada". */
function resolveAgreeingAdjective(term: Term, index: number, terms: Term[]): Term {
  const { form } = term;
  if (!form?.adjectiveId) {
    return term;
  }
  const previousForm = terms[findIndexBeforeNoun(terms, index)]?.form;
  if (!previousForm || !isFood(previousForm.conceptId)) {
    return term;
  }
  const ending = form.words[0]?.match(FEMININE_ENDING)?.[0];
  const isDrinkAfterFood =
    hasCategory(form.conceptId, 'drink') && !hasCategory(previousForm.conceptId, 'drink');
  return isDrinkAfterFood || (ending && previousForm.words[0]?.endsWith(ending))
    ? replaceConcept(term, form.adjectiveId)
    : term;
}

/** With no noun, a colour, age or shape beside an unknown word is part of a name: "Arca Nova". */
function dropAdjectivesOfName(terms: Term[]): Term[] {
  if (terms.some(isNoun) || !terms.some(isUnknownWord)) {
    return terms;
  }
  return replaceTerms(terms, term =>
    APPEARANCE_ADJECTIVES.has(getConceptId(term)) ? createTerm(term) : term,
  );
}

/** Revises the `terms` of `line`, which were matched one by one, by what the others mean. */
export function applyContext(
  line: string,
  terms: Term[],
  glossary: Glossary,
  venue: Venue,
): Term[] {
  const { grammar } = glossary;
  const countedTerms = replaceTerms(terms, term => resolveCounter(line, term, grammar));
  const resolvedTerms = replaceTerms(countedTerms, resolveAgreeingAdjective);
  const probableTerms = dropImprobableTerms(
    line,
    resolveDrinkColours(line, resolvedTerms),
    grammar,
    venue,
  );
  const productTerms = implyProduct(line, resolveByProduct(line, probableTerms), grammar);
  return addEndingConnectors(line, dropAdjectivesOfName(productTerms), glossary);
}
