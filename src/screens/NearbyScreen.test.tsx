import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, RefreshControl } from 'react-native';

import { MINUTE_MS } from '@/domain/time';
import { createFakeLocationProvider, FRIDAY_HARBOR } from '@test/fakes/locationProvider';
import { createFakeNetworkMonitor } from '@test/fakes/networkMonitor';
import { createFakePredictionSource } from '@test/fakes/predictionSource';
import { listStationCards } from '@test/homeLists';
import { openLink, pressControl, renderApp, restartApp, flushUpdates } from '@test/renderApp';

const FRIDAY_HARBOR_NAME = 'Friday Harbor, San Juan Island';
const DENVER = { lat: 39.74, lon: -104.99 };
const PENDING_FIX = new Promise(() => {});

function createLocatedProvider(position = FRIDAY_HARBOR) {
  const positionResult = { status: 'found', position };
  return createFakeLocationProvider({ permission: 'granted', positionResult });
}

function renderNearby(options = {}) {
  return renderApp({ path: 'nearby', locationProvider: createLocatedProvider(), ...options });
}

function renderWithLocation(providerOptions) {
  return renderNearby({ locationProvider: createFakeLocationProvider(providerOptions) });
}

function getCard(name = FRIDAY_HARBOR_NAME) {
  return within(screen.getByRole('button', { name }));
}

