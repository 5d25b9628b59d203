import { getStation } from '@test/fakes/stations';

import { listFavoriteVariants } from './favorites';

it('omits a favorite whose station has left the catalog', () => {
  const station = getStation('9449880');
  const favorites = [{ stationId: 'removed' }, { stationId: station.id, datum: 'MSL' }];
  const findStation = (id) => (id === station.id ? station : undefined);
  expect(listFavoriteVariants(favorites, findStation)).toEqual([{ station, variant: 'MSL' }]);
});
