import { fireEvent, screen } from '@testing-library/react-native';

import { EMPTY_FILTERS } from '@/domain/settings';
import * as gazetteerService from '@/services/gazetteer';

import catalog from '../../assets/data/stations.json';
import { pressControl, renderApp, restartApp, flushUpdates } from '../renderApp';

const SEARCH_LABEL = 'Search by name or ID';
const BOSTON_RIVER_STATIONS = catalog.filter(
  (station) => station.uscgSector === 'Boston' && station.waterbodyType === 'river',
);

function openStationList(filters = {}) {
  return renderApp({ path: 'stations', settings: { filters: { ...EMPTY_FILTERS, ...filters } } });
}

function typeText(label, text) {
  const field = screen.getByLabelText(label);
  return flushUpdates(() => fireEvent.changeText(field, text));
}

function getLabel(element) {
  return element.props.accessibilityLabel ?? element.props['aria-label'];
}

/** The ids of the rows that the list has rendered. */
function listRowIds() {
  const rowLabel = /(?:Tide|Current) station (\w+)/;
  return screen
    .queryAllByRole('button', { name: rowLabel })
    .map((row) => getLabel(row).match(rowLabel)[1]);
}

async function selectBostonRivers() {
  await pressControl('Sector');
  await pressControl(/^Boston,/, 'checkbox');
  await pressControl(/^Show \d+ stations/);
  await pressControl('Water type');
  await pressControl(/^River,/, 'radio');
}

describe('acceptance', () => {
  it('check 5: a sector and the type "river" leave only the stations of both', async () => {
    await openStationList();
    await selectBostonRivers();

    expect(screen.getByText(`${BOSTON_RIVER_STATIONS.length} stations`)).toBeOnTheScreen();
    expect(listRowIds().length).toBeGreaterThan(10);
    expect(BOSTON_RIVER_STATIONS.map(({ id }) => id)).toEqual(expect.arrayContaining(listRowIds()));
  });

  it('check 5: the waterbody picker then lists only the rivers of that sector', async () => {
    await openStationList();
    await selectBostonRivers();
    await pressControl('Waterbody');

    const [, ...names] = screen.getAllByRole('radio').map((row) => getLabel(row).split(',')[0]);
    const expectedNames = new Set(BOSTON_RIVER_STATIONS.map((station) => station.waterbodyName));
    expect(names).toContain('Merrimack River');
    expect(new Set(names)).toEqual(expectedNames);
  });

  it('check 12: a fresh install lists 6,252 stations', async () => {
    await renderApp({ path: 'stations' });
    expect(screen.getByText('6,252 stations')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('persist across a restart', async () => {
    const dependencies = await openStationList();
    await pressControl('Type');
    await pressControl(/^Currents,/, 'radio');
    await restartApp(dependencies, 'stations');
    expect(screen.getByRole('button', { name: 'Type: Currents' })).toBeOnTheScreen();
  });

  it('are all cleared by Reset', async () => {
    await openStationList({ sectors: ['Boston'], stationType: 'tide' });
    await pressControl('Reset');
    expect(screen.getByText('6,252 stations')).toBeOnTheScreen();
  });

  it('are cleared one at a time from their chips', async () => {
    await openStationList({ sectors: ['Guam'], waterbodyType: 'river' });
    await pressControl('Clear water type filter');
    expect(screen.getByText('7 stations')).toBeOnTheScreen();
  });

  it('accept several sectors', async () => {
    await openStationList({ sectors: ['Guam'] });
    await pressControl('Sector: Guam');
    await pressControl(/^Boston,/, 'checkbox');
    await pressControl('Close');
    expect(screen.getByRole('button', { name: 'Sector: 2 sectors' })).toBeOnTheScreen();
  });

  it('drop a waterbody that a new type excludes', async () => {
    await openStationList({ waterbodyName: 'Mystic River' });
    await pressControl('Water type');
    await pressControl(/^Bay,/, 'radio');
    expect(screen.getByRole('button', { name: 'Waterbody' })).toBeOnTheScreen();
  });

  it('find a sector by its former name', async () => {
    await openStationList();
    await pressControl('Sector');
    await typeText('Search sectors', 'hampton roads');
    expect(getLabel(screen.getByRole('checkbox'))).toMatch(/^Virginia, Formerly Hampton Roads/);
  });

  it('say when no station passes them', async () => {
    await openStationList({ sectors: ['Guam'], stationType: 'current' });
    expect(screen.getByText('No stations match these filters')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('opens the station of a result', async () => {
    await openStationList();
    await typeText(SEARCH_LABEL, 'pug1701');
    await pressControl(/^Deception Pass/);
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /^Deception Pass/ })).toBeOnTheScreen();
  });

  it('says that it corrected a typo', async () => {
    await openStationList();
    await typeText(SEARCH_LABEL, 'fridy harbor');
    expect(screen.getByText(/with a similar spelling/)).toBeOnTheScreen();
  });

  it('offers to reset the filters that hide every match', async () => {
    await openStationList({ sectors: ['Boston'] });
    await typeText(SEARCH_LABEL, '9449880');
    expect(screen.getByText('Your filters hide 1 matching station')).toBeOnTheScreen();

    await pressControl('Reset filters');
    expect(listRowIds()).toEqual(['9449880']);
  });

  it('counts the matches that the filters hide beside those that they show', async () => {
    await openStationList({ stationType: 'tide' });
    await typeText(SEARCH_LABEL, 'tacoma narrows');
    expect(screen.getByText(/^1 station · \d+ hidden by filters$/)).toBeOnTheScreen();
  });

  it('returns to the whole list from a search with no match', async () => {
    await openStationList();
    await typeText(SEARCH_LABEL, 'qqqqzzzz');
    await pressControl('Start over');
    expect(screen.getByText('6,252 stations')).toBeOnTheScreen();
  });
});

describe('letter index', () => {
  it('moves to the next letter on a screen reader action', async () => {
    await openStationList();
    const letterIndex = screen.getByRole('adjustable', { name: 'Jump to letter' });
    await flushUpdates(() =>
      fireEvent(letterIndex, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    );
    const firstStationOfB = catalog.find((station) => station.name.startsWith('B'));
    expect(listRowIds()).toContain(firstStationOfB.id);
  });
});

describe('place search', () => {
  async function openGeoSearch() {
    await renderApp({ path: 'map' });
    await pressControl('Search for a place');
  }

  it('loads the gazetteer on first use and not at start-up', async () => {
    const loadGazetteer = jest.spyOn(gazetteerService, 'loadGazetteer');
    await renderApp();
    expect(loadGazetteer).not.toHaveBeenCalled();

    await pressControl('Map', 'tab');
    await pressControl('Search for a place');
    expect(loadGazetteer).toHaveBeenCalledTimes(1);
  });

  it('closes when a result is chosen', async () => {
    await openGeoSearch();
    await typeText('Search places', 'hagatna');
    await pressControl('Hagåtña, Guam');
    expect(screen.queryByLabelText('Search places')).not.toBeOnTheScreen();
  });

  it('searches for a suggestion when it is pressed', async () => {
    await openGeoSearch();
    await pressControl('Annapolis');
    expect(screen.getByRole('button', { name: 'Annapolis, Maryland' })).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await openGeoSearch();
    await typeText('Search places', 'qqqqzzzz');
    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });
});
