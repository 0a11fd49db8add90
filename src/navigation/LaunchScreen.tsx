import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { LiveRegion } from '../components/common/LiveRegion';
import { Spinner } from '../components/common/Spinner';
import { lightColors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { useLaunchStatus } from '../hooks/auth/useLaunchStatus';
import { useSignOut } from '../hooks/settings/useSignOut';
import { useAccount } from '../hooks/useSession';
import { LaunchMark } from './LaunchMark';

/** Shown while the stored session is read, and until an account's user document first arrives. */
export function LaunchScreen() {
  const { t } = useTranslation(['auth', 'settings']);
  const insets = useSafeAreaInsets();
  const status = useLaunchStatus();
  const account = useAccount();
  const confirmSignOut = useSignOut();
  // Equal padding centres the mark in the window, where the native launch screens draw it.
  const paddingVertical = Math.max(insets.top, insets.bottom);

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />

      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingVertical }]}
      >
        <View>
          <LaunchMark />
          {account && status !== 'offline' && <Spinner color="highlight" style={styles.spinner} />}
        </View>
        {status !== 'loading' && (
          <LiveRegion role="status" style={styles.texts}>
            <AppText role="heading" variant="total" color="onDark" align="center">
              {t(`launch.${status}.title`)}
            </AppText>
            <AppText color="onDarkSecondary" align="center">
              {t(`launch.${status}.message`)}
            </AppText>
          </LiveRegion>
        )}
        {account && status !== 'loading' && (
          <Button
            label={t('settings:signOut.action')}
            variant="translucent"
            onPress={confirmSignOut}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: lightColors.header },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.xxl,
  },
  spinner: { position: 'absolute', right: 0, bottom: -spacing.xxl, left: 0 },
  texts: { gap: spacing.sm, marginTop: spacing.xl },
});
