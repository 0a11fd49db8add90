import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../constants/layout';
import { useFontScale } from '../../hooks/useFontScale';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { BUTTON_VARIANTS, type ButtonVariant } from '../common/buttonVariants';
import { Icon, type IconComponent } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const MIN_WIDTH = 64;

interface TileButtonProps {
  icon: IconComponent;
  label: string;
  variant: ButtonVariant;
  disabled?: boolean;
  onPress(): void;
}

/** An icon above a label. The tiles of a `<Row wrap>` share its width equally. */
export function TileButton({ icon, label, variant, disabled, onPress }: TileButtonProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const { foreground, background } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.tile,
        { flexBasis: MIN_WIDTH * fontScale },
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={foreground} size={22} />
      <AppText variant="caption" color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
  },
  disabled: { opacity: 0.4 },
});
