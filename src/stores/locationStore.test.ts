import { MINUTE_MS } from '@/domain/time';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeLocationProvider, FRIDAY_HARBOR } from '@test/fakes/locationProvider';

import { createLocationStore } from './locationStore';

const NO_FIX = { status: 'unavailable' };

async function createRefreshedStore(positionResult?) {
  const locationProvider = createFakeLocationProvider({ permission: 'granted', positionResult });
  const clock = createFakeClock();
  const store = createLocationStore({ locationProvider, clock });
  const { refreshLocation } = store.getState();
  await refreshLocation();
  const getLocation = () => store.getState().location;
  return { store, locationProvider, clock, refreshLocation, getLocation };
}

it('keeps a one-minute-old position through a failed fix', async () => {
  const { locationProvider, clock, refreshLocation, getLocation } = await createRefreshedStore();
  locationProvider.positionResult = NO_FIX;
  clock.advanceTime(MINUTE_MS);
  await refreshLocation();
  expect(getLocation().position).toEqual(FRIDAY_HARBOR);
});

it('drops a five-minute-old position after a failed fix', async () => {
  const { locationProvider, clock, refreshLocation, getLocation } = await createRefreshedStore();
  locationProvider.positionResult = NO_FIX;
  clock.advanceTime(5 * MINUTE_MS);
  await refreshLocation();
  expect(getLocation()).toEqual(NO_FIX);
});

it('drops the position when the permission is revoked', async () => {
  const { locationProvider, refreshLocation, getLocation } = await createRefreshedStore();
  locationProvider.permission = 'blocked';
  await refreshLocation();
  expect(getLocation()).toEqual({ status: 'blocked' });
});

it('ignores a fix that arrives after a later refresh', async () => {
  const { locationProvider, refreshLocation, getLocation } = await createRefreshedStore();
  let resolveFix;
  locationProvider.positionResult = new Promise((resolve) => (resolveFix = resolve));
  const earlierRefresh = refreshLocation();
  locationProvider.permission = 'denied';
  await refreshLocation();
  resolveFix({ status: 'found', position: FRIDAY_HARBOR });
  await earlierRefresh;
  expect(getLocation()).toEqual({ status: 'denied' });
});

it.each(['unavailable', 'servicesOff'])(
  'holds the status "%s" during a periodic retry',
  async (status) => {
    const { store, refreshLocation } = await createRefreshedStore({ status });
    const statuses = [];
    store.subscribe(({ location }) => statuses.push(location.status));
    await refreshLocation();
    expect(statuses).toEqual([status]);
  },
);

it('shows progress during a retry that the user requests', async () => {
  const { store, getLocation } = await createRefreshedStore(NO_FIX);
  void store.getState().requestLocation();
  expect(getLocation()).toEqual({ status: 'locating' });
});
