import adjectives from '../../data/classes/adjectives.json';
import adverbs from '../../data/classes/adverbs.json';
import conjunctions from '../../data/classes/conjunctions.json';
import determiners from '../../data/classes/determiners.json';
import markers from '../../data/classes/markers.json';
import nouns from '../../data/classes/nouns.json';
import phrases from '../../data/classes/phrases.json';
import prepositions from '../../data/classes/prepositions.json';
import pronouns from '../../data/classes/pronouns.json';
import verbs from '../../data/classes/verbs.json';

const MATCH_MODES = ['form', 'lemma', 'infinitive'] as const;

export interface WordClass extends ReadonlySet<string> {
  /** The property of a token that is looked up: its lower-case text, its lemma, or the infinitive of any reading. */
  matchBy: (typeof MATCH_MODES)[number];
}

/** The words of each phrase, indexed by its first word, with the longest phrase first. */
export type PhraseClass = ReadonlyMap<string, string[][]>;

interface WordClassEntry {
  matchBy: string;
  words: string[];
  /** The names of classes in the same file whose words also belong to this one. */
  includes?: string[];
}

function mapEntries<Name extends string, Entry, Result>(
  entries: Record<Name, Entry>,
  convertEntry: (entry: Entry) => Result,
): Record<Name, Result> {
  const results = Object.entries<Entry>(entries).map(([name, entry]) => [name, convertEntry(entry)]);
  return Object.fromEntries(results) as Record<Name, Result>;
}

function listClassWords({ words, includes = [] }: WordClassEntry, entries: Record<string, WordClassEntry>): string[] {
  const includedWords = includes.flatMap((name) => {
    if (!entries[name]) throw new Error(`includes must name a class of the same file, received "${name}"`);
    return listClassWords(entries[name], entries);
  });
  return [...words, ...includedWords];
}

export function createWordClasses<Name extends string>(entries: Record<Name, WordClassEntry>): Record<Name, WordClass> {
  return mapEntries(entries, (entry) => {
    const matchBy = MATCH_MODES.find((mode) => mode === entry.matchBy);
    if (!matchBy) throw new Error(`matchBy must be one of ${MATCH_MODES.join(', ')}, received "${entry.matchBy}"`);
    return Object.assign(new Set(listClassWords(entry, entries)), { matchBy });
  });
}

function createPhraseClass(entry: { phrases: string[] }): PhraseClass {
  const phrasesByFirstWord = new Map<string, string[][]>();
  for (const phrase of entry.phrases.toSorted((left, right) => right.length - left.length)) {
    const words = phrase.split(' ');
    const [firstWord = ''] = words;
    phrasesByFirstWord.set(firstWord, [...(phrasesByFirstWord.get(firstWord) ?? []), words]);
  }
  return phrasesByFirstWord;
}

export const ADJECTIVES = createWordClasses(adjectives);
export const ADVERBS = createWordClasses(adverbs);
export const CONJUNCTIONS = createWordClasses(conjunctions);
export const DETERMINERS = createWordClasses(determiners);
/** Words of mixed parts of speech that signal a language or a construction. */
export const MARKERS = createWordClasses(markers);
export const NOUNS = createWordClasses(nouns);
export const PREPOSITIONS = createWordClasses(prepositions);
export const PRONOUNS = createWordClasses(pronouns);
export const VERBS = createWordClasses(verbs);
export const PHRASES = mapEntries(phrases, createPhraseClass);
