import { GlobalFonts } from '@napi-rs/canvas';

const FONT_FILES = {
  mono: 'dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf',
  sans: 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf',
  japanese: '@fontsource/biz-udgothic/files/biz-udgothic-japanese-400-normal.woff2',
  korean: '@fontsource/nanum-gothic-coding/files/nanum-gothic-coding-korean-400-normal.woff2',
  thai: '@fontsource/sarabun/files/sarabun-thai-400-normal.woff2',
  chinese: '@fontsource/zcool-xiaowei/files/zcool-xiaowei-chinese-simplified-400-normal.woff2',
};

export type FontName = keyof typeof FONT_FILES;

function registerFont(fontName: FontName): string {
  const family = `receipt-${fontName}`;
  if (!GlobalFonts.has(family)) {
    GlobalFonts.registerFromPath(require.resolve(FONT_FILES[fontName]), family);
  }
  return family;
}

/** Returns a CSS font family list of npm fonts only, so that drawings match on every machine. */
export function getFontFamilies(fontName: FontName): string {
  return `${registerFont(fontName)}, ${registerFont('sans')}`;
}
