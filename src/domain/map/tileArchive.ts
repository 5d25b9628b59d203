import { getTileKey, type TileAddress } from './tiles';

// Layout, in big-endian 32-bit integers: signature, entry count, then (tile key, offset, length)
// per entry, then the images. Entries with identical images share one byte range.
const SIGNATURE = 0x46544d31; // "FTM1"
const HEADER_SIZE = 8;
const ENTRY_SIZE = 12;

export interface ByteRange {
  offset: number;
  length: number;
}

export interface ArchiveTile {
  address: TileAddress;
  image: Uint8Array;
}

export const HEADER_RANGE: ByteRange = { offset: 0, length: HEADER_SIZE };

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns the byte range of the index. */
export function parseArchiveHeader(header: Uint8Array): ByteRange {
  const view = createView(header);
  if (header.length < HEADER_SIZE || view.getUint32(0) !== SIGNATURE) {
    throw new Error('The tile archive does not start with the signature "FTM1".');
  }
  return { offset: HEADER_SIZE, length: view.getUint32(4) * ENTRY_SIZE };
}

/** Returns each image's byte range by tile key. */
export function parseArchiveIndex(index: Uint8Array): Map<number, ByteRange> {
  const view = createView(index);
  const rangesByKey = new Map<number, ByteRange>();
  for (let entryOffset = 0; entryOffset < index.length; entryOffset += ENTRY_SIZE) {
    rangesByKey.set(view.getUint32(entryOffset), {
      offset: view.getUint32(entryOffset + 4),
      length: view.getUint32(entryOffset + 8),
    });
  }
  return rangesByKey;
}

/** Tiles whose `image` is the same object share its bytes. */
export function serializeArchive(tiles: readonly ArchiveTile[]): Uint8Array {
  const offsetsByImage = new Map<Uint8Array, number>();
  let archiveSize = HEADER_SIZE + tiles.length * ENTRY_SIZE;
  for (const image of new Set(tiles.map((tile) => tile.image))) {
    offsetsByImage.set(image, archiveSize);
    archiveSize += image.length;
  }

  const archive = new Uint8Array(archiveSize);
  const view = createView(archive);
  view.setUint32(0, SIGNATURE);
  view.setUint32(4, tiles.length);
  tiles.forEach(({ address, image }, index) => {
    const entryOffset = HEADER_SIZE + index * ENTRY_SIZE;
    view.setUint32(entryOffset, getTileKey(address));
    view.setUint32(entryOffset + 4, offsetsByImage.get(image) ?? 0);
    view.setUint32(entryOffset + 8, image.length);
  });
  offsetsByImage.forEach((offset, image) => archive.set(image, offset));
  return archive;
}
