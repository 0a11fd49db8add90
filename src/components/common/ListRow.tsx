import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps extends Omit<ViewProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Replaces `value` for a figure that must stay in its column beside a long title. */
  amount?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. Pass null for none. */
  trailing?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  amount,
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textSecondary" size={18} />,
  disabled,
  style,
  ...viewProps
}: ListRowProps) {
  const rowStyle = [styles.row, disabled && styles.disabled, style];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={[styles.shrinkable, !!amount && styles.titlesBesideAmount]}>
          <AppText variant="bodyStrong" color={titleColor}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {!!value && (
          <AppText color="textSecondary" style={styles.shrinkable}>
            {value}
          </AppText>
        )}
        {!!amount && (
          <AppText color="textSecondary" tabular style={styles.amount}>
            {amount}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} disabled={disabled} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View {...viewProps} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: 0.5 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
  titlesBesideAmount: { flexGrow: 1, flexBasis: '55%' },
  amount: { flexShrink: 1, marginLeft: 'auto' },
});
