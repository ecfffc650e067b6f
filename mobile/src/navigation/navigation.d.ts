import type { RootRoutes } from './rootRoutes';

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation by merging into this interface.
    interface RootParamList extends RootRoutes {}
  }
}
