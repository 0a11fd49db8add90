import { useTranslation } from 'react-i18next';
import { isBillDraftKey } from '../../forms/billDraft';
import { selectUnsyncedEntries } from '../../store/selectors/outboxSelectors';
import { signOut } from '../../store/session/signOut';
import { useAppStore } from '../useAppStore';
import { type ConfirmOptions, useConfirm } from '../useConfirm';
import { useToast } from '../useToast';

/** Returns a function that asks, with a warning if anything would be lost, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('settings');
  const { showError } = useToast();
  const confirm = useConfirm();
  const store = useAppStore();

  function listWarnings(): string[] {
    const state = store.getState();
    const unsyncedCount = selectUnsyncedEntries(state).length;
    const draftCount = Object.keys(state.localRecords).filter(isBillDraftKey).length;
    return [
      ...(unsyncedCount > 0 ? [t('signOut.unsyncedChanges', { count: unsyncedCount })] : []),
      ...(draftCount > 0 ? [t('signOut.unsavedBills', { count: draftCount })] : []),
    ];
  }

  function buildQuestion(): ConfirmOptions {
    const warnings = listWarnings();
    if (warnings.length === 0) {
      return {
        title: t('signOut.title'),
        message: t('signOut.message'),
        confirmLabel: t('signOut.action'),
      };
    }
    return {
      title: t('signOut.lossTitle'),
      message: warnings.join('\n\n'),
      confirmLabel: t('signOut.confirmLoss'),
      cancelLabel: t('signOut.staySignedIn'),
      destructive: true,
    };
  }

  return async () => {
    if (await confirm(buildQuestion())) {
      await store.dispatch(signOut()).catch(showError);
    }
  };
}
