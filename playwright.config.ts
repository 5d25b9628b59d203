import { defineConfig } from '@playwright/test';
import which from 'which';

import { METRO_PORT } from './dev/ports';

const baseURL = `http://localhost:${METRO_PORT}`;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: '75%',
  fullyParallel: true,
  // The report lists a test that passes on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'recordings', testDir: 'test/recordings' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  use: {
    baseURL,
    // The dev strip takes 24 px below the app, which leaves it 390×844.
    viewport: { width: 390, height: 868 },
    timezoneId: 'America/New_York',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        // Subpixel text antialiasing would add colored fringes that a phone does not draw.
        '--disable-lcd-text',
        // An out-of-process frame, such as the map's, ignores deviceScaleFactor.
        '--disable-features=IsolateSandboxedIframes',
        '--disable-site-isolation-trials',
      ],
    },
  },
  webServer: {
    command: 'npm run dev',
    url: baseURL,
    reuseExistingServer: true,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
  },
});
