import { createCurrentBody, createCurrentRow, createTideBody } from '@test/fakes/noaaBodies';
import { getStation } from '@test/fakes/stations';

import { parseCurve, parseEvents } from './responses';

const TIDE = { station: getStation('9449880'), variant: 'MLLW' };
const CURRENT = { station: getStation('PUG1701'), variant: '33' };
const LOW_ROW = { t: '2026-07-15 19:02', v: '-0.891', type: 'L' };
const RANGE = { startMs: Date.parse('2026-07-15T00:00Z'), endMs: Date.parse('2026-07-15T00:12Z') };

function parseTideRows(rows) {
  return parseEvents({ status: 200, body: createTideBody(rows) }, TIDE);
}

function parseCurrentRow(velocity, fields, units?) {
  const body = createCurrentBody([createCurrentRow('2026-06-01 14:07', velocity, fields)], units);
  return parseEvents({ status: 200, body }, CURRENT)[0];
}

function createCurveResponse(minutes) {
  const rows = minutes.map((minute) => ({ t: `2026-07-15 00:${minute}`, v: `1.${minute}` }));
  return { status: 200, body: createTideBody(rows) };
}

function matchError(kind) {
  return expect.objectContaining({ name: 'PredictionError', kind });
}

describe('tide events', () => {
  it('reads the time as GMT and the height as meters', () => {
    expect(parseTideRows([LOW_ROW])).toEqual([
      {
        stationId: '9449880',
        datum: 'MLLW',
        time: '2026-07-15T19:02:00.000Z',
        heightM: -0.891,
        kind: 'L',
      },
    ]);
  });

  it('keeps consecutive highs', () => {
    const rows = ['03:00', '07:00'].map((time) => ({ t: `2026-07-15 ${time}`, v: '2', type: 'H' }));
    expect(parseTideRows(rows).map((event) => event.kind)).toEqual(['H', 'H']);
  });

  it('sorts events by time', () => {
    const events = parseTideRows([LOW_ROW, { t: '2026-07-15 10:47', v: '2.353', type: 'H' }]);
    expect(events.map((event) => event.kind)).toEqual(['H', 'L']);
  });

  it.each([
    ['an empty height', { v: '' }],
    ['a null height', { v: null }],
    ['a height with a unit', { v: '1.2 m' }],
    ['a date that does not exist', { t: '2026-02-30 10:00' }],
    ['hour 24', { t: '2026-07-15 24:00' }],
    ['an unknown type', { type: 'HH' }],
    ['no type', { type: undefined }],
  ])('rejects the whole body when one row has %s', (_description, fields) => {
    expect(() => parseTideRows([LOW_ROW, { ...LOW_ROW, ...fields }])).toThrow(
      matchError('service'),
    );
  });
});

describe('current events', () => {
  it('converts cm/s to knots and gives an ebb the mean ebb direction', () => {
    expect(parseCurrentRow(-370.9, { Type: 'ebb' })).toEqual({
      stationId: 'PUG1701',
      bin: 33,
      time: '2026-06-01T14:07:00.000Z',
      kind: 'ebb',
      speedKn: expect.closeTo(7.21, 2),
      directionDeg: 281,
    });
  });

  it('gives a flood the mean flood direction', () => {
    expect(parseCurrentRow(80, { Type: 'flood' }).directionDeg).toBe(101);
  });

  it('gives a slack no direction', () => {
    expect(parseCurrentRow(-0.3, { Type: 'slack' }).directionDeg).toBeNull();
  });

  it.each([null, undefined, ''])('keeps an event whose direction is %p', (meanFloodDir) => {
    expect(parseCurrentRow(80, { Type: 'flood', meanFloodDir }).directionDeg).toBeNull();
  });

  it('does not convert a body that declares knots', () => {
    expect(parseCurrentRow(2.5, { Type: 'flood' }, 'feet, knots').speedKn).toBe(2.5);
  });

  it('rejects unknown units', () => {
    expect(() => parseCurrentRow(2.5, { Type: 'flood' }, 'meters, m/s')).toThrow(
      matchError('service'),
    );
  });

  it('rejects the rows of another bin', () => {
    expect(() => parseCurrentRow(80, { Type: 'flood', Bin: '18' })).toThrow(matchError('service'));
  });
});

describe('curves', () => {
  it('stores samples as a start, an interval and values', () => {
    expect(parseCurve([createCurveResponse(['00', '06', '12'])], TIDE, RANGE)).toEqual({
      startMs: RANGE.startMs,
      intervalMs: 360_000,
      values: [1, 1.06, 1.12],
    });
  });

  it('keeps flood positive and ebb negative', () => {
    const body = createCurrentBody([
      createCurrentRow('2026-07-15 00:00', 102.9),
      createCurrentRow('2026-07-15 00:12', -51.4),
    ]);
    expect(parseCurve([{ status: 200, body }], CURRENT, RANGE).values).toEqual([
      expect.closeTo(2, 2),
      expect.closeTo(-1, 2),
    ]);
  });

  it('keeps the sample that two responses share once', () => {
    const responses = [createCurveResponse(['00', '06']), createCurveResponse(['06', '12'])];
    expect(parseCurve(responses, TIDE, RANGE).values).toEqual([1, 1.06, 1.12]);
  });

  it.each([
    ['has a gap', ['00', '06', '18']],
    ['repeats a sample', ['00', '06', '06', '12']],
    ['descends', ['12', '06', '00']],
    ['starts late', ['06', '12', '18']],
    ['ends early', ['00', '06']],
    ['has one sample', ['00']],
  ])('rejects a curve that %s', (_description, minutes) => {
    expect(() => parseCurve([createCurveResponse(minutes)], TIDE, RANGE)).toThrow(
      matchError('service'),
    );
  });
});

describe('error responses', () => {
  const errorBody = '\n{"error": {"message":" No Predictions data was found. "}}';

  it.each([
    ['an error body', 200, 'noData', errorBody],
    ['an error body', 400, 'noData', errorBody],
    ['an error body', 500, 'service', errorBody],
    ['no rows', 200, 'noData', createCurrentBody([])],
    ['text for rows', 200, 'weakAndVariable', createCurrentBody('Currents are weak and variable')],
    ['a gateway message', 403, 'throttled', '{"message":"Forbidden"}'],
    ['no body', 429, 'throttled', ''],
    ['plain text', 400, 'service', ' Wrong Product : Product cannot be null or empty '],
    ['HTML', 504, 'service', '<html>Gateway Timeout</html>'],
    ['HTML', 200, 'service', '<html>Sign in to the marina Wi-Fi</html>'],
    ['truncated JSON', 200, 'service', '{"current_predictions":{"units":"meters, cm/s","cp":[{'],
    ['null', 200, 'service', 'null'],
    ['the other product', 200, 'service', createTideBody([LOW_ROW])],
  ])('classifies %s with status %d as %s', (_description, status, kind, body) => {
    expect(() => parseEvents({ status, body }, CURRENT)).toThrow(matchError(kind));
  });
});
