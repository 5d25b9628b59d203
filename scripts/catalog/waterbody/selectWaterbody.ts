import type { Coordinates } from '@/domain/geo';
import type { Station } from '@/domain/station';

import { parseWaterbodies } from './parseWaterbodies';
import { parseRegionHeading } from './regionHeading';
import { STATION_WATERBODIES } from './stationWaterbodies';
import { getWaterbodyType, isFjordCoast } from './waterbodyTypes';

interface WaterbodyEvidence extends Coordinates {
  id: string;
  name: string;
  xtideName: string | null;
  regionHeading: string | null;
  /** Nearest first, and the smallest first among those that contain the station. */
  osmWaterbodies: { name: string; distanceM: number }[];
  /** Called only when no name or polygon gives a waterbody, because it is slow. */
  findOpenSea: () => string | null;
}

type WaterbodyFields = Pick<Station, 'waterbodyName' | 'waterbodyType' | 'waterbodyAliases'>;

/** OpenStreetMap polygons whose simplified outlines cover neighboring waterbodies. */
const COARSE_OSM_WATERBODIES = new Set([
  'Carquinez Strait',
  'Chesapeake Bay',
  'Delaware Bay',
  'Grizzly Bay',
  'Hampton Roads',
  'Long Island Sound',
  'Lower New York Bay',
  'San Francisco Bay',
]);

const ALTERNATIVE_NAMES: Record<string, string[]> = {
  'Gulf of Mexico': ['Gulf of America'],
  'Intracoastal Waterway': ['ICW'],
};

/** A marked route within a bay or river, as opposed to a natural channel between islands. */
function isFairway(name: string, position: Coordinates): boolean {
  return (
    /(Channel|Reach|Waterway)$/.test(name) && !isFjordCoast(position) && name !== 'Eggemoggin Reach'
  );
}

function selectName(evidence: WaterbodyEvidence): string | null {
  const listNames = (text: string | null) =>
    parseWaterbodies(text ?? '', evidence)
      .filter((mention) => !mention.isLandmark)
      .map((mention) => mention.name);

  const containingNames = evidence.osmWaterbodies
    .filter((waterbody) => waterbody.distanceM === 0)
    .flatMap((waterbody) => listNames(waterbody.name));
  const names = [
    ...listNames(evidence.name),
    ...containingNames.filter((name) => !COARSE_OSM_WATERBODIES.has(name)),
    ...listNames(evidence.xtideName),
    ...containingNames,
  ];
  return (
    names.find((name) => !isFairway(name, evidence)) ??
    names[0] ??
    evidence.findOpenSea() ??
    parseRegionHeading(evidence.regionHeading, evidence).waterbodyName
  );
}

function listAliases(evidence: WaterbodyEvidence): string[] {
  const osmNames = evidence.osmWaterbodies
    .filter((waterbody, index) => waterbody.distanceM === 0 || index === 0)
    .map((waterbody) => waterbody.name);
  return [
    ...[evidence.name, evidence.xtideName ?? '', ...osmNames]
      .flatMap((text) => parseWaterbodies(text, evidence))
      .map((mention) => mention.name),
    ...parseRegionHeading(evidence.regionHeading, evidence).aliases,
  ];
}

/** The most specific waterbody that a source places the station in. */
export function selectWaterbody(evidence: WaterbodyEvidence): WaterbodyFields {
  const correctedName = STATION_WATERBODIES.get(evidence.id);
  const waterbodyName = correctedName === undefined ? selectName(evidence) : correctedName;
  const aliases = [...listAliases(evidence), ...(ALTERNATIVE_NAMES[waterbodyName ?? ''] ?? [])];
  return {
    waterbodyName,
    waterbodyType: (waterbodyName && getWaterbodyType(waterbodyName, evidence)) || null,
    waterbodyAliases: [...new Set(aliases)].filter((alias) => alias !== waterbodyName),
  };
}
