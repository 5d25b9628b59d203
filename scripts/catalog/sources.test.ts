import { joinBinDepths, readSources } from './sources';

describe('joinBinDepths', () => {
  it('gives the newer rows the depths of the same id and bin', () => {
    const olderList = {
      units: 'meters',
      stations: [
        { id: 'A', currbin: 1, depth: 3 },
        { id: 'B', currbin: 2, depth: 9 },
      ],
    };
    const newerList = {
      stations: [
        { id: 'A', currbin: 1 },
        { id: 'A', currbin: 2 },
      ],
    };
    expect(joinBinDepths(newerList, olderList)).toEqual({
      units: 'meters',
      stations: [
        { id: 'A', currbin: 1, depth: 3 },
        { id: 'A', currbin: 2 },
      ],
    });
  });
});

describe('readSources', () => {
  it('names the file that is missing', () => {
    expect(() => readSources([__dirname])).toThrow('No file named tidepredictions*');
  });
});
