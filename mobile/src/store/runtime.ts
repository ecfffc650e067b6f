import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosInstance } from 'axios';
import { createApiClient, type TokenSource } from '../api/apiClient';
import { monitorConnectivity } from '../api/connectivity';
import type { Billing } from '../device/billing';
import type { DeviceServices } from '../device/deviceServices';
import type { Appearance } from '../theme/theme';
import { sessionSlice } from './sessionSlice';
import { readJson } from './storage';
import { createStore, type AppStore } from './store';

const APPEARANCE_STORAGE_KEY = 'appearance';

/** The objects that live as long as the app's process. */
export interface Runtime {
  services: DeviceServices;
  store: AppStore;
  session: TokenSource;
  apiClient: AxiosInstance;
  billing: Billing;
}

export function createRuntime(services: DeviceServices): Runtime {
  const store = createStore();
  const session: TokenSource = {
    getTokens: () => store.getState().session.tokens,
    async setTokens(tokens) {
      await services.tokenStorage.writeTokens(tokens);
      store.dispatch(sessionSlice.actions.setTokens(tokens));
    },
  };
  const apiClient = createApiClient(services.apiUrl, session, services.clock);
  return { services, store, session, apiClient, billing: services.createBilling(apiClient) };
}

/** Restores the session from the phone's storage. It waits for no request. */
export async function startRuntime({ services, store }: Runtime): Promise<void> {
  monitorConnectivity(services.apiUrl);
  const [appearance, tokens] = await Promise.all([
    readJson<Appearance>(AsyncStorage, APPEARANCE_STORAGE_KEY),
    services.tokenStorage.readTokens(),
  ]);
  if (appearance) store.dispatch(sessionSlice.actions.setAppearance(appearance));
  store.dispatch(sessionSlice.actions.setTokens(tokens));
}

export async function saveAppearance({ store }: Runtime, appearance: Appearance): Promise<void> {
  store.dispatch(sessionSlice.actions.setAppearance(appearance));
  await AsyncStorage.setItem(APPEARANCE_STORAGE_KEY, JSON.stringify(appearance));
}
