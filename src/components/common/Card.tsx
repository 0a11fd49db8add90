import { StyleSheet, View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button. Such a card must contain no other control. */
  onPress?(): void;
  /** Draws the accent outline, without changing the card's size. */
  selected?: boolean;
  /** The colour of a stripe on the left edge. */
  stripeColor?: string;
  /** Use `horizontal` around rows, which have their own vertical padding. */
  padding?: 'all' | 'horizontal' | 'none';
}

export function Card({
  onPress,
  selected,
  stripeColor,
  padding = 'all',
  style,
  children,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    padding !== 'none' && styles[padding],
    stripeColor !== undefined && [styles.stripe, { borderLeftColor: stripeColor }],
    style,
  ];
  const content = (
    <>
      {children}
      {selected && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
    </>
  );

  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View {...viewProps} style={cardStyle}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  all: { padding: spacing.gutter },
  horizontal: { paddingHorizontal: spacing.gutter },
  stripe: { borderLeftWidth: 5 },
  outline: {
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderColor: colors.accentBorder,
    pointerEvents: 'none',
  },
}));
