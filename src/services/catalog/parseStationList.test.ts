import fc from 'fast-check';

import { stationRecordSchema } from '@/domain/catalog/stationRecord';

import { CatalogError } from './catalogSource';
import { parseCurrentStationList, parseTideStationList } from './parseStationList';

const tideRow = { id: '1612340', name: 'HONOLULU', lat: 21.303333, lng: -157.864528, type: 'R' };
const currentRow = { id: 'PEV0903', name: '17th Street Bridge', lat: 26.1, lng: -80.12, type: 'H' };

function parseBins(rows, units = 'meters') {
  const stations = rows.map((row) => ({ ...currentRow, ...row }));
  return parseCurrentStationList({ units, stations })[0];
}

describe('parseTideStationList', () => {
  it('converts a row to a record', () => {
    expect(parseTideStationList({ stations: [tideRow] })).toEqual([
      {
        id: '1612340',
        name: 'Honolulu',
        type: 'tide',
        lat: 21.30333,
        lon: -157.86453,
        isReference: true,
        bins: [],
      },
    ]);
  });

  it('omits an excluded station', () => {
    expect(parseTideStationList({ stations: [{ ...tideRow, id: 'TPT2893' }] })).toEqual([]);
  });

  it('lists a repeated station once', () => {
    expect(parseTideStationList({ stations: [tideRow, tideRow] })).toHaveLength(1);
  });

  it('names the invalid field in its error', () => {
    const body = { stations: [tideRow, { ...tideRow, lat: null }] };
    expect(() => parseTideStationList(body)).toThrow('"stations.1.lat"');
  });
});

describe('parseCurrentStationList', () => {
  it('converts depths in meters to feet', () => {
    expect(parseBins([{ currbin: 3, depth: 1.83 }]).bins[0].depthFt).toBe(6);
  });

  it('keeps depths in feet', () => {
    expect(parseBins([{ currbin: 3, depth: 15 }], 'feet').bins[0].depthFt).toBe(15);
  });

  it('orders bins from the shallowest', () => {
    const { bins } = parseBins([
      { currbin: 1, depth: 3.66 },
      { currbin: 3, depth: 1.83 },
    ]);
    expect(bins.map(({ num }) => num)).toEqual([3, 1]);
  });

  it("keeps NOAA's order when a depth is missing", () => {
    const { bins } = parseBins([
      { currbin: 19, depth: 7.62 },
      { currbin: 0, depth: null },
    ]);
    expect(bins.map(({ num }) => num)).toEqual([19, 0]);
  });

  it('takes isReference from the first bin that has predictions', () => {
    const { isReference } = parseBins([
      { currbin: 9, depth: 2, type: 'W' },
      { currbin: 4, depth: 8, type: 'H' },
    ]);
    expect(isReference).toBe(true);
  });
});

describe('mutated bodies', () => {
  const tideBody = { count: 2, stations: [tideRow, { ...tideRow, id: 'TEC3413', type: 'S' }] };
  const currentBody = {
    units: 'meters',
    stations: [
      { ...currentRow, currbin: 3, depth: 1.83 },
      { ...currentRow, currbin: 2, depth: null },
    ],
  };
  const value = fc.oneof(
    fc.anything({ maxDepth: 1 }),
    fc.double(),
    fc.constantFrom(NaN, Infinity, 1e308, -1, 0, 1.5, '', ' ', '21.3', 'W', 'S', '__proto__'),
  );

  function mutateField(body) {
    const field = fc.constantFrom(...Object.keys(body.stations[0]));
    return fc.tuple(fc.nat(1), field, value).map(([rowIndex, key, replacement]) => ({
      ...body,
      stations: body.stations.map((row, index) =>
        index === rowIndex ? { ...row, [key]: replacement } : row,
      ),
    }));
  }

  function mutateEnvelope(body) {
    return fc
      .tuple(fc.constantFrom(...Object.keys(body)), value)
      .map(([key, replacement]) => ({ ...body, [key]: replacement }));
  }

  /** Like axios, yields the text itself when it is not JSON. */
  function mutateText(body) {
    const text = JSON.stringify(body);
    const edit = fc.tuple(fc.nat(text.length), fc.nat(8), fc.string({ maxLength: 2 }));
    return edit.map(([start, deleteCount, insertion]) => {
      const mutatedText = text.slice(0, start) + insertion + text.slice(start + deleteCount);
      try {
        return JSON.parse(mutatedText);
      } catch {
        return mutatedText;
      }
    });
  }

  function getOutcome(parseList, body) {
    try {
      const records = parseList(body);
      return records.every((record) => stationRecordSchema.safeParse(record).success)
        ? 'valid records'
        : 'invalid records';
    } catch (error) {
      return error instanceof CatalogError ? 'typed error' : String(error);
    }
  }

  it.each([
    ['tide', parseTideStationList, tideBody],
    ['current', parseCurrentStationList, currentBody],
  ])('yield valid %s records or a CatalogError', (_type, parseList, body) => {
    const mutation = fc.oneof(mutateField(body), mutateEnvelope(body), mutateText(body), value);
    const outcomes = fc.sample(mutation, 3500).map((mutant) => getOutcome(parseList, mutant));
    expect(new Set(outcomes)).toEqual(new Set(['valid records', 'typed error']));
  });
});
