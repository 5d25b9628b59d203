import { distance } from 'fastest-levenshtein';

import { findRowIndexes, getScanText, selectRows, type TextTable } from './textTable';

/** A shorter term is one edit from too many words, and an edited number is another station's id. */
function isCorrectable(term: string, hasOtherTerms: boolean): boolean {
  return term.length >= (hasOtherTerms ? 3 : 4) && !/\d/.test(term);
}

function findOffsets(text: string, fragment: string): number[] {
  const offsets: number[] = [];
  let offset = text.indexOf(fragment);
  while (offset !== -1) {
    offsets.push(offset);
    offset = text.indexOf(fragment, offset + 1);
  }
  return offsets;
}

function swapWithNext(term: string, index: number): string {
  return term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2);
}

/**
 * The distinct excerpts of `text` that start at a word and can be one typo from `term`. A typo
 * leaves one half of `term` intact, unless it swaps the two middle letters.
 */
function findExcerpts(text: string, term: string): Set<string> {
  const headLength = Math.floor(term.length / 2);
  const excerpts = new Set<string>();
  const addExcerpt = (start: number) => {
    if (text[start - 1] === ' ') excerpts.add(text.slice(start, start + term.length + 1));
  };
  const swappedHead = swapWithNext(term, headLength - 1).slice(0, headLength + 1);
  for (const head of [term.slice(0, headLength), swappedHead]) {
    const scanText = getScanText(head);
    findOffsets(text, scanText).forEach((offset) => addExcerpt(offset + scanText.indexOf(head)));
  }
  findOffsets(text, term.slice(headLength)).forEach((offset) => {
    addExcerpt(offset - headLength - 1);
    addExcerpt(offset - headLength);
    addExcerpt(offset - headLength + 1);
  });
  return excerpts;
}

/** The word prefixes in `text` that are one typo from `term`. The typo can be a missing space. */
function findCorrections(text: string, term: string): string[] {
  // Levenshtein distance counts two swapped letters as two edits.
  const swaps = Array.from(term.slice(1), (_, index) => swapWithNext(term, index));
  const corrections = [...findExcerpts(text, term)].flatMap(
    (excerpt) =>
      [excerpt.slice(0, -2), excerpt.slice(0, -1), excerpt].find(
        (prefix) => swaps.includes(prefix) || distance(term, prefix) <= 1,
      ) ?? [],
  );
  return [...new Set(corrections)];
}

/** After one correction, one of the two longest terms still starts a word of each matching row. */
function selectCandidateRows(table: TextTable, terms: string[]): TextTable {
  const longestTerms = [...terms].sort((a, b) => b.length - a.length).slice(0, 2);
  return selectRows(
    table,
    longestTerms.flatMap((term) => findRowIndexes(table, [term])),
  );
}

function correctTerm(table: TextTable, term: string, otherTerms: string[]): string[][] {
  const hasOtherTerms = otherTerms.length > 0;
  if (!isCorrectable(term, hasOtherTerms)) return [];
  const { text } = hasOtherTerms ? selectRows(table, findRowIndexes(table, otherTerms)) : table;
  return findCorrections(text, term).map((words) => [...otherTerms, ...words.trim().split(' ')]);
}

/** Treats each space in turn as the typo: "pug 1701". */
function joinTerms(terms: string[]): string[][] {
  return terms
    .slice(1)
    .map((nextTerm, index) => [
      ...terms.slice(0, index),
      terms[index] + nextTerm,
      ...terms.slice(index + 2),
    ]);
}

/** The term lists that differ from `terms` by one typo and may match a row of `table`. */
export function listCorrectedQueries(table: TextTable, terms: string[]): string[][] {
  const candidates = terms.length > 1 ? selectCandidateRows(table, terms) : table;
  return [
    ...terms.flatMap((term, index) =>
      correctTerm(
        candidates,
        term,
        terms.filter((_, otherIndex) => otherIndex !== index),
      ),
    ),
    ...joinTerms(terms).filter((query) => findRowIndexes(candidates, query, 1).length > 0),
  ];
}
