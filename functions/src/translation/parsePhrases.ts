import { ARTICLE, getWordClass, OF_CONNECTOR, STYLE_CONNECTOR, WITH_CONNECTOR } from './concepts';
import type { WordClass } from './concepts';
import type { Grammar } from './glossaries';
import type { Term } from './term';

/** A word with the words that depend on it, in no language's word order. */
export interface Phrase {
  kind: WordClass | 'printed';
  conceptId: string;
  printedText: string;
  /** The printed characters between the previous phrase and this one. */
  separator: string;
  isPostposition: boolean;
  adjectiveIds: string[];
  /** Nouns that qualify this one: "beef" in "beef fillet". */
  modifiers: Phrase[];
  /** The container or measure: "glass" in "glass of wine". */
  portion?: Phrase;
}

/** Returns the phrases that replace the first `count` of `upcoming`, or undefined for no change. */
type Rule = (upcoming: Phrase[]) => { count: number; replacement: Phrase[] } | undefined;

export function createPhrase(conceptId: string): Phrase {
  return {
    kind: conceptId ? getWordClass(conceptId) : 'printed',
    conceptId,
    printedText: '',
    separator: '',
    isPostposition: false,
    adjectiveIds: [],
    modifiers: [],
  };
}

function isNominal(phrase: Phrase | undefined): phrase is Phrase {
  return phrase?.kind === 'noun' || phrase?.kind === 'portion';
}

function isContentWord(phrase: Phrase | undefined): boolean {
  return phrase?.kind === 'adjective' || isNominal(phrase);
}

function applyRule(phrases: Phrase[], rule: Rule): Phrase[] {
  const result = [...phrases];
  let index = 0;
  while (index < result.length) {
    const change = rule(result.slice(index, index + 3));
    if (change) {
      const separator = result[index]?.separator ?? '';
      const replacement = change.replacement.map((phrase, offset) => ({
        ...phrase,
        separator: offset === 0 ? separator : ' ',
      }));
      result.splice(index, change.count, ...replacement);
    }
    // The new phrase may combine with the one before it.
    index = change ? Math.max(0, index - 1) : index + 1;
  }
  return result;
}

const dropFunctionWord: Rule = ([word, next]) => {
  const isRedundant =
    (word?.conceptId === ARTICLE && isContentWord(next)) ||
    (word?.conceptId === STYLE_CONNECTOR && next?.kind === 'adjective');
  return isRedundant && next ? { count: 2, replacement: [next] } : undefined;
};

function attachAdjective(noun: Phrase | undefined, adjective: Phrase | undefined) {
  if (!isNominal(noun) || adjective?.kind !== 'adjective') {
    return undefined;
  }
  const adjectiveIds = [...noun.adjectiveIds, adjective.conceptId];
  return { count: 2, replacement: [{ ...noun, adjectiveIds }] };
}

const attachLeadingAdjective: Rule = ([adjective, noun]) => attachAdjective(noun, adjective);
const attachTrailingAdjective: Rule = ([noun, adjective]) => attachAdjective(noun, adjective);

function addModifier(head: Phrase, modifier: Phrase): Phrase {
  return { ...head, kind: 'noun', modifiers: [...head.modifiers, modifier] };
}

function joinNouns(first: Phrase, second: Phrase, grammar: Grammar): Phrase {
  const joined = grammar.isHeadFirst ? addModifier(first, second) : addModifier(second, first);
  return { ...joined, separator: first.separator };
}

/** Joins the parts of one printed word: "Lachsfilet", "Lachs-Filet", "Schw. Schnitzel". */
function createCompoundRule(grammar: Grammar): Rule {
  return ([first, second]) => {
    if (grammar.isHeadFirst || first?.kind !== 'noun' || !isNominal(second)) {
      return undefined;
    }
    const isOneWord = ['', '-'].includes(second.separator) || first.printedText.endsWith('.');
    return isOneWord ? { count: 2, replacement: [joinNouns(first, second, grammar)] } : undefined;
  };
}

const joinAcrossOf: Rule = ([head, connector, noun]) => {
  if (!isNominal(head) || connector?.conceptId !== OF_CONNECTOR || noun?.kind !== 'noun') {
    return undefined;
  }
  const joined = head.kind === 'portion' ? { ...noun, portion: head } : addModifier(head, noun);
  return { count: 3, replacement: [joined] };
};

const attachPortion: Rule = ([portion, noun]) =>
  portion?.kind === 'portion' && noun?.kind === 'noun' && !noun.portion
    ? { count: 2, replacement: [{ ...noun, portion }] }
    : undefined;

const movePostposition: Rule = ([noun, connector]) =>
  isNominal(noun) && connector?.isPostposition
    ? { count: 2, replacement: [{ ...connector, isPostposition: false }, noun] }
    : undefined;

/** Joins two nouns in a row ("succo arancia"). Three or more may be a list and keep their order. */
function joinNounPairs(phrases: Phrase[], grammar: Grammar): Phrase[] {
  const isNounAt = (index: number) => phrases[index]?.kind === 'noun';
  const startsPair = (index: number) =>
    !isNounAt(index - 1) && isNounAt(index) && isNounAt(index + 1) && !isNounAt(index + 2);
  return phrases.flatMap((phrase, index) => {
    const next = phrases[index + 1];
    if (next && startsPair(index)) {
      return [joinNouns(phrase, next, grammar)];
    }
    return startsPair(index - 1) ? [] : [phrase];
  });
}

/** Connectors are short and occur in names, so one is translated only beside a known word. */
function resolveConnector(phrase: Phrase, index: number, phrases: Phrase[]): Phrase {
  if (phrase.kind !== 'connector') {
    return phrase;
  }
  const [previous, next] = [phrases[index - 1], phrases[index + 1]];
  const needsBothSides =
    [OF_CONNECTOR, STYLE_CONNECTOR, ARTICLE].includes(phrase.conceptId) ||
    /^[a-z]{1,2}$/i.test(phrase.printedText);
  const isTranslated = needsBothSides
    ? previous !== undefined && isContentWord(next)
    : isContentWord(next) || (isContentWord(previous) && next !== undefined);
  if (!isTranslated) {
    return { ...phrase, kind: 'printed' };
  }
  return phrase.conceptId === STYLE_CONNECTOR ? { ...phrase, conceptId: WITH_CONNECTOR } : phrase;
}

/** Groups the `terms` of `line` into phrases by the word order of the source `grammar`. */
export function parsePhrases(line: string, terms: Term[], grammar: Grammar): Phrase[] {
  const words = terms.map(({ start, end, form }, index) => ({
    ...createPhrase(form?.conceptId ?? ''),
    printedText: line.slice(start, end),
    separator: line.slice(terms[index - 1]?.end ?? 0, start),
    isPostposition: form?.isPostposition ?? false,
  }));
  const adjectiveRules = grammar.isAdjectiveFirst
    ? [attachLeadingAdjective, attachTrailingAdjective]
    : [attachTrailingAdjective, attachLeadingAdjective];
  const nounPhrases = [
    dropFunctionWord,
    movePostposition,
    createCompoundRule(grammar),
    ...adjectiveRules,
  ].reduce(applyRule, words);
  const paired = grammar.joinsSeparateNouns ? joinNounPairs(nounPhrases, grammar) : nounPhrases;
  return [joinAcrossOf, attachPortion].reduce(applyRule, paired).map(resolveConnector);
}
