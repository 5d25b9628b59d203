import { getRegionInAncestor, projectToTileGrid, wrapTileAddress } from './tiles';

it('projects 45° N, 90° W to its Web Mercator position', () => {
  // 45° N is 5,621,521 m north of the equator on a world that is 40,075,017 m high.
  const { x, y } = projectToTileGrid({ lat: 45, lon: -90 }, 2);

  expect(x).toBe(1);
  expect(y).toBeCloseTo(4 * (0.5 - 5_621_521 / 40_075_017), 5);
});

it('wraps the column west of the antimeridian to the last column', () => {
  expect(wrapTileAddress({ z: 3, x: -1, y: 2 })).toEqual({ z: 3, x: 7, y: 2 });
});

it('locates a tile within its grandparent', () => {
  expect(getRegionInAncestor({ z: 12, x: 7, y: 9 }, 10)).toEqual({ x: 0.75, y: 0.25, size: 0.25 });
});
