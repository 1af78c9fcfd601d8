import { memoize } from '@coach/domain';
import grammarWords from '../../data/language/grammarWords.json';
import { findGender, findOppositePersonNoun, guessGender } from './agreement';
import { isInClass, listGlosses, listLemmas, splitWords, type SentenceKey } from './words';

function isPersonNoun(word: string): boolean {
  return findOppositePersonNoun(word) !== undefined || listGlosses(word).some(({ entry }) => entry.gender === 'mf');
}

/**
 * The words that can name the person whom the noun at nounIndex describes: one in apposition
 * ("mi colega de trabajo Bia", "Bia, mi colega"), or the subject of ser ("ella es mi colega").
 */
function listReferentCandidates(words: string[], nounIndex: number): (string | undefined)[] {
  const isLink = (word: string): boolean =>
    isInClass(word, 'articles', 'determiners', 'preverbalAdverbs') || listLemmas(word).includes(grammarWords.be);
  const nounLength = words[nounIndex + 1] === grammarWords.of ? 3 : 1;
  return [words.slice(0, nounIndex).findLast((word) => !isLink(word)), words[nounIndex + nounLength]];
}

const findWordingReferentGender = memoize((wording: string): 'm' | 'f' | undefined => {
  const words = splitWords(wording);
  const candidates = words.flatMap((word, index) => (isPersonNoun(word) ? listReferentCandidates(words, index) : []));
  if (candidates.some((word) => isInClass(word, 'feminineReferents'))) return 'f';
  return candidates.some((word) => isInClass(word, 'masculineReferents')) ? 'm' : undefined;
});

/**
 * The gender of a name or pronoun that a person noun describes.
 * It is read from the author's wording, since a rewrite can move or omit the referent.
 */
export function findReferentGender({ wordings: [wording = ''] }: SentenceKey): 'm' | 'f' | undefined {
  return findWordingReferentGender(wording);
}

/** A noun of either gender is replaced only in the gender of its referent: "mi colega Bia" is not "mi compañero Bia". */
export function keepsReferentGender(word: string, replacement: string, key: SentenceKey): boolean {
  const referentGender = findReferentGender(key);
  const [noun = ''] = replacement.split(' ');
  if (!referentGender || findGender(word) || !findOppositePersonNoun(noun)) return true;
  return guessGender(noun) === referentGender;
}
