/** The header, the tab bar and the toast are dark in both themes. */
const colorsOnDark = {
  onDark: '#FFFFFF',
  onDarkSecondary: '#C7D2FE',
  highlight: '#22D3EE',
  onHighlight: '#1E1B4B',
  translucent: 'rgba(255, 255, 255, 0.14)',
  tabInactive: '#A8B3C5',
  accentGlow: 'rgba(124, 58, 237, 0.45)',
};

export const lightColors = {
  ...colorsOnDark,
  background: '#F0F4FF',
  card: '#FFFFFF',
  muted: '#F1F5F9',
  track: '#E0E5F6',
  thumb: '#FFFFFF',
  border: '#E2E8F0',
  fieldBorder: '#CBD5E1',
  checkboxBorder: '#8793A8',
  header: '#1E1B4B',
  tabBar: '#1E293B',
  toast: '#1E293B',
  scrim: 'rgba(15, 13, 42, 0.55)',
  shadow: 'rgba(30, 27, 75, 0.07)',

  text: '#1E293B',
  textSecondary: '#5B6B82',
  textOnTrack: '#4F5E75',
  textDisabled: '#B4BFCE',
  placeholder: '#6A7789',

  primary: '#312E81',
  primaryText: '#312E81',
  accent: '#7C3AED',
  accentText: '#6D28D9',
  accentTint: '#EDE9FE',
  accentSubtle: '#F5F3FF',
  accentBorder: '#7C3AED',
  info: '#0E7490',
  infoTint: '#E6F2F5',
  progress: '#06B6D4',
  positive: '#15803D',
  positiveTint: '#E8FBEF',
  positiveBorder: '#BBF7D0',
  positiveBar: '#16A34A',
  negative: '#B91C1C',
  negativeTint: '#FEF2F2',
  negativeBorder: '#FECACA',
  negativeBar: '#EF4444',
  negativeSolid: '#B91C1C',
  attention: '#92400E',
  attentionTint: '#FEF3C7',
  attentionSubtle: '#FFFBEB',
  attentionBorder: '#FDE68A',
  attentionSolid: '#B45309',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...colorsOnDark,
  background: '#0E0F1F',
  card: '#1A1C33',
  muted: '#252842',
  track: '#20233D',
  thumb: '#3A3D63',
  border: '#2E3250',
  fieldBorder: '#41466B',
  checkboxBorder: '#6B7398',
  header: '#1E1B4B',
  tabBar: '#1E2238',
  toast: '#363A5E',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.3)',

  text: '#EEF1FA',
  textSecondary: '#A3ADC6',
  textOnTrack: '#A3ADC6',
  textDisabled: '#585E7E',
  placeholder: '#7F88A6',

  primary: '#4F46E5',
  primaryText: '#C7D2FE',
  accent: '#7C3AED',
  accentText: '#C4B5FD',
  accentTint: '#322662',
  accentSubtle: '#252148',
  accentBorder: '#A78BFA',
  info: '#67E8F9',
  infoTint: '#153547',
  progress: '#22D3EE',
  positive: '#4ADE80',
  positiveTint: '#14352A',
  positiveBorder: '#1F5A3D',
  positiveBar: '#22C55E',
  negative: '#FCA5A5',
  negativeTint: '#381A26',
  negativeBorder: '#6B2737',
  negativeBar: '#F87171',
  negativeSolid: '#C62828',
  attention: '#FCD34D',
  attentionTint: '#42321A',
  attentionSubtle: '#2A2318',
  attentionBorder: '#5E4A1C',
  attentionSolid: '#B45309',
};

/** A foreground and its tinted background, for badges and icon tiles. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'muted' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  info: { foreground: 'info', background: 'infoTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  negative: { foreground: 'negative', background: 'negativeTint' },
  attention: { foreground: 'attention', background: 'attentionTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

// prettier-ignore
export const MEMBER_COLORS = [
  '#7C3AED', '#0E7490', '#B45309', '#15803D', '#BE185D', '#2563EB', '#C62828',
  '#5B6B82', '#A21CAF', '#667A0B', '#4338CA', '#85563C', '#0B7A66', '#9F3A56',
] as const;

export function getMemberColor(colorIndex: number): string {
  return MEMBER_COLORS[colorIndex % MEMBER_COLORS.length] ?? MEMBER_COLORS[0];
}
