import type { MapColors } from '@/domain/map/messages';
import { MASK_SIZE_PX, type TileRegion } from '@/domain/map/tiles';

import { createLandField, getShoreDistance } from './landField';

const SHORELINE_HALF_WIDTH_PX = 1.3;
const SHORELINE_OPACITY = 0.36;

function parseColor(hexColor: string): number[] {
  return [1, 3, 5].map((start) => parseInt(hexColor.slice(start, start + 2), 16));
}

function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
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
  const pixels = image.data;
  const field = createLandField(pixels, MASK_SIZE_PX, region);
  const water = parseColor(colors.water);
  const land = parseColor(colors.land);
  const shoreline = parseColor(colors.label);

  for (let y = 0; y < MASK_SIZE_PX; y += 1) {
    for (let x = 0; x < MASK_SIZE_PX; x += 1) {
      const distance = getShoreDistance(field, MASK_SIZE_PX, x, y);
      const landFraction = clampToUnit(0.5 + distance);
      const shorelineFraction =
        SHORELINE_OPACITY * clampToUnit(SHORELINE_HALF_WIDTH_PX - Math.abs(distance));
      const offset = (y * MASK_SIZE_PX + x) * 4;
      for (let channel = 0; channel < 3; channel += 1) {
        const fill = interpolate(water[channel] ?? 0, land[channel] ?? 0, landFraction);
        pixels[offset + channel] = interpolate(fill, shoreline[channel] ?? 0, shorelineFraction);
      }
      pixels[offset + 3] = 255;
    }
  }
  context.putImageData(image, 0, 0);
}
