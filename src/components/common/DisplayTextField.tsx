import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { TextField, type TextFieldProps } from './TextField';

/** Longer text is scaled down, so that it fits a card on a 320-point screen. */
const MAX_FULL_SIZE_LENGTH = 8;
const MIN_FONT_SIZE = 20;

/** A large, centred input that is as wide as its text, with `trailing` beside it. */
export function DisplayTextField({
  error,
  errorActions,
  hint,
  trailing,
  containerStyle,
  style,
  ...fieldProps
}: Omit<TextFieldProps, 'variant'>) {
  const text = fieldProps.value || fieldProps.placeholder || '';
  const { fontFamily, fontSize, letterSpacing } = typography.balance;
  const scale = Math.min(MAX_FULL_SIZE_LENGTH / text.length, 1);
  const textStyle = {
    fontFamily,
    letterSpacing,
    fontSize: Math.max(fontSize * scale, MIN_FONT_SIZE),
  };

  return (
    <View style={[styles.container, containerStyle]}>
      <View style={styles.row}>
        <View style={styles.inputFrame}>
          {/* Invisible: it gives the input its width. */}
          <AppText
            aria-hidden
            variant="balance"
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.sizer, textStyle]}
          >
            {text}
          </AppText>
          <TextField
            {...fieldProps}
            variant="plain"
            error={error}
            hideErrorMessage
            allowFontScaling={false}
            containerStyle={[StyleSheet.absoluteFill, styles.field]}
            style={[styles.input, textStyle, style]}
          />
        </View>
        {trailing}
      </View>
      <FieldError message={error} actions={errorActions} />
      {!error && !!hint && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 2 },
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  inputFrame: { minWidth: 72, maxWidth: '100%' },
  sizer: { opacity: 0, paddingHorizontal: spacing.cardGap, paddingVertical: spacing.xs },
  field: { justifyContent: 'center' },
  input: { textAlign: 'center' },
});
