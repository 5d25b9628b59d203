import { replaceSelectedValue } from '../e2e/replaceSelectedValue';
import { restartPreview } from '../e2e/restartPreview';
import { createFavoriteDocuments } from '../favoriteDocuments';
import { waitForText } from './waitForText';

const PLANNER_PATH = '/station/9449880/planner';
const MONTH_PATH = '/station/9449880/month';
const TIMEOUT = { dev: { scenario: 'timeout' } };
const OUTAGE = { dev: { scenario: 'unavailable' } };
const documents = createFavoriteDocuments(['PUG1701', 33], ['9449880'], ['9448558']);

const waitForRole = (role, name) => (page) => page.getByRole(role, { name }).first().waitFor();
const waitForSkeleton = waitForRole('progressbar', 'Loading predictions');

function createState(name, path, prepare, options = {}) {
  return { name, path, prepare, options };
}

function createTypedState(name, typedText, expectedText) {
  return createState(name, PLANNER_PATH, async (page) => {
    await waitForText(page, 'results');
    await replaceSelectedValue(page, typedText);
    await waitForText(page, expectedText);
  });
}

function createOfflineState(name, path, prepare) {
  async function prepareOffline(page) {
    await page.getByText('cached until').nth(2).waitFor();
    await restartPreview(page, path, { isOffline: true });
    await prepare(page);
  }
  return createState(name, '/favorites', prepareOffline, { documents });
}

export const STATES = [
  createState('planner-tide', PLANNER_PATH, (page) => waitForText(page, 'results')),
  createState('planner-current', '/station/PUG1701/planner', (page) =>
    waitForText(page, 'results'),
  ),
  createState('planner-estimates', '/station/8533941/planner', (page) =>
    waitForText(page, 'are estimates'),
  ),
  createState('planner-loading', PLANNER_PATH, waitForSkeleton, TIMEOUT),
  createState('planner-error', PLANNER_PATH, (page) => waitForText(page, 'Service error'), OUTAGE),
  createTypedState('planner-no-match', '-9', 'No matching times'),
  createTypedState('planner-invalid-value', '500', 'Enter a value from'),
  createOfflineState('planner-offline', PLANNER_PATH, (page) =>
    waitForText(page, 'Saved days only'),
  ),
  createState('month-tide', MONTH_PATH, (page) => waitForText(page, 'Today, Jul 17')),
  createState('month-current', '/station/PUG1701/month?date=2026-07-14', (page) =>
    waitForText(page, 'Jul 14'),
  ),
  createState('month-loading', MONTH_PATH, waitForSkeleton, TIMEOUT),
  createState('month-error', MONTH_PATH, (page) => waitForText(page, 'Service error'), OUTAGE),
  createOfflineState('month-offline', MONTH_PATH, (page) => waitForText(page, 'Saved days only')),
  createOfflineState('compare', '/compare', waitForRole('img', 'Chart')),
  createOfflineState('compare-unavailable', '/compare', async (page) => {
    await page.getByRole('button', { name: 'Previous day' }).click();
    await waitForText(page, 'unavailable offline');
  }),
  createState('compare-loading', '/compare', waitForSkeleton, { documents, ...TIMEOUT }),
  createState('compare-empty', '/compare', (page) => waitForText(page, 'No favorites to compare')),
];
