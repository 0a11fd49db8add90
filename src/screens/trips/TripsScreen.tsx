import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { TripList } from '../../components/trips/TripList';
import { TripsHeader } from '../../components/trips/TripsHeader';
import { useOpenPendingInvitation } from '../../hooks/trips/useOpenPendingInvitation';
import { useIsOnline } from '../../hooks/useSession';
import { useTrips } from '../../hooks/useTripData';
import type { TripsScreenProps } from '../../types/navigation';

export function TripsScreen({ navigation }: TripsScreenProps<'Trips'>) {
  const { t } = useTranslation('trips');
  const trips = useTrips();
  const isOnline = useIsOnline();
  useOpenPendingInvitation();
  const actions = {
    join: { label: t('list.join'), onPress: () => navigation.navigate('Join') },
    newTrip: { label: t('list.newTrip'), onPress: () => navigation.navigate('NewTrip') },
  };

  if (!trips) {
    return (
      <Screen header={<TripsHeader />}>
        {isOnline ? (
          <LoadingState />
        ) : (
          <EmptyState
            illustration="offline"
            title={t('list.offlineTitle')}
            message={t('list.offlineMessage')}
          />
        )}
      </Screen>
    );
  }
  if (trips.length === 0) {
    return (
      <Screen header={<TripsHeader />}>
        <SyncBanner />
        <EmptyState
          illustration="trips"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          primaryAction={actions.newTrip}
          secondaryAction={actions.join}
        />
      </Screen>
    );
  }
  return (
    <Screen scrollable={false} header={<TripsHeader actions={actions} />}>
      <TripList trips={trips} onOpenTrip={tripId => navigation.navigate('TripHome', { tripId })} />
    </Screen>
  );
}
