import { chooseLanguage } from './chooseLanguage';
import { toSlot } from './recognition/slots';

/** `rowTexts` is what PaddleOCR reads, and `furtherLetters` what only the letter model does. */
function chooseCode(rowTexts, furtherLetters) {
  const slots = [...rowTexts.join(''), ...furtherLetters].map((character, x) =>
    toSlot({ character, confidence: 1, x }),
  );
  return chooseLanguage(rowTexts, slots).code;
}

const ENGLISH_ROWS = ['Subtotal 12.00', 'Total 12.00', 'Thank you'];

test('prefers a printed script to English keywords', () => {
  expect(chooseCode(ENGLISH_ROWS, '김치찌개맥주')).toBe('ko');
});

test('takes a few stray letters for no script', () => {
  expect(chooseCode(ENGLISH_ROWS, '그그그를')).toBe('en');
});

test('keeps the language of the keywords when one dish is in another script', () => {
  expect(
    chooseCode(['Rechnung', 'Gesamtbetrag 12,00', 'Rückgeld 0,00', 'Vielen Dank'], 'みそしる'),
  ).toBe('de');
});

test('takes ideographs with kana for Japanese', () => {
  expect(chooseCode(['合計 800'], 'みそラーメン')).toBe('ja');
});

test('takes ideographs without kana or keywords for Chinese', () => {
  expect(chooseCode(['Total 98.0'], '牛骨湯飯')).toBe('zh');
});
