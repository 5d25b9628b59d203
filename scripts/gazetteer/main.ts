import { readFileSync, writeFileSync } from 'node:fs';

import { encodeGazetteer } from '@/domain/search/gazetteer';
import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';

import { createEntries } from './createEntries';

const OUTPUT_PATH = 'assets/data/gazetteer.json';

const csvPath = process.argv[2];
if (!csvPath) {
  console.error('Usage: npm run generate:gazetteer -- <path to us_places.csv>');
  process.exit(1);
}

const entries = createEntries(readFileSync(csvPath, 'utf8'), BUNDLED_STATIONS);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(encodeGazetteer(entries))}\n`);
console.log(`Wrote ${entries.length} entries to ${OUTPUT_PATH}.`);
