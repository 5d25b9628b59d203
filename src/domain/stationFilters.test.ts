import { FILTER_CATALOG } from '@test/fakes/filterCatalog';

import { EMPTY_FILTERS } from './settings';
import { applyFilterChange, filterStations, hasActiveFilters } from './stationFilters';

describe('filterStations', () => {
  it.each([
    [{}, 'ABCDE'],
    [{ sectors: ['New York', 'Miami'] }, 'DE'],
    [{ waterbodyType: 'river' }, 'ABD'],
    [{ waterbodyName: 'East River' }, 'D'],
    [{ stationType: 'current' }, 'BE'],
    [{ sectors: ['Boston'], waterbodyType: 'river', stationType: 'tide' }, 'A'],
  ])('selects by %j', (filters, expectedIds) => {
    const stations = filterStations(FILTER_CATALOG, { ...EMPTY_FILTERS, ...filters });
    expect(stations.map(({ id }) => id).join('')).toBe(expectedIds);
  });
});

describe('applyFilterChange', () => {
  const filters = { ...EMPTY_FILTERS, waterbodyName: 'Mystic River' };

  it.each([{ sectors: ['Miami'] }, { waterbodyType: 'harbor' }, { stationType: 'current' }])(
    'clears a waterbody name that %j excludes',
    (change) => {
      expect(applyFilterChange(FILTER_CATALOG, filters, change)).toEqual({
        ...EMPTY_FILTERS,
        ...change,
      });
    },
  );

  it('keeps a waterbody name that the change includes', () => {
    const nextFilters = applyFilterChange(FILTER_CATALOG, filters, { sectors: ['Boston'] });
    expect(nextFilters.waterbodyName).toBe('Mystic River');
  });
});

describe('hasActiveFilters', () => {
  it('is false with no filter', () => {
    expect(hasActiveFilters(EMPTY_FILTERS)).toBe(false);
  });

  it.each([
    { sectors: ['Boston'] },
    { waterbodyType: 'bay' },
    { waterbodyName: 'East River' },
    { stationType: 'tide' },
  ])('is true with %j', (filters) => {
    expect(hasActiveFilters({ ...EMPTY_FILTERS, ...filters })).toBe(true);
  });
});
