import { checkLineTotal, checkShareTotal } from './checkTotal';

test.each([
  [5000, 200, true],
  [4802, 2, true],
  [4801, 1, false],
  [4799, -1, false],
  [4798, -2, true],
])('lines of 4800 against a total of %d differ by %d', (total, difference, hasMismatch) => {
  const totalCheck = checkLineTotal({ total, adjustments: [] }, [{ amount: 4800, discount: 0 }]);
  expect(totalCheck).toEqual({ sum: 4800, difference, hasMismatch });
});

test('adjustments and line discounts count in the check', () => {
  const bill = { total: 11000, adjustments: [{ kind: 'tip', amount: 710 }] };
  expect(checkLineTotal(bill, [{ amount: 10490, discount: 200 }]).difference).toBe(0);
});

test('custom shares have no tolerance', () => {
  expect(checkShareTotal(3600, [{ amount: 3599 }])).toEqual({
    sum: 3599,
    difference: 1,
    hasMismatch: true,
  });
});
