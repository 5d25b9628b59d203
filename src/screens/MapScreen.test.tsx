import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeLocationProvider, FRIDAY_HARBOR } from '@test/fakes/locationProvider';
import { createFakeMapPage } from '@test/fakes/mapPage';
import { getStation } from '@test/fakes/stations';
import { openLink, pressControl, renderApp, flushUpdates } from '@test/renderApp';

const KEY_WEST_VIEWPORT = {
  type: 'viewportChange',
  camera: { center: { lat: 24.55, lon: -81.8 }, zoom: 11 },
  bounds: { west: -82, south: 24.3, east: -81.6, north: 24.8 },
};

async function renderMap(options = {}) {
  const page = createFakeMapPage();
  const dependencies = await renderApp({ path: 'map', MapWebView: page.MapWebView, ...options });
  await page.sendMessage({ type: 'ready' });
  return { page, ...dependencies };
}

async function pressMarker(page, stationIds) {
  await page.sendMessage({ type: 'press', stationIds });
  await page.sendMessage({ type: 'anchorChange', anchor: { x: 200, y: 400 } });
  await flushUpdates();
}

describe('the page', () => {
  it('receives nothing until it is ready', async () => {
    const page = createFakeMapPage();

    await renderApp({ path: 'map', MapWebView: page.MapWebView });

    expect(page.messages).toEqual([]);
  });

  it('receives the whole catalog', async () => {
    const { page } = await renderMap();

    expect(page.findLastMessage('stations').stations).toHaveLength(6252);
  });

  it('receives only red and black in Night red', async () => {
    const { page } = await renderMap({ settings: { theme: 'nightRed' } });

    const colors = Object.values(page.findLastMessage('colors').colors);
    expect(new Set(colors.map((color) => color.slice(3)))).toEqual(new Set(['0000']));
  });

  it('receives the towns of its view', async () => {
    const { page } = await renderMap();

    await page.sendMessage(KEY_WEST_VIEWPORT);

    expect(page.findLastMessage('labels').labels[0].name).toBe('Key West');
  });

  it('receives a requested tile', async () => {
    const { page } = await renderMap();
    const address = { z: 3, x: 1, y: 2 };

    await page.sendMessage({ type: 'tileRequest', requestId: 7, address });

    expect(page.findLastMessage('tile')).toMatchObject({ requestId: 7, tile: { address } });
  });

  it('receives an empty answer when the archive cannot be read', async () => {
    const tileReader = { readTile: () => Promise.reject(new Error('The disk is full.')) };
    const { page } = await renderMap({ tileReader });

    await page.sendMessage({ type: 'tileRequest', requestId: 7, address: { z: 0, x: 0, y: 0 } });

    expect(page.findLastMessage('tile')).toMatchObject({ requestId: 7, tile: null });
  });

  it('regains its view, stations and selection after a reload', async () => {
    const { page } = await renderMap();
    await page.sendMessage(KEY_WEST_VIEWPORT);
    await pressMarker(page, ['8724580']);
    page.messages.length = 0;

    await page.sendMessage({ type: 'ready' });

    expect(page.findLastMessage('camera').camera).toEqual(KEY_WEST_VIEWPORT.camera);
    expect(page.findLastMessage('stations').stations).toHaveLength(6252);
    expect(page.findLastMessage('selection').stations).toMatchObject([{ id: '8724580' }]);
  });

  it('can be loaded again after a failure', async () => {
    const { page } = await renderMap();
    await page.failLoading();
    expect(screen.getByText('The map could not be opened')).toBeOnTheScreen();

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Search for a place' })).toBeOnTheScreen();
  });
});

