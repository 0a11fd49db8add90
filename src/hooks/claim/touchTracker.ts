import type { Unsubscribe } from '../../types/device';

/** Longer than the pause between the taps of someone who works down a bill. */
export const TOUCH_HOLD_DURATION_MS = 1500;

/** Knows which line was touched last. A line above it that changed height would move it. */
export interface TouchTracker {
  recordTouch(linePosition: number): void;
  isAboveRecentTouch(linePosition: number): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

export function createTouchTracker(): TouchTracker {
  const listeners = new Set<() => void>();
  let touchedPosition: number | null = null;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  function setTouchedPosition(position: number | null): void {
    touchedPosition = position;
    listeners.forEach(listener => listener());
  }

  return {
    recordTouch(linePosition) {
      clearTimeout(releaseTimer);
      releaseTimer = setTimeout(() => setTouchedPosition(null), TOUCH_HOLD_DURATION_MS);
      setTouchedPosition(linePosition);
    },
    isAboveRecentTouch: linePosition => touchedPosition !== null && linePosition < touchedPosition,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
