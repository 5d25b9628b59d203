import type { Coordinates } from '@/domain/geo';
import { WATERBODY_TYPES, type WaterbodyType } from '@/domain/station';

/** Terms that end a name: "Casco Bay". */
const SUFFIX_TERMS: Record<WaterbodyType, string[]> = {
  bay: ['Bay', 'Cove', 'Bight', 'Arm', 'Fiord', 'Loch'],
  river: ['River', 'Creek', 'Bayou', 'Slough', 'Branch', 'Fork', 'Kill'],
  sound: ['Sound'],
  'ocean coast': ['Ocean', 'Sea'],
  harbor: ['Harbor', 'Roads'],
  strait: [
    'Strait',
    'Channel',
    'Pass',
    'Passage',
    'Narrows',
    'Inlet',
    'Canal',
    'Cut',
    'Cutoff',
    'Thorofare',
    'Reach',
    'Gut',
  ],
  'lake/other': ['Lake', 'Pond', 'Lagoon', 'Waterway'],
};

/** Terms that begin a name: "Lake Borgne". */
const PREFIX_TERMS: Partial<Record<WaterbodyType, string[]>> = {
  bay: ['Bay of', 'Bahia de', 'Ensenada'],
  river: ['Bayou'],
  'ocean coast': ['Gulf of'],
  strait: ['Strait of'],
  'lake/other': ['Lake', 'Laguna'],
};

/** Waterbodies whose name has no term, or a misleading one. */
const NAMED_WATERBODIES: Partial<Record<WaterbodyType, string[]>> = {
  bay: [
    'Affleck Canal',
    'Bay Gardene',
    "Bay Pomme d'Or",
    'Bradfield Canal',
    'Duncan Canal',
    'Gulf of Esquibel',
    'Hood Canal',
    'Little Egg Harbor',
    'Lynn Canal',
    'Passage Canal',
    'Port Gardner',
    'Port Ludlow',
    'Port Madison',
    'Port Orchard',
    'Port Susan',
    'Portland Canal',
    'Seymour Canal',
  ],
  'ocean coast': ['San Pedro Channel', 'Santa Barbara Channel'],
  river: ['Pass a Loutre'],
  harbor: ['Port Canaveral', 'Port Everglades'],
  strait: [
    'Admiralty Inlet',
    'Arthur Kill',
    'Chesapeake and Delaware Canal',
    'Dixon Entrance',
    'Friar Roads',
    'Golden Gate',
    'Hell Gate',
    'Kill Van Kull',
    'Pass Abel',
    'Quicks Hole',
    'Robinsons Hole',
    'The Narrows',
    'The Race',
    'The Rigolets',
    'Woods Hole',
  ],
};

function findType(
  table: Partial<Record<WaterbodyType, string[]>>,
  isMatch: (entry: string) => boolean,
): WaterbodyType | undefined {
  return WATERBODY_TYPES.find((type) => table[type]?.some(isMatch));
}

export function isNamedWaterbody(name: string): boolean {
  return Object.values(NAMED_WATERBODIES).some((names) => names.includes(name));
}

/** On the glaciated coasts an inlet is a fjord and a port is a bay. */
export function isFjordCoast({ lat, lon }: Coordinates): boolean {
  return lat > 47 && Math.abs(lon) > 122;
}

/** Undefined when `name` is not the name of a waterbody. */
export function getWaterbodyType(name: string, position: Coordinates): WaterbodyType | undefined {
  const namedType = findType(NAMED_WATERBODIES, (entry) => entry === name);
  if (namedType) return namedType;
  if (isFjordCoast(position) && name.endsWith(' Inlet')) return 'bay';
  const isAlaskanPort = position.lat > 54 && /^Port [A-Z]/.test(name);
  return (
    findType(SUFFIX_TERMS, (term) => name.endsWith(` ${term}`)) ??
    findType(PREFIX_TERMS, (term) => name.startsWith(`${term} `)) ??
    (isAlaskanPort ? 'bay' : undefined)
  );
}
