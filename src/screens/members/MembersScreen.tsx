import { useTranslation } from 'react-i18next';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { RateNotices } from '../../components/balance/RateNotices';
import { TripUnavailable } from '../../components/home/TripUnavailable';
import { LeaveTripRow } from '../../components/members/LeaveTripRow';
import { MemberSections } from '../../components/members/MemberSections';
import { TripSettings } from '../../components/members/TripSettings';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useTripLedger } from '../../hooks/balance/useTripLedger';
import type { RootScreenProps } from '../../types/navigation';

export function MembersScreen({ route }: RootScreenProps<'Members'>) {
  const { t } = useTranslation('members');
  const { tripId } = route.params;
  const ledger = useTripLedger(tripId);
  return (
    <Screen header={<Header title={t('title')} subtitle={ledger?.trip.name} />}>
      {ledger ? (
        <>
          <SyncBanner tripId={tripId} />
          <RateNotices ledger={ledger} />
          <MemberSections ledger={ledger} />
          <TripSettings ledger={ledger} />
          <LeaveTripRow ledger={ledger} />
        </>
      ) : (
        <TripUnavailable tripId={tripId} />
      )}
    </Screen>
  );
}
