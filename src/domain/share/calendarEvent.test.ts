import { getStation } from '@test/fakes/stations';
import { createRange } from '@test/fakes/timelines';
import fc from 'fast-check';
import ICAL from 'ical.js';

import { DEFAULT_SETTINGS } from '../settings';
import { createStationFormatter } from '../stationFormatter';

import { createCalendarFile } from './calendarEvent';

const NAME = 'Friday Harbor, San Juan Island, San Juan Channel; north';

function createFile({ stationFields = {}, isEstimate = false } = {}) {
  const station = { ...getStation('9449880'), name: NAME, ...stationFields };
  return createCalendarFile({
    stationVariant: { station, variant: 'MLLW' },
    query: { comparison: 'heightBelow', threshold: 0 },
    result: {
      ...createRange('2026-10-31T23:10-07:00', '2026-11-01T01:20-08:00'),
      extreme: { timeMs: Date.parse('2026-11-01T00:45-07:00'), value: -0.366 },
      isEstimate,
    },
    formatter: createStationFormatter(station, station.timeZone, DEFAULT_SETTINGS),
    nowMs: Date.parse('2026-10-20T12:00Z'),
  });
}

function parseEvent({ content }) {
  const [component, ...others] = new ICAL.Component(ICAL.parse(content)).getAllSubcomponents();
  expect(others).toEqual([]);
  return new ICAL.Event(component);
}

it('keeps the instants of an interval that spans midnight and the end of DST', () => {
  const event = parseEvent(createFile());
  expect(event.startDate.toString()).toBe('2026-11-01T06:10:00Z');
  expect(event.endDate.toString()).toBe('2026-11-01T09:20:00Z');
});

it('keeps a station name with commas', () => {
  const event = parseEvent(createFile());
  expect(event.summary).toBe(`Tide below 0.0 ft MLLW at ${NAME}`);
  expect(event.location).toBe(NAME);
});

it('keeps any station name as text', () => {
  const names = fc.string({
    unit: fc.constantFrom(',', ';', ':', '\\', '"', '\n', ' ', 'n', 'å', 'END:VEVENT'),
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(names, (name) => {
      const file = createFile({ stationFields: { name: `A${name}Z` } });
      expect(parseEvent(file).location).toBe(`A${name}Z`);
    }),
  );
});

it('describes the extreme and carries the disclaimer and the link', () => {
  const { description } = parseEvent(createFile());
  expect(description).toContain('Lowest -1.2 ft at 12:45 AM PDT');
  expect(description).toContain('Not for primary navigation.');
  expect(description).toContain('fairtide://station/9449880?date=2026-10-31&datum=MLLW');
});

it('says in the title that an estimate is one', () => {
  expect(parseEvent(createFile({ isEstimate: true })).summary).toContain('MLLW (estimate) at');
});

it('keeps path separators in a station id out of the file name', () => {
  const { name } = createFile({ stationFields: { id: '../94' } });
  expect(name).toBe('fairtide-94-2026-10-31.ics');
});
