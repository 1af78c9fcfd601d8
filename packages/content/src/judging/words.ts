import { memoize, type TextSpan } from '@coach/domain';
import {
  analyzeVerbForm,
  findLemmaCandidates,
  normalizeWords,
  REFLEXIVE_PRONOUNS,
  removeAccents,
  type VerbReading,
} from '@coach/spanish';
import grammarWords from '../../data/language/grammarWords.json';
import promptPatterns from '../../data/language/promptPatterns.json';
import wordClasses from '../../data/language/wordClasses.json';
import { findGlosses } from '../glosses';

/** What the prompt of a sentence says about its translation. */
export interface SentenceKey {
  /** The author's wordings, with their choices unexpanded. */
  wordings: string[];
  /** The English prompt, which shows the subject and the aspect whatever the learner's language is. */
  english: string;
  /** Set when the learner read the Portuguese prompt, which leaves other choices open than the English one. */
  portuguese?: string;
  /** False for a Portuguese prompt, which shows the gender of other people. */
  isGenderOpen: boolean;
  isAddressOpen: boolean;
  /** The sentence that the learner must change. It is not an answer, even when it translates the prompt. */
  source?: string;
}

/**
 * Lists the sentences that differ from words by one mechanical change and are as right as words.
 * An element of a result may be empty or hold several words. A change that adds a word outside answerLemmas may be skipped.
 */
export type Rewrite = (words: string[], key: SentenceKey, answerLemmas: Set<string>) => string[][];

export function splitWords(text: string): string[] {
  return normalizeWords(text).split(' ').filter(Boolean);
}

/** A regular expression that matches source as whole words. */
export function createPhrasePattern(source: string): RegExp {
  return new RegExp(`(?<=^| )(?:${source})(?= |$)`, 'g');
}

/** The word indexes of each match of pattern in text, whose words are separated by single spaces. */
export function listPhraseSpans(text: string, pattern: RegExp): TextSpan[] {
  if (text.search(pattern) < 0) return [];
  return [...text.matchAll(pattern)].map(({ 0: phrase, index }) => {
    const start = text.slice(0, index).split(' ').length - 1;
    return { start, end: start + phrase.split(' ').length };
  });
}

const getWordClass = memoize((className: keyof typeof wordClasses) => new Set(wordClasses[className]));

export function isInClass(word: string | undefined, ...classNames: (keyof typeof wordClasses)[]): boolean {
  return word !== undefined && classNames.some((className) => getWordClass(className).has(word));
}

export const listVerbReadings = memoize((text: string | undefined) =>
  analyzeVerbForm(text ?? '').filter(({ isExact }) => isExact),
);

export const listGlosses = memoize((word: string) => findGlosses(word));

export const listPartsOfSpeech = memoize((word: string | undefined) =>
  listGlosses(word ?? '').map(({ entry }) => entry.partOfSpeech),
);

export function isOnlyVerb(word: string | undefined): boolean {
  return listPartsOfSpeech(word).every((partOfSpeech) => partOfSpeech === 'verb');
}

export const listLemmas = memoize((word: string) => [
  ...new Set([...findLemmaCandidates(word), ...listVerbReadings(word).map(({ infinitive }) => infinitive)]),
]);

const normalizePrompt = memoize((text: string) => ` ${text.toLowerCase().replace(/[^a-zà-ü]+/g, ' ')} `);

const createWordPattern = memoize((alternatives: string) => new RegExp(` (?:${alternatives}) `));

export const listPersonalReadings = memoize((word: string | undefined) =>
  listVerbReadings(word).filter(({ person }) => person),
);

export function isNonFiniteVerb(word: string | undefined): boolean {
  return listVerbReadings(word).some(({ person }) => !person);
}

/** The finite readings of the word at index, unless its position shows that it is not a verb. */
export function listFiniteReadings(words: string[], index: number): VerbReading[] {
  const readings = listPersonalReadings(words[index]);
  if (readings.length === 0) return readings;
  if (isInClass(words[index], 'nonVerbs') || isInClass(words[index - 1], 'determiners', 'prepositions')) return [];
  if (isInClass(words[index - 1], 'articles') && isInClass(words[index - 2], 'prepositions')) return [];
  const followsVerb = listPartsOfSpeech(words[index - 1])[0] === 'verb';
  if (followsVerb && (listPartsOfSpeech(words[index]).includes('noun') || isInClass(words[index], 'comparisonMarkers')))
    return [];
  if (isFormOfClass(words[index - 1], 'linkingVerbs') && listPartsOfSpeech(words[index]).includes('adjective'))
    return [];
  return readings;
}

