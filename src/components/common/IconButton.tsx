import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { MIN_TOUCH_SIZE, radius } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: Exclude<ButtonVariant, 'outline'>;
  /** Overrides the variant's foreground. */
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'text',
  color = BUTTON_VARIANTS[variant].foreground,
  disabled,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const { background } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        background && { backgroundColor: colors[disabled ? 'muted' : background] },
        style,
      ]}
    >
      <Icon icon={icon} color={disabled ? 'textDisabled' : color} size={background ? 20 : 23} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
