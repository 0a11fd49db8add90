export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
  /** From the screen's edge to a card, and from a card's edge to its content. */
  gutter: 14,
  /** Between cards. */
  cardGap: 10,
} as const;

export const radius = {
  control: 12,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;

/** How far the tab bar's centre button rises above the bar. */
export const TAB_BUTTON_OVERHANG = 20;
