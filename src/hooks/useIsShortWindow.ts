import { useWindowDimensions } from 'react-native';

const DEFAULT_MIN_HEIGHT = 700;

/** True on a small phone and with large text. `minHeight` is what the layout needs at 100% text. */
export function useIsShortWindow(minHeight = DEFAULT_MIN_HEIGHT): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < minHeight;
}
