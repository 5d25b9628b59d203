import { screen } from '@testing-library/react-native';

import { createFakeClock } from '@test/fakes/clock';
import { createLiteralPredictionSource } from '@test/fakes/literalPredictionSource';
import { createCurrentBody, createCurrentRow, createTideBody } from '@test/fakes/noaaBodies';
import { listTableRows, openLink, renderApp } from '@test/renderApp';

// The rows of stations 9449880, PUG1701, PUG1702 and PUG1616 are NOAA's published predictions.
const FRIDAY_HARBOR_ROWS = [
  ['2026-07-15 02:52', 2.568, 'H'],
  ['2026-07-15 06:58', 2.128, 'L'],
  ['2026-07-15 10:47', 2.353, 'H'],
  ['2026-07-15 19:02', -0.891, 'L'],
  ['2026-07-16 03:24', 2.551, 'H'],
  ['2026-07-16 08:07', 1.925, 'L'],
];

function openTideStation(rows, { path = 'station/9449880', curve = null, ...options } = {}) {
  const body = createTideBody(rows.map(([t, heightM, type]) => ({ t, v: String(heightM), type })));
  const predictionSource = createLiteralPredictionSource(body, curve);
  return renderApp({ path, predictionSource, ...options });
}

function openCurrentStation(stationId, bin, rows, settings = {}) {
  const body = createCurrentBody(
    rows.map(([time, velocity, Type]) =>
      createCurrentRow(time, velocity, { Type, Bin: String(bin) }),
    ),
  );
  return renderApp({
    path: `station/${stationId}?date=2026-06-01&bin=${bin}`,
    predictionSource: createLiteralPredictionSource(body),
    settings,
  });
}

describe('tides', () => {
  it.each(['UTC', 'America/New_York', 'Pacific/Honolulu'])(
    "shows NOAA's times in the station's zone on a device in %s",
    async (deviceTimeZone) => {
      await openTideStation(FRIDAY_HARBOR_ROWS, {
        clock: createFakeClock('2026-07-15T18:00Z', deviceTimeZone),
      });
      expect(listTableRows()).toEqual([
        'High, 3:47 AM PDT, 7.7 ft',
        'Low, 12:02 PM PDT, -2.9 ft',
        'High, 8:24 PM PDT, 8.4 ft',
      ]);
      expect(screen.getByText('Low in 1 h 2 min')).toBeOnTheScreen();
    },
  );

  it("shows the device's day and zone when the setting says so", async () => {
    await openTideStation(FRIDAY_HARBOR_ROWS, {
      settings: { useStationTz: false, clock12h: false },
    });
    expect(listTableRows()).toEqual([
      'Low, 02:58 EDT, 7.0 ft',
      'High, 06:47 EDT, 7.7 ft',
      'Low, 15:02 EDT, -2.9 ft',
      'High, 23:24 EDT, 8.4 ft',
    ]);
  });

  it('keeps the times when heights are in meters', async () => {
    await openTideStation(FRIDAY_HARBOR_ROWS, { settings: { heightUnit: 'm' } });
    expect(listTableRows()).toEqual([
      'High, 3:47 AM PDT, 2.4 m',
      'Low, 12:02 PM PDT, -0.9 m',
      'High, 8:24 PM PDT, 2.6 m',
    ]);
  });

  it("shows the trend before the day's first event", async () => {
    await openTideStation(FRIDAY_HARBOR_ROWS, { clock: createFakeClock('2026-07-15T00:30-07:00') });
    expect(screen.getByText('Rising')).toBeOnTheScreen();
  });

  it("uses the viewed date's UTC offset after DST ends", async () => {
    await openTideStation([['2026-11-01 18:53', 3.4, 'H']], {
      path: 'station/9447130?date=2026-11-01',
      clock: createFakeClock('2026-10-25T18:00Z'),
    });
    expect(listTableRows()).toEqual(['High, 10:53 AM PST, 11.2 ft']);
  });

  it('shows both of two consecutive highs and counts down to the second', async () => {
    const rows = [
      ['2026-07-15 10:00', 2, 'H'],
      ['2026-07-15 14:00', 2.1, 'H'],
      ['2026-07-15 22:00', 0, 'L'],
    ];
    await openTideStation(rows, { clock: createFakeClock('2026-07-15T12:00Z') });
    expect(listTableRows()).toHaveLength(3);
    expect(screen.getByText('High in 2 h')).toBeOnTheScreen();
  });

  it('says so when the tide does not turn on the date', async () => {
    await openTideStation(
      [
        ['2026-07-14 20:00', 0, 'L'],
        ['2026-07-16 12:00', 0.5, 'H'],
      ],
      { path: 'station/8729840' },
    );
    expect(screen.getByText('No high or low on this day.')).toBeOnTheScreen();
  });

  it("shows each datum's own heights at Juneau", async () => {
    const heightsM = { MLLW: '-0.15', MSL: '-2.77' };
    const createSource = (datum) =>
      createLiteralPredictionSource(
        createTideBody([{ t: '2024-07-26 19:25', v: heightsM[datum], type: 'L' }]),
      );
    const predictionSource = {
      ...createSource('MLLW'),
      fetchEvents: (request) => createSource(request.variant).fetchEvents(request),
    };
    await renderApp({ path: 'station/9452210?date=2024-07-26', predictionSource });
    expect(listTableRows()).toEqual(['Low, 11:25 AM AKDT, -0.5 ft']);
    await openLink('station/9452210?date=2024-07-26&datum=MSL');
    expect(listTableRows()).toEqual(['Low, 11:25 AM AKDT, -9.1 ft']);
  });

  it('says "about" before a present height that is estimated', async () => {
    await openTideStation(FRIDAY_HARBOR_ROWS);
    expect(screen.getByLabelText(/^About -2\.\d ft\. Falling/)).toBeOnTheScreen();
  });

  it('derives no event from an oscillation of the curve', async () => {
    const values = Array.from({ length: 25 }, (_, hour) => 1 + (hour % 2) * 0.003);
    await openTideStation(
      [
        ['2026-07-15 10:00', 1.1, 'H'],
        ['2026-07-15 22:00', 0.9, 'L'],
      ],
      {
        curve: { startMs: Date.parse('2026-07-15T07:00Z'), intervalMs: 3_600_000, values },
      },
    );
    expect(listTableRows()).toHaveLength(2);
    expect(screen.getByRole('img', { name: /^Chart/ })).toHaveTextContent(/^0 ft MLLW3\.63\.03 AM/);
  });
});

