import { memoize } from '@coach/domain';
import { getFeminine, getPlural } from '@coach/spanish';
import feminineForms from '../../data/language/feminineForms.json';
import grammarWords from '../../data/language/grammarWords.json';
import wordClasses from '../../data/language/wordClasses.json';
import {
  isFormOfClass,
  isInClass,
  isReflexiveVerb,
  listFiniteReadings,
  listGlosses,
  listPartsOfSpeech,
  listVerbReadings,
} from './words';

type GenderPair = [masculine: string, feminine: string];

function listGenderPairs(lemma: string): GenderPair[] {
  const feminine = getFeminine(lemma);
  return [
    [lemma, feminine],
    [getPlural(lemma), getPlural(feminine)],
  ];
}

function findOppositeForm(word: string, pairs: GenderPair[]): string | undefined {
  const pair = pairs.find((forms) => forms.includes(word));
  return pair && (pair[0] === word ? pair[1] : pair[0]);
}

const DETERMINER_PAIRS: GenderPair[] = Object.entries(feminineForms);
const PERSON_NOUN_PAIRS = wordClasses.personNouns.flatMap(listGenderPairs);

export const findOppositePersonNoun = memoize((word: string) => findOppositeForm(word, PERSON_NOUN_PAIRS));

function findOppositeAdjective(word: string): string | undefined {
  const lemmas = listGlosses(word).flatMap(({ entry }) => (entry.partOfSpeech === 'adjective' ? entry.es : []));
  // A participle in -o can belong to a perfect tense, which does not agree.
  const isAgreeingParticiple = !word.endsWith('o') && listVerbReadings(word)[0]?.tense === 'pastParticiple';
  return findOppositeForm(
    word,
    (isAgreeingParticiple ? [word.replace(/[ao]s?$/, 'o')] : lemmas).flatMap(listGenderPairs),
  );
}

/** A determiner, an adjective or a noun for a person in the other gender. Undefined for any other word. */
export function findOppositeGender(word: string): string | undefined {
  return findOppositeForm(word, DETERMINER_PAIRS) ?? findOppositePersonNoun(word) ?? findOppositeAdjective(word);
}

/** The gender of a determiner, or of a noun that shows one. */
export function findGender(word = ''): 'm' | 'f' | undefined {
  const pair = DETERMINER_PAIRS.find((forms) => forms.includes(word));
  if (pair) return pair[0] === word ? 'm' : 'f';
  const { gender, es = '' } = listGlosses(word).find(({ entry }) => entry.partOfSpeech !== 'phrase')?.entry ?? {};
  if (gender && listGenderPairs(es).some(([masculine, feminine]) => word === feminine && word !== masculine))
    return 'f';
  return gender === 'mf' ? undefined : gender;
}

/** The gender of a word that inflects for it. */
export function guessGender(word: string): 'm' | 'f' {
  return /as?$/.test(word) ? 'f' : 'm';
}

/** The gender that an adjective at index is likely to have: that of an adjacent noun, or the last one shown before it. */
export function findContextGender(words: string[], index: number): 'm' | 'f' {
  const nextWord = isInClass(words[index + 1], 'articles', 'determiners') ? undefined : words[index + 1];
  return [...words.slice(0, index), nextWord, words[index - 1]].map(findGender).findLast(Boolean) ?? 'm';
}

export function isCopula(word: string | undefined): boolean {
  return isFormOfClass(word, 'copulas');
}

/** Some copulas have a predicate only with a reflexive pronoun. Without one they have an object, as in "siento frío". */
export function takesPredicate(words: string[], index: number): boolean {
  return isFormOfClass(words[index], 'pronominalCopulas') ? isReflexiveVerb(words, index) : isCopula(words[index]);
}

/** Whether the word at index is the adverb "solo", part of "un poco", or part of "de" and a bare noun before a copula. */
function isInvariable(words: string[], index: number): boolean {
  if (words[index] === grammarWords.only && findOppositeGender(words[index + 1] ?? '')) return true;
  return [index - 1, index].some(
    (startIndex) =>
      `${words[startIndex]} ${words[startIndex + 1]}` === grammarWords.aLittle ||
      (words[startIndex] === grammarWords.of &&
        !isInClass(words[startIndex + 1], 'conjunctions') &&
        isCopula(words[startIndex + 2])),
  );
}

function isFixedGenderNoun(word = ''): boolean {
  return findGender(word) !== undefined && !findOppositeGender(word);
}

