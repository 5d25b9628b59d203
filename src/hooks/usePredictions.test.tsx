import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeLocationProvider } from '@test/fakes/locationProvider';
import { createFakeMapPage } from '@test/fakes/mapPage';
import { createFakePredictionSource } from '@test/fakes/predictionSource';
import { openLink, pressControl, renderApp, restartApp, flushUpdates } from '@test/renderApp';
import { renderAppOffline, renderAppWithFavorites } from '@test/renderFavoritesApp';

const FRIDAY_HARBOR_FAVORITE = [['9449880']];

function renderNearby(predictionSource = createFakePredictionSource()) {
  const locationProvider = createFakeLocationProvider({ permission: 'granted' });
  return renderApp({ path: 'nearby', locationProvider, predictionSource });
}

describe('rows', () => {
  async function countRepeatedRequests(delayMs) {
    const predictionSource = createFakePredictionSource();
    predictionSource.failWith('throttled');
    await renderNearby(predictionSource);
    await openLink('settings');
    const failedCount = predictionSource.requests.length;
    await flushUpdates(() => jest.advanceTimersByTime(delayMs));
    await openLink('nearby');
    return predictionSource.requests.length - failedCount;
  }

  it('send no request within a minute of being throttled', async () => {
    expect(await countRepeatedRequests(0)).toBe(0);
  });

  it('request again a minute after being throttled', async () => {
    expect(await countRepeatedRequests(MINUTE_MS)).toBeGreaterThan(0);
  });

  it('show no present value when only events are loaded', async () => {
    await renderNearby();
    expect(screen.getAllByText('Rising')).not.toEqual([]);
    expect(screen.queryAllByText(/ now$/)).toEqual([]);
  });

  it('show the stored datum after another was picked offline', async () => {
    await renderAppOffline(FRIDAY_HARBOR_FAVORITE, 'station/9449880');
    await pressControl('Datum: MLLW');
    await pressControl(/^MSL/, 'radio');
    await openLink('favorites');
    expect(screen.getByRole('button', { name: /Friday Harbor/ })).toHaveTextContent(
      /MLLW · Friday Harbor.*High 5:00 PM PDT · 6\.6\sft/,
    );
  });

  it("name a favorite's datum in the map's callout when it is not the default", async () => {
    const page = createFakeMapPage();
    await renderAppWithFavorites([['9449880', 'MSL']], {
      path: 'map',
      MapWebView: page.MapWebView,
    });
    await page.sendMessage({ type: 'ready' });
    await page.sendMessage({ type: 'press', stationIds: ['9449880'] });
    await page.sendMessage({ type: 'anchorChange', anchor: { x: 200, y: 400 } });
    await flushUpdates();
    expect(screen.getByText('High 5:00 PM PDT · 3.3 ft · MSL')).toBeOnTheScreen();
  });
});

describe("a favorite's planner", () => {
  it('shows the saved days at once while its requests hang', async () => {
    const dependencies = await renderAppWithFavorites(FRIDAY_HARBOR_FAVORITE);
    dependencies.predictionSource.suspend();
    await restartApp(dependencies, 'station/9449880/planner');
    expect(screen.getByText(/14 saved days$/)).toBeOnTheScreen();
  });

  it('prefers the saved curve to estimates when only the curve fails', async () => {
    const dependencies = await renderAppWithFavorites(FRIDAY_HARBOR_FAVORITE);
    dependencies.predictionSource.failWith('service', 'curve');
    await restartApp(dependencies, 'station/9449880/planner');
    expect(screen.getByText('Saved days only, Jul 15 – Jul 28')).toBeOnTheScreen();
  });
});

it("offers the last cached day of Compare's axis zone offline", async () => {
  // It is July 17 in Honolulu and Washington, and July 18 on the device in New York.
  const clock = createFakeClock('2026-07-18T05:00Z');
  const dependencies = await renderAppWithFavorites([['1612340'], ['9449880']], { clock });
  await flushUpdates(() => dependencies.networkMonitor.setOnline(false));
  await restartApp(dependencies, 'compare');
  await pressControl(/Choose a date/);
  await pressControl('Friday, July 31, 2026');
  expect(screen.getAllByRole('img', { name: /^Chart/ })).toHaveLength(2);
});
