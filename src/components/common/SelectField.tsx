import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { BUTTON_HEIGHT } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string;
  /** Opens a picker. */
  onPress(): void;
  /** outlined: like a TextField. stacked: the label above the value, no box. row: side by side. */
  variant?: 'outlined' | 'stacked' | 'row';
  leading?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SelectField({
  label,
  value,
  onPress,
  variant = 'outlined',
  leading,
  disabled,
  style,
}: SelectFieldProps) {
  const styles = useStyles();
  const isOutlined = variant === 'outlined';
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles[variant], style]}
    >
      <AppText variant={LABEL_VARIANTS[variant]} color="textSecondary">
        {label}
      </AppText>
      <View style={[styles.valueRow, isOutlined && styles.box]}>
        {leading}
        <AppText
          variant={isOutlined ? 'bodyMedium' : 'bodyStrong'}
          style={[styles.value, isOutlined && styles.boxValue]}
        >
          {value}
        </AppText>
        {!disabled && <Icon icon={ChevronDown} color="textSecondary" size={isOutlined ? 18 : 14} />}
      </View>
    </Touchable>
  );
}

const LABEL_VARIANTS = { outlined: 'secondaryStrong', stacked: 'secondary', row: 'body' } as const;

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  outlined: { gap: 6 },
  stacked: { justifyContent: 'center' },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  valueRow: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  box: {
    minHeight: BUTTON_HEIGHT,
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  value: { flexShrink: 1 },
  boxValue: { flexGrow: 1, fontSize: 16 },
}));
