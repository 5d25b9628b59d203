import fc from 'fast-check';

import { parseArchiveHeader, parseArchiveIndex, serializeArchive } from './tileArchive';
import { getTileKey } from './tiles';

function sliceRange(archive, { offset, length }) {
  return archive.subarray(offset, offset + length);
}

it('returns the image that was stored at each address', () => {
  const tile = fc.record({
    address: fc.record(
      { z: fc.nat(10), x: fc.nat(1023), y: fc.nat(1023) },
      { noNullPrototype: true },
    ),
    image: fc.uint8Array(),
  });
  const tileList = fc.uniqueArray(tile, { selector: ({ address }) => JSON.stringify(address) });
  fc.assert(
    fc.property(tileList, (tiles) => {
      const archive = serializeArchive(tiles);
      const index = parseArchiveIndex(sliceRange(archive, parseArchiveHeader(archive)));

      const images = tiles.map(({ address }) =>
        sliceRange(archive, index.get(getTileKey(address))),
      );
      expect(images).toEqual(tiles.map(({ image }) => image));
    }),
  );
});

it('stores a shared image once', () => {
  const image = new Uint8Array(1000);
  const tiles = [0, 1].map((x) => ({ address: { z: 1, x, y: 0 }, image }));

  expect(serializeArchive(tiles).length).toBeLessThan(2000);
});

it.each(['', '<!doctype html>'])('rejects the file %j', (text) => {
  expect(() => parseArchiveHeader(new TextEncoder().encode(text))).toThrow('signature');
});
