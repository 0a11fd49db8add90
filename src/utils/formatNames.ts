import type { TFunction } from 'i18next';

/** "Mia, Sam and Jo", or "Mia, Sam and 4 others" when there are more than `maxCount` names. */
export function formatNameList(
  t: TFunction,
  names: readonly string[],
  maxCount = Infinity,
): string {
  if (names.length <= 1) {
    return names[0] ?? '';
  }
  if (names.length <= maxCount) {
    return t('nameList.all', { names: names.slice(0, -1).join(', '), lastName: names.at(-1) });
  }
  const listedNames = names.slice(0, Math.max(maxCount - 1, 1));
  return t('nameList.truncated', {
    names: listedNames.join(', '),
    count: names.length - listedNames.length,
  });
}

/** Returns the first code point of `name` in upper case. */
export function getInitial(name: string): string {
  const [initial = ''] = Array.from(name.trim().normalize('NFC').toUpperCase());
  return initial;
}
