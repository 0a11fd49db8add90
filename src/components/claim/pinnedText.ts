/** Text that is pinned around the lines scales less, so that large text leaves room for them. */
export const MAX_PINNED_FONT_SCALE = 1.5;
