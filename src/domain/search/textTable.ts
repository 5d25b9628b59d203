import { greatest } from 'd3-array';

import { getStateName } from '../stateNames';
import { expandAbbreviations, foldText, normalizeText } from './normalizeText';

/** The searchable text of one item, most significant field first. */
export interface SearchFields {
  title: string;
  qualifier?: string;
  keywords?: string;
  /** A postal code. The state's name is searchable too. */
  state?: string | null;
}

/**
 * Normalized text with one row per item: " title \t qualifier \t keywords \t state ". Every word
 * has a space on each side, so `" " + term` finds the words that start with `term`.
 */
export interface TextTable {
  /** The rows, joined by line feeds. */
  text: string;
  rows: string[];
}

/** Resolves once waiting input and rendering have had the JavaScript thread. */
export type YieldThread = () => Promise<void>;

/** Smaller batches free the thread sooner, but each yield can cost a frame of waiting. */
const BATCH_SIZE = 2000;

function formatFields({ title, qualifier = '', keywords = '' }: SearchFields): string {
  return qualifier || keywords ? ` ${title} \t ${qualifier} \t ${keywords} ` : ` ${title} \t\t `;
}

function formatState(state: string): string {
  return `${normalizeText(getStateName(state))} \t ${normalizeText(state)} `;
}

function createRows(items: readonly SearchFields[]): string[] {
  // One pass over all items takes a fraction of the time of one pass per item.
  const normalizedText = expandAbbreviations(foldText(items.map(formatFields).join('\n')));
  const stateTexts: Record<string, string> = {};
  return normalizedText.split('\n', items.length).map((row, rowIndex) => {
    const state = items[rowIndex]?.state;
    return state ? row + (stateTexts[state] ??= formatState(state)) : row;
  });
}

function joinRows(rows: string[]): TextTable {
  return { text: rows.join('\n'), rows };
}

export function createTextTable(items: readonly SearchFields[]): TextTable {
  return joinRows(createRows(items));
}

/** `createTextTable` for thousands of `items`. Awaits `yieldThread` before each batch. */
export async function createTextTableInBatches<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
  yieldThread: YieldThread,
): Promise<TextTable> {
  const rows: string[] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await yieldThread();
    rows.push(...createRows(items.slice(start, start + BATCH_SIZE).map(getFields)));
  }
  return joinRows(rows);
}

export function selectRows({ rows }: TextTable, rowIndexes: number[]): TextTable {
  return joinRows(rowIndexes.map((rowIndex) => rows[rowIndex] ?? ''));
}

/** A leading space slows a scan, but without it a short prefix occurs inside too many words. */
export function getScanText(wordPrefix: string): string {
  return wordPrefix.length > 2 ? wordPrefix : ` ${wordPrefix}`;
}

/** The indexes of the first `limit` rows in which each of `terms` starts a word. */
export function findRowIndexes(
  { text, rows }: TextTable,
  terms: readonly string[],
  limit = Infinity,
): number[] {
  const needles = terms.map((term) => ` ${term}`);
  // One native scan for the longest term is far faster on Hermes than a test of each row.
  const scanText = getScanText(greatest(terms, (term) => term.length) ?? '');
  const rowIndexes: number[] = [];
  let rowIndex = -1;
  let row = '';
  let nextRowOffset = 0;
  const isInRow = (needle: string) => row.includes(needle);
  while (rowIndexes.length < limit) {
    const offset = text.indexOf(scanText, nextRowOffset);
    if (offset === -1) break;
    while (nextRowOffset <= offset) {
      rowIndex += 1;
      row = rows[rowIndex] ?? '';
      nextRowOffset += row.length + 1;
    }
    if (needles.every(isInRow)) rowIndexes.push(rowIndex);
  }
  return rowIndexes;
}
