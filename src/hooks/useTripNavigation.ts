import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { TabParamList } from '../types/navigation';

/** Returns functions that close every screen above the tabs and show the list or one trip. */
export function useTripNavigation() {
  const navigation = useNavigation();
  return useMemo(() => {
    function showInTripsStack(params: TabParamList['TripsStack']) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'TripsStack', params }));
    }
    return {
      openTrips: () => showInTripsStack({ screen: 'Trips', pop: true }),
      // `initial: false` keeps the list beneath the trip, so that Back leads to it.
      openTripHome: (tripId: string) =>
        showInTripsStack({ screen: 'TripHome', params: { tripId }, initial: false, pop: true }),
    };
  }, [navigation]);
}
