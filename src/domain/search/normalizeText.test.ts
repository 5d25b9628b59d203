import fc from 'fast-check';

import { normalizeText } from './normalizeText';

describe('normalizeText', () => {
  it.each([
    ['case and outer spaces', ' KANEOHE ', 'kaneohe'],
    ['accents', 'Hagåtña', 'hagatna'],
    ['the ʻokina and macrons', 'Kāneʻohe', 'kaneohe'],
    ['a straight apostrophe', "O'Hara", 'ohara'],
    ['a curly apostrophe', 'O’Hara', 'ohara'],
    ['the periods of an initialism', 'Washington, D.C.', 'washington dc'],
    ['punctuation between words', 'Seattle (Madison)-west', 'seattle madison west'],
    ['tabs and line feeds', 'Key\t\nWest', 'key west'],
  ])('removes %s', (_description, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it.each([
    ['St. Marys', 'saint marys'],
    ['Pt.Reyes', 'point reyes'],
    ['FT Myers', 'fort myers'],
    ['Mt. Vernon', 'mount vernon'],
    ['Pine I.', 'pine island'],
  ])('expands the abbreviation in "%s"', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it('does not expand the letters of an abbreviation inside a word', () => {
    expect(normalizeText('East Stonington')).toBe('east stonington');
  });

  it('returns ASCII words separated by single spaces for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(normalizeText(text)).toMatch(/^([a-z0-9]+( [a-z0-9]+)*)?$/);
      }),
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
    );
  });
});
