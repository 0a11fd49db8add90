import brands from '../../translation/brands.json';
import { GLOSSARIES, type Glossary } from '../../translation/glossaries';
import { parseSurfaceForms } from '../../translation/parseEntry';
import { english } from '../languages/english';
import type { ReceiptLanguage } from '../languages/receiptLanguage';
import { buildCharacterModel, type CharacterModel } from './characterModel';

/** A keyword is printed far more often than any one product. */
const KEYWORD_REPEAT_COUNT = 3;

const modelsByCode = new Map<string, CharacterModel>();

function listPhrases({ code, keywords, commonWords }: ReceiptLanguage): string[] {
  const glossaries: Partial<Record<string, Glossary>> = GLOSSARIES;
  const forms = Object.values(glossaries[code]?.entries ?? {}).flatMap(parseSurfaceForms);
  const keywordLists = [...Object.values(keywords), commonWords];
  return [
    ...forms.map(form => form.text),
    ...keywordLists.flatMap(list => Array<string>(KEYWORD_REPEAT_COUNT).fill(list)),
  ];
}

/** Models the words of `language`, English words and drink brands. Builds the model on first use. */
export function loadCharacterModel(language: ReceiptLanguage): CharacterModel {
  const model =
    modelsByCode.get(language.code) ??
    buildCharacterModel([
      ...listPhrases(language),
      ...listPhrases(english),
      brands.beer,
      brands.soft_drink,
    ]);
  modelsByCode.set(language.code, model);
  return model;
}
