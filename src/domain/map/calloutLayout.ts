import type { Point } from './tiles';

/** The map's size, and the heights that controls cover at its top and bottom, in points. */
interface MapFrame {
  width: number;
  height: number;
  topClearance: number;
  bottomClearance: number;
}

/** Absolute position in the map. Exactly one of `top` and `bottom` is present. */
export interface CalloutLayout {
  left: number;
  width: number;
  maxHeight: number;
  /** The arrow's center, from the callout's left edge. */
  arrowX: number;
  top?: number;
  bottom?: number;
}

const MAX_WIDTH = 330;
const SIDE_MARGIN = 16;
/** Clears the ring around the selected marker. */
const ANCHOR_GAP = 32;
/** Keeps the arrow off the rounded corners. */
const ARROW_MARGIN = 28;

/** Places the callout above or below `anchor`, wherever there is more room. Null when out of view. */
export function getCalloutLayout(anchor: Point, frame: MapFrame): CalloutLayout | null {
  if (anchor.x < 0 || anchor.x > frame.width || anchor.y < 0 || anchor.y > frame.height) {
    return null;
  }
  const width = Math.min(MAX_WIDTH, frame.width - 2 * SIDE_MARGIN);
  const maxLeft = frame.width - SIDE_MARGIN - width;
  const left = Math.min(maxLeft, Math.max(SIDE_MARGIN, anchor.x - width / 2));
  const arrowX = Math.min(width - ARROW_MARGIN, Math.max(ARROW_MARGIN, anchor.x - left));

  const top = Math.max(frame.topClearance, anchor.y + ANCHOR_GAP);
  const bottom = Math.max(frame.bottomClearance, frame.height - anchor.y + ANCHOR_GAP);
  const heightAbove = frame.height - bottom - frame.topClearance;
  const heightBelow = frame.height - top - frame.bottomClearance;
  return heightAbove >= heightBelow
    ? { left, width, arrowX, bottom, maxHeight: heightAbove }
    : { left, width, arrowX, top, maxHeight: heightBelow };
}
