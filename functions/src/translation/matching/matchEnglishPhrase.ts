import { getEnglishName } from '../concepts/categories';
import { getLexicon } from '../lexicon/lexicon';
import type { Span } from '../text/indexLine';
import { createKey } from '../text/normalizeText';
import { listsWord } from '../vocabulary';
import { findSpanForm } from './matchPhrase';
import { createTerm, MAX_CODE_LENGTH, type Term } from './term';

function isEnglish({ tokens }: Span): boolean {
  return tokens.every(({ folded }) => folded.length > MAX_CODE_LENGTH && listsWord('en', folded));
}

/**
 * Finds the longest of `spans` that continues `term` to the English name of a concept: "AIR
 * FRESHENER" on an Indonesian receipt is no water. Other English forms may say less than their words.
 */
export function matchEnglishPhrase(term: Term, spans: Span[]): Term | undefined {
  for (const span of spans) {
    const form = span.end > term.end && isEnglish(span) && findSpanForm(getLexicon('en'), span);
    if (form && form.key === createKey(getEnglishName(form.conceptId))) {
      return createTerm(span, { form });
    }
  }
  return undefined;
}
