import fc from 'fast-check';

import { toPredictions } from '@/domain/cacheRecord';
import { getFavoriteVariant } from '@/domain/favorites';
import { hasPublishedCurve, isWeakAndVariable, listVariants } from '@/domain/station';
import { findRecord } from '@/domain/stationCache';
import { addCalendarDays, DAY_MS, HOUR_MS, MINUTE_MS, toTimeRange } from '@/domain/time';
import { createFakeClock } from '@test/fakes/clock';
import { createFakePredictionSource } from '@test/fakes/predictionSource';
import { getStation } from '@test/fakes/stations';
import { createDevice, flushPromises, launchEngine } from '@test/offlineEngine';

// Reference and subordinate tides, harmonic and weak currents, and a station in Guam.
const STATIONS = ['9449880', '8533941', 'PUG1701', 'ACT5971', '1630000'].map(getStation);
const DEVICE_TIME_ZONE = 'America/New_York';
const referenceSource = createFakePredictionSource();

const targetArbitrary = fc
  .tuple(fc.constantFrom(...STATIONS), fc.nat(2))
  .map(([station, index]) => {
    const variants = listVariants(station);
    return { stationId: station.id, variant: variants[index % variants.length] };
  });

const createCommand = (type, value = fc.constant(null), weight = 1) => ({
  arbitrary: fc.record({ type: fc.constant(type), value }),
  weight,
});

const commandArbitrary = fc.oneof(
  createCommand('star', targetArbitrary, 4),
  createCommand('unstar', targetArbitrary),
  createCommand('changeVariant', targetArbitrary, 2),
  createCommand(
    'advanceClock',
    fc.constantFrom(MINUTE_MS, 31 * MINUTE_MS, 7 * HOUR_MS, DAY_MS, 5 * DAY_MS, 15 * DAY_MS),
    4,
  ),
  createCommand('setOnline', fc.boolean()),
  createCommand(
    'setServiceFault',
    fc.constantFrom(null, null, 'service', 'noData', 'throttled', 'curve', 'short', 'hang'),
    2,
  ),
  createCommand('setDiskFull', fc.boolean()),
  createCommand('restart', fc.constant(null), 2),
);

/** One run of the app. After `kill`, its pending and later storage calls have no effect. */
async function launchProcess(device) {
  let isKilled = false;
  const storage = Object.fromEntries(
    ['getItem', 'setItem', 'removeItem', 'getAllKeys'].map((method) => [
      method,
      (...parameters) => (isKilled ? new Promise(() => {}) : device.storage[method](...parameters)),
    ]),
  );
  const engine = await launchEngine({ ...device, storage });
  const kill = () => {
    isKilled = true;
    engine.stop();
  };
  return { ...engine, kill };
}

async function createSimulation() {
  // The sequences cross the end of DST on November 1.
  const device = createDevice({ clock: createFakeClock('2026-10-20T18:00:00Z', DEVICE_TIME_ZONE) });
  const source = device.predictionSource;
  const { fetchEvents } = source;
  const simulation = {
    device,
    process: await launchProcess(device),
    /** The model: each favorite's variant, in list order. */
    expectedVariants: new Map(),
    /** The last date reported so far for each favorite, in any variant. */
    reportedDates: new Map(),
  };
  const changeFavorites = (action, parameters, updateModel) => {
    simulation.process.favorites.getState()[action](...parameters);
    if (!device.storage.isFull) updateModel(simulation.expectedVariants);
  };

  simulation.commands = {
    star: ({ stationId, variant }) =>
      changeFavorites('addFavorite', [stationId, variant], (model) => {
        if (!model.has(stationId)) model.set(stationId, variant);
      }),
    unstar: ({ stationId }) =>
      changeFavorites('removeFavorite', [stationId], (model) => {
        model.delete(stationId);
        simulation.reportedDates.delete(stationId);
      }),
    changeVariant: ({ stationId, variant }) =>
      changeFavorites('setFavoriteVariant', [stationId, variant], (model) => {
        if (model.has(stationId)) model.set(stationId, variant);
      }),
    advanceClock: device.clock.advanceTime,
    setOnline: device.networkMonitor.setOnline,
    setDiskFull: (isFull) => (device.storage.isFull = isFull),
    setServiceFault: (fault) => {
      source.fetchEvents = (request) =>
        fetchEvents(request).then((events) => (fault === 'short' ? events.slice(0, 50) : events));
      if (fault === 'curve') source.failWith('timeout', 'curve');
      else source.failWith(['short', 'hang'].includes(fault) ? null : fault);
      if (fault === 'hang') source.suspend();
      else source.resume();
    },
    restart: async () => {
      simulation.process.kill();
      simulation.process = await launchProcess(device);
    },
  };
  return simulation;
}

