import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveInterfaceLanguage } from '../../domain/languages';
import { useServices } from './useServices';
import { useUser } from './useSession';

/** Keeps the interface in the user's language, or in the phone's while there is no user. */
export function useSyncInterfaceLanguage(): void {
  // The `i18n` object changes with the language; its bound method does not.
  const { changeLanguage } = useTranslation().i18n;
  const { operatingSystem } = useServices();
  const language = resolveInterfaceLanguage(
    useUser()?.language ?? operatingSystem.getLanguageTag(),
  );

  useLayoutEffect(() => {
    changeLanguage(language);
  }, [changeLanguage, language]);
}
