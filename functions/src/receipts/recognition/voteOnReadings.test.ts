import { chinese } from '../languages/chinese';
import { greek } from '../languages/greek';
import { japanese } from '../languages/japanese';
import { korean } from '../languages/korean';
import { thai } from '../languages/thai';
import { joinGlyphs } from './glyph';
import { loadCharacterModel } from './loadCharacterModel';
import { toVotes } from './toVotes';
import { voteOnReadings } from './voteOnReadings';

const LINE_HEIGHT = 40;
const PITCH = 24;

/** An underscore in `text` is a position without a glyph. */
function createReading(engine, text, confidence) {
  const glyphs = [...text].map((character, index) => ({ character, confidence, x: index * PITCH }));
  return { engine, glyphs: glyphs.filter(glyph => glyph.character !== '_') };
}

function voteOnTexts(language, paddleText, ...tesseractTexts) {
  const readings = [
    createReading('paddle', paddleText, 0.95),
    ...tesseractTexts.map(text => createReading('tesseract', text, 0.9)),
  ];
  const votes = readings.map(reading => toVotes(reading, language.script, LINE_HEIGHT));
  return voteOnReadings(votes, loadCharacterModel(language));
}

test.each([
  ['follows the majority', '순두부', korean, '', '순두부', '순투부', '순두부'],
  ['settles a tie by the glossary', '비빔밥', korean, '', '비빙밥', '비빔밥'],
  ['keeps a unanimous name that the glossary lacks', '비빙밥', korean, '', '비빙밥', '비빙밥'],
  [
    'drops a letter that only one view has',
    'ラーメン',
    japanese,
    '',
    'ラーメン',
    'ラーメンソ',
    'ラーメン',
  ],
  ['ignores the ideographs that PaddleOCR reads for Hangul', '라면', korean, '早明', '라면'],
  ['takes Latin letters from PaddleOCR', '생수2L', korean, '__2L', '생수21'],
  ['adds no Thai letter to an English word', 'Latte', thai, 'Latte', 'เลไเอ'],
  ['gives an ideograph its Japanese form', '焼酎', japanese, '烧酎', ''],
  ['gives an ideograph its traditional form', '雞飯', chinese.variant, '鸡饭', ''],
  ['fills in an ideograph that PaddleOCR skips', '炒蝦仁', chinese.variant, '炒_仁', '炒蝦仁'],
  ['attaches the voicing mark of half-width katakana', 'サラダ', japanese, '', 'サラタ"'],
  ['spells Latin look-alikes in Greek', 'ΣΑΛΑΤΑ', greek, 'EAAATA', 'ΣΑΛΑΤΑ'],
  ['keeps an English word on a Greek receipt in Latin', 'TOAST', greek, 'TOAST', 'ΤΟΑ5Τ', 'ΤΟΑΞΤ'],
  ['turns no digit of a number into a Greek letter', '200', greek, '200', 'ΣΟ0'],
])('%s', (_, expectedText, language, ...texts) => {
  expect(joinGlyphs(voteOnTexts(language, ...texts))).toBe(expectedText);
});

test('lowers the confidence of a letter that the readings disagree on', () => {
  const [unanimous, disputed] = voteOnTexts(korean, '', '소주', '소추');
  expect(disputed.confidence).toBeLessThan(0.8 * unanimous.confidence);
});
