import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTileReader } from '@/services/basemap/tileReader';

let archive;

/** The production reader over the bundled archive, which it loads with Node on first use. */
export function createFakeTileReader() {
  return createTileReader(async ({ offset, length }) => {
    archive ??= readFileSync(path.join(__dirname, '../../assets/map/basemap.bin'));
    return archive.subarray(offset, offset + length);
  });
}
