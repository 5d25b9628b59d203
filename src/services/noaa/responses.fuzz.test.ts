import { createCurrentBody, createCurrentRow, createTideBody } from '@test/fakes/noaaBodies';
import { getStation } from '@test/fakes/stations';
import fc from 'fast-check';

import { PredictionError } from '@/services/predictionSource';

import { parseCurve, parseEvents } from './responses';

const RUN_COUNT_PER_BODY = 1500;
const TIDE = { station: getStation('9449880'), variant: 'MLLW' };
const CURRENT = { station: getStation('PUG1701'), variant: '33' };
const TIMES = ['2026-07-15 00:00', '2026-07-15 00:30', '2026-07-15 01:00'];
const RANGE = { startMs: Date.parse('2026-07-15T00:00Z'), endMs: Date.parse('2026-07-15T01:00Z') };

const TIDE_BODY = createTideBody(TIMES.map((t) => ({ t, v: '-1.482', type: 'L' })));
const CURRENT_BODY = createCurrentBody(
  TIMES.map((time) => createCurrentRow(time, -117.5, { Type: 'ebb' })),
);

const JSON_VALUE_PATTERN = /(?<=:)("[^"]*"|-?[\d.]+)/g;
const BOUNDARY_VALUES = ['1e999', '-0', '"NaN"', '"Infinity"', '"1e999"', '""', '" "', '"0x10"'];

const valueArbitrary = fc.oneof(fc.constantFrom(...BOUNDARY_VALUES), fc.json({ maxDepth: 1 }));
const characterArbitrary = fc.constantFrom(...'0123456789-.:e ",[]{}');

const mutationArbitrary = fc.oneof(
  fc.nat().map((seed) => (body) => body.slice(0, seed % body.length)),
  fc.tuple(fc.nat(), fc.nat(40), fc.string()).map(([seed, deleteCount, text]) => (body) => {
    const index = seed % body.length;
    return body.slice(0, index) + text + body.slice(index + deleteCount);
  }),
  fc.tuple(fc.nat(), characterArbitrary).map(([seed, character]) => (body) => {
    const index = seed % body.length;
    return body.slice(0, index) + character + body.slice(index + 1);
  }),
  fc.tuple(fc.nat(), valueArbitrary).map(([seed, replacement]) => (body) => {
    let remainingCount = seed % (body.match(JSON_VALUE_PATTERN)?.length ?? 1);
    return body.replace(JSON_VALUE_PATTERN, (value) => (remainingCount-- ? value : replacement));
  }),
);

function isValidEvent(event) {
  const isValueValid =
    'heightM' in event
      ? Number.isFinite(event.heightM) && ['H', 'L'].includes(event.kind)
      : Number.isFinite(event.speedKn) &&
        event.speedKn >= 0 &&
        ['slack', 'flood', 'ebb'].includes(event.kind) &&
        (event.directionDeg === null || Number.isFinite(event.directionDeg));
  return isValueValid && new Date(event.time).toISOString() === event.time;
}

function areEventsValid(response, stationVariant) {
  const events = parseEvents(response, stationVariant);
  return events.length > 0 && events.every(isValidEvent);
}

function isCurveValid(response, stationVariant) {
  const { startMs, intervalMs, values } = parseCurve([response], stationVariant, RANGE);
  const endMs = startMs + (values.length - 1) * intervalMs;
  return startMs <= RANGE.startMs && endMs >= RANGE.endMs && values.every(Number.isFinite);
}

it.each([
  ['tide events', TIDE_BODY, TIDE, areEventsValid],
  ['current events', CURRENT_BODY, CURRENT, areEventsValid],
  ['a tide curve', TIDE_BODY, TIDE, isCurveValid],
  ['a current curve', CURRENT_BODY, CURRENT, isCurveValid],
])('parses mutated %s to valid data or a PredictionError', (_name, body, subject, isValid) => {
  const outcomes = new Set();
  fc.assert(
    fc.property(fc.array(mutationArbitrary, { minLength: 1, maxLength: 2 }), (mutations) => {
      const mutatedBody = mutations.reduce((text, mutate) => mutate(text), body);
      try {
        outcomes.add(isValid({ status: 200, body: mutatedBody }, subject) ? 'valid' : 'invalid');
      } catch (error) {
        outcomes.add(error instanceof PredictionError ? 'rejected' : 'crashed');
      }
      return !outcomes.has('invalid') && !outcomes.has('crashed');
    }),
    { numRuns: RUN_COUNT_PER_BODY, endOnFailure: true },
  );
  expect(outcomes).toEqual(new Set(['valid', 'rejected']));
});
