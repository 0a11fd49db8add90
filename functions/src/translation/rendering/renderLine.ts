import type { TranslationLanguage } from '../../../../domain/languages';
import { BEERS, isIngredient, SPIRITS, WINES } from '../concepts/categories';
import { AND_CONNECTOR, SERVINGS, WITH_CONNECTOR } from '../concepts/concepts';
import { GLOSSARIES, type Glossary, type Grammar } from '../glossaries';
import { NOUN_PLACEHOLDER } from '../parseEntry';
import { createPhrase, type Phrase } from '../parsing/phrase';
import { applyReplacements } from '../text/applyReplacements';
import { renderPhrase } from './renderPhrase';

function getSeparator(previous: Phrase, phrase: Phrase, grammar: Grammar): string {
  if (previous.kind !== 'printed' && phrase.kind !== 'printed') {
    const hasConnector = previous.kind === 'connector' || phrase.kind === 'connector';
    return hasConnector ? grammar.wordSeparator : ' ';
  }
  if (previous.kind === 'printed' && phrase.kind === 'printed') {
    const followsBracket = previous.printedText === ')' && /^[a-z]/i.test(phrase.printedText);
    return followsBracket ? ' ' : phrase.separator;
  }
  const needsSpace =
    phrase.kind === 'printed'
      ? /[\p{L}\d(]/u.test(phrase.printedText)
      : /[\p{L}\d).,%]/u.test(previous.printedText);
  return needsSpace ? ' ' : phrase.separator;
}

/** Renders each phrase in the case of the last connector before it, "and" aside. */
function renderPhrases(phrases: Phrase[], glossary: Glossary): string[] {
  const texts: string[] = [];
  let connectorId = '';
  for (const phrase of phrases) {
    const text =
      phrase.kind === 'printed' ? phrase.printedText : renderPhrase(phrase, glossary, connectorId);
    // "Burger with beef and fries", not "with beef with fries".
    const repeatsWith = phrase.conceptId === WITH_CONNECTOR && texts.at(-1)?.includes(` ${text} `);
    texts.push(repeatsWith ? renderPhrase(createPhrase(AND_CONNECTOR), glossary) : text);
    if (phrase.kind === 'connector' && phrase.conceptId !== AND_CONNECTOR) {
      connectorId = phrase.conceptId;
    }
  }
  return texts;
}

function joinPhrases(phrases: Phrase[], texts: string[], grammar: Grammar): string {
  let line = '';
  let pendingPostposition = '';
  for (const [index, phrase] of phrases.entries()) {
    const previous = phrases[index - 1];
    const next = phrases[index + 1];
    const text = texts[index] ?? '';
    if (phrase.kind === 'connector' && text.startsWith(NOUN_PLACEHOLDER)) {
      line += `${pendingPostposition} `;
      pendingPostposition = text.slice(NOUN_PLACEHOLDER.length);
      continue;
    }
    if (previous && !line.endsWith(' ')) {
      line += getSeparator(previous, phrase, grammar);
    }
    line += phrase.kind === 'printed' ? text : text.replace(NOUN_PLACEHOLDER, '').trim();
    // A postposition follows the last item of a list.
    if (phrase.conceptId !== AND_CONNECTOR && next?.conceptId !== AND_CONNECTOR) {
      line += pendingPostposition;
      pendingPostposition = '';
    }
  }
  return (line + pendingPostposition).trim();
}

function isPrintedWord({ kind, printedText }: Phrase): boolean {
  return kind === 'printed' && /^\p{L}/u.test(printedText);
}

/** Any other noun may be only the flavour of what the name before it stands for. */
function isProductOfName({ conceptId, printedText, separator }: Phrase): boolean {
  const endsCompound = ['', '-'].includes(separator) && !isIngredient(conceptId);
  return (
    printedText === '' ||
    endsCompound ||
    [BEERS, WINES, SPIRITS, SERVINGS].some(ids => ids.has(conceptId))
  );
}

/** Moves a product before its name: "Bière Jupiler". */
function moveNounBeforeName(phrases: Phrase[]): Phrase[] {
  const nameIndex = phrases.findIndex(isPrintedWord);
  const nounIndex = phrases.findIndex(
    (phrase, index) => index > nameIndex && !isPrintedWord(phrase),
  );
  const name = phrases[nameIndex];
  const noun = phrases[nounIndex];
  if (!name || noun?.kind !== 'noun' || !isProductOfName(noun)) {
    return phrases;
  }
  // The noun may have been all that separated its neighbors.
  const needsSpace = (phrase: Phrase, index: number) =>
    index === nounIndex + 1 && /^[\p{L}\d]/u.test(phrase.printedText);
  return phrases
    .map((phrase, index) => (needsSpace(phrase, index) ? { ...phrase, separator: ' ' } : phrase))
    .toSpliced(nounIndex, 1)
    .toSpliced(nameIndex, 1, { ...noun, separator: name.separator }, { ...name, separator: ' ' });
}

/** Writes `sourcePhrases` in the word order and casing of `language`. */
export function renderLine(sourcePhrases: Phrase[], language: TranslationLanguage): string {
  const glossary = GLOSSARIES[language];
  const { grammar } = glossary;
  const phrases = grammar.isHeadFirst ? moveNounBeforeName(sourcePhrases) : sourcePhrases;
  const texts = renderPhrases(phrases, glossary);
  const line = applyReplacements(joinPhrases(phrases, texts, grammar), grammar.elisions);
  return phrases[0]?.kind === 'printed'
    ? line
    : line.charAt(0).toLocaleUpperCase(language) + line.slice(1);
}
