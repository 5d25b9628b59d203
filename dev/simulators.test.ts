import { createFakeClock } from '@test/fakes/clock';
import { createFakeNetworkMonitor } from '@test/fakes/networkMonitor';
import { getStation } from '@test/fakes/stations';
import { startHttpServer } from '@test/httpServer';
import { createStore } from 'zustand/vanilla';

import {
  createOffsetClock,
  createScenarioPredictionSource,
  createSimulatedLocationProvider,
  createSimulatedNetworkMonitor,
} from './simulators';

function createStoreWith(state) {
  return createStore(() => state);
}

describe('createOffsetClock', () => {
  it('adds the offset to the system time', () => {
    const store = createStoreWith({ clockOffsetMs: 3_600_000 });
    const clock = createOffsetClock(store, createFakeClock('2026-07-15T18:00Z'));
    expect(clock.getTimeMs()).toBe(Date.parse('2026-07-15T19:00Z'));
  });

  it('notifies for system ticks, offset changes and location changes only', () => {
    const store = createStoreWith({ clockOffsetMs: 0 });
    const systemClock = createFakeClock();
    const listener = jest.fn();
    createOffsetClock(store, systemClock).subscribe(listener);
    systemClock.advanceTime(60_000);
    store.setState({ clockOffsetMs: 1000 });
    store.setState({ locationState: 'denied' });
    store.setState({ isOffline: true });
    expect(listener).toHaveBeenCalledTimes(3);
  });
});

describe('createSimulatedNetworkMonitor', () => {
  it('stays offline until both the panel and the system are online', () => {
    const store = createStoreWith({ isOffline: false });
    const systemMonitor = createFakeNetworkMonitor();
    const monitor = createSimulatedNetworkMonitor(store, systemMonitor);
    const states = [];
    monitor.subscribe(() => states.push(monitor.isOnline()));
    store.setState({ isOffline: true });
    systemMonitor.setOnline(false);
    store.setState({ isOffline: false });
    systemMonitor.setOnline(true);
    expect(states).toEqual([false, true]);
  });
});

describe('createScenarioPredictionSource', () => {
  const request = {
    station: getStation('9449880'),
    variant: 'MLLW',
    range: { startMs: 0, endMs: 86_400_000 },
    priority: 'screen',
  };
  let server;
  let requestPaths;

  beforeEach(async () => {
    requestPaths = [];
    server = await startHttpServer(({ url }, response) => {
      requestPaths.push(url.split('?')[0]);
      response.end();
    });
  });

  afterEach(() => server.close());

  it('sends each request to the scenario that is selected at that time', async () => {
    const store = createStoreWith({ scenario: 'normal' });
    const source = createScenarioPredictionSource(store, createFakeNetworkMonitor(), server.url);
    await Promise.allSettled([source.fetchEvents(request)]);
    store.setState({ scenario: 'throttled' });
    await Promise.allSettled([source.fetchEvents(request)]);
    expect(requestPaths).toEqual(['/api/prod/datagetter', '/throttled/api/prod/datagetter']);
  });

  it('fails without a request when offline', async () => {
    const store = createStoreWith({ scenario: 'normal' });
    const monitor = createFakeNetworkMonitor(false);
    const result = createScenarioPredictionSource(store, monitor, server.url).fetchCurve(request);
    await expect(result).rejects.toMatchObject({ kind: 'offline' });
    expect(requestPaths).toEqual([]);
  });
});

describe('createSimulatedLocationProvider', () => {
  function createProvider(locationState) {
    return createSimulatedLocationProvider(createStoreWith({ locationState, position: 'newYork' }));
  }

  it.each([
    ['undetermined', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'blocked'],
  ])('answers a prompt in the state %s with %s', async (locationState, expectedPermission) => {
    expect(await createProvider(locationState).requestPermission()).toBe(expectedPermission);
  });

  it('reports the selected position', async () => {
    expect(await createProvider('granted').getPosition()).toEqual({
      status: 'found',
      position: { lat: expect.closeTo(40.7, 1), lon: expect.closeTo(-74, 1) },
    });
  });

  it('reports that location services are off', async () => {
    expect(await createProvider('servicesOff').getPosition()).toEqual({ status: 'servicesOff' });
  });
});
