import fc from 'fast-check';

import { countCharacters, findTextError, truncateText } from './feedback';

describe('countCharacters', () => {
  it('counts a surrogate pair as one character', () => {
    expect(countCharacters('a🌊潮')).toBe(3);
  });

  it('ignores surrounding whitespace', () => {
    expect(countCharacters(' \n a b \n')).toBe(3);
  });
});

describe('findTextError', () => {
  it.each(['', ' \n\t '])('refuses the blank text %j', (text) => {
    expect(findTextError(text)).toBe('Write a message first.');
  });

  it.each(['a', '潮', '🌊'])('accepts 2,000 repetitions of %s', (character) => {
    expect(findTextError(character.repeat(2000))).toBeNull();
  });

  it.each(['a', '潮', '🌊'])('refuses 2,001 repetitions of %s and names the limit', (character) => {
    expect(findTextError(character.repeat(2001))).toContain('2,000 characters');
  });
});

describe('truncateText', () => {
  it('keeps the first 2,000 code points of any text', () => {
    const codePoint = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
    fc.assert(
      fc.property(codePoint, fc.integer({ min: 1990, max: 2010 }), (character, count) => {
        expect(truncateText(character.repeat(count))).toBe(character.repeat(Math.min(count, 2000)));
      }),
    );
  });
});
