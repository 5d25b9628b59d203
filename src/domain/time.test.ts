import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import {
  addCalendarDays,
  countDaysBetween,
  getCalendarDate,
  getCoveringRange,
  getDayRange,
  getWallClockTime,
  HOUR_MS,
  isCalendarDate,
} from './time';

const timeZones = fc.constantFrom(
  'America/New_York',
  'America/Los_Angeles',
  'America/Adak',
  'America/Havana',
  'Pacific/Guam',
  'Pacific/Kanton',
  'Pacific/Easter',
  'Pacific/Marquesas',
);
const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });

function countHours(date, timeZone) {
  const { startMs, endMs } = getDayRange(date, timeZone);
  return (endMs - startMs) / HOUR_MS;
}

describe('getDayRange', () => {
  it.each([
    ['2026-03-08', 'America/Los_Angeles', 23],
    ['2026-11-01', 'America/Los_Angeles', 25],
    ['2027-03-14', 'America/New_York', 23],
    ['2027-03-14', 'Pacific/Honolulu', 24],
    ['2027-03-14', 'America/Havana', 23],
    ['2027-03-13', 'America/Havana', 24],
  ])('gives %s in %s a length of %i hours', (date, timeZone, expectedHours) => {
    expect(countHours(date, timeZone)).toBe(expectedHours);
  });

  it("keeps a zone's boundaries after the device leaves that zone", () => {
    // A Jest worker cannot change its own zone.
    const program = `
      const { getDayRange } = require('./src/domain/time');
      getDayRange('2026-08-19', 'America/Los_Angeles');
      process.env.TZ = 'America/New_York';
      console.log(new Date(getDayRange('2026-08-25', 'America/Los_Angeles').startMs).toISOString());`;
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', program], {
      env: { ...process.env, TZ: 'America/Los_Angeles' },
    });
    expect(String(output).trim()).toBe('2026-08-25T07:00:00.000Z');
  });

  it.each([
    ['Etc/GMT+12', '2027-01-11T12:00Z'],
    ['Pacific/Kanton', '2027-01-10T11:00Z'],
  ])('starts 2027-01-11 in the fixed-offset zone %s at %s', (timeZone, expectedTime) => {
    expect(getDayRange('2027-01-11', timeZone).startMs).toBe(Date.parse(expectedTime));
  });

  it('contains every instant of its date', () => {
    fc.assert(
      fc.property(instants, timeZones, (timeMs, timeZone) => {
        const { startMs, endMs } = getDayRange(getCalendarDate(timeMs, timeZone), timeZone);
        expect(startMs <= timeMs && timeMs < endMs).toBe(true);
      }),
    );
  });
});

describe('getWallClockTime', () => {
  it("is unaffected by the DST gap of the device's zone", () => {
    expect(getWallClockTime(Date.parse('2027-03-14T12:30Z'), 'Pacific/Honolulu')).toEqual({
      date: '2027-03-14',
      hour: 2,
      minute: 30,
      utcOffsetMinutes: -600,
    });
  });

  it('gives midnight the hour 0', () => {
    expect(getWallClockTime(Date.parse('2026-07-15T07:00Z'), 'America/Los_Angeles')).toMatchObject({
      date: '2026-07-15',
      hour: 0,
    });
  });
});

it('covers a date in both zones with getCoveringRange', () => {
  const dateRange = { fromDate: '2026-07-15', toDate: '2026-07-15' };
  expect(getCoveringRange(dateRange, ['Pacific/Guam', 'Pacific/Honolulu'])).toEqual({
    startMs: Date.parse('2026-07-14T14:00Z'),
    endMs: Date.parse('2026-07-16T10:00Z'),
  });
});

it('inverts addCalendarDays with countDaysBetween', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
      expect(countDaysBetween('2027-03-14', addCalendarDays('2027-03-14', dayCount))).toBe(
        dayCount,
      );
    }),
  );
});

it.each(['2027-02-29', '2027-13-01', '2027-1-5', '07/15/2027', ''])(
  'rejects "%s" as a calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);
