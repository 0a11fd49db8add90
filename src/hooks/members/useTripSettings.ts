import { useTranslation } from 'react-i18next';
import type { CommandOfType } from '../../../domain/protocol/commands';
import { isHomeCurrencyFixed } from '../../../domain/trips/homeCurrency';
import type { TripLedger } from '../../types/tripLedger';
import { useConfirm } from '../useConfirm';
import { useSubmitCommand } from '../useOutbox';
import { useToast } from '../useToast';
import { useManageTrip } from './useManageTrip';

/** The creator's actions on a trip. Renaming and archiving also work offline. */
export function useTripSettings({ trip, bills, settlements }: TripLedger) {
  const { t } = useTranslation('members');
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const submitCommand = useSubmitCommand();
  const { applyAction, pendingAction } = useManageTrip(trip.id);

  function updateTrip(changes: CommandOfType<'updateTrip'>['changes']): Promise<void> {
    return submitCommand({ type: 'updateTrip', tripId: trip.id, changes });
  }

  function reportOutcome(request: Promise<unknown>, successMessage: string): Promise<void> {
    return request.then(() => showToast({ message: successMessage }), showError);
  }

  async function changeHomeCurrency(homeCurrency: string): Promise<void> {
    if (homeCurrency !== trip.homeCurrency) {
      await applyAction({ type: 'setHomeCurrency', homeCurrency }).catch(showError);
    }
  }

  async function confirmCodeReplacement(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('replaceCode.title'),
      message: t('replaceCode.message'),
      confirmLabel: t('replaceCode.action'),
    });
    if (isConfirmed) {
      await reportOutcome(applyAction({ type: 'replaceJoinCode' }), t('replaceCode.replaced'));
    }
  }

  return {
    isHomeCurrencyFixed: isHomeCurrencyFixed(bills.length, settlements),
    pendingActionType: pendingAction?.type,
    renameTrip: (name: string) => updateTrip({ name }),
    archiveTrip: () => reportOutcome(updateTrip({ status: 'archived' }), t('archive.archived')),
    restoreTrip: () => reportOutcome(updateTrip({ status: 'open' }), t('restore.restored')),
    changeHomeCurrency,
    confirmCodeReplacement,
  };
}
