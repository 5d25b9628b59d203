import { getStation } from '@test/fakes/stations';
import { createRange, loadFakeTimeline } from '@test/fakes/timelines';
import fc from 'fast-check';

import { findNearestMatch, findPlannerResults } from './results';

const TIDES = { station: getStation('9449880'), variant: 'MLLW' };
const CURRENTS = { station: getStation('PUG1701'), variant: '33' };
const DAY = createRange('2026-07-15T03:00Z', '2026-07-16T03:00Z');

const createQuery = (comparison, threshold) => ({ comparison, threshold });
const formatTime = (timeMs) => new Date(timeMs).toISOString().slice(11, 16);
const formatResults = (results) =>
  results.map(({ startMs, endMs }) => `${formatTime(startMs)}-${formatTime(endMs)}`);

describe('findPlannerResults', () => {
  it('finds the two hours on each side of a low in which the tide is in its lowest quarter', async () => {
    const timeline = await loadFakeTimeline(TIDES, DAY);
    const results = findPlannerResults(timeline, [DAY], createQuery('heightBelow', 0.5));
    expect(formatResults(results)).toEqual(['04:00-08:00', '16:00-20:00']);
  });

  it('keeps an interval that crosses midnight in one piece', async () => {
    const timeline = await loadFakeTimeline(TIDES, DAY);
    const results = findPlannerResults(timeline, [DAY], createQuery('heightAbove', 1.5));
    expect(formatResults(results)).toEqual(['10:00-14:00', '22:00-02:00']);
  });

  it('rounds a slack of 28.4 minutes on each side inward', async () => {
    const range = createRange('2026-07-15T00:00Z', '2026-07-15T06:00Z');
    const timeline = await loadFakeTimeline(CURRENTS, range);
    const results = findPlannerResults(timeline, [range], createQuery('speedBelow', 0.49));
    expect(formatResults(results)).toEqual(['02:32-03:28']);
  });

  it('gives the low as the extreme', async () => {
    const timeline = await loadFakeTimeline(TIDES, DAY);
    const [result] = findPlannerResults(timeline, [DAY], createQuery('heightBelow', 0.5));
    expect(result.extreme).toMatchObject({ timeMs: Date.parse('2026-07-15T06:00Z'), value: 0 });
  });

  it('gives the table time of a low where the curve is flat', () => {
    const curve = { startMs: 0, intervalMs: 360_000, values: [0.2, 0.1, 0.1, 0.1, 0.2] };
    const events = [{ timeMs: 780_000, value: 0.1, kind: 'low' }];
    const range = { startMs: 0, endMs: 1_440_000 };
    const [result] = findPlannerResults({ events, curve }, [range], createQuery('heightBelow', 1));
    expect(result.extreme.timeMs).toBe(780_000);
  });

  it('takes the extreme from inside an interval that begins after the low', async () => {
    const timeline = await loadFakeTimeline(TIDES, DAY);
    const range = createRange('2026-07-15T08:00Z', '2026-07-15T12:00Z');
    const [result] = findPlannerResults(timeline, [range], createQuery('heightBelow', 1));
    expect(result.extreme).toEqual({ timeMs: range.startMs, value: 0.5 });
  });

  it('marks a result as an estimate only without a curve', async () => {
    const timeline = await loadFakeTimeline(TIDES, DAY);
    const query = createQuery('heightBelow', 0.5);
    expect(findPlannerResults(timeline, [DAY], query)[0].isEstimate).toBe(false);
    expect(findPlannerResults({ ...timeline, curve: null }, [DAY], query)[0].isEstimate).toBe(true);
  });

  it('finds nothing past the last event of an estimate', () => {
    const events = [
      { timeMs: Date.parse('2026-07-15T04:00Z'), value: 2, kind: 'high' },
      { timeMs: Date.parse('2026-07-15T10:00Z'), value: 0, kind: 'low' },
    ];
    const results = findPlannerResults(
      { events, curve: null },
      [DAY],
      createQuery('heightBelow', 5),
    );
    expect(formatResults(results)).toEqual(['04:00-10:00']);
  });
});

