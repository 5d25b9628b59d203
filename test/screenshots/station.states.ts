import { waitForText } from './waitForText';

const TIDE_PATH = '/station/9449880';

async function waitForTable(page) {
  await page.getByRole('listitem').first().waitFor();
  await page.waitForLoadState('networkidle');
}

function openSheet(buttonName) {
  return async (page) => {
    await waitForTable(page);
    await page.getByRole('button', { name: buttonName }).click();
    await page.getByRole('button', { name: 'Close' }).waitFor();
  };
}

function scrollToText(text) {
  return async (page) => {
    await waitForTable(page);
    await page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  };
}

export const STATES = [
  {
    name: 'disclaimer',
    path: '/',
    options: { settings: { disclaimerAcceptedAt: null } },
    prepare: (page) => waitForText(page, 'Accept'),
  },
  { name: 'station-tide', path: TIDE_PATH, prepare: waitForTable },
  { name: 'station-tide-days', path: TIDE_PATH, prepare: scrollToText('Next 14 days') },
  { name: 'station-tide-about', path: TIDE_PATH, prepare: scrollToText('Coast Guard sector') },
  {
    name: 'station-tide-night',
    path: TIDE_PATH,
    options: { time: '2026-07-27T06:12Z' },
    prepare: waitForTable,
  },
  {
    name: 'station-current',
    path: '/station/PUG1701',
    options: { time: '2026-07-18T03:54Z' },
    prepare: waitForTable,
  },
  { name: 'station-current-days', path: '/station/PUG1701', prepare: scrollToText('Next 14 days') },
  { name: 'station-subordinate-tide', path: '/station/8518919', prepare: waitForTable },
  { name: 'station-subordinate-current', path: '/station/ACT3646', prepare: waitForTable },
  {
    name: 'station-weak-and-variable',
    path: '/station/ACT5971',
    prepare: (page) => waitForText(page, 'Currents here are weak'),
  },
  { name: 'station-diurnal', path: '/station/8729840?date=2026-07-25', prepare: waitForTable },
  {
    name: 'station-polar-night',
    path: '/station/9497645',
    options: { time: '2026-12-21T18:00Z' },
    prepare: waitForTable,
  },
  { name: 'station-longest-name', path: '/station/cb0102', prepare: waitForTable },
  { name: 'station-datum-sheet', path: TIDE_PATH, prepare: openSheet(/^Datum/) },
  { name: 'station-depth-sheet', path: '/station/PUG1701', prepare: openSheet(/^Depth/) },
  { name: 'station-calendar', path: TIDE_PATH, prepare: openSheet(/Choose a date/) },
  {
    name: 'station-loading',
    path: TIDE_PATH,
    options: { dev: { scenario: 'timeout' } },
    prepare: (page) => page.getByRole('progressbar').waitFor(),
  },
  {
    name: 'station-offline',
    path: TIDE_PATH,
    options: { dev: { isOffline: true } },
    prepare: (page) => waitForText(page, 'unavailable offline'),
  },
  {
    name: 'station-service-error',
    path: TIDE_PATH,
    options: { dev: { scenario: 'unavailable' } },
    prepare: (page) => waitForText(page, 'Service error'),
  },
  {
    name: 'station-no-data',
    path: TIDE_PATH,
    options: { dev: { scenario: 'no-data' } },
    prepare: (page) => waitForText(page, 'No predictions'),
  },
  {
    name: 'station-curve-failed',
    path: TIDE_PATH,
    options: { dev: { scenario: 'curve-unavailable' } },
    prepare: (page) => waitForText(page, 'Load curve'),
  },
  {
    name: 'link-unknown-station',
    path: '/station/0000000',
    prepare: (page) => waitForText(page, 'Station not found'),
  },
  {
    name: 'link-unknown-path',
    path: '/harbor',
    prepare: (page) => waitForText(page, 'This link leads nowhere'),
  },
];
