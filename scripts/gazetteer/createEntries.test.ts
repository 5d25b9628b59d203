import { createEntries } from './createEntries';

const THE_BATTERY = { lat: 40.7006, lon: -74.0142 };

function parseRows(...rows) {
  const csvText = ['name,state,latitude,longitude,population,source', ...rows].join('\n');
  return createEntries(csvText, [THE_BATTERY]);
}

describe('createEntries', () => {
  it('puts a town near a station before a larger inland city', () => {
    const entries = parseRows(
      'Denver,CO,39.7392,-104.9847,715522,geonames',
      'Hoboken,NJ,40.7440,-74.0324,53635,geonames',
    );
    expect(entries).toMatchObject([
      { name: 'Hoboken', isCoastal: true },
      { name: 'Denver', isCoastal: false },
    ]);
  });

  it('gives both names of one town its population', () => {
    const entries = parseRows(
      'New York,NY,40.7143,-74.0060,,census',
      'New York City,NY,40.7143,-74.0060,8804190,geonames',
    );
    expect(entries.map((entry) => entry.population)).toEqual([8804190, 8804190]);
  });

  it('rejects a row with an invalid latitude', () => {
    expect(() => parseRows('Hoboken,NJ,140.7,-74.0,,census')).toThrow(/latitude/);
  });
});
