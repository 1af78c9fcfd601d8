import {
  buildTermIndex,
  findRows,
  normalizeTerm,
  createLazyGetter,
  findVerbsByForm,
  normalizeForSearch,
  type VerbSearchResult,
} from '@coach/spanish';
import queryWords from '../data/lookup/queryWords.json';
import { listDialogues } from './dialogues';
import { censorWord } from './lookup/schoolMode';
import { WORD_INDEX_GETTERS, searchItems, suggestSpellings } from './lookup/wordSearch';
import type { Word } from './lookup/words';
import { searchNotes } from './notes';
import type { Dialogue, GrammarNote } from './schemas';

const MAX_WORD_COUNT = 30;
const MAX_SECTION_LENGTH = 5;
/** A shorter query starts a word of nearly every note and line. */
const MIN_TEXT_QUERY_LENGTH = 3;

export interface LineMatch {
  dialogue: Dialogue;
  line: Dialogue['lines'][number];
}

export interface SearchResults {
  words: Word[];
  /** The verbs that the query is a conjugated form of. */
  verbs: VerbSearchResult[];
  notes: GrammarNote[];
  lines: LineMatch[];
  /** Near spellings, when there is no other result. */
  spellings: string[];
}

const getLineIndex = createLazyGetter(() => {
  const matches = listDialogues().flatMap((dialogue) => dialogue.lines.map((line) => ({ dialogue, line })));
  return { matches, index: buildTermIndex(matches.map(({ line: { es, en, pt } }) => `${es};${en};${pt}`)) };
});

/** Lines that have query word for word, then lines that have each of its longer words. */
function searchLines(query: string): LineMatch[] {
  const { matches, index } = getLineIndex();
  const findLines = (text: string): number[] => [';', ' '].flatMap((start) => findRows(index, start + text, Infinity));
  const term = normalizeTerm(query);
  const [firstRows = [], ...otherRows] = term
    .split(' ')
    .filter((word) => word !== term && word.length >= MIN_TEXT_QUERY_LENGTH)
    .map(findLines);
  const sharedRows = firstRows.filter((rowIndex) => otherRows.every((rows) => rows.includes(rowIndex)));
  return [...new Set([...findLines(term), ...(otherRows.length > 0 ? sharedRows : [])])]
    .slice(0, MAX_SECTION_LENGTH)
    .flatMap((rowIndex) => matches[rowIndex] ?? []);
}

/** "ser and estar" names the same note as "ser estar". */
function searchNotesByTopic(query: string): GrammarNote[] {
  const words = normalizeForSearch(query).split(' ');
  const topicWords = words.filter((word) => !queryWords.connectors.includes(word));
  return searchNotes((topicWords.length > 0 ? topicWords : words).join(' ')).slice(0, MAX_SECTION_LENGTH);
}

export function searchLibrary(query: string, { schoolMode }: { schoolMode: boolean }): SearchResults {
  const searchesTexts = normalizeForSearch(normalizeTerm(query)).length >= MIN_TEXT_QUERY_LENGTH;
  const results = {
    words: searchItems(query, MAX_WORD_COUNT).flatMap((word) => (schoolMode ? (censorWord(word) ?? []) : word)),
    verbs: findVerbsByForm(query).filter(
      ({ verb, readings }) => !(schoolMode && verb.isVulgar) && readings.some(({ tense }) => tense !== 'infinitive'),
    ),
    notes: searchesTexts ? searchNotesByTopic(query) : [],
    lines: searchesTexts ? searchLines(query) : [],
  };
  const isMiss = Object.values(results).every(({ length }) => length === 0);
  return { ...results, spellings: isMiss ? suggestSpellings(query, MAX_SECTION_LENGTH) : [] };
}

/** Builds the largest index, about half of the first search's work. A screen calls this before the first keystroke. */
export function loadSearchIndex(): void {
  WORD_INDEX_GETTERS.meanings();
}
