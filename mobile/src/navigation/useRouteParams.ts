import { useRoute } from '@react-navigation/native';
import type { RootRoutes } from './rootRoutes';

export function useRouteParams<RouteName extends keyof RootRoutes>(): RootRoutes[RouteName] {
  return useRoute().params as RootRoutes[RouteName];
}
