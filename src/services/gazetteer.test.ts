import { getProminence } from '@/domain/search/gazetteer';

import { loadGazetteer } from './gazetteer';

const entries = loadGazetteer();

describe('loadGazetteer', () => {
  it('has an entry for each row of the source', () => {
    expect(entries).toHaveLength(52_447);
  });

  it('decodes every field of an entry', () => {
    expect(entries.find(({ name }) => name === 'Seattle')).toEqual({
      name: 'Seattle',
      state: 'WA',
      lat: 47.606,
      lon: -122.332,
      population: 737_015,
      isCoastal: true,
    });
  });

  it('lists the most prominent entries first', () => {
    const prominences = entries.map(getProminence);
    expect(prominences).toEqual([...prominences].sort((first, second) => second - first));
  });
});
