import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../constants/motion';
import {
  clampTransform,
  MAX_SCALE,
  type Point,
  scaleTransform,
  type ZoomLayout,
} from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, pan and double tap. Attach `gesture` to the frame and `contentStyle` to its content. */
export function useZoom(layout: ZoomLayout) {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const animateScale = (factor: number, focus: Point) => {
    'worklet';
    const target = { ...scaleTransform(transform.get(), factor, focus, layout) };
    transform.set(withTiming(target, { duration: ANIMATION_DURATION_MS }));
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      transform.set(scaleTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, layout));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, layout));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    // Without a limit, two quick swipes count as a double tap.
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      animateScale(transform.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE, { x, y });
    },
  });

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  }, [transform]);

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    contentStyle,
    scaleFromCenter: (factor: number) =>
      animateScale(factor, { x: layout.frameSize.width / 2, y: layout.frameSize.height / 2 }),
  };
}
