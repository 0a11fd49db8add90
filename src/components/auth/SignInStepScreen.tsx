import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from '../common/AppText';
import { Header } from '../common/Header';
import { Illustration, type IllustrationName } from '../common/Illustration';
import { LiveRegion } from '../common/LiveRegion';
import { Screen } from '../common/Screen';

interface SignInStepScreenProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The layout of each step between sending the link and being signed in. */
export function SignInStepScreen({
  illustration,
  title,
  message,
  footer,
  children,
}: SignInStepScreenProps) {
  const { t } = useTranslation('auth');
  const isShortWindow = useIsShortWindow();
  useIosAnnouncement(title);
  return (
    <Screen header={<Header title={t('signIn')} />} footer={footer} contentStyle={styles.content}>
      {!isShortWindow && <Illustration name={illustration} />}
      <LiveRegion style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </LiveRegion>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl, paddingHorizontal: spacing.xl },
  texts: { gap: spacing.sm },
});
