import { File } from 'expo-file-system';

import { serializeArchive } from '@/domain/map/tileArchive';

import { createFileTileReader } from './fileTileReader';

jest.mock('./assetFile', () => ({ loadAssetFileUri: async () => 'file:///cache/basemap.bin' }));

const WORLD = { z: 0, x: 0, y: 0 };
const SOUTHWEST = { z: 1, x: 0, y: 1 };

function mockArchiveFile() {
  const archive = serializeArchive([
    { address: WORLD, image: Buffer.from('world') },
    { address: SOUTHWEST, image: Buffer.from('southwest') },
  ]);
  const handle = {
    offset: 0,
    readBytes: (length) => archive.slice(handle.offset, (handle.offset += length)),
  };
  return jest.spyOn(File.prototype, 'open').mockReturnValue(handle);
}

afterEach(() => jest.restoreAllMocks());

it('reads concurrent requests from their own offsets', async () => {
  mockArchiveFile();
  const reader = createFileTileReader();

  const tiles = await Promise.all([SOUTHWEST, WORLD].map(reader.readTile));

  expect(tiles.map(({ dataUri }) => atob(dataUri.split(',')[1]))).toEqual(['southwest', 'world']);
});

it('opens the archive once, for reading only', async () => {
  const open = mockArchiveFile();
  const reader = createFileTileReader();

  await Promise.all([SOUTHWEST, WORLD].map(reader.readTile));

  expect(open.mock.calls).toEqual([['r']]);
});
