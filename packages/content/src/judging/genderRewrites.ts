import { getFeminine, getPlural } from '@coach/spanish';
import feminineForms from '../../data/language/feminineForms.json';
import wordClasses from '../../data/language/wordClasses.json';
import {
  hasEnglishWord,
  isInClass,
  listFiniteReadings,
  listGlosses,
  listPartsOfSpeech,
  listVerbReadings,
  type SentenceKey,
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

/** A determiner, an adjective or a noun for a person in the other gender. Undefined for any other word. */
export function findOppositeGender(word: string): string | undefined {
  const listAdjectivePairs = (): GenderPair[] =>
    listGlosses(word).flatMap(({ entry }) => (entry.partOfSpeech === 'adjective' ? listGenderPairs(entry.es) : []));
  return (
    findOppositeForm(word, DETERMINER_PAIRS) ??
    findOppositeForm(word, PERSON_NOUN_PAIRS) ??
    (listPartsOfSpeech(word).includes('adjective') ? findOppositeForm(word, listAdjectivePairs()) : undefined)
  );
}

/** The gender of a determiner, or of a noun that has only one. */
function findGender(word = ''): 'm' | 'f' | undefined {
  const pair = DETERMINER_PAIRS.find((forms) => forms.includes(word));
  if (pair) return pair[0] === word ? 'm' : 'f';
  const gender = listGlosses(word)[0]?.entry.gender;
  return gender === 'mf' ? undefined : gender;
}

/** The gender that an adjective at index is likely to have: that of an adjacent noun, or the last one shown before it. */
export function findContextGender(words: string[], index: number): 'm' | 'f' {
  const nextWord = isInClass(words[index + 1], 'articles', 'determiners') ? undefined : words[index + 1];
  return [...words.slice(0, index), nextWord, words[index - 1]].map(findGender).findLast(Boolean) ?? 'm';
}

function isCopula(word: string | undefined): boolean {
  return listVerbReadings(word).some(({ infinitive }) => isInClass(infinitive, 'copulas'));
}

/** Whether the word at index is part of "un poco", or of "de" and a bare noun before a copula. */
function isInvariable(words: string[], index: number): boolean {
  return [index - 1, index].some(
    (startIndex) =>
      (words[startIndex] === 'un' && words[startIndex + 1] === 'poco') ||
      (words[startIndex] === 'de' && isCopula(words[startIndex + 2])),
  );
}

/** Changes the gender of the modifiers and the predicate from startIndex on. A noun with its own gender ends them. */
function flipFollowingWords(words: string[], startIndex: number, includesPredicate = true): string[] {
  const result = [...words];
  for (const [offset, word] of words.slice(startIndex).entries()) {
    const index = startIndex + offset;
    if (isInvariable(words, index)) continue;
    const oppositeWord = findOppositeGender(word);
    const startsOtherNounPhrase =
      findOppositeForm(word, DETERMINER_PAIRS) && !findOppositeGender(words[index + 1] ?? '');
    if (
      startsOtherNounPhrase ||
      (isInClass(word, 'prepositionHeads') && isInClass(words[index + 1], 'prepositions', 'articles')) ||
      !(
        oppositeWord ||
        word === 'y' ||
        (includesPredicate && isCopula(word)) ||
        listPartsOfSpeech(word).includes('adverb')
      )
    )
      break;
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

/** Changes the gender of the later object pronouns that have the number of the noun at nounIndex. */
export function flipObjectPronouns(words: string[], nounIndex: number): string[] {
  const pair: GenderPair = words[nounIndex - 1]?.endsWith('s') ? ['los', 'las'] : ['lo', 'la'];
  return words.map((word, index) => {
    const nextWord = words[index + 1] ?? '';
    const precedesVerb = listVerbReadings(nextWord).length > 0 && !listPartsOfSpeech(nextWord).includes('noun');
    const pronoun = precedesVerb && pair.includes(word) ? word : listVerbReadings(word)[0]?.pronouns.at(-1);
    const oppositePronoun = index > nounIndex && pronoun && findOppositeForm(pronoun, [pair]);
    return oppositePronoun ? word.slice(0, -pronoun.length) + oppositePronoun : word;
  });
}

/** The speaker and the listener can have either gender. So can a third person whose gender the prompt does not show. */
export function rewriteGender(words: string[], key: SentenceKey): string[][] {
  const isThirdPersonOpen = key.isGenderOpen && !hasEnglishWord(key, 'he|him|his|she|her');
  // The verb of usted is in the third person.
  const describesListener = hasEnglishWord(key, 'are you|you are|you re|you were') && !hasEnglishWord(key, 'is|was|it');
  const isSpeakerOrListener = (index: number): boolean =>
    listFiniteReadings(words, index).some(
      ({ person, tense }) => (describesListener || !person?.startsWith('3')) && tense !== 'imperativeAffirmative',
    );

  return words.flatMap((word, index) => {
    if (isCopula(word))
      return [index, index - 1, index - 2].some(isSpeakerOrListener) && hasEnglishWord(key, 'i|you|we')
        ? [flipFollowingWords(words, index + 1)]
        : [];

    const oppositeNoun = findOppositeForm(word, PERSON_NOUN_PAIRS);
    const isPredicate = words
      .slice(Math.max(index - 3, 0), index)
      .some((earlierWord) => listVerbReadings(earlierWord)[0]?.infinitive === 'ser');
    if (!oppositeNoun || !isThirdPersonOpen || isPredicate) return [];
    return [
      flipAgreement(words, index).map((agreeingWord, wordIndex) => (wordIndex === index ? oppositeNoun : agreeingWord)),
    ];
  });
}
