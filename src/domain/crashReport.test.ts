import fc from 'fast-check';

import { formatCrashReport } from './crashReport';

function createError(message, frames = []) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frames.map((frame) => `    at ${frame}`)].join('\n');
  return error;
}

describe('message', () => {
  it.each([
    "Cannot read property 'length' of undefined",
    'undefined is not a function',
    'Maximum update depth exceeded.',
    'Rendered more hooks than during the previous render.',
  ])('keeps the engine message "%s"', (message) => {
    expect(formatCrashReport(createError(message))).toBe(`TypeError: ${message}`);
  });

  it.each([
    ['a tide station id', 'Unknown station 9447130', 'Unknown station …'],
    ['a current station id', 'Unknown station PUG1701', 'Unknown station …'],
    ['a station name', 'No data for Friday Harbor', 'No data for …'],
    ['coordinates', 'Invalid value 47.6026, -122.3393', 'Invalid value …'],
    ['a search query', 'No index for tacoma narrows', 'No index for …'],
    ['a query as a key', "Cannot read property 'tacoma' of null", 'Cannot read property … of null'],
    ['a URL', 'Request failed: https://noaa.test/api?station=9447130', 'Request failed: …'],
    ['a link', 'Unknown route fairtide://station/9447130', 'Unknown route …'],
    ['JSON', 'Invalid state {"lat":47.6,"name":"Seattle"}', 'Invalid state …'],
    ['non-Latin text', 'No index for 潮汐', 'No index for …'],
  ])('redacts %s', (_description, message, expected) => {
    expect(formatCrashReport(createError(message))).toBe(`TypeError: ${expected}`);
  });

  it('keeps no digit of a number, whatever surrounds it', () => {
    fc.assert(
      fc.property(fc.string(), fc.double(), fc.string(), (prefix, number, suffix) => {
        expect(formatCrashReport(createError(`${prefix}${number}${suffix}`))).not.toMatch(/\d/);
      }),
    );
  });

  it('redacts a message line that resembles a frame', () => {
    const error = createError('Failed\n    at Seattle (position:47:122)');
    expect(formatCrashReport(error)).toBe('TypeError: Failed at …');
  });
});

describe('stack', () => {
  it.each([
    ['an Android release', 'address at index.android.bundle:1:5021', 'index.android.bundle:1:5021'],
    [
      'an iOS release',
      'address at /var/A1B2/Fairtide.app/main.jsbundle:1:77',
      'main.jsbundle:1:77',
    ],
    ['Metro', 'http://10.0.0.5:8081/index.bundle?platform=ios:90:12', 'index.bundle:90:12'],
    ['a page', 'http://localhost:8081/station/9447130:3:4', 'unknown:3:4'],
  ])('reduces a frame from %s to its script and position', (_source, location, expected) => {
    const error = createError('Failed', [`findNextEvent (${location})`]);
    expect(formatCrashReport(error)).toBe(`TypeError: Failed\n  at findNextEvent (${expected})`);
  });

  it('truncates a deep stack to 2,000 characters', () => {
    const error = createError('Failed', Array(500).fill('recurse (index.bundle:1:1)'));
    expect(formatCrashReport(error)).toHaveLength(2000);
  });
});

describe('values that are not errors', () => {
  it('redacts a thrown string', () => {
    expect(formatCrashReport('No data for Seattle')).toBe('Thrown string: No data for …');
  });

  it('reports only the type of a thrown object', () => {
    expect(formatCrashReport({ lat: 47.6 })).toBe('Thrown object');
  });
});
