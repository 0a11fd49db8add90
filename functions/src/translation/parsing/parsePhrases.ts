import { getBaseDish, impliesMeat, MEATLESS_ADJECTIVES } from '../concepts/baseDishes';
import {
  ANIMALS,
  COOKING_ADJECTIVES,
  hasCategory,
  isIngredient,
  isMeat,
} from '../concepts/categories';
import {
  AND_CONNECTOR,
  ARTICLE,
  CONJUNCTIONS,
  OF_CONNECTOR,
  STYLE_CONNECTOR,
  WITH_CONNECTOR,
} from '../concepts/concepts';
import type { Grammar } from '../glossaries';
import type { Term } from '../matching/term';
import { groupNouns } from './groupNouns';
import { addModifier, createPhrase, isContentWord, isNominal, type Phrase } from './phrase';
import { placePostpositions } from './placePostpositions';
import { arePeers, canContain, isAccompaniment, isNaturalHead } from './relateNouns';
import { resolveConnector } from './resolveConnector';

/** Returns the phrases that replace the first `count` arguments, or undefined for no change. */
type Rule = (
  first: Phrase,
  second: Phrase,
  third?: Phrase,
  fourth?: Phrase,
) => { count: number; replacement: Phrase[] } | undefined;

function applyRule(phrases: Phrase[], rule: Rule): Phrase[] {
  let result = phrases;
  let index = 0;
  while (index < result.length - 1) {
    const first = result[index];
    const second = result[index + 1];
    const change = first && second && rule(first, second, result[index + 2], result[index + 3]);
    if (change) {
      const replacement = change.replacement.map((phrase, offset) => ({
        ...phrase,
        separator: offset === 0 ? first.separator : ' ',
      }));
      result = result.toSpliced(index, change.count, ...replacement);
    }
    // The new phrase may combine with the one before it.
    index = change ? Math.max(0, index - 1) : index + 1;
  }
  return result;
}

const dropFunctionWord: Rule = (word, next) => {
  const isRedundant =
    (word.conceptId === ARTICLE && isContentWord(next)) ||
    (word.conceptId === STYLE_CONNECTOR && next.kind === 'adjective');
  return isRedundant ? { count: 2, replacement: [next] } : undefined;
};

function addAdjective(head: Phrase, adjective: Phrase): Phrase {
  const conceptId = getBaseDish(head.conceptId, adjective.conceptId);
  return { ...head, conceptId, adjectiveIds: [...head.adjectiveIds, adjective.conceptId] };
}

/** Attaches an adjective to the word of class `kind` that it precedes (`isLeading`) or follows. */
function createAdjectiveRule(kind: Phrase['kind'], isLeading: boolean): Rule {
  return (first, second) => {
    const adjective = isLeading ? first : second;
    const head = isLeading ? second : first;
    return head.kind === kind && adjective.kind === 'adjective'
      ? { count: 2, replacement: [addAdjective(head, adjective)] }
      : undefined;
  };
}

/** Joins the parts of one printed word: "Lachsfilet", "Lachs-Filet". */
function createCompoundRule(grammar: Grammar): Rule {
  const { isHeadFirst } = grammar;
  return (first, second) => {
    if (first.kind !== 'noun') {
      return undefined;
    }
    if (!isNominal(second)) {
      // An unknown last part is still the main noun: a "Kartoffelwolke" is no potato.
      const isUnknownHead =
        !isHeadFirst &&
        second.kind === 'printed' &&
        isIngredient(first.conceptId) &&
        /^\p{L}{3}/u.test(second.separator + second.printedText);
      return isUnknownHead ? { count: 2, replacement: [addModifier(second, first)] } : undefined;
    }
    const isSolid = second.separator === '' && second.printedText === '';
    const isHyphenated =
      !isHeadFirst &&
      second.separator === '-' &&
      !arePeers(first.conceptId, second.conceptId) &&
      !isAccompaniment(first.conceptId, second.conceptId, grammar) &&
      !isNaturalHead(first.conceptId, second.conceptId);
    const compound = isHeadFirst ? addModifier(first, second) : addModifier(second, first);
    return isSolid || isHyphenated ? { count: 2, replacement: [compound] } : undefined;
  };
}

/** "Au miel et aux figues" is "with honey and figs". */
const dropRepeatedConnector: Rule = (conjunction, connector, next) => {
  const isRepeated =
    [...CONJUNCTIONS, WITH_CONNECTOR].includes(conjunction.conceptId) &&
    [STYLE_CONNECTOR, WITH_CONNECTOR, OF_CONNECTOR].includes(connector.conceptId);
  return isRepeated && isContentWord(next) ? { count: 2, replacement: [conjunction] } : undefined;
};

/** "Relleno de atún" is "stuffed with tuna". */
const markFilling: Rule = (food, adjective, connector) =>
  adjective.conceptId === 'adj_stuffed' && connector?.conceptId === OF_CONNECTOR
    ? { count: 3, replacement: [food, adjective, createPhrase(WITH_CONNECTOR)] }
    : undefined;

