import type { ReactElement } from 'react';
import { AppProviders } from './components/providers/AppProviders';
import type { DeviceServices } from './device/deviceServices';
import { RootNavigator } from './navigation/RootNavigator';
import { getRuntime } from './store/runtime';

export function App({ services }: { services: DeviceServices }): ReactElement {
  return (
    <AppProviders runtime={getRuntime(services)}>
      <RootNavigator />
    </AppProviders>
  );
}
