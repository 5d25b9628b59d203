import stations from '../../assets/data/stations.json';

/** A row of the bundled catalog. */
export function getStation(id) {
  const station = stations.find((candidate) => candidate.id === id);
  if (!station) throw new Error(`Station id "${id}" is not in the bundled catalog.`);
  return station;
}
