import { GLOSSARIES, SOURCE_LANGUAGES, type SourceLanguage } from '../glossaries';
import { getLexicon } from '../lexicon/lexicon';
import type { IndexedLine } from '../text/indexLine';
import { listsWord } from '../vocabulary';
import { analyzeLine } from './analyzeLine';
import { countKnownCharacters, countUnknownCharacters } from './term';

const MIN_KNOWN_SHARE = 0.25;
/** The share that another language must cover to replace the one that the caller stated. */
const MIN_OVERRIDE_SHARE = 0.6;
/** Fewer lines match an unrelated language by chance too often. */
const MIN_OVERRIDE_LINE_COUNT = 2;
const MAX_CANDIDATE_COUNT = 2;
const MIN_WORD_LENGTH = 3;
const MAX_SAMPLE_LINE_COUNT = 20;

const SCRIPT_PATTERNS = new Map(
  SOURCE_LANGUAGES.map(language => {
    const scripts = GLOSSARIES[language].grammar.script.split('|');
    return [language, new RegExp(scripts.map(script => `\\p{sc=${script}}`).join('|'), 'u')];
  }),
);

export function containsScript(text: string, language: SourceLanguage): boolean {
  return SCRIPT_PATTERNS.get(language)?.test(text) ?? false;
}

/** Lists the languages in Latin script whose forms contain most of the words of `sample`. */
function listLatinCandidates(sample: IndexedLine[]): SourceLanguage[] {
  const words = sample
    .flatMap(line => line.tokens.map(token => token.folded))
    .filter(word => word.length >= MIN_WORD_LENGTH && /^[a-z]+$/.test(word));
  const uniqueWords = [...new Set(words)];
  return SOURCE_LANGUAGES.filter(language => GLOSSARIES[language].grammar.script === 'Latin')
    .map(language => ({
      language,
      letterCount: uniqueWords.filter(word => listsWord(language, word)).join('').length,
    }))
    .filter(({ letterCount }) => letterCount > 0)
    .sort((first, second) => second.letterCount - first.letterCount)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ language }) => language);
}

/** Returns the share of the letters of `sample`, numbers and brands aside, that `language` knows. */
function measureKnownShare(sample: IndexedLine[], language: SourceLanguage): number {
  if (!sample.some(line => containsScript(line.text, language))) {
    return 0;
  }
  const terms = sample.flatMap(line => analyzeLine(line, getLexicon(language)));
  const knownCount = countKnownCharacters(terms);
  return knownCount / Math.max(1, knownCount + countUnknownCharacters(terms));
}

/**
 * Returns the language whose glossary covers most of `lines`, or null if none covers more than
 * `minShare`. `preferredLanguage` wins a tie.
 */
export function detectLanguage(
  lines: IndexedLine[],
  preferredLanguage: SourceLanguage,
  minShare = MIN_KNOWN_SHARE,
): SourceLanguage | null {
  const sample = lines.slice(0, MAX_SAMPLE_LINE_COUNT);
  const candidates = new Set([
    preferredLanguage,
    ...listLatinCandidates(sample),
    ...SOURCE_LANGUAGES.filter(language => GLOSSARIES[language].grammar.script !== 'Latin'),
  ]);
  let bestLanguage: SourceLanguage | null = null;
  let bestShare = minShare;
  for (const language of candidates) {
    const share = measureKnownShare(sample, language);
    if (share > bestShare) {
      bestLanguage = language;
      bestShare = share;
    }
  }
  return bestLanguage;
}

/** Returns `statedLanguage`, unless it knows little of `lines` and another language knows most. */
export function verifyLanguage(
  lines: IndexedLine[],
  statedLanguage: SourceLanguage,
): SourceLanguage {
  const share = measureKnownShare(lines.slice(0, MAX_SAMPLE_LINE_COUNT), statedLanguage);
  return share > MIN_KNOWN_SHARE || lines.length < MIN_OVERRIDE_LINE_COUNT
    ? statedLanguage
    : (detectLanguage(lines, statedLanguage, MIN_OVERRIDE_SHARE) ?? statedLanguage);
}
