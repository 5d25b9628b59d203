import { createFavoriteDocuments } from '../favoriteDocuments';
import { createRecentDocuments } from '../recentDocuments';
import { waitForText } from './waitForText';

const RECENT_DOCUMENTS = {
  ...createRecentDocuments(['9449880', 'PUG1701', '8724370', '1612340', '8518750']),
  ...createFavoriteDocuments(['9449880', 'MSL']),
};

const SEARCH_DOCUMENTS = {
  'fairtide:searchOrigin': {
    searchOrigin: { name: 'Annapolis', state: 'MD', lat: 38.9786, lon: -76.4918 },
  },
};

function waitForRows(page) {
  return waitForText(page, /^(High|Low|Slack|Max|Min) /, 4);
}

function createTextState(name, path, text, options = {}) {
  return { name, path, options, prepare: (page) => waitForText(page, text) };
}

function createLocationState(name, locationState, text) {
  return createTextState(name, '/nearby', text, { dev: { locationState } });
}

function createScrolledState(name, path, text) {
  const prepare = (page) =>
    page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
  return { name, path, prepare };
}

export const STATES = [
  { name: 'nearby', path: '/nearby', prepare: waitForRows },
  {
    name: 'nearby-twilight',
    path: '/nearby',
    options: { time: '2026-07-18T03:10:00Z', dev: { position: 'sanFrancisco' } },
    prepare: waitForRows,
  },
  {
    name: 'nearby-night',
    path: '/nearby',
    options: { time: '2026-07-27T03:00:00Z', dev: { position: 'keyWest' } },
    prepare: waitForRows,
  },
  {
    name: 'nearby-scrolled',
    path: '/nearby',
    prepare: async (page) => {
      await waitForRows(page);
      await page.getByLabel('Nearby stations').evaluate((list) => (list.scrollTop = 320));
      await page.waitForFunction(
        () => document.querySelector('[aria-label="Nearby"]').getBoundingClientRect().top < 80,
      );
    },
  },
  {
    name: 'nearby-searched',
    path: '/nearby',
    options: { documents: SEARCH_DOCUMENTS, dev: { locationState: 'denied' } },
    prepare: waitForRows,
  },
  createTextState('nearby-loading', '/nearby', 'Point George', { dev: { scenario: 'timeout' } }),
  createTextState('nearby-offline', '/nearby', 'You’re offline', { dev: { isOffline: true } }),
  createTextState('nearby-service-error', '/nearby', '—', { dev: { scenario: 'unavailable' } }),
  createTextState('nearby-out-of-range', '/nearby', 'Closest', { dev: { position: 'inland' } }),
  createLocationState('nearby-locating', 'noFix', 'Finding your location'),
  createLocationState('nearby-no-fix', 'noFix', 'Can’t find your location'),
  createLocationState('nearby-denied', 'denied', 'Turn on location'),
  createLocationState('nearby-blocked', 'blocked', 'Open phone settings'),
  createLocationState('nearby-services-off', 'servicesOff', 'Location services are off'),
  createTextState('recents-empty', '/recents', 'No recent stations'),
  {
    name: 'recents',
    path: '/recents',
    options: { documents: RECENT_DOCUMENTS },
    prepare: waitForRows,
  },
  createTextState('settings', '/settings', 'Units and time'),
  createScrolledState('settings-end', '/settings', 'Send feedback'),
  createTextState('about', '/about', 'Disclaimer'),
  createScrolledState('about-credits', '/about', 'Data sources and credits'),
  createTextState('about-license', '/about/license', 'Additional Definitions'),
];
