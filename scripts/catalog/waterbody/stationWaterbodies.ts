export const STATION_WATERBODIES = new Map<string, string | null>();
