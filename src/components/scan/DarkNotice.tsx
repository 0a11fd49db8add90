import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon, type IconComponent } from '../common/Icon';
import { LiveRegion } from '../common/LiveRegion';

interface DarkNoticeProps {
  icon: IconComponent;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** An empty or error state on the indigo background. */
export function DarkNotice({ icon, title, message, children }: DarkNoticeProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon icon={icon} color="highlight" size={40} strokeWidth={1.75} />
      </View>
      <LiveRegion style={styles.texts}>
        <AppText role="heading" variant="total" color="onDark" align="center">
          {title}
        </AppText>
        <AppText color="onDarkSecondary" align="center">
          {message}
        </AppText>
      </LiveRegion>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  container: {
    width: '100%',
    maxWidth: 340,
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  circle: {
    alignSelf: 'center',
    padding: 26,
    borderRadius: radius.pill,
    backgroundColor: colors.translucent,
  },
  texts: { gap: spacing.sm },
}));
