import { ascending } from 'd3-array';

import { normalizeText } from '../search/normalizeText';
import type { Station } from '../station';

/** Orders by name, ignoring case, accents and punctuation, and then by id. */
export function compareStations(first: Station, second: Station): number {
  return (
    ascending(normalizeText(first.name), normalizeText(second.name)) ||
    ascending(first.id, second.id)
  );
}
