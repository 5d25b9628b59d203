import './zodConfig';
import 'leaflet/dist/leaflet.css';
import './style.css';

import type { AppMessage, MapColors, MapLabel, MapStation } from '@/domain/map/messages';
import type { StationType } from '@/domain/station';

import { BasemapLayer } from './basemapLayer';
import { addBorderLayer } from './borderLayer';
import { addMessageListener, createTileClient, sendMessage } from './bridge';
import { createHighlightLayer } from './highlightLayer';
import { createLabelLayer } from './labelLayer';
import { createLeafletMap, setCamera } from './leafletMap';
import { createStationLayer } from './stationLayer';
import { getPaddedBounds } from './viewport';

const map = createLeafletMap();
const tileClient = createTileClient();
const stationLayer = createStationLayer(map);
const highlightLayer = createHighlightLayer(map);
const showLabels = createLabelLayer(map);
addBorderLayer(map);

let basemapLayer: BasemapLayer | undefined;
let stations: MapStation[] = [];
let visibleTypes: StationType[] = [];
let labels: MapLabel[] = [];
let searchResultName: string | undefined;

/** The page has no colors of its own and stays transparent until it receives the theme's. */
function applyColors(colors: MapColors): void {
  for (const [name, color] of Object.entries(colors)) {
    document.body.style.setProperty(`--${name}`, color);
  }
  document.body.classList.add('themed');
  basemapLayer?.remove();
  basemapLayer = new BasemapLayer(tileClient, colors).addTo(map);
}

function updateLabels(): void {
  showLabels(
    labels.filter(({ name }) => name !== searchResultName),
    [...stationLayer.listPositions(), ...highlightLayer.listPositions()],
  );
}

function updateStations(): void {
  stationLayer.setStations(stations.filter(({ type }) => visibleTypes.includes(type)));
  updateLabels();
}

function handleMessage(message: AppMessage): void {
  switch (message.type) {
    case 'colors':
      return applyColors(message.colors);
    case 'camera':
      return setCamera(map, message.camera);
    case 'stations':
      stations = message.stations;
      return updateStations();
    case 'visibleTypes':
      visibleTypes = message.stationTypes;
      return updateStations();
    case 'labels':
      labels = message.labels;
      return updateLabels();
    case 'selection':
      return highlightLayer.setSelection(message.stations);
    case 'searchResult':
      searchResultName = message.label?.name;
      highlightLayer.setSearchResult(message.label);
      return updateLabels();
    case 'userPosition':
      highlightLayer.setUserPosition(message.position);
      return updateLabels();
    case 'tile':
      return tileClient.resolveRequest(message.requestId, message.tile);
  }
}

map.on('moveend', () => {
  stationLayer.updateMarkers();
  const { lat, lng } = map.getCenter();
  const camera = { center: { lat, lon: lng }, zoom: map.getZoom() };
  sendMessage({ type: 'viewportChange', camera, bounds: getPaddedBounds(map) });
});
map.on('click', () => sendMessage({ type: 'press', stationIds: [] }));
document.addEventListener('pointerdown', () => sendMessage({ type: 'touchStart' }));

addMessageListener(handleMessage);
sendMessage({ type: 'ready' });
