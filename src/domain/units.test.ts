import fc from 'fast-check';

import {
  formatCompassPoint,
  formatCoordinates,
  formatDistance,
  formatTenths,
  formatTrueDirection,
  toDisplayUnit,
  toStoredUnit,
} from './units';

const values = fc.double({ min: -50, max: 50, noNaN: true });

it.each([
  [-0.891, 'ft', '-2.9'],
  [-0.01, 'ft', '0.0'],
  [-0.04, 'ft', '-0.1'],
  [1.006, 'm', '1.0'],
  [2, 'm/s', '1.0'],
])('displays the stored value %f in %s as %s', (storedValue, unit, expected) => {
  expect(formatTenths(toDisplayUnit(storedValue, unit))).toBe(expected);
});

it('formats any value within half a tenth', () => {
  fc.assert(
    fc.property(values, (value) => {
      expect(Math.abs(Number(formatTenths(value)) - value)).toBeLessThanOrEqual(0.05 + 1e-9);
    }),
  );
});

it('never formats a negative zero', () => {
  fc.assert(
    fc.property(fc.double({ min: -0.049, max: 0, noNaN: true }), (value) => {
      expect(formatTenths(value)).toBe('0.0');
    }),
  );
});

it('inverts toDisplayUnit with toStoredUnit', () => {
  fc.assert(
    fc.property(values, fc.constantFrom('ft', 'm', 'kn', 'm/s'), (value, unit) => {
      expect(toStoredUnit(toDisplayUnit(value, unit), unit)).toBeCloseTo(value, 9);
    }),
  );
});

it.each([
  [0.42, 'nmi', '0.4 nmi'],
  [9.97, 'nmi', '10 nmi'],
  [50, 'km', '93 km'],
])('formats %f nmi in %s as %s', (distanceNmi, unit, expected) => {
  expect(formatDistance(distanceNmi, unit)).toBe(expected);
});

it.each([
  [355, 'N'],
  [112, 'ESE'],
])('names the bearing %i as %s', (bearingDeg, expected) => {
  expect(formatCompassPoint(bearingDeg)).toBe(expected);
});

it('pads a true direction to three digits', () => {
  expect(formatTrueDirection(11)).toBe('011°T');
});

it('gives coordinates their hemispheres', () => {
  expect(formatCoordinates({ lat: -14.28, lon: -170.69 })).toBe('14.2800° S, 170.6900° W');
});
