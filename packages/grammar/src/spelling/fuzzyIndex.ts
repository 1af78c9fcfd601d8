import { readTable } from '../data/tables';
import { removeDiacritics } from '../text/orthography';

export interface FuzzyMatch {
  word: string;
  /** The weighted edit distance, where an arbitrary edit costs EDIT_COST and diacritics are free. */
  cost: number;
}

interface FuzzyIndex {
  findMatches(word: string, maxCost: number): FuzzyMatch[];
}

export const EDIT_COST = 10;
const TRANSPOSITION_COST = 7;
const DOUBLED_LETTER_COST = 3;
const SILENT_H_COST = 4;
const VOWEL_GAP_COST = 7;
/** Learners leave a consonant out more often than they add or change one. */
const OMITTED_CONSONANT_COST = 7;
const FIRST_LETTER_PENALTY = 3;
/** The first letters may hold only one edit, which spares the search most of the trie. */
const PREFIX_LENGTH = 3;
/** The key may have this many more letters than a match, so a row leaves out the columns beyond that. */
const MAX_LENGTH_DIFFERENCE = 2;
const UNREACHABLE_COST = 1000;
const MAX_WORD_LENGTH = 24;
const ROW_SIZE = MAX_WORD_LENGTH + 1;
const ASCII_SIZE = 128;
const BASIC_LETTERS = /^[a-z]+$/;

function isIndexable(key: string): boolean {
  return key.length <= MAX_WORD_LENGTH && BASIC_LETTERS.test(key);
}

function createSubstitutionCosts(): Uint8Array {
  const costs = new Uint8Array(ASCII_SIZE * ASCII_SIZE).fill(EDIT_COST);
  for (let code = 0; code < ASCII_SIZE; code++) costs[code * ASCII_SIZE + code] = 0;
  for (const { letters, cost } of readTable('tables/confused-letters.tsv', ['letters', 'cost'])) {
    costs[letters.charCodeAt(0) * ASCII_SIZE + letters.charCodeAt(1)] = Number(cost);
    costs[letters.charCodeAt(1) * ASCII_SIZE + letters.charCodeAt(0)] = Number(cost);
  }
  return costs;
}

const SUBSTITUTION_COSTS = createSubstitutionCosts();

/** The cost of the letter at index when the other word lacks it. */
function getGapCost(word: string, index: number, consonantCost = EDIT_COST): number {
  const letter = word.charAt(index);
  if (letter === word.charAt(index - 1)) return DOUBLED_LETTER_COST;
  if (letter === 'h') return SILENT_H_COST;
  if ('aeiou'.includes(letter)) return VOWEL_GAP_COST;
  return index === 0 ? EDIT_COST + FIRST_LETTER_PENALTY : consonantCost;
}

/** A trie in preorder: the descendants of a node follow it, up to its entry in subtreeEnds. */
interface Trie {
  letters: Uint8Array;
  depths: Uint8Array;
  gapCosts: Uint8Array;
  subtreeEnds: Uint32Array;
  /** The words that end at a node are words[wordStarts[node]] up to words[wordStarts[node + 1]]. */
  wordStarts: Uint32Array;
  words: string[];
}

function buildTrie(vocabulary: Iterable<string>): Trie {
  const entries = Array.from(vocabulary, (word) => ({ word, key: removeDiacritics(word) }))
    .filter(({ key }) => isIndexable(key))
    .sort((left, right) => (left.key < right.key ? -1 : Number(left.key > right.key)));
  const capacity = entries.reduce((sum, { key }) => sum + key.length, 1);
  const [letters, depths, gapCosts] = [new Uint8Array(capacity), new Uint8Array(capacity), new Uint8Array(capacity)];
  const [subtreeEnds, wordStarts] = [new Uint32Array(capacity), new Uint32Array(capacity)];
  const openNodes: number[] = [];
  let nodeCount = 0;
  let previousKey = '';

  entries.forEach(({ key }, wordIndex) => {
    let sharedLength = 0;
    while (sharedLength < key.length && key[sharedLength] === previousKey[sharedLength]) sharedLength++;
    while (openNodes.length > sharedLength) subtreeEnds[openNodes.pop() ?? 0] = nodeCount;
    for (let index = sharedLength; index < key.length; index++) {
      letters[nodeCount] = key.charCodeAt(index);
      depths[nodeCount] = index + 1;
      gapCosts[nodeCount] = getGapCost(key, index, OMITTED_CONSONANT_COST);
      wordStarts[nodeCount] = wordIndex;
      openNodes.push(nodeCount++);
    }
    previousKey = key;
  });
  for (const node of openNodes) subtreeEnds[node] = nodeCount;
  wordStarts[nodeCount] = entries.length;

  const words = entries.map(({ word }) => word);
  return { letters: letters.subarray(0, nodeCount), depths, gapCosts, subtreeEnds, wordStarts, words };
}

