import { getDayRange, MINUTE_MS } from './time';
import { formatClockTime, formatDuration, formatRelativeDate, listHourTicks } from './timeFormat';

const PACIFIC = 'America/Los_Angeles';

it.each([
  ['2026-07-15T07:05Z', true, '12:05 AM'],
  ['2026-07-15T19:02Z', true, '12:02 PM'],
  ['2026-07-15T07:05Z', false, '00:05'],
  ['2026-07-16T03:24Z', false, '20:24'],
])('formats %s with clock12h %s as %s', (time, clock12h, expected) => {
  expect(formatClockTime(Date.parse(time), PACIFIC, clock12h)).toBe(expected);
});

it.each([
  [47, '47 min'],
  [180, '3 h'],
  [62, '1 h 2 min'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});

it.each([
  ['2026-07-17', 'Today, Jul 17'],
  ['2026-07-18', 'Sat, Jul 18'],
  ['2028-01-03', 'Jan 3, 2028'],
])('formats %s relative to 2026-07-17 as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2026-07-17')).toBe(expected);
});

it.each([
  ['2026-03-08', '2026-03-08T16:00Z'],
  ['2026-11-01', '2026-11-01T17:00Z'],
])('puts the 9 AM tick of the DST day %s at %s', (date, expectedTime) => {
  expect(listHourTicks(getDayRange(date, PACIFIC), PACIFIC, true)).toContainEqual({
    timeMs: Date.parse(expectedTime),
    label: '9 AM',
  });
});
