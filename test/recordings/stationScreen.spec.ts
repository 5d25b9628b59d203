import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { openApp } from '../e2e/openApp';

const DATES = ['2026-11-09', '2026-11-10', '2026-11-11', '2026-11-12', '2026-11-13'];

// November 2026 is standard time at each of these stations.
const RECORDINGS = [
  ['8518750', 'tide-hilo-reference-8518750.json', -5, 'EST'],
  ['8729840', 'tide-hilo-reference-8729840.json', -6, 'CST'],
  ['8518919', 'tide-hilo-subordinate-8518919.json', -5, 'EST'],
  ['NYH1927', 'current-max-slack-harmonic-NYH1927-bin13.json', -5, 'EST'],
  ['ACT3646', 'current-max-slack-subordinate-ACT3646-bin1.json', -5, 'EST'],
];

function describeTide({ t, v, type }) {
  const heightFt = (Number(v) * 3.28084).toFixed(1).replace('-0.0', '0.0');
  return { gmtTime: t, label: type === 'H' ? 'High' : 'Low', details: [`${heightFt} ft`] };
}

function describeCurrent({ Time, Type, Velocity_Major, meanFloodDir, meanEbbDir }) {
  if (Type === 'slack') return { gmtTime: Time, label: 'Slack', details: [] };
  const speedKn = (Math.abs(Velocity_Major) / 51.4444).toFixed(1);
  const direction = String(Type === 'flood' ? meanFloodDir : meanEbbDir).padStart(3, '0');
  return { gmtTime: Time, label: `Max ${Type}`, details: [`${speedKn} kn`, `${direction}°T`] };
}

/** Derives the table's rows from the body with none of the app's code. */
function listExpectedRows(body, date, utcOffsetHours, zone) {
  const { predictions, current_predictions: currents } = JSON.parse(body);
  const events = predictions?.map(describeTide) ?? currents.cp.map(describeCurrent);
  return events.flatMap(({ gmtTime, label, details }) => {
    const localTime = new Date(
      Date.parse(`${gmtTime}Z`) + utcOffsetHours * 3_600_000,
    ).toISOString();
    return localTime.startsWith(date)
      ? [label, `${localTime.slice(11, 16)} ${zone}`, ...details].join(', ')
      : [];
  });
}

for (const timezoneId of ['UTC', 'Pacific/Honolulu', 'Asia/Kolkata']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    for (const [stationId, fileName, utcOffsetHours, zone] of RECORDINGS) {
      test(`station ${stationId} shows the times and values of its recording`, async ({ page }) => {
        const body = readFileSync(path.join(process.env.RECORDINGS_DIRECTORY, fileName), 'utf8');
        await page.route('**/datagetter?*', (route) =>
          /interval=(hilo|max_slack)/.test(route.request().url())
            ? route.fulfill({ body, headers: { 'access-control-allow-origin': '*' } })
            : route.abort(),
        );
        await openApp(page, `/station/${stationId}`, {
          time: `${DATES[0]}T18:00Z`,
          settings: { clock12h: false },
        });

        for (const date of DATES) {
          await expect
            .poll(() =>
              page.getByRole('listitem').evaluateAll((rows) => rows.map((row) => row.ariaLabel)),
            )
            .toEqual(listExpectedRows(body, date, utcOffsetHours, zone));
          await page.getByRole('button', { name: 'Next day' }).click();
        }
      });
    }
  });
}
