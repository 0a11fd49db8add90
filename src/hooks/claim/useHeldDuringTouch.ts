import { useEffect, useRef, useSyncExternalStore } from 'react';
import type { TouchTracker } from './touchTracker';

/**
 * Returns `value`, but keeps the previous one while the user is tapping a line beneath
 * `linePosition`. A touch alone causes no render. In a recycling list, key the caller by line id.
 */
export function useHeldDuringTouch<Value>(
  value: Value,
  touchTracker: TouchTracker,
  linePosition: number,
): Value {
  const previousValue = useRef(value);
  const shownValue = useSyncExternalStore(touchTracker.subscribe, () =>
    touchTracker.isAboveRecentTouch(linePosition) ? previousValue.current : value,
  );
  useEffect(() => {
    previousValue.current = shownValue;
  }, [shownValue]);
  return shownValue;
}