function pullToRefresh() {
  return flushUpdates(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
}

async function searchSeattle() {
  await pressControl('Search');
  await flushUpdates(() => fireEvent.changeText(screen.getByLabelText('Search places'), 'seattle'));
  await flushUpdates(() => fireEvent(screen.getByLabelText('Search places'), 'submitEditing'));
}

// The preset's font scale of 2 selects the compact header, which omits the time.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

describe('rows', () => {
  it('lists 20 stations, nearest first', async () => {
    await renderNearby();
    const cards = await listStationCards('Nearby stations');
    const distancesNmi = cards.map((card) =>
      parseFloat(within(card).getByText(/ nmi/).props.children),
    );
    expect(cards).toHaveLength(20);
    expect(distancesNmi).toEqual([...distancesNmi].sort((first, second) => first - second));
  });

  it('shows the distance, bearing and next event', async () => {
    await renderNearby();
    expect(getCard().getByText(/^0\.4 nmi N /)).toBeOnTheScreen();
    expect(getCard().getByText('High 5:00 PM PDT · 6.6 ft')).toBeOnTheScreen();
  });

  it('lists the 20 closest tide stations under Tides', async () => {
    await renderNearby();
    await pressControl('Station type: Tides', 'radio');
    await listStationCards('Nearby stations');
    expect(screen.getAllByLabelText('Tide station')).toHaveLength(20);
    expect(screen.queryByLabelText('Current station')).toBeNull();
  });

  it('opens the station of a row', async () => {
    await renderNearby();
    await pressControl(FRIDAY_HARBOR_NAME);
    expect(screen.getByRole('button', { name: 'Add to favorites' })).toBeOnTheScreen();
  });

  it('names the area and its local time in the header', async () => {
    await renderNearby();
    expect(screen.getByText('Near Friday Harbor, WA')).toBeOnTheScreen();
    expect(screen.getByText('Wed, Jul 15 · 11:00 AM PDT')).toBeOnTheScreen();
  });

  it('follows the clock after the app resumes past midnight', async () => {
    const { clock } = await renderNearby();
    await flushUpdates(() => clock.setTime('2026-07-16T07:20:00Z'));
    expect(screen.getByText('Thu, Jul 16 · 12:20 AM PDT')).toBeOnTheScreen();
    expect(getCard().getByText('High 5:00 AM PDT · 6.6 ft')).toBeOnTheScreen();
  });

  it('lists a station across the antimeridian', async () => {
    await renderNearby({ locationProvider: createLocatedProvider({ lat: 51.5, lon: -179.9 }) });
    const card = getCard('Constantine Harbor, Amchitka Island');
    expect(card.getByText(/^31 nmi W /)).toBeOnTheScreen();
  });

  it('offers the closest station when none is within 50 nmi', async () => {
    await renderNearby({ locationProvider: createLocatedProvider(DENVER) });
    expect(screen.getByText('No stations within 50 nmi')).toBeOnTheScreen();
    expect(screen.getByText(/^Closest · \d{3} nmi/)).toBeOnTheScreen();
  });
});

describe('requests', () => {
  it('sends at most one events request per row and no curve request', async () => {
    const { predictionSource } = await renderNearby();
    await listStationCards('Nearby stations');
    const { requests } = predictionSource;
    expect(new Set(requests.map(({ resource }) => resource))).toEqual(new Set(['events']));
    expect(new Set(requests.map(({ station }) => station.id)).size).toBe(requests.length);
  });

  it('sends none when the position arrives behind another tab', async () => {
    let resolveFix;
    const positionResult = new Promise((resolve) => (resolveFix = resolve));
    const { predictionSource } = await renderWithLocation({
      permission: 'granted',
      positionResult,
    });
    await pressControl('Favorites', 'tab');
    await flushUpdates(() => resolveFix({ status: 'found', position: FRIDAY_HARBOR }));
    expect(screen.getByText('Near Friday Harbor, WA')).toBeOnTheScreen();
    expect(predictionSource.requests).toEqual([]);
  });

  it('cancels the pending requests when another tab opens', async () => {
    const predictionSource = createFakePredictionSource();
    predictionSource.suspend();
    await renderNearby({ predictionSource });
    await pressControl('Settings', 'tab');
    const abortStates = predictionSource.requests.map(({ signal }) => signal.aborted);
    expect(new Set(abortStates)).toEqual(new Set([true]));
  });

  it('loads the canceled rows on return', async () => {
    const predictionSource = createFakePredictionSource();
    predictionSource.suspend();
    await renderNearby({ predictionSource });
    await pressControl('Settings', 'tab');
    predictionSource.resume();
    await pressControl('Home', 'tab');
    expect(getCard().getByText('High 5:00 PM PDT · 6.6 ft')).toBeOnTheScreen();
  });

  it('shows a dash for a failed row and recovers on pull to refresh', async () => {
    const predictionSource = createFakePredictionSource();
    predictionSource.failWith('timeout');
    await renderNearby({ predictionSource });
    expect(getCard().getByText('—')).toBeOnTheScreen();

    predictionSource.failWith(null);
    await pullToRefresh();
    expect(getCard().getByText('High 5:00 PM PDT · 6.6 ft')).toBeOnTheScreen();
  });

  it('starts with catalog rows and cached events while every request hangs', async () => {
    const dependencies = await renderNearby({ path: 'station/9449880' });
    await pressControl('Add to favorites');
    dependencies.predictionSource.suspend();
    await restartApp(dependencies);
    expect(getCard().getByText('High 5:00 PM PDT · 6.6 ft')).toBeOnTheScreen();
    expect(screen.getByText('Point George, west of')).toBeOnTheScreen();
  });

  it('says why rows have no predictions while offline', async () => {
    await renderNearby({ networkMonitor: createFakeNetworkMonitor(false) });
    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  });

  it('shows a favorite offline on its saved datum', async () => {
    const dependencies = await renderNearby({ path: 'station/9449880?datum=MSL' });
    await pressControl('Add to favorites');
    await restartApp({ ...dependencies, networkMonitor: createFakeNetworkMonitor(false) });
    expect(getCard().getByText(/· MSL ·/)).toBeOnTheScreen();
    expect(getCard().getByText('High 5:00 PM PDT · 3.3 ft')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('asks for the permission and lists stations once it is granted', async () => {
    await renderWithLocation({ permission: 'undetermined', promptResult: 'granted' });
    expect(screen.getByText(FRIDAY_HARBOR_NAME)).toBeOnTheScreen();
  });

  it('does not ask while another tab is shown', async () => {
    const locationProvider = createFakeLocationProvider({ permission: 'undetermined' });
    await renderApp({ path: 'favorites', locationProvider });
    expect(locationProvider.requestPermission).not.toHaveBeenCalled();
  });

  it('does not repeat a dismissed prompt', async () => {
    const { clock, locationProvider } = await renderWithLocation({ permission: 'undetermined' });
    await flushUpdates(() => clock.advanceTime(MINUTE_MS));
    await pullToRefresh();
    await pressControl('Recents', 'tab');
    await pressControl('Nearby', 'tab');
    expect(locationProvider.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('asks again when the user presses "Turn on location"', async () => {
    await renderWithLocation({ permission: 'denied', promptResult: 'granted' });
    await pressControl('Turn on location');
    expect(screen.getByText(FRIDAY_HARBOR_NAME)).toBeOnTheScreen();
  });

  it.each([
    ['a permanent denial', { permission: 'blocked' }],
    ['disabled services', { permission: 'granted', positionResult: { status: 'servicesOff' } }],
  ])('links to the system settings after %s', async (_, providerOptions) => {
    const { locationProvider } = await renderWithLocation(providerOptions);
    await pressControl('Open phone settings');
    expect(locationProvider.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('notices a permission granted while the app was in the background', async () => {
    const { clock, locationProvider } = await renderWithLocation({ permission: 'blocked' });
    locationProvider.permission = 'granted';
    await flushUpdates(() => clock.advanceTime(0));
    expect(screen.getByText(FRIDAY_HARBOR_NAME)).toBeOnTheScreen();
  });

  it('recovers from a failed fix with "Try again"', async () => {
    const { locationProvider } = await renderWithLocation({
      permission: 'granted',
      positionResult: { status: 'unavailable' },
    });
    locationProvider.positionResult = { status: 'found', position: FRIDAY_HARBOR };
    await pressControl('Try again');
    expect(screen.getByText(FRIDAY_HARBOR_NAME)).toBeOnTheScreen();
  });

  it('reads the position again on pull to refresh', async () => {
    const { locationProvider } = await renderNearby();
    locationProvider.positionResult = { status: 'found', position: DENVER };
    await pullToRefresh();
    expect(screen.getByText('No stations within 50 nmi')).toBeOnTheScreen();
  });

  it('hides the rows of an old position while it waits for a new one', async () => {
    const { clock, locationProvider } = await renderNearby();
    locationProvider.positionResult = PENDING_FIX;
    await flushUpdates(() => clock.advanceTime(60 * MINUTE_MS));
    expect(screen.getByLabelText('Finding your location')).toBeOnTheScreen();
    expect(screen.queryByText(FRIDAY_HARBOR_NAME)).toBeNull();
  });
});

describe('place search', () => {
  it('switches to Nearby and lists the stations around the result', async () => {
    await renderApp({ path: 'recents' });
    await searchSeattle();
    expect(screen.getByText('Around Seattle, WA')).toBeOnTheScreen();
    expect(screen.getByText(/^Seattle.*Elliott Bay/)).toBeOnTheScreen();
  });

  it('returns to the device position with "Use my location"', async () => {
    await renderNearby();
    await searchSeattle();
    expect(screen.queryByText(FRIDAY_HARBOR_NAME)).toBeNull();

    await pressControl('Use my location');
    expect(screen.getByText(FRIDAY_HARBOR_NAME)).toBeOnTheScreen();
  });

  it('keeps the result while the user visits another screen', async () => {
    await renderNearby();
    await searchSeattle();
    await openLink('settings');
    await pressControl('Home', 'tab');
    expect(screen.getByText('Around Seattle, WA')).toBeOnTheScreen();
  });
});
