const DISTANCE_ONLY = /^[\d.]+ \S+ (\w+ of|\w+ (west )?(of )?(entrance|mouth))(, N\.J\.)?$/;
const PART_ONLY =
  /^((north|south|east|west|channel) )?(end|side|entrance|jetty|middle|narrows|turning basin)$/i;

/**
 * NOAA's printed tables indent some stations under a heading that its lists omit, which leaves
 * names such as "North end". XTide's name has that heading as its second segment.
 */
export function completeName(name: string, xtideName: string | null): string {
  // The last segment is the state.
  const heading = xtideName?.split(', ').slice(0, -1)[1];
  if (!heading || !(DISTANCE_ONLY.test(name) || PART_ONLY.test(name))) return name;
  return `${heading}, ${PART_ONLY.test(name) ? name.toLowerCase() : name}`;
}
