import type { ColorName } from '../../constants/colors';

export type ButtonVariant =
  | 'primary'
  | 'accent'
  | 'tint'
  | 'outline'
  | 'surface'
  | 'neutral'
  | 'text'
  | 'destructive'
  | 'destructiveText'
  // For the indigo header and other dark backgrounds.
  | 'highlight'
  | 'translucent'
  | 'textOnDark';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

export const BUTTON_VARIANTS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onDark', background: 'primary' },
  accent: { foreground: 'onDark', background: 'accent' },
  tint: { foreground: 'accentText', background: 'accentTint' },
  outline: { foreground: 'primaryText', background: 'card' },
  surface: { foreground: 'text', background: 'card' },
  neutral: { foreground: 'text', background: 'muted' },
  text: { foreground: 'accentText' },
  destructive: { foreground: 'onDark', background: 'negativeSolid' },
  destructiveText: { foreground: 'negative' },
  highlight: { foreground: 'onHighlight', background: 'highlight' },
  translucent: { foreground: 'onDark', background: 'translucent' },
  textOnDark: { foreground: 'onDark' },
};
