// Usage: npm run check-glossary [language]. With a language, the missing ids are listed too.
import { readFileSync } from 'node:fs';
import {
  GLOSSARIES,
  SOURCE_LANGUAGES,
  type SourceLanguage,
} from '../functions/src/translation/glossaries';
import { inspectGlossary } from './inspectGlossary';

/** Reads the file's text, because JSON parsing keeps only the last entry of a repeated id. */
function findRepeatedIds(language: SourceLanguage): string[] {
  const source = readFileSync(`functions/src/translation/glossary/${language}.json`, 'utf8');
  const ids: string[] = source.slice(source.indexOf('"entries"')).match(/\w+(?=":)/g) ?? [];
  return ids.filter((id, index) => ids.indexOf(id) !== index);
}

function printList(title: string, items: string[], separator: string): void {
  if (items.length > 0) {
    console.log(`  ${title}:${separator}${items.join(separator)}`);
  }
}

function checkLanguage(language: SourceLanguage, isVerbose: boolean): boolean {
  const report = inspectGlossary(GLOSSARIES[language], GLOSSARIES.en);
  const errors = {
    'Unknown ids': report.unknownIds,
    'Repeated ids': findRepeatedIds(language),
    'Malformed entries': report.malformedIds,
    'Colliding forms': report.collisions,
  };
  console.log(
    `${language}: ${report.conceptCount} concepts, ${report.formCount} forms, ` +
      `${report.missingIds.length} missing`,
  );
  for (const [title, items] of Object.entries(errors)) {
    printList(title, items, '\n    ');
  }
  if (isVerbose) {
    printList('Told apart only by accents (allowed)', report.accentCollisions, '\n    ');
    printList('Missing ids', report.missingIds, ' ');
  }
  return Object.values(errors).every(items => items.length === 0);
}

const requestedLanguage = process.argv[2];
const languages = SOURCE_LANGUAGES.filter(
  language => requestedLanguage === undefined || language === requestedLanguage,
);
if (languages.length === 0) {
  console.error(`Unknown language "${requestedLanguage}". Expected: ${SOURCE_LANGUAGES}.`);
}
const results = languages.map(language => checkLanguage(language, languages.length === 1));
process.exitCode = results.length > 0 && results.every(Boolean) ? 0 : 1;
