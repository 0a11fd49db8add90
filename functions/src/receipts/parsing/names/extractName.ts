import { computeSum } from '../../statistics';
import { repairName } from './repairName';
import { isIdeographicTaxFlag, isNameWord, type Token } from '../tokenizeRow';

export interface NameMatch {
  text: string;
  /** Offsets in the row's text. */
  start: number;
  end: number;
}

const MAX_CODE_LENGTH = 3;

function isArticleNumber({ kind, text }: Token): boolean {
  return (kind === 'identifier' && !text.includes(':')) || /^(?:\d{5,}|0\d{2,})$/.test(text);
}

/** True for what a scale or a pump measured: "0.657 kg", "39.12 l". A size is part of the name. */
function isScaleWeight(tokens: Token[], index: number): boolean {
  return /^(?:\d+[.,]\d{3} k|(?:[4-9]|\d\d)[.,]\d{2,3} lt?r?$)/i.test(
    `${tokens[index]!.text} ${tokens[index + 1]?.text}`,
  );
}

/** True for a token that alone shows a name. One ideograph can be a name, or part of a spaced one. */
function isNameCore(token: Token, previous: Token | undefined): boolean {
  const isIdeograph = token.kind === 'word' && /\p{Lo}/u.test(token.text);
  const isStrayJamo = /^[\u1100-\u11ff]+$/.test(token.text);
  return (
    !isStrayJamo &&
    !(isIdeographicTaxFlag(token) && token.gap === 'cell') &&
    (isNameWord(token) ||
      (isIdeograph && (!previous || token.gap !== 'cell' || /^\p{Lo}$/u.test(previous.text))))
  );
}

