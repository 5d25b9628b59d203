import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@/domain/geo';
import { createAreaCamera, createStationCamera, UNITED_STATES_CAMERA } from '@/domain/map/camera';
import type { MapCamera, MapLabel } from '@/domain/map/messages';
import { STATION_TYPES, type Station, type StationType } from '@/domain/station';
import type { LocationPermission, LocationProvider, PositionResult } from '@/services/location';

import type { CatalogStore } from './catalogStore';

export type LocateOutcome = PositionResult['status'] | Exclude<LocationPermission, 'granted'>;

export interface MapState {
  /** The last view that the app requested. Each request is a new object; gestures change nothing. */
  camera: MapCamera;
  /** True until the user moves the map or asks for a view. */
  isCameraAutomatic: boolean;
  visibleTypes: StationType[];
  /** Several stations when they share a position. */
  selectedStations: Station[];
  searchResult: MapLabel | null;
  userPosition: Coordinates | null;
  isLocating: boolean;
  disableAutomaticCamera: () => void;
  toggleType: (type: StationType) => void;
  selectStations: (stationIds: string[]) => void;
  showStation: (station: Station) => void;
  showSearchResult: (result: MapLabel & { station?: Station }) => void;
  /** Reads the position if the permission is already granted. Shows no prompt. */
  refreshUserPosition: () => Promise<void>;
  /** Asks for the permission if necessary and moves the map to the user. */
  locateUser: () => Promise<LocateOutcome>;
}

export type MapStore = StoreApi<MapState>;

interface MapContext {
  catalog: CatalogStore;
  locationProvider: LocationProvider;
}

export function createMapStore({ catalog, locationProvider }: MapContext): MapStore {
  return createStore<MapState>((set, get) => {
    const createCamera = (center: Coordinates) =>
      createAreaCamera(center, catalog.getState().stations);

    async function readPosition(): Promise<PositionResult> {
      const result = await locationProvider.getPosition();
      if (result.status === 'found') set({ userPosition: result.position });
      return result;
    }

    return {
      camera: UNITED_STATES_CAMERA,
      isCameraAutomatic: true,
      visibleTypes: [...STATION_TYPES],
      selectedStations: [],
      searchResult: null,
      userPosition: null,
      isLocating: false,

      disableAutomaticCamera: () => set({ isCameraAutomatic: false }),

      toggleType(type) {
        const { visibleTypes, selectedStations } = get();
        set({
          visibleTypes: visibleTypes.includes(type)
            ? visibleTypes.filter((visibleType) => visibleType !== type)
            : [...visibleTypes, type],
          selectedStations: selectedStations.filter((station) => station.type !== type),
        });
      },

      selectStations(stationIds) {
        const { findStation } = catalog.getState();
        const selectedStations = stationIds.flatMap((id) => findStation(id) ?? []);
        set({ selectedStations, searchResult: null });
      },

      showStation(station) {
        if (!get().visibleTypes.includes(station.type)) get().toggleType(station.type);
        set({
          camera: createStationCamera(station),
          isCameraAutomatic: false,
          selectedStations: [station],
          searchResult: null,
        });
      },

      showSearchResult({ name, lat, lon, station }) {
        if (station) return get().showStation(station);
        set({
          camera: createCamera({ lat, lon }),
          isCameraAutomatic: false,
          selectedStations: [],
          searchResult: { name, lat, lon },
        });
      },

      async refreshUserPosition() {
        if ((await locationProvider.getPermission()) !== 'granted') {
          return set({ userPosition: null });
        }
        const result = await readPosition();
        if (result.status === 'found' && get().isCameraAutomatic) {
          set({ camera: createCamera(result.position) });
        }
      },

      async locateUser() {
        const permission = await locationProvider.requestPermission();
        if (permission !== 'granted') return permission;
        set({ isLocating: true });
        const result = await readPosition();
        set({ isLocating: false });
        if (result.status === 'found') {
          const camera = createCamera(result.position);
          set({ camera, isCameraAutomatic: false, selectedStations: [], searchResult: null });
        }
        return result.status;
      },
    };
  });
}
