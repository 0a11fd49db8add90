import { hasCategory } from '../concepts/categories';
import { AND_CONNECTOR } from '../concepts/concepts';
import { isNominal, type Phrase } from './phrase';

function isListSeparator(phrase: Phrase | undefined): boolean {
  return phrase?.conceptId === AND_CONNECTOR || phrase?.printedText === ',';
}

/** An ingredient between the dish and the noun at `nounIndex` qualifies that noun: "chili szósz". */
function findComplementStart(phrases: Phrase[], nounIndex: number): number {
  const qualifier = phrases[nounIndex - 1];
  const isQualified =
    qualifier?.kind === 'noun' &&
    !hasCategory(qualifier.conceptId, 'dish', 'meat', 'cut', 'sauce') &&
    phrases
      .slice(0, nounIndex - 1)
      .some(({ conceptId }) => hasCategory(conceptId, 'dish', 'meat', 'cut'));
  return isQualified ? nounIndex - 1 : nounIndex;
}

/** Puts `complement` after the words that `phrases` begin with, if they begin with any. */
function insertAfterProduct(phrases: Phrase[], complement: Phrase[]): Phrase[] | undefined {
  const rest = isListSeparator(phrases[0]) ? phrases.slice(1) : phrases;
  const index = rest.findIndex(
    ({ kind, printedText }) =>
      kind === 'connector' || (kind === 'printed' && !/^\p{L}/u.test(printedText)),
  );
  const product = index < 0 ? rest : rest.slice(0, index);
  return product.some(isNominal) ? rest.toSpliced(product.length, 0, ...complement) : undefined;
}

/**
 * Moves each connector that follows its noun before it. Where the two precede the product, both
 * move behind that: "soğan|sız menemen" is menemen without onion.
 */
export function placePostpositions(phrases: Phrase[]): Phrase[] {
  const index = phrases.findIndex(
    ({ kind, isPostposition }, position) =>
      kind === 'connector' && isPostposition && isNominal(phrases[position - 1]),
  );
  const connector = phrases[index];
  if (!connector) {
    return phrases;
  }
  const start = findComplementStart(phrases, index - 1);
  const before = phrases.slice(0, start);
  const complement = [
    { ...connector, isPostposition: false, separator: phrases[start]?.separator ?? ' ' },
    ...phrases.slice(start, index).map(noun => ({ ...noun, separator: ' ' })),
  ];
  const after = placePostpositions(phrases.slice(index + 1));
  const reordered = before.some(isNominal) ? undefined : insertAfterProduct(after, complement);
  return [...before, ...(reordered ?? [...complement, ...after])];
}
