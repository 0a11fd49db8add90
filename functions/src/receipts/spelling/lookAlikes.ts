import { Converter } from 'opencc-js/t2cn';
import { removeAccents } from '../parsing/foldText';
import type { Slot } from '../recognition/slots';
import { computeSum } from '../statistics';

/** What PaddleOCR reads for the characters that it lacks and that have no base letter in Unicode. */
// prettier-ignore
const PADDLE_SUBSTITUTES: Record<string, string> = {
  ł: 'lt1ifek', ß: 'b38β', ö: 'o0', ø: 'o0@ga', æ: 'ae', œ: 'oec', đ: 'd', ı: 'il1',
  '€': 'e6c', '£': 'fel', '₩': 'w#', '฿': 'b$8',
};
/** Groups of characters that are printed alike. Only the word around them tells them apart. */
const HOMOGLYPHS = `AΑ BΒ EΕ ZΖ HΗ IΙ KΚ MΜ NΝ OΟ PΡ TΤ YΥ XΧ lι oο uυ vν xχ
  Öö Üü ØøΦφ Óó Çç Şş Šš Žž Čč Śś Żż Ćć
  カ力 ロ口 ー一 ニ二 エ工 タ夕 ト卜 ヘへ ベべ ペぺ`;
const HOMOGLYPH_WEIGHT = 0.8;
/** PaddleOCR has some traditional ideographs, so a simplified one speaks a little against them. */
const SIMPLIFIED_FORM_WEIGHT = 0.5;

const homoglyphsByCharacter = new Map(
  HOMOGLYPHS.split(/\s+/).flatMap(group => [...group].map(character => [character, [...group]])),
);

let simplifyIdeograph: ((text: string) => string) | undefined;

export function isIdeograph(character: string): boolean {
  return /\p{sc=Han}/u.test(character);
}

/** Returns `character` without its accents, or the simplified Chinese form of an ideograph. */
function toBaseCharacter(character: string): string {
  if (isIdeograph(character)) {
    simplifyIdeograph ??= Converter({ from: 'jp', to: 'cn' });
    return simplifyIdeograph(character);
  }
  return removeAccents(character);
}

/** True if PaddleOCR may read `paddleCharacter` because it lacks or neglects `character`. */
function isSubstitute(paddleCharacter: string, character: string): boolean {
  if (/[ -~]/.test(character)) {
    return false;
  }
  const substitutes =
    PADDLE_SUBSTITUTES[character.toLowerCase()] ?? toBaseCharacter(character).toLowerCase();
  return substitutes.includes(toBaseCharacter(paddleCharacter).toLowerCase());
}

/** Returns the probability with which PaddleOCR read `character`, or its substitute, at `slot`. */
export function getPaddleSupport({ probabilities }: Slot, character: string): number {
  const substituteWeight = isIdeograph(character) ? SIMPLIFIED_FORM_WEIGHT : 1;
  const supports = [...probabilities].map(([paddleCharacter, probability]) => {
    if (paddleCharacter === character) {
      return probability;
    }
    return isSubstitute(paddleCharacter, character) ? substituteWeight * probability : 0;
  });
  return Math.min(computeSum(supports), 1);
}

/** Lets each character of `slot` count for its homoglyphs too. */
export function addHomoglyphs(slot: Slot): Slot {
  const probabilities = new Map<string, number>();
  for (const [character, probability] of slot.probabilities) {
    for (const homoglyph of homoglyphsByCharacter.get(character) ?? [character]) {
      const weight = homoglyph === character ? 1 : HOMOGLYPH_WEIGHT;
      probabilities.set(homoglyph, (probabilities.get(homoglyph) ?? 0) + weight * probability);
    }
  }
  return { ...slot, probabilities };
}
