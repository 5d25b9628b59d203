import { createTileReader, type TileReader } from '@/services/basemap/tileReader';

import archiveAsset from '../../assets/map/basemap.bin';
import { fetchAsset } from './fetchAsset';

/** A browser has no file system, so this reader holds the whole archive in memory. */
export function createBrowserTileReader(): TileReader {
  const archivePromise = fetchAsset(archiveAsset).then((response) => response.arrayBuffer());
  return createTileReader(
    async ({ offset, length }) => new Uint8Array(await archivePromise, offset, length),
  );
}
