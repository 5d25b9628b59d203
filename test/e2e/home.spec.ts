import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import stations from '../../assets/data/stations.json';
import { createCurrentBody, createCurrentRow, createTideBody } from '../fakes/noaaBodies';
import { createRecentDocuments } from '../recentDocuments';
import { DEV_STRIP_HEIGHT, openApp } from './openApp';

function getTab(page, name) {
  return page.getByRole('tab', { name, exact: true });
}

function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

function getStationCards(page, listLabel) {
  const typeBadge = page.getByRole('img', { name: /^(Tide|Current) station$/ });
  return page.getByLabel(listLabel).getByRole('button').filter({ has: typeBadge });
}

/** The highest value of each channel in the app's part of a full-window image. */
async function getMaxChannels(image) {
  const { width, height } = await sharp(image).metadata();
  const appArea = { left: 0, top: 0, width, height: height - DEV_STRIP_HEIGHT };
  const { channels } = await sharp(await sharp(image).extract(appArea).toBuffer()).stats();
  return { red: channels[0].max, green: channels[1].max, blue: channels[2].max };
}

async function expectRedOnBlack(page) {
  await expect
    .poll(async () => getMaxChannels(await page.screenshot()))
    .toEqual({ red: 255, green: 0, blue: 0 });
}

async function expectEveryTabRedOnBlack(page) {
  for (const name of ['Settings', 'Stations', 'Map', 'Home']) {
    await getTab(page, name).click();
    await expectRedOnBlack(page);
  }
}

test('check 4: a denied permission offers a place search', async ({ page }) => {
  await openApp(page, '/nearby', { dev: { locationState: 'denied' } });
  await expect(page.getByRole('heading', { name: 'Location off' })).toBeVisible();

  await page.getByRole('button', { name: 'Search a place' }).click();
  await page.getByLabel('Search places').fill('friday harbor');
  await page.getByRole('button', { name: 'Friday Harbor, Washington', exact: true }).click();
  const cards = getStationCards(page, 'Nearby stations');
  await expect(cards).toHaveCount(20);
  await expect(cards.first()).toContainText('Friday Harbor, San Juan Island');
});

test('check 8: 3.3 ft displays as 1.0 m, and 2.0 kn as 1.0 m/s', async ({ page }) => {
  const tideBody = createTideBody([
    { t: '2026-07-17 12:00', v: '0.000', type: 'L' },
    { t: '2026-07-17 18:00', v: '1.006', type: 'H' },
  ]);
  const currentBody = createCurrentBody([
    createCurrentRow('2026-07-17 15:00', 0, { Type: 'slack' }),
    createCurrentRow('2026-07-17 18:00', 102.9, { Type: 'flood' }),
  ]);
  await page.route(/datagetter/, (route) =>
    route.fulfill({
      body: route.request().url().includes('PUG1701') ? currentBody : tideBody,
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await openApp(page, '/recents', { documents: createRecentDocuments(['9449880', 'PUG1701']) });
  const cards = getStationCards(page, 'Recent stations');
  await expect(cards).toContainText(['11:00 AM PDT · 3.3 ft', '11:00 AM PDT · 2.0 kn']);

  await getTab(page, 'Settings').click();
  await selectOption(page, 'Height: m');
  await selectOption(page, 'Speed: m/s');
  await getTab(page, 'Home').click();
  await expect(cards).toContainText(['11:00 AM PDT · 1.0 m', '11:00 AM PDT · 1.0 m/s']);
});

test('check 9: after 31 stations, Recents shows 30 with the newest first', async ({ page }) => {
  const viewedStations = stations.slice(0, 31);
  await openApp(page, '/recents', { dev: { isOffline: true } });
  for (const { id } of viewedStations) {
    // A history entry opens the link without loading the bundle again.
    await page.evaluate((path) => {
      history.pushState(null, '', path);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/station/${id}`);
    await expect(page.getByText(id).filter({ visible: true }).first()).toBeVisible();
  }

  await page.goto('/recents');
  const cards = getStationCards(page, 'Recent stations');
  await expect(cards).toHaveCount(30);
  const expectedNames = viewedStations.slice(1).map((station) => station.name);
  await expect(cards).toContainText(expectedNames.reverse());
});

test('check 10: Night red applies to every tab at once and after a restart', async ({ page }) => {
  await openApp(page, '/nearby', { settings: { theme: 'light' } });
  await getTab(page, 'Settings').click();
  await selectOption(page, 'Theme: Night red');
  await expectEveryTabRedOnBlack(page);

  await page.reload();
  await expectEveryTabRedOnBlack(page);
});

test('a restart in Night red shows no light frame', async ({ page }) => {
  await openApp(page, '/nearby', { settings: { theme: 'nightRed' } });
  const session = await page.context().newCDPSession(page);
  const frames = [];
  session.on('Page.screencastFrame', ({ data, sessionId }) => {
    frames.push(Buffer.from(data, 'base64'));
    // The acknowledgment of the last frame can outlive the page.
    session.send('Page.screencastFrameAck', { sessionId }).catch(() => {});
  });
  await session.send('Page.startScreencast', { format: 'png' });
  await page.reload();
  await expect(getStationCards(page, 'Nearby stations').first()).toContainText('PDT');
  await session.send('Page.stopScreencast');

  const frameChannels = await Promise.all(frames.map(getMaxChannels));
  expect(frameChannels.length).toBeGreaterThan(2);
  expect(frameChannels.filter(({ green, blue }) => green > 0 || blue > 0)).toEqual([]);
});

test('the tabs slide over the scene while the list is scrolled', async ({ page }) => {
  await openApp(page, '/nearby');
  await getStationCards(page, 'Nearby stations').first().hover();
  const getTabTop = async () => (await getTab(page, 'Nearby').boundingBox()).y;
  const expandedTop = await getTabTop();

  await page.mouse.wheel(0, 400);
  await expect.poll(getTabTop).toBeLessThan(80);
  await page.mouse.wheel(0, -400);
  await expect.poll(getTabTop).toBe(expandedTop);
});

test('a small phone shows two whole rows under the header', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 + DEV_STRIP_HEIGHT });
  await openApp(page, '/nearby');
  const secondCard = getStationCards(page, 'Nearby stations').nth(1);
  await expect(secondCard).toContainText('PDT');
  const { y, height } = await secondCard.boundingBox();
  expect(y + height).toBeLessThan((await getTab(page, 'Home').boundingBox()).y);
});
