import { buildCatalog } from './buildCatalog';

function createSector(name, west) {
  const ring = [
    [west, 40],
    [west + 1, 40],
    [west + 1, 41],
    [west, 41],
    [west, 40],
  ];
  return { properties: { name }, geometry: { type: 'MultiPolygon', coordinates: [[ring]] } };
}

function createRecord(id, fields = {}) {
  return {
    id,
    name: id,
    type: 'tide',
    lat: 40.5,
    lon: -73.5,
    isReference: true,
    bins: [],
    ...fields,
  };
}

function buildTestCatalog({ records = [createRecord('A')], countryCode = 'US', ...sources } = {}) {
  return buildCatalog({
    records,
    noaaStates: [{ id: 'A', state: 'NY' }],
    datums: [],
    timeZones: records.map(({ id }) => ({ id, timeZone: 'America/New_York', countryCode })),
    defects: [],
    regions: [],
    osmWaterbodies: [],
    sectors: [createSector('West', -74), createSector('East', -72)],
    land: [],
    ...sources,
  });
}

describe('buildCatalog', () => {
  it('sorts by name without regard to case, accents and leading punctuation', () => {
    const names = ['(Old) Pier', 'Zeke', 'Élan', 'eagle', 'Fox'];
    const records = names.map((name, index) => createRecord(`S${index}`, { name }));
    expect(buildTestCatalog({ records }).map(({ name }) => name)).toEqual([
      'eagle',
      'Élan',
      'Fox',
      '(Old) Pier',
      'Zeke',
    ]);
  });

  it('assigns the sector that contains the station', () => {
    expect(buildTestCatalog()[0].uscgSector).toBe('West');
  });

  it('assigns the nearest sector to a U.S. station outside every polygon', () => {
    expect(buildTestCatalog({ records: [createRecord('A', { lon: -72.1 })] })[0].uscgSector).toBe(
      'East',
    );
  });

  it('gives a foreign station no sector or state, even inside a polygon', () => {
    expect(buildTestCatalog({ countryCode: 'CA' })).toMatchObject([
      { uscgSector: 'Outside U.S. sectors', state: null },
    ]);
  });

  it("prefers the territory to NOAA's state", () => {
    expect(buildTestCatalog({ countryCode: 'VI' })[0].state).toBe('VI');
  });

  it('takes a missing state from the nearest station', () => {
    const records = [
      createRecord('A'),
      createRecord('B', { lon: -71.5 }),
      createRecord('C', { lon: -71.6 }),
    ];
    const noaaStates = [
      { id: 'A', state: 'NY' },
      { id: 'B', state: 'RI' },
      { id: 'C', state: '' },
    ];
    expect(buildTestCatalog({ records, noaaStates })[2].state).toBe('RI');
  });

  it('derives the sector from the corrected position', () => {
    const defects = [{ id: 'A', defect: 'position', corrected: { lat: 40.5, lon: -71.5 } }];
    expect(buildTestCatalog({ defects })).toMatchObject([{ lon: -71.5, uscgSector: 'East' }]);
  });

  it('applies a corrected state', () => {
    expect(
      buildTestCatalog({ defects: [{ id: 'A', defect: 'state', corrected: 'NJ' }] })[0].state,
    ).toBe('NJ');
  });

  it('gives STND to a reference station with no published datum', () => {
    expect(buildTestCatalog()[0].datums).toEqual(['STND']);
  });

  it('fails for a station with no time zone', () => {
    expect(() => buildTestCatalog({ timeZones: [] })).toThrow('no row for id "A"');
  });
});
