import { useTranslation } from 'react-i18next';
import { getMemberBalance } from '../../../domain/balances/balances';
import type { Member } from '../../../domain/documents/trip';
import { isActiveMember, isPlaceholder } from '../../../domain/permissions';
import { toErrorInfo } from '../../../domain/protocol/errors';
import type { TripLedger } from '../../types/tripLedger';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';
import { findDuplicateName } from './memberNames';
import { useManageTrip } from './useManageTrip';
import { useNameValidators } from './useNameValidators';
import { useSettleFirstPrompt } from './useSettleFirstPrompt';

/** The actions on one member other than the user. */
export function useMemberManagement(ledger: TripLedger, member: Member) {
  const { t } = useTranslation(['members', 'common']);
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const { validateMemberName } = useNameValidators();
  const { applyAction, pendingAction } = useManageTrip(ledger.trip.id);
  const { promptToSettle, showRemovalError } = useSettleFirstPrompt(ledger.trip);
  const { id: memberId, name, placeholderName } = member;

  function validateNewName(newName: string): string | undefined {
    const otherNames = ledger.members
      .filter(other => isActiveMember(other) && other.id !== memberId)
      .map(other => other.name);
    return findDuplicateName([newName], otherNames)
      ? t('nameErrors.duplicate', { name: newName.trim() })
      : validateMemberName(newName);
  }

  async function renamePlaceholder(newName: string): Promise<void> {
    try {
      await applyAction({ type: 'renamePlaceholder', memberId, name: newName });
    } catch (error) {
      // The general message for this code addresses someone who is joining.
      if (toErrorInfo(error).code !== 'placeholderTaken') {
        throw error;
      }
      showToast({ message: t('rename.hasJoined'), tone: 'info' });
    }
  }

  async function confirmUndoPick(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('undoPick.title'),
      message: t('undoPick.message', { name, placeholderName }),
      confirmLabel: t('undoPick.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      await applyAction({ type: 'undoPlaceholderPick', memberId }).then(
        () => showToast({ message: t('undoPick.undone', { placeholderName }) }),
        showError,
      );
    }
  }

  async function confirmRemoval(): Promise<void> {
    const balance = getMemberBalance(ledger.balances, memberId);
    if (balance !== 0) {
      return promptToSettle(balance, name);
    }
    const isConfirmed = await confirm({
      title: t('remove.title', { name }),
      message: t(isPlaceholder(member) ? 'remove.placeholderMessage' : 'remove.accountMessage'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) {
      await applyAction({ type: 'removeMember', memberId }).then(
        () => showToast({ message: t('remove.removed', { name }) }),
        error => showRemovalError(error, name),
      );
    }
  }

  return {
    isBusy: pendingAction !== undefined,
    validateNewName,
    renamePlaceholder,
    confirmUndoPick,
    confirmRemoval,
  };
}
