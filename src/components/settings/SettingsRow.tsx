import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import type { IconComponent } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface SettingsRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'value' | 'trailing' | 'onPress'
> {
  icon: IconComponent;
  destructive?: boolean;
  loading?: boolean;
}

export function SettingsRow({
  icon,
  destructive,
  loading,
  trailing,
  ...rowProps
}: SettingsRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      accessible
      aria-busy={loading}
      disabled={loading}
      titleColor={destructive ? 'negative' : 'text'}
      leading={<IconTile icon={icon} tone={destructive ? 'negative' : 'accent'} size={34} />}
      trailing={loading ? <ActivityIndicator aria-hidden color={colors.accentText} /> : trailing}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
