import { getStation } from '@test/fakes/stations';
import { createRange, loadFakeTimeline } from '@test/fakes/timelines';

import { DEFAULT_SETTINGS } from '../settings';
import { createStationFormatter } from '../stationFormatter';

import { formatDayText } from './dayText';

async function formatText(stationId, variant, settings = {}) {
  const station = getStation(stationId);
  const range = createRange('2026-07-15T00:00Z', '2026-07-17T00:00Z');
  const timeline = await loadFakeTimeline({ station, variant }, range);
  const formatter = createStationFormatter(station, station.timeZone, {
    ...DEFAULT_SETTINGS,
    ...settings,
  });
  return formatDayText({ station, variant }, timeline, '2026-07-15', formatter);
}

it('lists a tide table with its station, datum, units, zone, disclaimer and link', async () => {
  expect((await formatText('9449880', 'MSL')).split('\n')).toEqual([
    expect.stringMatching(/^Friday Harbor.*, WA \(tide station 9449880\)$/),
    'Wednesday, July 15, 2026',
    'Heights in ft above MSL',
    '',
    '5:00 AM PDT · High 3.3 ft',
    '11:00 AM PDT · Low -3.3 ft',
    '5:00 PM PDT · High 3.3 ft',
    '11:00 PM PDT · Low -3.3 ft',
    '',
    expect.stringContaining('Not for primary navigation.'),
    'fairtide://station/9449880?date=2026-07-15&datum=MSL',
  ]);
});

it('lists a current table with its depth and directions, by the settings', async () => {
  const text = await formatText('PUG1701', '33', { speedUnit: 'm/s', clock12h: false });
  expect(text).toContain('Speeds in m/s, 18 ft deep');
  expect(text).toContain('02:00 PDT · Slack\n05:00 PDT · Max flood 1.0 m/s toward 090°T');
  expect(text).toContain('fairtide://station/PUG1701?date=2026-07-15&bin=33');
});

it('says so when a day has no event', () => {
  const station = getStation('8729840');
  const formatter = createStationFormatter(station, station.timeZone, DEFAULT_SETTINGS);
  const timeline = { events: [], curve: null };
  const text = formatDayText({ station, variant: 'MLLW' }, timeline, '2026-07-15', formatter);
  expect(text).toContain('No high or low on this day.');
});
