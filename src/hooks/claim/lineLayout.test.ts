import { getLineLayout, getMaxAvatarCount } from './lineLayout';

test.each([
  [1, 390, 1, 'none'],
  [3, 390, 1, 'inline'],
  [6, 390, 1, 'ownRow'],
  [3, 320, 1, 'ownRow'],
  [3, 390, 2, 'ownRow'],
])(
  'qty %i at width %i, font scale %i: the split button is %s',
  (qty, width, fontScale, expected) => {
    const content = { qty, amountText: '9.00', splitLabel: 'Split one' };

    expect(getLineLayout(content, { width, fontScale }).splitButton).toBe(expected);
  },
);

test('a split label that would wrap beside the stepper gets its own row', () => {
  const content = { qty: 3, amountText: '9.00', splitLabel: 'En partager un' };

  expect(getLineLayout(content, { width: 390, fontScale: 1 }).splitButton).toBe('ownRow');
});

test.each([
  [[1, 1, 1, 1, 1, 1], 144, 6],
  [[2, 3, 1, 1, 1, 1], 144, 3],
  [[2, 3, 1, 1, 1, 1], 10, 2],
])('unit counts %j in %i points show %i circles', (unitCounts, areaWidth, expectedCount) => {
  expect(getMaxAvatarCount(unitCounts, areaWidth)).toBe(expectedCount);
});
