export const STATION_TYPES = ['tide', 'current'] as const;
export type StationType = (typeof STATION_TYPES)[number];

export const STATION_TYPE_LABELS: Record<StationType, string> = {
  tide: 'Tide',
  current: 'Current',
};

export const WATERBODY_TYPES = [
  'bay',
  'river',
  'sound',
  'ocean coast',
  'harbor',
  'strait',
  'lake/other',
] as const;
export type WaterbodyType = (typeof WATERBODY_TYPES)[number];

/** One measurement depth of a current station. NOAA assigns the prediction class per bin. */
export interface Bin {
  num: number;
  depthFt: number | null;
  predictionClass: 'harmonic' | 'subordinate' | 'weakAndVariable';
}

export interface Station {
  /** NOAA's id, which is case-sensitive in requests. */
  id: string;
  name: string;
  type: StationType;
  lat: number;
  lon: number;
  /** Postal code of the state or territory; null outside the U.S. */
  state: string | null;
  /** Canonical IANA name. */
  timeZone: string;
  uscgSector: string;
  waterbodyType: WaterbodyType | null;
  waterbodyName: string | null;
  /** Other waterbody names that the sources give for the station. Used by search only. */
  waterbodyAliases: string[];
  /** True when NOAA predicts the default datum or bin from the station's own harmonics. */
  isReference: boolean;
  /** Default datum first. Empty at current stations. */
  datums: string[];
  /** Shallowest bin first. Empty at tide stations. */
  bins: Bin[];
  defaultBin: number | null;
}

/** One series of predictions. `variant` is a datum ("MLLW") or a bin number ("33"). */
export interface StationVariant {
  station: Station;
  variant: string;
}

export function listVariants(station: Station): string[] {
  return station.type === 'tide' ? station.datums : station.bins.map((bin) => String(bin.num));
}

export function getDefaultVariant(station: Station): string {
  return station.type === 'tide' ? (station.datums[0] ?? 'STND') : String(station.defaultBin);
}

export function findBin({ station, variant }: StationVariant): Bin | undefined {
  return station.bins.find((bin) => String(bin.num) === variant);
}

/** NOAA publishes no predictions for a weak and variable bin, so it is never requested. */
export function isWeakAndVariable(stationVariant: StationVariant): boolean {
  return findBin(stationVariant)?.predictionClass === 'weakAndVariable';
}

/** NOAA serves a curve for reference tide stations and harmonic bins, and events for the rest. */
export function hasPublishedCurve(stationVariant: StationVariant): boolean {
  return stationVariant.station.type === 'tide'
    ? stationVariant.station.isReference
    : findBin(stationVariant)?.predictionClass === 'harmonic';
}
