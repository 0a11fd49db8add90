import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FieldError } from '../../components/common/FieldError';
import { FormTextField } from '../../components/common/FormTextField';
import { HeroHeader } from '../../components/common/HeroHeader';
import { LanguagePickerSheet } from '../../components/common/LanguagePickerSheet';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { SelectField } from '../../components/common/SelectField';
import { spacing } from '../../constants/layout';
import { useProfileSetup } from '../../hooks/auth/useProfileSetup';
import { useNameValidators } from '../../hooks/members/useNameValidators';
import { useLanguageNote } from '../../hooks/settings/useLanguageNote';
import { useSignOut } from '../../hooks/settings/useSignOut';
import { useAccount } from '../../hooks/useSession';
import { getLanguageEndonym } from '../../utils/displayNames';

export function ProfileSetupScreen() {
  const { t } = useTranslation(['auth', 'settings', 'common']);
  const account = useAccount();
  const confirmSignOut = useSignOut();
  const { validateMemberName } = useNameValidators();
  const { control, language, setLanguage, submitProfile, isSubmitting, errorMessage } =
    useProfileSetup();
  const languageNote = useLanguageNote(language);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Screen
      header={
        <HeroHeader backButton="none">
          <Logo />
          <AppText role="heading" variant="title" color="onDark" style={styles.title}>
            {t('profile.title')}
          </AppText>
        </HeroHeader>
      }
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button
            label={t('common:actions.continue')}
            loading={isSubmitting}
            onPress={submitProfile}
          />
        </>
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="displayName"
          rules={{ validate: validateMemberName }}
          label={t('settings:name.label')}
          hint={t('profile.nameHint')}
          autoFocus
          autoCapitalize="words"
          autoComplete="given-name"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <Card style={styles.languageCard}>
        <SelectField
          label={t('settings:language.label')}
          value={getLanguageEndonym(language)}
          onPress={() => setIsPickerOpen(true)}
        />
        <AppText variant="secondary" color="textSecondary">
          {languageNote}
        </AppText>
      </Card>
      <AppText variant="secondary" color="textSecondary" align="center" style={styles.account}>
        {t('profile.signedInAs', { email: account?.email })}
      </AppText>
      <Button
        label={t('settings:signOut.action')}
        variant="text"
        size="small"
        onPress={confirmSignOut}
      />
      <LanguagePickerSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedLanguage={language}
        onSelect={setLanguage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.lg },
  languageCard: { gap: 6 },
  account: { marginTop: spacing.md, marginBottom: -spacing.cardGap },
});
