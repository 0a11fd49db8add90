import { getCategory, isFood } from './categories';
import { FLAVOURED_PRODUCTS, getWordClass, LANDMARKS } from './concepts';
import type { Glossary } from './glossaries';
import { foldLetters } from './normalizeText';
import { parseDisplayForm } from './parseEntry';
import { createImpliedTerm, isUnknown, type Term } from './term';

const MIN_STEM_LENGTH = 2;
const FEMININE_ENDING = /as?$/;

/** Whether `guessedId` is improbable on a line that certainly names `knownId`. */
function conflictsWith(guessedId: string, knownId: string): boolean {
  const guessedCategory = getCategory(guessedId);
  if (getCategory(knownId) === 'household') {
    return ['dish', 'ingredient', 'other'].includes(guessedCategory);
  }
  if (getCategory(knownId) === 'dish') {
    return ['household', 'other'].includes(guessedCategory);
  }
  return isFood(knownId) && guessedCategory === 'other';
}

/** "KONZ." beside a tomato is not a concert. */
function dropImprobableGuesses(terms: Term[]): Term[] {
  const knownIds = terms.flatMap(({ form, productId, isGuess }) =>
    isGuess ? [] : (form?.conceptId ?? productId ?? []),
  );
  return terms.map(term => {
    const { start, end, form, isGuess } = term;
    const isImprobable =
      isGuess && form && knownIds.some(knownId => conflictsWith(form.conceptId, knownId));
    return isImprobable ? { start, end } : term;
  });
}

/** A household brand sells no food: "PAN." after "Spontex" is a cloth ("panno"), not bread. */
function dropFoodAfterHouseholdBrand(term: Term, index: number, terms: Term[]): Term {
  const isImprobable =
    ['dish', 'ingredient'].includes(getCategory(term.form?.conceptId ?? '')) &&
    terms.slice(0, index).some(({ productId }) => getCategory(productId ?? '') === 'household');
  return isImprobable ? { start: term.start, end: term.end } : term;
}

/** On a line of food with a name in it, a place is part of that name: "Vino Castello Rossi". */
function keepNameAsPrinted(term: Term, index: number, terms: Term[]): Term {
  const conceptId = term.form?.conceptId ?? '';
  // Any other word may be the item itself if it comes first: "Tour vino Rossi".
  const context = LANDMARKS.has(conceptId) ? terms : terms.slice(0, index);
  const isPartOfName =
    getCategory(conceptId) === 'other' &&
    context.some(({ form, productId }) => isFood(form?.conceptId ?? productId ?? '')) &&
    terms.some(other => isUnknown(other) || other.productId);
  return isPartOfName ? { start: term.start, end: term.end } : term;
}

function namesProduct({ form }: Term): boolean {
  return (
    !!form && getWordClass(form.conceptId) === 'noun' && getCategory(form.conceptId) !== 'flavour'
  );
}

/** Returns the index of the last term of the name that starts at `index`: "Quinta do Vale Meão". */
function findNameEnd(terms: Term[], index: number): number {
  const isConnector = getWordClass(terms[index + 1]?.form?.conceptId ?? '') === 'connector';
  const nextIndex = index + (isConnector ? 2 : 1);
  const next = terms[nextIndex];
  return next && isUnknown(next) ? findNameEnd(terms, nextIndex) : index;
}

/** Adds what a brand sells if no other word says so: "Jupiler" becomes "Jupiler beer". */
function explainBrand(terms: Term[]): Term[] {
  const brandIndex = terms.findIndex(term => term.productId);
  const productId = terms[brandIndex]?.productId;
  if (!productId) {
    return terms;
  }
  const isFlavour = ({ form }: Term, index: number) =>
    index > brandIndex &&
    FLAVOURED_PRODUCTS.has(productId) &&
    form?.conceptId !== productId &&
    getCategory(form?.conceptId ?? '') === 'ingredient';
  if (terms.some((term, index) => namesProduct(term) && !isFlavour(term, index))) {
    return terms;
  }
  const endIndex = findNameEnd(terms, brandIndex);
  return terms.toSpliced(endIndex + 1, 0, createImpliedTerm(productId, terms[endIndex]?.end ?? 0));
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
  const probableTerms = dropImprobableGuesses(terms.map(dropFoodAfterHouseholdBrand));
  return explainBrand(probableTerms.map(keepNameAsPrinted))
    .map(resolveAgreeingAdjective)
    .flatMap(term => addEndingConnector(line, term, glossary));
}
