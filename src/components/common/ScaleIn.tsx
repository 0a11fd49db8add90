import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../constants/motion';

interface ScaleInProps extends ViewProps {
  initialScale?: number;
}

/** Fades and scales its children in when it mounts. */
export function ScaleIn({ initialScale = 0.4, style, ...viewProps }: ScaleInProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(
    () => ({
      opacity: progress.get(),
      transform: [{ scale: initialScale + (1 - initialScale) * progress.get() }],
    }),
    [progress, initialScale],
  );
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
