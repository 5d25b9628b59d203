import { screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DaylightShading } from '@/components/chart/DaylightShading';
import { EventRow } from '@/components/stationDetail/EventRow';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeNetworkMonitor } from '@test/fakes/networkMonitor';
import { createFakePredictionSource } from '@test/fakes/predictionSource';
import { listTableRows, pressControl, renderApp, flushUpdates } from '@test/renderApp';

const TIDE_PATH = 'station/9449880';
const ESTIMATE_LABEL = /^Estimated curve/;

function renderWithFailure(errorKind, resource = undefined) {
  const predictionSource = createFakePredictionSource();
  predictionSource.failWith(errorKind, resource);
  return renderApp({ path: TIDE_PATH, predictionSource });
}

async function chooseDatum(datum) {
  await pressControl(/^Datum:/);
  await pressControl(new RegExp(`^${datum} `), 'radio');
}

describe('requests', () => {
  it('sends two to open a station and none to step through 14 days', async () => {
    const { predictionSource } = await renderApp({ path: TIDE_PATH });
    for (let step = 0; step < 13; step += 1) await pressControl('Next day');
    expect(screen.getByRole('button', { name: 'Tue, Jul 28. Choose a date' })).toBeOnTheScreen();
    expect(predictionSource.requests).toHaveLength(2);
  });

  it('asks a subordinate tide station only for events on MLLW', async () => {
    const { predictionSource } = await renderApp({ path: 'station/8533941' });
    expect(predictionSource.requests).toMatchObject([{ resource: 'events', variant: 'MLLW' }]);
  });

  it('sends none for a weak and variable station, and offers no retry', async () => {
    const { predictionSource } = await renderApp({ path: 'station/ACT5971' });
    expect(screen.getByText('Currents here are weak and variable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    expect(predictionSource.requests).toEqual([]);
  });

  it('renders only the latest datum when responses arrive in reverse order', async () => {
    const source = createFakePredictionSource();
    const pendingResponses = [];
    const fetchEvents = (request) =>
      new Promise((resolve) =>
        pendingResponses.unshift(() => resolve(source.fetchEvents(request))),
      );
    await renderApp({ path: TIDE_PATH, predictionSource: { ...source, fetchEvents } });
    await chooseDatum('MSL');
    for (const respond of pendingResponses) await flushUpdates(respond);
    expect(listTableRows()[0]).toBe('High, 5:00 AM PDT, 3.3 ft');
  });

  it("hides the previous datum's values while the next datum loads", async () => {
    const { predictionSource } = await renderApp({ path: TIDE_PATH });
    predictionSource.suspend();
    await chooseDatum('MSL');
    expect(listTableRows()).toEqual([]);
    expect(screen.getByLabelText('Loading predictions')).toBeOnTheScreen();
  });
});

describe('datums and bins', () => {
  it("check 6: switching MLLW to MSL changes the heights and moves the chart's zero line", async () => {
    await renderApp({ path: TIDE_PATH });
    const getZeroLineY = () => screen.getByTestId('chart-zero-line').props.y1;
    const mllwZeroLineY = getZeroLineY();
    expect(listTableRows()[0]).toBe('High, 5:00 AM PDT, 6.6 ft');
    await chooseDatum('MSL');
    expect(listTableRows()[0]).toBe('High, 5:00 AM PDT, 3.3 ft');
    expect(getZeroLineY()).toBeLessThan(mllwZeroLineY);
  });

  it('check 7: picking bin 3 shows its speeds and its depth in the header', async () => {
    const { predictionSource } = await renderApp({ path: 'station/NYH1928' });
    await pressControl(/^Depth:/);
    await pressControl(/, Bin 3$/, 'radio');
    expect(predictionSource.requests.at(-1).variant).toBe('3');
    expect(listTableRows()).toContain('Max flood, 8:00 AM EDT, 1.0 kn, 090°T');
    expect(screen.getByText('Current · NYH1928 · 35 ft deep')).toBeOnTheScreen();
  });

  it('opens a current station on its shallowest bin', async () => {
    await renderApp({ path: 'station/PUG1701' });
    expect(screen.getByText('Current · PUG1701 · 18 ft deep')).toBeOnTheScreen();
  });

  it.each(['8533941', 'ACT3646'])(
    'labels the curve of subordinate station %s and has no picker',
    async (id) => {
      await renderApp({ path: `station/${id}` });
      expect(screen.getByText(ESTIMATE_LABEL)).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: /^(Datum|Depth):/ })).toBeNull();
    },
  );

  it('gives the duration of a slack where NOAA supplies a curve', async () => {
    await renderApp({ path: 'station/PUG1701' });
    // A 2 kn sinusoid of 12 hours stays under 0.5 kn for 57.9 minutes, rounded inward at both ends.
    expect(listTableRows()[0]).toBe('Slack, 2:00 AM PDT, 56 min < 0.5 kn');
  });
});

