import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';

import { createSections } from './stationSections';

function createNamedSections(...names) {
  return createSections(names.map((name) => ({ name })));
}

describe('createSections', () => {
  it('inserts a header before each initial letter', () => {
    const { items } = createNamedSections('Adak', 'Atka', 'Boston');
    expect(items.map((item) => item.name ?? item)).toEqual(['A', 'Adak', 'Atka', 'B', 'Boston']);
  });

  it('gives the item index of each header', () => {
    expect(createNamedSections('Adak', 'Atka', 'Boston').sections).toEqual([
      { letter: 'A', itemIndex: 0 },
      { letter: 'B', itemIndex: 3 },
    ]);
  });

  it.each([
    ['0.2 mile off Flat Point', '#'],
    ['ʻEwa Beach', 'E'],
    ['Île Royale', 'I'],
  ])('files "%s" under %s', (name, letter) => {
    expect(createNamedSections(name).items[0]).toBe(letter);
  });

  it('gives the bundled catalog one section per letter, with digits last', () => {
    const letters = createSections(BUNDLED_STATIONS).sections.map(({ letter }) => letter);
    expect(letters.join('')).toBe('ABCDEFGHIJKLMNOPQRSTUVWYZ#');
  });
});
