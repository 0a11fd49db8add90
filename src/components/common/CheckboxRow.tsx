import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  checked: boolean;
  onChange(checked: boolean): void;
}

export function CheckboxRow({ checked, onChange, ...rowProps }: CheckboxRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <View style={[styles.box, checked && styles.checkedBox]}>
          {checked && <Icon icon={Check} color="onDark" size={16} strokeWidth={3} />}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.checkboxBorder,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
