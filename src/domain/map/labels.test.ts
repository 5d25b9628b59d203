import { selectLabels } from './labels';

const SEATTLE = { name: 'Seattle', lat: 47.606, lon: -122.332, population: 737_000 };
const BELLTOWN = { name: 'Belltown', lat: 47.607, lon: -122.333, population: 12_000 };
const ROCHE_HARBOR = { name: 'Roche Harbor', lat: 48.61, lon: -123.15, population: 0 };
const HAGATNA = { name: 'Hagåtña', lat: 13.476, lon: 144.749, population: 1_051 };
const PUGET_SOUND = { west: -124, south: 47, east: -122, north: 49 };

function listNames(entries, bounds, zoom) {
  return selectLabels(entries, bounds, zoom).map(({ name }) => name);
}

it('omits towns outside the bounds', () => {
  expect(listNames([HAGATNA, SEATTLE], PUGET_SOUND, 10)).toEqual(['Seattle']);
});

it('keeps the earlier of two adjacent towns', () => {
  expect(listNames([SEATTLE, BELLTOWN], PUGET_SOUND, 10)).toEqual(['Seattle']);
});

it('names a village only in a close view', () => {
  expect(listNames([ROCHE_HARBOR], PUGET_SOUND, 6)).toEqual([]);
  expect(listNames([ROCHE_HARBOR], PUGET_SOUND, 11)).toEqual(['Roche Harbor']);
});

it('finds towns beyond the antimeridian', () => {
  const guam = { west: -216, south: 13, east: -215, north: 14 };

  expect(listNames([HAGATNA], guam, 10)).toEqual(['Hagåtña']);
});