describe('the view', () => {
  it('opens on the U.S. without asking for the location', async () => {
    const locationProvider = createFakeLocationProvider({ permission: 'undetermined' });

    const { page } = await renderMap({ locationProvider });

    expect(page.findLastMessage('camera').camera.zoom).toBe(3);
    expect(locationProvider.requestPermission).not.toHaveBeenCalled();
  });

  it('opens on the user when the location is allowed', async () => {
    const locationProvider = createFakeLocationProvider({ permission: 'granted' });

    const { page } = await renderMap({ locationProvider });

    expect(page.findLastMessage('camera').camera.center).toEqual(FRIDAY_HARBOR);
  });

  it('stays where the user left it on return from another tab', async () => {
    const locationProvider = createFakeLocationProvider({ permission: 'granted' });
    const { page } = await renderMap({ locationProvider });
    await page.sendMessage({ type: 'touchStart' });
    page.messages.length = 0;

    await pressControl('Settings', 'tab');
    await pressControl('Map', 'tab');

    expect(page.findLastMessage('camera')).toBeUndefined();
  });

  it('moves to a place that is searched for', async () => {
    const { page } = await renderMap();
    await pressControl('Search for a place');
    await flushUpdates(() =>
      fireEvent.changeText(screen.getByLabelText('Search places'), 'hagatna'),
    );

    await pressControl(/^Hagåtña, Guam/);

    const expectedCenter = { lat: expect.closeTo(13.47, 1), lon: expect.closeTo(144.75, 1) };
    expect(page.findLastMessage('camera').camera.center).toEqual(expectedCenter);
  });

  it('returns to a station on each link to it', async () => {
    const { page } = await renderMap({ path: 'map?stationId=9449880' });
    await page.sendMessage(KEY_WEST_VIEWPORT);
    page.messages.length = 0;

    await openLink('map?stationId=9449880');

    const { lat, lon } = getStation('9449880');
    expect(page.findLastMessage('camera').camera.center).toEqual({ lat, lon });
  });

  it('explains a link to an unknown station', async () => {
    await renderMap({ path: 'map?stationId=0000000' });

    expect(screen.getByText('That station is not in the catalog.')).toBeOnTheScreen();
  });
});

describe('the controls', () => {
  it('hide one type of station', async () => {
    const { page } = await renderMap();

    await pressControl('Tides', 'checkbox');

    expect(page.findLastMessage('visibleTypes').stationTypes).toEqual(['current']);
  });

  it('ask for the location and move to it', async () => {
    const locationProvider = createFakeLocationProvider({
      permission: 'undetermined',
      promptResult: 'granted',
    });
    const { page } = await renderMap({ locationProvider });

    await pressControl('Show my location');

    expect(page.findLastMessage('camera').camera.center).toEqual(FRIDAY_HARBOR);
  });

  it.each([
    [{ permission: 'denied' }, 'Location off. Search for a place instead.'],
    [{ permission: 'blocked' }, 'Location is off for Fairtide.'],
    [
      { permission: 'granted', positionResult: { status: 'servicesOff' } },
      'Location is off on this phone.',
    ],
    [
      { permission: 'granted', positionResult: { status: 'unavailable' } },
      'Could not find your location. Try again.',
    ],
  ])('explain a missing location for %j', async (locationOptions, expectedText) => {
    await renderMap({ locationProvider: createFakeLocationProvider(locationOptions) });

    await pressControl('Show my location');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the callout', () => {
  it('shows the next event', async () => {
    const { page } = await renderMap();

    await pressMarker(page, ['9449880']);

    // The fake source has a 2 m high at 00:00 UTC.
    expect(screen.getByText('High 5:00 PM PDT · 6.6 ft')).toBeOnTheScreen();
  });

  it('opens either of two stations at one position', async () => {
    const { page } = await renderMap();
    await pressMarker(page, ['8724369', '8724370']);
    expect(screen.getByRole('button', { name: /^Sawyer Key, inside/ })).toBeOnTheScreen();

    await pressControl(/^Sawyer Key, outside/);

    expect(screen.getByText(/8724370/)).toBeOnTheScreen();
  });

  it('closes on a press on the basemap', async () => {
    const { page } = await renderMap();
    await pressMarker(page, ['9449880']);

    await page.sendMessage({ type: 'press', stationIds: [] });

    expect(screen.queryByRole('button', { name: /^Friday Harbor/ })).toBeNull();
  });
});

describe('the station thumbnail', () => {
  it('does not hold up the station screen', async () => {
    const tileReader = { readTile: () => new Promise(() => {}) };

    await renderApp({ path: 'station/9449880', tileReader });

    expect(screen.getByRole('button', { name: 'Show on map' })).toBeOnTheScreen();
  });

  it('opens the map with the station selected', async () => {
    const page = createFakeMapPage();
    await renderApp({ path: 'station/9449880', MapWebView: page.MapWebView });

    await pressControl('Show on map');
    await page.sendMessage({ type: 'ready' });

    expect(page.findLastMessage('selection').stations).toMatchObject([{ id: '9449880' }]);
  });
});
