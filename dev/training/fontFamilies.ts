import { execFileSync } from 'node:child_process';
import { GlobalFonts } from '@napi-rs/canvas';
import { splitPhrases } from '../../functions/src/receipts/languages/receiptLanguage';

/** The fonts of receipt printers are monospaced. A family that is listed twice is drawn more often. */
export const MONOSPACED_FAMILIES = splitPhrases(`Terminus (TTF), Terminus (TTF), Unifont, Unifont,
  DejaVu Sans Mono, DejaVu Sans Mono, Liberation Mono, Noto Sans Mono, Noto Mono, JetBrains Mono,
  Inconsolata, IBM 3270, Spleen 12x24, Anonymous Pro, mononoki, FreeMono, D2Coding, Ume Gothic,
  VL Gothic, IPAGothic`);

const PROPORTIONAL_FAMILIES = splitPhrases(`Liberation Sans, Liberation Sans Narrow, Roboto,
  Roboto Condensed, Open Sans, DejaVu Sans, Carlito, Liberation Serif`);

export const FONT_FAMILIES = {
  latin: [...MONOSPACED_FAMILIES, ...PROPORTIONAL_FAMILIES],
  japanese: splitPhrases(`BIZ UDGothic, BIZ UDPGothic, Droid Sans Fallback, IPAGothic, IPAGothic,
    IPAPGothic, IPAMincho, Konatu Tohaba, Mona, MotoyaLCedar, MotoyaLMaru, Noto Sans CJK JP,
    Noto Serif CJK JP, Ume Gothic, Ume Gothic, Ume Gothic C4, Ume Gothic S4, Ume UI Gothic,
    Ume Mincho, Unifont-JP, VL Gothic, DotGothic16`),
  korean: splitPhrases(`Baekmuk Batang, Baekmuk Dotum, Baekmuk Gulim, Baekmuk Gulim, D2Coding,
    LexiGulim, LexiGulim, NanumBarunGothic, NanumGothic, NanumMyeongjo, NanumSquare,
    NanumSquareRound, Noto Sans CJK JP, UnBatang, UnDinaru, UnDotum, UnDotum, UnGraphic, Unifont,
    WenQuanYi Micro Hei`),
  chinese: splitPhrases(`AR PL UKai CN, AR PL UMing CN, AR PL UMing CN, Droid Sans Fallback,
    Noto Sans CJK JP, Noto Sans CJK JP, Noto Serif CJK JP, Unifont,
    WenQuanYi Micro Hei, WenQuanYi Zen Hei, cwTeXHeiBold, cwTeXMing, cwTeXYen`),
  thai: splitPhrases(`Arundina Sans, Arundina Sans Mono, Arundina Serif, FreeSerif, Garuda, Kinnari,
    Laksaman, Loma, Loma, Norasi, Noto Looped Thai, Noto Sans Thai, Noto Serif Thai, Sawasdee,
    Tlwg Mono, Tlwg Typist, Tlwg Typo, Umpush, Unifont, Unifont, Waree, Waree, Garuda, Sarabun,
    Sarabun, Kanit, Prompt, Niramit, KoHo, K2D, Krub, Bai Jamjuree, Maitree, Taviraj,
    IBM Plex Sans Thai Looped`),
};

const patternsByFamily = new Map<string, RegExp>();

function queryCharacterPattern(family: string): RegExp {
  const output = execFileSync('fc-list', ['-f', '%{charset}\n', family.replaceAll('-', '\\-')]);
  const [ranges] = output.toString().split('\n');
  if (!ranges || !GlobalFonts.has(family)) {
    throw new Error(`the font family "${family}" is not installed`);
  }
  return new RegExp(`^[${ranges.replace(/ ?(\w+)/g, '\\u{$1}')}\\s]*$`, 'u');
}

/** True if the system font `family` has a glyph for each character of `text`. */
export function coversText(family: string, text: string): boolean {
  const pattern = patternsByFamily.get(family) ?? queryCharacterPattern(family);
  patternsByFamily.set(family, pattern);
  return pattern.test(text);
}
