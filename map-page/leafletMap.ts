import { map as createMap, type Map as LeafletMap } from 'leaflet';

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, UNITED_STATES_CAMERA } from '@/domain/map/extent';
import type { MapCamera } from '@/domain/map/messages';

import { toLatLng } from './elements';

const isAnimated = !window.matchMedia('(prefers-reduced-motion: reduce)').matches;

export function createLeafletMap(): LeafletMap {
  const map = createMap('map', {
    center: toLatLng(UNITED_STATES_CAMERA.center),
    zoom: UNITED_STATES_CAMERA.zoom,
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
    // The span of toMapLongitude, without the poles.
    maxBounds: [
      [-80, -360],
      [84, 0],
    ],
    maxBoundsViscosity: 1,
    bounceAtZoomLimits: false,
    zoomAnimation: isAnimated,
    fadeAnimation: isAnimated,
    inertia: isAnimated,
    // The app draws the controls and the attribution.
    zoomControl: false,
    attributionControl: false,
    boxZoom: false,
    trackResize: false,
  });
  // The page can load before its host has a size, and no window resize event has to follow.
  new ResizeObserver(() => map.invalidateSize()).observe(map.getContainer());
  return map;
}

/** Not animated: Leaflet would ignore a second camera that arrives during the animation. */
export function setCamera(map: LeafletMap, { center, zoom }: MapCamera): void {
  map.setView(toLatLng(center), zoom, { animate: false });
}
