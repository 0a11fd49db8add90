import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../constants/layout';

interface RowProps extends ViewProps {
  gap?: number;
  justify?: ViewStyle['justifyContent'];
  /**
   * Moves children that do not fit to the next line, as large text requires. Limit a growing child
   * with `maxWidth`: with `flexShrink`, Yoga can set its flex basis to 0, and the row never wraps.
   */
  wrap?: boolean;
}

export function Row({ gap = spacing.sm, justify, wrap, style, ...viewProps }: RowProps) {
  return (
    <View
      {...viewProps}
      style={[styles.row, wrap && styles.wrap, { gap, justifyContent: justify }, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
