import { useWindowDimensions } from 'react-native';

const DEFAULT_MIN_WIDTH = 360;

/** True on a small phone and with large text. `minWidth` is what the layout needs at 100% text. */
export function useIsNarrowWindow(minWidth = DEFAULT_MIN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < minWidth;
}
