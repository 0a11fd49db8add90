import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, spacing } from '../../constants/layout';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconComponent } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Row } from './Row';
import { Touchable } from './Touchable';

const BANNER_TONES = {
  error: { icon: TriangleAlert, color: 'negative', fill: 'negativeTint', border: 'negativeBorder' },
  attention: {
    icon: CircleAlert,
    color: 'attention',
    fill: 'attentionSubtle',
    border: 'attentionBorder',
  },
  info: { icon: Info, color: 'accentText', fill: 'accentTint', border: 'accentTint' },
  success: { icon: CircleCheck, color: 'positive', fill: 'positiveTint', border: 'positiveBorder' },
} as const;

interface BannerProps {
  tone: keyof typeof BANNER_TONES;
  title: string;
  message?: string;
  icon?: IconComponent;
  /** Buttons beneath the text. Not for a banner that has `onPress`. */
  actions?: readonly ButtonAction[];
  /** Makes the whole banner one button, with a chevron. */
  onPress?(): void;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  title,
  message,
  icon = BANNER_TONES[tone].icon,
  actions = [],
  onPress,
  trailing,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  useIosAnnouncement(tone === 'error' ? title : undefined);
  const { color, fill, border } = BANNER_TONES[tone];
  const bannerStyle = [
    styles.banner,
    { backgroundColor: colors[fill], borderColor: colors[border] },
    style,
  ];
  const content = (
    <>
      <Icon icon={icon} color={color} />
      <View style={styles.body}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {!!message && (
          <AppText variant="secondary" color={color}>
            {message}
          </AppText>
        )}
        {actions.length > 0 && (
          <Row wrap style={styles.actions}>
            {actions.map(action => (
              <Button
                key={action.label}
                {...action}
                variant="surface"
                size="small"
                color={color}
                style={[styles.action, { borderColor: colors[border] }]}
              />
            ))}
          </Row>
        )}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={[bannerStyle, styles.pressable]}>
      {content}
      <Icon icon={ChevronRight} color={color} size={18} />
    </Touchable>
  ) : (
    <LiveRegion role={tone === 'error' ? 'alert' : 'status'} style={bannerStyle}>
      {content}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.gutter,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  pressable: { alignItems: 'center' },
  body: { flex: 1 },
  actions: { marginTop: spacing.sm },
  action: { borderWidth: 1 },
});
