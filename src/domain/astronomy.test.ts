import { getStation } from '@test/fakes/stations';

import stations from '../../assets/data/stations.json';
import { getMoonPhase, getSunTimes, listDaylightRanges } from './astronomy';
import { containsTime, getCalendarDate, getDayRange, HOUR_MS, MINUTE_MS } from './time';

function listDaylight(stationId, date) {
  const station = getStation(stationId);
  return listDaylightRanges(station, getDayRange(date, station.timeZone));
}

describe('getSunTimes', () => {
  it.each([
    ['9468756', '2026-06-21', 'sunriseMs', '2026-06-21T04:20-08:00'],
    ['9468756', '2026-06-21', 'sunsetMs', '2026-06-22T01:48-08:00'],
    ['TWC2303', '2026-08-19', 'sunriseMs', '2026-08-19T07:56-09:00'],
    ['TWC2303', '2026-08-19', 'sunsetMs', '2026-08-19T22:16-09:00'],
  ])('at station %s on %s puts %s within 3 minutes of %s', (stationId, date, field, expected) => {
    const timeMs = getSunTimes(getStation(stationId), date)[field];
    expect(Math.abs(timeMs - Date.parse(expected))).toBeLessThanOrEqual(3 * MINUTE_MS);
  });

  it.each([
    ['2026-06-21', 'day'],
    ['2026-12-21', 'night'],
  ])('reports %s at Prudhoe Bay as polar %s', (date, polarState) => {
    expect(getSunTimes(getStation('9497645'), date)).toMatchObject({
      sunriseMs: null,
      sunsetMs: null,
      polarState,
    });
  });
});

describe('listDaylightRanges', () => {
  it("includes the previous day's light when the sun sets after midnight", () => {
    const ranges = listDaylight('9468756', '2026-06-21');
    const isDaylight = (time) =>
      ranges.some((range) => containsTime(range, Date.parse(`2026-06-21T${time}-08:00`)));
    expect(['01:00', '03:00', '12:00'].map(isDaylight)).toEqual([true, false, true]);
  });

  it('is one range on a polar day', () => {
    expect(listDaylight('9497645', '2026-06-21')).toEqual([
      getDayRange('2026-06-21', 'America/Anchorage'),
    ]);
  });

  it('is empty in a polar night', () => {
    expect(listDaylight('9497645', '2026-12-21')).toEqual([]);
  });
});

// The total lunar eclipse of 2026-03-03 and the total solar eclipse of 2026-08-12 fix these dates.
it.each([
  ['2026-03-02', 'Waxing gibbous'],
  ['2026-03-03', 'Full moon'],
  ['2026-03-04', 'Waning gibbous'],
  ['2026-08-12', 'New moon'],
])('names the moon of %s "%s"', (date, expected) => {
  expect(getMoonPhase(date, 'America/New_York').name).toBe(expected);
});

describe.each(['2027-03-14', '2027-06-21', '2027-11-07', '2027-12-21'])('on %s', (date) => {
  it('every station has a day of 23 to 25 hours that starts and ends with the date', () => {
    const invalidStations = stations.filter(({ timeZone }) => {
      const { startMs, endMs } = getDayRange(date, timeZone);
      return !(
        [23, 24, 25].includes((endMs - startMs) / HOUR_MS) &&
        getCalendarDate(startMs - 1, timeZone) < date &&
        getCalendarDate(startMs, timeZone) === date &&
        getCalendarDate(endMs - 1, timeZone) === date &&
        getCalendarDate(endMs, timeZone) > date
      );
    });
    expect(invalidStations.map((station) => station.id)).toEqual([]);
  });

  it("every station has a polar state, or a sunrise and sunset around that date's noon", () => {
    const invalidStations = stations.filter((station) => {
      const { sunriseMs, solarNoonMs, sunsetMs, polarState } = getSunTimes(station, date);
      const isOrdered = sunriseMs !== null && sunriseMs < solarNoonMs && solarNoonMs < sunsetMs;
      return getCalendarDate(solarNoonMs, station.timeZone) !== date || !(polarState || isOrdered);
    });
    expect(invalidStations.map((station) => station.id)).toEqual([]);
  });
});
