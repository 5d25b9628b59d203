import { startNoaaServerProcess } from '@test/fakes/noaaServerProcess';

import { getDefaultVariant, isWeakAndVariable } from '@/domain/station';
import { containsTime, getDayRange } from '@/domain/time';
import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';
import { createNoaaPredictionSource } from '@/services/noaa/noaaPredictionSource';

// One source sends 100 requests a minute, so each batch of stations has its own.
const BATCH_SIZE = 100;
const TEST_TIMEOUT_MS = 300_000;

let server;

beforeAll(async () => {
  server = await startNoaaServerProcess();
});

afterAll(() => server.close());

async function findFailure(source, station) {
  const range = getDayRange('2027-01-11', station.timeZone);
  const request = { station, variant: getDefaultVariant(station), range, priority: 'screen' };
  const outcome = await source.fetchEvents(request).then(
    (events) =>
      events.some(({ time }) => containsTime(range, Date.parse(time))) ? 'table' : 'empty',
    (error) => error.kind,
  );
  const expectedOutcome = isWeakAndVariable(request) ? 'weakAndVariable' : 'table';
  return outcome === expectedOutcome ? null : `${station.id}: ${outcome}`;
}

it(
  'gives every catalog station events for a day, unless it is weak and variable',
  async () => {
    const failures = [];
    for (let index = 0; index < BUNDLED_STATIONS.length; index += BATCH_SIZE) {
      const source = createNoaaPredictionSource({ baseUrl: server.url });
      const batch = BUNDLED_STATIONS.slice(index, index + BATCH_SIZE);
      failures.push(...(await Promise.all(batch.map((station) => findFailure(source, station)))));
    }
    expect(failures).toHaveLength(6252);
    expect(failures.filter(Boolean)).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
