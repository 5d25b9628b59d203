import { getCallout, pressMapCenter, searchGeoName, waitForTiles } from '../e2e/mapPage';

const WITHOUT_LOCATION = { dev: { locationState: 'denied' } };
const GEO_NAMES = ['Puget Sound', 'New York', 'Annapolis', 'Key West', 'Honolulu', 'Adak'];

export const STATES = [
  { name: 'map-united-states', path: '/map', options: WITHOUT_LOCATION, prepare: waitForTiles },
  ...GEO_NAMES.map((geoName) => ({
    name: `map-${geoName.toLowerCase().replace(' ', '-')}`,
    path: '/map',
    options: WITHOUT_LOCATION,
    prepare: async (page) => {
      await searchGeoName(page, geoName);
      await waitForTiles(page);
    },
  })),
  {
    name: 'map-callout',
    path: '/map?stationId=9449880',
    prepare: async (page) => {
      await getCallout(page).getByText(/^Low/).waitFor();
      await waitForTiles(page);
    },
  },
  {
    name: 'map-shared-position-offline',
    path: '/map?stationId=8724369',
    options: { dev: { isOffline: true } },
    prepare: async (page) => {
      await waitForTiles(page);
      await pressMapCenter(page);
      await getCallout(page)
        .getByText(/Sawyer Key, outside/)
        .waitFor();
    },
  },
  {
    name: 'map-location-blocked',
    path: '/map',
    options: { dev: { locationState: 'blocked' } },
    prepare: async (page) => {
      await waitForTiles(page);
      await page.getByRole('checkbox', { name: 'Tides' }).click();
      await page.getByRole('button', { name: 'Show my location' }).click();
      await page.getByText('Location is off for Fairtide.').waitFor();
    },
  },
];
