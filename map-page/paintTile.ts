import type { MapColors } from '@/domain/map/messages';
import { MASK_SIZE_PX, type TileRegion } from '@/domain/map/tiles';

import { createLandField, getShoreDistance } from './landField';

const SHORELINE_HALF_WIDTH_PX = 1.3;
const SHORELINE_OPACITY = 0.36;
/** The color ramp covers this distance on each side of the shoreline. */
const RAMP_RADIUS_PX = 2;
const RAMP_LENGTH = 65;

function parseColor(hexColor: string): number[] {
  return [1, 3, 5].map((start) => parseInt(hexColor.slice(start, start + 2), 16));
}

function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

function mixColors(from: number[], to: number[], fraction: number): number[] {
  return from.map((channel, index) => channel + ((to[index] ?? 0) - channel) * fraction);
}

/** Opaque pixels, from water through the shoreline to land. */
function createColorRamp({ water, land, label }: MapColors): Uint32Array {
  const channels = Array.from({ length: RAMP_LENGTH }, (_, index) => {
    const distance = ((2 * index) / (RAMP_LENGTH - 1) - 1) * RAMP_RADIUS_PX;
    const fill = mixColors(parseColor(water), parseColor(land), clampToUnit(0.5 + distance));
    const opacity = SHORELINE_OPACITY * clampToUnit(SHORELINE_HALF_WIDTH_PX - Math.abs(distance));
    return [...mixColors(fill, parseColor(label), opacity), 255];
  });
  return new Uint32Array(Uint8ClampedArray.from(channels.flat()).buffer);
}

/** Fills `canvas` with `region` of the `mask` image, in the theme's colors. */
export function paintTile(
  canvas: HTMLCanvasElement,
  mask: HTMLImageElement,
  region: TileRegion,
  colors: MapColors,
): void {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) return;
  context.drawImage(mask, 0, 0);
  const image = context.getImageData(0, 0, MASK_SIZE_PX, MASK_SIZE_PX);
  const field = createLandField(image.data, MASK_SIZE_PX, region);
  const ramp = createColorRamp(colors);

  const pixels = new Uint32Array(image.data.buffer);
  for (let y = 0; y < MASK_SIZE_PX; y += 1) {
    for (let x = 0; x < MASK_SIZE_PX; x += 1) {
      const distance = getShoreDistance(field, MASK_SIZE_PX, x, y);
      const rampPosition = clampToUnit(0.5 + distance / (2 * RAMP_RADIUS_PX));
      pixels[y * MASK_SIZE_PX + x] = ramp[Math.round(rampPosition * (RAMP_LENGTH - 1))] ?? 0;
    }
  }
  context.putImageData(image, 0, 0);
}
