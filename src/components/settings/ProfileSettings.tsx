import Languages from 'lucide-react-native/icons/languages';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../../domain/documents/user';
import { useNameValidators } from '../../hooks/members/useNameValidators';
import { useLanguageNote } from '../../hooks/settings/useLanguageNote';
import { useSubmitCommand } from '../../hooks/useOutbox';
import { useTranslationLanguage } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { getLanguageEndonym } from '../../utils/displayNames';
import { LanguagePickerSheet } from '../common/LanguagePickerSheet';
import { RowGroup } from '../common/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { RenameSheet } from './RenameSheet';
import { SectionNote } from './SectionNote';
import { SettingsRow } from './SettingsRow';

export function ProfileSettings({ displayName }: { displayName: string }) {
  const { t } = useTranslation('settings');
  const { showError } = useToast();
  const { validateMemberName } = useNameValidators();
  const submitCommand = useSubmitCommand();
  const language = useTranslationLanguage();
  const languageNote = useLanguageNote(language);
  const [openSheet, setOpenSheet] = useState<'name' | 'language' | null>(null);

  const closeSheet = () => setOpenSheet(null);
  const updateProfile = (changes: Partial<Profile>) =>
    submitCommand({ type: 'updateProfile', changes });

  return (
    <>
      <SectionTitle title={t('sections.profile')} />
      <RowGroup>
        <SettingsRow
          icon={UserRound}
          title={t('name.label')}
          value={displayName}
          onPress={() => setOpenSheet('name')}
        />
        <SettingsRow
          icon={Languages}
          title={t('language.label')}
          value={getLanguageEndonym(language)}
          onPress={() => setOpenSheet('language')}
        />
      </RowGroup>
      <SectionNote text={languageNote} />
      <RenameSheet
        visible={openSheet === 'name'}
        onClose={closeSheet}
        title={t('name.title')}
        label={t('name.label')}
        hint={t('name.hint')}
        currentName={displayName}
        validateName={validateMemberName}
        onSave={name => updateProfile({ displayName: name })}
      />
      <LanguagePickerSheet
        visible={openSheet === 'language'}
        onClose={closeSheet}
        selectedLanguage={language}
        onSelect={selected => updateProfile({ language: selected }).catch(showError)}
      />
    </>
  );
}
