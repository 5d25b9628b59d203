import { createAreaCamera } from './camera';

it.each([
  [3, 11],
  [30, 8],
])('includes a station %i nmi away at zoom %i', (distanceNmi, expectedZoom) => {
  const station = { lat: 48 + distanceNmi / 60, lon: -123 };

  expect(createAreaCamera({ lat: 48, lon: -123 }, [station]).zoom).toBe(expectedZoom);
});

it('shows the region around a position far from every station', () => {
  expect(createAreaCamera({ lat: 39.7, lon: -105 }, [{ lat: 48.55, lon: -123 }]).zoom).toBe(6);
});
