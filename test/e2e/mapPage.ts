import type { Page } from '@playwright/test';

export function getMapFrame(page: Page) {
  return page.frameLocator('iframe[title="Station map"]');
}

/** A marker or cluster, by its accessible name. */
export function getMarker(page: Page, name: string | RegExp) {
  return getMapFrame(page).getByRole('button', { name });
}

export function getCallout(page: Page) {
  return page.getByRole('group', { name: 'Selected stations' });
}

/** Selects the first search result whose name starts with `name`. */
export async function searchGeoName(page: Page, name: string) {
  await page.getByRole('button', { name: 'Search for a place' }).click();
  await page.getByLabel('Search places').fill(name);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name},`) })
    .first()
    .click();
  await page.getByLabel('Search places').waitFor({ state: 'detached' });
}

export async function waitForTiles(page: Page) {
  const frame = getMapFrame(page);
  await frame.locator('.leaflet-tile-loaded').first().waitFor();
  await frame
    .locator('.leaflet-tile:not(.leaflet-tile-loaded)')
    .first()
    .waitFor({ state: 'detached' });
}

export function pressMapCenter(page: Page) {
  return page.getByTitle('Station map').click();
}
