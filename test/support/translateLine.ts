import { translateLines } from '../../functions/src/translation/translateLines';

export function translateLine(text: string, sourceLanguage: string, targetLanguage = 'en') {
  return translateLines([text], { sourceLanguage, targetLanguage })[0];
}
