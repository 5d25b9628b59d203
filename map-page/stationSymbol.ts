import type { MapStation } from '@/domain/map/messages';

import { createElement } from './elements';

function countTideStations(stations: MapStation[]): number {
  return stations.filter(({ type }) => type === 'tide').length;
}

/** A circle or diamond for one station. For several, their count in a ring divided by type. */
export function createStationSymbol(stations: MapStation[]): HTMLElement {
  const [station] = stations;
  if (station && stations.length === 1) return createElement(`station ${station.type}`);

  const count = stations.length;
  const text = count < 1000 ? String(count) : `${(count / 1000).toFixed(1)}k`;
  const element = createElement(count < 100 ? 'cluster' : 'cluster large', text);
  element.style.setProperty('--tide-share', `${(countTideStations(stations) / count) * 100}%`);
  return element;
}

/** The accessible name of the symbol. */
export function describeStations(stations: MapStation[]): string {
  const [station] = stations;
  if (station && stations.length === 1) return `${station.name}, ${station.type} station`;

  const tideCount = countTideStations(stations);
  return `${stations.length} stations: ${tideCount} tide, ${stations.length - tideCount} current`;
}
