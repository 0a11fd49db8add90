import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useSession';
import { useMembers, useTrips } from '../../hooks/useTripData';
import { useTripNavigation } from '../../hooks/useTripNavigation';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Header } from '../common/Header';
import { LoadingState } from '../common/LoadingState';
import { Screen } from '../common/Screen';

/** Stands in for a screen whose trip or bill is still loading, or is gone. */
export function UnavailableScreen({ tripId, title }: { tripId: string; title?: string }) {
  return (
    <Screen header={<Header title={title} />}>
      <UnavailableReason tripId={tripId} />
    </Screen>
  );
}

function UnavailableReason({ tripId }: { tripId: string }) {
  const { t } = useTranslation('claim');
  const trips = useTrips();
  const hasSynced = useMembers(tripId).length > 0;
  const isOnline = useIsOnline();
  const { openTrips, openTripHome } = useTripNavigation();

  if (trips && !trips.some(trip => trip.id === tripId)) {
    return (
      <EmptyState
        illustration="trips"
        title={t('missing.tripTitle')}
        message={t('missing.tripMessage')}
        primaryAction={{ label: t('missing.backToTrips'), onPress: openTrips }}
      />
    );
  }
  if (!hasSynced) {
    return isOnline ? <LoadingState /> : <ErrorState error={{ code: 'offline' }} />;
  }
  return (
    <EmptyState
      illustration="search"
      title={t('missing.billTitle')}
      message={t('missing.billMessage')}
      primaryAction={{ label: t('missing.backToTrip'), onPress: () => openTripHome(tripId) }}
    />
  );
}
