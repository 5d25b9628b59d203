import { createLandField, getShoreDistance } from './landField';

const SIZE = 32;

function createMask(isLand) {
  return Uint8ClampedArray.from({ length: SIZE * SIZE * 4 }, (_, index) => {
    const pixel = Math.floor(index / 4);
    return isLand(pixel % SIZE, Math.floor(pixel / SIZE)) ? 255 : 0;
  });
}

it('keeps a straight shoreline in position when it magnifies a region', () => {
  const mask = createMask((x) => x >= 12);

  // The region spans mask columns 8 to 16, so the shoreline lies between output columns 15 and 16.
  const field = createLandField(mask, SIZE, { x: 0.25, y: 0, size: 0.25 });

  expect(getShoreDistance(field, SIZE, 15, 10)).toBeCloseTo(-0.5, 1);
  expect(getShoreDistance(field, SIZE, 16, 10)).toBeCloseTo(0.5, 1);
});

it('turns the stair steps of a diagonal shoreline into a straight line', () => {
  const mask = createMask((x, y) => x > y);

  const field = createLandField(mask, SIZE, { x: 0.5, y: 0.5, size: 0.125 });

  for (let y = 0; y < SIZE - 4; y += 1) {
    expect(getShoreDistance(field, SIZE, y + 4, y)).toBeCloseTo(0, 1);
  }
});

it('keeps a channel of one mask pixel open', () => {
  const mask = createMask((x) => x !== 12);

  const field = createLandField(mask, SIZE, { x: 0.25, y: 0, size: 0.25 });

  expect(getShoreDistance(field, SIZE, 18, 10)).toBeLessThan(0);
});
