import { english } from '../languages/english';
import {
  KEYWORD_ROLES,
  splitPhrases,
  type KeywordRole,
  type ReceiptLanguage,
} from '../languages/receiptLanguage';
import { foldPhrase } from './foldText';

/** The folded words of one language and of English, which tills print everywhere. */
export interface Vocabulary {
  rolesByKeyword: Map<string, KeywordRole>;
  countUnits: Set<string>;
  corrections: [RegExp, string][];
}

export function foldPhraseList(list: string): string[] {
  return splitPhrases(list).map(foldPhrase);
}

export function createVocabulary(language: ReceiptLanguage): Vocabulary {
  const languages = [english, language];
  return {
    rolesByKeyword: new Map(
      languages.flatMap(({ keywords }) =>
        KEYWORD_ROLES.flatMap(role =>
          foldPhraseList(keywords[role] ?? '').map(keyword => [keyword, role] as const),
        ),
      ),
    ),
    corrections: language.corrections ?? [],
    countUnits: new Set(languages.flatMap(({ countUnits }) => foldPhraseList(countUnits))),
  };
}
