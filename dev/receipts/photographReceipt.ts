import sharp from 'sharp';

/** How a camera degrades a flat receipt. Strengths run from 0 (none) to 1 (severe). */
export interface Degradation {
  /** Clockwise, in degrees. */
  rotation?: number;
  /** Perspective, curl and a crease. */
  warp?: number;
  shadow?: number;
  fade?: number;
  /** Lays the receipt on a table, filling this share of the frame's height. */
  frameShare?: number;
}

export const DEGRADATIONS = {
  turned: { rotation: 103 },
  warped: { warp: 1 },
  shadowed: { shadow: 1 },
  faded: { fade: 1 },
  onTable: { rotation: -7, warp: 0.5, shadow: 0.5, frameShare: 0.7 },
} satisfies Record<string, Degradation>;

interface Size {
  width: number;
  height: number;
}

const CHANNEL_COUNT = 3;
const MAX_LONG_EDGE = 2000;
const WOOD_COLOR = [146, 104, 68];

/** Returns the frame around the rotated paper, in paper pixels. */
function measureFrame(paper: Size, { rotation = 0, warp = 0, frameShare }: Degradation): Size {
  const sine = Math.abs(Math.sin((rotation * Math.PI) / 180));
  const cosine = Math.abs(Math.cos((rotation * Math.PI) / 180));
  const width = (paper.width * cosine + paper.height * sine) * (1 + 0.16 * warp);
  const height = (paper.width * sine + paper.height * cosine) * (1 + 0.16 * warp);
  return frameShare
    ? { width: Math.max(width, 0.75 * height) / frameShare, height: height / frameShare }
    : { width, height };
}

/** Returns the point of the flat paper that appears at an offset from the warped paper's center. */
function unwarpPoint(offsetX: number, offsetY: number, paper: Size, warp: number) {
  const depth = 1 - (0.16 * warp * offsetY) / paper.height;
  const x = offsetX * depth;
  const y = offsetY * depth;
  const curl = 0.016 * Math.sin((4.5 * x) / paper.width + (3 * y) / paper.height);
  const crease = 0.05 * Math.abs(x / paper.width - 0.15) * Math.cos((5 * y) / paper.height);
  return { x: x + paper.width / 2, y: y + warp * paper.width * (curl + crease) + paper.height / 2 };
}

/** Returns the brightness at a position given in shares of the frame: a gradient and a shadow. */
function computeLight(shareX: number, shareY: number, shadow: number): number {
  const edgeDistance = shareY - 0.75 + 0.5 * shareX + 0.04 * Math.sin(9 * shareX);
  return 1 - shadow * (0.15 * shareX + 0.45 / (1 + Math.exp(-60 * edgeDistance)));
}

function computeWoodGrain(x: number, y: number): number {
  const ring = x + 26 * Math.sin(y / 310 + x / 170);
  return 1 + 0.05 * Math.sin(ring / 31) + 0.03 * Math.sin(ring / 7.3) + 0.02 * Math.sin(ring / 2.1);
}

/** A hash of the position, from -0.5 to 0.5, so that the same input gives the same photo. */
function computeNoise(x: number, y: number): number {
  return (Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43758.5453) % 1) - 0.5;
}

/** Returns a JPEG of `image` as a phone would photograph it. */
export async function photographReceipt(
  image: Uint8Array,
  degradation: Degradation,
): Promise<Buffer> {
  const { rotation = 0, warp = 0, shadow = 0, fade = 0, frameShare } = degradation;
  const original = await sharp(image).metadata();
  const originalFrame = measureFrame(original, degradation);
  const scale = Math.min(1, MAX_LONG_EDGE / Math.max(originalFrame.width, originalFrame.height));
  const { data: paperPixels, info: paper } = await sharp(image)
    .resize(Math.floor(original.width * scale))
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });

  function samplePaper(x: number, y: number, channel: number): number {
    const index = (Math.floor(y) * paper.width + Math.floor(x)) * CHANNEL_COUNT + channel;
    const interpolateRow = (start: number) =>
      paperPixels[start]! * (1 - (x % 1)) + paperPixels[start + CHANNEL_COUNT]! * (x % 1);
    const level =
      interpolateRow(index) * (1 - (y % 1)) +
      interpolateRow(index + paper.width * CHANNEL_COUNT) * (y % 1);
    // A worn print head fades the ink in vertical stripes.
    return level + (250 - level) * fade * (0.68 + 0.1 * Math.sin(x / 23));
  }

  const frame = measureFrame(paper, degradation);
  const [width, height] = [Math.floor(frame.width), Math.floor(frame.height)];
  const [sine, cosine] = [
    Math.sin((rotation * Math.PI) / 180),
    Math.cos((rotation * Math.PI) / 180),
  ];
  const pixels = new Uint8ClampedArray(width * height * CHANNEL_COUNT);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const offsetX = column - width / 2;
      const offsetY = row - height / 2;
      const { x, y } = unwarpPoint(
        offsetX * cosine + offsetY * sine,
        offsetY * cosine - offsetX * sine,
        paper,
        warp,
      );
      const isOnPaper = x >= 0 && y >= 0 && x < paper.width - 1 && y < paper.height - 1;
      const grain = isOnPaper ? 1 : computeWoodGrain(column, row);
      const light = computeLight(column / width, row / height, shadow);
      const noise = 8 * computeNoise(column, row);
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const background = frameShare ? WOOD_COLOR[channel]! * grain : 235;
        const level = isOnPaper ? samplePaper(x, y, channel) : background;
        pixels[(row * width + column) * CHANNEL_COUNT + channel] = level * light + noise;
      }
    }
  }
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } })
    .jpeg({ quality: 80 })
    .toBuffer();
}
