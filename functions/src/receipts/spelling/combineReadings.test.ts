import { chinese } from '../languages/chinese';
import { english } from '../languages/english';
import { german } from '../languages/german';
import { greek } from '../languages/greek';
import { japanese } from '../languages/japanese';
import { korean } from '../languages/korean';
import { polish } from '../languages/polish';
import { thai } from '../languages/thai';
import { computeConfidence, joinGlyphs } from '../recognition/glyph';
import { combineReadings } from './combineReadings';

const LINE_HEIGHT = 1.5;
const CERTAIN = 0.99;

/** Each element is one position: a character, "_" for none, or the probabilities of several. */
function createSlots(positions) {
  return [...positions].flatMap((position, x) => {
    const distribution = typeof position === 'string' ? { [position]: CERTAIN } : position;
    return position === '_' ? [] : [{ x, probabilities: new Map(Object.entries(distribution)) }];
  });
}

function createReading(paddlePositions, letterPositions) {
  const paddleGlyphs = createSlots(paddlePositions).map(({ x, probabilities }) => {
    const [[character, confidence]] = probabilities;
    return { character, confidence, x };
  });
  return { paddleGlyphs, letterSlots: createSlots(letterPositions) };
}

function combineGlyphs(language, paddlePositions, letterPositions) {
  return combineReadings([createReading(paddlePositions, letterPositions)], LINE_HEIGHT, language);
}

function combineText(language, paddlePositions, letterPositions) {
  return joinGlyphs(combineGlyphs(language, paddlePositions, letterPositions));
}

describe('Latin text', () => {
  test.each([
    ['Käse', german, 'Kase'],
    ['Soße', german, 'SoBe'],
    ['Masło', polish, 'Masto'],
  ])('takes the letters of "%s" that PaddleOCR lacks', (text, language, paddleText) => {
    expect(combineText(language, paddleText, text)).toBe(text);
  });

  test('ignores a doubtful accent that the language does not have', () => {
    expect(combineText(english, 'Tea', ['T', { ě: 0.7, e: 0.3 }, 'a'])).toBe('Tea');
  });

  test('ignores the letters of another script', () => {
    expect(combineText(english, '_Tea', '차Tea')).toBe('Tea');
  });

  test('prefers a letter to a doubtful digit inside a word', () => {
    expect(combineText(english, [{ 6: 0.7 }, ...'OAT'], 'GOAT')).toBe('GOAT');
  });
});

describe('figures', () => {
  test.each([
    ['another digit', '18.50'],
    ['a letter for a zero', '13.5O'],
    ['no separator', '13_50'],
    ['a further digit', '13.501'],
  ])('keeps the figure of PaddleOCR where the letter model reads %s', (_, letterText) => {
    expect(combineText(english, '13.50', letterText)).toBe('13.50');
  });

  test('puts no space into a figure in wide type', () => {
    expect(combineText(english, '1_9_.72', '1 9 .72')).toBe('19.72');
  });

  test('reads no letter for a speck before a figure', () => {
    expect(combineText(english, '_75', [{ 뮤: 0.29, M: 0.28, x: 0.22, N: 0.21 }, ...'75'])).toBe(
      '75',
    );
  });

  test('adds a currency sign that PaddleOCR lacks', () => {
    expect(combineText(english, '_4.00', '£4.00')).toBe('£4.00');
  });

  test('takes a size that PaddleOCR has skipped beside Hangul', () => {
    expect(combineText(korean, [...'___', { 5: 0.3 }], '콜라350ml')).toBe('콜라350ml');
  });
});

describe('other scripts', () => {
  test('ignores the Latin letters that PaddleOCR reads for Thai ones', () => {
    expect(combineText(thai, 'uu', 'นม')).toBe('นม');
  });

  test('takes the traditional form of an ideograph that PaddleOCR simplifies', () => {
    expect(combineText(chinese, '鸡汤', '雞湯')).toBe('雞湯');
  });

  test('keeps an ideograph that only PaddleOCR has read', () => {
    expect(combineText(japanese, '合', '_')).toBe('合');
  });

  test.each([
    ['ΣΑΛΑΤΑ', greek, 'EAAATA', 'ΣAΛATA'],
    ['COLA', greek, 'COLA', 'CΟLΑ'],
    ['カレー', japanese, '力__', '力レ一'],
  ])('spells the homoglyphs of "%s" in one script', (text, language, paddleText, letterText) => {
    expect(combineText(language, paddleText, letterText)).toBe(text);
  });

  test('settles a doubtful letter by the words of the language', () => {
    expect(combineText(korean, '', [{ 캅: 0.6, 칼: 0.4 }, ...'국수'])).toBe('칼국수');
  });

  test('keeps a certain letter although the word is unknown', () => {
    expect(combineText(korean, '', '캅국수')).toBe('캅국수');
  });

  test('has a low confidence in a doubtful letter', () => {
    expect(computeConfidence(combineGlyphs(korean, '', [{ 캅: 0.6, 칼: 0.4 }]))).toBeLessThan(0.5);
  });

  test('follows the majority of the views', () => {
    const readings = ['콜라', '콜라', '클라'].map(text => createReading('', text));
    expect(joinGlyphs(combineReadings(readings, LINE_HEIGHT, korean))).toBe('콜라');
  });
});
