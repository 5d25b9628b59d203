import sharp from 'sharp';

import { MASK_SIZE_PX } from '@/domain/map/tiles';

/** A PNG with a 1-bit palette: opaque black for land and transparent for water. */
export function encodeMask(mask: Uint8Array): Promise<Uint8Array> {
  const pixels = new Uint8Array(mask.length * 4);
  mask.forEach((value, index) => {
    pixels[index * 4 + 3] = value * 255;
  });
  return sharp(pixels, { raw: { width: MASK_SIZE_PX, height: MASK_SIZE_PX, channels: 4 } })
    .png({ palette: true, colours: 2, dither: 0, effort: 1, compressionLevel: 9 })
    .toBuffer();
}
