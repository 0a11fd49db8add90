import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

const SWEEP_TIMING = { duration: 1600, easing: Easing.inOut(Easing.quad) };
const GRADIENT_HEIGHT = 60;
const LINE_HEIGHT = 3;

/** A line that moves down and up its parent, which is `distance` high. */
export function SweepLine({ distance }: { distance: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 0.5 : 0);

  useEffect(() => {
    if (!isMotionReduced) {
      progress.set(withRepeat(withTiming(1, SWEEP_TIMING), -1, true));
    }
  }, [isMotionReduced, progress]);
  const sweepStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: progress.get() * distance - GRADIENT_HEIGHT }] }),
    [progress, distance],
  );

  return (
    <View aria-hidden style={styles.area}>
      <Animated.View style={sweepStyle}>
        <Svg width="100%" height={GRADIENT_HEIGHT}>
          <Defs>
            <LinearGradient id="sweep" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.highlight} stopOpacity={0} />
              <Stop offset="1" stopColor={colors.highlight} stopOpacity={0.4} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#sweep)" />
        </Svg>
        <View style={styles.line} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  area: {
    position: 'absolute',
    top: 0,
    bottom: -LINE_HEIGHT,
    left: -spacing.gutter,
    right: -spacing.gutter,
    overflow: 'hidden',
  },
  line: { height: LINE_HEIGHT, backgroundColor: colors.highlight },
}));
