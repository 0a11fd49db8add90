import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../hooks/useTheme';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** Skeleton cards, shown where a list's cards will appear. */
export function LoadingState({ cardCount = 3 }: { cardCount?: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: cardCount }, (_card, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.tile} />
          <View style={styles.bars}>
            <View style={styles.bar} />
            <View style={[styles.bar, styles.shortBar]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  list: { gap: spacing.cardGap },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: 44, height: 44, borderRadius: radius.control, backgroundColor: colors.border },
  bars: { flex: 1, gap: spacing.cardGap },
  bar: { width: '65%', height: 12, borderRadius: radius.pill, backgroundColor: colors.border },
  shortBar: { width: '40%', height: 10, backgroundColor: colors.muted },
}));
