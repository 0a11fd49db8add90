import { clampTransform, MAX_SCALE, scaleTransform } from './zoomTransform';

const LAYOUT = { frameSize: { width: 400, height: 600 }, contentSize: { width: 300, height: 600 } };
const FITTED = { scale: 1, x: 0, y: 0 };
const CENTER = { x: 200, y: 300 };

test('zooming keeps the content under the fingers in place', () => {
  expect(scaleTransform(FITTED, 2, { x: 150, y: 100 }, LAYOUT)).toEqual({
    scale: 2,
    x: 50,
    y: 200,
  });
});

test('zooming out ends at the fitted, centred picture', () => {
  expect(scaleTransform({ scale: 2, x: 50, y: 200 }, 0.1, CENTER, LAYOUT)).toEqual(FITTED);
});

test('zooming in ends at the maximum scale', () => {
  expect(scaleTransform(FITTED, 100, CENTER, LAYOUT).scale).toBe(MAX_SCALE);
});

test("panning stops at the picture's edges", () => {
  expect(clampTransform({ scale: 2, x: 999, y: -999 }, LAYOUT)).toEqual({
    scale: 2,
    x: 100,
    y: -300,
  });
});
