import { hasCategory, isFlavour, isFood, isIngredient, isMeat } from '../concepts/categories';
import {
  ADJECTIVE_PREFIX,
  AND_CONNECTOR,
  EXTRACTS,
  IDIOMS,
  isSpeciality,
  indexByMember,
  TOPPED_DISHES,
  WITH_CONNECTOR,
} from '../concepts/concepts';
import narrowerConcepts from '../concepts/narrowerConcepts.json';
import { GLOSSARIES, type Glossary, type Grammar } from '../glossaries';
import { NOUN_PLACEHOLDER, parseDisplayForm, type DisplayForm } from '../parseEntry';
import { createPhrase, type Phrase } from '../parsing/phrase';
import { containsWords } from '../text/normalizeText';

/** A longer chain of "of" is unreadable, and is written as a list. */
const MAX_NESTED_MODIFIER_COUNT = 2;

/** The master list orders adjectives from outermost to innermost: "large hot grilled". */
const ADJECTIVE_ORDER = Object.keys(GLOSSARIES.en.entries).filter(conceptId =>
  conceptId.startsWith(ADJECTIVE_PREFIX),
);

const BROADER_CONCEPTS = indexByMember(narrowerConcepts);

/** A concept that the target glossary lacks is shown in English, the master list. */
function getDisplayForm(conceptId: string, { entries }: Glossary): DisplayForm {
  return parseDisplayForm(entries[conceptId] ?? GLOSSARIES.en.entries[conceptId] ?? '');
}

