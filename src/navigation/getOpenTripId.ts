import type { NavigationState } from '@react-navigation/native';

/** Returns the `tripId` of the TripHome screen that the focused tab shows, or null. */
export function getOpenTripId(tabState: NavigationState): string | null {
  const params = tabState.routes[tabState.index]?.state?.routes.at(-1)?.params;
  return params && 'tripId' in params && typeof params.tripId === 'string' ? params.tripId : null;
}
