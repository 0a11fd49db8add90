import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getMemberBalance } from '../../../domain/balances/balances';
import { isTripCreator } from '../../../domain/permissions';
import { isTripEntry, selectUnsyncedEntries } from '../../store/selectors/outboxSelectors';
import { selectTrip } from '../../store/selectors/tripSelectors';
import { tripRemovalAcknowledged } from '../../store/slices/userDataSlice';
import { waitForState } from '../../store/waitForState';
import type { TripLedger } from '../../types/tripLedger';
import { useAppStore } from '../useAppStore';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';
import { useTripNavigation } from '../useTripNavigation';
import { useManageTrip } from './useManageTrip';
import { useSettleFirstPrompt } from './useSettleFirstPrompt';

function getLeaverRole(ledger: TripLedger): 'onlyAccount' | 'creator' | 'member' {
  if (ledger.trip.memberUserIds.length === 1) {
    return 'onlyAccount';
  }
  return isTripCreator(ledger, ledger.ownMemberId) ? 'creator' : 'member';
}

export function useLeaveTrip(ledger: TripLedger) {
  const { trip } = ledger;
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const { openTrips } = useTripNavigation();
  const store = useAppStore();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { applyAction, pendingAction } = useManageTrip(trip.id);
  const { promptToSettle, showRemovalError } = useSettleFirstPrompt(trip);

  /** After leaving, the server would refuse these changes. */
  async function promptToSync(): Promise<void> {
    const shouldShowChanges = await confirm({
      title: t('leave.unsynced.title'),
      message: t('leave.unsynced.message'),
      confirmLabel: t('leave.unsynced.showChanges'),
    });
    if (shouldShowChanges) {
      navigation.navigate('UnsyncedChanges');
    }
  }

  async function leaveTrip(): Promise<void> {
    await applyAction({ type: 'leaveTrip' });
    await waitForState(store, state => selectTrip(state, trip.id) === undefined);
    // The notice about a removal is for users who did not choose it.
    store.dispatch(tripRemovalAcknowledged(trip.id));
    if (navigation.isFocused()) {
      openTrips();
    }
    showToast({ message: t('leave.left', { tripName: trip.name }) });
  }

  async function confirmLeaving(): Promise<void> {
    const balance = getMemberBalance(ledger.balances, ledger.ownMemberId);
    if (balance !== 0) {
      return promptToSettle(balance);
    }
    if (selectUnsyncedEntries(store.getState()).some(entry => isTripEntry(entry, trip.id))) {
      return promptToSync();
    }
    const isConfirmed = await confirm({
      title: t('leave.title', { tripName: trip.name }),
      message: t(`leave.message.${getLeaverRole(ledger)}`),
      confirmLabel: t('leave.action'),
      destructive: true,
    });
    if (isConfirmed) {
      await leaveTrip().catch(showRemovalError);
    }
  }

  return { confirmLeaving, isLeaving: pendingAction !== undefined };
}
