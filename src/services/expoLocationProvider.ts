import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import pTimeout from 'p-timeout';
import { Linking, Platform } from 'react-native';

import type { LocationPermission, LocationProvider, PositionResult } from './location';

const FIX_TIMEOUT_MS = 15_000;
const LAST_KNOWN_LIMITS = { maxAge: 30_000, requiredAccuracy: 200 };

const FIX_OPTIONS = {
  // Android's balanced mode relies on Wi-Fi and cell towers, which are out of range offshore.
  accuracy: Platform.OS === 'android' ? Accuracy.High : Accuracy.Balanced,
  // The dialog would reopen on every refresh.
  mayShowUserSettingsDialog: false,
};

function toPermission({ status, canAskAgain }: LocationPermissionResponse): LocationPermission {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

function getPermission(): Promise<LocationPermission> {
  return getForegroundPermissionsAsync().then(toPermission, () => 'denied');
}

async function readPosition(): Promise<PositionResult> {
  if (!(await hasServicesEnabledAsync())) return { status: 'servicesOff' };
  const { coords } =
    (await getLastKnownPositionAsync(LAST_KNOWN_LIMITS)) ??
    (await getCurrentPositionAsync(FIX_OPTIONS));
  return { status: 'found', position: { lat: coords.latitude, lon: coords.longitude } };
}

/** Android's device-wide location switch is not on the app's own settings page. */
async function openLocationSettings(): Promise<void> {
  return Platform.OS === 'android' && (await getPermission()) === 'granted'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

export function createExpoLocationProvider(): LocationProvider {
  return {
    getPermission,
    requestPermission: () => requestForegroundPermissionsAsync().then(toPermission, () => 'denied'),
    getPosition: () =>
      pTimeout(readPosition(), { milliseconds: FIX_TIMEOUT_MS }).catch(() => ({
        status: 'unavailable',
      })),
    openSystemSettings: () => void openLocationSettings(),
  };
}
