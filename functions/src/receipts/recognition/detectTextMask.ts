import { resizeImage, type GrayImage } from '../pages/grayImage';
import type { RecognitionModels } from './recognitionModels';

/** A connected component of the detector's mask: the core of one run of text. */
export interface MaskComponent {
  /** The centers of its mask pixels, in image coordinates. */
  xs: number[];
  ys: number[];
  /** The edge of one mask pixel, in image pixels. */
  pixelSize: number;
}

const INPUT_STRIDE = 32;
const PIXEL_THRESHOLD = 0.3;
const COMPONENT_THRESHOLD = 0.5;
const MIN_PIXEL_COUNT = 8;

function roundToStride(length: number): number {
  return Math.max(1, Math.round(length / INPUT_STRIDE)) * INPUT_STRIDE;
}

/** Flood-fills from `seedIndex`, marking `isVisited`, and returns the indexes reached. */
function fillComponent(
  mask: Float32Array,
  width: number,
  seedIndex: number,
  isVisited: Uint8Array,
): number[] {
  const indexes: number[] = [];
  const visitPixel = (index: number) => {
    if (index >= 0 && index < mask.length && !isVisited[index] && mask[index]! > PIXEL_THRESHOLD) {
      isVisited[index] = 1;
      indexes.push(index);
    }
  };
  visitPixel(seedIndex);
  for (const index of indexes) {
    visitPixel(index - width);
    visitPixel(index + width);
    if (index % width > 0) {
      visitPixel(index - 1);
    }
    if (index % width < width - 1) {
      visitPixel(index + 1);
    }
  }
  return indexes;
}

/** Runs the text detector on `image` resized by `scale`. */
export async function detectTextMask(
  models: RecognitionModels,
  image: GrayImage,
  scale: number,
): Promise<MaskComponent[]> {
  const width = roundToStride(image.width * scale);
  const height = roundToStride(image.height * scale);
  const mask = await models.runDetector(await resizeImage(image, width, height));
  const isVisited = new Uint8Array(mask.length);
  const components: MaskComponent[] = [];
  for (let seedIndex = 0; seedIndex < mask.length; seedIndex++) {
    if (mask[seedIndex]! <= PIXEL_THRESHOLD || isVisited[seedIndex]) {
      continue;
    }
    const indexes = fillComponent(mask, width, seedIndex, isVisited);
    const meanProbability = indexes.reduce((sum, index) => sum + mask[index]!, 0) / indexes.length;
    if (indexes.length >= MIN_PIXEL_COUNT && meanProbability >= COMPONENT_THRESHOLD) {
      components.push({
        xs: indexes.map(index => (((index % width) + 0.5) * image.width) / width),
        ys: indexes.map(index => ((Math.floor(index / width) + 0.5) * image.height) / height),
        pixelSize: image.width / width,
      });
    }
  }
  return components;
}
