import fc from 'fast-check';

import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';
import { getStation } from '@test/fakes/stations';

import { createStationSearch } from './stationSearch';

function createSearch(stations) {
  return createStationSearch(stations, async () => {});
}

let searchStations;

beforeAll(async () => {
  searchStations = await createSearch(BUNDLED_STATIONS);
});

function findIds(query) {
  return searchStations(query).stations.map((station) => station.id);
}

const anyStation = fc.nat(BUNDLED_STATIONS.length - 1).map((index) => BUNDLED_STATIONS[index]);

describe('matching', () => {
  it('finds stations by a waterbody name that NOAA does not use', () => {
    expect(findIds('tacoma narrows')).toEqual(expect.arrayContaining(['PUG1524', 'PUG1527']));
  });

  it.each([
    ['saint petersburg', 'St. Petersburg', '8726520'],
    ['st petersburg', 'St. Petersburg', '8726520'],
    [' KANEOHE ', 'Kaneohe', 'TPT2777'],
    ['o’hara', "O'Hara", '8724441'],
    ['pug1701', 'PUG1701', 'PUG1701'],
    ['fridy harbor', 'Friday Harbor', '9449880'],
    ['harbor friday', 'Friday Harbor', '9449880'],
    ['montauk pt', 'Montauk Point', 'ACT2396'],
  ])('gives "%s" the results of "%s"', (query, catalogSpelling, expectedId) => {
    expect(findIds(query)).toEqual(findIds(catalogSpelling));
    expect(findIds(query)).toContain(expectedId);
  });

  it.each(['guam', 'GU apra'])('finds a station by its state in "%s"', (query) => {
    expect(findIds(query)).toContain('1630000');
  });

  it('matches the start of a word and not its middle', async () => {
    const search = await createSearch([getStation('9449880')]);
    expect(search('fri').stations).toHaveLength(1);
    expect(search('day').stations).toHaveLength(0);
  });

  it('reads an unfinished "st" as an abbreviation and as a prefix', () => {
    const names = searchStations('st').stations.map((station) => station.name);
    expect(names).toEqual(expect.arrayContaining(['St. Petersburg', 'Stamford']));
  });

  it('lists a station once when both readings match it', () => {
    expect(new Set(findIds('st')).size).toBe(findIds('st').length);
  });

  it.each(['', '   ', '(*', '東京', 'qqqqzzzz'])('finds nothing for "%s"', (query) => {
    expect(searchStations(query)).toEqual({ stations: [], isCorrected: false });
  });

  it('finds nothing in an empty catalog', async () => {
    const search = await createSearch([]);
    expect(search('boston').stations).toEqual([]);
  });

  it('finds any station by its name', () => {
    fc.assert(fc.property(anyStation, ({ id, name }) => findIds(name).includes(id)));
  });

  it('returns only catalog stations for any text', () => {
    const catalog = new Set(BUNDLED_STATIONS);
    fc.assert(
      fc.property(fc.string(), (query) =>
        searchStations(query).stations.every((station) => catalog.has(station)),
      ),
    );
  });
});

describe('ranking', () => {
  it.each([
    ['boston', '8443970'],
    ['seattle', '9447130'],
    ['san francisco', '9414290'],
    ['key west', '8724580'],
    ['portland me', '8418150'],
    ['newport ri', '8452660'],
  ])('ranks the station named "%s" first', (query, expectedId) => {
    expect(findIds(query)[0]).toBe(expectedId);
  });

  it('ranks a name match above a waterbody match', async () => {
    const station = getStation('9449880');
    const search = await createSearch([
      { ...station, id: 'A', name: 'Anchor Cove', waterbodyName: 'Zephyr Bay' },
      { ...station, id: 'B', name: 'North entrance, Zephyr Bay' },
      { ...station, id: 'C', name: 'Zephyr Point' },
    ]);
    expect(search('zephyr').stations.map(({ id }) => id)).toEqual(['C', 'B', 'A']);
  });

  it('ranks any station first for its id', () => {
    fc.assert(fc.property(anyStation, ({ id }) => findIds(id)[0] === id));
  });
});

describe('typo tolerance', () => {
  it.each([
    ['a missing letter', 'anapolis'],
    ['an extra letter', 'annappolis'],
    ['a wrong letter', 'annapolus'],
    ['a wrong first letter', 'snnapolis'],
    ['swapped letters', 'annapoils'],
    ['swapped middle letters', 'annpaolis'],
    ['an extra space', 'annap olis'],
    ['a typo in an unfinished word', 'annepol'],
  ])('corrects %s', (_description, query) => {
    expect(findIds(query)).toContain('8575512');
  });

  it('corrects a missing space', () => {
    expect(findIds('fridayharbor')).toContain('9449880');
  });

  it('corrects a typo that spells another word', () => {
    expect(findIds('friday arbor')).toContain('9449880');
  });

  it('reports that it corrected the query', () => {
    expect(searchStations('fridy harbor').isCorrected).toBe(true);
  });

  it('adds no near match when the query matches as typed', async () => {
    const station = getStation('9449880');
    const search = await createSearch([
      { ...station, name: 'Bolton' },
      { ...station, name: 'Boston' },
    ]);
    expect(search('boston').stations.map(({ name }) => name)).toEqual(['Boston']);
  });

  it('does not correct two typos', () => {
    expect(findIds('anapolus')).toEqual([]);
  });

  it('does not correct a digit of an id', async () => {
    const search = await createSearch([getStation('9449880')]);
    expect(search('9449881').stations).toEqual([]);
  });

  it('finds a station after any one letter of its name is replaced', async () => {
    const search = await createSearch([getStation('9449880')]);
    fc.assert(
      fc.property(fc.nat(12), fc.stringMatching(/^[a-z]$/), (offset, letter) => {
        const query = 'friday harbor'.slice(0, offset) + letter + 'friday harbor'.slice(offset + 1);
        expect(search(query).stations).toHaveLength(1);
      }),
    );
  });
});
