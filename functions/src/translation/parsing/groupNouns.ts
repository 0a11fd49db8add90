import { getBaseDish } from '../concepts/baseDishes';
import { hasCategory, isFlavour, isFood, isIngredient } from '../concepts/categories';
import {
  AND_CONNECTOR,
  isSpeciality,
  QUALIFIED_NOUNS,
  SEASONING_PRODUCTS,
  SIDE_DISHES,
  TOPPED_DISHES,
  TRAILING_DISHES,
  WITH_CONNECTOR,
} from '../concepts/concepts';
import type { Grammar } from '../glossaries';
import { dropRedundantNouns } from './dropRedundantNouns';
import { addModifier, createPhrase, type Phrase } from './phrase';
import { canModify, isAccompaniment, isNaturalHead } from './relateNouns';

type NounRun = [Phrase, Phrase, ...Phrase[]];

const BASES = new Set([
  'bread_roll',
  'baguette',
  'sandwich',
  'wrap',
  'pita',
  'pizza',
  'fries',
  'plate',
]);
/** Dishes that fill or top one of `BASES` before them: "broodje kroket". */
// prettier-ignore
const FILLING_DISHES = new Set([
  'croquettes', 'kebab', 'shawarma', 'falafel', 'el_gyros', 'nl_frikandel', 'id_sate', 'omelette',
  'chicken_strips', 'egg_salad', 'tuna_salad', 'crab_salad', 'be_filet_americain', 'be_carbonnade',
  'id_rendang', 'goulash',
]);

/** Restores the connectors that menus omit: "crêpe (with) beurre (and) sucre". */
function listToppings(nouns: Phrase[]): Phrase[] {
  const toppingId = nouns[1]?.conceptId ?? '';
  // Only a meat replaces the dish's own, since a vegetable may be its side dish.
  const toDish = (noun: Phrase) =>
    hasCategory(toppingId, 'meat') && isSpeciality(noun.conceptId)
      ? { ...noun, conceptId: getBaseDish(noun.conceptId, toppingId) }
      : noun;
  return nouns.flatMap((noun, index) =>
    index === 0
      ? [toDish(noun)]
      : [createPhrase(index === 1 ? WITH_CONNECTOR : AND_CONNECTOR), noun],
  );
}

function joinQualifiedNouns(nouns: Phrase[], grammar: Grammar): Phrase[] {
  const [head, modifier, ...rest] = nouns;
  if (!head || !modifier) {
    return nouns;
  }
  const isQualified =
    QUALIFIED_NOUNS.has(head.conceptId) &&
    isFood(modifier.conceptId) &&
    !isSpeciality(modifier.conceptId) &&
    !isAccompaniment(head.conceptId, modifier.conceptId, grammar);
  return isQualified
    ? [addModifier(head, modifier), ...joinQualifiedNouns(rest, grammar)]
    : [head, ...joinQualifiedNouns([modifier, ...rest], grammar)];
}

/** Joins the two nouns of a line that names the product first: "succo arancia", "Saft Orange". */
function joinLeadingHead(first: Phrase, second: Phrase, grammar: Grammar): Phrase[] | undefined {
  if (isAccompaniment(first.conceptId, second.conceptId, grammar)) {
    return listToppings([first, second]);
  }
  const isHead = grammar.isHeadFirst
    ? canModify(first.conceptId, second.conceptId, grammar)
    : isNaturalHead(first.conceptId, second.conceptId) &&
      (isFlavour(second.conceptId) ||
        (grammar.wordSeparator !== '' && QUALIFIED_NOUNS.has(first.conceptId)));
  return isHead ? [addModifier(first, second)] : undefined;
}

