import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { HeroBackground } from '../components/common/HeroBackground';
import { Logo } from '../components/common/Logo';
import { spacing } from '../constants/layout';
import { useLaunchStatus } from '../hooks/auth/useLaunchStatus';
import { useSignOut } from '../hooks/settings/useSignOut';
import { useAccount } from '../hooks/useSession';
import { useTheme } from '../hooks/useTheme';

/** Shown while the stored session is read, and until an account's user document first arrives. */
export function LaunchScreen() {
  const { t } = useTranslation(['auth', 'settings', 'common']);
  const { colors } = useTheme();
  const status = useLaunchStatus();
  const account = useAccount();
  const confirmSignOut = useSignOut();

  return (
    <View style={styles.fill}>
      <StatusBar barStyle="light-content" />
      <HeroBackground />
      <SafeAreaView style={styles.fill}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Logo size={34} />
          {account && status !== 'offline' && (
            <ActivityIndicator aria-label={t('common:loading')} color={colors.highlight} />
          )}
          {status !== 'loading' && (
            <View role="status" aria-live="polite" style={styles.texts}>
              <AppText role="heading" variant="total" color="onDark" align="center">
                {t(`launch.${status}.title`)}
              </AppText>
              <AppText color="onDarkSecondary" align="center">
                {t(`launch.${status}.message`)}
              </AppText>
            </View>
          )}
          {account && status !== 'loading' && (
            <Button
              label={t('settings:signOut.action')}
              variant="translucent"
              onPress={confirmSignOut}
            />
          )}
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xxl,
  },
  texts: { gap: spacing.sm },
});
