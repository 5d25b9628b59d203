import { getStation } from '@test/fakes/stations';

import { createMonthRows, getMonthRange } from './monthTable';
import { DEFAULT_SETTINGS } from './settings';
import { createStationFormatter } from './stationFormatter';

const JULY = { fromDate: '2026-07-01', toDate: '2026-07-31' };

function createRows(stationId, variant, eventFields) {
  const station = getStation(stationId);
  const events = eventFields.map(([time, kind, value]) => ({
    timeMs: Date.parse(time),
    kind,
    value,
  }));
  const formatter = createStationFormatter(station, station.timeZone, DEFAULT_SETTINGS);
  return createMonthRows({ station, variant }, { events, curve: null }, JULY, formatter);
}

const listHighlightedValues = (rows) =>
  rows
    .flatMap((row) => row.events.filter((event) => event.isHighlighted))
    .map(({ value }) => value);

it.each([
  ['2028-02-10', 0, '2028-02-01', '2028-02-29'],
  ['2026-01-31', 1, '2026-02-01', '2026-02-28'],
  ['2026-01-15', -1, '2025-12-01', '2025-12-31'],
])('finds the month of %s offset by %d', (date, offset, fromDate, toDate) => {
  expect(getMonthRange(date, offset)).toEqual({ fromDate, toDate });
});

it('assigns events to local dates and omits those outside the month', () => {
  const rows = createRows('9449880', 'MLLW', [
    ['2026-07-01T06:59Z', 'low', 1],
    ['2026-07-01T07:00Z', 'high', 2],
    ['2026-08-01T06:59Z', 'low', 3],
    ['2026-08-01T07:00Z', 'high', 4],
  ]);
  const datedValues = rows.flatMap(({ date, events }) => events.map(({ value }) => [date, value]));
  expect(datedValues).toEqual([
    ['2026-07-01', 2],
    ['2026-07-31', 3],
  ]);
});

it('names the full moon of July 29, 2026', () => {
  const rows = createRows('9449880', 'MLLW', []);
  const fullMoonRows = rows.filter(({ moonPhase }) => moonPhase.name === 'Full moon');
  expect(fullMoonRows.map(({ date }) => date)).toEqual(['2026-07-29']);
});

const LOWS = [
  ['2026-07-02T12:00Z', 'low', -0.4],
  ['2026-07-03T12:00Z', 'low', -0.2],
  ['2026-07-04T12:00Z', 'low', -0.01],
  ['2026-07-05T12:00Z', 'low', 0.3],
];

it('highlights the lows that display below 0 on MLLW', () => {
  expect(listHighlightedValues(createRows('9449880', 'MLLW', LOWS))).toEqual([-0.4, -0.2]);
});

it('highlights only the lowest lows on another datum', () => {
  expect(listHighlightedValues(createRows('9449880', 'MSL', LOWS))).toEqual([-0.4]);
});

it('highlights the strongest tenth of the peak currents in either direction', () => {
  const peaks = Array.from({ length: 20 }, (_, index) => [
    `2026-07-${index + 10}T12:00Z`,
    ...(index % 2 ? ['maxEbb', -(index + 1)] : ['maxFlood', index + 1]),
  ]);
  expect(listHighlightedValues(createRows('PUG1701', '33', peaks))).toEqual([19, -20]);
});
