import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
  /** Hides it from screen readers, when the adjacent text or the control states the progress. */
  decorative?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Use it instead of ActivityIndicator, which ignores `aria-*` props on iOS and Android. */
export function Spinner({ color = 'accentText', size, decorative, style }: SpinnerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden={decorative} style={style}>
      <ActivityIndicator accessibilityLabel={t('loading')} color={colors[color]} size={size} />
    </View>
  );
}
