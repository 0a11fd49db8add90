import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import type { TripLedger } from '../../types/tripLedger';
import { HeroBackground } from '../common/HeroBackground';
import { TripOverview } from './TripOverview';

/** Continues the indigo header at the top of a ScreenList, across the list's padding. */
export function ScrollingTripOverview({ ledger }: { ledger: TripLedger }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.overview}>
      <View style={[styles.overscrollFill, { top: -height, height }]} />
      <HeroBackground hasTopCircle={false} />
      <TripOverview ledger={ledger} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  overview: {
    margin: -spacing.gutter,
    marginBottom: spacing.gutter,
    padding: spacing.xl,
    paddingTop: spacing.xs,
  },
  overscrollFill: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.header },
}));
