import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { accountSlice } from './accountSlice';
import { sessionSlice } from './sessionSlice';

const reducer = combineSlices(sessionSlice, accountSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = Store<AppState>;

export function createStore(): AppStore {
  return configureStore({
    reducer,
    // These development checks would walk the whole snapshot on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
