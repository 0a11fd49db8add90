import type { TranslationLanguage } from '../../../domain/languages';
import { AND_CONNECTOR, WITH_CONNECTOR } from './concepts';
import { GLOSSARIES, type Grammar } from './glossaries';
import { NOUN_PLACEHOLDER } from './parseEntry';
import type { Phrase } from './phrase';
import { renderPhrase } from './renderPhrase';

function getSeparator(previous: Phrase, phrase: Phrase, grammar: Grammar): string {
  if (previous.kind !== 'printed' && phrase.kind !== 'printed') {
    const hasConnector = previous.kind === 'connector' || phrase.kind === 'connector';
    return hasConnector ? grammar.wordSeparator : ' ';
  }
  const printedPhrases = [previous, phrase].filter(({ kind }) => kind === 'printed');
  const keepsSeparator =
    printedPhrases.length === 2 || !/[\p{L}\d]/u.test(printedPhrases[0]?.printedText ?? '');
  return keepsSeparator ? phrase.separator : ' ';
}

/** Whether the last connector in `precedingPhrases`, "and" aside, is "with". */
function isGovernedByWith(precedingPhrases: Phrase[]): boolean {
  const connector = precedingPhrases.findLast(
    ({ kind, conceptId }) => kind === 'connector' && conceptId !== AND_CONNECTOR,
  );
  return connector?.conceptId === WITH_CONNECTOR;
}

/** Writes `phrases` in the word order and casing of `language`. */
export function renderLine(phrases: Phrase[], language: TranslationLanguage): string {
  const glossary = GLOSSARIES[language];
  let line = '';
  let pendingPostposition = '';
  for (const [index, phrase] of phrases.entries()) {
    const previous = phrases[index - 1];
    const text =
      phrase.kind === 'printed'
        ? phrase.printedText
        : renderPhrase(phrase, glossary, isGovernedByWith(phrases.slice(0, index)));
    if (phrase.kind === 'connector' && text.startsWith(NOUN_PLACEHOLDER)) {
      line += `${pendingPostposition} `;
      pendingPostposition = text.slice(NOUN_PLACEHOLDER.length);
      continue;
    }
    if (previous && !pendingPostposition) {
      line += getSeparator(previous, phrase, glossary.grammar);
    }
    line += phrase.kind === 'printed' ? text : text.replace(NOUN_PLACEHOLDER, '').trim();
    line += pendingPostposition;
    pendingPostposition = '';
  }
  line = (line + pendingPostposition).trim();
  return phrases[0]?.kind === 'printed'
    ? line
    : line.charAt(0).toLocaleUpperCase(language) + line.slice(1);
}
