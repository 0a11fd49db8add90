import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const SLOT_SIZE = 30;

/** An empty avatar on a line that nobody has, which opens the choice of people. */
export function ShareSlotButton({ label, onPress }: { label: string; onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={styles.slot}>
        <Icon icon={Users} color="accentText" size={15} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: (SLOT_SIZE - MIN_TOUCH_SIZE) / 2,
    marginRight: -spacing.xs,
  },
  slot: {
    width: SLOT_SIZE,
    height: SLOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.pill,
    borderColor: colors.accentBorder,
  },
}));
