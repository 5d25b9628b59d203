import { getStation } from '@test/fakes/stations';

import { createClusterIndex } from './clusterIndex';

const WORLD = { west: -360, south: -80, east: 0, north: 84 };

function createStation(id, lat, lon) {
  return { id, name: id, type: 'tide', lat, lon };
}

it('marks stations at the same position as a cluster that no zoom divides', () => {
  const listClusters = createClusterIndex([getStation('8724369'), getStation('8724370')]);

  expect(listClusters(WORLD, 13)).toMatchObject([{ stations: { length: 2 }, expansionZoom: null }]);
});

it('divides a cluster at its expansion zoom', () => {
  const listClusters = createClusterIndex([getStation('9449880'), getStation('9447130')]);

  const [cluster] = listClusters(WORLD, 3);

  expect(listClusters(WORLD, cluster.expansionZoom)).toHaveLength(2);
});

it('clusters stations on both sides of the antimeridian', () => {
  const stations = [createStation('east', 51.5, 179.9), createStation('west', 51.5, -179.9)];

  const clusters = createClusterIndex(stations)(WORLD, 4);

  expect(clusters).toMatchObject([{ lon: expect.closeTo(-180) }]);
});

it('lists the stations of a view that spans the antimeridian', () => {
  const stations = [createStation('east', 51.5, 179.9), createStation('west', 51.5, -179.9)];
  const bounds = { west: -180.5, south: 51, east: -179.5, north: 52 };

  expect(createClusterIndex(stations)(bounds, 10)).toHaveLength(2);
});
