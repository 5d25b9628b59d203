import { readdirSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { DEV_STRIP_HEIGHT, openApp } from '../e2e/openApp';

const OUTPUT_DIRECTORY = 'screenshots';
const THEMES = ['dark', 'light', 'nightRed'];
const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const states = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith('.states.ts'))
  .flatMap((fileName) => module.require(`./${fileName}`).STATES);

async function countGreenOrBluePixels(png) {
  const pixels = await sharp(png).removeAlpha().raw().toBuffer();
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    if (pixels[offset + 1] > 0 || pixels[offset + 2] > 0) pixelCount += 1;
  }
  return pixelCount;
}

async function listSeriousViolations(page) {
  // The map's frame is sandboxed, so axe cannot run inside it.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

test.use({ deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } });

for (const { name, path, options = {}, prepare } of states) {
  for (const theme of THEMES) {
    for (const { width, height } of SIZES) {
      test(`${name} ${theme} ${width}`, async ({ page }) => {
        await page.setViewportSize({ width, height: height + DEV_STRIP_HEIGHT });
        await openApp(page, path, { ...options, settings: { ...options.settings, theme } });
        await prepare?.(page);
        // A sheet covers the dev strip.
        if ((await page.locator('[aria-modal]').count()) > 0) {
          await page.setViewportSize({ width, height });
        }
        const png = await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${width}/${theme}/${name}.png`,
          clip: { x: 0, y: 0, width, height },
          animations: 'disabled',
        });

        if (theme === 'nightRed') expect.soft(await countGreenOrBluePixels(png)).toBe(0);
        expect(await listSeriousViolations(page)).toEqual([]);
      });
    }
  }
}
