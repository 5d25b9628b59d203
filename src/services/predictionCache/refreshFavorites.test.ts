import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { getStation } from '@test/fakes/stations';
import { createDevice, flushPromises, launchEngine, listRecordKeys } from '@test/offlineEngine';

const FRIDAY_HARBOR = '9449880';
const SEATTLE = '9447130';
const MLLW_KEY = 'fairtide:predictions:9449880:MLLW';
const MSL_KEY = 'fairtide:predictions:9449880:MSL';

let device;
let engine;

beforeEach(async () => {
  device = createDevice();
  engine = await launchEngine(device);
});

afterEach(() => engine.stop());

async function restartApp() {
  engine.stop();
  engine = await launchEngine(device);
}

async function changeFavorites(action, ...parameters) {
  engine.favorites.getState()[action](...parameters);
  await flushPromises();
}

async function advanceClock(durationMs) {
  device.clock.advanceTime(durationMs);
  await flushPromises();
}

async function setOnline(isOnline) {
  device.networkMonitor.setOnline(isOnline);
  await flushPromises();
}

const addFavorite = (id = FRIDAY_HARBOR, variant = 'MLLW') =>
  changeFavorites('addFavorite', id, variant);
const getStatus = (variant = 'MLLW') => engine.getStatus(FRIDAY_HARBOR, variant);
const countRefreshes = () =>
  device.predictionSource.requests.filter(({ resource }) => resource === 'events').length;

describe('starring', () => {
  it('stores today through today + 13', async () => {
    await addFavorite();
    expect(getStatus().entry).toMatchObject({ fromDate: '2026-07-15', toDate: '2026-07-28' });
  });

  it('requests no curve for a subordinate station', async () => {
    await addFavorite('8533941');
    expect(device.predictionSource.requests.map(({ resource }) => resource)).toEqual(['events']);
    expect(engine.getStatus('8533941', 'MLLW').state).toBe('fresh');
  });

  it('requests nothing for a weak and variable bin', async () => {
    await addFavorite('ACT5971', String(getStation('ACT5971').defaultBin));
    await advanceClock(2 * DAY_MS);
    expect(countRefreshes()).toBe(0);
  });

  it('fetches on reconnect when it happens offline', async () => {
    await setOnline(false);
    await addFavorite();
    expect(getStatus().state).toBe('notSaved');
    await setOnline(true);
    expect(getStatus().state).toBe('fresh');
  });
});

describe('the daily refresh', () => {
  beforeEach(() => addFavorite());

  it('sends no request at a second launch on the same day', async () => {
    await advanceClock(HOUR_MS);
    await restartApp();
    expect(countRefreshes()).toBe(1);
  });

  it('extends the window on a new day, although the record is under 24 hours old', async () => {
    await advanceClock(14 * HOUR_MS);
    expect(getStatus().entry).toMatchObject({ fromDate: '2026-07-16', toDate: '2026-07-29' });
  });

  it('covers the new dates after the device changes zone', async () => {
    device.clock.getTimeZone = () => 'Pacific/Guam';
    await advanceClock(MINUTE_MS);
    expect(engine.getStatus(FRIDAY_HARBOR, 'MLLW', 'Pacific/Guam').entry.toDate).toBe('2026-07-29');
  });

  it('covers today after the clock is set back', async () => {
    await advanceClock(-3 * DAY_MS);
    expect(getStatus().entry).toMatchObject({ fromDate: '2026-07-12', state: 'fresh' });
  });

  it('keeps the record of a favorite that the catalog no longer lists', async () => {
    device.findStation = () => undefined;
    await restartApp();
    await advanceClock(2 * DAY_MS);
    expect(listRecordKeys(device.storage)).toEqual([MLLW_KEY]);
  });

  it('serves the stored record while a request hangs', async () => {
    device.predictionSource.suspend();
    await advanceClock(DAY_MS);
    await restartApp();
    expect(getStatus()).toMatchObject({ state: 'stale', isRefreshing: true });
  });
});

