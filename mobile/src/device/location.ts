export type LocationResult =
  { status: 'found'; lat: number; lon: number } | { status: 'denied' | 'unavailable' };

export interface LocationService {
  /** Asks for permission when needed. */
  requestLocation: () => Promise<LocationResult>;
}