function findNameStart(tokens: Token[], coreIndex: number, quantityIndexes: number[]): number {
  const lastExcludedIndex = tokens.findLastIndex(
    (token, index) =>
      index < coreIndex && (quantityIndexes.includes(index) || isArticleNumber(token)),
  );
  let index = lastExcludedIndex + 1;
  for (; index < coreIndex; index++) {
    const { kind, text } = tokens[index]!;
    // In "1 L Coke", the L is a size.
    const isSizeLetter = kind === 'measureUnit' && !/[.,]/.test(tokens[index - 1]?.text ?? '');
    const isQuantityMark =
      (kind === 'times' && text !== 'à' && !(text === 'X' && tokens[index + 1]!.text === '-')) ||
      (/Unit$/.test(kind) && !isSizeLetter && index === lastExcludedIndex + 1 && index > 0);
    const isInEarlierCell = tokens
      .slice(index + 1, coreIndex + 1)
      .some(({ gap }) => gap === 'cell');
    const isMeasure = kind === 'number' && tokens[index + 1]!.kind === 'measureUnit';
    const isPunctuation = kind === 'symbol' && !/[+(#["]/.test(text);
    const isInitial = /^\p{Lu}$/u.test(text) && tokens[index + 1]!.text === '.';
    if (isMeasure || isInitial || !(isQuantityMark || isInEarlierCell || isPunctuation)) {
      break;
    }
  }
  return index;
}

function findNameEnd(tokens: Token[], coreIndex: number, quantityIndexes: number[]): number {
  const firstExcludedIndex = tokens.findIndex(
    (token, index) =>
      index > coreIndex &&
      (quantityIndexes.includes(index) ||
        (isArticleNumber(token) &&
          (token.gap === 'cell' ||
            (token.text.length > 4 && tokens[index + 1]?.kind !== 'measureUnit'))) ||
        isScaleWeight(tokens, index) ||
        token.text.startsWith('%') ||
        (token.gap === 'cell' && tokens[index + 1]?.kind !== 'measureUnit')),
  );
  let endIndex = firstExcludedIndex < 0 ? tokens.length : firstExcludedIndex;
  while (endIndex - 1 > coreIndex) {
    const { kind, text, gap } = tokens[endIndex - 1]!;
    const closesName =
      (/[)\]]/.test(text) || (/[.'"]/.test(text) && !/\p{Lo}/u.test(tokens[endIndex - 2]!.text))) &&
      gap === 'none' &&
      tokens[endIndex - 2]!.kind !== 'symbol';
    const isSign =
      kind === 'times' || /\p{Sc}/u.test(text) || (text === 'a' && firstExcludedIndex >= 0);
    if (!isSign && (kind !== 'symbol' || closesName)) {
      break;
    }
    endIndex--;
  }
  return endIndex;
}

/** Returns the tokens of a name without a word, such as "G & T" or "B.L.T.". */
function listInitials(rowText: string, tokens: Token[]): number[] {
  const match = /(?<=^| )[A-Z](?: ?[.&+] ?[A-Z](?![\p{L}\d]))+/u.exec(rowText);
  return tokens.flatMap(({ start }, index) =>
    match && start >= match.index && start < match.index + match[0].length ? index : [],
  );
}

/** A quantity column between words parts the name from a unit: "Compact car  4 days". */
function selectNameSide(
  tokens: Token[],
  wordIndexes: number[],
  quantityIndexes: number[],
): number[] {
  const splitIndex =
    quantityIndexes.find(
      index =>
        index > wordIndexes[0]! &&
        tokens[index]!.gap === 'cell' &&
        tokens[index]!.kind === 'number',
    ) ?? 0;
  const [before, after] = [
    wordIndexes.filter(index => index < splitIndex),
    wordIndexes.filter(index => index >= splitIndex),
  ];
  const countCharacters = (indexes: number[]) =>
    computeSum(indexes.map(index => tokens[index]!.text.length));
  return countCharacters(before) > Math.min(countCharacters(after) - 1, MAX_CODE_LENGTH)
    ? before
    : after;
}

/**
 * Returns the name among `tokens`, the tokens before a row's amount, without the quantity, the unit
 * price, article numbers and tax letters. Returns null for a row of figures only.
 */
export function extractName(
  rowText: string,
  tokens: Token[],
  quantityIndexes: number[],
): NameMatch | null {
  // What follows a barcode after the name is flags.
  const barcodeIndex = tokens.findIndex(
    ({ text }, index) =>
      /^\d{8}/.test(text) &&
      tokens.slice(0, index).some(token => isNameWord(token) && token.text.length > 2),
  );
  const wordIndexes = tokens
    .slice(0, barcodeIndex < 0 ? undefined : barcodeIndex)
    .flatMap((token, index) => {
      // Letters joined to an article number belong to it: "UA|2103003|Latte".
      const [next, afterNext] = [tokens[index + 1], tokens[index + 2]];
      const codeToken = next?.kind === 'symbol' && next.gap === 'none' ? afterNext : next;
      const isCodePrefix =
        token.text.length <= 3 && codeToken?.gap === 'none' && /^\d{5}/.test(codeToken.text);
      const isCodeSuffix =
        token.text.length <= 3 &&
        index === tokens.length - 1 &&
        /^\d{8,}\.?$/.test(rowText.slice(0, token.start));
      const isFlagColumn =
        index > 0 &&
        token.gap === 'cell' &&
        /^[A-Z]{2}$/.test(token.text) &&
        !tokens.slice(index + 1).some(isNameWord);
      return isNameCore(token, tokens[index - 1]) &&
        !quantityIndexes.includes(index) &&
        !isCodePrefix &&
        !isCodeSuffix &&
        !isFlagColumn
        ? [index]
        : [];
    });
  const coreIndexes =
    wordIndexes.length > 0
      ? selectNameSide(tokens, wordIndexes, quantityIndexes)
      : listInitials(rowText, tokens);
  // "0.722 kg - 0.002 kg tare" and "0.512 kg NET @ 5.00/kg"
  const isWeighing =
    tokens.filter((_, index) => isScaleWeight(tokens, index)).length > 1 ||
    /^[\d.,]+ ?(?:kg|lb) net\b/i.test(rowText);
  if (coreIndexes.length === 0 || isWeighing) {
    return null;
  }
  const start = tokens[findNameStart(tokens, coreIndexes[0]!, quantityIndexes)]!.start;
  const end = tokens[findNameEnd(tokens, coreIndexes.at(-1)!, quantityIndexes) - 1]!.end;
  const text = repairName(rowText.slice(start, end).replace(/\s+/g, ' '));
  // A row such as "MB41/2 - 12/144" or "FG-H00030" is a code.
  const isCode = !/\p{L}{3}|\p{Lo}/u.test(text) && /\d{3}/.test(rowText.slice(start, end + 3));
  return !isCode ? { text, start, end } : null;
}
