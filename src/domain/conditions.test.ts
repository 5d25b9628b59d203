import { createCurrentTimeline, createTideTimeline } from '@test/fakes/events';

import { getConditions } from './conditions';
import { HOUR_MS } from './time';

const CURRENT_TIMELINE = createCurrentTimeline([
  [0, 'flood', 2],
  [3, 'slack'],
  [6, 'ebb', 3],
]);

it('reports a falling tide between a high and a lower high', () => {
  const timeline = createTideTimeline([
    [3, 'H', 2],
    [7, 'H', 1.8],
    [15, 'L', 0],
  ]);
  expect(getConditions(timeline, 'tide', 5 * HOUR_MS).trend).toBe('falling');
});

it.each([
  [1, 'flooding', 90],
  [3, 'slack', null],
  [4, 'ebbing', 270],
])('reports the current at hour %i as %s', (hour, trend, directionDeg) => {
  expect(getConditions(CURRENT_TIMELINE, 'current', hour * HOUR_MS)).toMatchObject({
    trend,
    directionDeg,
  });
});