describe('currents', () => {
  it("states a slack's speed limit exactly in m/s", async () => {
    await renderApp({ path: 'station/PUG1701', settings: { speedUnit: 'm/s' } });
    expect(listTableRows()[0]).toMatch(/< 0\.26 m\/s$/);
  });

  it.each([
    ['kn', '7.2 kn'],
    ['m/s', '3.7 m/s'],
  ])('converts cm/s to %s', async (speedUnit, expectedSpeed) => {
    await openCurrentStation('PUG1701', 33, [['2026-06-01 14:08', -370.9, 'ebb']], { speedUnit });
    expect(listTableRows()).toEqual([`Max ebb, 7:08 AM PDT, ${expectedSpeed}, 281°T`]);
  });

  it('includes events of the local day that fall on the next GMT day', async () => {
    await openCurrentStation('PUG1701', 33, [
      ['2026-06-02 00:39', 0, 'slack'],
      ['2026-06-02 04:05', -271.1, 'ebb'],
      ['2026-06-02 07:04', 0, 'slack'],
    ]);
    expect(listTableRows()).toEqual(['Slack, 5:39 PM PDT', 'Max ebb, 9:05 PM PDT, 5.3 kn, 281°T']);
  });

  it('labels the weakest of three ebbs "Min ebb" and inserts no slack', async () => {
    await openCurrentStation('PUG1702', 16, [
      ['2026-06-01 07:06', -29.8, 'ebb'],
      ['2026-06-01 10:50', -6.7, 'ebb'],
      ['2026-06-01 17:00', -206.3, 'ebb'],
    ]);
    expect(listTableRows()).toEqual([
      'Max ebb, 12:06 AM PDT, 0.6 kn, 281°T',
      'Min ebb, 3:50 AM PDT, 0.1 kn, 281°T',
      'Max ebb, 10:00 AM PDT, 4.0 kn, 281°T',
    ]);
  });

  it('shows both of two consecutive slacks and invents no flood', async () => {
    await openCurrentStation('PUG1616', 31, [
      ['2026-06-01 05:19', -82.3, 'ebb'],
      ['2026-06-01 10:00', 0, 'slack'],
      ['2026-06-01 11:28', 0, 'slack'],
      ['2026-06-01 16:37', -177.5, 'ebb'],
    ]);
    expect(listTableRows()).toEqual([
      'Slack, 3:00 AM PDT',
      'Slack, 4:28 AM PDT',
      'Max ebb, 9:37 AM PDT, 3.5 kn, 281°T',
    ]);
  });
});

describe('sun', () => {
  it.each([
    ['2026-06-21', 'Sun up all day'],
    ['2026-12-21', 'Sun down all day'],
  ])('shows tides on %s at Prudhoe Bay with "%s"', async (date, expectedText) => {
    await renderApp({ path: `station/9497645?date=${date}` });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(listTableRows()).toHaveLength(4);
  });

  it('marks a sunset after midnight', async () => {
    await renderApp({ path: 'station/9468756?date=2026-06-21' });
    expect(screen.getByLabelText(/^Sunset: 1:4\d AM next day/)).toBeOnTheScreen();
  });
});
