import fc from 'fast-check';

import { getStation } from '@test/fakes/stations';

import { getCachedDateRange } from './cacheStatus';
import { getOfflineRange, isRefreshDue } from './refreshPolicy';
import { EMPTY_STATION_CACHE } from './stationCache';
import { addCalendarDays, getCalendarDate, HOUR_MS } from './time';

it('spans from midnight in the eastern zone to midnight 14 days later in the western zone', () => {
  const time = { nowMs: Date.parse('2026-05-19T18:00Z'), deviceTimeZone: 'America/New_York' };
  expect(getOfflineRange(getStation('PUG1701'), time)).toEqual({
    startMs: Date.parse('2026-05-19T00:00-04:00'),
    endMs: Date.parse('2026-06-02T00:00-07:00'),
  });
});

it('holds exactly today through today + 13 in the station zone and in the device zone', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('9449880', '1630000', '1612340', '9461380', '8518750').map(getStation),
      fc.constantFrom('UTC', 'America/New_York', 'Asia/Kolkata', 'Pacific/Auckland'),
      fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2028, 0) }),
      (station, deviceTimeZone, nowMs) => {
        const range = getOfflineRange(station, { nowMs, deviceTimeZone });
        for (const timeZone of [station.timeZone, deviceTimeZone]) {
          const today = getCalendarDate(nowMs, timeZone);
          const expectedRange = { fromDate: today, toDate: addCalendarDays(today, 13) };
          expect(getCachedDateRange(range, timeZone)).toEqual(expectedRange);
        }
      },
    ),
    { numRuns: 500 },
  );
});

describe('after a failure', () => {
  const failedAtMs = Date.parse('2026-07-15T18:00Z');

  function isDue(reason, elapsedMs) {
    const failure = { variant: '33', reason, failureCount: 1, failedAtMs };
    return isRefreshDue(
      { station: getStation('PUG1701'), variant: '33' },
      { ...EMPTY_STATION_CACHE, failure },
      { nowMs: failedAtMs + elapsedMs, deviceTimeZone: 'UTC' },
    );
  }

  it('retries at once when the clock is set back', () => {
    expect(isDue('service', -HOUR_MS)).toBe(true);
  });

  it('waits a day when NOAA answers that the currents are weak and variable', () => {
    expect([23, 24].map((hours) => isDue('weakAndVariable', hours * HOUR_MS))).toEqual([
      false,
      true,
    ]);
  });
});
