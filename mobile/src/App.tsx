import { useState, type ReactElement } from 'react';
import { AppProviders } from './components/providers/AppProviders';
import type { DeviceServices } from './device/deviceServices';
import { RootNavigator } from './navigation/RootNavigator';
import { createRuntime } from './store/runtime';

export function App({ services }: { services: DeviceServices }): ReactElement {
  const [runtime] = useState(() => createRuntime(services));
  return (
    <AppProviders runtime={runtime}>
      <RootNavigator />
    </AppProviders>
  );
}
