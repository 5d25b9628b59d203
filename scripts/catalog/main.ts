import { writeFileSync } from 'node:fs';

import { buildCatalog } from './buildCatalog';
import { readSources } from './sources';

const OUTPUT_PATH = 'assets/data/stations.json';

const sourceDirectories = process.argv.slice(2);
if (sourceDirectories.length === 0) {
  console.error('Usage: npm run generate:catalog -- <source directory>...');
  process.exit(2);
}

const stations = buildCatalog(readSources(sourceDirectories));
// One row a line keeps the diff of a regenerated catalog readable.
const rows = stations.map((station) => JSON.stringify(station));
writeFileSync(OUTPUT_PATH, `[\n${rows.join(',\n')}\n]\n`);

const domesticStations = stations.filter((station) => station.state !== null);
const namedCount = domesticStations.filter((station) => station.waterbodyName !== null).length;
console.log(
  `Wrote ${stations.length} stations to ${OUTPUT_PATH}. ` +
    `${namedCount} of ${domesticStations.length} U.S. stations have a waterbody.`,
);
