import { getVerb, REFLEXIVE_PRONOUNS, removeAccents } from '@coach/spanish';
import complements from '../../data/language/complements.json';
import grammarWords from '../../data/language/grammarWords.json';
import {
  findAgreementGender,
  findContextGender,
  findGender,
  flipAgreement,
  flipObjectPronouns,
  isCopula,
} from './agreement';
import { splitsFixedExpression } from './fixedExpressions';
import { inflectAsPronominal, inflectLike, inflectTail } from './inflection';
import {
  findCliticStart,
  isInClass,
  isNonFiniteVerb,
  isOnlyVerb,
  listFiniteReadings,
  listLemmas,
  listPartsOfSpeech,
  listPersonalReadings,
  listVerbReadings,
  splitWords,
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

export function parseHeadword(text: string): Headword {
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
  const isVerbForm = listPersonalReadings(lemma).length > 0;
  return isVerbForm && !listPartsOfSpeech(lemma).some((partOfSpeech) => NONVERBAL_PARTS.includes(partOfSpeech));
}

/** In another person, or in a subordinate or negated clause, the form of a set phrase is an ordinary verb. */
function canBeSetPhrase(words: string[], index: number, lemma: string): boolean {
  return words[index] === lemma && !isInClass(words[findCliticStart(words, index) - 1], 'conjunctions', 'negators');
}

/**
 * A synonym can be listed without its article, and "el área" is feminine, so the dictionary is asked first.
 * A noun of either gender, such as "colega", has that of the words that agree with it.
 */
function hasOppositeGender(words: string[], startIndex: number, source: Headword, target: Headword): boolean {
  const genders = [
    findGender(source.lemma) ?? findAgreementGender(words, startIndex, source.words.length) ?? source.gender,
    findGender(target.lemma) ?? target.gender,
  ];
  return genders.includes('m') && genders.includes('f');
}

/** "Contento" is a predicate of estar and never of ser, and "rápidamente" replaces "rápido" only as an adverb. */
function fitsCopula(words: string[], index: number, source: Headword, target: Headword): boolean {
  const needsEstar = isInClass(target.lemma, 'estarAdjectives');
  if (!needsEstar && !isInClass(target.lemma, 'mannerAdverbs')) return true;
  const copula = words.slice(Math.max(index - 3, 0), index).findLast(isCopula);
  if (copula) return !listLemmas(copula).includes(grammarWords.be);
  return !needsEstar || isInClass(source.lemma, 'estarAdjectives');
}

/** "Duerme" is not a form of "dormirse". */
function lacksReflexivePronoun(words: string[], index: number, source: Headword): boolean {
  if (!isPronominal(source.words.join(' '))) return false;
  const pronouns = words
    .slice(Math.max(index - 4, 0), index + 1)
    .flatMap((word) => [word, ...(listVerbReadings(word)[0]?.pronouns ?? [])]);
  return !Object.values<string>(REFLEXIVE_PRONOUNS).some((pronoun) => pronouns.includes(pronoun));
}

function isSubjunctive(word: string): boolean {
  return listPartsOfSpeech(word)[0] === 'verb' && Boolean(listVerbReadings(word)[0]?.tense.endsWith('Subjunctive'));
}

const COMPLEMENT_PATTERNS = new Map(
  complements.flatMap(({ headwords, pattern }) =>
    headwords.map((headword) => [headword, new RegExp(`^(?:${pattern})(?: |$)`)]),
  ),
);

/** Some headwords restrict what follows them: "tratar de" needs an infinitive, which "intentar" does not. */
function acceptsComplement({ words }: Headword, followingWords: string[]): boolean {
  const headword = words.join(' ');
  if (isInClass(headword, 'indicativeAdverbs')) return !followingWords.some(isSubjunctive);
  return COMPLEMENT_PATTERNS.get(headword)?.test(followingWords.join(' ')) ?? true;
}

/** Whether the words from startIndex are a use of headword, and not a noun that looks like its verb or part of a longer expression. */
function isHeadwordAt(words: string[], startIndex: number, headword: Headword): boolean {
  const endIndex = startIndex + headword.words.length;
  if (headword.words.some((word, offset) => offset > 0 && words[startIndex + offset] !== word)) return false;
  if ((headword.isQuestion && endIndex < words.length) || splitsFixedExpression(words, startIndex, endIndex))
    return false;
  if (headword.gender || !getVerb(headword.lemma)) return true;

  const word = words[startIndex];
  const isVerb = isNonFiniteVerb(word) || isOnlyVerb(word) || listFiniteReadings(words, startIndex).length > 0;
  return isVerb && !lacksReflexivePronoun(words, startIndex, headword);
}

/** Whether target has the syntax that source has at startIndex. */
function canReplace(words: string[], startIndex: number, source: Headword, target: Headword): boolean {
  const [sourceLemma = '', targetLemma = ''] = [source.words[0], target.words[0]];
  const isPresent =
    target.words.length > source.words.length &&
    target.words.every((word, offset) => words[startIndex + offset] === word);
  if (isPresent || !fitsCopula(words, startIndex, source, target)) return false;
  if ([sourceLemma, targetLemma].some(isSetPhrase) && !canBeSetPhrase(words, startIndex, sourceLemma)) return false;
  if (!getVerb(sourceLemma) && !keepsSubject(words, startIndex, targetLemma)) return false;
  return acceptsComplement(target, words.slice(startIndex + source.words.length));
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
    .filter(
      ({ source, target }) => isHeadwordAt(words, startIndex, source) && canReplace(words, startIndex, source, target),
    )
    .flatMap(({ source, target }) => {
      const [sourceLemma = '', targetLemma = ''] = [source.words[0], target.words[0]];
      const isAdjective =
        !(source.gender ?? target.gender) && (word !== sourceLemma || listPartsOfSpeech(word).includes('adjective'));
      const context = {
        gender: isAdjective ? findContextGender(words, startIndex) : 'fixed',
        isClauseInitial: startIndex === 0 || words[startIndex - 1] === grammarWords.and,
      } as const;
      const form =
        inflectLike(word, sourceLemma, targetLemma, context) ??
        inflectAsPronominal(words, startIndex, sourceLemma, targetLemma);
      if (!form) return [];

      const isNoun = Boolean(source.gender ?? target.gender) || isInClass(words[startIndex - 1], 'articles');
      const changesGender = isNoun && hasOppositeGender(words, startIndex, source, target);
      const result = changesGender
        ? flipObjectPronouns(flipAgreement(words, startIndex, source.words.length), startIndex)
        : [...words];
      result.fill('', startIndex, startIndex + source.words.length)[startIndex] = [
        form,
        ...inflectTail(form, target.words),
      ].join(' ');
      return [result];
    });
}

export function isPronominal(headword: string): boolean {
  return /^\S+rse( |$)/.test(headword);
}