describe('dates', () => {
  it('follows the clock past midnight', async () => {
    const clock = createFakeClock('2026-07-15T23:50-07:00');
    await renderApp({ path: TIDE_PATH, clock });
    await flushUpdates(() => clock.setTime('2026-07-16T00:20-07:00'));
    expect(screen.getByText('Today, Jul 16')).toBeOnTheScreen();
    expect(screen.getByText('High in 4 h 40 min')).toBeOnTheScreen();
  });

  it('summarizes another date in place of the present', async () => {
    await renderApp({ path: `${TIDE_PATH}?date=2026-07-20` });
    expect(
      screen.getByLabelText('6.6 ft. High at 5:00 AM. Low 0.0 ft at 11:00 AM'),
    ).toBeOnTheScreen();
  });

  it('returns to today from another date', async () => {
    await renderApp({ path: `${TIDE_PATH}?date=2026-07-20` });
    await pressControl('Go to today');
    expect(screen.getByText('Today, Jul 15')).toBeOnTheScreen();
  });

  it('opens a date of another year from the calendar', async () => {
    await renderApp({ path: TIDE_PATH });
    await pressControl(/Choose a date/);
    await pressControl('Next year');
    await pressControl('Sunday, July 4, 2027');
    expect(screen.getByText('Jul 4, 2027')).toBeOnTheScreen();
    expect(listTableRows()).toHaveLength(4);
  });

  it('opens a date from the 14-day strip', async () => {
    await renderApp({ path: TIDE_PATH });
    await pressControl('Sat, Jul 18, highest 6.6 ft, lowest 0.0 ft');
    expect(screen.getByRole('button', { name: 'Sat, Jul 18. Choose a date' })).toBeOnTheScreen();
  });
});

describe('chart cursor', () => {
  function dragCursorToNoon() {
    const chartWidth = screen.UNSAFE_getByType(DaylightShading).props.scales.width;
    return flushUpdates(() =>
      getByGestureTestId('chart-cursor').handlers.onUpdate({ x: chartWidth / 2 }),
    );
  }

  it("shows the cursor's time and value", async () => {
    await renderApp({ path: TIDE_PATH });
    await dragCursorToNoon();
    expect(screen.getByLabelText('0.4 ft. Rising. At 12:00 PM PDT')).toBeOnTheScreen();
  });

  it('re-renders neither the table nor the chart', async () => {
    await renderApp({ path: TIDE_PATH });
    // A parent that re-renders passes new props objects to these children.
    const listProps = () =>
      [DaylightShading, EventRow].map((type) => screen.UNSAFE_getAllByType(type)[0].props);
    const [chartProps, rowProps] = listProps();
    await dragCursorToNoon();
    expect(listProps()[0]).toBe(chartProps);
    expect(listProps()[1]).toBe(rowProps);
  });
});

describe('failures', () => {
  it.each([
    ['noData', 'No predictions for this date/option'],
    ['timeout', 'Service error, retry'],
    ['throttled', 'Service error, retry'],
    ['service', 'Service error, retry'],
  ])('shows the %s error as "%s"', async (errorKind, expectedTitle) => {
    await renderWithFailure(errorKind);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('recovers on Retry', async () => {
    const { predictionSource } = await renderWithFailure('timeout');
    predictionSource.failWith(null);
    await pressControl('Retry');
    expect(listTableRows()).toHaveLength(4);
  });

  it('recovers when the connection returns', async () => {
    const networkMonitor = createFakeNetworkMonitor(false);
    await renderApp({ path: TIDE_PATH, networkMonitor });
    await flushUpdates(() => networkMonitor.setOnline(true));
    expect(listTableRows()).toHaveLength(4);
  });

  it('keeps the table and labels an estimate when only the curve fails', async () => {
    await renderWithFailure('service', 'curve');
    expect(listTableRows()).toHaveLength(4);
    expect(screen.getByText(ESTIMATE_LABEL)).toBeOnTheScreen();
  });

  it('shows the disclaimer and the sun times without predictions', async () => {
    await renderWithFailure('service');
    expect(screen.getByText(/Not for primary navigation/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Sunrise: 5:2\d AM PDT/)).toBeOnTheScreen();
  });
});

it('links to the nearest station of the other type', async () => {
  await renderApp({ path: TIDE_PATH });
  await pressControl(/Nearest current station/);
  expect(screen.getByLabelText('Current table')).toBeOnTheScreen();
});
