/** Text that is pinned beneath the lines scales less, so that large text leaves room for them. */
export const MAX_PINNED_FONT_SCALE = 1.5;
