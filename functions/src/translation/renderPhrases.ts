import type { TranslationLanguage } from '../../../domain/languages';
import { ADJECTIVE_PREFIX } from './concepts';
import { GLOSSARIES, type Glossary, type Grammar } from './glossaries';
import { NOUN_PLACEHOLDER, parseDisplayForm, type DisplayForm } from './parseEntry';
import { createPhrase, type Phrase } from './parsePhrases';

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

function fillTemplate(template: string, head: string, dependent: string): string {
  return template.replace(/\{(\w+)\}/g, (_, name) => (name === 'noun' ? head : dependent));
}

/** Uses the target's own word for a combination where it has one: `orange` + `juice`. */
function mergeConcepts(phrase: Phrase, { entries }: Glossary): Phrase {
  const merged: Phrase = { ...phrase, modifiers: [], adjectiveIds: [] };
  for (const modifier of phrase.modifiers) {
    const combinedId = `${modifier.conceptId}_${merged.conceptId}`;
    if (combinedId in entries && modifier.modifiers.length === 0) {
      merged.conceptId = combinedId;
      merged.adjectiveIds.push(...modifier.adjectiveIds);
    } else {
      merged.modifiers.push(modifier);
    }
  }
  for (const adjectiveId of phrase.adjectiveIds) {
    const combinedId = `${adjectiveId.slice(ADJECTIVE_PREFIX.length)}_${merged.conceptId}`;
    if (combinedId in entries) {
      merged.conceptId = combinedId;
    } else {
      merged.adjectiveIds.push(adjectiveId);
    }
  }
  return merged;
}

/** Builds a concept that the target lacks from two that it has: `pear_juice` from its id's parts. */
function splitMissingConcept(phrase: Phrase, { entries }: Glossary): Phrase {
  const idParts = phrase.conceptId in entries ? [] : phrase.conceptId.split('_');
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

/** Adds `dependent` unless `text` already says it: "Bier Pils" is not "pilsner beer beer". */
function addDependent(template: string, text: string, dependent: string): string {
  if (` ${text} `.includes(` ${dependent} `)) {
    return text;
  }
  return ` ${dependent} `.includes(` ${text} `)
    ? dependent
    : fillTemplate(template, text, dependent);
}

function renderPhrase(sourcePhrase: Phrase, glossary: Glossary): string {
  const { grammar } = glossary;
  const phrase = splitMissingConcept(mergeConcepts(sourcePhrase, glossary), glossary);
  const noun = getDisplayForm(phrase.conceptId, glossary);
  let text = noun.variants[0] ?? '';
  const genderIndex = grammar.genders.indexOf(noun.gender ?? inferGender(text, grammar) ?? '');
  for (const modifier of phrase.modifiers) {
    text = addDependent(grammar.compoundTemplate, text, renderPhrase(modifier, glossary));
  }
  for (const adjectiveId of phrase.adjectiveIds) {
    const { variants } = getDisplayForm(adjectiveId, glossary);
    const adjective = variants[genderIndex] ?? variants[0] ?? '';
    text = adjective.includes(NOUN_PLACEHOLDER)
      ? adjective.replace(NOUN_PLACEHOLDER, text)
      : addDependent(grammar.adjectiveTemplate, text, adjective);
  }
  return phrase.portion
    ? fillTemplate(grammar.portionTemplate, text, renderPhrase(phrase.portion, glossary))
    : text;
}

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

/** Writes `phrases` in the word order and casing of `language`. */
export function renderPhrases(phrases: Phrase[], language: TranslationLanguage): string {
  const glossary = GLOSSARIES[language];
  let line = '';
  let pendingPostposition = '';
  for (const [index, phrase] of phrases.entries()) {
    const previous = phrases[index - 1];
    const text = phrase.kind === 'printed' ? phrase.printedText : renderPhrase(phrase, glossary);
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
