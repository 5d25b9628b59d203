import { createAreaCamera, toMapLongitude } from './camera';

it.each([
  ['Seattle', -122.5, -122.5],
  ['Attu Island', 173, -187],
  ['Guam', 144.5, -215.5],
  ['a longitude that is already mapped', -187, -187],
])('maps the longitude of %s', (_name, lon, expectedLon) => {
  expect(toMapLongitude(lon)).toBe(expectedLon);
});

it('zooms in on a position with a station in view', () => {
  expect(createAreaCamera({ lat: 48.5, lon: -123 }, [{ lat: 48.55, lon: -123 }]).zoom).toBe(10);
});

it('shows the region around a position far from every station', () => {
  expect(createAreaCamera({ lat: 39.7, lon: -105 }, [{ lat: 48.55, lon: -123 }]).zoom).toBe(6);
});
