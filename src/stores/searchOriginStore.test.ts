import { createFakeLocationProvider } from '@test/fakes/locationProvider';
import { createFakeStorage } from '@test/fakes/storage';

import { loadSearchOriginStore } from './searchOriginStore';

const SEATTLE = { name: 'Seattle', state: 'WA', lat: 47.6, lon: -122.3 };

async function getOriginAfterRestart(permission) {
  const context = {
    storage: createFakeStorage(),
    locationProvider: createFakeLocationProvider({ permission }),
    onWriteError: jest.fn(),
  };
  (await loadSearchOriginStore(context)).setState({ searchOrigin: SEATTLE });
  return (await loadSearchOriginStore(context)).getState().searchOrigin;
}

it('keeps the origin after a restart without the location permission', async () => {
  expect(await getOriginAfterRestart('denied')).toEqual(SEATTLE);
});

it('starts from the device position after a restart with the permission', async () => {
  expect(await getOriginAfterRestart('granted')).toBeNull();
});
