import type { Coordinates } from '@/domain/geo';
import type { LocationPermission } from '@/services/location';

export const POSITIONS = {
  fridayHarbor: { label: 'Friday Harbor', lat: 48.5343, lon: -123.0171 },
  newYork: { label: 'New York', lat: 40.7003, lon: -74.0168 },
  sanFrancisco: { label: 'San Francisco', lat: 37.8087, lon: -122.4098 },
  keyWest: { label: 'Key West', lat: 24.5611, lon: -81.8021 },
  honolulu: { label: 'Honolulu', lat: 21.3045, lon: -157.8668 },
  juneau: { label: 'Juneau', lat: 58.2986, lon: -134.4082 },
  inland: { label: 'Denver (inland)', lat: 39.7392, lon: -104.9903 },
} satisfies Record<string, Coordinates & { label: string }>;

export const LOCATION_STATES = {
  granted: { label: 'Allowed', permission: 'granted' },
  undetermined: { label: 'Not asked yet', permission: 'undetermined' },
  denied: { label: 'Denied', permission: 'denied' },
  blocked: { label: 'Denied permanently', permission: 'blocked' },
  servicesOff: { label: 'Services off', permission: 'granted' },
  noFix: { label: 'No fix', permission: 'granted' },
} satisfies Record<string, { label: string; permission: LocationPermission }>;
