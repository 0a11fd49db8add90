import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../constants/motion';
import { createThemedStyles } from '../../hooks/useTheme';

/** Keeps the smallest non-zero balance visible. */
const MIN_MAGNITUDE = 0.05;

interface DivergingBarProps {
  /** From −1, which fills the left half, to 1, which fills the right half. */
  ratio: number;
  /** `inline` stands between two texts. `track` is a thin, full-width bar beneath them. */
  variant: 'inline' | 'track';
}

/** Decorative: the amount beside it carries the meaning. */
export function DivergingBar({ ratio, variant }: DivergingBarProps) {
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
    <View style={styles[variant]}>
      <View style={styles.axis} />
      <Animated.View style={[styles.bar, ratio < 0 && styles.negativeBar, extentStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  inline: { height: 12 },
  track: { height: 6, marginTop: spacing.xs, borderRadius: 4, backgroundColor: colors.muted },
  axis: { width: 1, height: '100%', alignSelf: 'center', backgroundColor: colors.fieldBorder },
  bar: {
    position: 'absolute',
    height: '100%',
    borderRadius: 4,
    backgroundColor: colors.positiveBar,
  },
  negativeBar: { backgroundColor: colors.negativeBar },
}));
