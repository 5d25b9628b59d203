import type { Map as LeafletMap } from 'leaflet';

import type { MapBounds } from '@/domain/map/messages';

/** Markers and labels this far outside the view, as a fraction of its size, are ready for a pan. */
const MARGIN_RATIO = 0.35;

export function getPaddedBounds(map: LeafletMap): MapBounds {
  const bounds = map.getBounds().pad(MARGIN_RATIO);
  return {
    west: bounds.getWest(),
    south: bounds.getSouth(),
    east: bounds.getEast(),
    north: bounds.getNorth(),
  };
}
