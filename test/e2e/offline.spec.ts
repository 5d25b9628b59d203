import { expect, test } from '@playwright/test';

import { createFavoriteDocuments } from '../favoriteDocuments';
import { openApp } from './openApp';
import { restartPreview } from './restartPreview';

const STATION_NAMES = /^(Friday Harbor|Seattle|Port Townsend)/;

// The Home tabs stay mounted, hidden, under a station screen.
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

async function openThreeFavorites(page) {
  const documents = createFavoriteDocuments(['9449880'], ['9447130'], ['9444900']);
  await openApp(page, '/favorites', { documents });
  await expect(getVisibleText(page, 'cached until Jul 30')).toHaveCount(3);
}

const getRowNames = (page) => getVisibleText(page, STATION_NAMES);

async function dragRow(page, name, { deltaX = 0, deltaY = 0, holdMs = 0 }) {
  const { y } = await getVisibleText(page, name).boundingBox();
  await page.mouse.move(300, y + 10);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(300 + deltaX, y + 10 + deltaY, { steps: 20 });
  await page.mouse.up();
}

test('check 1: a fresh install has no favorites', async ({ page }) => {
  await openApp(page, '/favorites');
  await expect(getVisibleText(page, 'No favorites yet – tap ☆ on a station')).toBeVisible();
});

test('check 2: a favorite opens offline through today + 13 and no further', async ({ page }) => {
  await openApp(page, '/station/9449880');
  await page.getByRole('button', { name: 'Add to favorites' }).click();
  await expect(getVisibleText(page, 'Cached until Jul 30')).toBeVisible();

  await restartPreview(page, '/station/9449880?date=2026-07-30', { isOffline: true });
  await expect(page.getByRole('list', { name: 'Tide table' })).toBeVisible();

  await page.getByRole('button', { name: 'Next day' }).click();
  await expect(getVisibleText(page, 'Predictions unavailable offline')).toBeVisible();
});

test('check 3: another station shows the offline error and the hint', async ({ page }) => {
  await openApp(page, '/station/9447130', { dev: { isOffline: true } });
  await expect(
    getVisibleText(page, 'Predictions unavailable offline – favorite this station to keep 14 days'),
  ).toBeVisible();
});

test('check 11: a stale favorite stays readable during a 503 outage', async ({ page }) => {
  await openApp(page, '/station/9449880', { documents: createFavoriteDocuments(['9449880']) });
  await expect(getVisibleText(page, 'Cached until Jul 30')).toBeVisible();

  await restartPreview(page, '/station/9449880', { elapsedHours: 25, scenario: 'unavailable' });
  await expect(getVisibleText(page, 'cached until Jul 30 · retry in 1 min')).toBeVisible();
  await expect(getVisibleText(page, /^Stale$/)).toBeVisible();
  await expect(page.getByRole('list', { name: 'Tide table' })).toBeVisible();
});

test('a station starred offline is saved when the browser reconnects', async ({
  page,
  context,
}) => {
  await openApp(page, '/station/9449880');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Add to favorites' }).click();
  await expect(getVisibleText(page, /^Not saved yet$/)).toBeVisible();

  await context.setOffline(false);
  await expect(getVisibleText(page, 'Cached until Jul 30')).toBeVisible();
});

test('dragging a held favorite changes the order, also after a restart', async ({ page }) => {
  await openThreeFavorites(page);
  await dragRow(page, /^Friday Harbor/, { holdMs: 1000, deltaY: 300 });
  const expectedNames = [/^Seattle/, /^Port Townsend/, /^Friday Harbor/];
  await expect(getRowNames(page)).toHaveText(expectedNames);

  await page.reload();
  await expect(getRowNames(page)).toHaveText(expectedNames);
});

test('swiping removes a favorite and Undo puts it back in its position', async ({ page }) => {
  await openThreeFavorites(page);
  await dragRow(page, /^Seattle/, { deltaX: -220 });
  await expect(getRowNames(page)).toHaveText([/^Friday Harbor/, /^Port Townsend/]);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getRowNames(page)).toHaveText([/^Friday Harbor/, /^Seattle/, /^Port Townsend/]);
});
