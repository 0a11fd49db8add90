import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { GrayImage } from '../../functions/src/receipts/pages/grayImage';
import { coversText, MONOSPACED_FAMILIES } from './fontFamilies';
import { drawBoolean, drawElement, drawInteger, drawNumber } from './random';
import { splitClusters, type TrainingScript } from './trainingScripts';

/** One pixel for each dot of the printer, and the box around the text's ink. */
export interface PrintedText {
  image: GrayImage;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** A random printer font. Lengths are in dots. */
interface Typeface {
  size: number;
  letterFont: string;
  asciiFont: string;
  widthScale: number;
  letterSpacing: number;
  /** Set if each narrow character is squeezed into a cell of this width. */
  cellWidth?: number;
  /** Printers shrink a capital to make room for its accent. */
  maxCapitalAscent: number;
}

/** In dots. */
const MARGIN = 10;
const ASCII_PATTERN = /[ -~]/g;
const measuringContext = createCanvas(1, 1).getContext('2d');

function drawTypeface(text: string, script: TrainingScript): Typeface | undefined {
  const letters = text.replace(ASCII_PATTERN, '');
  const family = drawElement(script.fontFamilies.filter(name => coversText(name, letters)));
  if (!family) {
    return undefined;
  }
  const hasOwnAscii = /[\p{sc=Latin}\p{sc=Greek}]/u.test(letters) || drawBoolean(0.6);
  const asciiFamily =
    hasOwnAscii && coversText(family, text) ? family : drawElement(MONOSPACED_FAMILIES);
  const size = drawBoolean(0.5) ? 24 : drawInteger(18, 34);
  const style = `${drawBoolean(0.15) ? 'bold ' : ''}${size}px`;
  const isCondensed = drawBoolean(script.isFullWidth ? 0.15 : 0.6);
  return {
    size,
    letterFont: `${style} "${family}"`,
    asciiFont: `${style} "${asciiFamily}"`,
    widthScale: isCondensed ? drawNumber(0.68, 1) : 1,
    letterSpacing: size * (drawBoolean(0.8) ? drawNumber(-0.03, 0.05) : drawNumber(0, 0.25)),
    cellWidth: drawBoolean(0.25) ? size * drawNumber(0.48, 0.62) : undefined,
    maxCapitalAscent: size * (drawBoolean(0.45) ? drawNumber(0.72, 0.85) : 2),
  };
}

function layOutText(text: string, typeface: Typeface) {
  let right = 0;
  // In proportional type, the Thai vowel ำ moves the tone mark before it.
  const clusters = typeface.cellWidth ? splitClusters(text) : text.match(/\P{M}\p{M}*ำ?/gu)!;
  const glyphs = clusters.map(cluster => {
    const font = cluster.match(ASCII_PATTERN) ? typeface.asciiFont : typeface.letterFont;
    if (measuringContext.font !== font) {
      measuringContext.font = font;
    }
    const metrics = measuringContext.measureText(cluster);
    const width = cluster === ' ' ? Math.max(metrics.width, 0.3 * typeface.size) : metrics.width;
    const advance = width < 0.8 * typeface.size ? (typeface.cellWidth ?? width) : width;
    const scaleX = Math.min(advance / width, 1.2);
    const scaleY = /\p{Lu}/u.test(cluster)
      ? Math.min(typeface.maxCapitalAscent / metrics.actualBoundingBoxAscent, 1)
      : 1;
    const x = Math.round(right + ((advance - width * scaleX) / 2) * typeface.widthScale);
    right += advance * typeface.widthScale + typeface.letterSpacing;
    return {
      cluster,
      font,
      x,
      scaleX: scaleX * typeface.widthScale,
      scaleY,
    };
  });
  return { glyphs, width: Math.ceil(right) };
}

function paintGlyphs(
  context: SKRSContext2D,
  { glyphs }: ReturnType<typeof layOutText>,
  left: number,
  baseline: number,
): void {
  for (const { cluster, font, x, scaleX, scaleY } of glyphs) {
    if (context.font !== font) {
      context.font = font;
    }
    context.setTransform(scaleX, 0, 0, scaleY, left + x, baseline);
    context.fillText(cluster, 0, 0);
  }
}

function findInkBox({ pixels, width }: GrayImage) {
  const box = { left: Infinity, right: 0, top: Infinity, bottom: 0 };
  for (let index = 0; index < pixels.length; index++) {
    if (pixels[index]! < 160) {
      box.left = Math.min(box.left, index % width);
      box.right = Math.max(box.right, (index % width) + 1);
      box.top = Math.min(box.top, Math.floor(index / width));
      box.bottom = Math.floor(index / width) + 1;
    }
  }
  return box;
}

/** Repeats the text a row higher or lower, as the neighboring row that a crop cuts through. */
function addNeighborRow({ image, top, bottom }: PrintedText, direction: number): GrayImage {
  const rowPitch = Math.round((bottom - top) * drawNumber(1.03, 1.25));
  const offset = direction * rowPitch * image.width + drawInteger(-40, 40);
  const pixels = image.pixels.map((level, index) =>
    Math.min(level, image.pixels[index + offset] ?? 255),
  );
  pixels.set(image.pixels.subarray(top * image.width, bottom * image.width), top * image.width);
  return { ...image, pixels };
}

/** Prints `text` as a random till would. Returns undefined if no font has its characters. */
export function printText(text: string, script: TrainingScript): PrintedText | undefined {
  const typeface = drawTypeface(text, script);
  if (!typeface) {
    return undefined;
  }
  const { size } = typeface;
  const layout = layOutText(text, typeface);
  const [width, height] = [layout.width + 2 * MARGIN, Math.round(1.9 * size)];
  const context = createCanvas(width, height).getContext('2d');
  const baseline = Math.round(1.3 * size);
  paintGlyphs(context, layout, MARGIN, baseline);
  // A printer's bold type strikes each dot twice.
  if (drawBoolean(0.15)) {
    paintGlyphs(context, layout, MARGIN + 1, baseline);
  }
  const { data } = context.getImageData(0, 0, width, height);
  const threshold = drawBoolean(0.6) ? drawNumber(60, 130) : undefined;
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const coverage = data[4 * index + 3]!;
    pixels[index] = threshold ? 255 * Number(coverage < threshold) : 255 - coverage;
  }
  const image = { pixels, width, height };
  const printedText: PrintedText = { image, ...findInkBox(image) };
  if (printedText.bottom - printedText.top < 0.4 * size) {
    return undefined;
  }
  for (const direction of [-1, 1].filter(() => drawBoolean(0.2))) {
    printedText.image = addNeighborRow(printedText, direction);
  }
  return printedText;
}
