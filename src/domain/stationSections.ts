import { normalizeText } from './search/normalizeText';
import type { Station } from './station';

/** A station, or the letter that heads the stations after it. */
export type StationListItem = Station | string;

export interface StationSection {
  letter: string;
  /** The index of the header in `items`. */
  itemIndex: number;
}

export interface SectionedStations {
  items: StationListItem[];
  sections: StationSection[];
}

function isLetter(character: string): boolean {
  return character >= 'A' && character <= 'Z';
}

/** The letter under which the catalog sorts `name`; "#" for a digit. */
function getSectionLetter(name: string): string {
  // Normalizing every name would take longer than the rest of a filter change.
  if (isLetter(name.charAt(0))) return name.charAt(0);
  const letter = normalizeText(name).charAt(0).toUpperCase();
  return isLetter(letter) ? letter : '#';
}

/** The catalog sorts names such as "0.2 mile off Flat Point" first; an index lists them last. */
function moveNumberedNamesToEnd(stations: readonly Station[]): Station[] {
  const letterStartIndex = stations.findIndex(({ name }) => getSectionLetter(name) !== '#');
  const numberedCount = Math.max(letterStartIndex, 0);
  return stations.slice(numberedCount).concat(stations.slice(0, numberedCount));
}

/** Inserts a header before each initial letter of `stations`, which are in the catalog's order. */
export function createSections(stations: readonly Station[]): SectionedStations {
  const items: StationListItem[] = [];
  const sections: StationSection[] = [];
  let previousLetter = '';
  for (const station of moveNumberedNamesToEnd(stations)) {
    const letter = getSectionLetter(station.name);
    if (letter !== previousLetter) {
      sections.push({ letter, itemIndex: items.length });
      items.push(letter);
      previousLetter = letter;
    }
    items.push(station);
  }
  return { items, sections };
}
