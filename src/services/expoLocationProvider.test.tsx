import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { createExpoLocationProvider } from './expoLocationProvider';

jest.mock('expo-location');

const provider = createExpoLocationProvider();
const location = jest.mocked(Location);

function createFix(latitude, longitude) {
  return { coords: { latitude, longitude } };
}

/** Like the native module, withholds a last known fix that is older than `maxAge`. */
function setLastKnownFix(fix, ageMs) {
  location.getLastKnownPositionAsync.mockImplementation(async ({ maxAge = Infinity } = {}) =>
    ageMs <= maxAge ? fix : null,
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getCurrentPositionAsync.mockResolvedValue(createFix(48, -123));
});

it.each([
  ['undetermined', true, 'undetermined'],
  ['granted', true, 'granted'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  expect(await provider.getPermission()).toBe(expected);
});

it('reports a failed permission request as a denial', async () => {
  location.requestForegroundPermissionsAsync.mockRejectedValue(new Error('No activity.'));
  expect(await provider.requestPermission()).toBe('denied');
});

it('uses a last known fix that is seconds old', async () => {
  setLastKnownFix(createFix(41, -71), 5000);
  expect(await provider.getPosition()).toEqual({
    status: 'found',
    position: { lat: 41, lon: -71 },
  });
});

it('ignores a last known fix that is minutes old', async () => {
  setLastKnownFix(createFix(41, -71), 180_000);
  expect((await provider.getPosition()).position).toEqual({ lat: 48, lon: -123 });
});

it('reports disabled location services', async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await provider.getPosition()).toEqual({ status: 'servicesOff' });
});

it('reports a rejected fix as unavailable', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('No satellites.'));
  expect(await provider.getPosition()).toEqual({ status: 'unavailable' });
});

it('times out after 15 s without a fix', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = provider.getPosition();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toEqual({ status: 'unavailable' });
});

it('opens the app settings for a blocked permission', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  provider.openSystemSettings();
  await jest.advanceTimersByTimeAsync(0);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('opens the page with the location switch when the permission is granted', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  provider.openSystemSettings();
  await jest.advanceTimersByTimeAsync(0);
  const expectedCall = Platform.select({ android: Linking.sendIntent, ios: Linking.openSettings });
  expect(expectedCall).toHaveBeenCalledTimes(1);
});
