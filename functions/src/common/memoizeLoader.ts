/** Runs `load` on the first call and shares its result. A rejection is not kept. */
export function memoizeLoader<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | null = null;
  return () => {
    result ??= load().catch(error => {
      result = null;
      throw error;
    });
    return result;
  };
}
