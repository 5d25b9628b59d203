import { z } from 'zod';

import { STATION_TYPES, WATERBODY_TYPES } from './station';

const stationFiltersSchema = z.object({
  sectors: z.array(z.string()),
  waterbodyType: z.enum(WATERBODY_TYPES).nullable(),
  waterbodyName: z.string().nullable(),
  stationType: z.enum(STATION_TYPES).nullable(),
});

export type StationFilters = z.infer<typeof stationFiltersSchema>;

export const EMPTY_FILTERS: StationFilters = {
  sectors: [],
  waterbodyType: null,
  waterbodyName: null,
  stationType: null,
};

/** An absent or invalid field takes its default and leaves the other fields intact. */
export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark', 'nightRed']).catch('system'),
  heightUnit: z.enum(['ft', 'm']).catch('ft'),
  speedUnit: z.enum(['kn', 'm/s']).catch('kn'),
  distanceUnit: z.enum(['nmi', 'km']).catch('nmi'),
  clock12h: z.boolean().catch(true),
  useStationTz: z.boolean().catch(true),
  disclaimerAcceptedAt: z.iso.datetime().nullable().catch(null),
  filters: stationFiltersSchema.catch(EMPTY_FILTERS),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
