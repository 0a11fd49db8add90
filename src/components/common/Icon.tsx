import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: screen readers skip it, so the adjacent text or the control carries the meaning. */
export function Icon({ icon: Glyph, color = 'text', size = 20, strokeWidth = 2 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
