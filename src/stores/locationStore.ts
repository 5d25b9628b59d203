import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@/domain/geo';
import { MINUTE_MS } from '@/domain/time';
import type { Clock } from '@/services/clock';
import type { LocationPermission, LocationProvider, PositionResult } from '@/services/location';

/** An older fix no longer counts as the present position. */
const MAX_FIX_AGE_MS = 5 * MINUTE_MS;
const PERMISSION_FAILURES: DeviceLocation['status'][] = ['undetermined', 'denied', 'blocked'];

/** The reason why there is no position. */
export type LocationFailure =
  Exclude<LocationPermission, 'granted'> | Exclude<PositionResult['status'], 'found'>;

export type DeviceLocation =
  | { status: 'locating' }
  | { status: 'found'; position: Coordinates; fixTimeMs: number }
  | { status: LocationFailure };

export interface LocationState {
  location: DeviceLocation;
  /** Reads the permission and the position again. Shows no prompt. */
  refreshLocation: () => Promise<void>;
  /** Shows the permission prompt where the system allows one, and then refreshes. */
  requestLocation: () => Promise<void>;
  /** Requests the location if the user has never been asked, at most once per launch. */
  requestLocationOnce: () => Promise<void>;
}

export type LocationStore = StoreApi<LocationState>;

interface LocationContext {
  locationProvider: LocationProvider;
  clock: Clock;
}

/** The position is held in memory only. */
export function createLocationStore({ locationProvider, clock }: LocationContext): LocationStore {
  let latestRefreshId = 0;
  let hasPrompted = false;

  function isRecentFix(location: DeviceLocation): boolean {
    return location.status === 'found' && clock.getTimeMs() - location.fixTimeMs < MAX_FIX_AGE_MS;
  }

  return createStore<LocationState>((set, get) => ({
    location: { status: 'locating' },

    async refreshLocation() {
      latestRefreshId += 1;
      const refreshId = latestRefreshId;
      const publishLocation = (location: DeviceLocation) => {
        if (refreshId === latestRefreshId) set({ location });
      };

      const previous = get().location;
      if (previous.status === 'found' && !isRecentFix(previous)) {
        publishLocation({ status: 'locating' });
      }

      const permission = await locationProvider.getPermission();
      if (permission !== 'granted') return publishLocation({ status: permission });
      // With an unchanged permission, the last result stays on screen during a periodic refresh.
      if (PERMISSION_FAILURES.includes(previous.status)) publishLocation({ status: 'locating' });

      const result = await locationProvider.getPosition();
      if (result.status === 'unavailable' && isRecentFix(get().location)) return;
      publishLocation(
        result.status === 'found' ? { ...result, fixTimeMs: clock.getTimeMs() } : result,
      );
    },

    async requestLocation() {
      hasPrompted = true;
      if (get().location.status === 'unavailable') set({ location: { status: 'locating' } });
      await locationProvider.requestPermission();
      await get().refreshLocation();
    },

    async requestLocationOnce() {
      const permission = await locationProvider.getPermission();
      if (permission === 'undetermined' && !hasPrompted) await get().requestLocation();
    },
  }));
}