/** Stricter than listFiniteReadings: after la, los or las, a word that can be a noun is one. */
export function isFiniteVerb(words: string[], index: number): boolean {
  if (listFiniteReadings(words, index).length === 0 || isParticipleOfPerfect(words, index)) return false;
  const canBeNoun = listPartsOfSpeech(words[index]).includes('noun');
  return !(canBeNoun && isInClass(words[index - 1], 'articles'));
}

export function listVerbIndexes(words: string[]): number[] {
  return [...words.keys()].filter((index) => isFiniteVerb(words, index));
}

export function isParticipleOfPerfect(words: string[], index: number): boolean {
  return (
    listVerbReadings(words[index]).some(({ tense }) => tense === 'pastParticiple') &&
    listVerbReadings(words[index - 1]).some(({ infinitive }) => infinitive === grammarWords.perfectAuxiliary)
  );
}

export function isFormOfClass(word: string | undefined, className: keyof typeof wordClasses): boolean {
  return listVerbReadings(word).some(({ infinitive }) => isInClass(infinitive, className));
}

export function findInfinitiveOrGerund(word: string | undefined): VerbReading | undefined {
  return listVerbReadings(word).find(({ tense }) => tense === 'infinitive' || tense === 'gerund');
}

/** The index of the last verb of the periphrasis that starts at verbIndex, such as "llamar" in "voy a llamar". */
export function findMainVerbIndex(words: string[], verbIndex: number): number {
  const nextIndex = verbIndex + (isInClass(words[verbIndex + 1], 'verbLinks') ? 2 : 1);
  const isAuxiliary =
    isParticipleOfPerfect(words, nextIndex) ||
    (isFormOfClass(words[verbIndex], 'cliticClimbingVerbs') && findInfinitiveOrGerund(words[nextIndex]));
  return isAuxiliary ? findMainVerbIndex(words, nextIndex) : verbIndex;
}

/** The index of the first of the object pronouns before the verb at verbIndex. */
export function findCliticStart(words: string[], verbIndex: number): number {
  return isInClass(words[verbIndex - 1], 'clitics') ? findCliticStart(words, verbIndex - 1) : verbIndex;
}

/** Whether the verb at verbIndex has a reflexive pronoun, attached to it or placed before its periphrasis. */
export function isReflexiveVerb(words: string[], verbIndex: number): boolean {
  const startIndex = words.findIndex(
    (_, index) => index === verbIndex || findMainVerbIndex(words, index) === verbIndex,
  );
  const pronouns = [
    ...words.slice(findCliticStart(words, startIndex), startIndex),
    ...words.slice(startIndex, verbIndex + 1).flatMap((word) => listVerbReadings(word)[0]?.pronouns ?? []),
  ];
  return Object.values(REFLEXIVE_PRONOUNS).some((pronoun) => pronouns.includes(pronoun));
}

/** The indexes before a verb at which a subject or an adverbial can stand. Nothing separates "no" from its verb. */
export function listPreverbalIndexes(words: string[], verbIndex: number): number[] {
  const indexes = [findCliticStart(words, verbIndex)];
  for (let index = findCliticStart(words, verbIndex); isInClass(words[index - 1], 'preverbalAdverbs'); index--)
    indexes.push(index - 1);
  return indexes.filter((index) => words[index - 1] !== grammarWords.not || words[index] === grammarWords.not);
}

export function spliceWords(words: string[], index: number, deleteCount: number, ...newWords: string[]): string[] {
  return [...words.slice(0, index), ...newWords, ...words.slice(index + deleteCount)];
}

/** alternatives is a list of lower-case words or phrases, separated by "|". */
export function hasPromptWord(prompt: string, alternatives: string): boolean {
  return createWordPattern(alternatives).test(normalizePrompt(prompt));
}

export function hasEnglishWord({ english }: SentenceKey, alternatives: string): boolean {
  return hasPromptWord(english, alternatives);
}

const createPromptPattern = memoize((name: keyof typeof promptPatterns) => new RegExp(promptPatterns[name], 'i'));

/** The first part of the English prompt that has the named construction. */
export function findInPrompt({ english }: SentenceKey, name: keyof typeof promptPatterns): string | undefined {
  return createPromptPattern(name).exec(english)?.[0];
}

/** Whether the two lists have the same words in any order, accents aside. */
export function isPermutation(leftWords: string[], rightWords: string[]): boolean {
  const sortWords = (words: string[]): string => words.map(removeAccents).sort().join(' ');
  return leftWords.length === rightWords.length && sortWords(leftWords) === sortWords(rightWords);
}
