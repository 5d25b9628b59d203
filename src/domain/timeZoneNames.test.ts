import { getStation } from '@test/fakes/stations';

import { formatZoneName, getZoneAbbreviation } from './timeZoneNames';

const JULY_MS = Date.parse('2026-07-15T12:00Z');

it.each([
  ['1612340', 'HST'],
  ['9462620', 'AKDT'],
  ['9461380', 'HDT'],
  ['1630000', 'ChST'],
  ['1770000', 'SST'],
  ['9755371', 'AST'],
])('abbreviates the zone of station %s in July as %s', (stationId, expected) => {
  expect(getZoneAbbreviation(JULY_MS, getStation(stationId).timeZone)).toBe(expected);
});

it('changes the abbreviation at the instant of a DST transition', () => {
  const transitionMs = Date.parse('2026-11-01T09:00Z');
  expect(
    [transitionMs - 1, transitionMs].map((timeMs) =>
      getZoneAbbreviation(timeMs, 'America/Los_Angeles'),
    ),
  ).toEqual(['PDT', 'PST']);
});

it.each([
  ['Pacific/Marquesas', 'UTC-9:30'],
  ['Europe/Berlin', 'UTC+2'],
  ['UTC', 'UTC'],
])('gives the foreign zone %s the offset %s', (timeZone, expected) => {
  expect(getZoneAbbreviation(JULY_MS, timeZone)).toBe(expected);
});

it('names a U.S. zone by its region', () => {
  expect(formatZoneName(JULY_MS, 'America/Sitka')).toBe('Alaska (AKDT)');
});
