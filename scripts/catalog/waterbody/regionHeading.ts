import type { Coordinates } from '@/domain/geo';

import { parseWaterbodies } from './parseWaterbodies';
import { isNamedWaterbody } from './waterbodyTypes';

/** Headings that list more than the waterbody they name. */
const BROAD_HEADING = / and |&|etc\.|^(Behm Canal|San Pedro Channel|Winyah Bay)$/;
/** Land areas that boaters search for by name. */
const LAND_HEADING =
  /^[A-Z][a-z][\w.' ]* (Islands?|Keys|Banks|Vineyard|Peninsula|Delta)$|^Cape Cod$/;

interface RegionHeading {
  /** Set when every station under the heading is in one waterbody. */
  waterbodyName: string | null;
  aliases: string[];
}

/** "Core, Back, and Bogue Sounds" becomes "Core Sound, Back Sound, Bogue Sound". */
function splitSeries(heading: string): string {
  if (isNamedWaterbody(heading)) return heading;
  const series = heading.replace(/,? (and|&) /g, ', ');
  return series.endsWith(' Sounds') ? series.replace(/,| Sounds$/g, ' Sound,') : series;
}

/** Reads a heading of NOAA's tide tables. */
export function parseRegionHeading(heading: string | null, position: Coordinates): RegionHeading {
  const text = (heading ?? '').replace(/-cont\.$/, '').replace('Hawaiin', 'Hawaiian');
  const names = parseWaterbodies(splitSeries(text), position).map((mention) => mention.name);
  return {
    waterbodyName: BROAD_HEADING.test(text) ? null : (names[0] ?? null),
    aliases: LAND_HEADING.test(text) ? [text] : names,
  };
}
