import { FILTER_CATALOG } from '@test/fakes/filterCatalog';

import {
  listSectorOptions,
  listStationTypeOptions,
  listWaterbodyNameOptions,
  listWaterbodyTypeOptions,
} from './filterOptions';
import { EMPTY_FILTERS } from './settings';

function listCounts(listOptions, filters) {
  return listOptions(FILTER_CATALOG, { ...EMPTY_FILTERS, ...filters }).map(
    ({ value, stationCount }) => `${value} ${stationCount}`,
  );
}

describe('filter options', () => {
  it('counts each sector under the other filters', () => {
    const counts = listCounts(listSectorOptions, { sectors: ['Miami'], waterbodyType: 'river' });
    expect(counts).toEqual(['Boston 2', 'Miami 0', 'New York 1']);
  });

  it('counts each waterbody type regardless of the selected type and name', () => {
    const filters = { sectors: ['Boston'], waterbodyType: 'river', waterbodyName: 'Mystic River' };
    expect(listCounts(listWaterbodyTypeOptions, filters)).toEqual(
      expect.arrayContaining(['river 2', 'harbor 1', 'bay 0']),
    );
  });

  it('lists only the waterbody names of the selected sector and type', () => {
    const filters = { sectors: ['Boston'], waterbodyType: 'river', waterbodyName: 'Mystic River' };
    expect(listCounts(listWaterbodyNameOptions, filters)).toEqual([
      'Charles River 1',
      'Mystic River 1',
    ]);
  });

  it('counts each station type under the other filters', () => {
    const counts = listCounts(listStationTypeOptions, { sectors: ['Boston'], stationType: 'tide' });
    expect(counts).toEqual(['tide 2', 'current 1']);
  });
});
