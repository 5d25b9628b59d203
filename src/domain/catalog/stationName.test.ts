import fc from 'fast-check';

import { normalizeStationName } from './stationName';

describe('normalizeStationName', () => {
  it.each([
    ['NEW YORK (The Battery)', 'New York (The Battery)'],
    ["PORT O'CONNOR, MATAGORDA BAY", "Port O'Connor, Matagorda Bay"],
    ["MARTHA'S VINEYARD", "Martha's Vineyard"],
    ['FORT MCHENRY', 'Fort McHenry'],
    ['LIME TREE BAY, ST.CROIX ISLAND', 'Lime Tree Bay, St. Croix Island'],
    ['Point Adams, NNE OF', 'Point Adams, NNE of'],
    ['VACA KEY, USCG STATION', 'Vaca Key, USCG Station'],
  ])('recases %s', (name, expected) => {
    expect(normalizeStationName(name)).toBe(expected);
  });

  it.each(['Mile Point, LB 22', 'S.C.L. RR. bridge', 'Peck Lake, ICWW', 'Trenton, N.J.'])(
    'keeps the abbreviations in %s',
    (name) => {
      expect(normalizeStationName(name)).toBe(name);
    },
  );

  it('repairs spacing', () => {
    expect(normalizeStationName(' Flat Point ,1 mile  east of')).toBe('Flat Point, 1 mile east of');
  });

  it('is idempotent', () => {
    const word = fc.constantFrom('BAY', 'ST.', 'OF', 'of', "O'HARA", 'NNE', 'RR', ',', '(', '2');
    fc.assert(
      fc.property(fc.array(word), fc.constantFrom(' ', '  '), (words, separator) => {
        const name = normalizeStationName(words.join(separator));
        expect(normalizeStationName(name)).toBe(name);
      }),
    );
  });
});
