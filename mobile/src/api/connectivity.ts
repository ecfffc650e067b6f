import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Connects TanStack Query to the phone's network and foreground state. "Online" means that the API answers. */
export function monitorConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 204),
    useNativeReachability: false,
  });

  // Both fields are null until NetInfo knows them.
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) =>
      setOnline(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => {
      setFocused(status === 'active');
      // iOS delivers no network change to a suspended app.
      if (status === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}
