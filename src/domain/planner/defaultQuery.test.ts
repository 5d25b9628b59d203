import { getStation } from '@test/fakes/stations';
import { createRange, loadFakeTimeline } from '@test/fakes/timelines';

import { createDefaultTideQuery } from './defaultQuery';

const range = createRange('2026-07-15T00:00Z', '2026-07-16T00:00Z');

async function createQuery(variant, daylightRanges) {
  const timeline = await loadFakeTimeline({ station: getStation('9449880'), variant }, range);
  return createDefaultTideQuery({ timeline, range, daylightRanges, unit: 'm' });
}

it('asks for daylight tides below 0 where they occur', async () => {
  expect(await createQuery('MSL', [range])).toEqual({
    comparison: 'heightBelow',
    threshold: 0,
    daylightOnly: true,
    weekendsOnly: false,
  });
});

it('asks for the lowest daylight tide where none is below 0', async () => {
  // The tide is at 0.5 m at 08:00 and rises until 12:00.
  const daylightRange = createRange('2026-07-15T08:00Z', '2026-07-15T12:00Z');
  expect(await createQuery('MLLW', [daylightRange])).toMatchObject({ threshold: 0.6 });
});

it('drops the daylight limit in a polar night', async () => {
  expect(await createQuery('MSL', [])).toMatchObject({ threshold: 0, daylightOnly: false });
});
