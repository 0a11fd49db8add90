import { collapseFrames, getLikeliestCharacter, getPresence, measureCertainty } from './slots';

function createSlots(...distributions) {
  return distributions.map((distribution, x) => ({
    x,
    probabilities: new Map(Object.entries(distribution)),
  }));
}

function decodeText(...distributions) {
  return collapseFrames(createSlots(...distributions))
    .map(getLikeliestCharacter)
    .join('');
}

describe('collapseFrames', () => {
  test('reads a letter that spans two frames once', () => {
    expect(decodeText({ l: 0.9 }, { l: 0.9 })).toBe('l');
  });

  test('reads a letter twice if a blank frame intervenes', () => {
    expect(decodeText({ l: 0.9 }, { l: 0.01 }, { l: 0.9 })).toBe('ll');
  });

  test('keeps two narrow letters in neighboring frames', () => {
    expect(decodeText({ l: 0.9 }, { i: 0.9 })).toBe('li');
  });

  test('joins a letter and its accented form', () => {
    expect(decodeText({ a: 0.7 }, { ạ: 0.9 })).toBe('ạ');
  });

  test('joins two readings of one wide letter', () => {
    expect(decodeText({ 콜: 0.9 }, { 물: 0.6 })).toBe('콜');
  });

  test('adds up a peak that two frames share', () => {
    const [slot] = collapseFrames(createSlots({ e: 0.5 }, { c: 0.3 }));
    expect(getPresence(slot)).toBeCloseTo(0.8);
  });
});

describe('measureCertainty', () => {
  test('is the share of the likeliest characters', () => {
    expect(measureCertainty(createSlots({ a: 1 }, { e: 0.5, c: 0.5 }))).toBeCloseTo(0.75);
  });

  test('is 0 for a strip in which nothing was read', () => {
    expect(measureCertainty([])).toBe(0);
  });
});
