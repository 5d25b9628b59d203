import { toMapLongitude } from './extent';

it.each([
  ['Seattle', -122.5, -122.5],
  ['Attu Island', 173, -187],
  ['Guam', 144.5, -215.5],
  ['a longitude that is already mapped', -187, -187],
])('maps the longitude of %s', (_name, lon, expectedLon) => {
  expect(toMapLongitude(lon)).toBe(expectedLon);
});
