import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';
import { loadGazetteer } from '@/services/gazetteer';

import { createGeoSearch } from './geoSearch';

let searchGeoNames;

beforeAll(async () => {
  searchGeoNames = await createGeoSearch(loadGazetteer(), BUNDLED_STATIONS, async () => {});
});

describe('place search', () => {
  it.each([
    ['hagatna', 'Hagåtña', 'GU'],
    ['saint petersburg', 'St. Petersburg', 'FL'],
    ['sea', 'Seattle', 'WA'],
    ['new york', 'New York', 'NY'],
    ['portland, maine', 'Portland', 'ME'],
    ['newport ri', 'Newport', 'RI'],
    ['ocracok', 'Ocracoke', 'NC'],
    ['anapolis', 'Annapolis', 'MD'],
    ['denver', 'Denver', 'CO'],
  ])('ranks "%s" as %s, %s', (query, name, state) => {
    expect(searchGeoNames(query)[0]).toMatchObject({ name, state });
  });

  it('ranks a coastal town above a larger inland one', async () => {
    const town = { name: 'Salem', lat: 0, lon: 0 };
    const search = await createGeoSearch(
      [
        { ...town, state: 'MA', population: 44_000, isCoastal: true },
        { ...town, state: 'OR', population: 175_000, isCoastal: false },
      ],
      [],
      async () => {},
    );
    expect(search('salem').map(({ state }) => state)).toEqual(['MA', 'OR']);
  });

  it('gives the position of a town', () => {
    const [seattle] = searchGeoNames('seattle');
    expect(seattle.lat).toBeCloseTo(47.606, 2);
    expect(seattle.lon).toBeCloseTo(-122.332, 2);
  });

  it('places a waterbody among its stations', () => {
    const [narrows] = searchGeoNames('tacoma narrows');
    expect(narrows).toMatchObject({ kind: 'waterbody', name: 'Tacoma Narrows', state: 'WA' });
    expect(narrows.lat).toBeCloseTo(47.28, 1);
    expect(narrows.lon).toBeCloseTo(-122.55, 1);
  });

  it('returns the station with a station result', () => {
    expect(searchGeoNames('9449880')).toMatchObject([
      { kind: 'station', station: { id: '9449880' } },
    ]);
  });

  it('finds an island that only the station names mention', () => {
    expect(searchGeoNames('block island')[0]).toMatchObject({ state: 'RI' });
  });

  it('returns 30 results for a common prefix', () => {
    expect(searchGeoNames('s')).toHaveLength(30);
  });

  it('finds nothing for a blank query', () => {
    expect(searchGeoNames('  ')).toEqual([]);
  });
});
