import { createI18n } from '../locales/createI18n';
import { formatNameList, getInitial } from './formatNames';

const { t } = createI18n('en');

test.each([
  [[], ''],
  [['Mia'], 'Mia'],
  [['Mia', 'Sam', 'Jo'], 'Mia, Sam and Jo'],
  [['Mia', 'Sam', 'Jo', 'Alex'], 'Mia, Sam and 2 others'],
])('lists %j with a maximum of three as "%s"', (names, expected) => {
  expect(formatNameList(t, names, 3)).toBe(expected);
});

test('names that look like markup or message syntax stay text', () => {
  expect(formatNameList(t, ["<b>O'Neil", '$t(you)'])).toBe("<b>O'Neil and $t(you)");
});

test.each([
  [' mia', 'M'],
  ['e\u0301mile', 'É'],
  ['𠮷田', '𠮷'],
])('the initial of "%s" is %s', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
