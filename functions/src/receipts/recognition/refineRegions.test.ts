import { removeShowThrough } from './refineRegions';

const ROW_WIDTH = 96;
const ROW_HEIGHT = 24;

/** Draws one striped row for each `[inkLevel, paperLevel]`, and returns the indexes that are kept. */
function listKeptRows(levelsByRow) {
  const height = levelsByRow.length * ROW_HEIGHT;
  const pixels = Uint8Array.from({ length: ROW_WIDTH * height }, (_, index) => {
    const [inkLevel, paperLevel] = levelsByRow[Math.floor(index / ROW_WIDTH / ROW_HEIGHT)];
    return index % 12 < 4 ? inkLevel : paperLevel;
  });
  const regions = levelsByRow.map((_, rowIndex) => ({
    left: 0,
    right: ROW_WIDTH,
    height: ROW_HEIGHT - 4,
    centerLine: [{ x: 0, y: (rowIndex + 0.5) * ROW_HEIGHT }],
  }));
  const keptRegions = removeShowThrough({ pixels, width: ROW_WIDTH, height }, regions);
  return keptRegions.map(region => regions.indexOf(region));
}

describe('removeShowThrough', () => {
  const PRINT = [30, 240];

  test('removes a row that is far fainter than the others', () => {
    expect(listKeptRows([PRINT, [215, 240], PRINT])).toEqual([0, 2]);
  });

  test('keeps a faded row', () => {
    expect(listKeptRows([PRINT, [160, 240], PRINT])).toEqual([0, 1, 2]);
  });

  test('keeps a row in a deep shadow', () => {
    expect(listKeptRows([PRINT, [5, 40], PRINT])).toEqual([0, 1, 2]);
  });
});
