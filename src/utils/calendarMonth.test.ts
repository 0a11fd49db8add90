import { getMonthGrid, getMonthStart } from './calendarMonth';

test('the month after 31 January is February', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});

test.each([
  ['2027-02-01', '2027-02-01', '2027-03-14'],
  ['2027-08-01', '2027-07-26', '2027-09-05'],
])('the grid of %s runs from %s to %s', (monthStart, firstDay, lastDay) => {
  const days = getMonthGrid(monthStart).flat();
  expect([days[0], days.at(-1)]).toEqual([firstDay, lastDay]);
});
