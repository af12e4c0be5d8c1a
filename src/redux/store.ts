import {
  type ThunkAction,
  type UnknownAction,
  combineSlices,
  configureStore,
} from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { alertsSlice } from './slices/alertsSlice';
import { noticesSlice } from './slices/noticesSlice';
import { runtimeSlice } from './slices/runtimeSlice';
import { settingsSlice } from './slices/settingsSlice';
import { storageSlice } from './slices/storageSlice';
import { timersSlice } from './slices/timersSlice';

const rootReducer = combineSlices(
  alertsSlice,
  noticesSlice,
  runtimeSlice,
  settingsSlice,
  storageSlice,
  timersSlice,
);

export function createStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Immer already freezes the state, and its types are all serializable.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type StoreState = ReturnType<typeof rootReducer>;
export type Store = ReturnType<typeof createStore>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  StoreState,
  Services,
  UnknownAction
>;
