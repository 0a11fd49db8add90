import { SOURCE_LANGUAGES, type SourceLanguage } from '../../translation/glossaries';
import { english } from '../languages/english';
import {
  KEYWORD_ROLES,
  splitPhrases,
  type ItemWordRole,
  type KeywordRole,
  type ReceiptLanguage,
} from '../languages/receiptLanguage';
import { foldPhrase } from './foldText';

/** The folded words of one language and of English, which tills print everywhere. */
export interface Vocabulary {
  rolesByKeyword: Map<string, KeywordRole>;
  itemWords: Record<ItemWordRole, Set<string>>;
  countUnits: Set<string>;
  corrections: [RegExp, string][];
  /** The translator's glossaries that list the products of these languages. */
  glossaryCodes: SourceLanguage[];
}

export function foldPhraseList(list: string): string[] {
  return splitPhrases(list).map(foldPhrase);
}

export function createVocabulary(language: ReceiptLanguage): Vocabulary {
  const languages = [english, language];
  const foldItemWords = (role: ItemWordRole) =>
    new Set(languages.flatMap(({ itemWords }) => foldPhraseList(itemWords[role] ?? '')));
  return {
    rolesByKeyword: new Map(
      languages.flatMap(({ keywords }) =>
        KEYWORD_ROLES.flatMap(role =>
          foldPhraseList(keywords[role] ?? '').map(keyword => [keyword, role] as const),
        ),
      ),
    ),
    itemWords: {
      modifier: foldItemWords('modifier'),
      heading: foldItemWords('heading'),
      connector: foldItemWords('connector'),
      priceCaption: foldItemWords('priceCaption'),
      quantityCaption: foldItemWords('quantityCaption'),
    },
    corrections: language.corrections ?? [],
    countUnits: new Set(languages.flatMap(({ countUnits }) => foldPhraseList(countUnits))),
    glossaryCodes: SOURCE_LANGUAGES.filter(sourceCode =>
      languages.some(({ code, glossaryCode = code }) => glossaryCode === sourceCode),
    ),
  };
}
