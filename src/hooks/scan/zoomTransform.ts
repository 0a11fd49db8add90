import type { Size } from './useFittedSize';

export const MAX_SCALE = 6;

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the content's centre from the frame's centre. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomLayout {
  frameSize: Size;
  /** At scale 1. */
  contentSize: Size;
}

function clampOffset(offset: number, contentLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = Math.max(contentLength - frameLength, 0) / 2;
  return maxOffset === 0 ? 0 : Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Keeps the content centred where it is smaller than the frame, and over it where it is larger. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  { frameSize, contentSize }: ZoomLayout,
): ZoomTransform {
  'worklet';
  return {
    scale,
    x: clampOffset(x, contentSize.width * scale, frameSize.width),
    y: clampOffset(y, contentSize.height * scale, frameSize.height),
  };
}

/** Scales by `factor` and keeps the content at `focus`, a point in the frame, where it is. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focus: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  const focusX = focus.x - layout.frameSize.width / 2;
  const focusY = focus.y - layout.frameSize.height / 2;
  const x = focusX + (transform.x - focusX) * appliedFactor;
  const y = focusY + (transform.y - focusY) * appliedFactor;
  return clampTransform({ scale, x, y }, layout);
}