/** Whether the word at index looks like a modifier, but starts a noun phrase, a prepositional phrase or a clause. */
function startsOtherPhrase(words: string[], index: number): boolean {
  const [word = '', nextWord] = words.slice(index);
  if (nextWord === undefined) return false;
  if (findOppositeForm(word, DETERMINER_PAIRS))
    return isInClass(word, 'prepositions') || !findOppositeGender(nextWord) || isFixedGenderNoun(words[index + 2]);
  const isCoordinatedVerb = words[index - 1] === grammarWords.and && listFiniteReadings(words, index).length > 0;
  return (isCoordinatedVerb || isInClass(word, 'prepositionHeads')) && isInClass(nextWord, 'prepositions', 'articles');
}

export function startsNounPhrase(words: string[], index: number): boolean {
  return findOppositeForm(words[index] ?? '', DETERMINER_PAIRS) !== undefined && !isInvariable(words, index);
}

/** Changes the gender of the modifiers and the predicate from startIndex on. A noun with its own gender ends them. */
export function flipFollowingWords(words: string[], startIndex: number, includesPredicate: boolean): string[] {
  const result = [...words];
  for (const [offset, word] of words.slice(startIndex).entries()) {
    const index = startIndex + offset;
    if (isInvariable(words, index)) continue;
    // A final adjective has its full form: "bueno", not "buen".
    const oppositeWord = (index === words.length - 1 && findOppositeAdjective(word)) || findOppositeGender(word);
    const leadsToPredicate =
      takesPredicate(words, index) || (isInClass(word, 'copulaLinks', 'clitics') && isCopula(words[index + 1]));
    const isLink =
      word === grammarWords.and ||
      (includesPredicate && leadsToPredicate) ||
      listPartsOfSpeech(word).includes('adverb');
    if (startsOtherPhrase(words, index) || !(oppositeWord || isLink)) break;
    result[index] = oppositeWord ?? word;
  }
  return result;
}

/** Changes the gender of every word that agrees with the noun at nounIndex. The result has the indexes of words. */
export function flipAgreement(words: string[], nounIndex: number, nounLength = 1): string[] {
  const isSubject = !words.slice(Math.max(nounIndex - 2, 0), nounIndex).some((word) => isInClass(word, 'prepositions'));
  const result = flipFollowingWords(words, nounIndex + nounLength, isSubject);
  for (let index = nounIndex - 1; index >= 0; index--) {
    const oppositeWord = findOppositeGender(words[index] ?? '');
    const isNumeralAfterDeterminer =
      isInClass(words[index], 'determiners') && isInClass(words[index - 1], 'articles', 'determiners');
    if (!oppositeWord && isNumeralAfterDeterminer) continue;
    if (!oppositeWord) break;
    result[index] = oppositeWord;
    // Only todo can precede the determiner of its own noun phrase.
    if (
      findOppositeForm(words[index] ?? '', DETERMINER_PAIRS) &&
      !findOppositeForm(words[index - 1] ?? '', DETERMINER_PAIRS)
    )
      break;
  }
  return result;
}

/** The gender that the modifiers or the predicate of the noun at nounIndex show. */
export function findAgreementGender(words: string[], nounIndex: number, nounLength: number): 'm' | 'f' | undefined {
  const flippedWords = flipAgreement(words, nounIndex, nounLength);
  const agreeingWord = words.find((word, index) => word !== flippedWords[index]);
  return agreeingWord === undefined ? undefined : guessGender(agreeingWord);
}

/** Changes the gender of the later object pronouns that have the number of the noun at nounIndex. */
export function flipObjectPronouns(words: string[], nounIndex: number): string[] {
  const { m, f } = words[nounIndex - 1]?.endsWith('s')
    ? grammarWords.pluralObjectPronouns
    : grammarWords.singularObjectPronouns;
  const pair: GenderPair = [m, f];
  return words.map((word, index) => {
    const nextWord = words[index + 1] ?? '';
    const canBeArticle = listPartsOfSpeech(nextWord).includes('noun') && !isInClass(words[index - 1], 'clitics');
    const precedesVerb = listVerbReadings(nextWord).length > 0 && !canBeArticle;
    const pronoun = precedesVerb && pair.includes(word) ? word : listVerbReadings(word)[0]?.pronouns.at(-1);
    const oppositePronoun = index > nounIndex && pronoun && findOppositeForm(pronoun, [pair]);
    return oppositePronoun ? word.slice(0, -pronoun.length) + oppositePronoun : word;
  });
}
