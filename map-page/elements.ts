import { divIcon, latLng, marker, type LatLng, type Marker, type MarkerOptions } from 'leaflet';

import type { Coordinates } from '@/domain/geo';
import { toMapLongitude } from '@/domain/map/extent';

const TOUCH_TARGET_SIZE_PT = 44;

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return latLng(lat, toMapLongitude(lon));
}

/** `text` is never parsed as HTML. */
export function createElement(className: string, text = ''): HTMLElement {
  const element = document.createElement('div');
  element.className = className;
  element.textContent = text;
  return element;
}

/** A marker that centers `element` on `position`. */
export function createMarker(
  position: Coordinates,
  element: HTMLElement,
  options: MarkerOptions,
): Marker {
  const icon = divIcon({
    html: element,
    className: 'marker',
    iconSize: [TOUCH_TARGET_SIZE_PT, TOUCH_TARGET_SIZE_PT],
  });
  return marker(toLatLng(position), { ...options, icon });
}

/** A marker that takes no input and no focus. */
export function createOverlayMarker(position: Coordinates, element: HTMLElement, pane: string) {
  return createMarker(position, element, { interactive: false, keyboard: false, pane });
}
