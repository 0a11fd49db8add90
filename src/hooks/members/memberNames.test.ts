import { findDuplicateName, splitNames } from './memberNames';

describe('splitNames', () => {
  test.each([
    'Sam, Mary Jo',
    ' Sam ,Mary   Jo, ',
    'Sam\r\nMary Jo\n',
    'Sam; Mary Jo',
    'Sam、Mary Jo',
  ])('splits %j', text => {
    expect(splitNames(text)).toEqual(['Sam', 'Mary Jo']);
  });

  test('finds no name among separators', () => {
    expect(splitNames(' , ;')).toEqual([]);
  });
});

describe('findDuplicateName', () => {
  test('ignores case and Unicode composition', () => {
    expect(findDuplicateName(['Jo', 'CHLOE\u0301'], ['Chloé'])).toBe('CHLOE\u0301');
  });

  test('finds a repetition among the new names', () => {
    expect(findDuplicateName(['Jo', 'Sam', 'jo'], [])).toBe('jo');
  });

  test('accepts names that differ by an initial', () => {
    expect(findDuplicateName(['Sam K'], ['Sam'])).toBeUndefined();
  });
});
