import { useWindowDimensions } from 'react-native';
import { MAX_BODY_FONT_SCALE } from '../constants/typography';

/** Returns the factor by which body text is scaled, for widths that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_BODY_FONT_SCALE);
}
