import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useReducer, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';

/**
 * Scrolls the item at `index` fully into view, by the shortest distance. While an input in it has
 * focus, the item also stays in view when the keyboard or a banner changes the layout.
 */
export function useScrollToItem<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  index: number | null,
  /** Each change of this value scrolls to the item. Its initial value does not. */
  requestKey: unknown,
) {
  const [initialRequestKey] = useState(requestKey);
  const hasFocus = useRef(false);
  const viewportHeight = useRef(0);
  const [itemHeight, setItemHeight] = useState(0);
  const [layoutCount, incrementLayoutCount] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (requestKey === initialRequestKey && !hasFocus.current) {
      return;
    }
    // FlashList measures its items after this render.
    const frameId = requestAnimationFrame(() => {
      const list = listRef.current;
      const layout = index === null ? undefined : list?.getLayout(index);
      if (!list || !layout || viewportHeight.current === 0) {
        return;
      }
      const itemTop = list.getFirstItemOffset() + layout.y;
      const currentOffset = list.getAbsoluteLastScrollOffset();
      // An item taller than the viewport reverses these bounds. Any offset between them is kept,
      // so the platform's own scroll to the focused input stands.
      const bounds = [itemTop + layout.height - viewportHeight.current, itemTop];
      const offset = Math.min(Math.max(currentOffset, Math.min(...bounds)), Math.max(...bounds));
      if (offset !== currentOffset) {
        list.scrollToOffset({ offset, animated: false });
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [listRef, index, requestKey, initialRequestKey, itemHeight, layoutCount]);

  function followFocusedItem() {
    if (hasFocus.current) {
      incrementLayoutCount();
    }
  }

  return {
    viewportProps: {
      onLayout(event) {
        viewportHeight.current = event.nativeEvent.layout.height;
        followFocusedItem();
      },
    },
    headerProps: { onLayout: followFocusedItem },
    itemProps: {
      onLayout: event => setItemHeight(event.nativeEvent.layout.height),
      onFocus() {
        hasFocus.current = true;
      },
      onBlur() {
        hasFocus.current = false;
      },
    },
  } satisfies Record<string, ViewProps>;
}
