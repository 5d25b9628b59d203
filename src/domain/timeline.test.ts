import fc from 'fast-check';

import { createCurrentTimeline, createTideTimeline } from '@test/fakes/events';

import { HOUR_MS } from './time';
import { findNextEvent, getValueAt, isEstimated, sampleTimeline } from './timeline';

const TIDE_ROWS = [
  [0, 'L', 0],
  [6.5, 'H', 2],
  [12, 'L', -1],
];
const HOURLY_CURVE = { startMs: 5 * HOUR_MS, intervalMs: HOUR_MS, values: [1.5, 1.9, 1.8, 1.2] };

function listKinds(rows) {
  return createCurrentTimeline(rows).events.map((event) => event.kind);
}

describe('createTimeline', () => {
  it('labels the weakest of three ebbs as a minimum', () => {
    expect(
      listKinds([
        [0, 'ebb', 0.58],
        [4, 'ebb', 0.13],
        [10, 'ebb', 4.01],
      ]),
    ).toEqual(['maxEbb', 'minEbb', 'maxEbb']);
  });

  it('keeps both of two floods between slacks as maximums', () => {
    expect(
      listKinds([
        [0, 'slack'],
        [2, 'flood', 0.4],
        [4, 'flood', 1],
        [6, 'slack'],
      ]),
    ).toEqual(['slack', 'maxFlood', 'maxFlood', 'slack']);
  });
});

describe('getValueAt', () => {
  it('estimates a tide as a half cosine', () => {
    // A third of the way in time is a quarter of the range: the rule of twelfths.
    expect(
      getValueAt(
        createTideTimeline([
          [0, 'L', 0],
          [6, 'H', 2],
        ]),
        2 * HOUR_MS,
      ),
    ).toBeCloseTo(0.5);
  });

  it('estimates a current as a quarter sine from slack', () => {
    // A third of the way in time is half the maximum: the 50/90 rule.
    expect(
      getValueAt(
        createCurrentTimeline([
          [0, 'slack'],
          [3, 'ebb', 4],
        ]),
        HOUR_MS,
      ),
    ).toBeCloseTo(-2);
  });

  it('invents no current between two slacks', () => {
    expect(
      getValueAt(
        createCurrentTimeline([
          [0, 'slack'],
          [2, 'slack'],
        ]),
        HOUR_MS,
      ),
    ).toBe(0);
  });

  it("interpolates between the samples of NOAA's curve", () => {
    expect(getValueAt(createTideTimeline(TIDE_ROWS, HOURLY_CURVE), 7.5 * HOUR_MS)).toBeCloseTo(1.5);
  });

  it('passes through an event between two samples', () => {
    expect(getValueAt(createTideTimeline(TIDE_ROWS, HOURLY_CURVE), 6.25 * HOUR_MS)).toBeCloseTo(
      1.95,
    );
  });

  it('is null after the last event', () => {
    expect(getValueAt(createTideTimeline(TIDE_ROWS), 13 * HOUR_MS)).toBeNull();
  });
});

it('skips an event at the present minute in findNextEvent', () => {
  expect(findNextEvent(createTideTimeline(TIDE_ROWS), 6.5 * HOUR_MS).kind).toBe('low');
});

it('marks a range as estimated when the curve covers only part of it', () => {
  const timeline = createTideTimeline(TIDE_ROWS, HOURLY_CURVE);
  expect(isEstimated(timeline, { startMs: 5 * HOUR_MS, endMs: 9 * HOUR_MS })).toBe(true);
});

describe('sampleTimeline', () => {
  const ranges = fc
    .tuple(
      fc.integer({ min: -HOUR_MS, max: 12 * HOUR_MS }),
      fc.integer({ min: 1, max: 4 * HOUR_MS }),
    )
    .map(([startMs, durationMs]) => ({ startMs, endMs: startMs + durationMs }));

  it('returns strictly ascending times inside the range', () => {
    fc.assert(
      fc.property(ranges, (range) => {
        const timesMs = sampleTimeline(createTideTimeline(TIDE_ROWS, HOURLY_CURVE), range).map(
          (sample) => sample.timeMs,
        );
        const isValid = (timeMs, index) =>
          timeMs <= range.endMs && timeMs > (timesMs[index - 1] ?? range.startMs - 1);
        expect(timesMs.every(isValid)).toBe(true);
      }),
    );
  });

  it("merges the events into NOAA's samples", () => {
    const range = { startMs: 5 * HOUR_MS, endMs: 8 * HOUR_MS };
    const samples = sampleTimeline(createTideTimeline(TIDE_ROWS, HOURLY_CURVE), range);
    expect(samples.map((sample) => sample.value)).toEqual([1.5, 1.9, 2, 1.8, 1.2]);
  });
});
