import type { UiLang } from '@coach/domain';
import { normalizeForSearch, normalizeWords } from '@coach/spanish';
import { groupByKeys } from '../../../groupByKeys';
import { readSections } from '../../../readLines';

export type CueClass =
  /** Introduce a mentioned word: "the verb X". */
  | 'namingCues'
  /** Ask about a Spanish word on either side: "define X", "X definition". */
  | 'spanishCues'
  /** Ask about the Spanish word before them: "does X mean Y". */
  | 'meaningCues'
  /** Name a form or a property of a Spanish word: "the plural of X". */
  | 'grammarCues'
  /** Ask for a Spanish word: "how do you say X". */
  | 'translationCues'
  /** Name the Spanish language: "X in Spanish". */
  | 'languageCues'
  /** Make even a statement a question: "I don't understand X". */
  | 'doubtCues'
  /** Ask about a word, but occur in plain conversation too: "what is X", "use X". */
  | 'usageCues'
  /** Equate a word with its meaning: "is X a fruit". */
  | 'copulaCues'
  /** Tell where a word was met: "the sign says X". */
  | 'reportCues';

export const SPANISH_CUE_CLASSES: CueClass[] = ['spanishCues', 'meaningCues', 'grammarCues'];

/** Each is a section of data/LANGUAGE.txt. */
export type WordClass =
  | CueClass
  | 'articles'
  | 'functionWords'
  /** Function words that precede a verb: "I miss you", "to play". */
  | 'verbMarkers'
  /** Content words that are common in any request to a coach. */
  | 'chatWords'
  /** Greetings and thanks, which learners write in any language. They count only where they open a clause. */
  | 'smallTalk'
  /** Can be left out of any clause: "exactly", "please". */
  | 'fillers'
  /** Join two subjects: "X or Y". */
  | 'conjunctions'
  /** Stand for a word elsewhere in the message: "what does it mean". */
  | 'anaphors'
  /** Introduce a place or a person around the question: "at the market", "my boss". */
  | 'settingWords'
  /** Open a question or a request that may lack a question mark. */
  | 'questionWords'
  /** Overlap a cue and cancel it: "for example". */
  | 'idioms';

/** Token indexes; endIndex is exclusive. */
export interface TokenRange {
  startIndex: number;
  endIndex: number;
}

export interface ClassMatch extends TokenRange {
  wordClass: WordClass;
}

export interface WordText {
  /** In lower case, with its accents. */
  text: string;
  /** text without accents. */
  key: string;
}

export interface WrittenWord extends WordText {
  /** The index of the quotation that holds the word, or -1. */
  quotationIndex: number;
  /** The likeliest headword, in a Spanish message. */
  lemma?: string;
  startsClause: boolean;
  isCapitalized: boolean;
}

interface Entry {
  wordClass: WordClass;
  words: WordText[];
}

export function normalizeWord(word: string): WordText {
  return { text: normalizeWords(word), key: normalizeForSearch(word) };
}

function readEntries(lang: UiLang): Entry[] {
  return Object.entries(readSections(new URL(`data/${lang}.txt`, import.meta.url))).flatMap(([name, phrases]) =>
    phrases.map((phrase) => ({ wordClass: name as WordClass, words: phrase.split(' ').map(normalizeWord) })),
  );
}

function indexEntries(lang: UiLang): Map<string, Entry[]> {
  return groupByKeys(readEntries(lang), ({ words }) => words.slice(0, 1).map(({ key }) => key));
}

const ENTRIES_BY_FIRST_KEY = { en: indexEntries('en'), es: indexEntries('es'), pt: indexEntries('pt') };

function listCandidateEntries({ key, lemma = key }: WrittenWord, lang: UiLang): Entry[] {
  return [...new Set([key, normalizeForSearch(lemma)])].flatMap(
    (firstKey) => ENTRIES_BY_FIRST_KEY[lang].get(firstKey) ?? [],
  );
}

export function overlapsRange(left: TokenRange, right: TokenRange): boolean {
  return left.startIndex < right.endIndex && right.startIndex < left.endIndex;
}

/**
 * A Spanish headword stands for all its forms. An accent may be left out but not added, so the Portuguese "é" is not
 * the Spanish "e".
 */
function matchesEntry(entry: Entry, words: WrittenWord[], startIndex: number): boolean {
  if (entry.wordClass === 'smallTalk' && !words[startIndex]?.startsClause) return false;
  return entry.words.every(({ text, key }, offset) => {
    const word = words[startIndex + offset];
    return (word?.text === text || word?.text === key || word?.lemma === text) && (offset === 0 || !word.startsClause);
  });
}

/** "Dizer" asks for a translation, but not as the end of "quer dizer". */
function endsLongerCue(match: ClassMatch, matches: ClassMatch[]): boolean {
  const isCue = ({ wordClass }: ClassMatch): boolean => wordClass.endsWith('Cues');
  return (
    isCue(match) &&
    matches.some((cue) => isCue(cue) && cue.startIndex < match.startIndex && cue.endIndex === match.endIndex)
  );
}

/** Every occurrence of an entry of lang within one clause. */
export function findClassMatches(words: WrittenWord[], lang: UiLang): ClassMatch[] {
  const matches = words.flatMap((word, startIndex) =>
    listCandidateEntries(word, lang)
      .filter((entry) => matchesEntry(entry, words, startIndex))
      .map((entry) => ({ wordClass: entry.wordClass, startIndex, endIndex: startIndex + entry.words.length })),
  );
  const idioms = matches.filter(({ wordClass }) => wordClass === 'idioms');
  const isCancelled = (match: ClassMatch): boolean =>
    endsLongerCue(match, matches) || idioms.some((idiom) => overlapsRange(idiom, match));
  return [...idioms, ...matches.filter((match) => !isCancelled(match))];
}
