import { getVerb, removeAccents } from '@coach/spanish';
import complements from '../../data/language/complements.json';
import equivalentGroups from '../../data/language/equivalents.json';
import grammarWords from '../../data/language/grammarWords.json';
import senseGroups from '../../data/language/senseEquivalents.json';
import { getHeadword, listAllItems } from '../items';
import type { Item } from '../schemas';
import { findContextGender, findGender, flipAgreement, flipObjectPronouns } from './agreement';
import { splitsFixedExpression } from './fixedExpressions';
import { inflectAsPronominal, inflectLike } from './inflection';
import {
  findCliticStart,
  hasEnglishWord,
  isInClass,
  listLemmas,
  listPartsOfSpeech,
  listVerbReadings,
  spliceWords,
  splitWords,
  type SentenceKey,
} from './words';

/** A dictionary form of one or more words. Its first word inflects. */
interface Headword {
  words: string[];
  /** Of the first word. For a pronominal verb it is the plain infinitive. */
  lemma: string;
  /** Set for a noun. */
  gender?: 'm' | 'f';
  /** A whole question has a synonym only when no word follows it. */
  isQuestion: boolean;
}

export type ReplacementIndex = Map<string, { source: Headword; target: Headword }[]>;

const ARTICLE_GENDERS = grammarWords.articleGenders as Partial<Record<string, 'm' | 'f'>>;
const NONVERBAL_PARTS = ['noun', 'adjective', 'adverb', 'preposition', 'determiner'];

function parseHeadword(text: string): Headword {
  const allWords = splitWords(text.replace('el/la ', ''));
  const gender = ARTICLE_GENDERS[allWords[0] ?? ''];
  const words = gender ? allWords.slice(1) : allWords;
  const [firstWord = ''] = words;
  return { words, lemma: getVerb(firstWord)?.infinitive ?? firstWord, gender, isQuestion: text.endsWith('?') };
}

/** Indexes [source, target] pairs of headwords by the first word of source. */
export function buildReplacementIndex(pairs: [string, string][]): ReplacementIndex {
  const index: ReplacementIndex = new Map();
  for (const [sourceText, targetText] of pairs) {
    const source = parseHeadword(sourceText);
    index.set(source.lemma, [...(index.get(source.lemma) ?? []), { source, target: parseHeadword(targetText) }]);
  }
  return index;
}

/** Beside a stressed pronoun, a conjugated phrase needs a replacement in the same person: "yo quisiera" is not "yo me gustaría". */
function keepsSubject(words: string[], startIndex: number, replacement: string): boolean {
  const previousWord = words.slice(0, startIndex).findLast((word) => !isInClass(word, 'preverbalAdverbs'));
  if (![previousWord, words[startIndex + 1]].some((word) => isInClass(word, 'stressedPronouns'))) return true;
  const getPerson = (word = ''): string | undefined =>
    isInClass(word, 'clitics') ? word : listVerbReadings(word)[0]?.person;
  return getPerson(words[startIndex]) === getPerson(replacement);
}

/** A set phrase such as "quisiera" or "perdone" is a finite verb form. */
function isSetPhrase(lemma: string): boolean {
  const isVerbForm = listVerbReadings(lemma).some(({ person }) => person);
  return isVerbForm && !listPartsOfSpeech(lemma).some((partOfSpeech) => NONVERBAL_PARTS.includes(partOfSpeech));
}

/** In another person, or in a subordinate or negated clause, the form of a set phrase is an ordinary verb. */
function canBeSetPhrase(words: string[], index: number, lemma: string): boolean {
  return words[index] === lemma && !isInClass(words[findCliticStart(words, index) - 1], 'conjunctions', 'negators');
}

/** A synonym can be listed without its article, and "el área" is feminine, so the dictionary is asked first. */
function hasOppositeGender(source: Headword, target: Headword): boolean {
  const genders = [source, target].map(({ lemma, gender }) => findGender(lemma) ?? gender);
  return genders.includes('m') && genders.includes('f');
}

function followsSer(words: string[], index: number): boolean {
  return words.slice(Math.max(index - 2, 0), index).some((word) => listLemmas(word).includes(grammarWords.be));
}

const COMPLEMENT_PATTERNS = new Map(
  complements.flatMap(({ headwords, pattern }) =>
    headwords.map((headword) => [headword, new RegExp(`^(?:${pattern})(?: |$)`)]),
  ),
);

/** Some headwords restrict what follows them: "tratar de" needs an infinitive, which "intentar" does not. */
function acceptsComplement({ words }: Headword, followingWords: string[]): boolean {
  return COMPLEMENT_PATTERNS.get(words.join(' '))?.test(followingWords.join(' ')) ?? true;
}

