import { getStation } from '@test/fakes/stations';

import { getCachedDateRange, getCacheStatus } from './cacheStatus';
import { EMPTY_STATION_CACHE } from './stationCache';

const range = {
  startMs: Date.parse('2026-07-15T00:00-07:00'),
  endMs: Date.parse('2026-07-29T00:00-07:00'),
};
const records = [{ variant: 'MLLW', fetchedAt: '2026-07-15T18:00:00.000Z', range }];
const failure = { variant: 'MLLW', reason: 'service', failureCount: 1, failedAtMs: 0 };

it.each([
  ['America/Los_Angeles', '2026-07-15', '2026-07-28'],
  ['America/New_York', '2026-07-16', '2026-07-28'],
  ['Pacific/Honolulu', '2026-07-15', '2026-07-27'],
])('reports only whole days in %s', (timeZone, fromDate, toDate) => {
  expect(getCachedDateRange(range, timeZone)).toEqual({ fromDate, toDate });
});

it.each([
  ['fresh', 'just under 24 hours old', { records }, '2026-07-16T17:59Z'],
  ['stale', '24 hours old', { records }, '2026-07-16T18:00Z'],
  ['stale', 'old and its refresh failed', { records, failure }, '2026-07-16T18:00Z'],
  ['stale', 'in its last minute', { records }, '2026-07-28T23:59-07:00'],
  ['stale', 'dated days ahead of the clock', { records }, '2026-07-10T18:00Z'],
  ['expired', 'past its last date', { records }, '2026-07-29T00:00-07:00'],
  ['failed', 'recent and its refresh failed', { records, failure }, '2026-07-15T19:00Z'],
  ['failed', 'absent and its fetch failed', { failure }, '2026-07-15T19:00Z'],
  ['saving', 'being fetched', { isRefreshing: true }, '2026-07-15T19:00Z'],
  ['loading', 'being read', { isLoaded: false }, '2026-07-15T19:00Z'],
  ['notSaved', 'absent', {}, '2026-07-15T19:00Z'],
])('is %s when the record is %s', (expectedState, _name, cacheFields, isoTime) => {
  const { state } = getCacheStatus(
    { station: getStation('9449880'), variant: 'MLLW' },
    { ...EMPTY_STATION_CACHE, ...cacheFields },
    { nowMs: Date.parse(isoTime), timeZone: 'America/Los_Angeles' },
  );
  expect(state).toBe(expectedState);
});
