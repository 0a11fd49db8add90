import { useState } from 'react';
import { HeroHeader } from '../../components/common/HeroHeader';
import { Screen } from '../../components/common/Screen';
import { BillList } from '../../components/home/BillList';
import { BillSearch } from '../../components/home/BillSearch';
import { NoBillsState } from '../../components/home/NoBillsState';
import { ScrollingTripOverview } from '../../components/home/ScrollingTripOverview';
import { TripHeader } from '../../components/home/TripHeader';
import { TripNotices } from '../../components/home/TripNotices';
import { TripOverview } from '../../components/home/TripOverview';
import { TripUnavailable } from '../../components/home/TripUnavailable';
import { useTripLedger } from '../../hooks/balance/useTripLedger';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useLiveTrip, useTrip } from '../../hooks/useTripData';
import type { TripsScreenProps } from '../../types/navigation';

/** At 100% text. In a shorter window, the overview scrolls away to leave room for the bills. */
const MIN_PINNED_OVERVIEW_HEIGHT = 720;

export function TripHomeScreen({ route }: TripsScreenProps<'TripHome'>) {
  const { tripId } = route.params;
  // Joining by link changes `tripId` on the mounted route; the key resets the search and the list.
  return <TripHome key={tripId} tripId={tripId} />;
}

function TripHome({ tripId }: { tripId: string }) {
  useLiveTrip(tripId);
  const trip = useTrip(tripId);
  const ledger = useTripLedger(tripId);
  const [isSearching, setIsSearching] = useState(false);
  const isOverviewPinned = !useIsShortWindow(MIN_PINNED_OVERVIEW_HEIGHT);

  if (!ledger) {
    return (
      <Screen header={<HeroHeader title={trip?.name} />}>
        <TripUnavailable tripId={tripId} />
      </Screen>
    );
  }
  if (isSearching) {
    return <BillSearch ledger={ledger} onClose={() => setIsSearching(false)} />;
  }
  return (
    <Screen
      scrollable={false}
      header={
        <TripHeader ledger={ledger} onSearch={() => setIsSearching(true)}>
          {isOverviewPinned && <TripOverview ledger={ledger} />}
        </TripHeader>
      }
    >
      <BillList
        ledger={ledger}
        header={
          <>
            {!isOverviewPinned && <ScrollingTripOverview ledger={ledger} />}
            <TripNotices ledger={ledger} />
          </>
        }
        emptyState={<NoBillsState ledger={ledger} />}
      />
    </Screen>
  );
}