/** Each way to replace the headword that starts at startIndex, with agreement. Results have the indexes of words. */
export function listReplacements(
  words: string[],
  startIndex: number,
  index: ReplacementIndex,
  targetLemmas?: Set<string>,
): string[][] {
  const word = words[startIndex] ?? '';
  return listLemmas(word)
    .flatMap((lemma) => index.get(lemma) ?? [])
    .filter(({ target }) => targetLemmas?.has(removeAccents(target.lemma)) ?? true)
    .flatMap(({ source, target }) => {
      const [sourceLemma = '', ...sourceTail] = source.words;
      const [targetLemma = '', ...targetTail] = target.words;
      if (sourceTail.some((tailWord, offset) => words[startIndex + 1 + offset] !== tailWord)) return [];
      if (isInClass(targetLemma, 'estarAdjectives') && followsSer(words, startIndex)) return [];
      const endIndex = startIndex + source.words.length;
      if (source.isQuestion && endIndex < words.length) return [];
      if (splitsFixedExpression(words, startIndex, endIndex) || !acceptsComplement(target, words.slice(endIndex)))
        return [];
      if ([sourceLemma, targetLemma].some(isSetPhrase) && !canBeSetPhrase(words, startIndex, sourceLemma)) return [];
      if (!getVerb(sourceLemma) && !keepsSubject(words, startIndex, targetLemma)) return [];
      const isAdjective = !source.gender && (word !== sourceLemma || listPartsOfSpeech(word).includes('adjective'));
      const context = {
        gender: isAdjective ? findContextGender(words, startIndex) : 'fixed',
        isClauseInitial: startIndex === 0 || words[startIndex - 1] === grammarWords.and,
      } as const;
      const form =
        inflectLike(word, sourceLemma, targetLemma, context) ??
        inflectAsPronominal(words, startIndex, sourceLemma, targetLemma);
      if (!form) return [];

      const isNoun = Boolean(source.gender ?? target.gender) || isInClass(words[startIndex - 1], 'articles');
      const changesGender = isNoun && hasOppositeGender(source, target);
      const result = changesGender
        ? flipObjectPronouns(flipAgreement(words, startIndex, source.words.length), startIndex)
        : [...words];
      result.fill('', startIndex, startIndex + source.words.length)[startIndex] = [form, ...targetTail].join(' ');
      return [result];
    });
}

function isPronominal(headword: string): boolean {
  return /^\S+rse( |$)/.test(headword);
}

function isPlural(headword: string): boolean {
  return isInClass(headword.split(' ')[0], 'pluralOpeners');
}

/**
 * A pronoun's variant, such as vos, changes the verb, and so does one in another number. A determiner's is a short form,
 * and a pronominal verb's can need a preposition.
 */
function listItemPairs(item: Item): [string, string][] {
  if (item.partOfSpeech === 'pronoun' || item.partOfSpeech === 'determiner') return [];
  return [...(item.variants ?? []), ...(item.synonyms ?? [])]
    .filter((equivalent) => isPronominal(equivalent) === isPronominal(item.es) || item.kind !== 'verb')
    .filter((equivalent) => isPlural(equivalent) === isPlural(getHeadword(item)))
    .map((equivalent) => [getHeadword(item), equivalent]);
}

function listGroupPairs(group: string[]): [string, string][] {
  return group.flatMap((source) =>
    group.filter((target) => target !== source).map((target): [string, string] => [source, target]),
  );
}

let equivalentIndex: ReplacementIndex | undefined;
const senseIndexes = new WeakMap<SentenceKey, ReplacementIndex>();

/** The words of a sense group are synonyms only in the sense that one of its English words gives them in the prompt. */
function getSenseIndex(key: SentenceKey): ReplacementIndex {
  const index =
    senseIndexes.get(key) ??
    buildReplacementIndex(
      senseGroups
        .filter(({ english }) => hasEnglishWord(key, english))
        .flatMap(({ spanish }) => listGroupPairs(spanish)),
    );
  senseIndexes.set(key, index);
  return index;
}

/** A pair that a sense group lists holds only in that sense, even when an item gives it as a synonym. */
function listUnconditionalPairs(): [string, string][] {
  const getPairKey = (pair: string[]): string => pair.map((text) => parseHeadword(text).words.join(' ')).join('|');
  const sensePairKeys = new Set(senseGroups.flatMap(({ spanish }) => listGroupPairs(spanish)).map(getPairKey));
  const itemPairs = listAllItems()
    .flatMap(listItemPairs)
    .filter((pair) => !sensePairKeys.has(getPairKey(pair)));
  return [...itemPairs, ...equivalentGroups.flatMap(listGroupPairs)];
}

export function loadEquivalents(): ReplacementIndex {
  return (equivalentIndex ??= buildReplacementIndex(listUnconditionalPairs()));
}

/** A regional variant or a synonym can replace a word, in the same form. */
export function rewriteEquivalents(words: string[], key: SentenceKey, answerLemmas: Set<string>): string[][] {
  return [loadEquivalents(), getSenseIndex(key)].flatMap((index) =>
    words.flatMap((_, startIndex) => listReplacements(words, startIndex, index, answerLemmas)),
  );
}

/** "Muy" and an adjective in -o or -a is also the adjective in -ísimo. */
export function rewriteSuperlatives(words: string[]): string[][] {
  return words.flatMap((word, index) => {
    const [, stem, ending] = (words[index - 1] === grammarWords.very && /^(.+[^iíe])([oa]s?)$/.exec(word)) || [];
    const superlative = `${stem?.replace(/c$/, 'qu').replace(/g$/, 'gu')}ísim${ending}`;
    return stem && listPartsOfSpeech(superlative).length > 0 ? [spliceWords(words, index - 1, 2, superlative)] : [];
  });
}