describe('findPlannerResults on arbitrary curves', () => {
  const INTERVAL_MS = 360_000;
  const MEETS_CONDITION = {
    heightBelow: (value, threshold) => value <= threshold,
    heightAbove: (value, threshold) => value >= threshold,
    speedBelow: (value, threshold) => Math.abs(value) <= threshold,
  };
  const thousandths = (min, max) => fc.integer({ min, max }).map((value) => value / 1000);
  const searches = fc
    .record({
      values: fc.array(thousandths(-3000, 3000), { minLength: 40, maxLength: 40 }),
      comparison: fc.constantFrom(...Object.keys(MEETS_CONDITION)),
      threshold: thousandths(0, 3000),
      boundaryMinutes: fc.uniqueArray(fc.integer({ min: 0, max: 234 }), {
        minLength: 4,
        maxLength: 4,
      }),
    })
    .map(({ values, comparison, threshold, boundaryMinutes }) => {
      const boundariesMs = boundaryMinutes.map((minute) => minute * 60_000).sort((a, b) => a - b);
      const ranges = [0, 2].map((index) => ({
        startMs: boundariesMs[index],
        endMs: boundariesMs[index + 1],
      }));
      const timeline = { events: [], curve: { startMs: 0, intervalMs: INTERVAL_MS, values } };
      const samples = values.map((value, index) => ({
        timeMs: index * INTERVAL_MS,
        isMatch: MEETS_CONDITION[comparison](value, threshold),
        value,
      }));
      const results = findPlannerResults(timeline, ranges, { comparison, threshold });
      return { ranges, samples, results };
    });
  const contains = ({ startMs, endMs }, timeMs) => startMs <= timeMs && timeMs <= endMs;
  const listBoundaries = (results) => results.flatMap(({ startMs, endMs }) => [startMs, endMs]);

  it('yields ordered, disjoint intervals', () => {
    fc.assert(
      fc.property(searches, ({ results }) =>
        listBoundaries(results).every((timeMs, index, all) => !index || all[index - 1] < timeMs),
      ),
    );
  });

  it('yields whole minutes inside the search ranges', () => {
    fc.assert(
      fc.property(searches, ({ ranges, results }) =>
        listBoundaries(results).every(
          (timeMs) => timeMs % 60_000 === 0 && ranges.some((range) => contains(range, timeMs)),
        ),
      ),
    );
  });

  it('includes only curve samples that meet the condition', () => {
    fc.assert(
      fc.property(searches, ({ samples, results }) =>
        samples.every(
          ({ timeMs, isMatch }) => isMatch || !results.some((result) => contains(result, timeMs)),
        ),
      ),
    );
  });

  it('omits no span between two consecutive samples that meet the condition', () => {
    fc.assert(
      fc.property(searches, ({ ranges, samples, results }) =>
        samples.every(({ timeMs, isMatch }, index) => {
          const containsSpan = (range) =>
            contains(range, timeMs) && contains(range, timeMs + INTERVAL_MS);
          const isExpected = isMatch && samples[index + 1]?.isMatch && ranges.some(containsSpan);
          return !isExpected || results.some(containsSpan);
        }),
      ),
    );
  });
});

describe('findNearestMatch', () => {
  it.each([
    ['heightBelow', -1, 0, 0.1],
    ['heightAbove', 3, 2, 1.9],
  ])('relaxes %s %d m past the extreme of %d m', async (comparison, threshold, value, relaxed) => {
    const timeline = await loadFakeTimeline(TIDES, DAY);
    const match = findNearestMatch(timeline, [DAY], createQuery(comparison, threshold), 'm');
    expect(match).toMatchObject({ extreme: { value }, query: { comparison, threshold: relaxed } });
  });

  it('gives the weakest speed of a current that does not turn', async () => {
    const range = createRange('2026-07-15T05:00Z', '2026-07-15T08:00Z');
    const timeline = await loadFakeTimeline(CURRENTS, range);
    const match = findNearestMatch(timeline, [range], createQuery('speedBelow', 0.5), 'kn');
    expect(match).toMatchObject({ extreme: { value: -1 }, query: { threshold: 1.1 } });
  });

  it('passes over a threshold that is met for less than a minute', () => {
    const curve = { startMs: 0, intervalMs: 360_000, values: [0.3, 0.099, 0.3] };
    const range = { startMs: 0, endMs: 720_000 };
    const query = createQuery('heightBelow', 0);
    expect(findNearestMatch({ events: [], curve }, [range], query, 'm').query.threshold).toBe(0.2);
  });

  it('is null when there is no time to search', async () => {
    const timeline = await loadFakeTimeline(TIDES, DAY);
    expect(findNearestMatch(timeline, [], createQuery('heightBelow', 0), 'm')).toBeNull();
  });
});
