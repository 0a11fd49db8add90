import { joinGlyphs } from './glyph';
import { insertSpaces } from './insertSpaces';

const PITCH = 24;
const STRIP_HEIGHT = 48;

/** Sets `text` in monospaced blocks of ink, and restores its spaces from the glyphs alone. */
function restoreSpaces(text, { inkWidth, spaceProbability }) {
  const width = text.length * PITCH;
  const pixels = Uint8Array.from({ length: width * STRIP_HEIGHT }, (_, index) => {
    const hasInk = text[Math.floor((index % width) / PITCH)] !== ' ' && index % PITCH < inkWidth;
    return hasInk ? 0 : 255;
  });
  const glyphs = [...text]
    .map((character, index) => ({ character, x: index * PITCH + inkWidth / 2, spaceProbability }))
    .filter(glyph => glyph.character !== ' ');
  return joinGlyphs(insertSpaces(glyphs, { pixels, width, height: STRIP_HEIGHT }));
}

test('inserts a space that the recognizer missed at an empty column', () => {
  expect(restoreSpaces('RED WINE', { inkWidth: 20, spaceProbability: 0 })).toBe('RED WINE');
});

test('inserts no space between thin characters in neighboring columns', () => {
  expect(restoreSpaces('SALAD', { inkWidth: 12, spaceProbability: 0.3 })).toBe('SALAD');
});
