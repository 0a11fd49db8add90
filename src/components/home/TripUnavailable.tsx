import { useTranslation } from 'react-i18next';
import { useTripLoadStatus } from '../../hooks/home/useTripLoadStatus';
import { useTripNavigation } from '../../hooks/useTripNavigation';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';

/** The content of a screen whose trip is not on the phone. */
export function TripUnavailable({ tripId }: { tripId: string }) {
  const { t } = useTranslation('home');
  const { openTrips } = useTripNavigation();
  const status = useTripLoadStatus(tripId);
  if (status === 'loading') {
    return <LoadingState />;
  }
  return (
    <EmptyState
      illustration={status === 'offline' ? 'offline' : 'trips'}
      title={t(`unavailable.${status}.title`)}
      message={t(`unavailable.${status}.message`)}
      secondaryAction={{ label: t('unavailable.showTrips'), onPress: openTrips }}
    />
  );
}
