import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';
import ICAL from 'ical.js';

import { createFavoriteDocuments } from '../favoriteDocuments';
import { openApp } from './openApp';
import { replaceSelectedValue } from './replaceSelectedValue';
import { restartPreview } from './restartPreview';

const PLANNER_PATH = '/station/9449880/planner';
const documents = createFavoriteDocuments(['9449880'], ['PUG1701', 33]);

// Screens lower in the stack stay mounted and hidden.
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });
const getButton = (page, name) => page.getByRole('button', { name });

async function openOffline(page, path) {
  await openApp(page, '/favorites', { documents });
  await expect(getVisibleText(page, 'cached until Jul 30')).toHaveCount(2);
  await restartPreview(page, path, { isOffline: true });
}

/** The preview downloads what a phone would share. */
async function readSharedContent(page, buttonName) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

test('a minus tide opens on the chart, and Back returns to the results', async ({ page }) => {
  await openApp(page, '/station/9449880');
  await getVisibleText(page, 'Find a good time').click();
  await getButton(page, /^Fri, Jul 24, .* Lowest -0.4 ft/).click();
  await expect(page.getByTestId('chart-highlight')).toBeVisible();
  await expect(getButton(page, 'Fri, Jul 24. Choose a date')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Matching times')).toBeVisible();
});

test('a typed height gets its sign from a button and survives a restart', async ({ page }) => {
  await openApp(page, PLANNER_PATH);
  await replaceSelectedValue(page, '1,5');
  await getButton(page, 'Change sign').click();
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Tide below -1.5 ft MLLW')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('textbox')).toHaveValue('-1.5');
});

test('a result is exported as a calendar event', async ({ page }) => {
  await openApp(page, PLANNER_PATH);
  const content = await readSharedContent(
    page,
    'Share as calendar file: Fri, Jul 17, 11:46 AM – 3:15 PM',
  );
  const event = new ICAL.Event(
    new ICAL.Component(ICAL.parse(content)).getFirstSubcomponent('vevent'),
  );
  expect(event.summary).toBe('Tide below 0.0 ft MLLW at Friday Harbor, San Juan Island');
  expect(event.startDate.toString()).toBe('2026-07-17T18:46:00Z');
  expect(event.endDate.toString()).toBe('2026-07-17T22:15:00Z');
});

test('offline, the planner searches the saved days', async ({ page }) => {
  await openOffline(page, '/station/PUG1701/planner');
  await expect(getVisibleText(page, '14 saved days')).toBeVisible();
  await expect(getButton(page, /^Fri, Jul 17, .* Slack at/)).toHaveCount(2);
});

test('offline, a day is shared as text whose link opens that day', async ({ page }) => {
  await openOffline(page, '/station/9449880?date=2026-07-24');
  const text = await readSharedContent(page, 'Share this day');
  expect(text).toMatch(/8:\d\d AM PDT · Low -0.4 ft/);

  await page.goto(`/${text.split('fairtide://')[1]}`);
  await expect(getButton(page, 'Fri, Jul 24. Choose a date')).toBeVisible();
});

test('the month table starts at today and opens a day of the next month', async ({ page }) => {
  await openApp(page, '/station/9449880');
  await getVisibleText(page, 'Month table').click();
  await expect(getButton(page, /^Today, Jul 17. Minus tide./)).toBeInViewport();

  await getButton(page, 'Next month').click();
  await getButton(page, /^Sun, Aug 2\./).click();
  await expect(getButton(page, 'Sun, Aug 2. Choose a date')).toBeVisible();
});

test('offline, the month table shows the saved days', async ({ page }) => {
  await openOffline(page, '/station/9449880/month');
  await expect(getVisibleText(page, 'Saved days only, Jul 17 – Jul 30')).toBeVisible();
  await expect(getButton(page, /^Today, Jul 17. Minus tide./)).toBeVisible();
});

test('the comparison loads a date outside the saved days', async ({ page }) => {
  await openApp(page, '/favorites', { documents });
  await getButton(page, /^Compare/).click();
  await getButton(page, 'Previous day').click();
  await expect(getButton(page, 'Thu, Jul 16. Choose a date')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Chart/ })).toHaveCount(2);
});

test('offline, a drag on one curve reads every favorite', async ({ page }) => {
  await openOffline(page, '/compare');
  await expect(getButton(page, /Deception Pass/)).toContainText('Ebbing');
  const { x, y, width } = await page
    .getByRole('img', { name: /^Chart/ })
    .first()
    .boundingBox();
  await page.mouse.move(x + 40, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + (width * 15.5) / 24, y + 40, { steps: 10 });
  await page.mouse.up();

  await expect(getVisibleText(page, /^3:\d\d PM PDT$/)).toBeVisible();
  await expect(getButton(page, /Deception Pass/)).toContainText('Flooding');
  await expect(getButton(page, /Friday Harbor/)).toContainText('Rising');
});
