import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { LOCATION_STATES, POSITIONS } from './locations';
import type { Scenario } from './noaa/scenarios';

export interface DevState {
  scenario: Scenario;
  isOffline: boolean;
  position: keyof typeof POSITIONS;
  locationState: keyof typeof LOCATION_STATES;
  /** Added to the system's time. */
  clockOffsetMs: number;
}

export const DEV_STORAGE_KEY = 'fairtide-dev';

export const DEFAULT_DEV_STATE: DevState = {
  scenario: 'normal',
  isOffline: false,
  position: 'fridayHarbor',
  locationState: 'granted',
  clockOffsetMs: 0,
};

/** Browser tests preset any subset of the state: `{ "state": { ... }, "version": 0 }`. */
export function createDevStore(storage: StateStorage) {
  return createStore<DevState>()(
    persist(() => DEFAULT_DEV_STATE, {
      name: DEV_STORAGE_KEY,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}

export type DevStore = ReturnType<typeof createDevStore>;
