import { layerGroup, type LatLng, type Map as LeafletMap } from 'leaflet';

import type { MapLabel } from '@/domain/map/messages';

import { createElement, createOverlayMarker, toLatLng } from './elements';
import { findLabelOffset, type Box } from './labelLayout';

const MARKER_SIZE_PT = 30;
const LABEL_HEIGHT_PT = 18;
/** The mean advance of the label font, rounded up. */
const CHARACTER_WIDTH_PT = 6.8;
const LABEL_SPACING_PT = 12;

/** Shows `labels`, earlier ones first, where they cover no marker and no other label. */
type LabelLayer = (labels: MapLabel[], markerPositions: LatLng[]) => void;

export function createLabelLayer(map: LeafletMap): LabelLayer {
  const group = layerGroup().addTo(map);

  return (labels, markerPositions) => {
    group.clearLayers();
    const obstacles: Box[] = markerPositions.map((position) => ({
      ...map.project(position),
      width: MARKER_SIZE_PT,
      height: MARKER_SIZE_PT,
    }));

    for (const label of labels) {
      const { x, y } = map.project(toLatLng(label));
      const width = label.name.length * CHARACTER_WIDTH_PT;
      const offset = findLabelOffset({ x, y, width, height: LABEL_HEIGHT_PT }, obstacles);
      if (!offset) continue;
      obstacles.push({
        x: x + offset.x,
        y: y + offset.y,
        width: width + 2 * LABEL_SPACING_PT,
        height: LABEL_HEIGHT_PT + 2 * LABEL_SPACING_PT,
      });
      const element = createElement('label', label.name);
      element.style.transform = `translate(${offset.x}px, ${offset.y}px)`;
      group.addLayer(createOverlayMarker(label, element, 'shadowPane'));
    }
  };
}
