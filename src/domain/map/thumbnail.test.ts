import fc from 'fast-check';

import { listThumbnailTiles } from './thumbnail';

it('places the four tiles that meet at the center', () => {
  expect(listThumbnailTiles({ lat: 0, lon: 0 }, 358, 130)).toEqual([
    { address: { z: 10, x: 511, y: 511 }, left: -256, top: -256 },
    { address: { z: 10, x: 512, y: 511 }, left: 0, top: -256 },
    { address: { z: 10, x: 511, y: 512 }, left: -256, top: 0 },
    { address: { z: 10, x: 512, y: 512 }, left: 0, top: 0 },
  ]);
});

it('continues across the antimeridian', () => {
  const tiles = listThumbnailTiles({ lat: 51.5, lon: 179.99 }, 358, 10);

  expect(tiles.map(({ address }) => address.x)).toEqual([1023, 0]);
});

it('covers the whole view at any position', () => {
  const position = fc.record({
    lat: fc.double({ min: -75, max: 75, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(position, (center) => {
      const tiles = listThumbnailTiles(center, 358, 130);

      expect(tiles[0].left).toBeLessThanOrEqual(-179);
      expect(tiles[0].top).toBeLessThanOrEqual(-65);
      expect(tiles.at(-1).left + 256).toBeGreaterThanOrEqual(179);
      expect(tiles.at(-1).top + 256).toBeGreaterThanOrEqual(65);
    }),
  );
});
