import { findLabelOffset } from './labelLayout';

const LABEL = { x: 100, y: 100, width: 80, height: 18 };

it('centers a label that covers nothing', () => {
  expect(findLabelOffset(LABEL, [{ x: 200, y: 100, width: 30, height: 30 }])).toEqual({
    x: 0,
    y: 0,
  });
});

it('moves a label below a marker at its position', () => {
  const offset = findLabelOffset(LABEL, [{ x: 100, y: 100, width: 30, height: 30 }]);

  expect(offset.y).toBeGreaterThanOrEqual(15 + 9);
});

it('omits a label that has no free side', () => {
  expect(findLabelOffset(LABEL, [{ x: 100, y: 100, width: 200, height: 200 }])).toBeUndefined();
});
