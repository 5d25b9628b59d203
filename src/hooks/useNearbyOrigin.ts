import { useStore } from 'zustand';

import { useStores } from '@/contexts/DependencyProvider';
import type { Coordinates } from '@/domain/geo';
import type { DeviceLocation } from '@/stores/locationStore';
import type { SearchOrigin } from '@/stores/searchOriginStore';

interface NearbyOrigin {
  /** `searchOrigin` if there is one, else the device's position if it is known. */
  origin: Coordinates | null;
  searchOrigin: SearchOrigin | null;
  location: DeviceLocation;
}

export function useNearbyOrigin(): NearbyOrigin {
  const stores = useStores();
  const { searchOrigin } = useStore(stores.searchOrigin);
  const { location } = useStore(stores.location);
  const position = location.status === 'found' ? location.position : null;
  return { origin: searchOrigin ?? position, searchOrigin, location };
}
