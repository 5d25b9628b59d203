import { createCurrentTimeline, createTideTimeline } from '@test/fakes/events';

import { getDayExtremes } from './daySummary';
import { DAY_MS } from './time';

const SECOND_DAY = { startMs: DAY_MS, endMs: 2 * DAY_MS };

it("uses the day's events when they are its extremes", () => {
  const timeline = createTideTimeline([
    [18, 'H', 1.5],
    [30, 'L', 0],
    [36, 'H', 2],
    [54, 'L', 0.5],
  ]);
  expect(getDayExtremes(timeline, SECOND_DAY)).toEqual({ min: 0, max: 2 });
});

it("uses the speed at midnight when it exceeds the day's maximum ebb", () => {
  const timeline = createCurrentTimeline([
    [23, 'slack'],
    [26, 'ebb', 2],
    [46, 'slack'],
    [49, 'ebb', 6],
  ]);
  // Two thirds of the way from slack, the speed is sin(60°) of the maximum.
  expect(getDayExtremes(timeline, SECOND_DAY).min).toBeCloseTo(-5.2, 1);
});

it('uses the height at midnight on a day without a low', () => {
  const timeline = createTideTimeline([
    [12, 'L', 0],
    [36, 'H', 2],
    [60, 'L', 1],
  ]);
  expect(getDayExtremes(timeline, SECOND_DAY).min).toBeCloseTo(1);
});