/** Walks the trie with one row of the edit distance table for each depth, and skips subtrees beyond maxCost. */
function searchTrie(trie: Trie, table: Uint16Array, key: string, maxCost: number): FuzzyMatch[] {
  const { letters, depths, gapCosts, subtreeEnds, wordStarts, words } = trie;
  const keyLetters = new Uint8Array(key.length);
  const keyGapCosts = new Uint8Array(key.length);
  const path = new Uint8Array(ROW_SIZE);
  for (let index = 0; index < key.length; index++) {
    keyLetters[index] = key.charCodeAt(index);
    keyGapCosts[index] = getGapCost(key, index);
    table[index + 1] = (table[index] ?? 0) + getGapCost(key, index);
  }

  const matches: FuzzyMatch[] = [];
  let node = 0;
  while (node < letters.length) {
    const letter = letters[node] ?? 0;
    const depth = depths[node] ?? 0;
    const gapCost = gapCosts[node] ?? 0;
    const row = depth * ROW_SIZE;
    const parentRow = row - ROW_SIZE;
    path[depth] = letter;

    let cost = (table[parentRow] ?? 0) + gapCost;
    let rowMinimum = cost;
    table[row] = cost;
    const lastColumn = Math.min(depth + MAX_LENGTH_DIFFERENCE, keyLetters.length);
    for (let column = 1; column <= lastColumn; column++) {
      const keyLetter = keyLetters[column - 1] ?? 0;
      let substitutionCost = SUBSTITUTION_COSTS[letter * ASCII_SIZE + keyLetter] ?? 0;
      if (depth === 1 && substitutionCost === EDIT_COST) substitutionCost += FIRST_LETTER_PENALTY;
      cost = Math.min(
        cost + (keyGapCosts[column - 1] ?? 0),
        (table[parentRow + column] ?? 0) + gapCost,
        (table[parentRow + column - 1] ?? 0) + substitutionCost,
      );
      if (column > 1 && keyLetter === path[depth - 1] && letter === keyLetters[column - 2]) {
        cost = Math.min(cost, (table[parentRow - ROW_SIZE + column - 2] ?? 0) + TRANSPOSITION_COST);
      }
      table[row + column] = cost;
      rowMinimum = Math.min(rowMinimum, cost);
    }

    if (lastColumn < keyLetters.length) {
      table[row + lastColumn + 1] = UNREACHABLE_COST;
    } else if (cost <= maxCost) {
      for (const word of words.slice(wordStarts[node], wordStarts[node + 1])) matches.push({ word, cost });
    }
    const costLimit = depth <= PREFIX_LENGTH ? Math.min(maxCost, EDIT_COST) : maxCost;
    node = rowMinimum > costLimit ? (subtreeEnds[node] ?? letters.length) : node + 1;
  }
  return matches;
}

export function createFuzzyIndex(vocabulary: Iterable<string>): FuzzyIndex {
  const trie = buildTrie(vocabulary);
  // Searches share one table, because allocating it takes longer than an exact search.
  const table = new Uint16Array(ROW_SIZE * ROW_SIZE);
  return {
    findMatches(word, maxCost) {
      const key = removeDiacritics(word);
      return isIndexable(key) ? searchTrie(trie, table, key, maxCost) : [];
    },
  };
}
