import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 700;

/** Calls `loadItems` repeatedly. It must keep its identity between renders. */
export function usePolledList<Item>(loadItems: () => Promise<Item[]>): {
  items: Item[];
  hasFailed: boolean;
} {
  const [result, setResult] = useState({ items: [] as Item[], hasFailed: false });

  useEffect(() => {
    let isActive = true;
    let timer: number | undefined;
    async function pollItems(): Promise<void> {
      const items = await loadItems().catch(() => null);
      if (isActive) {
        setResult({ items: items ?? [], hasFailed: items === null });
        timer = window.setTimeout(pollItems, POLL_INTERVAL_MS);
      }
    }
    pollItems();
    return () => {
      isActive = false;
      window.clearTimeout(timer);
    };
  }, [loadItems]);

  return result;
}
