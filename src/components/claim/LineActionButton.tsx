import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Icon, type IconComponent } from '../common/Icon';
import { Touchable, type TouchableProps } from '../common/Touchable';

interface LineActionButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon: IconComponent;
}

/** A text button that is narrow enough to stand between a line's avatars and its stepper. */
export function LineActionButton({ label, icon, ...touchableProps }: LineActionButtonProps) {
  const color = touchableProps.disabled ? 'textDisabled' : 'accentText';
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.button}>
      <Icon icon={icon} color={color} size={14} />
      <AppText variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
  label: { flexShrink: 1 },
});
