import { useEffect } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../constants/motion';
import { createThemedStyles } from '../../hooks/useTheme';

interface ProgressBarProps {
  value: number;
  max: number;
  /** Read by screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ value, max, label, style }: ProgressBarProps) {
  const styles = useStyles();
  const percent = max > 0 ? Math.round(Math.min(Math.max(value / max, 0), 1) * 100) : 0;
  const animatedPercent = useSharedValue(percent);
  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: ANIMATION_DURATION_MS }));
  }, [animatedPercent, percent]);
  const fillStyle = useAnimatedStyle(
    () => ({ width: `${animatedPercent.get()}%` }),
    [animatedPercent],
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  track: { height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.progress },
}));
