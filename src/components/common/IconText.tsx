import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { type TextVariant, typography } from '../../constants/typography';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface IconTextProps {
  icon: IconComponent;
  text: string;
  variant?: TextVariant;
  color?: ColorName;
  iconColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function IconText({
  icon,
  text,
  variant = 'secondary',
  color = 'textSecondary',
  iconColor = color,
  style,
}: IconTextProps) {
  const { fontSize } = typography[variant];
  return (
    <View style={[styles.row, { gap: fontSize / 2 }, style]}>
      <Icon icon={icon} color={iconColor} size={fontSize + 2} />
      <AppText variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
});
