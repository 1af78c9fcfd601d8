import { distance } from 'fastest-levenshtein';
import { createLazyGetter, removeDuplicates } from '../collections';
import { findRegularizedForms } from './regularized';
import { normalizeForSearch } from '../text/normalize';
import type { Verb } from '../types';
import { getVerb, listVerbs } from '../verbs/lexicon';
import { listWordSplits } from './candidates';

const REFLEXIVE_INFINITIVE_PATTERN = /rse$/;
const MAX_EDIT_DISTANCE = 2;
/** A shorter word is two edits away from too many verbs. */
const MIN_LENGTH_FOR_MAX_DISTANCE = 5;

const listCandidateVerbs = createLazyGetter(() =>
  listVerbs()
    .filter((verb) => !verb.isRare)
    .map((verb) => ({ verb, infinitive: normalizeForSearch(verb.infinitive) })),
);

/** Lists the verbs that a misspelled infinitive or form may belong to, the closest and most frequent first. */
export function suggestVerbs(word: string, limit: number): Verb[] {
  const text = normalizeForSearch(word).replace(REFLEXIVE_INFINITIVE_PATTERN, 'r');
  if (text === '') return [];

  const maxDistance = text.length < MIN_LENGTH_FOR_MAX_DISTANCE ? 1 : MAX_EDIT_DISTANCE;
  const possibleInfinitives = removeDuplicates([text, ...listWordSplits(text).map(({ stem, group }) => stem + group)]);
  const nearVerbs = listCandidateVerbs()
    .map(({ verb, infinitive }) => ({
      verb,
      editDistance: Math.min(...possibleInfinitives.map((candidate) => distance(candidate, infinitive))),
    }))
    .filter(({ editDistance }) => editDistance <= maxDistance)
    .sort((left, right) => left.editDistance - right.editDistance)
    .map(({ verb }) => verb);

  const regularizedVerbs = findRegularizedForms(word).flatMap(({ infinitive }) => getVerb(infinitive) ?? []);
  return removeDuplicates([...regularizedVerbs, ...nearVerbs])
    .filter((verb) => !verb.isVulgar)
    .slice(0, limit);
}
