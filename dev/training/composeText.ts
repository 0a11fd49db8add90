import { drawBoolean, drawElement, drawInteger, drawNumber } from './random';
import { listVocabularies, splitClusters, type TrainingScript } from './trainingScripts';

const [ENGLISH_VOCABULARY] = listVocabularies('en');
const UNITS = 'g G kg KG ml ML l L cl oz x X % P cm'.split(' ');
const CODE_CHARACTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';
const PUNCTUATION = `....,,--//::**++&#@%!?'"=_<>~`;
const HALF_WIDTH_FORMS = new Map(
  Array.from({ length: 59 }, (_, index) => String.fromCharCode(0xff65 + index)).map(form => [
    form.normalize('NFKD'),
    form,
  ]),
);

function drawWord(characters: ArrayLike<string>, maxLength: number): string {
  return Array.from({ length: drawInteger(1, maxLength) }, () => drawElement(characters)).join('');
}

function drawFigure({ symbols }: TrainingScript): string {
  const number = Math.floor(10 ** drawNumber(0, 4.5));
  return drawElement([
    String(drawInteger(1, 12)),
    drawWord('00123456789', 7),
    (number / 100).toFixed(2).replace('.', drawElement('.,')),
    drawElement(symbols) + number.toLocaleString('en'),
    drawElement([number % 1000, `0${drawElement('.,')}${number % 100}`]) + drawElement(UNITS),
    drawWord(CODE_CHARACTERS, 4),
    drawElement(symbols),
  ]);
}

function toHalfWidth(text: string): string {
  return text.replace(/[ァ-ヴー]/g, kana => {
    const forms = [...kana.normalize('NFD')].map(part => HALF_WIDTH_FORMS.get(part));
    return forms.includes(undefined) ? kana : forms.join('');
  });
}

function shiftCharacters(text: string, pattern: RegExp, offset: number): string {
  return text.replace(pattern, character => String.fromCharCode(character.charCodeAt(0) + offset));
}

/** Returns `word` in one of the cases, syllabaries and widths in which tills print it. */
function varySpelling(word: string): string {
  const upperCaseWord = word.toLocaleUpperCase(drawBoolean(0.9) ? 'el' : 'tr');
  const capitalizedWord = word.charAt(0).toUpperCase() + word.slice(1);
  const casedWord = drawElement([upperCaseWord, upperCaseWord, capitalizedWord, word]);
  if (drawBoolean(0.12)) {
    return shiftCharacters(casedWord, /[ァ-ン]/g, 'ぁ'.charCodeAt(0) - 'ァ'.charCodeAt(0));
  }
  return drawBoolean(0.45) ? toHalfWidth(casedWord) : casedWord;
}

function drawToken(script: TrainingScript, vocabularyIndex: number): string {
  if (drawBoolean(0.22)) {
    return drawFigure(script);
  }
  if (drawBoolean(script.randomWordShare)) {
    return varySpelling(drawWord(script.letters, 7).toLowerCase());
  }
  const { names, keywords } = drawBoolean(0.07)
    ? ENGLISH_VOCABULARY!
    : script.vocabularies[vocabularyIndex]!;
  return varySpelling(drawElement(drawBoolean(0.15) ? keywords : names));
}

/** Returns a random part of a receipt's row: names, keywords and figures. */
export function composeText(script: TrainingScript): string {
  const vocabularyIndex = drawInteger(0, script.vocabularies.length - 1);
  const maxLength = script.isFullWidth ? 10 : 16;
  const length = drawInteger(drawBoolean(0.15) ? 1 : maxLength / 2, maxLength);
  let text = drawBoolean(0.08) ? drawElement(PUNCTUATION) : '';
  while (splitClusters(text).length < length) {
    const token = drawToken(script, vocabularyIndex);
    text += drawBoolean(0.08) ? drawElement([`(${token})`, `(${token})`, `[${token}]`]) : token;
    text += drawBoolean(0.15) ? drawElement(PUNCTUATION) : '';
    text += drawBoolean(script.isFullWidth ? 0.4 : 0.75) ? drawElement([' ', ' ', ' ', '  ']) : '';
  }
  const row = splitClusters(text.normalize('NFC')).slice(0, length).join('').trim();
  return script.isFullWidth && drawBoolean(0.15)
    ? shiftCharacters(row, /[!-z]/g, '！'.charCodeAt(0) - '!'.charCodeAt(0))
    : row;
}

/** Returns the classes that the model is to read for `text`. Width is no part of a class. */
export function toLabels(text: string): string[] {
  const plainText = text.replace(/[\uff00-\uffef]+/g, run => run.normalize('NFKC'));
  return splitClusters(plainText.replace(/ +/g, ' '));
}
