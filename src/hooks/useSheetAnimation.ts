import { useEffect } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../constants/motion';

const TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const CLOSING_DRAG_DISTANCE = 90;
/** In points per second. */
const CLOSING_DRAG_VELOCITY = 900;

/** Slides a sheet in and out with `visible`, and calls `onClose` when it is dragged down. */
export function useSheetAnimation(visible: boolean, onClose: () => void) {
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(visible ? 1 : 0, TIMING));
  }, [progress, visible]);

  const dragGesture = usePanGesture({
    runOnJS: true,
    onUpdate: event => dragOffset.set(Math.max(event.translationY, 0)),
    onDeactivate: event => {
      if (event.translationY > CLOSING_DRAG_DISTANCE || event.velocityY > CLOSING_DRAG_VELOCITY) {
        onClose();
      }
      // Always reset: the owner may keep the sheet open, for example to ask about unsaved text.
      dragOffset.set(withTiming(0, TIMING));
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }), [progress]);
  const panelStyle = useAnimatedStyle(
    () => ({
      transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
    }),
    [progress, panelHeight, dragOffset],
  );
  const onPanelLayout = (event: LayoutChangeEvent) =>
    panelHeight.set(event.nativeEvent.layout.height);

  return { scrimStyle, panelStyle, onPanelLayout, dragGesture };
}
