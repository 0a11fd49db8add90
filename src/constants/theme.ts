import { type Colors, darkColors, lightColors } from './colors';
import { radius, spacing } from './layout';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  spacing: typeof spacing;
  radius: typeof radius;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors, spacing, radius };
export const darkTheme: Theme = { isDark: true, colors: darkColors, spacing, radius };
