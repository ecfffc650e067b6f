import { createRuntime, type Runtime } from '../store/runtime';
import { sessionSlice } from '../store/sessionSlice';
import type { DeviceServices } from './deviceServices';

const appRuntimes = new WeakMap<DeviceServices, Runtime>();

/** Refresh tokens rotate, so a second session in the app's process would invalidate the app's tokens. */
export function shareRuntimeWithBackgroundTask(runtime: Runtime): void {
  appRuntimes.set(runtime.services, runtime);
}

/** Returns the running app's runtime, or else one with the stored session. */
export async function getBackgroundRuntime(services: DeviceServices): Promise<Runtime> {
  const appRuntime = appRuntimes.get(services);
  if (appRuntime) return appRuntime;

  const runtime = createRuntime(services);
  runtime.store.dispatch(sessionSlice.actions.setTokens(await services.tokenStorage.readTokens()));
  return runtime;
}
