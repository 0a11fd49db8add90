import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../constants/layout';

interface AmountRowProps extends ViewProps {
  label: ReactNode;
}

/** A label with amounts (`children`) at its end. Amounts that would squeeze it move beneath it. */
export function AmountRow({ label, children, style, ...viewProps }: AmountRowProps) {
  return (
    <View {...viewProps} style={[styles.row, style]}>
      <View style={styles.label}>{label}</View>
      <View style={styles.amounts}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexBasis: '50%' },
  amounts: { maxWidth: '100%', alignItems: 'flex-end' },
});
