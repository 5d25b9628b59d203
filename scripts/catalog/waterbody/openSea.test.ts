import { createOpenSeaFinder } from './openSea';

/** A north-south strip of land with a vertex every 0.05 degrees. */
function createStrip(west, east) {
  const lats = Array.from({ length: 41 }, (_, index) => 33 + index * 0.05);
  const westSide = lats.map((lat) => [west, lat]);
  const eastSide = lats.map((lat) => [east, lat]).reverse();
  return { type: 'MultiPolygon', coordinates: [[[...westSide, ...eastSide, westSide[0]]]] };
}

const mainland = createStrip(-79, -78.05);
const barrierIsland = createStrip(-78.02, -78);
const findOpenSea = createOpenSeaFinder([mainland, barrierIsland]);

describe('findOpenSea', () => {
  it('names the sea off an ocean beach', () => {
    expect(findOpenSea({ lat: 34, lon: -77.999 })).toBe('Atlantic Ocean');
  });

  it('names the sea for a pier that plots just inside the shoreline', () => {
    expect(findOpenSea({ lat: 34, lon: -78.001 })).toBe('Atlantic Ocean');
  });

  it('returns null behind a barrier island', () => {
    expect(findOpenSea({ lat: 34, lon: -78.035 })).toBeNull();
  });

  it('returns null inland', () => {
    expect(findOpenSea({ lat: 34, lon: -78.5 })).toBeNull();
  });
});
