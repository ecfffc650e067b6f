import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Returns the focused route's name. It also works outside a navigator. */
export function useCurrentRouteName(): string | undefined {
  const container = use(NavigationContainerRefContext);
  if (!container) throw new Error('The component is outside NavigationContainer');
  const subscribeToState = useCallback(
    (onChange: () => void) => container.addListener('state', onChange),
    [container],
  );
  return useSyncExternalStore(subscribeToState, () => container.getCurrentRoute()?.name);
}
