import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import {
  MAX_BODY_FONT_SCALE,
  MAX_FONT_SCALES,
  type TextVariant,
  typography,
} from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives all digits one width, for amounts in a column. */
  tabular?: boolean;
  strikethrough?: boolean;
  'aria-live'?: 'polite';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  strikethrough,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_BODY_FONT_SCALE}
      // Unlike View, Text does not pass `aria-live` on to Android.
      accessibilityLiveRegion={textProps['aria-live']}
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color] },
        align && styles[align],
        tabular && styles.tabular,
        strikethrough && styles.strikethrough,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
  strikethrough: { textDecorationLine: 'line-through' },
});
