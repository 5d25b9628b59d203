import { descending, group, max, sort } from 'd3-array';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { findNearest, type Coordinates } from '@/domain/geo';
import { getProminence, type GazetteerEntry } from '@/domain/search/gazetteer';

const COASTAL_RADIUS_NMI = 25;

const rowSchema = z.object({
  name: z.string().min(1),
  state: z.string().length(2),
  latitude: z.coerce.number().min(-90).max(90),
  longitude: z.coerce.number().min(-180).max(180),
  // An empty field coerces to 0.
  population: z.coerce.number().int().nonnegative(),
});

/** Parses the places CSV into entries, most prominent first. */
export function createEntries(csvText: string, stations: readonly Coordinates[]): GazetteerEntry[] {
  const rows = z.array(rowSchema).parse(parse(csvText, { columns: true }));
  // Rows at one position name one town, and only one has its population (New York, New York City).
  const rowsByPosition = group(rows, (row) => `${row.latitude},${row.longitude}`);
  const entries = [...rowsByPosition.values()].flatMap((variants) =>
    variants.map(({ name, state, latitude: lat, longitude: lon }) => ({
      name,
      state,
      lat,
      lon,
      population: max(variants, (variant) => variant.population) ?? 0,
      isCoastal:
        findNearest(stations, { lat, lon }, { limit: 1, radiusNmi: COASTAL_RADIUS_NMI }).length > 0,
    })),
  );
  return sort(entries, (first, second) => descending(getProminence(first), getProminence(second)));
}
