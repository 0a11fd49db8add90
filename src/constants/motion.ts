/** Reanimated's `withTiming` skips the animation when the system asks for reduced motion. */
export const ANIMATION_DURATION_MS = 180;
