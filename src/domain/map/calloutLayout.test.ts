import fc from 'fast-check';

import { getCalloutLayout } from './calloutLayout';

const FRAME = { width: 390, height: 844, topClearance: 160, bottomClearance: 150 };

it('opens above a marker in the lower half', () => {
  expect(getCalloutLayout({ x: 195, y: 600 }, FRAME).bottom).toBeGreaterThan(844 - 600);
});

it('opens below a marker near the search field', () => {
  expect(getCalloutLayout({ x: 195, y: 180 }, FRAME).top).toBeGreaterThan(180);
});

it('is absent when the marker is out of view', () => {
  expect(getCalloutLayout({ x: -30, y: 400 }, FRAME)).toBeNull();
});

it('stays between the margins and clear of the controls', () => {
  fc.assert(
    fc.property(fc.nat(390), fc.nat(844), (x, y) => {
      const { left, width, top, bottom, maxHeight } = getCalloutLayout({ x, y }, FRAME);
      const topEdge = top ?? 844 - bottom - maxHeight;

      expect(left).toBeGreaterThanOrEqual(16);
      expect(left + width).toBeLessThanOrEqual(390 - 16);
      expect(topEdge).toBeGreaterThanOrEqual(160);
      expect(topEdge + maxHeight).toBeLessThanOrEqual(844 - 150);
    }),
  );
});
