import { isFood, isIngredient } from './categories';
import {
  AND_CONNECTOR,
  getSpecialityName,
  QUALIFIED_NOUNS,
  SIDE_DISHES,
  TOPPED_DISHES,
  WITH_CONNECTOR,
} from './concepts';
import { GLOSSARIES, type Grammar } from './glossaries';
import { parseDisplayForm } from './parseEntry';
import { addModifier, createPhrase, type Phrase } from './phrase';

export function joinNouns(first: Phrase, second: Phrase, grammar: Grammar): Phrase {
  const joined = grammar.isHeadFirst ? addModifier(first, second) : addModifier(second, first);
  return { ...joined, separator: first.separator };
}

function isSpeciality({ conceptId }: Phrase): boolean {
  return getSpecialityName(conceptId) !== null;
}

function getEnglishName({ conceptId }: Phrase): string {
  return parseDisplayForm(GLOSSARIES.en.entries[conceptId] ?? '').variants[0] ?? '';
}

/** Whether `general` only repeats the kind of `specific`: "vino" beside "Verdejo white wine". */
function isImpliedBy(general: Phrase, specific: Phrase): boolean {
  return (
    general.modifiers.length === 0 &&
    ` ${getEnglishName(specific)}`.endsWith(` ${getEnglishName(general)}`)
  );
}

function dropRedundantNouns(nouns: Phrase[]): Phrase[] {
  const [first, second, ...rest] = nouns;
  if (!first || !second) {
    return nouns;
  }
  const specific = isImpliedBy(first, second) ? second : first;
  if (specific === first && !isImpliedBy(second, first)) {
    return [first, ...dropRedundantNouns([second, ...rest])];
  }
  const adjectiveIds = [...first.adjectiveIds, ...second.adjectiveIds];
  return dropRedundantNouns([{ ...specific, adjectiveIds, separator: first.separator }, ...rest]);
}

/** Restores the connectors that menus omit: "crêpe (with) beurre (and) sucre". */
function listToppings(nouns: Phrase[]): Phrase[] {
  return nouns.flatMap((noun, index) =>
    index === 0 ? [noun] : [createPhrase(index === 1 ? WITH_CONNECTOR : AND_CONNECTOR), noun],
  );
}

function joinQualifiedNouns(nouns: Phrase[]): Phrase[] {
  const [head, modifier, ...rest] = nouns;
  if (!head || !modifier) {
    return nouns;
  }
  return QUALIFIED_NOUNS.has(head.conceptId) && !isSpeciality(modifier)
    ? [addModifier(head, modifier), ...joinQualifiedNouns(rest)]
    : [head, ...joinQualifiedNouns([modifier, ...rest])];
}

/** A speciality's explanation is too long to qualify a noun, so it is never a modifier. */
function groupRun(nouns: Phrase[], next: Phrase | undefined, grammar: Grammar): Phrase[] {
  const [first, second, third] = nouns;
  if (!first || !second) {
    return nouns;
  }
  if (!grammar.joinsSeparateNouns) {
    const isDish = TOPPED_DISHES.has(first.conceptId) || isSpeciality(first);
    return isDish && isIngredient(second.conceptId) ? listToppings(nouns) : nouns;
  }
  if (!grammar.isHeadFirst) {
    return third || isSpeciality(first) ? nouns : [joinNouns(first, second, grammar)];
  }
  const isOneWord = second.separator === '' && second.printedText === '';
  const continuesList =
    (next?.conceptId === AND_CONNECTOR && !isOneWord) ||
    (TOPPED_DISHES.has(first.conceptId) && /^[/,+]$/.test(next?.printedText ?? ''));
  if (!third && !continuesList && !nouns.some(isSpeciality) && !SIDE_DISHES.has(second.conceptId)) {
    return [joinNouns(first, second, grammar)];
  }
  const items = joinQualifiedNouns(nouns);
  return items.slice(1).every(item => isFood(item.conceptId)) ? listToppings(items) : items;
}

/** Turns each run of nouns into a compound ("succo arancia") or a dish with its toppings. */
export function groupNouns(phrases: Phrase[], grammar: Grammar): Phrase[] {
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
