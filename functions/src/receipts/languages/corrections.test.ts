import { labelRow } from '../parsing/labelRow';
import { getRowText } from '../parsing/row';
import { createVocabulary } from '../parsing/vocabulary';
import { japanese } from './japanese';
import { korean } from './korean';
import { thai } from './thai';
import { vietnamese } from './vietnamese';

function correctText(text, language) {
  const row = { cells: [{ text, left: 0, right: 5, confidence: 1 }], y: 0, height: 1 };
  return getRowText(labelRow(row, 0, createVocabulary(language)));
}

test.each([
  ['合言十', '合計', japanese],
  ['外税10%対象額', '10%対象額', japanese],
  ['コ-ヒ-', 'コーヒー', japanese],
  ['チヤーハン', 'チャーハン', japanese],
  ['결제금맥', '결제금액', korean],
  ['W12,000', '₩12,000', korean],
  ['421,000g', '421,000đ', vietnamese],
  ['B120.00', '฿120.00', thai],
  ['ยอตรวบ', 'ยอดรวม', thai],
])('corrects %s to %s', (text, expectedText, language) => {
  expect(correctText(text, language)).toBe(expectedText);
});

test.each([
  ['オレンジヨーグルト', japanese],
  ['小十勝チーズ', japanese],
  ['Gạo 1,000g', vietnamese],
  ['황금맥주', korean],
  ['ผัดคะน้า', thai],
])('leaves %s as printed', (text, language) => {
  expect(correctText(text, language)).toBe(text);
});

test('does not label Vietnamese seaweed as the total that it resembles', () => {
  const row = {
    cells: [{ text: 'Lá Rong Biển', left: 0, right: 5, confidence: 1 }],
    y: 0,
    height: 1,
  };
  expect(labelRow(row, 0, createVocabulary(vietnamese)).label).toBeNull();
});
