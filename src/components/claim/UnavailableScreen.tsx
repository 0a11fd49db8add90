import { useTranslation } from 'react-i18next';
import { useMembers, useTrip } from '../../hooks/useTripData';
import { useTripNavigation } from '../../hooks/useTripNavigation';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { TripUnavailable } from '../home/TripUnavailable';

/** The fallback for a screen whose trip or bill is loading or was deleted. */
export function UnavailableScreen({ tripId, title }: { tripId: string; title?: string }) {
  return (
    <Screen header={<Header title={title} />}>
      <UnavailableReason tripId={tripId} />
    </Screen>
  );
}

function UnavailableReason({ tripId }: { tripId: string }) {
  const { t } = useTranslation('claim');
  const trip = useTrip(tripId);
  const hasSynced = useMembers(tripId).length > 0;
  const { openTripHome } = useTripNavigation();

  if (!trip || !hasSynced) {
    return <TripUnavailable tripId={tripId} />;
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
