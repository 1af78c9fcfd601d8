import type { MistakePattern } from '@coach/domain';
import { normalizeForSearch } from '@coach/spanish';
import a1 from '../data/notes/a1.json';
import a2 from '../data/notes/a2.json';
import b1 from '../data/notes/b1.json';
import b2 from '../data/notes/b2.json';
import { createLevelData } from './levelData';
import type { GrammarNote } from './schemas';

export const {
  listByLevel: listNotes,
  listAll: listAllNotes,
  findById: findNote,
} = createLevelData<GrammarNote>({ A1: () => a1, A2: () => a2, B1: () => b1, B2: () => b2 });

/** The notes whose exercises train pattern. The first is the general one, which a correction links to. */
export function listPatternNotes(pattern: MistakePattern): GrammarNote[] {
  return listAllNotes().filter(({ patterns }) => patterns[0] === pattern);
}

let searchEntries: { note: GrammarNote; title: string; keywords: string }[] | undefined;

/** Every word of query must start a word of the title or keywords. Title matches come first. */
export function searchNotes(query: string): GrammarNote[] {
  searchEntries ??= listAllNotes().map((note) => ({
    note,
    title: ` ${normalizeForSearch(Object.values(note.title).join(' '))}`,
    keywords: ` ${normalizeForSearch(note.keywords.join(' '))}`,
  }));
  const words = normalizeForSearch(query).split(' ');
  const hasEveryWord = (text: string): boolean => words.every((word) => text.includes(` ${word}`));
  const matches = searchEntries.filter(({ title, keywords }) => hasEveryWord(title + keywords));
  return [...new Set([...matches.filter(({ title }) => hasEveryWord(title)), ...matches])].map(({ note }) => note);
}
