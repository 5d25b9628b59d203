import { expect, test } from '@playwright/test';

import {
  getCallout,
  getMapFrame,
  getMarker,
  pressMapCenter,
  searchGeoName,
  waitForTiles,
} from './mapPage';
import { openApp } from './openApp';

const WITHOUT_LOCATION = { dev: { locationState: 'denied' } };

async function dragMap(page, offsetX) {
  await page.mouse.move(195, 640);
  await page.mouse.down();
  await page.mouse.move(195 + offsetX, 640, { steps: 5 });
  // Leaflet adds inertia to a drag that is released while it moves.
  await page.waitForTimeout(200);
  await page.mouse.move(195 + offsetX, 641);
  await page.mouse.up();
}

function sendToPage(page, message) {
  return page
    .getByTitle('Station map')
    .evaluate(
      (iframe, text) => iframe.contentWindow.postMessage(text, '*'),
      JSON.stringify(message),
    );
}

test('reaches a station from a place search with the network off', async ({ page, context }) => {
  await openApp(page, '/settings', WITHOUT_LOCATION);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'Map' }).click();
  await searchGeoName(page, 'Honolulu');
  await waitForTiles(page);
  await getMarker(page, '3 stations: 1 tide, 2 current').click();
  await getMarker(page, 'Approach to Honolulu Harbor, current station').click();
  await getCallout(page)
    .getByRole('button', { name: /^Approach to Honolulu Harbor/ })
    .click();

  await expect(page).toHaveURL(/station\/HAI1107/);
  await expect(page.getByRole('heading', { name: 'Approach to Honolulu Harbor' })).toBeVisible();
});

test('lists both stations at one position', async ({ page }) => {
  await openApp(page, '/map?stationId=8724369');

  await getMarker(page, '2 stations: 2 tide, 0 current').first().waitFor();
  await pressMapCenter(page);

  await expect(getCallout(page).getByRole('button')).toHaveText([
    /Sawyer Key, inside/,
    /Sawyer Key, outside/,
  ]);
});

test('shows stations on both sides of the antimeridian', async ({ page }) => {
  await openApp(page, '/map', WITHOUT_LOCATION);
  await waitForTiles(page);

  await sendToPage(page, {
    type: 'camera',
    camera: { center: { lat: 51.6, lon: -179.76 }, zoom: 8 },
  });

  await expect(getMarker(page, /^Constantine Harbor/)).toBeInViewport();
  await expect(getMarker(page, /^Gareloi Island/)).toBeInViewport();
});

test('hides the markers of a type that is switched off', async ({ page }) => {
  await openApp(page, '/map');
  await expect(getMarker(page, /, current station$/).first()).toBeVisible();

  await page.getByRole('checkbox', { name: 'Currents' }).click();

  await expect(getMarker(page, /, current station$|[1-9]\d* current$/)).toHaveCount(0);
  await expect(getMarker(page, /, tide station$/).first()).toBeVisible();
});

test('keeps its view after a visit to another tab', async ({ page }) => {
  await openApp(page, '/map');
  const userMarker = getMapFrame(page).getByRole('img', { name: 'Your location' });
  await getMapFrame(page).getByText('Friday Harbor').waitFor();
  await dragMap(page, 100);
  const expectedBox = await userMarker.boundingBox();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.waitForTimeout(1000);

  expect(expectedBox.x).toBeGreaterThan(250);
  expect((await userMarker.boundingBox()).x).toBeCloseTo(expectedBox.x, -1);
});

test('restores its view when the page loads again', async ({ page }) => {
  await openApp(page, '/map', WITHOUT_LOCATION);
  await searchGeoName(page, 'Hagåtña');
  const marker = getMarker(page, /^Pago Bay/);
  await marker.waitFor();

  await Promise.all([
    page.waitForEvent('framenavigated'),
    marker.evaluate(() => void setTimeout(() => location.reload())),
  ]);

  await expect(marker).toBeInViewport();
});

test('shows markup in a name as text', async ({ page }) => {
  await openApp(page, '/map', WITHOUT_LOCATION);
  await waitForTiles(page);
  const label = { name: '<b>Bay & Cove</b>', lat: 38, lon: -96 };

  await sendToPage(page, { type: 'searchResult', label });

  await expect(getMapFrame(page).getByText('<b>Bay & Cove</b>')).toBeVisible();
});

test('forbids the page a request even to the preview server', async ({ page, baseURL }) => {
  await openApp(page, '/map');
  await waitForTiles(page);

  const directive = await getMapFrame(page)
    .locator('body')
    .evaluate(
      (body, url) =>
        new Promise((resolve) => {
          body.ownerDocument.addEventListener('securitypolicyviolation', (event) =>
            resolve(event.effectiveDirective),
          );
          fetch(url, { mode: 'no-cors' }).then(
            () => resolve('allowed'),
            () => {},
          );
        }),
      `${baseURL}/status`,
    );

  expect(directive).toBe('connect-src');
});