const joinAcrossOf: Rule = (head, connector, next, conjunction) => {
  if (connector.conceptId !== OF_CONNECTOR || !next) {
    return undefined;
  }
  // The contents may be a name that stays as printed: "pint of Guinness".
  if (head.kind === 'portion' && (next.kind === 'noun' || next.kind === 'printed')) {
    return { count: 3, replacement: [{ ...next, kind: 'noun', portion: head }] };
  }
  // An adjective used as a noun: "brasato di manzo" is braised beef.
  if (head.kind === 'adjective' && next.kind === 'noun') {
    return { count: 3, replacement: [addAdjective(next, head)] };
  }
  // A name of origin or use is listed as an adjective: "crema de cuerpo" is body cream.
  if (head.kind === 'noun' && next.kind === 'adjective') {
    return { count: 3, replacement: [addAdjective(head, next)] };
  }
  // A list stays whole: "crepe de jamón y queso" is no ham crêpe and a cheese.
  if (conjunction?.conceptId === AND_CONNECTOR && canContain(head.conceptId, next.conceptId)) {
    return { count: 2, replacement: [head, createPhrase(WITH_CONNECTOR)] };
  }
  return head.kind === 'noun' && next.kind === 'noun'
    ? { count: 3, replacement: [addModifier(head, next)] }
    : undefined;
};

/** A meat after a speciality replaces its usual one: "Rendang mit Huhn", "Wiener Schnitzel (Pute)". */
const replaceImpliedMeat: Rule = (dish, connector, meat) => {
  const namesMeat =
    meat &&
    (ANIMALS.has(meat.conceptId) || MEATLESS_ADJECTIVES.has(meat.conceptId)) &&
    ([WITH_CONNECTOR, STYLE_CONNECTOR].includes(connector.conceptId) ||
      connector.printedText === '(');
  if (!namesMeat || !impliesMeat(dish.conceptId)) {
    return undefined;
  }
  const conceptId = getBaseDish(dish.conceptId, meat.conceptId);
  return conceptId === dish.conceptId
    ? undefined
    : { count: 1, replacement: [{ ...dish, conceptId }] };
};

/** Rewrites "ham and cheese sandwich" as "sandwich with ham and cheese". */
const moveToppingsBehindDish: Rule = (first, connector, second, dish) => {
  const isList = first.kind === 'noun' && connector.conceptId === AND_CONNECTOR;
  return isList && second?.kind === 'noun' && dish && isNaturalHead(dish.conceptId, first.conceptId)
    ? { count: 4, replacement: [dish, createPhrase(WITH_CONNECTOR), first, connector, second] }
    : undefined;
};

const attachPortion: Rule = (portion, noun) =>
  portion.kind === 'portion' && noun.kind === 'noun' && !noun.portion
    ? { count: 2, replacement: [{ ...noun, portion }] }
    : undefined;

/** "Cerveza lata" is a can of beer, but "Leberwurst Glas" is no glass of sausage. */
const attachTrailingPortion: Rule = (noun, portion, next) =>
  hasCategory(noun.conceptId, 'drink') &&
  !noun.portion &&
  portion.kind === 'portion' &&
  next === undefined
    ? { count: 2, replacement: [{ ...noun, portion }] }
    : undefined;

function markLeadingToppings(phrases: Phrase[], grammar: Grammar): Phrase[] {
  const isMarked = phrases.some(phrase => phrase.conceptId === WITH_CONNECTOR);
  return grammar.isHeadFirst || isMarked ? phrases : applyRule(phrases, moveToppingsBehindDish);
}

/** A way of cooking after a meat and its seasoning is the meat's: "새우 버터 구이". */
function moveCookingMethod(words: Phrase[]): Phrase[] {
  const index = words.findLastIndex(({ conceptId }) => COOKING_ADJECTIVES.has(conceptId));
  const meatIndex = words.findIndex(({ conceptId }) => isMeat(conceptId));
  const method = words[index];
  const followsSeasoning =
    hasCategory(words[index - 1]?.conceptId, 'seasoning', 'sauce', 'dairy', 'cheese', 'staple') &&
    !isContentWord(words[index + 1]);
  if (!method || !followsSeasoning || meatIndex < 0 || meatIndex > index) {
    return words;
  }
  const connectors = words[index - 2]?.kind === 'noun' ? [createPhrase(WITH_CONNECTOR)] : [];
  return words
    .toSpliced(index, 1)
    .toSpliced(index - 1, 0, ...connectors)
    .toSpliced(meatIndex, 0, method);
}

/** Groups the `terms` of `line` into phrases by the word order of the source `grammar`. */
export function parsePhrases(line: string, terms: Term[], grammar: Grammar): Phrase[] {
  const words = Array.from(terms, ({ start, end, form }, index) => ({
    ...createPhrase(form?.conceptId ?? (line[start] === '&' ? AND_CONNECTOR : '')),
    printedText: line.slice(start, end),
    separator: line.slice(terms[index - 1]?.end ?? 0, start),
    isPostposition: form?.isPostposition ?? false,
  })).filter((_, index) => !terms[index]?.isMerged);
  const nounPhrases = [
    dropFunctionWord,
    dropRepeatedConnector,
    markFilling,
    createCompoundRule(grammar),
    createAdjectiveRule('noun', grammar.isAdjectiveFirst),
    createAdjectiveRule('noun', !grammar.isAdjectiveFirst),
    createAdjectiveRule('portion', grammar.isAdjectiveFirst),
    createAdjectiveRule('portion', !grammar.isAdjectiveFirst),
  ].reduce(applyRule, grammar.isAdjectiveFirst ? moveCookingMethod(words) : words);
  const ordered = placePostpositions(
    grammar.joinsSeparateNouns ? markLeadingToppings(nounPhrases, grammar) : nounPhrases,
  );
  const phrases = [joinAcrossOf, replaceImpliedMeat, attachPortion, attachTrailingPortion].reduce(
    applyRule,
    groupNouns(applyRule(ordered, dropRepeatedConnector), grammar),
  );
  return Array.from(phrases, (phrase, index) => resolveConnector(phrase, index, phrases));
}
