import type { Page } from '@playwright/test';

export const DEV_STRIP_HEIGHT = 24;

/** 9:41 AM PDT on a Friday. */
const DEFAULT_TIME = '2026-07-17T16:41:00Z';

/**
 * Opens the preview at `path` with the disclaimer accepted and the clock running from `time`.
 * `settings` are the app's, `dev` the dev panel's, and `documents` other stored data by key.
 * They are written once, so a reload keeps what the test has changed.
 */
export async function openApp(
  page: Page,
  path: string,
  { time = DEFAULT_TIME, settings = {}, dev = {}, documents = {} } = {},
) {
  const appDocuments = {
    'fairtide:settings': { theme: 'dark', disclaimerAcceptedAt: DEFAULT_TIME, ...settings },
    ...documents,
  };
  const items = Object.entries(appDocuments).map(([key, data]) => [
    key,
    JSON.stringify({ version: 1, data }),
  ]);
  const clockOffsetMs = Date.parse(time) - Date.now();
  items.push(['fairtide-dev', JSON.stringify({ version: 0, state: { clockOffsetMs, ...dev } })]);

  await page.addInitScript((storedItems) => {
    // The map's sandboxed frame has no storage.
    if (window.origin === 'null' || localStorage.length > 0) return;
    storedItems.forEach(([key, text]) => localStorage.setItem(key, text));
  }, items);
  // An unanswered socket keeps Fast Refresh from reloading the page during a test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto(path);
  await page.getByRole('heading').or(page.getByRole('tab')).first().waitFor();
}
