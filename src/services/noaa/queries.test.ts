import { getStation } from '@test/fakes/stations';
import fc from 'fast-check';

import { buildCurveQueries, buildEventsQuery } from './queries';

const TIDE = { station: getStation('9449880'), variant: 'MSL' };
const CURRENT = { station: getStation('PUG1701'), variant: '24' };

function createRange(startTime, endTime) {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

function parseQueryTime(text) {
  return Date.parse(text.replace(/^(\d{4})(\d\d)(\d\d) (.+)$/, '$1-$2-$3T$4Z'));
}

const DAY_RANGE = createRange('2026-07-15T07:00Z', '2026-07-16T07:00Z');

describe('buildEventsQuery', () => {
  it('requests highs and lows in GMT and meters, padded by three days', () => {
    expect(buildEventsQuery(TIDE, DAY_RANGE)).toEqual({
      product: 'predictions',
      station: '9449880',
      datum: 'MSL',
      interval: 'hilo',
      begin_date: '20260712 07:00',
      end_date: '20260719 07:00',
      time_zone: 'gmt',
      units: 'metric',
      format: 'json',
      application: 'Fairtide',
    });
  });

  it('requests slacks and maxima of the selected bin', () => {
    expect(buildEventsQuery(CURRENT, DAY_RANGE)).toMatchObject({
      product: 'currents_predictions',
      bin: '24',
      interval: 'max_slack',
    });
  });

  it('preserves the case of a station id', () => {
    const stationVariant = { station: getStation('cb0102'), variant: '4' };
    expect(buildEventsQuery(stationVariant, DAY_RANGE).station).toBe('cb0102');
  });
});

describe('buildCurveQueries', () => {
  it.each([
    ['tide', TIDE, '6'],
    ['current', CURRENT, '10'],
  ])('requests a %s curve without padding', (_type, stationVariant, interval) => {
    expect(buildCurveQueries(stationVariant, DAY_RANGE)).toMatchObject([
      { interval, begin_date: '20260715 07:00', end_date: '20260716 07:00' },
    ]);
  });

  it('expands the range of a half-hour zone to whole hours', () => {
    const range = createRange('2026-07-15T09:30Z', '2026-07-16T09:30Z');
    expect(buildCurveQueries(TIDE, range)).toMatchObject([
      { begin_date: '20260715 09:00', end_date: '20260716 10:00' },
    ]);
  });

  it('splits a current curve of 33 days after 31 days', () => {
    const range = createRange('2026-07-01T07:00Z', '2026-08-03T07:00Z');
    expect(buildCurveQueries(CURRENT, range)).toMatchObject([
      { begin_date: '20260701 07:00', end_date: '20260801 07:00' },
      { begin_date: '20260801 07:00', end_date: '20260803 07:00' },
    ]);
  });

  it('covers any range of up to 33 days', () => {
    const startArbitrary = fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2100, 0) });
    const durationArbitrary = fc.integer({ min: 1, max: 33 * 86_400_000 });
    fc.assert(
      fc.property(startArbitrary, durationArbitrary, (startMs, durationMs) => {
        const endMs = startMs + durationMs;
        const queries = buildCurveQueries(CURRENT, { startMs, endMs });
        expect(parseQueryTime(queries[0].begin_date)).toBeLessThanOrEqual(startMs);
        expect(parseQueryTime(queries.at(-1).end_date)).toBeGreaterThanOrEqual(endMs);
      }),
    );
  });
});
