import { getWordClass, WITH_CONNECTOR, WITHOUT_CONNECTOR } from '../concepts/concepts';
import type { Glossary } from '../glossaries';
import { createForm } from '../lexicon/form';
import { createTerm, isNoun, type Term } from '../matching/term';
import { getDisplayText } from '../parseEntry';
import { foldLetters } from '../text/normalizeText';

const MIN_STEM_LENGTH = 2;

/** Finds the connector that a noun's ending stands for: "burgonyával" is "with potato". */
function findEndingConnector(
  line: string,
  term: Term,
  { grammar, entries }: Glossary,
): string | undefined {
  if (!term.form || getWordClass(term.form.conceptId) !== 'noun') {
    return undefined;
  }
  const word = foldLetters(line.slice(term.start, term.end).toLowerCase());
  const baseForm = foldLetters(getDisplayText(entries[term.form.conceptId] ?? ''));
  const isCaseEnding = (ending: string) =>
    word.slice(MIN_STEM_LENGTH).endsWith(ending) && !baseForm.endsWith(ending);
  const [connectorId] =
    Object.entries(grammar.connectorEndings ?? {}).find(([, endings]) =>
      endings.some(isCaseEnding),
    ) ?? [];
  // A listed word for "without" names a product: "filtresiz" is unfiltered beer.
  return connectorId === WITHOUT_CONNECTOR && term.form.words.includes(word)
    ? undefined
    : connectorId;
}

/** Adds a postposition after each word of `line` whose ending stands for a connector. */
export function addEndingConnectors(line: string, terms: Term[], glossary: Glossary): Term[] {
  const { connectorEndings, hasAttributiveEndings } = glossary.grammar;
  if (!connectorEndings) {
    return terms;
  }
  return terms.flatMap((term, index) => {
    const { end } = term;
    // The first part of a compound spans the word, and its last part is the noun with the ending.
    const start = terms.find(other => other.end === end)?.start ?? end;
    const conceptId =
      terms[index + 1]?.end !== end &&
      findEndingConnector(line, createTerm({ start, end }, term), glossary);
    // Without a noun to qualify, such an ending is another one: "incir reçeli" is fig jam.
    const isStranded =
      hasAttributiveEndings && conceptId === WITH_CONNECTOR && !terms.slice(index + 1).some(isNoun);
    return conceptId && !isStranded
      ? [
          term,
          createTerm(
            { start: end, end },
            { form: createForm({ conceptId, isPostposition: true }) },
          ),
        ]
      : term;
  });
}
