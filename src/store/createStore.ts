import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { createTaskQueue, type TaskQueue } from '../../domain/taskQueue';
import type { Services } from '../services/services';
import { baseApi } from './api/baseApi';
import { createPersistence, type Persistence } from './persistence/createPersistence';
import { linksSlice } from './slices/linksSlice';
import { localRecordsSlice } from './slices/localRecordsSlice';
import { outboxSlice } from './slices/outboxSlice';
import { ratesSlice } from './slices/ratesSlice';
import { sessionSlice } from './slices/sessionSlice';
import { syncedTripsSlice } from './slices/syncedTripsSlice';
import { userDataSlice } from './slices/userDataSlice';

const rootReducer = combineSlices(
  baseApi,
  linksSlice,
  localRecordsSlice,
  outboxSlice,
  ratesSlice,
  sessionSlice,
  syncedTripsSlice,
  userDataSlice,
);

interface ThunkContext {
  services: Services;
  persistence: Persistence;
  /** Android's store sheet backgrounds the app, so a restore can start during a purchase. */
  enqueueBillingTask: TaskQueue;
}

export function createStore(services: Services) {
  const extraArgument: ThunkContext = {
    services,
    persistence: createPersistence(services),
    enqueueBillingTask: createTaskQueue(),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks walk every stored document on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
