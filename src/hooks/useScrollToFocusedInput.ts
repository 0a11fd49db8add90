import { useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';

/** Leaves room for the error message beneath the input. */
const INPUT_CLEARANCE = 40;

/**
 * Returns ScrollView props that keep its focused input visible when the keyboard shrinks it.
 * Android's ScrollView does this natively; UIScrollView does not.
 */
export function useScrollToFocusedInput() {
  const ref = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const containsFocus = useRef(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !containsFocus.current) {
        return;
      }
      ref.current
        ?.getNativeScrollRef()
        ?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
          input.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
            const overflow = inputY + inputHeight + INPUT_CLEARANCE - (viewportY + viewportHeight);
            if (overflow > 0) {
              ref.current?.scrollTo({ y: scrollOffset.current + overflow });
            }
          });
        });
    });
    return () => subscription.remove();
  }, []);

  const scrollProps: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onScroll: event => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
    onFocus: () => {
      containsFocus.current = true;
    },
    onBlur: () => {
      containsFocus.current = false;
    },
  };
  return { ref, ...scrollProps };
}
