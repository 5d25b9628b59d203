import { getStation } from '@test/fakes/stations';
import { createRange } from '@test/fakes/timelines';

import { listSearchRanges } from './searchRanges';

const SEATTLE = getStation('9447130');
const WEEKENDS = { daylightOnly: false, weekendsOnly: true };
const DAYLIGHT = { daylightOnly: true, weekendsOnly: false };
const JULY_WEEK = createRange('2026-07-15T00:00-07:00', '2026-07-22T00:00-07:00');

it('joins Saturday and Sunday in the given zone', () => {
  expect(listSearchRanges(SEATTLE, JULY_WEEK, 'Pacific/Honolulu', WEEKENDS)).toEqual([
    createRange('2026-07-18T00:00-10:00', '2026-07-20T00:00-10:00'),
  ]);
});

it('gives the weekend on which DST ends 49 hours', () => {
  const range = createRange('2026-10-28T00:00Z', '2026-11-04T00:00Z');
  expect(listSearchRanges(SEATTLE, range, SEATTLE.timeZone, WEEKENDS)).toEqual([
    createRange('2026-10-31T00:00-07:00', '2026-11-02T00:00-08:00'),
  ]);
});

it('omits the part of a weekend that has passed', () => {
  const range = createRange('2026-07-19T15:00-07:00', '2026-07-22T00:00-07:00');
  expect(listSearchRanges(SEATTLE, range, SEATTLE.timeZone, WEEKENDS)).toEqual([
    createRange('2026-07-19T15:00-07:00', '2026-07-20T00:00-07:00'),
  ]);
});

it('combines the weekend and daylight limits', () => {
  const limits = { daylightOnly: true, weekendsOnly: true };
  const ranges = listSearchRanges(SEATTLE, JULY_WEEK, SEATTLE.timeZone, limits);
  // The sun is up from about 05:30 to 21:00 PDT.
  const hours = ranges.map(({ startMs }) => new Date(startMs).toISOString().slice(0, 13));
  expect(hours).toEqual(['2026-07-18T12', '2026-07-19T12']);
});

it('has no daylight in a polar night', () => {
  const prudhoeBay = getStation('9497645');
  const range = createRange('2026-12-10T00:00Z', '2026-12-30T00:00Z');
  expect(listSearchRanges(prudhoeBay, range, prudhoeBay.timeZone, DAYLIGHT)).toEqual([]);
});
