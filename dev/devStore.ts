import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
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

export const DEFAULT_DEV_STATE: DevState = {
  scenario: 'normal',
  isOffline: false,
  position: 'fridayHarbor',
  locationState: 'granted',
  clockOffsetMs: 0,
};

/** Browser tests preset any subset of the state: `{ "state": { ... }, "version": 0 }`. */
export function createDevStore() {
  return createStore<DevState>()(
    persist(() => DEFAULT_DEV_STATE, {
      name: 'fairtide-dev',
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
}

export type DevStore = ReturnType<typeof createDevStore>;
