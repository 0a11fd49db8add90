import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ConfirmOptions, useConfirm } from './useConfirm';

/** Returns a function that asks "Discard your changes?" and resolves to true for Discard. */
export function useConfirmDiscard(wording?: Partial<ConfirmOptions>): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('discardChanges.title'),
        message: t('discardChanges.message'),
        confirmLabel: t('actions.discard'),
        cancelLabel: t('discardChanges.keepEditing'),
        destructive: true,
        ...wording,
      }),
    [confirm, t, wording],
  );
}

/**
 * Asks before the screen is removed (back button, swipe or navigation) while `hasUnsavedChanges`.
 * After a save, call `allowLeaving` before navigating.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
  wording?: Partial<ConfirmOptions>,
): { allowLeaving(): void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(wording);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
  return { allowLeaving };
}
