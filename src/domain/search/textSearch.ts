import { expandAbbreviations, foldText } from './normalizeText';
import { findRowIndexes, type TextTable } from './textTable';
import { listCorrectedQueries } from './typoCorrection';

/** The search fields accept this many characters, which is more than any name has. */
export const MAX_QUERY_LENGTH = 100;

interface Match {
  rowIndex: number;
  /** 0 when the query is the whole title. One unit is one unmatched character of the title. */
  penalty: number;
}

const PARTIAL_WORD_PENALTY = 2;
const TITLE_START_PENALTY = 6;
const MAX_UNMATCHED_PENALTY = 20;
const QUALIFIER_PENALTY = 24;
const KEYWORD_PENALTY = 28;
const NO_TITLE_PENALTY = 100;

/**
 * Does not depend on the order of `needles`, each of which is a space and a term. The state's
 * postal code costs nothing, so that "newport ri" finds Newport before Newport River.
 */
function getPenalty(row: string, needles: string[]): number {
  const titleEnd = row.indexOf('\t');
  let penalty = 0;
  let matchedLength = 0;
  let isTitleStartMatched = false;
  for (const needle of needles) {
    const offset = row.indexOf(needle);
    const wordPenalty = row[offset + needle.length] === ' ' ? 0 : PARTIAL_WORD_PENALTY;
    if (offset < titleEnd) {
      penalty += wordPenalty;
      matchedLength += needle.length;
      isTitleStartMatched ||= offset === 0;
    } else if (!row.endsWith(`\t${needle} `)) {
      const isInQualifier = offset < row.indexOf('\t', titleEnd + 1);
      penalty += wordPenalty + (isInQualifier ? QUALIFIER_PENALTY : KEYWORD_PENALTY);
    }
  }
  if (matchedLength === 0) return penalty + NO_TITLE_PENALTY;
  const unmatchedLength = Math.max(0, titleEnd - 1 - matchedLength);
  return (
    penalty +
    Math.min(unmatchedLength, MAX_UNMATCHED_PENALTY) +
    (isTitleStartMatched ? 0 : TITLE_START_PENALTY)
  );
}

function removeDuplicates(matches: Match[]): Match[] {
  const seenRowIndexes = new Set<number>();
  return matches.filter(
    ({ rowIndex }) => !seenRowIndexes.has(rowIndex) && seenRowIndexes.add(rowIndex),
  );
}

/** A bucket sort: penalties are small integers, and one letter can match half of the table. */
function findMatches(table: TextTable, queries: string[][], limit: number): Match[] {
  const matchesByPenalty: Match[][] = [];
  for (const terms of queries) {
    const needles = terms.map((term) => ` ${term}`);
    for (const rowIndex of findRowIndexes(table, terms, limit)) {
      const penalty = getPenalty(table.rows[rowIndex] ?? '', needles);
      (matchesByPenalty[penalty] ??= []).push({ rowIndex, penalty });
    }
  }
  const matches = matchesByPenalty.flat();
  return queries.length > 1 ? removeDuplicates(matches) : matches;
}

function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** An unfinished last word has two readings: "port st" is Port Saint Joe or Port Stanley. */
function listQueries(query: string): string[][] {
  const foldedQuery = foldText(query);
  const terms = splitWords(expandAbbreviations(foldedQuery));
  const unfinishedWord = foldedQuery.match(/\S+$/)?.[0];
  const isAmbiguous = unfinishedWord !== undefined && !terms.includes(unfinishedWord);
  return isAmbiguous ? [terms, [...terms.slice(0, -1), unfinishedWord]] : [terms];
}

interface SearchResult {
  /** Lowest penalty first, then in row order. */
  matches: Match[];
  /** True when nothing matches as typed and `matches` are one typo away. */
  isCorrected: boolean;
}

/**
 * Finds the rows in which each word of `query` starts a word. `limit` stops the scan early, so a
 * table that is searched with one lists its most important rows first.
 */
export function searchTable(table: TextTable, query: string, limit = Infinity): SearchResult {
  const queries = listQueries(query);
  const [terms = []] = queries;
  if (terms.length === 0) return { matches: [], isCorrected: false };
  const exactMatches = findMatches(table, queries, limit);
  if (exactMatches.length > 0) return { matches: exactMatches, isCorrected: false };
  const matches = findMatches(table, listCorrectedQueries(table, terms), limit);
  return { matches, isCorrected: matches.length > 0 };
}
