import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmailField } from '../../components/auth/EmailField';
import { WelcomeHeader } from '../../components/auth/WelcomeHeader';
import { WelcomePicture } from '../../components/auth/WelcomePicture';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconText } from '../../components/common/IconText';
import { Screen } from '../../components/common/Screen';
import { radius, spacing } from '../../constants/layout';
import { useWelcome } from '../../hooks/auth/useWelcome';

export function WelcomeScreen() {
  const { t } = useTranslation('auth');
  const { control, submitEmail, isSubmitting, hasInvitation, sendErrorMessage, clearSendError } =
    useWelcome();

  return (
    <Screen
      background="header"
      header={<WelcomeHeader />}
      contentStyle={styles.content}
      footer={
        <Card style={styles.form}>
          {hasInvitation && (
            <IconText
              icon={Ticket}
              text={t('welcome.invited')}
              variant="secondaryStrong"
              color="accentText"
            />
          )}
          <EmailField
            control={control}
            error={sendErrorMessage}
            onChangeText={clearSendError}
            onSubmit={submitEmail}
          />
          <Button label={t('welcome.sendLink')} loading={isSubmitting} onPress={submitEmail} />
        </Card>
      }
    >
      <View style={styles.texts}>
        <AppText role="heading" variant="title" color="onDark" style={styles.title}>
          {t('welcome.title')}
        </AppText>
        <AppText color="onDarkSecondary">{t('welcome.message')}</AppText>
      </View>
      <WelcomePicture />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'space-evenly',
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  texts: { gap: spacing.sm },
  title: { fontSize: 30, lineHeight: 35 },
  form: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.sheet },
});