function expectFavoritesIntact({ process, expectedVariants }) {
  const variants = process.favorites
    .getState()
    .favorites.map((favorite) => [
      favorite.stationId,
      getFavoriteVariant(favorite, getStation(favorite.stationId)),
    ]);
  expect(variants).toEqual([...expectedVariants]);
}

/** Compares the stored text, not the copy in memory, with what the service gives for `range`. */
async function expectRangeStored(storage, request) {
  const text = storage.items.get(`fairtide:predictions:${request.station.id}:${request.variant}`);
  const { events, curve } = toPredictions(JSON.parse(text).data);
  const { startMs, endMs } = request.range;
  const serializeInRange = (list) =>
    list
      .filter(({ time }) => Date.parse(time) >= startMs && Date.parse(time) < endMs)
      .map((event) => `${event.time} ${event.kind} ${event.heightM ?? event.speedKn}`)
      .join();
  expect(serializeInRange(events)).toBe(
    serializeInRange(await referenceSource.fetchEvents(request)),
  );
  if (!hasPublishedCurve(request)) return;
  expect(curve.startMs).toBeLessThanOrEqual(startMs);
  expect(curve.startMs + (curve.values.length - 1) * curve.intervalMs).toBeGreaterThanOrEqual(
    endMs,
  );
}

async function expectReportedDaysStored({ device, process, expectedVariants, reportedDates }) {
  for (const stationId of expectedVariants.keys()) {
    const station = getStation(stationId);
    const lastDates = [''];
    for (const { variant } of process.getStationCache(stationId).records) {
      for (const timeZone of [station.timeZone, DEVICE_TIME_ZONE]) {
        const range = toTimeRange(process.getStatus(stationId, variant, timeZone).entry, timeZone);
        await expectRangeStored(device.storage, { station, variant, range });
      }
      lastDates.push(process.getStatus(stationId, variant).entry.toDate);
    }
    const lastDate = lastDates.sort().at(-1);
    expect(lastDate >= (reportedDates.get(stationId) ?? '')).toBe(true);
    reportedDates.set(stationId, lastDate);
  }
}

async function runSequence(sequence, checkEnd) {
  const simulation = await createSimulation();
  try {
    for (const { type, value } of sequence) {
      await simulation.commands[type](value);
      await flushPromises();
      if (checkEnd) continue;
      expectFavoritesIntact(simulation);
      await expectReportedDaysStored(simulation);
    }
    await checkEnd?.(simulation);
  } finally {
    simulation.process.kill();
  }
}

async function clearFaultsAndWait({ commands }) {
  commands.setDiskFull(false);
  commands.setServiceFault(null);
  commands.setOnline(true);
  await flushPromises();
  for (let tickCount = 0; tickCount < 2; tickCount += 1) {
    commands.advanceClock(30 * MINUTE_MS);
    await flushPromises();
  }
}

const sequenceArbitrary = fc.array(commandArbitrary, { minLength: 10, maxLength: 40, size: 'max' });

it('loses no favorite and no reported day in any sequence of changes and faults', () =>
  fc.assert(
    fc.asyncProperty(sequenceArbitrary, (sequence) => runSequence(sequence)),
    { numRuns: 100 },
  ));

it('stores exactly the 14 days of each favorite within an hour after the faults end', () =>
  fc.assert(
    fc.asyncProperty(sequenceArbitrary, (sequence) =>
      runSequence(sequence, async (simulation) => {
        await clearFaultsAndWait(simulation);
        for (const station of STATIONS) {
          const variant = simulation.expectedVariants.get(station.id);
          const cache = simulation.process.getStationCache(station.id);
          const isStored = variant !== undefined && !isWeakAndVariable({ station, variant });
          expect(cache.keyedVariants).toEqual(isStored ? [variant] : []);
          if (!findRecord(cache, variant)) continue;
          for (const timeZone of [station.timeZone, DEVICE_TIME_ZONE]) {
            const { entry, today } = simulation.process.getStatus(station.id, variant, timeZone);
            expect(entry).toMatchObject({ state: 'fresh', toDate: addCalendarDays(today, 13) });
          }
        }
      }),
    ),
    { numRuns: 60 },
  ));
