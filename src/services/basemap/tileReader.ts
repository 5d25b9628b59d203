import { z } from 'zod';

import {
  HEADER_RANGE,
  parseArchiveHeader,
  parseArchiveIndex,
  type ByteRange,
} from '@/domain/map/tileArchive';
import {
  getAncestorAddress,
  getTileKey,
  MAX_TILE_ZOOM,
  type BasemapTile,
  type TileAddress,
} from '@/domain/map/tiles';

export interface TileReader {
  /** The tile at the wrapped `address`, or its nearest ancestor in the archive. */
  readTile(address: TileAddress): Promise<BasemapTile>;
}

type ByteRangeReader = (range: ByteRange) => Promise<Uint8Array>;

/** Reads the archive's index on the first request, and one image per request. */
export function createTileReader(readRange: ByteRangeReader): TileReader {
  let indexPromise: Promise<Map<number, ByteRange>> | undefined;

  async function readIndex(): Promise<Map<number, ByteRange>> {
    const indexRange = parseArchiveHeader(await readRange(HEADER_RANGE));
    return parseArchiveIndex(await readRange(indexRange));
  }

  function loadIndex(): Promise<Map<number, ByteRange>> {
    indexPromise ??= readIndex().catch((error: unknown) => {
      indexPromise = undefined;
      throw error;
    });
    return indexPromise;
  }

  async function readTile(requestedAddress: TileAddress): Promise<BasemapTile> {
    const rangesByKey = await loadIndex();
    for (let zoom = Math.min(requestedAddress.z, MAX_TILE_ZOOM); zoom >= 0; zoom -= 1) {
      const address = getAncestorAddress(requestedAddress, zoom);
      const range = rangesByKey.get(getTileKey(address));
      if (!range) continue;
      const base64 = z.util.uint8ArrayToBase64(await readRange(range));
      return { address, dataUri: `data:image/png;base64,${base64}` };
    }
    throw new Error(`The archive has no tile for address ${JSON.stringify(requestedAddress)}.`);
  }

  return { readTile };
}
