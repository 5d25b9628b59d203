import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeNetworkMonitor } from '@test/fakes/networkMonitor';
import { createFakePredictionSource } from '@test/fakes/predictionSource';
import { openLink, pressControl, renderApp, restartApp, flushUpdates } from '@test/renderApp';
import { renderAppOffline } from '@test/renderFavoritesApp';

// It is Wednesday, July 15, 11:00 AM PDT. Lows are at 11:00 and highs at 5:00, AM and PM.
// On MSL the tide is below 0 for three hours on each side of a low.
const MSL_PATH = 'station/9449880/planner?datum=MSL';
const THURSDAY_RESULT = 'Thu, Jul 16, 8:00 AM – 2:00 PM';

const getField = () => screen.getByLabelText(/^(Height|Speed under) \(/);
const typeValue = (text) => flushUpdates(() => fireEvent.changeText(getField(), text));
const listResultLabels = () =>
  screen.getAllByRole('button', { name: /^\w{3}, / }).map((row) => row.props.accessibilityLabel);

describe('the default query', () => {
  it('lists daylight tides below 0 with their duration and extreme', async () => {
    await renderApp({ path: MSL_PATH });
    expect(screen.getByText(/Tide below 0.0 ft MSL · PDT/)).toBeOnTheScreen();
    expect(screen.getByText(/next 30 days/)).toBeOnTheScreen();
    expect(listResultLabels()).toContain(`${THURSDAY_RESULT}, 6 h, Lowest -3.3 ft at 11:00 AM`);
    expect(screen.getByText(/Not for primary navigation/)).toBeOnTheScreen();
  });

  it('lists the lowest tides where none is below 0', async () => {
    await renderApp({ path: 'station/9449880/planner' });
    expect(getField()).toHaveDisplayValue('0.1');
  });

  it('lists currents under 0.5 kn', async () => {
    await renderApp({ path: 'station/PUG1701/planner' });
    expect(screen.getByText('118 results · Current under 0.5 kn · PDT')).toBeOnTheScreen();
    expect(listResultLabels()[0]).toMatch(
      /^Wed, Jul 15, 1:3\d PM – 2:2\d PM, .* Slack at 2:00 PM$/,
    );
  });
});

describe('the results', () => {
  it('begin at the present minute as time passes', async () => {
    const { clock } = await renderApp({ path: MSL_PATH });
    await flushUpdates(() => clock.advanceTime(HOUR_MS));
    expect(listResultLabels()[0]).toMatch(/^Wed, Jul 15, 12:00 PM – 2:00 PM/);
    expect(screen.getByText('Now')).toBeOnTheScreen();
  });

  it('cross midnight without the daylight limit', async () => {
    await renderApp({ path: MSL_PATH });
    await pressControl('Daylight only', 'switch');
    expect(listResultLabels()[1]).toMatch(/^Wed, Jul 15, 8:00 PM – Thu 2:00 AM, 6 h/);
  });

  it('are limited to weekends', async () => {
    await renderApp({ path: MSL_PATH });
    await pressControl('Weekends only', 'switch');
    const weekdays = new Set(listResultLabels().map((label) => label.slice(0, 3)));
    expect(weekdays).toEqual(new Set(['Sat', 'Sun']));
  });

  it('give the highest water for a tide above a height', async () => {
    await renderApp({ path: MSL_PATH });
    await pressControl('Tide is: Above', 'radio');
    expect(listResultLabels()[0]).toBe(
      'Wed, Jul 15, 2:00 PM – 8:00 PM, 6 h, Highest 3.3 ft at 5:00 PM',
    );
  });

  it('open their day with the interval highlighted', async () => {
    await renderApp({ path: MSL_PATH });
    await pressControl(new RegExp(`^${THURSDAY_RESULT}`));
    expect(screen.getByRole('button', { name: /^Thu, Jul 16. Choose a date/ })).toBeOnTheScreen();
    expect(screen.getByText(/MSL · Times in PDT/)).toBeOnTheScreen();
    expect(screen.getByTestId('chart-highlight')).toBeOnTheScreen();
  });

  it('are marked as estimates at a subordinate station', async () => {
    await renderApp({ path: 'station/8533941/planner' });
    expect(screen.getByText(/These times are estimates/)).toBeOnTheScreen();
    expect(listResultLabels()[0]).toContain('Estimated');
  });

  it('stop being estimates when a failed curve loads', async () => {
    const predictionSource = createFakePredictionSource();
    predictionSource.failWith('service', 'curve');
    await renderApp({ path: MSL_PATH, predictionSource });
    predictionSource.failWith(null);
    await pressControl('Load curve');
    expect(listResultLabels()[0]).not.toContain('Estimated');
  });
});

describe('the value', () => {
  it('is stepped', async () => {
    await renderApp({ path: MSL_PATH });
    await pressControl('Decrease height');
    expect(getField()).toHaveDisplayValue('-0.5');
  });

  it('is typed with a decimal comma', async () => {
    await renderApp({ path: MSL_PATH });
    await typeValue('1,5');
    expect(screen.getByText(/Tide below 1.5 ft MSL/)).toBeOnTheScreen();
  });

  it('gets its sign from a button', async () => {
    await renderApp({ path: MSL_PATH });
    await typeValue('0.5');
    await pressControl('Change sign');
    expect(screen.getByText(/Tide below -0.5 ft MSL/)).toBeOnTheScreen();
  });

  it('keeps invalid text, names the cause and leaves the query unchanged', async () => {
    await renderApp({ path: MSL_PATH });
    await typeValue('500');
    await pressControl('Done');
    expect(getField()).toHaveDisplayValue('500');
    expect(screen.getByText('Enter a value from -100 to 100 ft.')).toBeOnTheScreen();
    expect(screen.getByText(/Tide below 0.0 ft MSL/)).toBeOnTheScreen();
  });

  it('replaces invalid text on a step', async () => {
    await renderApp({ path: MSL_PATH });
    await typeValue('500');
    await pressControl('Increase height');
    expect(getField()).toHaveDisplayValue('0.5');
  });

  it('is remembered after a restart', async () => {
    const dependencies = await renderApp({ path: MSL_PATH });
    await typeValue('-2');
    await restartApp(dependencies, MSL_PATH);
    expect(getField()).toHaveDisplayValue('-2.0');
  });

  it('means the same height after a change of units', async () => {
    await renderApp({ path: MSL_PATH });
    await typeValue('1.5');
    const [expectedTimes] = listResultLabels()[0].split(', Lowest');
    await openLink('settings');
    await pressControl('Height: m', 'radio');
    await openLink(MSL_PATH);
    expect(getField()).toHaveDisplayValue('0.46');
    expect(listResultLabels()[0]).toContain(expectedTimes);
  });
});

describe('no match', () => {
  it('gives the nearest value that occurs', async () => {
    await renderApp({ path: MSL_PATH });
    await typeValue('-5');
    const description = 'The lowest daylight tide is -3.28 ft, on Wed, Jul 15 at 11:00 AM.';
    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  it('offers a query that has results', async () => {
    await renderApp({ path: MSL_PATH });
    await typeValue('-5');
    await pressControl('Try tide below -3.2 ft MSL');
    expect(getField()).toHaveDisplayValue('-3.2');
    expect(screen.getByText(/^30 results/)).toBeOnTheScreen();
  });

  it('says that a polar night has no daylight', async () => {
    const clock = createFakeClock('2026-12-05T18:00:00Z');
    await renderApp({ path: 'station/9497645/planner', clock });
    await pressControl('Daylight only', 'switch');
    expect(screen.getByText('There are no daylight hours in these days.')).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  const renderOffline = () => renderAppOffline([['9449880', 'MSL']], 'station/9449880/planner');

  it('searches the cached days of a favorite and says so', async () => {
    await renderOffline();
    expect(screen.getByText(/14 saved days/)).toBeOnTheScreen();
    expect(screen.getByText('Saved days only, Jul 15 – Jul 28')).toBeOnTheScreen();
    // One interval around the morning low of each day, and one from 8 PM to sunset.
    expect(screen.getByText(/^28 results/)).toBeOnTheScreen();
  });

  it('extends to 30 days when the connection returns', async () => {
    const { networkMonitor } = await renderOffline();
    await flushUpdates(() => networkMonitor.setOnline(true));
    expect(screen.getByText(/^60 results/)).toBeOnTheScreen();
  });

  it('shows the favorite hint for another station', async () => {
    await renderApp({ path: MSL_PATH, networkMonitor: createFakeNetworkMonitor(false) });
    expect(screen.getByText(/unavailable offline – favorite this station/)).toBeOnTheScreen();
  });
});

describe('the calendar button', () => {
  it('shares the result as an iCalendar file', async () => {
    const { shareSheet } = await renderApp({ path: MSL_PATH });
    await pressControl(`Share as calendar file: ${THURSDAY_RESULT}`);
    expect(shareSheet.files).toEqual([
      expect.objectContaining({
        name: 'fairtide-9449880-2026-07-16.ics',
        mimeType: 'text/calendar',
        content: expect.stringContaining('DTSTART:20260716T150000Z'),
      }),
    ]);
  });

  it('reports a share sheet that does not open', async () => {
    const { shareSheet } = await renderApp({ path: MSL_PATH });
    shareSheet.isFailing = true;
    await pressControl(`Share as calendar file: ${THURSDAY_RESULT}`);
    expect(screen.getByText('Couldn’t open sharing. Try again.')).toBeOnTheScreen();
  });
});
