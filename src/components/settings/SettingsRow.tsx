import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import type { IconComponent } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { Spinner } from '../common/Spinner';

interface SettingsRowProps extends Pick<
  ListRowProps,
  'role' | 'title' | 'subtitle' | 'value' | 'trailing' | 'onPress'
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
  return (
    <ListRow
      {...rowProps}
      accessible
      disabled={loading}
      titleColor={destructive ? 'negative' : 'text'}
      leading={<IconTile icon={icon} tone={destructive ? 'negative' : 'accent'} size={34} />}
      trailing={loading ? <Spinner /> : trailing}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
