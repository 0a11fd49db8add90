import { weakMapMemoize } from '@reduxjs/toolkit';
import { getRateId } from '../../../domain/documents/rate';
import { MAX_RATE_QUERIES_PER_REQUEST, type RateQuery } from '../../../domain/protocol/callables';
import { listRateQueries } from '../../../domain/rates/tripRates';
import { callFunction } from '../../services/firebase/callFunction';
import type { Unsubscribe } from '../../types/device';
import type { RootState } from '../createStore';
import { selectTripData } from '../selectors/tripSelectors';
import { ratesReceived } from '../slices/ratesSlice';
import { startWorker } from './startWorker';
import type { SyncContext } from './syncContext';

/** Today's bills use an earlier rate until the banks publish, so their queries are repeated. */
const REFRESH_INTERVAL_MS = 60 * 60 * 1000;

const listTripQueries = weakMapMemoize(listRateQueries);

function getQueryId({ currency, date }: RateQuery): string {
  return getRateId({ quote: currency, date });
}

/** Asks once for each rate that the trips need and that is not cached for its exact date. */
function startRatesWorker({ store, services }: SyncContext): Unsubscribe {
  const answeredQueryIds = new Set<string>();
  let hasRefreshed = false;

  function findQueries(state: RootState): RateQuery[] | undefined {
    const neededQueries = state.userData.trips.flatMap(trip => {
      const tripData = selectTripData(state, trip.id);
      return tripData ? listTripQueries(tripData) : [];
    });
    const openQueries = neededQueries.filter(query => {
      const queryId = getQueryId(query);
      return !answeredQueryIds.has(queryId) && !state.rates.ratesById[queryId];
    });
    // A request without queries still renews `refreshedAt`, which decides the stale notice.
    const needsRequest = openQueries.length > 0 || (neededQueries.length > 0 && !hasRefreshed);
    return needsRequest ? openQueries.slice(0, MAX_RATE_QUERIES_PER_REQUEST) : undefined;
  }

  return startWorker(store, {
    findTask: findQueries,
    runTask: queries => callFunction(services.firebase.functions, 'getRates', { queries }),
    onResult(response, queries) {
      hasRefreshed = true;
      queries.forEach(query => answeredQueryIds.add(getQueryId(query)));
      store.dispatch(ratesReceived(response));
    },
  });
}

export function startRatesSync(context: SyncContext): Unsubscribe {
  let stopWorker = startRatesWorker(context);
  const refreshTimer = setInterval(() => {
    stopWorker();
    stopWorker = startRatesWorker(context);
  }, REFRESH_INTERVAL_MS);
  return () => {
    clearInterval(refreshTimer);
    stopWorker();
  };
}
