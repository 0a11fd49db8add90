import { OMITTED_CONNECTORS } from '../concepts/concepts';
import type { Span } from '../text/indexLine';
import { findConnectorId } from './findForm';
import { createForm, type Form } from './form';
import type { Lexicon } from './lexicon';

/** The phrases whose words have the same first letters. */
interface PhraseGroup {
  forms: Form[];
  /** The second letter of each form, which rejects most of them without reading the form. */
  secondLetters: string[];
}

const phraseIndexes = new WeakMap<Lexicon, Map<string, PhraseGroup>>();

/** Lists `form` and, if it differs, the phrase as tills print it: "pasta (de) dientes". */
function listVariants(lexicon: Lexicon, form: Form): Form[] {
  const words = form.words.filter(
    (word, index) => index === 0 || !OMITTED_CONNECTORS.has(findConnectorId(lexicon, word) ?? ''),
  );
  return words.length > 1 && words.length < form.words.length
    ? [form, createForm({ ...form, words, lacksConnectors: true })]
    : [form];
}

function indexByInitials(lexicon: Lexicon): Map<string, PhraseGroup> {
  const groups = new Map<string, PhraseGroup>();
  const phrases = lexicon.guessCandidates.filter(({ words }) => words.length > 1);
  for (const form of phrases.flatMap(phrase => listVariants(lexicon, phrase))) {
    const initials = form.words.reduce((letters, word) => letters + word.charAt(0), '');
    const group = groups.get(initials) ?? { forms: [], secondLetters: [] };
    group.forms.push(form);
    group.secondLetters.push(form.words[0]?.slice(1, 2) ?? '');
    groups.set(initials, group);
  }
  return groups;
}

function getPhraseIndex(lexicon: Lexicon): Map<string, PhraseGroup> {
  let phraseIndex = phraseIndexes.get(lexicon);
  if (!phraseIndex) {
    phraseIndex = indexByInitials(lexicon);
    phraseIndexes.set(lexicon, phraseIndex);
  }
  return phraseIndex;
}

/** Lists the phrases whose words begin with the same two letters as the tokens of a span. */
export function listSimilarPhrases(lexicon: Lexicon, { tokens, initials }: Span): Form[] {
  const group = getPhraseIndex(lexicon).get(initials);
  if (!group) {
    return [];
  }
  const secondLetter = tokens[0]?.folded.slice(1, 2);
  return group.forms
    .filter((_, index) => !secondLetter || group.secondLetters[index] === secondLetter)
    .filter(({ words, lacksConnectors }) =>
      // An initial and a missing connector together fit too many phrases.
      tokens.every(({ folded }, index) =>
        folded.length === 1 ? !lacksConnectors : folded[1] === words[index]?.[1],
      ),
    );
}
