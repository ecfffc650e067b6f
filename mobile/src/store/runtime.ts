import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosInstance } from 'axios';
import { createApiClient, type TokenSource } from '../api/apiClient';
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

const runtimeByServices = new WeakMap<DeviceServices, Runtime>();

function createRuntime(services: DeviceServices): Runtime {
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

/** The app and the background task share one runtime. Refresh tokens rotate, so two sessions would invalidate each other. */
export function getRuntime(services: DeviceServices): Runtime {
  const runtime = runtimeByServices.get(services) ?? createRuntime(services);
  runtimeByServices.set(services, runtime);
  return runtime;
}

/** Restores the session from the phone's storage, unless an earlier call has. It waits for no request. */
export async function restoreSession({ services, store }: Runtime): Promise<void> {
  const [appearance, tokens] = await Promise.all([
    readJson<Appearance>(AsyncStorage, APPEARANCE_STORAGE_KEY),
    services.tokenStorage.readTokens(),
  ]);
  if (store.getState().session.isRestored) return;
  if (appearance) store.dispatch(sessionSlice.actions.setAppearance(appearance));
  store.dispatch(sessionSlice.actions.setTokens(tokens));
}

export async function saveAppearance({ store }: Runtime, appearance: Appearance): Promise<void> {
  store.dispatch(sessionSlice.actions.setAppearance(appearance));
  await AsyncStorage.setItem(APPEARANCE_STORAGE_KEY, JSON.stringify(appearance));
}
