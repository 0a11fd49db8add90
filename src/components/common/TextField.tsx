import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE } from '../../constants/layout';
import { fonts, MAX_BODY_FONT_SCALE, typography } from '../../constants/typography';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { FieldError } from './FieldError';

export interface TextFieldProps extends TextInputProps {
  /** Always read by screen readers; visible unless `hideLabel`. */
  label: string;
  /** Defaults to true for every variant but `outlined`. */
  hideLabel?: boolean;
  /** outlined: a 52-point box. compact: a 44-point box. plain: no box. */
  variant?: 'outlined' | 'compact' | 'plain';
  error?: string;
  /** Marks only the box. For a narrow field whose row renders the FieldError. */
  hideErrorMessage?: boolean;
  /** Shown beneath the error message. */
  errorActions?: readonly ButtonAction[];
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Styles the label, the box and the error together. `style` styles the text. */
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  variant = 'outlined',
  hideLabel = variant !== 'outlined',
  error,
  hideErrorMessage,
  errorActions,
  hint,
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasBox = variant === 'outlined' || variant === 'compact';

  return (
    <View style={[styles.container, containerStyle]}>
      {!hideLabel && (
        <AppText aria-hidden variant="secondaryStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.row,
          hasBox && styles.box,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {!!leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_BODY_FONT_SCALE}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accentBorder}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, styles[variant], inputProps.value === '' && styles.empty, style]}
        />
        {trailing}
      </View>
      {!hideErrorMessage && <FieldError message={error} actions={errorActions} />}
      {!error && !!hint && (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  container: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  box: {
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accentBorder },
  invalid: { borderColor: colors.negative },
  leading: { paddingLeft: spacing.md },
  // No `lineHeight`: it pushes the text of a single-line input off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    fontFamily: fonts.semiBold,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  outlined: {
    minHeight: BUTTON_HEIGHT - 2,
    paddingHorizontal: spacing.gutter,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
  compact: { paddingHorizontal: spacing.md },
  plain: { paddingHorizontal: 0 },
  // A placeholder in the value's weight looks like a value.
  empty: { fontFamily: fonts.regular },
}));
