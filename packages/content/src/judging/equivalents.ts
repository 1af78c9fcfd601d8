import { memoizeWeakly } from '@coach/domain';
import { removeAccents } from '@coach/spanish';
import equivalentGroups from '../../data/language/equivalents.json';
import grammarWords from '../../data/language/grammarWords.json';
import senseGroups from '../../data/language/senseEquivalents.json';
import { getHeadword, listAllItems } from '../items';
import type { Item } from '../schemas';
import { keepsReferentGender } from './referents';
import {
  buildReplacementIndex,
  isPronominal,
  listReplacements,
  parseHeadword,
  type ReplacementIndex,
} from './replacements';
import { hasEnglishWord, isInClass, listPartsOfSpeech, spliceWords, type SentenceKey } from './words';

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

/** The words of a sense group are synonyms only in the sense that one of its English words gives them in the prompt. */
const getSenseIndex = memoizeWeakly((key: SentenceKey): ReplacementIndex =>
  buildReplacementIndex(
    senseGroups.filter(({ english }) => hasEnglishWord(key, english)).flatMap(({ spanish }) => listGroupPairs(spanish)),
  ),
);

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
    words.flatMap((word, startIndex) =>
      listReplacements(words, startIndex, index, answerLemmas).filter((result) =>
        keepsReferentGender(word, result[startIndex] ?? '', key),
      ),
    ),
  );
}

/** "Muy" and an adjective in -o or -a is also the adjective in -ísimo. */
export function rewriteSuperlatives(words: string[]): string[][] {
  return words.flatMap((word, index) => {
    const [, stem = '', ending] = (words[index - 1] === grammarWords.very && /^(.+[^iíe])([oa]s?)$/.exec(word)) || [];
    const superlative = `${removeAccents(stem).replace(/c$/, 'qu').replace(/g$/, 'gu')}ísim${ending}`;
    return stem && listPartsOfSpeech(superlative).length > 0 ? [spliceWords(words, index - 1, 2, superlative)] : [];
  });
}
