import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Curve, PredictionEvent } from '@/domain/predictions';
import type { Station } from '@/domain/station';
import type { TimeRange } from '@/domain/time';
import { createNoaaPredictionSource } from '@/services/noaa/noaaPredictionSource';
import type { PredictionRequest, PredictionSource } from '@/services/predictionSource';

import { readExpectation, type Row } from './expectations';
import type { Recording } from './recordings';

// The client's constant, 51.4444 cm/s per knot, is exact to one part in a million.
const VALUE_TOLERANCE = 1e-5;
const COMPARED_PARAMETERS = ['product', 'station', 'datum', 'bin'];
const ERROR_REQUEST_RANGE = { startMs: Date.UTC(2026, 0, 1), endMs: Date.UTC(2026, 0, 2) };

/** The station is always a reference station, so that the client sends every request. */
function createRequest({ query }: Recording, range: TimeRange, bin = '1'): PredictionRequest {
  const isCurrent = query.get('product')?.startsWith('currents');
  const variant = isCurrent ? (query.get('bin') ?? bin) : (query.get('datum') ?? 'MLLW');
  const station: Station = {
    id: query.get('station') ?? 'unknown',
    name: 'Recorded station',
    type: isCurrent ? 'current' : 'tide',
    lat: 0,
    lon: 0,
    state: null,
    timeZone: 'UTC',
    uscgSector: '',
    waterbodyType: null,
    waterbodyName: null,
    waterbodyAliases: [],
    isReference: true,
    datums: isCurrent ? [] : [variant],
    bins: isCurrent ? [{ num: Number(variant), depthFt: null, predictionClass: 'harmonic' }] : [],
    defaultBin: isCurrent ? Number(variant) : null,
  };
  return { station, variant, range, priority: 'screen' };
}

function convertEvent(event: PredictionEvent): Row {
  const { time, kind } = event;
  return 'heightM' in event
    ? { time, value: event.heightM, kind }
    : { time, value: event.speedKn, kind, directionDeg: event.directionDeg };
}

function convertCurve({ startMs, intervalMs, values }: Curve): Row[] {
  return values.map((value, index) => ({
    time: new Date(startMs + index * intervalMs).toISOString(),
    value,
  }));
}

function assertRows(actualRows: Row[], expectedRows: Row[]): void {
  assert.equal(actualRows.length, expectedRows.length);
  expectedRows.forEach((expected, index) => {
    const actual = actualRows[index];
    const isValueClose = Math.abs((actual?.value ?? NaN) - expected.value) <= VALUE_TOLERANCE;
    assert.deepEqual(isValueClose ? { ...actual, value: expected.value } : actual, expected);
  });
}

async function compareResult(
  source: PredictionSource,
  recording: Recording,
  sentQueries: URLSearchParams[],
): Promise<string> {
  const expectation = readExpectation(recording);
  if ('errorKind' in expectation) {
    const result = source.fetchEvents(createRequest(recording, ERROR_REQUEST_RANGE));
    await assert.rejects(result, { name: 'PredictionError', kind: expectation.errorKind });
    return `error "${expectation.errorKind}"`;
  }

  const { rows, isCurve, bin } = expectation;
  const timesMs = rows.map((row) => Date.parse(row.time));
  const range = { startMs: Math.min(...timesMs), endMs: Math.max(...timesMs) };
  const request = createRequest(recording, range, bin);
  const actualRows = isCurve
    ? convertCurve(await source.fetchCurve(request))
    : (await source.fetchEvents(request)).map(convertEvent);
  assertRows(actualRows, rows);
  for (const name of COMPARED_PARAMETERS.filter((parameter) => recording.query.has(parameter))) {
    assert.equal(sentQueries[0]?.get(name), recording.query.get(name));
  }
  return `${rows.length} ${isCurve ? 'samples' : 'events'}`;
}

/** Serves `recording` to the client over loopback. Resolves to a summary; rejects on a mismatch. */
export async function checkRecording(recording: Recording): Promise<string> {
  const sentQueries: URLSearchParams[] = [];
  const server = createServer((request, response) => {
    sentQueries.push(new URLSearchParams(request.url?.split('?')[1]));
    response.writeHead(recording.status).end(recording.body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  try {
    return await compareResult(createNoaaPredictionSource({ baseUrl }), recording, sentQueries);
  } finally {
    server.close();
  }
}
