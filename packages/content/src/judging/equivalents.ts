import { findLemmaCandidates, getVerb } from '@coach/spanish';
import equivalentGroups from '../../data/language/equivalents.json';
import { getHeadword, listAllItems } from '../items';
import type { Item } from '../schemas';
import { flipAgreement } from './genderRewrites';
import { inflectLike } from './inflection';
import { listVerbReadings, splitWords } from './words';

/** A dictionary form of one or more words. Its first word inflects. */
interface Headword {
  words: string[];
  /** Set for a noun. */
  gender?: 'm' | 'f';
}

export type ReplacementIndex = Map<string, { source: Headword; target: Headword }[]>;

const ARTICLE_GENDERS: Partial<Record<string, 'm' | 'f'>> = { el: 'm', los: 'm', la: 'f', las: 'f' };

function parseHeadword(text: string): Headword {
  const words = splitWords(text.replace('el/la ', ''));
  const gender = ARTICLE_GENDERS[words[0] ?? ''];
  return { words: gender ? words.slice(1) : words, gender };
}

/** Indexes [source, target] pairs of headwords by the first word of source. */
export function buildReplacementIndex(pairs: [string, string][]): ReplacementIndex {
  const index: ReplacementIndex = new Map();
  for (const [sourceText, targetText] of pairs) {
    const source = parseHeadword(sourceText);
    const [firstWord = ''] = source.words;
    const lemma = getVerb(firstWord)?.infinitive ?? firstWord;
    index.set(lemma, [...(index.get(lemma) ?? []), { source, target: parseHeadword(targetText) }]);
  }
  return index;
}

/** Each way to replace the headword that starts at startIndex, with agreement. Results have the indexes of words. */
export function listReplacements(words: string[], startIndex: number, index: ReplacementIndex): string[][] {
  const word = words[startIndex] ?? '';
  const lemmas = new Set([...findLemmaCandidates(word), ...listVerbReadings(word).map(({ infinitive }) => infinitive)]);
  return [...lemmas]
    .flatMap((lemma) => index.get(lemma) ?? [])
    .flatMap(({ source, target }) => {
      const [sourceLemma = '', ...sourceTail] = source.words;
      const [targetLemma = '', ...targetTail] = target.words;
      if (sourceTail.some((tailWord, offset) => words[startIndex + 1 + offset] !== tailWord)) return [];
      const form = inflectLike(word, sourceLemma, targetLemma, !source.gender);
      if (!form) return [];

      const changesGender = source.gender && target.gender && source.gender !== target.gender;
      const result = changesGender ? flipAgreement(words, startIndex, source.words.length) : [...words];
      result.fill('', startIndex, startIndex + source.words.length)[startIndex] = [form, ...targetTail].join(' ');
      return [result];
    });
}

/** A pronoun's variant, such as vos, also changes the verb, which rewriteAddress does. */
function listItemPairs(item: Item): [string, string][] {
  if (item.partOfSpeech === 'pronoun') return [];
  return [...(item.variants ?? []), ...(item.synonyms ?? [])].map((equivalent) => [getHeadword(item), equivalent]);
}

function listGroupPairs(group: string[]): [string, string][] {
  return group.flatMap((source) =>
    group.filter((target) => target !== source).map((target): [string, string] => [source, target]),
  );
}

let equivalentIndex: ReplacementIndex | undefined;

/** A regional variant or a synonym can replace a word, in the same form. */
export function rewriteEquivalents(words: string[]): string[][] {
  const index = (equivalentIndex ??= buildReplacementIndex([
    ...listAllItems().flatMap(listItemPairs),
    ...equivalentGroups.flatMap(listGroupPairs),
  ]));
  return words.flatMap((_, startIndex) => listReplacements(words, startIndex, index));
}
