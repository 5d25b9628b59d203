import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/services/clock';
import type { LocationProvider } from '@/services/location';
import type { NetworkMonitor } from '@/services/networkMonitor';
import { createNoaaPredictionSource } from '@/services/noaa/noaaPredictionSource';
import { PredictionError, type PredictionSource } from '@/services/predictionSource';

import type { DevState } from './devStore';
import { LOCATION_STATES, POSITIONS } from './locations';
import { getScenarioBaseUrl, type Scenario } from './noaa/scenarios';

type Store = StoreApi<DevState>;

const FIX_TIMEOUT_MS = 15_000;

// On a phone, location settings change outside the app, and the clock reports the return to it.
const CLOCK_NOTIFYING_FIELDS = ['clockOffsetMs', 'position', 'locationState'] as const;

function combineUnsubscribers(...unsubscribers: (() => void)[]): () => void {
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function createOffsetClock(store: Store, systemClock: Clock): Clock {
  return {
    getTimeMs: () => systemClock.getTimeMs() + store.getState().clockOffsetMs,
    getTimeZone: () => systemClock.getTimeZone(),
    subscribe: (listener) =>
      combineUnsubscribers(
        systemClock.subscribe(listener),
        store.subscribe((state, previousState) => {
          if (CLOCK_NOTIFYING_FIELDS.some((field) => state[field] !== previousState[field]))
            listener();
        }),
      ),
  };
}

/** Offline when either the dev panel or the system says so. */
export function createSimulatedNetworkMonitor(
  store: Store,
  systemMonitor: NetworkMonitor,
): NetworkMonitor {
  const isOnline = () => systemMonitor.isOnline() && !store.getState().isOffline;
  return {
    isOnline,
    subscribe(listener) {
      let wasOnline = isOnline();
      const notifyOnChange = () => {
        if (wasOnline === isOnline()) return;
        wasOnline = isOnline();
        listener();
      };
      return combineUnsubscribers(
        systemMonitor.subscribe(notifyOnChange),
        store.subscribe(notifyOnChange),
      );
    },
  };
}

/** The production client, pointed at the selected scenario of the fake server at `origin`. */
export function createScenarioPredictionSource(
  store: Store,
  networkMonitor: NetworkMonitor,
  origin: string,
): PredictionSource {
  const sources: Partial<Record<Scenario, PredictionSource>> = {};

  function getSource(): PredictionSource {
    // A loopback server stays reachable when the computer is offline.
    if (!networkMonitor.isOnline()) throw new PredictionError('offline', 'The device is offline.');
    const { scenario } = store.getState();
    const baseUrl = getScenarioBaseUrl(origin, scenario);
    return (sources[scenario] ??= createNoaaPredictionSource({ baseUrl }));
  }

  return {
    fetchEvents: async (request) => getSource().fetchEvents(request),
    fetchCurve: async (request) => getSource().fetchCurve(request),
  };
}

/** The simulated user allows the first prompt, and allows location in the system settings. */
export function createSimulatedLocationProvider(store: Store): LocationProvider {
  const getPermission = async () => LOCATION_STATES[store.getState().locationState].permission;
  const grantPermission = () => store.setState({ locationState: 'granted' });
  return {
    getPermission,
    requestPermission() {
      if (store.getState().locationState === 'undetermined') grantPermission();
      return getPermission();
    },
    async getPosition() {
      const { locationState, position } = store.getState();
      if (locationState === 'servicesOff') return { status: 'servicesOff' };
      if (locationState === 'noFix') {
        await new Promise((resolve) => setTimeout(resolve, FIX_TIMEOUT_MS));
      }
      if (locationState !== 'granted') return { status: 'unavailable' };
      const { lat, lon } = POSITIONS[position];
      return { status: 'found', position: { lat, lon } };
    },
    openSystemSettings: grantPermission,
  };
}
