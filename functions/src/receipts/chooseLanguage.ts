import { english } from './languages/english';
import { hasScript, type ReceiptLanguage } from './languages/receiptLanguage';
import { RECEIPT_LANGUAGES } from './languages/receiptLanguages';
import { detectLanguage } from './parsing/detectLanguage';
import { getRowText, type Row } from './parsing/row';
import { detectScript } from './recognition/detectScript';
import type { RecognizedPage } from './recognition/recognizePage';
import type { TesseractPool } from './recognition/tesseractPool';

const SCRIPT_LANGUAGES = RECEIPT_LANGUAGES.filter(hasScript);
const CERTAIN_LANGUAGE_EVIDENCE = 2;

/** Chooses by the keywords in `rows` and, if those leave doubt, by the script of `samplePage`. */
export async function chooseLanguage(
  tesseract: TesseractPool,
  rows: Row[],
  samplePage: RecognizedPage,
): Promise<ReceiptLanguage> {
  const rowTexts = rows.map(getRowText);
  const { language, evidence } = detectLanguage(rowTexts);
  // Receipts in every script print English words.
  const isCertain = evidence >= CERTAIN_LANGUAGE_EVIDENCE && language !== english;
  // Chinese has no model, and its keywords are on Japanese receipts too.
  if (isCertain && language.tesseractModel !== null) {
    return language;
  }
  const hasClue = ({ script }: ReceiptLanguage) => script?.cluePattern.test(rowTexts.join('\n'));
  const scriptLanguage = await detectScript(tesseract, samplePage, {
    likelyLanguages: SCRIPT_LANGUAGES.filter(hasClue),
    otherLanguages: isCertain ? [] : SCRIPT_LANGUAGES.filter(other => !hasClue(other)),
  });
  return (
    scriptLanguage ?? (language.variant && hasClue(language.variant) ? language.variant : language)
  );
}
