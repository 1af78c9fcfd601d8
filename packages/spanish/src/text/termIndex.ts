import wordLists from '../../data/wordLists.json';

/**
 * The search terms of many rows in one string, so that a query is a native substring search, and building it is a few
 * native passes. A loop over 20,000 rows would take several frames in an interpreter.
 */
export interface TermIndex {
  /** Each row is a line such as ";dog;cachorro;cao;". */
  text: string;
  rowOffsets: number[];
}

const NOTE_PATTERN = / \([^)\n]*\)/g;
const IGNORED_PATTERN = /[\u0300-\u036f'’¿?¡!.,:…]/g;
const WORD_JOINER_PATTERN = /-/g;
const TERM_START_PATTERN = new RegExp(`; ?(?:(?:${wordLists.termParticles.words.join('|')}) )|; `, 'g');

/** Removes case, accents, punctuation, notes in brackets, and the article or "to" that starts a term. */
function normalizeTerms(text: string): string {
  return text
    .replace(NOTE_PATTERN, '')
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_PATTERN, '')
    .replace(WORD_JOINER_PATTERN, ' ')
    .replace(TERM_START_PATTERN, ';');
}

/** Whether findRows would find row by fragment. */
export function hasFragment(row: string, fragment: string): boolean {
  return normalizeTerms(`;${row};`).includes(fragment);
}

export function normalizeTerm(query: string): string {
  return normalizeTerms(`;${query.replace(/[\s;]+/g, ' ').trim()}`)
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
  // A fragment starts with a separator, which is everywhere, so a miss is found much sooner without it.
  const firstOffset = text.indexOf(fragment.slice(1));
  let offset = firstOffset < 0 ? -1 : text.indexOf(fragment, firstOffset - 1);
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
