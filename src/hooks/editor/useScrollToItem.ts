import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/**
 * Keeps the item at `index` fully visible while the keyboard or the content resizes the list, with
 * the shortest scroll. A null `index` leaves the list alone. Returns the two size listeners.
 */
export function useScrollToItem<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  index: number | null,
  /** A change of this value scrolls to the item again. */
  requestKey: unknown,
) {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  useEffect(() => {
    // FlashList measures its items after this render.
    const frameId = requestAnimationFrame(() => {
      const list = listRef.current;
      const layout = index === null ? undefined : list?.getLayout(index);
      if (!list || !layout || viewportHeight === 0) {
        return;
      }
      const itemTop = list.getFirstItemOffset() + layout.y;
      const minOffset = itemTop + layout.height - viewportHeight;
      const currentOffset = list.getAbsoluteLastScrollOffset();
      const offset = Math.min(Math.max(currentOffset, minOffset), itemTop);
      if (offset !== currentOffset) {
        list.scrollToOffset({ offset, animated: false });
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [listRef, index, requestKey, viewportHeight, contentHeight]);

  return {
    onViewportLayout: (event: LayoutChangeEvent) =>
      setViewportHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_width: number, height: number) => setContentHeight(height),
  };
}
