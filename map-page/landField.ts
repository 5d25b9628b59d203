import type { TileRegion } from '@/domain/map/tiles';

/** In mask pixels. Wide enough to remove the stair steps, narrow enough to keep a 1 px channel. */
const KERNEL_SIGMA = 0.72;
const TAP_COUNT = 6;

interface Kernel {
  /** TAP_COUNT mask indexes and weights per output pixel. */
  indexes: Int32Array;
  weights: Float32Array;
}

/** Gaussian weights along one axis. `start` and `step` are in mask pixels. */
function createKernel(start: number, step: number, outputSize: number, maskSize: number): Kernel {
  const indexes = new Int32Array(outputSize * TAP_COUNT);
  const weights = new Float32Array(outputSize * TAP_COUNT);
  for (let output = 0; output < outputSize; output += 1) {
    const center = start + (output + 0.5) * step - 0.5;
    const taps = Array.from({ length: TAP_COUNT }, (_, tap) => {
      const index = Math.floor(center) - TAP_COUNT / 2 + 1 + tap;
      return { index, weight: Math.exp(-((index - center) ** 2) / (2 * KERNEL_SIGMA ** 2)) };
    });
    const weightSum = taps.reduce((sum, { weight }) => sum + weight, 0);
    taps.forEach(({ index, weight }, tap) => {
      indexes[output * TAP_COUNT + tap] = Math.min(maskSize - 1, Math.max(0, index));
      weights[output * TAP_COUNT + tap] = weight / weightSum;
    });
  }
  return { indexes, weights };
}

/**
 * Resamples `region` of a square RGBA mask to a field of the mask's size, with values from 0
 * (water) to 1 (land). Its 0.5 contour is a smooth shoreline at any magnification. Pixels outside
 * `region` contribute, so the contour is continuous between regions.
 */
export function createLandField(
  maskPixels: Uint8ClampedArray,
  size: number,
  region: TileRegion,
): Float32Array {
  const columnKernel = createKernel(region.x * size, region.size, size, size);
  const rowKernel = createKernel(region.y * size, region.size, size, size);
  const firstRow = rowKernel.indexes[0] ?? 0;
  const lastRow = rowKernel.indexes[rowKernel.indexes.length - 1] ?? 0;

  const resampledRows = new Float32Array(size * size);
  for (let row = firstRow; row <= lastRow; row += 1) {
    for (let x = 0; x < size; x += 1) {
      let sum = 0;
      for (let tap = x * TAP_COUNT; tap < (x + 1) * TAP_COUNT; tap += 1) {
        const alpha = maskPixels[(row * size + (columnKernel.indexes[tap] ?? 0)) * 4 + 3] ?? 0;
        sum += alpha * (columnKernel.weights[tap] ?? 0);
      }
      resampledRows[row * size + x] = sum / 255;
    }
  }

  const field = new Float32Array(size * size);
  for (let y = 0; y < size; y += 1) {
    for (let x = 0; x < size; x += 1) {
      let sum = 0;
      for (let tap = y * TAP_COUNT; tap < (y + 1) * TAP_COUNT; tap += 1) {
        const value = resampledRows[(rowKernel.indexes[tap] ?? 0) * size + x] ?? 0;
        sum += value * (rowKernel.weights[tap] ?? 0);
      }
      field[y * size + x] = sum;
    }
  }
  return field;
}

/** Signed distance in pixels from the 0.5 contour, positive on land. Accurate near the contour. */
export function getShoreDistance(field: Float32Array, size: number, x: number, y: number): number {
  const index = y * size + x;
  const value = field[index] ?? 0;
  if (value < 0.02) return -Infinity;
  if (value > 0.98) return Infinity;
  // A difference is one-sided at the field's edge.
  const left = Math.min(1, x);
  const right = Math.min(1, size - 1 - x);
  const up = Math.min(1, y);
  const down = Math.min(1, size - 1 - y);
  const slopeX = ((field[index + right] ?? 0) - (field[index - left] ?? 0)) / (left + right);
  const slopeY =
    ((field[index + down * size] ?? 0) - (field[index - up * size] ?? 0)) / (up + down);
  return (value - 0.5) / (Math.sqrt(slopeX ** 2 + slopeY ** 2) + Number.EPSILON);
}