function inferGender(noun: string, grammar: Grammar): string | undefined {
  const words = noun.replace(/ \(.*/, '').split(' ');
  const head = (grammar.isHeadFirst ? words[0] : words.at(-1)) ?? '';
  const [longestEnding = ''] = Object.keys(grammar.genderEndings)
    .filter(ending => head.endsWith(ending))
    .sort((first, second) => second.length - first.length);
  return grammar.genderEndings[longestEnding];
}

/** The form after a connector may be a plural: "avec cerises chaudes". */
function getGenderIndex(nounId: string, glossary: Glossary, caseForm?: string): number {
  const { grammar } = glossary;
  if (grammar.genders.length === 0) {
    return -1;
  }
  const { gender, variants } = getDisplayForm(nounId, glossary);
  const caseGender = caseForm?.endsWith('s') ? inferGender(caseForm, grammar) : undefined;
  return grammar.genders.indexOf(
    caseGender ?? gender ?? inferGender(variants[0] ?? '', grammar) ?? '',
  );
}

/** Turns a grammar template into a pattern in which only the noun is still a placeholder. */
function toPattern(template: string, dependent: string): string {
  return template.replace(/\{(\w+)\}/g, (_, name) =>
    name === 'noun' ? NOUN_PLACEHOLDER : dependent,
  );
}

/** Inside a word, `noun` loses its capital: "Birnen~" and "Saft" give "Birnensaft". */
function fillPattern(pattern: string, noun: string): string {
  return pattern.replace(NOUN_PLACEHOLDER, () =>
    /\p{L}~/u.test(pattern) ? noun.charAt(0).toLowerCase() + noun.slice(1) : noun,
  );
}

/** Uses the target's own word for a combination where it has one: `orange` + `juice`. */
function mergeConcepts(phrase: Phrase, { entries }: Glossary): Phrase {
  if (phrase.modifiers.length === 0 && phrase.adjectiveIds.length === 0) {
    return phrase;
  }
  const isListed = (conceptId: string) => conceptId in entries && !IDIOMS.has(conceptId);
  const merged: Phrase = { ...phrase, modifiers: [], adjectiveIds: [] };
  for (const modifier of phrase.modifiers) {
    const combinedId = `${modifier.conceptId}_${merged.conceptId}`;
    if (isListed(combinedId) && modifier.modifiers.length === 0) {
      merged.conceptId = combinedId;
      merged.adjectiveIds.push(...modifier.adjectiveIds);
    } else {
      merged.modifiers.push(modifier);
    }
  }
  for (const adjectiveId of phrase.adjectiveIds) {
    const combinedId = `${adjectiveId.slice(ADJECTIVE_PREFIX.length)}_${merged.conceptId}`;
    if (isListed(combinedId)) {
      merged.conceptId = combinedId;
    } else {
      merged.adjectiveIds.push(adjectiveId);
    }
  }
  return merged;
}

/** Replaces a concept that the target lacks by a broader one, or by its id's parts: `apple` + `juice`. */
function replaceMissingConcept(phrase: Phrase, { entries }: Glossary): Phrase {
  if (phrase.conceptId in entries) {
    return phrase;
  }
  const broaderId = BROADER_CONCEPTS.get(phrase.conceptId);
  if (broaderId && broaderId in entries) {
    return { ...phrase, conceptId: broaderId };
  }
  const idParts = phrase.conceptId.split('_');
  for (let index = 1; index < idParts.length; index++) {
    const modifierId = idParts.slice(0, index).join('_');
    const adjectiveId = ADJECTIVE_PREFIX + modifierId;
    const conceptId = idParts.slice(index).join('_');
    if (conceptId in entries && adjectiveId in entries) {
      return { ...phrase, conceptId, adjectiveIds: [adjectiveId, ...phrase.adjectiveIds] };
    }
    if (conceptId in entries && modifierId in entries) {
      return { ...phrase, conceptId, modifiers: [createPhrase(modifierId), ...phrase.modifiers] };
    }
  }
  return phrase;
}

/** A ham pizza is not made of ham, and garlic prawns are not made of garlic. */
function isTopping(modifierId: string, headId: string): boolean {
  return (
    TOPPED_DISHES.has(headId) ||
    (isSpeciality(headId) && isFood(modifierId) && !hasCategory(modifierId, 'meat')) ||
    (hasCategory(headId, 'vegetable') && hasCategory(modifierId, 'seasoning', 'sauce')) ||
    (hasCategory(headId, 'meat', 'cheese') && isIngredient(modifierId) && !isMeat(modifierId))
  );
}

function addTopping(dish: string, topping: Phrase, glossary: Glossary): string {
  const [withText = '', andText = ''] = [WITH_CONNECTOR, AND_CONNECTOR].map(
    connectorId => ` ${getDisplayForm(connectorId, glossary).variants[0]} `,
  );
  const toppingText = renderPhrase(topping, glossary, WITH_CONNECTOR).replace(withText, andText);
  return dish + (dish.includes(withText) ? andText : withText) + toppingText;
}

function flattenModifiers(phrase: Phrase): Phrase[] {
  return [...phrase.modifiers.flatMap(flattenModifiers), { ...phrase, modifiers: [] }];
}

/** French tells a flavour ("tarte au citron") from a material ("jus de citron"). */
function getCompoundTemplate(headId: string, modifierId: string, glossary: Glossary): string {
  const { flavourTemplates, compoundTemplate } = glossary.grammar;
  const isFlavoured =
    flavourTemplates &&
    isFlavour(modifierId) &&
    hasCategory(headId, 'dish', 'drink', 'dairy', 'sauce', 'staple', 'cut', 'household') &&
    !EXTRACTS.has(headId);
  return (
    (isFlavoured && flavourTemplates[getGenderIndex(modifierId, glossary)]) || compoundTemplate
  );
}

function addModifier(noun: string, headId: string, modifier: Phrase, glossary: Glossary): string {
  const text = renderPhrase(modifier, glossary);
  // "Birra Pils" is "pilsner beer", not "pilsner beer beer".
  if (containsWords(noun, text) || containsWords(text, noun)) {
    return noun.length > text.length ? noun : text;
  }
  const { variants, modifierPattern } = getDisplayForm(modifier.conceptId, glossary);
  const pattern =
    modifierPattern && text === variants[0]
      ? modifierPattern
      : toPattern(getCompoundTemplate(headId, modifier.conceptId, glossary), text);
  const formsOneWord = /\S~/.test(pattern) && glossary.grammar.wordSeparator !== '';
  return formsOneWord && /[ -]/.test(text + noun)
    ? `${noun} (${text})`
    : fillPattern(pattern, noun);
}

function addModifiers(noun: string, { conceptId, modifiers }: Phrase, glossary: Glossary): string {
  const { isHeadFirst, usesWithForToppings } = glossary.grammar;
  const chain = modifiers.flatMap(flattenModifiers);
  const isIngredientList = modifiers.filter(item => isIngredient(item.conceptId)).length > 1;
  if (isHeadFirst && (isIngredientList || chain.length > MAX_NESTED_MODIFIER_COUNT)) {
    const items = isIngredientList ? modifiers.toReversed() : chain;
    return `${noun} (${items.map(item => renderPhrase(item, glossary)).join(', ')})`;
  }
  return modifiers.reduce(
    (text, modifier) =>
      usesWithForToppings && isTopping(modifier.conceptId, conceptId)
        ? addTopping(text, modifier, glossary)
        : addModifier(text, conceptId, modifier, glossary),
    noun,
  );
}

function addAdjective(noun: string, adjective: string, grammar: Grammar): string {
  const pattern = adjective.includes(NOUN_PLACEHOLDER)
    ? adjective
    : toPattern(grammar.adjectiveTemplate, adjective);
  return containsWords(noun, adjective) ? noun : fillPattern(pattern, noun);
}

/**
 * Writes a word with its dependents in the word order and gender of `glossary`, and in the case
 * that `connectorId` governs.
 */
export function renderPhrase(source: Phrase, glossary: Glossary, connectorId = ''): string {
  const { grammar } = glossary;
  const phrase = replaceMissingConcept(mergeConcepts(source, glossary), glossary);
  const noun = getDisplayForm(phrase.conceptId, glossary);
  const baseForm = noun.variants[0] || phrase.printedText;

  let text = addModifiers(noun.cases[connectorId] ?? baseForm, phrase, glossary);
  const innermostFirst = phrase.adjectiveIds.toSorted(
    (first, second) => ADJECTIVE_ORDER.indexOf(second) - ADJECTIVE_ORDER.indexOf(first),
  );
  for (const adjectiveId of innermostFirst) {
    const genderIndex = getGenderIndex(phrase.conceptId, glossary, noun.cases[connectorId]);
    const { variants } = getDisplayForm(adjectiveId, glossary);
    text = addAdjective(text, variants[genderIndex] ?? variants[0] ?? '', grammar);
  }
  return phrase.portion
    ? fillPattern(toPattern(grammar.portionTemplate, renderPhrase(phrase.portion, glossary)), text)
    : text;
}
