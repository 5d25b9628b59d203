import type { LatLng, Map as LeafletMap, Marker } from 'leaflet';

import type { MapStation } from '@/domain/map/messages';

import { sendMessage } from './bridge';
import { createClusterIndex, type Cluster } from './clusterIndex';
import { createMarker, toLatLng } from './elements';
import { createStationSymbol, describeStations } from './stationSymbol';
import { getPaddedBounds } from './viewport';

/** A press zooms in by at least this much, since one level often divides a cluster only in two. */
const MIN_ZOOM_STEP = 2;

interface StationLayer {
  setStations(stations: MapStation[]): void;
  /** Adds and removes markers to match the view. */
  updateMarkers(): void;
  listPositions(): LatLng[];
}

export function createStationLayer(map: LeafletMap): StationLayer {
  let listClusters = createClusterIndex([]);
  const markersByKey = new Map<string, Marker>();

  function handlePress(cluster: Cluster): void {
    if (cluster.expansionZoom === null) {
      sendMessage({ type: 'press', stationIds: cluster.stations.map(({ id }) => id) });
      return;
    }
    sendMessage({ type: 'press', stationIds: [] });
    map.setView(toLatLng(cluster), Math.max(cluster.expansionZoom, map.getZoom() + MIN_ZOOM_STEP));
  }

  function addMarker(cluster: Cluster): Marker {
    // Leaflet's pan on focus would move a marker at the edge away between touch and click.
    const marker = createMarker(cluster, createStationSymbol(cluster.stations), {
      autoPanOnFocus: false,
    })
      .on('click keypress', () => handlePress(cluster))
      .addTo(map);
    marker.getElement()?.setAttribute('aria-label', describeStations(cluster.stations));
    return marker;
  }

  function showClusters(clusters: Cluster[]): void {
    const keys = new Set(clusters.map(({ key }) => key));
    markersByKey.forEach((marker, key) => {
      if (keys.has(key)) return;
      marker.remove();
      markersByKey.delete(key);
    });
    for (const cluster of clusters) {
      if (!markersByKey.has(cluster.key)) markersByKey.set(cluster.key, addMarker(cluster));
    }
  }

  function updateMarkers(): void {
    showClusters(listClusters(getPaddedBounds(map), map.getZoom()));
  }

  return {
    setStations(stations) {
      // A new index reuses cluster keys for other clusters.
      showClusters([]);
      listClusters = createClusterIndex(stations);
      updateMarkers();
    },
    updateMarkers,
    listPositions: () => [...markersByKey.values()].map((marker) => marker.getLatLng()),
  };
}
