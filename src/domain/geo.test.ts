import fc from 'fast-check';

import { findNearest, getBearingDeg, getDistanceNmi } from './geo';

const coordinates = fc.record({
  lat: fc.double({ min: 50, max: 53, noNaN: true }),
  lon: fc.oneof(
    fc.double({ min: 178, max: 180, noNaN: true }),
    fc.double({ min: -180, max: -178, noNaN: true }),
  ),
});

it('measures one degree of latitude as 60 nmi', () => {
  expect(getDistanceNmi({ lat: 48, lon: -123 }, { lat: 49, lon: -123 })).toBeCloseTo(60, 0);
});

it('gives a westward bearing across the antimeridian', () => {
  expect(getBearingDeg({ lat: 0, lon: -179.9 }, { lat: 0, lon: 179.9 })).toBeCloseTo(270);
});

it('finds the same distances as an exhaustive search', () => {
  fc.assert(
    fc.property(fc.array(coordinates, { maxLength: 40 }), coordinates, (items, origin) => {
      const expectedDistances = items
        .map((item) => getDistanceNmi(origin, item))
        .filter((distanceNmi) => distanceNmi <= 50)
        .sort((first, second) => first - second)
        .slice(0, 5);
      const neighbors = findNearest(items, origin, { limit: 5, radiusNmi: 50 });
      expect(neighbors.map((neighbor) => neighbor.distanceNmi)).toEqual(expectedDistances);
    }),
  );
});
