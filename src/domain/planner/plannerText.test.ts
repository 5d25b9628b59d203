import { getStation } from '@test/fakes/stations';
import { createRange } from '@test/fakes/timelines';

import { DEFAULT_SETTINGS } from '../settings';
import { createStationFormatter } from '../stationFormatter';

import { formatExtreme, formatInterval, formatIntervalDuration } from './plannerText';

const station = getStation('9447130');
const formatter = createStationFormatter(station, station.timeZone, DEFAULT_SETTINGS);

it.each([
  ['2026-07-17T11:46-07:00', '2026-07-17T15:15-07:00', '11:46 AM – 3:15 PM', '3 h 29 min'],
  ['2026-07-17T23:10-07:00', '2026-07-18T01:05-07:00', '11:10 PM – Sat 1:05 AM', '1 h 55 min'],
  ['2026-07-17T08:00-07:00', '2026-07-24T10:30-07:00', '8:00 AM – Jul 24 10:30 AM', '7 d 2 h'],
  ['2026-11-01T01:40-07:00', '2026-11-01T01:10-08:00', '1:40 AM PDT – 1:10 AM PST', '30 min'],
  ['2026-03-08T01:30-08:00', '2026-03-08T03:30-07:00', '1:30 AM PST – 3:30 AM PDT', '1 h'],
])('describes the interval from %s to %s', (start, end, expectedTimes, expectedDuration) => {
  const range = createRange(start, end);
  expect(formatInterval(range, formatter)).toBe(expectedTimes);
  expect(formatIntervalDuration(range)).toBe(expectedDuration);
});

it('names the date of the extreme in an interval of several days', () => {
  const result = {
    ...createRange('2026-07-17T08:00-07:00', '2026-07-24T10:30-07:00'),
    extreme: { timeMs: Date.parse('2026-07-21T13:28-07:00'), value: -0.3048 },
  };
  expect(formatExtreme(result, 'heightBelow', formatter)).toBe(
    'Lowest -1.0 ft on Jul 21 at 1:28 PM',
  );
});
