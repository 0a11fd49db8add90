import { isFood } from './categories';
import { getWordClass } from './concepts';
import { dropImprobableTerms } from './dropImprobableTerms';
import type { Glossary, Grammar } from './glossaries';
import { implyProduct } from './implyProduct';
import { foldLetters } from './normalizeText';
import { parseDisplayForm } from './parseEntry';
import { createImpliedTerm, type Term } from './term';

const COUNTERS = new Set(['portion_slice', 'cubes', 'leaves', 'balls', 'strips', 'sticks']);
const MIN_STEM_LENGTH = 2;
const FEMININE_ENDING = /as?$/;

/** Chinese, Thai and Vietnamese count pieces with nouns for shapes: "30粒", "12 ใบ". */
function resolveCounter(line: string, term: Term, { hasCounterNouns }: Grammar): Term {
  const { form, start } = term;
  return hasCounterNouns &&
    form &&
    COUNTERS.has(form.conceptId) &&
    /\d ?$/.test(line.slice(0, start))
    ? { ...term, form: { ...form, conceptId: 'portion_piece' } }
    : term;
}

/** Reads a noun as an adjective after a noun with the same ending: "avellana tostada". */
function resolveAgreeingAdjective(term: Term, index: number, terms: Term[]): Term {
  const { form } = term;
  const previousForm = terms[index - 1]?.form;
  if (!form?.adjectiveId || !previousForm || !isFood(previousForm.conceptId)) {
    return term;
  }
  const ending = form.words[0]?.match(FEMININE_ENDING)?.[0];
  return ending && previousForm.words[0]?.endsWith(ending)
    ? { ...term, form: { ...form, conceptId: form.adjectiveId } }
    : term;
}

/** Restores the connector that a noun's ending stands for: "burgonyával" is "with potato". */
function addEndingConnector(line: string, term: Term, { grammar, entries }: Glossary): Term[] {
  if (!grammar.connectorEndings || !term.form || getWordClass(term.form.conceptId) !== 'noun') {
    return [term];
  }
  const word = foldLetters(line.slice(term.start, term.end).toLowerCase());
  const [baseForm = ''] = parseDisplayForm(entries[term.form.conceptId] ?? '').variants;
  const isCaseEnding = (ending: string) =>
    word.slice(MIN_STEM_LENGTH).endsWith(ending) && !baseForm.endsWith(ending);
  const [connectorId] =
    Object.entries(grammar.connectorEndings).find(([, endings]) => endings.some(isCaseEnding)) ??
    [];
  return connectorId ? [createImpliedTerm(connectorId, term.start), term] : [term];
}

/** Revises the `terms` of `line`, which were matched one by one, by what the others mean. */
export function applyContext(line: string, terms: Term[], glossary: Glossary): Term[] {
  const { grammar } = glossary;
  const countedTerms = terms.map(term => resolveCounter(line, term, grammar));
  return implyProduct(line, dropImprobableTerms(line, countedTerms, grammar), grammar)
    .map(resolveAgreeingAdjective)
    .flatMap(term => addEndingConnector(line, term, glossary));
}
