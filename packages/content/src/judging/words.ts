import { memoize } from '@coach/domain';
import { analyzeVerbForm, findLemmaCandidates, normalizeWords, removeAccents, type VerbReading } from '@coach/spanish';
import wordClasses from '../../data/language/wordClasses.json';
import { findGlosses } from '../glosses';

/** What the prompt of a sentence says about its translation. */
export interface SentenceKey {
  /** The author's wordings, with their choices unexpanded. */
  wordings: string[];
  /** The English prompt, which shows the subject and the aspect whatever the learner's language is. */
  english: string;
  /** False for a Portuguese prompt, which shows the gender of other people. */
  isGenderOpen: boolean;
  isAddressOpen: boolean;
}

/**
 * Lists the sentences that differ from words by one mechanical change and are as right as words.
 * An element of a result may be empty or hold several words. A change that adds a word outside answerLemmas may be skipped.
 */
export type Rewrite = (words: string[], key: SentenceKey, answerLemmas: Set<string>) => string[][];

export function splitWords(text: string): string[] {
  return normalizeWords(text).split(' ').filter(Boolean);
}

export function isInClass(word: string | undefined, ...classNames: (keyof typeof wordClasses)[]): boolean {
  return word !== undefined && classNames.some((className) => wordClasses[className].includes(word));
}

export const listVerbReadings = memoize((text: string | undefined) =>
  analyzeVerbForm(text ?? '').filter(({ isExact }) => isExact),
);

export const listGlosses = memoize((word: string) => findGlosses(word));

export const listPartsOfSpeech = memoize((word: string | undefined) =>
  listGlosses(word ?? '').map(({ entry }) => entry.partOfSpeech),
);

export const listLemmas = memoize((word: string) => [
  ...new Set([...findLemmaCandidates(word), ...listVerbReadings(word).map(({ infinitive }) => infinitive)]),
]);

const normalizeEnglish = memoize((text: string) => ` ${text.toLowerCase().replace(/[^a-z]+/g, ' ')} `);

const createWordPattern = memoize((alternatives: string) => new RegExp(` (?:${alternatives}) `));

/** The finite readings of the word at index, unless its position shows that it is not a verb. */
export function listFiniteReadings(words: string[], index: number): VerbReading[] {
  if (isInClass(words[index], 'nonVerbs') || isInClass(words[index - 1], 'determiners', 'prepositions')) return [];
  if (isInClass(words[index - 1], 'articles') && isInClass(words[index - 2], 'prepositions')) return [];
  const followsVerb = listPartsOfSpeech(words[index - 1])[0] === 'verb';
  if (followsVerb && listPartsOfSpeech(words[index]).includes('noun')) return [];
  return listVerbReadings(words[index]).filter(({ person }) => person);
}

/** The index of the first of the object pronouns before the verb at verbIndex. */
export function findCliticStart(words: string[], verbIndex: number): number {
  return isInClass(words[verbIndex - 1], 'clitics') ? findCliticStart(words, verbIndex - 1) : verbIndex;
}

/** The indexes before a verb at which a subject or an adverbial can stand. Nothing separates "no" from its verb. */
export function listPreverbalIndexes(words: string[], verbIndex: number): number[] {
  const indexes = [findCliticStart(words, verbIndex)];
  for (let index = findCliticStart(words, verbIndex); isInClass(words[index - 1], 'preverbalAdverbs'); index--)
    indexes.push(index - 1);
  return indexes.filter((index) => words[index - 1] !== 'no' || words[index] === 'no');
}

export function spliceWords(words: string[], index: number, deleteCount: number, ...newWords: string[]): string[] {
  return [...words.slice(0, index), ...newWords, ...words.slice(index + deleteCount)];
}

/** alternatives is a list of lower-case words or phrases, separated by "|". */
export function hasEnglishWord({ english }: SentenceKey, alternatives: string): boolean {
  const text = normalizeEnglish(english);
  return createWordPattern(alternatives).test(text);
}

/** Whether the two lists have the same words in any order, accents aside. */
export function isPermutation(leftWords: string[], rightWords: string[]): boolean {
  const sortWords = (words: string[]): string => words.map(removeAccents).sort().join(' ');
  return leftWords.length === rightWords.length && sortWords(leftWords) === sortWords(rightWords);
}
