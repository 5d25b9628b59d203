import { createTideTimeline } from '@test/fakes/events';

import { getDayExtremes } from './daySummary';
import { DAY_MS } from './time';

const SECOND_DAY = { startMs: DAY_MS, endMs: 2 * DAY_MS };

it("uses the day's events when it has a high and a low", () => {
  const timeline = createTideTimeline([
    [23, 'H', 3],
    [30, 'L', 0],
    [36, 'H', 2],
    [49, 'L', -1],
  ]);
  expect(getDayExtremes(timeline, SECOND_DAY)).toEqual({ min: 0, max: 2 });
});

it('uses the height at midnight on a day without a low', () => {
  const timeline = createTideTimeline([
    [12, 'L', 0],
    [36, 'H', 2],
    [60, 'L', 1],
  ]);
  expect(getDayExtremes(timeline, SECOND_DAY).min).toBeCloseTo(1);
});
