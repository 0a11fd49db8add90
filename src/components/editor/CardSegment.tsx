import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { Divider } from '../common/Divider';

interface CardSegmentProps {
  isFirst: boolean;
  isLast?: boolean;
  isHighlighted?: boolean;
  children: ReactNode;
}

/** One row of a card whose rows are separate items of a virtualized list. */
export function CardSegment({ isFirst, isLast, isHighlighted, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <View style={isHighlighted && styles.highlight}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  segment: { paddingHorizontal: spacing.gutter, backgroundColor: colors.card },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    boxShadow: `0 4px 4px ${colors.shadow}`,
  },
  highlight: {
    marginVertical: spacing.gutter - spacing.sm,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accentSubtle,
  },
}));
