import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { createNetInfoMonitor } from '@/services/netInfoMonitor';
import { createSystemClock } from '@/services/systemClock';

import { createDevStore } from './devStore';
import { FAKE_NOAA_PORT, MAIL_RELAY_PORT } from './ports';
import {
  createOffsetClock,
  createScenarioPredictionSource,
  createSimulatedLocationProvider,
  createSimulatedNetworkMonitor,
} from './simulators';

/** The fakes run beside Metro. A phone has its address in the manifest, a browser in its URL. */
function getMetroHostname(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  return hostUri ? new URL(`http://${hostUri}`).hostname : window.location.hostname;
}

export function createDevDependencies() {
  const hostname = getMetroHostname();
  const noaaBaseUrl = `http://${hostname}:${FAKE_NOAA_PORT}`;
  const devStore = createDevStore(AsyncStorage);
  const networkMonitor = createSimulatedNetworkMonitor(devStore, createNetInfoMonitor());
  return {
    devStore,
    noaaBaseUrl,
    feedbackRelayUrl: `http://${hostname}:${MAIL_RELAY_PORT}`,
    networkMonitor,
    clock: createOffsetClock(devStore, createSystemClock()),
    predictionSource: createScenarioPredictionSource(devStore, networkMonitor, noaaBaseUrl),
    locationProvider: createSimulatedLocationProvider(devStore),
  };
}