describe('a failed refresh', () => {
  const truncateEvents = (source, transform) => {
    const { fetchEvents } = source;
    source.fetchEvents = async (request) => transform(await fetchEvents(request));
  };

  it.each([
    ['a no-data body', ({ predictionSource }) => predictionSource.failWith('noData')],
    ['HTTP 503', ({ predictionSource }) => predictionSource.failWith('service')],
    ['a failed curve', ({ predictionSource }) => predictionSource.failWith('timeout', 'curve')],
    ['an empty result', ({ predictionSource }) => truncateEvents(predictionSource, () => [])],
    [
      'a shorter result',
      ({ predictionSource }) => truncateEvents(predictionSource, (events) => events.slice(0, 60)),
    ],
    ['a full disk', ({ storage }) => (storage.isFull = true)],
  ])('keeps the record and schedules a retry after %s', async (_name, injectFault) => {
    await addFavorite();
    const expectedText = device.storage.items.get(MLLW_KEY);
    injectFault(device);
    await advanceClock(DAY_MS);
    expect(device.storage.items.get(MLLW_KEY)).toBe(expectedText);
    expect(getStatus()).toMatchObject({
      state: 'stale',
      entry: { toDate: '2026-07-28' },
      retry: { timeMs: Date.parse('2026-07-16T18:01:00Z') },
    });
  });

  it('is retried after 1, 5 and 30 minutes, then every 30, across restarts', async () => {
    device.predictionSource.failWith('service');
    await addFavorite();
    const retryMinutes = [];
    for (let minute = 1; minute <= 70; minute += 1) {
      const previousCount = countRefreshes();
      await advanceClock(MINUTE_MS);
      await restartApp();
      if (countRefreshes() > previousCount) retryMinutes.push(minute);
    }
    expect(retryMinutes).toEqual([1, 6, 36, 66]);
  });

  it('is retried on time between two clock ticks', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask'] });
    device.clock.getTimeMs = () => Date.now();
    device.predictionSource.failWith('service');
    await addFavorite();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    jest.useRealTimers();
    await flushPromises();
    expect(countRefreshes()).toBe(2);
  });

  it('is forgotten once a retry succeeds', async () => {
    device.predictionSource.failWith('service');
    await addFavorite();
    device.predictionSource.failWith(null);
    await advanceClock(MINUTE_MS);
    expect(getStatus()).toMatchObject({ state: 'fresh', retry: null });
  });

  it.each([
    ['timeout', 2],
    ['service', 1],
  ])('of kind %s has made %i attempts after a reconnect', async (errorKind, expectedCount) => {
    device.predictionSource.failWith(errorKind);
    await addFavorite();
    await setOnline(false);
    await setOnline(true);
    expect(countRefreshes()).toBe(expectedCount);
  });

  it('stops the queued refreshes from sending requests when NOAA throttles', async () => {
    await setOnline(false);
    for (const id of [FRIDAY_HARBOR, SEATTLE, '8518750', '8443970']) await addFavorite(id);
    device.predictionSource.failWith('throttled');
    device.predictionSource.suspend();
    await setOnline(true);
    device.predictionSource.resume();
    await flushPromises();
    expect(countRefreshes()).toBe(2);
    expect(engine.getStatus('8443970', 'MLLW').retry.reason).toBe('throttled');
  });
});

describe('changing the variant', () => {
  beforeEach(() => addFavorite());

  it('keeps the previous record while the new one cannot be fetched', async () => {
    await setOnline(false);
    await changeFavorites('setFavoriteVariant', FRIDAY_HARBOR, 'MSL');
    await advanceClock(2 * DAY_MS);
    await restartApp();
    expect(getStatus('MLLW').entry.toDate).toBe('2026-07-28');
  });

  it('removes the previous record after the new one is stored', async () => {
    await changeFavorites('setFavoriteVariant', FRIDAY_HARBOR, 'MSL');
    await advanceClock(10 * MINUTE_MS);
    expect(listRecordKeys(device.storage)).toEqual([MSL_KEY]);
  });

  it('fetches the latest choice when an earlier one is in flight', async () => {
    device.predictionSource.suspend();
    await changeFavorites('setFavoriteVariant', FRIDAY_HARBOR, 'MSL');
    await changeFavorites('setFavoriteVariant', FRIDAY_HARBOR, 'MHW');
    device.predictionSource.resume();
    await flushPromises();
    expect(getStatus('MHW').state).toBe('fresh');
  });
});

describe('unstarring', () => {
  it('removes the record of a request that was in flight', async () => {
    device.predictionSource.suspend();
    await addFavorite();
    await changeFavorites('removeFavorite', FRIDAY_HARBOR);
    device.predictionSource.resume();
    await flushPromises();
    await advanceClock(10 * MINUTE_MS);
    expect(listRecordKeys(device.storage)).toEqual([]);
  });

  it('removes the record at the next launch', async () => {
    await addFavorite();
    await changeFavorites('removeFavorite', FRIDAY_HARBOR);
    await restartApp();
    expect(listRecordKeys(device.storage)).toEqual([]);
  });

  it('can be undone offline with the predictions intact', async () => {
    await addFavorite();
    await setOnline(false);
    const [favorite] = engine.favorites.getState().favorites;
    await changeFavorites('removeFavorite', FRIDAY_HARBOR);
    await advanceClock(MINUTE_MS);
    await changeFavorites('restoreFavorite', favorite);
    await advanceClock(HOUR_MS);
    expect(getStatus().state).toBe('fresh');
  });
});
