import { getStation } from '@test/fakes/stations';

import { compareStations } from '@/domain/catalog/stationOrder';
import { stationSchema } from '@/domain/catalog/stationRecord';
import { normalizeText } from '@/domain/search/normalizeText';
import { listVariants } from '@/domain/station';
import { getWallClockTime } from '@/domain/time';

import { BUNDLED_STATIONS } from './bundledStations';

function listIds(predicate) {
  return BUNDLED_STATIONS.filter(predicate).map(({ id }) => id);
}

describe('the bundled catalog', () => {
  it('has 6,252 stations', () => {
    expect(BUNDLED_STATIONS).toHaveLength(6252);
  });

  it('has ids that are unique without regard to case', () => {
    expect(new Set(BUNDLED_STATIONS.map(({ id }) => id.toLowerCase())).size).toBe(6252);
  });

  it('has only valid rows', () => {
    expect(listIds((station) => !stationSchema.safeParse(station).success)).toEqual([]);
  });

  it('is in the order that a refresh inserts into', () => {
    const isMisplaced = (station, index) =>
      index > 0 && compareStations(BUNDLED_STATIONS[index - 1], station) > 0;
    expect(listIds(isMisplaced)).toEqual([]);
  });

  it('gives every station a datum or a bin', () => {
    expect(listIds((station) => listVariants(station).length === 0)).toEqual([]);
  });

  it('gives a state to exactly the stations that are in a sector', () => {
    const isInconsistent = ({ state, uscgSector }) =>
      (state === null) !== (uscgSector === 'Outside U.S. sectors');
    expect(listIds(isInconsistent)).toEqual([]);
  });

  it('has no name in uppercase', () => {
    expect(listIds(({ name }) => !/[a-z]/.test(name))).toEqual([]);
  });

  it.each([
    ['9462620', -8],
    ['9461380', -9],
    ['1612340', -10],
    ['8729840', -5],
  ])('puts %s at UTC%i in July', (id, offsetHours) => {
    const time = getWallClockTime(Date.parse('2026-07-15T12:00:00Z'), getStation(id).timeZone);
    expect(time.utcOffsetMinutes / 60).toBe(offsetHours);
  });

  it('defaults PUG1701 to its shallowest bin', () => {
    expect(getStation('PUG1701')).toMatchObject({
      defaultBin: 33,
      bins: [{ num: 33, depthFt: 18 }, { num: 24 }, { num: 18 }],
    });
  });

  it('tells apart the two stations that share a position', () => {
    const names = ['8724369', '8724370'].map((id) => getStation(id).name).join();
    expect(names.match(/inside|outside/g).sort()).toEqual(['inside', 'outside']);
  });

  it.each([
    ['8533941', ['MLLW']],
    ['8764311', ['STND']],
    ['9450623', ['MHW', 'MHHW', 'STND']],
  ])('gives %s the datums %j', (id, datums) => {
    expect(getStation(id).datums).toEqual(datums);
  });

  it.each([
    ['9449880', 'Puget Sound'],
    ['8518750', 'New York'],
    ['TWC2303', 'Western Alaska and U.S. Arctic'],
    ['TPT2687', 'Outside U.S. sectors'],
  ])('puts %s in the sector %s', (id, sector) => {
    expect(getStation(id).uscgSector).toBe(sector);
  });
});

describe('the bundled waterbodies', () => {
  it('cover at least 85% of U.S. stations', () => {
    const namedCount = listIds(({ state, waterbodyName }) => state && waterbodyName).length;
    expect(namedCount / listIds(({ state }) => state).length).toBeGreaterThanOrEqual(0.85);
  });

  it('have a type exactly when they have a name', () => {
    expect(listIds((station) => !station.waterbodyName !== !station.waterbodyType)).toEqual([]);
  });

  it('are spelled one way', () => {
    const names = new Set(BUNDLED_STATIONS.flatMap(({ waterbodyName }) => waterbodyName ?? []));
    const keys = [...names].map((name) => normalizeText(name).replaceAll(' ', ''));
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it.each([
    ['PUG1524', 'Tacoma Narrows', 'strait'],
    ['PUG1527', 'Tacoma Narrows', 'strait'],
    ['8417227', 'Kennebec River', 'river'],
    ['8639168', 'Atlantic Ocean', 'ocean coast'],
  ])('put %s in %s', (id, waterbodyName, waterbodyType) => {
    expect(getStation(id)).toMatchObject({ waterbodyName, waterbodyType });
  });
});
