import { getStation } from '@test/fakes/stations';

import { formatSize, summarizeCache } from './cacheSummary';

function createCache(endTime) {
  const range = { startMs: Date.parse('2026-07-01T00:00-07:00'), endMs: Date.parse(endTime) };
  return { records: [{ variant: 'MLLW', range, sizeBytes: 18_000 }] };
}

it('reports the earliest last date, and counts neither expired nor unsaved favorites', () => {
  const stationIds = ['9449880', '9447130', '9444900', '9414290'];
  const favorites = stationIds.map((id) => ({ station: getStation(id), variant: 'MLLW' }));
  const caches = new Map([
    ['9449880', createCache('2026-07-31T00:00-07:00')],
    ['9447130', createCache('2026-07-28T00:00-07:00')],
    ['9444900', createCache('2026-07-17T00:00-07:00')],
  ]);
  const time = { nowMs: Date.parse('2026-07-17T18:00Z'), timeZone: null };
  expect(summarizeCache(favorites, caches, time)).toEqual({
    sizeBytes: 54_000,
    cacheableCount: 4,
    cachedCount: 2,
    toDate: '2026-07-27',
  });
});

it.each([
  [0, '0 KB'],
  [71_200, '72 KB'],
  [999_500, '1.0 MB'],
  [3_240_000, '3.2 MB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatSize(sizeBytes)).toBe(expectedText);
});
