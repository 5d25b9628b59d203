import { statSync } from 'node:fs';

import sharp from 'sharp';

import { projectToTileGrid } from '@/domain/map/tiles';
import { createFakeTileReader } from '@test/fakes/tileReader';

const reader = createFakeTileReader();

async function readImage(position) {
  const { x, y } = projectToTileGrid(position, 10);
  const { address, dataUri } = await reader.readTile({ z: 10, x: Math.floor(x), y: Math.floor(y) });
  return { address, image: sharp(Buffer.from(dataUri.split(',')[1], 'base64')) };
}

async function readAlpha(position) {
  const { address, image } = await readImage(position);
  const { x, y } = projectToTileGrid(position, address.z);
  const pixels = await image.ensureAlpha().raw().toBuffer();
  return pixels[(Math.floor((y % 1) * 512) * 512 + Math.floor((x % 1) * 512)) * 4 + 3];
}

it('is at most 10 MB', () => {
  expect(statSync('assets/map/basemap.bin').size).toBeLessThanOrEqual(10_000_000);
});

it('holds 512 px, 1-bit masks at zoom 10', async () => {
  const { address, image } = await readImage({ lat: 48.545, lon: -123.013 });

  expect(address.z).toBe(10);
  expect(await image.metadata()).toMatchObject({ width: 512, height: 512, bitsPerSample: 1 });
});

it.each([
  ['Bainbridge Island', 47.65, -122.54],
  ['Governors Island', 40.689, -74.017],
  ['Key West', 24.553, -81.79],
  ['Diamond Head', 21.262, -157.806],
  ['Attu Island', 52.9, 172.9],
  ['Guam', 13.4, 144.73],
  ['Kansas', 38.5, -98.2],
])('is opaque on %s', async (_name, lat, lon) => {
  expect(await readAlpha({ lat, lon })).toBe(255);
});

it.each([
  ['Elliott Bay', 47.605, -122.37],
  ['the East River', 40.7135, -73.972],
  ['Round Bay on the Severn River', 39.05, -76.55],
  ['Kuluk Bay at Adak', 51.88, -176.58],
  ['Lake Michigan', 43.5, -87],
  ['the open Pacific', 30, -140],
])('is transparent on %s', async (_name, lat, lon) => {
  expect(await readAlpha({ lat, lon })).toBe(0);
});
