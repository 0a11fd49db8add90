import brands from '../../translation/brands.json';
import { GLOSSARIES, type Glossary } from '../../translation/glossaries';
import { parseSurfaceForms } from '../../translation/parseEntry';
import { english } from '../languages/english';
import type { ReceiptLanguage } from '../languages/receiptLanguage';
import { buildCharacterModel, type CharacterModel } from './characterModel';

/** A keyword is printed far more often than any one product. */
const KEYWORD_REPEAT_COUNT = 3;

const modelsByCode = new Map<string, CharacterModel>();

export function listGlossaryForms({ code, glossaryCode = code }: ReceiptLanguage): string[] {
  const glossaries: Partial<Record<string, Glossary>> = GLOSSARIES;
  const forms = Object.values(glossaries[glossaryCode]?.entries ?? {}).flatMap(parseSurfaceForms);
  return forms.map(form => form.text);
}

function listPhrases(language: ReceiptLanguage): string[] {
  const keywordLists = [...Object.values(language.keywords), language.commonWords];
  return [
    ...listGlossaryForms(language),
    ...keywordLists.flatMap(list => Array<string>(KEYWORD_REPEAT_COUNT).fill(list)),
  ];
}

/** Models the words of `language`, English words and drink brands. Builds the model on first use. */
export function loadCharacterModel(language: ReceiptLanguage): CharacterModel {
  const model =
    modelsByCode.get(language.code) ??
    buildCharacterModel(
      [...listPhrases(language), ...listPhrases(english), brands.beer, brands.soft_drink],
      language.code,
    );
  modelsByCode.set(language.code, model);
  return model;
}
