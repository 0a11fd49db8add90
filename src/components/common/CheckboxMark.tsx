import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';

/** The box of a checkbox. The control around it has the role and the state. */
export function CheckboxMark({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checkedBox]}>
      {checked && <Icon icon={Check} color="onDark" size={16} strokeWidth={3} />}
    </View>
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
    backgroundColor: colors.card,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
