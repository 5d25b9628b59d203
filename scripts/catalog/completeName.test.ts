import { completeName } from './completeName';

describe('completeName', () => {
  it.each([
    ['North end', 'North end, Woods Hole, Massachusetts', 'Woods Hole, north end'],
    [
      '4 miles north of',
      '4 mi north of, Block Island, Block Island Sound, Rhode Island',
      'Block Island, 4 miles north of',
    ],
  ])('puts the heading before "%s"', (name, xtideName, expected) => {
    expect(completeName(name, xtideName)).toBe(expected);
  });

  it('keeps a name that stands alone', () => {
    expect(completeName('Bath', 'Bath, Kennebec River, Maine')).toBe('Bath');
  });

  it('does not take the state for a heading', () => {
    expect(completeName('Entrance', 'Entrance, Alaska')).toBe('Entrance');
  });
});
