import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { buildPage } from './buildPage';

const PAGE_PATH = 'assets/map/page.html';

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
const page = buildPage();

if (!values.check) {
  writeFileSync(PAGE_PATH, page);
  console.log(`Wrote ${Buffer.byteLength(page)} bytes to ${PAGE_PATH}.`);
} else if (readFileSync(PAGE_PATH, 'utf8') !== page) {
  console.error(`${PAGE_PATH} is out of date. Run "npm run generate:map-page".`);
  process.exitCode = 1;
}
