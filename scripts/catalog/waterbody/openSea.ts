import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { extent, greatest, range } from 'd3-array';

import type { Coordinates } from '@/domain/geo';

import type { MultiPolygon } from '../sources';

const OPEN_RADIUS_NMI = 20;
const MIN_OPEN_ARC_DEG = 70;
/** Positions on piers and beaches can fall just inside the simplified shoreline. */
const POSITION_TOLERANCE_NMI = 0.1;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Rough outlines as "lon lat" pairs. The first that contains a point names it; "" names none. */
const SEA_OUTLINES: [name: string, outline: string][] = [
  ['Gulf of Maine', '-71.2 42.05, -69 42.05, -66 43.5, -67 44.8, -71.2 44.8'],
  ['Gulf of Mexico', '-98.5 25, -83 24.55, -81.7 24.55, -81.1 25.2, -82 28, -83 31, -98.5 31'],
  ['', '-81.7 24.55, -81.1 24.7, -80.4 25.1, -81.1 25.2'],
  ['Caribbean Sea', '-68 16, -64 16, -64 18.35, -65.3 18.35, -66 18.2, -68 18.2'],
  ['Atlantic Ocean', '-84 17, -60 17, -60 45, -84 45'],
  ['Beaufort Sea', '-156.5 69, -140 69, -140 73, -156.5 73'],
  ['Chukchi Sea', '-172 65.7, -156.5 65.7, -156.5 73, -172 73'],
  [
    'Bering Sea',
    '-180 51.8, -176 51.85, -172 52.3, -169 52.85, -164 54.7, -161 55.7, -156 58, -156 65.7, -180 65.7',
  ],
  ['Bering Sea', '170 53.2, 173 52.9, 177.5 52, 180 51.8, 180 60, 170 60'],
  ['Gulf of Alaska', '-156 56.5, -136.5 56.5, -136.5 61, -156 61'],
  ['Pacific Ocean', '-180 -20, -115 -20, -115 58, -180 58'],
  ['Pacific Ocean', '140 0, 180 0, 180 54, 140 54'],
];

function findSeaName({ lat, lon }: Coordinates): string | null {
  const sea = SEA_OUTLINES.find(([, outline]) => {
    const ring = outline.split(', ').map((pair) => pair.split(' ').map(Number));
    const coordinates = [[...ring, ...ring.slice(0, 1)]];
    return booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates });
  });
  return sea?.[0] || null;
}

function getLonScale({ lat }: Coordinates): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

function movePosition(origin: Coordinates, bearingDeg: number, distanceNmi: number): Coordinates {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const lon = origin.lon + (distanceNmi * Math.sin(bearing)) / 60 / getLonScale(origin);
  return {
    lat: origin.lat + (distanceNmi * Math.cos(bearing)) / 60,
    lon: ((lon + 540) % 360) - 180,
  };
}

type Ring = [lon: number, lat: number][];

/** For each whole degree of bearing, whether land lies within OPEN_RADIUS_NMI of `origin`. */
function findBlockedBearings(rings: Ring[], origin: Coordinates): boolean[] {
  const isBlocked = new Array<boolean>(360).fill(false);
  const lonScale = getLonScale(origin);
  for (const ring of rings) {
    let previous: { bearingDeg: number; isNear: boolean } | null = null;
    for (const [lon, lat] of ring) {
      const eastNmi = (lon - origin.lon) * lonScale * 60;
      const northNmi = (lat - origin.lat) * 60;
      const bearingDeg = Math.round(Math.atan2(eastNmi, northNmi) / RADIANS_PER_DEGREE);
      const isNear = Math.hypot(eastNmi, northNmi) <= OPEN_RADIUS_NMI;
      if (previous && (isNear || previous.isNear)) {
        const sweepDeg = ((bearingDeg - previous.bearingDeg + 540) % 360) - 180;
        const startDeg = sweepDeg < 0 ? bearingDeg : previous.bearingDeg;
        for (let step = 0; step <= Math.abs(sweepDeg); step++) {
          isBlocked[(startDeg + step + 360) % 360] = true;
        }
      }
      previous = { bearingDeg, isNear };
    }
  }
  return isBlocked;
}

function findWidestArc(isBlocked: boolean[]): { centerDeg: number; widthDeg: number } {
  let widest = { centerDeg: 0, widthDeg: 0 };
  let widthDeg = 0;
  // Two turns, because an arc can span north.
  for (const bearingDeg of range(720)) {
    widthDeg = isBlocked[bearingDeg % 360] ? 0 : widthDeg + 1;
    if (widthDeg > widest.widthDeg) widest = { centerDeg: bearingDeg - widthDeg / 2, widthDeg };
  }
  return widest;
}

/** Returns a function that names the sea that a position faces, or null in sheltered water. */
export function createOpenSeaFinder(land: MultiPolygon[]) {
  const polygons = land
    .flatMap((tile) => tile.coordinates)
    .map(([ring = []]) => {
      const [west = 0, east = 0] = extent(ring, ([lon]) => lon);
      const [south = 0, north = 0] = extent(ring, ([, lat]) => lat);
      return { ring, west, east, south, north };
    });

  return function findOpenSea(position: Coordinates): string | null {
    const latRadius = OPEN_RADIUS_NMI / 60;
    const lonRadius = latRadius / getLonScale(position);
    const rings = polygons
      .filter(
        ({ west, east }) => west - lonRadius < position.lon && position.lon < east + lonRadius,
      )
      .filter(
        ({ south, north }) => south - latRadius < position.lat && position.lat < north + latRadius,
      )
      .map(({ ring }) => ring);

    const viewpoints = range(0, 360, 90)
      .map((bearingDeg) => movePosition(position, bearingDeg, POSITION_TOLERANCE_NMI))
      .filter(({ lat, lon }) =>
        rings.every(
          (ring) => !booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates: [ring] }),
        ),
      );
    const arcs = viewpoints.map((viewpoint) =>
      findWidestArc(findBlockedBearings(rings, viewpoint)),
    );
    const arc = greatest(arcs, ({ widthDeg }) => widthDeg);
    if (!arc || arc.widthDeg < MIN_OPEN_ARC_DEG) return null;
    return findSeaName(movePosition(position, arc.centerDeg, OPEN_RADIUS_NMI / 2));
  };
}
