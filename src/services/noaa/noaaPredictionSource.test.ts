import { EventEmitter, once } from 'node:events';

import { createTideBody } from '@test/fakes/noaaBodies';
import { getStation } from '@test/fakes/stations';
import { startHttpServer } from '@test/httpServer';

import { createNoaaPredictionSource } from './noaaPredictionSource';

const EVENTS_BODY = createTideBody([{ t: '2026-07-15 19:02', v: '-0.891', type: 'L' }]);
const REQUEST = {
  station: getStation('9449880'),
  variant: 'MLLW',
  range: { startMs: Date.parse('2026-07-15T07:00Z'), endMs: Date.parse('2026-07-16T07:00Z') },
  priority: 'screen',
};

let server;
let source;
let requestUrls;
let arrivals;

beforeEach(async () => {
  requestUrls = [];
  arrivals = new EventEmitter();
  server = await startHttpServer((request, response) => {
    requestUrls.push(new URL(request.url, server.url));
    arrivals.emit('request', response);
  });
  source = createNoaaPredictionSource({ baseUrl: server.url });
});

afterEach(async () => {
  jest.useRealTimers();
  await server.close();
});

/** Resolves when the server has the request. `outcome` resolves to the events or the error. */
async function sendEventsRequest(fields = {}) {
  const outcome = source.fetchEvents({ ...REQUEST, ...fields }).catch((error) => error);
  const [response] = await once(arrivals, 'request');
  return { outcome, response };
}

function useFakeTimeouts() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

function writeChunk(response, text) {
  return new Promise((resolve) => response.write(text, () => setImmediate(resolve)));
}

it('sends its query to the data API', async () => {
  await sendEventsRequest();
  expect(requestUrls[0].pathname).toBe('/api/prod/datagetter');
  expect(requestUrls[0].searchParams.get('begin_date')).toBe('20260712 07:00');
});

it('resolves to the events of the response', async () => {
  const { outcome, response } = await sendEventsRequest();
  response.end(EVENTS_BODY);
  expect(await outcome).toMatchObject([{ time: '2026-07-15T19:02:00.000Z', heightM: -0.891 }]);
});

it('reports status 503 as a service error, with no retry', async () => {
  const { outcome, response } = await sendEventsRequest();
  response.writeHead(503).end();
  expect(await outcome).toMatchObject({ kind: 'service' });
  expect(requestUrls).toHaveLength(1);
});

it('reports a body that ends before its Content-Length as a service error', async () => {
  const { outcome, response } = await sendEventsRequest();
  response.writeHead(200, { 'Content-Length': EVENTS_BODY.length });
  await writeChunk(response, EVENTS_BODY.slice(0, 20));
  response.socket.end();
  expect(await outcome).toMatchObject({ kind: 'service' });
});

it('reports a connection that closes before any response as offline', async () => {
  const { outcome, response } = await sendEventsRequest();
  response.destroy();
  expect(await outcome).toMatchObject({ kind: 'offline' });
});

it('accepts a response just before 15 s', async () => {
  useFakeTimeouts();
  const { outcome, response } = await sendEventsRequest();
  jest.advanceTimersByTime(14_999);
  response.end(EVENTS_BODY);
  expect(await outcome).toHaveLength(1);
});

it('times out at 15 s with no response', async () => {
  useFakeTimeouts();
  const { outcome } = await sendEventsRequest();
  jest.advanceTimersByTime(15_000);
  expect(await outcome).toMatchObject({ kind: 'timeout' });
});

it('times out at 15 s while the body is still arriving', async () => {
  useFakeTimeouts();
  const { outcome, response } = await sendEventsRequest();
  for (const character of EVENTS_BODY.slice(0, 3)) {
    await writeChunk(response, character);
    jest.advanceTimersByTime(5000);
  }
  expect(await outcome).toMatchObject({ kind: 'timeout' });
});

it('closes the connection of an aborted request', async () => {
  const controller = new AbortController();
  const { outcome, response } = await sendEventsRequest({ signal: controller.signal });
  controller.abort();
  await once(response, 'close');
  expect(await outcome).toMatchObject({ name: 'AbortError' });
});

it('sends no request for a weak and variable bin', async () => {
  const station = getStation('ACT5971');
  const result = source.fetchEvents({ ...REQUEST, station, variant: String(station.defaultBin) });
  await expect(result).rejects.toMatchObject({ kind: 'weakAndVariable' });
  expect(requestUrls).toEqual([]);
});

it('sends no curve request for a subordinate station', async () => {
  const result = source.fetchCurve({ ...REQUEST, station: getStation('8533941') });
  await expect(result).rejects.toMatchObject({ kind: 'noData' });
  expect(requestUrls).toEqual([]);
});
