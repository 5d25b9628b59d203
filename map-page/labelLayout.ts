import type { Point } from '@/domain/map/tiles';

/** A rectangle around the center `x`, `y`, in points. */
export interface Box extends Point {
  width: number;
  height: number;
}

const SIDE_OFFSET_PT = 20;
const VERTICAL_OFFSET_PT = 26;

function hasOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) * 2 < first.width + second.width &&
    Math.abs(first.y - second.y) * 2 < first.height + second.height
  );
}

/** The first offset at which `label` overlaps none of `obstacles`: centered, then on each side. */
export function findLabelOffset(label: Box, obstacles: readonly Box[]): Point | undefined {
  const sideOffset = label.width / 2 + SIDE_OFFSET_PT;
  return [
    { x: 0, y: 0 },
    { x: 0, y: VERTICAL_OFFSET_PT },
    { x: 0, y: -VERTICAL_OFFSET_PT },
    { x: sideOffset, y: 0 },
    { x: -sideOffset, y: 0 },
  ].find(({ x, y }) => {
    const candidate = { ...label, x: label.x + x, y: label.y + y };
    return !obstacles.some((obstacle) => hasOverlap(candidate, obstacle));
  });
}
