import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmailField } from '../../components/auth/EmailField';
import { WelcomeHeader } from '../../components/auth/WelcomeHeader';
import { WelcomePicture } from '../../components/auth/WelcomePicture';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconText } from '../../components/common/IconText';
import { Screen } from '../../components/common/Screen';
import { useWelcome } from '../../hooks/auth/useWelcome';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { createThemedStyles } from '../../hooks/useTheme';

export function WelcomeScreen() {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const isShortWindow = useIsShortWindow();
  const { control, submitEmail, isSubmitting, hasInvitation, sendErrorMessage, clearSendError } =
    useWelcome();

  return (
    <Screen
      background="header"
      header={<WelcomeHeader />}
      contentStyle={styles.content}
      footer={
        <Card style={styles.form}>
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
        {hasInvitation && (
          <IconText icon={Ticket} text={t('welcome.invited')} variant="label" color="highlight" />
        )}
        <AppText
          role="heading"
          variant="title"
          color="onDark"
          style={!isShortWindow && styles.largeTitle}
        >
          {t('welcome.title')}
        </AppText>
        {!isShortWindow && <AppText color="onDarkSecondary">{t('welcome.message')}</AppText>}
      </View>
      <WelcomePicture compact={isShortWindow} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  content: {
    justifyContent: 'space-evenly',
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  texts: { gap: spacing.sm },
  largeTitle: { fontSize: 30, lineHeight: 35 },
  form: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colors.border,
  },
}));
