import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useLeaveTrip } from '../../hooks/members/useLeaveTrip';
import type { TripLedger } from '../../types/tripLedger';
import { RowGroup } from '../common/RowGroup';
import { SettingsRow } from '../settings/SettingsRow';

export function LeaveTripRow({ ledger }: { ledger: TripLedger }) {
  const { t } = useTranslation('members');
  const { confirmLeaving, isLeaving } = useLeaveTrip(ledger);
  return (
    <RowGroup>
      <SettingsRow
        destructive
        icon={LogOut}
        title={t('leave.action')}
        trailing={null}
        loading={isLeaving}
        onPress={confirmLeaving}
      />
    </RowGroup>
  );
}
