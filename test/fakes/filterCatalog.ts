import { getStation } from './stations';

/** Five stations whose ids are A to E, with known filter fields. */
export const FILTER_CATALOG = [
  ['A', 'tide', 'Boston', 'river', 'Mystic River'],
  ['B', 'current', 'Boston', 'river', 'Charles River'],
  ['C', 'tide', 'Boston', 'harbor', 'Boston Harbor'],
  ['D', 'tide', 'New York', 'river', 'East River'],
  ['E', 'current', 'Miami', null, null],
].map(([id, type, uscgSector, waterbodyType, waterbodyName]) => ({
  ...getStation('9449880'),
  id,
  type,
  uscgSector,
  waterbodyType,
  waterbodyName,
}));
