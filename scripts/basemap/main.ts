import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { serializeArchive, type ArchiveTile } from '@/domain/map/tileArchive';
import { getAncestorAddress, getTileKey, type TileAddress } from '@/domain/map/tiles';
import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';

import { listCoveredTiles } from './coverage';
import { encodeMask } from './encodeMask';
import { createMaskRenderer, type MaskRenderer } from './maskRenderer';
import { readSources, type CellFeature } from './sources';

const ARCHIVE_PATH = 'assets/map/basemap.bin';
const GSHHG_PATH = 'assets/map/gshhg/water.geojson.gz';
const MAX_ARCHIVE_BYTES = 10_000_000;

/** Omits a uniform tile whose parent is the same, because the reader then scales the parent. */
async function renderTiles(addresses: TileAddress[], renderMask: MaskRenderer) {
  const tiles: ArchiveTile[] = [];
  const uniformImagesByValue = new Map<number | undefined, Uint8Array>();
  const uniformValuesByKey = new Map<number, number | undefined>();

  for (const address of addresses) {
    const mask = renderMask(address);
    if (mask.includes(0) && mask.includes(1)) {
      tiles.push({ address, image: await encodeMask(mask) });
      continue;
    }
    const [value] = mask;
    uniformValuesByKey.set(getTileKey(address), value);
    const parentKey = getTileKey(getAncestorAddress(address, address.z - 1));
    if (uniformValuesByKey.get(parentKey) === value) continue;
    const image = uniformImagesByValue.get(value) ?? (await encodeMask(mask));
    uniformImagesByValue.set(value, image);
    tiles.push({ address, image });
  }
  return tiles;
}

/** The LGPL requires the GSHHG-derived data to be available in modifiable form. */
function writeGshhgLayer(inlandWater: CellFeature[]): void {
  const features = inlandWater.filter(({ properties }) => properties.source === 'gshhg');
  writeFileSync(GSHHG_PATH, gzipSync(JSON.stringify({ type: 'FeatureCollection', features })));
}

async function generateBasemap(inputDirectory: string | undefined): Promise<void> {
  if (!inputDirectory) throw new Error('Usage: npm run generate:basemap -- <input directory>');

  const sources = readSources(inputDirectory);
  const cells = sources.shorelineLand.map(({ properties }) => properties);
  const tiles = await renderTiles(
    listCoveredTiles(BUNDLED_STATIONS, cells),
    createMaskRenderer(sources, BUNDLED_STATIONS),
  );
  const archive = serializeArchive(tiles);
  if (archive.length > MAX_ARCHIVE_BYTES) {
    throw new Error(`The archive has ${archive.length} bytes; the limit is ${MAX_ARCHIVE_BYTES}.`);
  }
  writeFileSync(ARCHIVE_PATH, archive);
  writeGshhgLayer(sources.inlandWater);
  console.log(`Wrote ${tiles.length} tiles (${archive.length} bytes) to ${ARCHIVE_PATH}.`);
}

void generateBasemap(process.argv[2]);
