import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  INTERFACE_LANGUAGES,
  resolveInterfaceLanguage,
  resolveTranslationLanguage,
  TRANSLATION_LANGUAGES,
  type TranslationLanguage,
} from '../../../domain/languages';
import { spacing } from '../../constants/layout';
import { useFormat } from '../../hooks/useFormat';
import { getLanguageEndonym } from '../../utils/displayNames';
import { RadioRow } from './RadioRow';
import { SectionTitle } from './SectionTitle';
import { Sheet, type SheetControlProps } from './Sheet';

const RECEIPT_ONLY_LANGUAGES = TRANSLATION_LANGUAGES.filter(
  language => resolveInterfaceLanguage(language) !== language,
);

interface LanguagePickerSheetProps extends SheetControlProps {
  /** A BCP-47 tag. */
  selectedLanguage: string;
  onSelect(language: TranslationLanguage): void;
}

export function LanguagePickerSheet({
  visible,
  onClose,
  selectedLanguage,
  onSelect,
}: LanguagePickerSheetProps) {
  const { t } = useTranslation();
  const { language: interfaceLanguage, getLanguageName } = useFormat();

  function renderLanguage(language: TranslationLanguage) {
    return (
      <RadioRow
        key={language}
        title={getLanguageEndonym(language)}
        value={language === interfaceLanguage ? undefined : getLanguageName(language)}
        selected={language === resolveTranslationLanguage(selectedLanguage)}
        onPress={() => {
          onClose();
          onSelect(language);
        }}
      />
    );
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('languagePicker.title')}>
      <SectionTitle title={t('languagePicker.interfaceLanguages')} style={styles.sectionTitle} />
      {INTERFACE_LANGUAGES.map(renderLanguage)}
      <SectionTitle title={t('languagePicker.receiptLanguages')} style={styles.sectionTitle} />
      {RECEIPT_ONLY_LANGUAGES.map(renderLanguage)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: 0, paddingTop: spacing.md },
});
