import { findClosestStation, findNearbyStations, formatOffset, getAreaName } from './nearby';

const ORIGIN = { lat: 40, lon: -70 };

/** A minute of latitude is one nautical mile, to within 0.1%. */
function createPointNorth(distanceNmi) {
  return { lat: ORIGIN.lat + distanceNmi / 60, lon: ORIGIN.lon };
}

function createStations(...names) {
  return names.map((name) => ({ name, state: 'WA' }));
}

it('includes a station at 49.9 nmi and excludes one at 50.1 nmi', () => {
  const stations = [createPointNorth(50.1), createPointNorth(49.9)];
  expect(findNearbyStations(stations, ORIGIN).map(({ item }) => item)).toEqual([stations[1]]);
});

it('finds the closest station beyond the radius', () => {
  const stations = [createPointNorth(900), createPointNorth(-300), createPointNorth(400)];
  expect(findClosestStation(stations, ORIGIN)).toBe(stations[1]);
});

it.each([
  [0.4, 'nmi', '0.4 nmi N'],
  [-10, 'km', '19 km S'],
  [0.01, 'nmi', '0.0 nmi'],
])('formats an offset of %s nmi northward in %s as "%s"', (distanceNmi, unit, expected) => {
  expect(formatOffset(ORIGIN, createPointNorth(distanceNmi), unit)).toBe(expected);
});

describe('getAreaName', () => {
  it.each([
    ['Friday Harbor, San Juan Island', 'Friday Harbor, WA'],
    ['Deception Pass (Narrows)', 'Deception Pass, WA'],
  ])('drops the qualifier of "%s"', (name, expected) => {
    expect(getAreaName(createStations(name))).toBe(expected);
  });

  it('skips names that are offsets', () => {
    const stations = createStations('2.5nm east of Outlet Cape', 'W. of Johnson Bay', 'Kodiak');
    expect(getAreaName(stations)).toBe('Kodiak, WA');
  });

  it('uses an offset when there is no other name', () => {
    expect(getAreaName(createStations('Pier 39'))).toBe('Pier 39, WA');
  });

  it('omits the state abroad', () => {
    expect(getAreaName([{ name: 'Apia', state: null }])).toBe('Apia');
  });
});
