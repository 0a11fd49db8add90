import { layOutPage } from './layOutPage';

const LINE_HEIGHT = 20;
const PITCH = 10;

function createSpan(text, left) {
  const glyphs = [...text].map((character, index) => ({
    character,
    confidence: 1,
    x: left + (index + 0.5) * PITCH,
  }));
  const right = left + text.length * PITCH;
  return { region: { left, right, height: LINE_HEIGHT, centerLine: [{ x: left, y: 50 }] }, glyphs };
}

function listCellTexts(character, left) {
  const spans = [createSpan('Coffee', 0), createSpan('3.25', 260), createSpan(character, left)];
  return layOutPage({ spans }).flatMap(row => row.cells.map(cell => cell.text));
}

test('keeps a tax letter beside its amount', () => {
  expect(listCellTexts('A', 320)).toEqual(['Coffee', '3.25', 'A']);
});

test('drops a lone letter far to the right of all text', () => {
  expect(listCellTexts('A', 400)).toEqual(['Coffee', '3.25']);
});

test('keeps a lone digit far to the right of all text', () => {
  expect(listCellTexts('8', 400)).toEqual(['Coffee', '3.25', '8']);
});
