import { serializeArchive } from '@/domain/map/tileArchive';

import { createTileReader } from './tileReader';

const WORLD = { z: 0, x: 0, y: 0 };
const NORTHEAST = { z: 1, x: 1, y: 0 };
const ARCHIVE = serializeArchive([
  { address: WORLD, image: Buffer.from('world') },
  { address: NORTHEAST, image: Buffer.from('northeast') },
]);

function createReader() {
  const readRange = jest.fn(async ({ offset, length }) => ARCHIVE.slice(offset, offset + length));
  return { readRange, reader: createTileReader(readRange) };
}

it('returns a stored tile as a data URI', async () => {
  expect(await createReader().reader.readTile(WORLD)).toEqual({
    address: WORLD,
    dataUri: 'data:image/png;base64,d29ybGQ=',
  });
});

it('returns the nearest ancestor of an absent tile', async () => {
  const tile = await createReader().reader.readTile({ z: 13, x: 5000, y: 100 });

  expect(tile.address).toEqual(NORTHEAST);
});

it('reads nothing before the first request', () => {
  expect(createReader().readRange).not.toHaveBeenCalled();
});

it('reads only the image once the index is loaded', async () => {
  const { reader, readRange } = createReader();
  await reader.readTile(WORLD);
  readRange.mockClear();

  await reader.readTile(NORTHEAST);

  expect(readRange.mock.calls).toEqual([[expect.objectContaining({ length: 'northeast'.length })]]);
});

it('loads the index again after a failed read', async () => {
  const { reader, readRange } = createReader();
  readRange.mockRejectedValueOnce(new Error('The disk is full.'));

  await expect(reader.readTile(WORLD)).rejects.toThrow('The disk is full.');
  await expect(reader.readTile(WORLD)).resolves.toMatchObject({ address: WORLD });
});
