import { getStation } from '@test/fakes/stations';
import fc from 'fast-check';

import {
  applyCatalogDiff,
  computeCatalogDiff,
  EMPTY_CATALOG_DIFF,
  isPlausibleList,
} from './catalogDiff';
import { toStationRecord } from './stationRecord';

const deceptionPass = getStation('PUG1701');
const etienneBay = getStation('TWC2321');
const fridayHarbor = getStation('9449880');
const honolulu = getStation('1612340');
const woodsHole = getStation('COD0910');
const bundle = [deceptionPass, etienneBay, fridayHarbor, honolulu, woodsHole];

const newRecord = {
  id: '1619999',
  name: 'Ewa Beach',
  type: 'tide',
  lat: 21.31,
  lon: -158.01,
  isReference: true,
  bins: [],
};

function listRecords(stations = bundle) {
  return stations.map(toStationRecord);
}

function listWithChange(station, change) {
  return listRecords(bundle.map((row) => (row === station ? { ...row, ...change } : row)));
}

function computeDiff(records, previousDiff = EMPTY_CATALOG_DIFF) {
  return computeCatalogDiff(bundle, records, previousDiff);
}

function refreshStation(station, change) {
  const stations = applyCatalogDiff(bundle, computeDiff(listWithChange(station, change)));
  return stations.find(({ id }) => id === station.id);
}

describe('computeCatalogDiff', () => {
  it('is empty for the lists that built the bundle', () => {
    expect(computeDiff(listRecords())).toEqual({ added: [], changed: [], dropped: [] });
  });

  it('gives a new station the sector, zone and state of the nearest bundled station', () => {
    expect(computeDiff([...listRecords(), newRecord]).added).toMatchObject([
      { state: 'HI', timeZone: 'Pacific/Honolulu', uscgSector: 'Honolulu', datums: ['MLLW'] },
    ]);
  });

  it('gives a new station no waterbody', () => {
    expect(computeDiff([...listRecords(), newRecord]).added[0].waterbodyName).toBeNull();
  });

  it('skips a new station whose longitude has the wrong sign', () => {
    expect(computeDiff([...listRecords(), { ...newRecord, lon: 158.01 }]).added).toEqual([]);
  });

  it('keeps the whole row of a dropped station', () => {
    const records = listRecords().filter(({ id }) => id !== honolulu.id);
    expect(computeDiff(records).dropped).toEqual([honolulu]);
  });

  it('keeps a station that NOAA adds and later drops', () => {
    const firstDiff = computeDiff([...listRecords(), newRecord]);
    const secondDiff = computeDiff(listRecords(), firstDiff);
    expect(computeDiff(listRecords(), secondDiff).dropped).toEqual(firstDiff.added);
  });

  it('lists a dropped station again when NOAA restores it', () => {
    expect(computeDiff(listRecords(), computeDiff(listRecords().slice(1))).dropped).toEqual([]);
  });
});

describe('a refreshed station', () => {
  it('takes a new name and keeps its derived fields', () => {
    expect(refreshStation(fridayHarbor, { name: 'Friday Harbor Labs' })).toEqual({
      ...fridayHarbor,
      name: 'Friday Harbor Labs',
    });
  });

  it('keeps its corrected position', () => {
    expect(refreshStation(etienneBay, { lon: -172.6167 }).lon).toBe(172.6167);
  });

  it('keeps its completed name', () => {
    expect(refreshStation(woodsHole, { name: 'North end' }).name).toBe('Woods Hole, north end');
  });

  it('takes a nearby position', () => {
    expect(refreshStation(honolulu, { lat: 21.29 }).lat).toBe(21.29);
  });

  it('offers only MLLW after it becomes subordinate', () => {
    expect(refreshStation(honolulu, { isReference: false }).datums).toEqual(['MLLW']);
  });

  it('defaults to the next bin after its default bin is removed', () => {
    expect(refreshStation(deceptionPass, { bins: deceptionPass.bins.slice(1) }).defaultBin).toBe(
      24,
    );
  });
});

describe('applyCatalogDiff', () => {
  it('sorts new and renamed stations by name', () => {
    const diff = computeDiff([...listWithChange(honolulu, { name: 'Aloha Tower' }), newRecord]);
    expect(applyCatalogDiff(bundle, diff).map(({ name }) => name)).toEqual([
      'Aloha Tower',
      'Deception Pass (Narrows)',
      'Etienne Bay',
      'Ewa Beach',
      fridayHarbor.name,
      'Woods Hole, north end',
    ]);
  });

  it('lists exactly the stations that NOAA lists', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray([...listRecords(), newRecord]), (records) => {
        const stations = applyCatalogDiff(bundle, computeDiff(records));
        expect(stations.map(({ id }) => id).sort()).toEqual(records.map(({ id }) => id).sort());
      }),
    );
  });

  describe('with a newer bundle', () => {
    it('prefers the bundled row of an added station', () => {
      const diff = computeDiff([...listRecords(), newRecord]);
      const bundledRow = { ...diff.added[0], waterbodyName: 'Mamala Bay' };
      expect(applyCatalogDiff([bundledRow], diff)).toEqual([bundledRow]);
    });

    it('ignores a change to a row that the bundle has since changed', () => {
      const diff = computeDiff(listWithChange(honolulu, { name: 'Pier 4' }));
      const bundledRow = { ...honolulu, name: 'Pier 5' };
      expect(applyCatalogDiff([bundledRow], diff)).toEqual([bundledRow]);
    });

    it('applies a change over improved derived fields', () => {
      const diff = computeDiff(listWithChange(honolulu, { name: 'Pier 4' }));
      expect(applyCatalogDiff([{ ...honolulu, waterbodyName: 'Mamala Bay' }], diff)).toMatchObject([
        { name: 'Pier 4', waterbodyName: 'Mamala Bay' },
      ]);
    });
  });
});

describe('isPlausibleList', () => {
  it('accepts the bundled stations', () => {
    expect(isPlausibleList(bundle, listRecords())).toBe(true);
  });

  it('rejects a list with no current stations', () => {
    const records = listRecords().filter(({ type }) => type === 'tide');
    expect(isPlausibleList(bundle, records)).toBe(false);
  });

  it('rejects a full-length list of unknown ids', () => {
    const records = listRecords().map((record) => ({ ...record, id: `X${record.id}` }));
    expect(isPlausibleList(bundle, records)).toBe(false);
  });
});
