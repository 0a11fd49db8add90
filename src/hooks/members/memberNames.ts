import { isSameText } from '../../utils/isSameText';

const NAME_SEPARATORS = /[,;\n，、；]/;

/** Splits typed or pasted text such as "Sam, Jo" into names. */
export function splitNames(text: string): string[] {
  return text
    .split(NAME_SEPARATORS)
    .map(name => name.trim().replace(/\s+/g, ' '))
    .filter(name => name !== '');
}

/** Returns the first of `newNames` that repeats an earlier one or one of `existingNames`. */
export function findDuplicateName(
  newNames: readonly string[],
  existingNames: readonly string[],
): string | undefined {
  return newNames.find((name, index) =>
    [...existingNames, ...newNames.slice(0, index)].some(other => isSameText(name, other)),
  );
}
