import { createCurrentTimeline } from '@test/fakes/events';

import { findMatchingIntervals, findSlackInterval } from './intervals';
import { HOUR_MS, MINUTE_MS } from './time';

function toHourlySamples(values) {
  return values.map((value, hour) => ({ timeMs: hour * HOUR_MS, value }));
}

function toMinutes({ startMs, endMs }) {
  return [startMs / MINUTE_MS, endMs / MINUTE_MS];
}

describe('findMatchingIntervals', () => {
  it('rounds each crossing inward to the minute', () => {
    // The line crosses zero at 8.57 and at 111.43 minutes.
    const intervals = findMatchingIntervals(toHourlySamples([1, -6, 1]), {
      min: -Infinity,
      max: 0,
    });
    expect(intervals.map(toMinutes)).toEqual([[9, 111]]);
  });

  it('finds an interval that lies between two samples', () => {
    const intervals = findMatchingIntervals(toHourlySamples([-3, 3]), { min: -0.5, max: 0.5 });
    expect(intervals.map(toMinutes)).toEqual([[25, 35]]);
  });

  it('omits a bound that is only touched', () => {
    expect(findMatchingIntervals(toHourlySamples([1, 0, 1]), { min: -Infinity, max: 0 })).toEqual(
      [],
    );
  });
});

describe('findSlackInterval', () => {
  function findInterval(values) {
    const curve = values && { startMs: 0, intervalMs: HOUR_MS, values };
    return findSlackInterval(createCurrentTimeline([[1, 'slack']], curve), HOUR_MS);
  }

  it('spans the time under 0.5 kn', () => {
    expect(toMinutes(findInterval([-2, 0, 1]))).toEqual([45, 90]);
  });

  it('is null without a curve', () => {
    expect(findInterval(null)).toBeNull();
  });

  it('is null when the curve ends inside the span', () => {
    expect(findInterval([-2, 0, 0.2])).toBeNull();
  });
});
