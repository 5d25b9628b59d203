import type { Position } from 'geojson';
import { latLng, polyline, type Map as LeafletMap } from 'leaflet';

/** State and national borders. scripts/mapPage defines the value. */
declare const BORDER_LINES: Position[][];

/** The lines are too coarse for a closer view. */
const MAX_BORDER_ZOOM = 7;

export function addBorderLayer(map: LeafletMap): void {
  const lines = BORDER_LINES.map((line) => line.map(([lon = 0, lat = 0]) => latLng(lat, lon)));
  const layer = polyline(lines, { className: 'border', weight: 1, interactive: false });

  function updateVisibility(): void {
    if (map.getZoom() <= MAX_BORDER_ZOOM) layer.addTo(map);
    else layer.remove();
  }
  map.on('zoomend', updateVisibility);
  updateVisibility();
}
