import {
  findOppositePersonNoun,
  flipAgreement,
  flipFollowingWords,
  startsNounPhrase,
  takesPredicate,
} from './agreement';
import { findReferentGender } from './referents';
import {
  findInPrompt,
  hasEnglishWord,
  isFormOfClass,
  isInClass,
  listFiniteReadings,
  listVerbReadings,
  type SentenceKey,
} from './words';

/** Whether the subject of the copula at index is the speaker or the listener. */
function describesParticipant(words: string[], index: number, key: SentenceKey): boolean {
  const persons = [index, index - 1, index - 2]
    .map((verbIndex) => listFiniteReadings(words, verbIndex).filter(({ tense }) => tense !== 'imperativeAffirmative'))
    .find((readings) => readings.length > 0)
    ?.map(({ person = '' }) => person);
  if (!persons?.some((person) => person.startsWith('3'))) return persons !== undefined;
  // "Estaba" can be of yo, and the verb of usted is in the third person. The prompt decides.
  if (hasEnglishWord(key, 'it|is')) return false;
  return hasEnglishWord(
    key,
    `are you|you are|you re|you were${persons.includes('1s') ? '|i was|i were|i shouldn' : ''}`,
  );
}

/** Whether the noun at index is the role of a third person, as in "mi hermana trabaja como ingeniera". */
function isThirdPersonRole(words: string[], index: number): boolean {
  if (!isInClass(words[index - 1], 'roleMarkers') || !words.some((word) => isFormOfClass(word, 'roleVerbs')))
    return false;
  return words.some((_, verbIndex) => listFiniteReadings(words, verbIndex)[0]?.person?.startsWith('3'));
}

/** The speaker and the listener can have either gender. So can a third person whose gender the prompt does not show. */
export function rewriteGender(words: string[], key: SentenceKey): string[][] {
  const isThirdPersonOpen = key.isGenderOpen && !findInPrompt(key, 'genderedPerson') && !findReferentGender(key);

  return words.flatMap((word, index) => {
    if (takesPredicate(words, index)) {
      const hasObject = startsNounPhrase(words, index + 1);
      return !hasObject && describesParticipant(words, index, key) ? [flipFollowingWords(words, index + 1, false)] : [];
    }

    const oppositeNoun = findOppositePersonNoun(word);
    const isPredicate = words
      .slice(Math.max(index - 3, 0), index)
      .some((earlierWord) => isInClass(listVerbReadings(earlierWord)[0]?.infinitive, 'predicateNounVerbs'));
    if (!oppositeNoun || !isThirdPersonOpen || isPredicate || isThirdPersonRole(words, index)) return [];
    return [
      flipAgreement(words, index).map((agreeingWord, wordIndex) => (wordIndex === index ? oppositeNoun : agreeingWord)),
    ];
  });
}
