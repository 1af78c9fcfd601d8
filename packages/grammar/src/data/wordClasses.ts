import { ENTRY_TAGS, listEntries } from '@coach/dictionary';
import adjectives from '../../data/classes/adjectives.json';
import adverbs from '../../data/classes/adverbs.json';
import conjunctions from '../../data/classes/conjunctions.json';
import determiners from '../../data/classes/determiners.json';
import markers from '../../data/classes/markers.json';
import nouns from '../../data/classes/nouns.json';
import phrases from '../../data/classes/phrases.json';
import prepositions from '../../data/classes/prepositions.json';
import pronouns from '../../data/classes/pronouns.json';
import punctuation from '../../data/classes/punctuation.json';
import verbs from '../../data/classes/verbs.json';
import { groupBy, mapValues } from '../collections';
import { parseField, resolveField } from './tables';

const MATCH_MODES = ['form', 'lemma', 'infinitive'] as const;

export class WordClass extends Set<string> {
  /** matchBy names what is looked up for a token: its lower-case text, its lemma, or the infinitive of any reading. */
  constructor(
    words: string[],
    readonly matchBy: (typeof MATCH_MODES)[number],
  ) {
    super(words);
  }
}

/** The words of each phrase, indexed by its first word, with the longest phrase first. */
export type PhraseClass = ReadonlyMap<string, string[][]>;

interface WordClassEntry {
  matchBy: string;
  words: string[];
  /** The names of classes in the same file whose words also belong to this one. */
  includes?: string[];
  /** The headwords of the dictionary that have this tag also belong to the class. */
  dictionaryTag?: string;
}

const HEADWORDS_BY_TAG = groupBy(
  listEntries().flatMap(({ es, tags }) => tags.map((tag) => ({ es, tag }))),
  ({ tag }) => tag,
);

function listTaggedWords(tag: string): string[] {
  return (HEADWORDS_BY_TAG.get(parseField(tag, ENTRY_TAGS)) ?? []).map(({ es }) => es);
}

function listClassWords(
  { words, includes = [], dictionaryTag }: WordClassEntry,
  entries: Record<string, WordClassEntry>,
): string[] {
  const includedWords = includes.flatMap((name) => listClassWords(resolveField(name, entries), entries));
  return [...words, ...includedWords, ...(dictionaryTag ? listTaggedWords(dictionaryTag) : [])];
}

function createWordClasses<Name extends string>(entries: Record<Name, WordClassEntry>): Record<Name, WordClass> {
  return mapValues(
    entries,
    (entry) => new WordClass(listClassWords(entry, entries), parseField(entry.matchBy, MATCH_MODES)),
  );
}

function createPhraseClass(entry: { phrases: string[] }): PhraseClass {
  const phrasesByLength = entry.phrases
    .map((phrase) => phrase.split(' '))
    .sort((left, right) => right.length - left.length);
  return groupBy(phrasesByLength, ([firstWord = '']) => firstWord);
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
export const PUNCTUATION = createWordClasses(punctuation);
export const VERBS = createWordClasses(verbs);
export const PHRASES = mapValues(phrases, createPhraseClass);
