import { expect, test } from '@playwright/test';

import { MAIL_RELAY_PORT } from '../../dev/ports';
import { openApp } from './openApp';

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** The relay answers 200 only after its SMTP server has accepted the mail. */
async function waitForAcceptedFeedback(page) {
  const response = await page.waitForResponse(
    (candidate) => candidate.request().method() === 'POST' && candidate.status() === 200,
  );
  return response.request().postDataJSON();
}

test('sends a message about a station through the relay', async ({ page }) => {
  await openApp(page, '/feedback?stationId=9447130');
  const acceptedFeedback = waitForAcceptedFeedback(page);
  await sendMessage(page, 'Low tide was late 🌊\nby 40 min.');

  await expect(page.getByRole('heading', { name: 'Message sent' })).toBeVisible();
  expect(await acceptedFeedback).toMatchObject({
    category: 'wrongData',
    stationId: '9447130',
    text: 'Low tide was late 🌊\nby 40 min.',
  });
});

test('sends a waiting message at the next launch', async ({ page }) => {
  await openApp(page, '/feedback');
  await page.route(`http://localhost:${MAIL_RELAY_PORT}/feedback`, (route) => route.abort(), {
    times: 1,
  });
  await sendMessage(page, 'Add a widget.');
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();

  await page.reload();
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
});

test('keeps the draft across a restart', async ({ page }) => {
  await openApp(page, '/feedback');
  await page.getByRole('textbox', { name: 'Message' }).fill('Add a wid');
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Add a wid');
});

test('keeps the field and Send in view above the keyboard of a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 592 });
  await openApp(page, '/feedback');
  const field = page.getByRole('textbox', { name: 'Message' });
  await field.click();
  // A browser has no on-screen keyboard, so the viewport loses a keyboard's 260 px.
  await page.setViewportSize({ width: 320, height: 332 });

  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeInViewport({
    ratio: 1,
  });
});

test('reports an uncaught error without its station or position', async ({ page }) => {
  await openApp(page, '/feedback');
  const acceptedFeedback = waitForAcceptedFeedback(page);
  await page.evaluate(() => reportError(new Error('No data for Seattle 9447130 at 47.6, -122.3')));

  const { category, text } = await acceptedFeedback;
  expect([category, text.split('\n')[0]]).toEqual(['crash', 'Error: No data for … at …']);
});
