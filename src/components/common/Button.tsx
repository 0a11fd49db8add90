import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { BUTTON_HEIGHT } from '../../constants/layout';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

/** A button described as data, for components that lay out their own buttons. */
export interface ButtonAction {
  label: string;
  onPress(): void;
  icon?: IconComponent;
  loading?: boolean;
  disabled?: boolean;
}

interface ButtonProps
  extends ButtonAction, Omit<TouchableProps, 'children' | 'disabled' | 'onPress'> {
  variant?: ButtonVariant;
  /** 52 or 44 points high. */
  size?: 'large' | 'small';
  trailingIcon?: IconComponent;
  /** Overrides the variant's foreground. */
  color?: ColorName;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  color = BUTTON_VARIANTS[variant].foreground,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background } = BUTTON_VARIANTS[variant];
  const iconSize = size === 'large' ? 18 : 16;

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.unfilled,
        variant === 'outline' && styles.outline,
        disabled && styles.disabled,
        style,
      ]}
    >
      {/* The label stays in the layout while loading, so the button keeps its width. */}
      <View collapsable={false} style={[styles.content, loading && styles.invisible]}>
        {icon && <Icon icon={icon} color={color} size={iconSize} />}
        <AppText
          variant={size === 'large' ? 'button' : 'label'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={iconSize} />}
      </View>
      {loading && (
        <Spinner decorative color={color} style={[StyleSheet.absoluteFill, styles.content]} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  button: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  large: { minHeight: BUTTON_HEIGHT, paddingHorizontal: spacing.xl },
  small: { paddingHorizontal: spacing.gutter },
  unfilled: { paddingHorizontal: spacing.xs },
  outline: { borderWidth: 1, borderColor: colors.primaryText },
  disabled: { opacity: 0.4 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  invisible: { opacity: 0 },
  label: { flexShrink: 1 },
}));
