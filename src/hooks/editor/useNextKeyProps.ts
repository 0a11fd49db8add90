import { useTranslation } from 'react-i18next';

/**
 * Returns the props of an input whose return key moves on and keeps the keyboard open. iOS's
 * number pads have no return key: React Native adds a toolbar with this label above them.
 */
export function useNextKeyProps() {
  const { t } = useTranslation('editor');
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    inputAccessoryViewButtonLabel: t('nextKey'),
  } as const;
}
