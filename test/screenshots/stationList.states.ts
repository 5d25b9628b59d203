import { waitForText } from './waitForText';

const NO_FILTERS = { sectors: [], waterbodyType: null, waterbodyName: null, stationType: null };

function createFilterOptions(filters) {
  return { settings: { filters: { ...NO_FILTERS, ...filters } } };
}

function searchStations(query, expectedText) {
  return async (page) => {
    await page.getByRole('textbox').fill(query);
    await waitForText(page, expectedText);
  };
}

function openSheet(chipName, expectedText) {
  return async (page) => {
    await page.getByRole('button', { name: chipName, exact: true }).click();
    await waitForText(page, expectedText);
  };
}

function searchInSheet(buttonName, fieldName, query, expectedText) {
  return async (page) => {
    await page.getByRole('button', { name: buttonName, exact: true }).click();
    await page.getByRole('textbox', { name: fieldName }).fill(query);
    await waitForText(page, expectedText);
  };
}

function searchGeoNames(query, expectedText) {
  return searchInSheet('Search for a place', 'Search places', query, expectedText);
}

const STATION_LIST_STATES = [
  { name: 'stations', prepare: (page) => waitForText(page, 'Abbot Rock') },
  {
    name: 'stations-filtered',
    options: createFilterOptions({ sectors: ['Boston'], waterbodyType: 'river' }),
    prepare: (page) => waitForText(page, 'Amelia Earhart Dam'),
  },
  {
    name: 'stations-filtered-empty',
    options: createFilterOptions({ sectors: ['Guam'], stationType: 'current' }),
    prepare: (page) => waitForText(page, 'No stations match these filters'),
  },
  { name: 'stations-search', prepare: searchStations('tacoma narows', 'similar spelling') },
  { name: 'stations-search-empty', prepare: searchStations('qqqqzzzz', 'No stations found') },
  {
    name: 'stations-search-hidden',
    options: createFilterOptions({ sectors: ['Boston'] }),
    prepare: searchStations('tacoma', 'Your filters hide'),
  },
  { name: 'stations-type-sheet', prepare: openSheet('Type', 'Tides and currents') },
  {
    name: 'stations-sector-sheet',
    options: createFilterOptions({ sectors: ['Boston'] }),
    prepare: openSheet('Sector: Boston', 'All sectors'),
  },
  { name: 'stations-water-type-sheet', prepare: openSheet('Water type', 'All types') },
  { name: 'stations-waterbody-sheet', prepare: openSheet('Waterbody', 'All waterbodies') },
  {
    name: 'stations-waterbody-sheet-empty',
    prepare: searchInSheet('Waterbody', 'Search waterbodies', 'qqqqzzzz', 'No waterbodies found'),
  },
];

const GEO_SEARCH_STATES = [
  { name: 'place-search', prepare: searchGeoNames('', 'Search works without a signal') },
  { name: 'place-search-results', prepare: searchGeoNames('portland', 'Oregon') },
  { name: 'place-search-empty', prepare: searchGeoNames('qqqqzzzz', 'No places found') },
];

export const STATES = [
  ...STATION_LIST_STATES.map((state) => ({ ...state, path: '/stations' })),
  ...GEO_SEARCH_STATES.map((state) => ({ ...state, path: '/map' })),
];
