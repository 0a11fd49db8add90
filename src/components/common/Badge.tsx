import { type StyleProp, View, type ViewStyle } from 'react-native';
import { type Tone, TONES } from '../../constants/colors';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'attention', icon, style }: BadgeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} color={foreground} size={13} />}
      <AppText variant="caption" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles.countBadge]}>
      <AppText variant="caption" color="onDark" tabular>
        {count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  countBadge: { backgroundColor: colors.attentionSolid },
}));
