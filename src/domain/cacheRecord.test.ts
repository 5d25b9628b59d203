import fc from 'fast-check';

import { getStation } from '@test/fakes/stations';

import { createCacheRecord, toPredictions } from './cacheRecord';
import { DAY_MS, HOUR_MS } from './time';

const startMs = Date.parse('2026-06-01T07:00:00Z');
const range = { startMs, endMs: startMs + 14 * DAY_MS };
const SAMPLE_COUNT = 14 * 24 + 1;

/** Events every `intervalHours`, from `firstHour` to `lastHour` after the start of the range. */
function listEvents(firstHour, lastHour, intervalHours, fields) {
  const length = Math.floor((lastHour - firstHour) / intervalHours) + 1;
  return Array.from({ length }, (_, index) => ({
    time: new Date(startMs + (firstHour + index * intervalHours) * HOUR_MS).toISOString(),
    ...(fields ?? { stationId: '9449880', datum: 'MLLW', kind: 'H', heightM: -0.891 }),
  }));
}

function createRecord(overrides) {
  return createCacheRecord({
    station: getStation('9449880'),
    variant: 'MLLW',
    range,
    fetchedAtMs: startMs,
    events: listEvents(-72, 408, 6),
    curve: null,
    ...overrides,
  });
}

const createCurve = (values) => ({ startMs, intervalMs: HOUR_MS, values });

it('preserves heights given to the millimeter', () => {
  const heightsMm = fc.array(fc.integer({ min: -15_000, max: 15_000 }), {
    minLength: SAMPLE_COUNT,
    maxLength: SAMPLE_COUNT,
  });
  fc.assert(
    fc.property(heightsMm, (values) => {
      const curve = createCurve(values.map((heightMm) => heightMm / 1000));
      const events = listEvents(-72, 408, 6);
      expect(toPredictions(createRecord({ events, curve }))).toEqual({ events, curve });
    }),
    { numRuns: 20 },
  );
});

describe('at a current station', () => {
  const fields = { stationId: 'PUG1701', bin: 33, kind: 'ebb', speedKn: 7.2097, directionDeg: 281 };
  const events = listEvents(-72, 408, 3, fields);
  const curve = createCurve(Array(SAMPLE_COUNT).fill(-370.9 / 51.4444));
  const record = createRecord({ station: getStation('PUG1701'), variant: '33', events, curve });

  it('preserves the events', () => {
    expect(toPredictions(record).events).toEqual(events);
  });

  it('stores the curve in millimeters per second and returns it in knots', () => {
    expect(record.curve.values[0]).toBe(-3709);
    expect(toPredictions(record).curve.values[0]).toBeCloseTo(-7.2097, 4);
  });
});

it.each([
  ['no events', { events: [] }],
  ['events that start late', { events: listEvents(1, 408, 6) }],
  ['events that end an hour early', { events: listEvents(-1, 335, 6) }],
  ['diurnal events that end two days early', { events: listEvents(-72, 288, 18) }],
  ['a week without events', { events: [...listEvents(-72, 48, 6), ...listEvents(216, 408, 6)] }],
  ['descending events', { events: listEvents(-72, 408, 6).reverse() }],
  ['a curve one sample short', { curve: createCurve(Array(SAMPLE_COUNT - 1).fill(1)) }],
  ['a curve with NaN', { curve: createCurve(Array(SAMPLE_COUNT).fill(NaN)) }],
])('rejects %s', (_name, overrides) => {
  expect(createRecord(overrides)).toBeNull();
});

it('accepts diurnal events with no neighbor after the range', () => {
  expect(createRecord({ events: listEvents(-72, 324, 18) })).not.toBeNull();
});
