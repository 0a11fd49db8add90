import { getSpecialityName, getWordClass } from '../functions/src/translation/concepts/concepts';
import type { Glossary, Grammar } from '../functions/src/translation/glossaries';
import { parseDisplayForm, parseSurfaceForms } from '../functions/src/translation/parseEntry';
import { createKey, foldLetters } from '../functions/src/translation/text/normalizeText';

export interface GlossaryReport {
  conceptCount: number;
  formCount: number;
  unknownIds: string[];
  missingIds: string[];
  malformedIds: string[];
  /** Forms listed under two concepts, of which the translator uses only the first. */
  collisions: string[];
  /** Forms that only accents tell apart, which stay as printed if a till drops the accents. */
  accentCollisions: string[];
}

/** On a display form, such a marker would be shown to readers. */
const SENSE_MARKER = /^[=$^+].|.\+$/;

function isWellFormed(conceptId: string, entry: string, { genders }: Grammar): boolean {
  const { variants, gender } = parseDisplayForm(entry);
  const hasVariantPerGender =
    getWordClass(conceptId) === 'adjective' && variants.length === genders.length;
  return (
    (variants.length === 1 || hasVariantPerGender) &&
    !/\|.*\//.test(entry) &&
    !SENSE_MARKER.test(variants[0] ?? '') &&
    (gender === undefined || genders.includes(gender)) &&
    parseSurfaceForms(entry).every(({ text }) => text !== '' && !text.includes('#'))
  );
}

function findCollisions({ entries }: Glossary, getKey: (text: string) => string): string[] {
  const conceptIdsByKey = new Map<string, string>();
  const collisions: string[] = [];
  for (const [conceptId, entry] of Object.entries(entries)) {
    const variantCount = parseDisplayForm(entry).variants.length;
    // An adjective's inflected display variants may also be nouns: "tostada".
    const forms = parseSurfaceForms(entry).filter(
      (_, index) => index === 0 || index >= variantCount,
    );
    for (const [index, { text }] of forms.entries()) {
      const firstId = conceptIdsByKey.get(getKey(text)) ?? conceptId;
      conceptIdsByKey.set(getKey(text), firstId);
      // A speciality's display form is an explanation, which may repeat a common word.
      const isExplanation = index === 0 && getSpecialityName(conceptId) !== null;
      if (firstId !== conceptId && !isExplanation) {
        collisions.push(`"${text}": ${firstId}, ${conceptId}`);
      }
    }
  }
  return collisions;
}

/** Checks `glossary` against the concept ids of `master`. */
export function inspectGlossary(glossary: Glossary, master: Glossary): GlossaryReport {
  const entries = Object.entries(glossary.entries);
  const collisions = findCollisions(glossary, createKey);
  return {
    conceptCount: entries.length,
    formCount: entries.flatMap(([, entry]) => parseSurfaceForms(entry)).length,
    unknownIds: Object.keys(glossary.entries).filter(id => !(id in master.entries)),
    missingIds: Object.keys(master.entries).filter(id => !(id in glossary.entries)),
    malformedIds: entries
      .filter(([id, entry]) => !isWellFormed(id, entry, glossary.grammar))
      .map(([id]) => id),
    collisions,
    accentCollisions: findCollisions(glossary, text => foldLetters(createKey(text))).filter(
      collision => !collisions.includes(collision),
    ),
  };
}
