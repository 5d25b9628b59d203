import { getStation } from '@test/fakes/stations';
import { createRange } from '@test/fakes/timelines';

import { getAxisTimeZone, stepCursor } from './comparison';

it.each([
  [['9449880', 'PUG1701'], true, 'America/Los_Angeles'],
  [['9449880', 'PUG1701'], false, 'America/Denver'],
  [['9449880', '8518750'], true, 'America/Denver'],
])('for stations %j with station time %s, puts the axis in %s', (ids, useStationTz, expected) => {
  const stationVariants = ids.map((id) => ({ station: getStation(id) }));
  expect(getAxisTimeZone(stationVariants, 'America/Denver', useStationTz)).toBe(expected);
});

it.each([
  ['09:41', 1, '09:45'],
  ['09:41', -1, '09:30'],
  ['09:45', 1, '10:00'],
  ['00:00', -1, '00:00'],
  ['23:45', 1, '23:59'],
])('steps the cursor from %s by %d to %s', (time, direction, expected) => {
  const toMs = (clockTime) => Date.parse(`2026-07-15T${clockTime}Z`);
  const dayRange = createRange('2026-07-15T00:00Z', '2026-07-16T00:00Z');
  expect(stepCursor(toMs(time), dayRange, direction)).toBe(toMs(expected));
});
