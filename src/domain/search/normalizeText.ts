const ABBREVIATIONS: Record<string, string> = {
  st: 'saint',
  pt: 'point',
  ft: 'fort',
  mt: 'mount',
  hbr: 'harbor',
  lt: 'light',
  ent: 'entrance',
  i: 'island',
};

// Combining accents, apostrophes, the ʻokina, and the periods inside an initialism ("N.Y.").
const DELETED_CHARACTERS = /[\u0300-\u036f'`‘’ʻʼ]|\.(?<=\b[a-z]\.)(?=[a-z]\b)/g;
// Every run of separators except a single space, which needs no replacement.
const SEPARATORS = /[^a-z0-9\t\n]{2,}|[^a-z0-9 \t\n]/g;
const ABBREVIATED_WORDS = new RegExp(`\\b(?:${Object.keys(ABBREVIATIONS).join('|')})\\b`, 'g');

/**
 * Reduces `text` to lowercase ASCII letters, digits and single spaces. Tabs and line feeds stay,
 * so that one call can process a whole table.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(DELETED_CHARACTERS, '')
    .replace(SEPARATORS, ' ');
}

/** Requires the output of `foldText`. */
export function expandAbbreviations(foldedText: string): string {
  return foldedText.replace(ABBREVIATED_WORDS, (word) => ABBREVIATIONS[word] ?? word);
}

/** The form in which two spellings of a name are equal: " St. Mary’s " becomes "saint marys". */
export function normalizeText(text: string): string {
  return expandAbbreviations(foldText(text)).replace(/\s+/g, ' ').trim();
}
