import { startNoaaServerProcess } from '@test/fakes/noaaServerProcess';
import { getStation } from '@test/fakes/stations';

import { createNoaaPredictionSource } from '@/services/noaa/noaaPredictionSource';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const TIDE_QUERY = {
  product: 'predictions',
  station: '9449880',
  datum: 'MLLW',
  interval: 'hilo',
  begin_date: '20260715',
  end_date: '20260715',
  time_zone: 'gmt',
  units: 'metric',
  format: 'json',
};
const CURRENT_QUERY = { product: 'currents_predictions', interval: 'max_slack' };

let server;

beforeAll(async () => {
  server = await startNoaaServerProcess();
});

afterAll(() => server.close());

function createSource(basePath = '') {
  return createNoaaPredictionSource({ baseUrl: server.url + basePath });
}

function createRequest(id, variant, startTime = '2026-06-01T07:00Z', dayCount = 1) {
  const startMs = Date.parse(startTime);
  const range = { startMs, endMs: startMs + dayCount * DAY_MS };
  return { station: getStation(id), variant, range, priority: 'screen' };
}

async function fetchEventsInRange(request) {
  const { startMs, endMs } = request.range;
  const events = await createSource().fetchEvents(request);
  return events.filter(({ time }) => startMs <= Date.parse(time) && Date.parse(time) < endMs);
}

function fetchQuery(parameters, basePath = '', options = {}) {
  const query = new URLSearchParams({ ...TIDE_QUERY, ...parameters });
  return fetch(`${server.url}${basePath}/api/prod/datagetter?${query}`, options);
}

function interpolateCurve({ startMs, intervalMs, values }, time) {
  const position = (Date.parse(time) - startMs) / intervalMs;
  const index = Math.floor(position);
  return values[index] + (values[index + 1] - values[index]) * (position - index);
}

describe('predictions', () => {
  it('agrees with the published low at Friday Harbor within 15 min and 5 cm', async () => {
    const events = await fetchEventsInRange(createRequest('9449880', 'MLLW', '2026-07-15T12:00Z'));
    const errorMs = Date.parse(events[0].time) - Date.parse('2026-07-15T19:02Z');
    expect(Math.abs(errorMs)).toBeLessThan(15 * MINUTE_MS);
    expect(events[0].heightM).toBeCloseTo(-0.891, 1);
  });

  it('offsets heights by the difference between datums', async () => {
    const [mllwEvent] = await fetchEventsInRange(createRequest('9414131', 'MLLW'));
    const [mslEvent] = await fetchEventsInRange(createRequest('9414131', 'MSL'));
    expect(mllwEvent.heightM - mslEvent.heightM).toBeCloseTo(0.911, 2);
  });

  it('includes the weakest point between two ebbs', async () => {
    const events = await fetchEventsInRange(createRequest('PUG1702', '16'));
    expect(events.slice(0, 3)).toMatchObject(
      [0.58, 0.13, 4.01].map((speedKn) => ({ kind: 'ebb', speedKn: expect.closeTo(speedKn, 0) })),
    );
  });

  it('gives a deeper bin lower speeds', async () => {
    const [shallowEvent] = await fetchEventsInRange(createRequest('PUG1701', '33'));
    const [deepEvent] = await fetchEventsInRange(createRequest('PUG1701', '18'));
    expect(deepEvent.speedKn).toBeLessThan(shallowEvent.speedKn);
  });

  it.each([
    ['9449880', 'MSL'],
    ['PUG1701', '24'],
  ])('puts 33 days of events at %s on its curve', async (id, variant) => {
    const request = createRequest(id, variant, '2026-06-01T07:00Z', 33);
    const curve = await createSource().fetchCurve(request);
    const errors = (await fetchEventsInRange(request)).map((event) => {
      const value = event.heightM ?? event.speedKn * (event.kind === 'ebb' ? -1 : 1);
      return Math.abs(value - interpolateCurve(curve, event.time));
    });
    expect(errors.length).toBeGreaterThan(100);
    expect(Math.max(...errors)).toBeLessThan(0.05);
  });

  it('gives a day the same events in every range', async () => {
    const dayEvents = await fetchEventsInRange(createRequest('ACT3646', '1'));
    const weekRequest = createRequest('ACT3646', '1', '2026-05-28T04:00Z', 7);
    expect(await fetchEventsInRange(weekRequest)).toEqual(expect.arrayContaining(dayEvents));
  });

  it('ends a curve for a bare date at 23:54', async () => {
    const { predictions } = await (await fetchQuery({ interval: '6' })).json();
    expect(predictions.at(-1).t).toBe('2026-07-15 23:54');
  });

  it('answers a curve request for a subordinate bin with events', async () => {
    const response = await fetchQuery({ ...CURRENT_QUERY, station: 'ACT3646', interval: '10' });
    expect((await response.json()).current_predictions.cp[0]).toHaveProperty('Type');
  });
});

describe('refusals', () => {
  it.each([
    ['a subordinate tide curve', { station: '8518919', interval: '6' }, 200, 'No Predictions'],
    ['MSL at a subordinate station', { station: '8518919', datum: 'MSL' }, 200, 'No Predictions'],
    ['the year 2101', { begin_date: '21010101', end_date: '21010101' }, 200, 'No Predictions'],
    ['a weak and variable bin', { ...CURRENT_QUERY, station: 'ACT5971' }, 200, 'not available'],
    ['an invalid bin', { ...CURRENT_QUERY, station: 'NYH1927', bin: '99' }, 400, '13, 8, 2'],
    ['an id in the wrong case', { ...CURRENT_QUERY, station: 'pug1701' }, 400, 'not a valid'],
    ['an empty datum', { datum: '' }, 400, 'Wrong Datum'],
    ['an end before the beginning', { end_date: '20260701' }, 400, 'Wrong Date'],
    ['a range of 11 years', { end_date: '20370715' }, 400, 'Range Limit'],
  ])('refuses %s', async (_description, parameters, status, message) => {
    const response = await fetchQuery(parameters);
    expect(response.status).toBe(status);
    expect((await response.json()).error.message).toContain(message);
  });
});

describe('scenarios', () => {
  const request = createRequest('9449880', 'MLLW');

  it.each([
    ['unavailable', 'service'],
    ['throttled', 'throttled'],
    ['no-data', 'noData'],
  ])('makes /%s fail with the kind %s', async (scenario, kind) => {
    await expect(createSource(`/${scenario}`).fetchEvents(request)).rejects.toMatchObject({ kind });
  });

  it('fails only the curve under /curve-unavailable', async () => {
    const source = createSource('/curve-unavailable');
    await expect(source.fetchEvents(request)).resolves.not.toHaveLength(0);
    await expect(source.fetchCurve(request)).rejects.toMatchObject({ kind: 'service' });
  });

  it('sends nothing under /timeout', async () => {
    const result = fetchQuery({}, '/timeout', { signal: AbortSignal.timeout(300) });
    await expect(result).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('allows a browser to read an error response', async () => {
    const response = await fetchQuery({}, '/throttled');
    expect(response.headers.get('access-control-allow-origin')).toBe('*');
  });
});
