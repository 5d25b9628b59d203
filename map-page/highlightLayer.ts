import { mean } from 'd3-array';
import type { LatLng, Map as LeafletMap, Marker } from 'leaflet';

import type { Coordinates } from '@/domain/geo';
import { toMapLongitude } from '@/domain/map/extent';
import type { MapLabel, MapStation } from '@/domain/map/messages';

import { sendMessage } from './bridge';
import { createElement, createOverlayMarker } from './elements';
import { createStationSymbol } from './stationSymbol';

/** The selected stations, the search result and the user's position. */
interface HighlightLayer {
  setSelection(stations: MapStation[]): void;
  setSearchResult(label: MapLabel | null): void;
  setUserPosition(position: Coordinates | null): void;
  listPositions(): LatLng[];
}

function createSelectionMarker(stations: MapStation[]): Marker {
  const element = createElement('selection');
  element.append(createStationSymbol(stations));
  const position = {
    lat: mean(stations, ({ lat }) => lat) ?? 0,
    lon: mean(stations, ({ lon }) => toMapLongitude(lon)) ?? 0,
  };
  return createOverlayMarker(position, element, 'popupPane');
}

function createSearchMarker(label: MapLabel): Marker {
  return createOverlayMarker(label, createElement('search-result', label.name), 'tooltipPane');
}

function createUserMarker(position: Coordinates): Marker {
  const element = createElement('user');
  element.setAttribute('role', 'img');
  element.setAttribute('aria-label', 'Your location');
  return createOverlayMarker(position, element, 'tooltipPane');
}

export function createHighlightLayer(map: LeafletMap): HighlightLayer {
  let selectionMarker: Marker | undefined;
  let searchMarker: Marker | undefined;
  let userMarker: Marker | undefined;

  function sendAnchor(position: LatLng | undefined): void {
    const anchor = position ? map.latLngToContainerPoint(position) : null;
    sendMessage({ type: 'anchorChange', anchor });
  }
  map.on('movestart', () => sendAnchor(undefined));
  map.on('moveend', () => sendAnchor(selectionMarker?.getLatLng()));

  return {
    setSelection(stations) {
      selectionMarker?.remove();
      selectionMarker =
        stations.length > 0 ? createSelectionMarker(stations).addTo(map) : undefined;
      sendAnchor(selectionMarker?.getLatLng());
    },
    setSearchResult(label) {
      searchMarker?.remove();
      searchMarker = label ? createSearchMarker(label).addTo(map) : undefined;
    },
    setUserPosition(position) {
      userMarker?.remove();
      userMarker = position ? createUserMarker(position).addTo(map) : undefined;
    },
    listPositions: () =>
      [selectionMarker, searchMarker, userMarker].flatMap((marker) => marker?.getLatLng() ?? []),
  };
}
