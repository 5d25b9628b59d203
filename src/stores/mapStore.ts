import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@/domain/geo';
import { createAreaCamera, createStationCamera, createWaterbodyCamera } from '@/domain/map/camera';
import { UNITED_STATES_CAMERA } from '@/domain/map/extent';
import type { MapCamera, MapLabel } from '@/domain/map/messages';
import type { GeoSearchResult } from '@/domain/search/geoSearch';
import { STATION_TYPES, type Station, type StationType } from '@/domain/station';

import type { CatalogStore } from './catalogStore';
import type { DeviceLocation, LocationStore } from './locationStore';

interface MapState {
  /** The last view that the app requested. Each request is a new object; gestures change nothing. */
  camera: MapCamera;
  /** True at first and after `locateUser`, until the user touches the map or asks for a view. */
  isFollowingUser: boolean;
  visibleTypes: StationType[];
  /** Several stations when they share a position. */
  selectedStations: Station[];
  searchResult: MapLabel | null;
  /** Stops following the user and removes the search result, which can cover a station. */
  startGesture: () => void;
  toggleType: (type: StationType) => void;
  selectStations: (stationIds: string[]) => void;
  showStation: (station: Station) => void;
  showSearchResult: (result: GeoSearchResult) => void;
  /** Moves the map to `position` while `isFollowingUser`. */
  followPosition: (position: Coordinates) => void;
  /** Asks for the permission if necessary and moves the map to the user. */
  locateUser: () => Promise<DeviceLocation['status']>;
}

export type MapStore = StoreApi<MapState>;

interface MapContext {
  catalog: CatalogStore;
  location: LocationStore;
}

/** A periodic refresh can supersede a request, which then resolves before there is a result. */
function waitForLocation(store: LocationStore): Promise<DeviceLocation> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(resolveIfSettled);
    function resolveIfSettled(): void {
      const { location } = store.getState();
      if (location.status === 'locating') return;
      unsubscribe();
      resolve(location);
    }
    resolveIfSettled();
  });
}

export function createMapStore({ catalog, location }: MapContext): MapStore {
  return createStore<MapState>((set, get) => {
    const createCamera = (center: Coordinates) =>
      createAreaCamera(center, catalog.getState().stations);

    return {
      camera: UNITED_STATES_CAMERA,
      isFollowingUser: true,
      visibleTypes: [...STATION_TYPES],
      selectedStations: [],
      searchResult: null,

      startGesture: () => set({ isFollowingUser: false, searchResult: null }),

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
        const selectedStations = stationIds
          .flatMap((id) => findStation(id) ?? [])
          .sort((first, second) => first.name.localeCompare(second.name));
        set({ selectedStations, searchResult: null, isFollowingUser: false });
      },

      showStation(station) {
        if (!get().visibleTypes.includes(station.type)) get().toggleType(station.type);
        set({
          camera: createStationCamera(station),
          isFollowingUser: false,
          selectedStations: [station],
          searchResult: null,
        });
      },

      showSearchResult({ kind, name, lat, lon, station }) {
        if (station) return get().showStation(station);
        set({
          camera:
            kind === 'waterbody' ? createWaterbodyCamera({ lat, lon }) : createCamera({ lat, lon }),
          isFollowingUser: false,
          selectedStations: [],
          searchResult: { name, lat, lon },
        });
      },

      followPosition(position) {
        if (get().isFollowingUser) set({ camera: createCamera(position) });
      },

      async locateUser() {
        set({ isFollowingUser: true, selectedStations: [], searchResult: null });
        await location.getState().requestLocation();
        const result = await waitForLocation(location);
        if (result.status === 'found') get().followPosition(result.position);
        return result.status;
      },
    };
  });
}
