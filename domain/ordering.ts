/** Compares by code unit. `localeCompare` would order ids differently from phone to phone. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

interface Timestamped {
  id: string;
  at: number;
}

/** Orders oldest first, and by id at equal times. */
export function compareByTime(left: Timestamped, right: Timestamped): number {
  return left.at - right.at || compareStrings(left.id, right.id);
}
