/** One way to crop a run of text for the recognizer. */
export interface StripView {
  heightFactor: number;
  /** Scales the width. */
  stretch: number;
}

/** Has room for the marks above and below the letters. */
export const TALL_VIEW: StripView = { heightFactor: 1.2, stretch: 1.2 };

// Each of these gives the type of its name the usual proportions.
export const DOUBLE_WIDTH_VIEW: StripView = { heightFactor: 1.1, stretch: 0.6 };
export const CONDENSED_VIEW: StripView = { heightFactor: 1, stretch: 1.4 };
export const HALF_WIDTH_VIEW: StripView = { heightFactor: 1, stretch: 1.8 };
