/** Uppercase words that the rules in `isAcronym` would recase. */
const ACRONYMS = new Set(
  'AFB ANVSA ICW ICWW LAWMA MARAD NAB NAS NERR NOAA PGA SPIP USCG USS UTSMI'.split(' '),
);

/** Uppercase words that the rules in `isAcronym` would keep. */
const SHORT_WORDS = new Set('AT DE EL FT HBR HVN MT OF ON PT ST'.split(' '));

function isAcronym(word: string): boolean {
  if (SHORT_WORDS.has(word)) return false;
  const isCompassPoint = /^(NNE|ENE|ESE|SSE)$/.test(word);
  return ACRONYMS.has(word) || word.length <= 2 || isCompassPoint || !/[AEIOUY]/.test(word);
}

function recaseWord(word: string): string {
  if (isAcronym(word)) return word;
  if (word === 'OF') return 'of';
  return word.toLowerCase().replace(/^(mc|o')?./, (start) => {
    const prefix = start.slice(0, -1);
    return prefix.charAt(0).toUpperCase() + prefix.slice(1) + start.slice(-1).toUpperCase();
  });
}

/** Recases NOAA's uppercase words and repairs spacing. Keeps every word, and is idempotent. */
export function normalizeStationName(name: string): string {
  return name
    .replace(/\b[A-Z]+('[A-Z]+)?\b/g, recaseWord)
    .replace(/\s*,\s*/g, ', ')
    .replace(/\bSt\.(?=[A-Z])/g, 'St. ')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^[a-z]/, (letter) => letter.toUpperCase());
}
