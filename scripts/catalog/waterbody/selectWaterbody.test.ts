import { selectWaterbody } from './selectWaterbody';

const ALASKA = { lat: 57, lon: -135 };

function selectByName(name, evidence = {}) {
  return selectWaterbody({
    id: 'A',
    name,
    lat: 38,
    lon: -76,
    xtideName: null,
    regionHeading: null,
    osmWaterbodies: [],
    findOpenSea: () => null,
    ...evidence,
  });
}

describe('the waterbody in a station name', () => {
  it.each([
    ['Messick Point, Back River', 'Back River', 'river'],
    ['Todd Creek entrance', 'Todd Creek', 'river'],
    ['Daymark #156, Head of Mud River', 'Mud River', 'river'],
    ['Vineyard Haven, Vineyard Hvn Hbr', 'Vineyard Haven Harbor', 'harbor'],
    ["Saint Mary's River", 'St. Marys River', 'river'],
    ['Tree Point, Sacremento River', 'Sacramento River', 'river'],
    ['Yamato, ICWW', 'Intracoastal Waterway', 'lake/other'],
    ['Shell Beach, Lake Borgne', 'Lake Borgne', 'lake/other'],
    ['Barnegat Inlet, USCG Station', 'Barnegat Inlet', 'strait'],
  ])('"%s" is %s', (name, waterbodyName, waterbodyType) => {
    expect(selectByName(name)).toMatchObject({ waterbodyName, waterbodyType });
  });

  it.each([
    'Hempstead Harbor, 0.3 mile north of',
    'W. of Johnson Bay',
    'Pocomoke Sound Approach',
    'South Fork',
    'Port Deposit',
    'Fall River, Massachusetts',
  ])('"%s" has none', (name) => {
    expect(selectByName(name)).toMatchObject({ waterbodyName: null, waterbodyType: null });
  });

  it.each(['Tarr Inlet', 'Port Beauclerc'])('%s is a bay in Alaska', (name) => {
    expect(selectByName(name, ALASKA).waterbodyType).toBe('bay');
  });
});

describe('the order of sources', () => {
  it('prefers the bay to a marked channel in it', () => {
    const xtideName = 'Brewerton Channel, Chesapeake Bay, Maryland';
    expect(selectByName('Brewerton Channel', { xtideName }).waterbodyName).toBe('Chesapeake Bay');
  });

  it("prefers a containing polygon to XTide's region", () => {
    const { waterbodyName } = selectByName('Port Blakely', {
      xtideName: 'Port Blakely, Puget Sound, Washington',
      osmWaterbodies: [{ name: 'Blakely Harbor', distanceM: 0 }],
    });
    expect(waterbodyName).toBe('Blakely Harbor');
  });

  it("prefers XTide's river to a coarse polygon of the adjacent bay", () => {
    const { waterbodyName } = selectByName('Drum Point', {
      xtideName: 'Drum Point, Patuxent River, Maryland',
      osmWaterbodies: [{ name: 'Chesapeake Bay', distanceM: 0 }],
    });
    expect(waterbodyName).toBe('Patuxent River');
  });

  it('ignores a polygon that is only nearby', () => {
    const osmWaterbodies = [{ name: 'Winnapaug Pond', distanceM: 72 }];
    expect(selectByName('Weekapaug Point', { osmWaterbodies }).waterbodyName).toBeNull();
  });

  it('prefers the open sea to a region heading', () => {
    const evidence = { regionHeading: 'Pensacola Bay', findOpenSea: () => 'Gulf of Mexico' };
    expect(selectByName('Pensacola Beach Pier', evidence).waterbodyName).toBe('Gulf of Mexico');
  });

  it('falls back to a heading that names one waterbody', () => {
    const regionHeading = 'Delaware River-cont.';
    expect(selectByName('Edgely', { regionHeading }).waterbodyName).toBe('Delaware River');
  });
});

describe('the aliases', () => {
  it("hold the other sources' names", () => {
    const { waterbodyAliases } = selectByName('Horsehead Bay, Carr Inlet', {
      xtideName: 'Horsehead Bay, Carr Inlet, Puget Sound, Washington',
      osmWaterbodies: [{ name: 'Henderson Bay', distanceM: 0 }],
    });
    expect(waterbodyAliases).toEqual(['Carr Inlet', 'Puget Sound', 'Henderson Bay']);
  });

  it('hold each waterbody of a heading that names several', () => {
    expect(
      selectByName('Sea Level', { regionHeading: 'Core, Back, and Bogue Sounds' }),
    ).toMatchObject({
      waterbodyName: null,
      waterbodyAliases: ['Core Sound', 'Back Sound', 'Bogue Sound'],
    });
  });

  it('hold a heading that names a cruising area', () => {
    const regionHeading = 'Florida Keys';
    expect(selectByName('Howe Key', { regionHeading }).waterbodyAliases).toEqual(['Florida Keys']);
  });
});
