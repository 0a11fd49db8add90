import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';

/** Fills its parent with indigo and translucent circles. The top one crosses the parent's edge. */
export function HeroBackground({ hasTopCircle = true }: { hasTopCircle?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.background]}>
      <View style={[styles.circle, styles.leftCircle]} />
      {hasTopCircle && <View style={[styles.circle, styles.topCircle]} />}
      <View style={[styles.circle, styles.bottomCircle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  background: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: colors.header },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: radius.pill },
  leftCircle: { width: 200, top: 50, left: -90, opacity: 0.2, backgroundColor: colors.accent },
  topCircle: { width: 220, top: -70, right: -50, opacity: 0.06, backgroundColor: colors.onDark },
  bottomCircle: {
    width: 130,
    bottom: -50,
    right: 50,
    opacity: 0.12,
    backgroundColor: colors.highlight,
  },
}));
