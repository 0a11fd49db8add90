import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 780;

/** True on a small phone, and on any phone with large text. */
export function useIsWindowShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_TALL_WINDOW_HEIGHT * fontScale;
}