/** Attaches to each noun the nouns before it that can qualify it: "chicken breast salad". */
function attachLeadingModifiers(nouns: Phrase[], grammar: Grammar): Phrase[] {
  const phrases: Phrase[] = [];
  for (const noun of nouns) {
    const firstIndex =
      phrases.findLastIndex(phrase => !canModify(noun.conceptId, phrase.conceptId, grammar)) + 1;
    const modifiers = phrases.splice(firstIndex);
    const { separator } = modifiers[0] ?? noun;
    phrases.push({ ...modifiers.reduceRight(addModifier, noun), separator });
  }
  return phrases;
}

function groupHeadLastRun(nouns: NounRun, grammar: Grammar): Phrase[] {
  const [first, ...others] = nouns;
  const isToppedDish = TOPPED_DISHES.has(first.conceptId) || isSpeciality(first.conceptId);
  const isTopping = ({ conceptId }: Phrase) =>
    isIngredient(conceptId) && conceptId !== 'sauce' && !SEASONING_PRODUCTS.has(conceptId);
  const hasSideDish =
    SIDE_DISHES.has(others[0].conceptId) &&
    isAccompaniment(first.conceptId, others[0].conceptId, grammar);
  const hasFilling = BASES.has(first.conceptId) && FILLING_DISHES.has(others[0].conceptId);
  if (hasSideDish || hasFilling || (isToppedDish && others.every(isTopping))) {
    return listToppings(nouns);
  }
  const phrases = attachLeadingModifiers(nouns, grammar);
  const [head, second, third] = phrases;
  return (head && second && !third && joinLeadingHead(head, second, grammar)) || phrases;
}

/** Keeps a noun of unknown relation from reading as the main noun: "cheese (sandwich)". */
function parenthesize(noun: Phrase): Phrase[] {
  return [
    { ...createPhrase(''), printedText: '(' },
    { ...noun, separator: '' },
    { ...createPhrase(''), printedText: ')', separator: '' },
  ];
}

function groupHeadFirstRun(nouns: NounRun, next: Phrase | undefined, grammar: Grammar): Phrase[] {
  const [first, second, third] = nouns;
  const continuesList =
    next?.conceptId === AND_CONNECTOR ||
    (TOPPED_DISHES.has(first.conceptId) && /^[/,+]$/.test(next?.printedText ?? ''));
  if (third || continuesList || nouns.some(noun => isSpeciality(noun.conceptId))) {
    const items = joinQualifiedNouns(nouns, grammar);
    return items.slice(1).every(item => isFood(item.conceptId)) ? listToppings(items) : items;
  }
  // A cut or a drink may follow what it is made of: "pollo filete", "mango lassi".
  if (
    (hasCategory(second.conceptId, 'cut', 'drink') || TRAILING_DISHES.has(second.conceptId)) &&
    isNaturalHead(second.conceptId, first.conceptId)
  ) {
    return attachLeadingModifiers(nouns, grammar);
  }
  return joinLeadingHead(first, second, grammar) ?? [first, ...parenthesize(second)];
}

function groupRun(nouns: Phrase[], next: Phrase | undefined, grammar: Grammar): Phrase[] {
  const [first, second, ...rest] = nouns;
  if (!first || !second) {
    return nouns;
  }
  return grammar.isHeadFirst
    ? groupHeadFirstRun([first, second, ...rest], next, grammar)
    : groupHeadLastRun([first, second, ...rest], grammar);
}

/** Turns each run of nouns into a compound ("succo arancia") or a dish with its toppings. */
export function groupNouns(phrases: Phrase[], grammar: Grammar): Phrase[] {
  if (phrases.filter(phrase => phrase.kind === 'noun').length < 2) {
    return phrases;
  }
  const grouped: Phrase[] = [];
  let nouns: Phrase[] = [];
  for (const phrase of phrases) {
    if (phrase.kind === 'noun') {
      nouns.push(phrase);
    } else {
      grouped.push(...groupRun(dropRedundantNouns(nouns), phrase, grammar), phrase);
      nouns = [];
    }
  }
  return [...grouped, ...groupRun(dropRedundantNouns(nouns), undefined, grammar)];
}
