import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useIncomingLinks } from '../hooks/auth/useIncomingLinks';
import { useIsDeletingAccount } from '../hooks/settings/useDeleteAccount';
import { useCancelConfirmation } from '../hooks/useConfirm';
import { useSessionStatus } from '../hooks/useSession';
import { useStartSession } from '../hooks/useStartSession';
import { useSyncInterfaceLanguage } from '../hooks/useSyncInterfaceLanguage';
import { useTheme } from '../hooks/useTheme';
import { AppStack } from './AppStack';
import { AuthStack } from './AuthStack';
import { LaunchScreen } from './LaunchScreen';

export function RootNavigator() {
  useStartSession();
  useSyncInterfaceLanguage();
  const links = useIncomingLinks();
  const isDeletingAccount = useIsDeletingAccount();
  const sessionStatus = useSessionStatus();
  const cancelConfirmation = useCancelConfirmation();
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  // A deletion removes the user document first, which must not open ProfileSetup.
  const isProfileDeleted = isDeletingAccount && sessionStatus === 'needsProfile';
  if (sessionStatus === 'loading' || !links.isRestored || isProfileDeleted) {
    return <LaunchScreen />;
  }
  return (
    // A link or a finished scan can replace the screen that an open confirmation refers to.
    <NavigationContainer theme={navigationTheme} onStateChange={cancelConfirmation}>
      {sessionStatus === 'ready' ? (
        <AppStack />
      ) : (
        <AuthStack needsProfile={sessionStatus === 'needsProfile'} />
      )}
    </NavigationContainer>
  );
}
