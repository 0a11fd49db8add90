import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../constants/motion';
import { createThemedStyles } from '../../hooks/useTheme';

/** Keeps the smallest non-zero balance visible. */
const MIN_MAGNITUDE = 0.05;

/** A decorative bar from the centre: to the right for a `ratio` up to 1, to the left down to −1. */
export function DivergingBar({ ratio }: { ratio: number }) {
  const styles = useStyles();
  const percent = Math.sign(ratio) * Math.max(Math.abs(ratio), MIN_MAGNITUDE) * 50;
  const animatedPercent = useSharedValue(percent);
  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: ANIMATION_DURATION_MS }));
  }, [animatedPercent, percent]);
  const extentStyle = useAnimatedStyle(
    () => ({
      left: `${50 + Math.min(animatedPercent.get(), 0)}%`,
      width: `${Math.abs(animatedPercent.get())}%`,
    }),
    [animatedPercent],
  );

  return (
    <View style={styles.track}>
      <View style={styles.axis} />
      <Animated.View style={[styles.bar, ratio < 0 && styles.negativeBar, extentStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 22, alignItems: 'center', justifyContent: 'center' },
  axis: { width: 1, height: '100%', backgroundColor: colors.border },
  bar: { position: 'absolute', height: 12, borderRadius: 4, backgroundColor: colors.positiveBar },
  negativeBar: { backgroundColor: colors.negativeBar },
}));
