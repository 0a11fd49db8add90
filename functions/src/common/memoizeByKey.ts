/** Runs `compute` once for each key. Results are never evicted, so the keys must be a bounded set. */
export function memoizeByKey<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return key => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      value = compute(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}
