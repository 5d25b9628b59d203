import type { Page } from '@playwright/test';

/** Launches the app again at `path`, `elapsedHours` later and with the dev panel's state changed. */
export async function restartPreview(page: Page, path: string, { elapsedHours = 0, ...dev } = {}) {
  await page.evaluate(
    ([elapsedMs, changes]) => {
      const { version, state } = JSON.parse(localStorage.getItem('fairtide-dev'));
      const nextState = { ...state, ...changes, clockOffsetMs: state.clockOffsetMs + elapsedMs };
      localStorage.setItem('fairtide-dev', JSON.stringify({ version, state: nextState }));
    },
    [elapsedHours * 3_600_000, dev],
  );
  await page.goto(path);
}
