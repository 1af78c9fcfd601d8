import wordLists from '../../data/wordLists.json';
import { composeAccents } from './normalize';

/**
 * The search terms of many rows in one string, so that a query is a native substring search, and building it is a few
 * native passes. A loop over 20,000 rows would take several frames in an interpreter.
 */
export interface TermIndex {
  /** Each row is a line such as ";dog;cachorro;cao;". */
  text: string;
  rowOffsets: number[];
}

const NOTE_PATTERN = / ?\([^)]*\)/g;

/** In order. Over a megabyte of text, these literal replacements are several times as fast as interpreted patterns. */
const REPLACEMENTS: [searchTexts: string[], replacement: string][] = [
  [[..."'’¿?¡!.,:…"], ''],
  [[...'áàâã'], 'a'],
  [[...'éê'], 'e'],
  [['í'], 'i'],
  [[...'óôõ'], 'o'],
  [[...'úü'], 'u'],
  [['ñ'], 'n'],
  [['ç'], 'c'],
  [[...'-/'], ' '],
  // A note becomes a term of its own, which no query starts like.
  [[' ('], ';('],
  [['; ', ...wordLists.termParticles.words.map((particle) => `;${particle} `)], ';'],
];

/** Removes case, accents, punctuation, and the article or "to" that starts a term. */
function normalizeTerms(text: string): string {
  let result = text.toLowerCase();
  for (const [searchTexts, replacement] of REPLACEMENTS) {
    for (const searchText of searchTexts) result = result.replaceAll(searchText, replacement);
  }
  return result;
}

/** Whether row has fragment outside its notes in brackets. findRows also finds the words of a note. */
export function hasFragment(row: string, fragment: string): boolean {
  return normalizeTerms(`;${row.replace(NOTE_PATTERN, '')};`).includes(fragment);
}

export function normalizeTerm(query: string): string {
  return normalizeTerms(
    `;${composeAccents(query)
      .replace(NOTE_PATTERN, '')
      .replace(/[\s;(]+/g, ' ')
      .trim()}`,
  )
    .slice(1)
    .trim();
}

/** Each of rows holds terms that ";" separates. */
export function buildTermIndex(rows: string[]): TermIndex {
  const text = normalizeTerms(`;${rows.join(';\n;')};`);
  const rowOffsets = [0];
  for (let offset = text.indexOf('\n'); offset >= 0; offset = text.indexOf('\n', offset + 1)) rowOffsets.push(offset);
  return { text, rowOffsets };
}

function findRowIndex(rowOffsets: number[], offset: number): number {
  let [startIndex, endIndex] = [0, rowOffsets.length];
  while (endIndex - startIndex > 1) {
    const middleIndex = (startIndex + endIndex) >> 1;
    if ((rowOffsets[middleIndex] ?? 0) <= offset) startIndex = middleIndex;
    else endIndex = middleIndex;
  }
  return startIndex;
}

/** The indexes of the first limit rows that contain fragment. */
export function findRows({ text, rowOffsets }: TermIndex, fragment: string, limit: number): number[] {
  const rowIndexes: number[] = [];
  let offset = text.indexOf(fragment);
  while (offset >= 0 && rowIndexes.length < limit) {
    const rowIndex = findRowIndex(rowOffsets, offset);
    rowIndexes.push(rowIndex);
    offset = text.indexOf(fragment, rowOffsets[rowIndex + 1] ?? text.length);
  }
  return rowIndexes;
}

export function getFirstTerm({ text, rowOffsets }: TermIndex, rowIndex: number): string {
  const start = text.indexOf(';', rowOffsets[rowIndex]) + 1;
  return text.slice(start, text.indexOf(';', start));
}
