import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/DependencyProvider';
import { useTheme } from '@/contexts/ThemeProvider';
import { selectLabels } from '@/domain/map/labels';
import { toMapStation, type MapColors } from '@/domain/map/messages';
import { useGazetteer } from '@/hooks/useGazetteer';
import type { MapStore } from '@/stores/mapStore';
import type { Palette } from '@/theme/palettes';

import type { MapConnection, MapViewport } from './useMapConnection';
import { useUserPosition } from './useUserPosition';

function toMapColors(colors: Palette): MapColors {
  const { mapLand, mapWater, tide, current, surface, text, textSecondary } = colors;
  return { land: mapLand, water: mapWater, tide, current, surface, text, label: textSecondary };
}

/** Sends each part of the map's state when it changes, and all of it to a newly loaded page. */
export function useMapSync(
  store: MapStore,
  connection: MapConnection | undefined,
  viewport: MapViewport | undefined,
): void {
  const { camera, visibleTypes, selectedStations, searchResult } = useStore(store);
  const userPosition = useUserPosition();
  const stations = useStore(useStores().catalog, (state) => state.stations);
  const { colors } = useTheme();
  const gazetteer = useGazetteer();

  // The later of the reported and the requested camera, which a reloaded page returns to.
  const latestCameraRef = useRef(camera);
  useEffect(() => {
    if (viewport) latestCameraRef.current = viewport.camera;
  }, [viewport]);
  useEffect(() => {
    latestCameraRef.current = camera;
  }, [camera]);

  useEffect(() => {
    connection?.sendMessage({ type: 'camera', camera: latestCameraRef.current });
  }, [connection, camera]);

  useEffect(() => {
    connection?.sendMessage({ type: 'colors', colors: toMapColors(colors) });
  }, [connection, colors]);

  useEffect(() => {
    connection?.sendMessage({ type: 'visibleTypes', stationTypes: visibleTypes });
  }, [connection, visibleTypes]);

  useEffect(() => {
    connection?.sendMessage({ type: 'stations', stations: stations.map(toMapStation) });
  }, [connection, stations]);

  useEffect(() => {
    connection?.sendMessage({ type: 'selection', stations: selectedStations.map(toMapStation) });
  }, [connection, selectedStations]);

  useEffect(() => {
    connection?.sendMessage({ type: 'searchResult', label: searchResult });
  }, [connection, searchResult]);

  useEffect(() => {
    connection?.sendMessage({ type: 'userPosition', position: userPosition });
  }, [connection, userPosition]);

  useEffect(() => {
    if (!gazetteer || !viewport) return;
    const labels = selectLabels(gazetteer, viewport.bounds, viewport.camera.zoom);
    connection?.sendMessage({ type: 'labels', labels });
  }, [connection, gazetteer, viewport]);
}
