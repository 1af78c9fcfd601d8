import { attachPronouns, type PersonOrVos, type VerbReading } from '@coach/spanish';
import addressForms from '../../data/language/addressForms.json';
import grammarWords from '../../data/language/grammarWords.json';
import { getBareForm } from './inflection';
import {
  findInPrompt,
  isFormOfClass,
  isInClass,
  listFiniteReadings,
  listPartsOfSpeech,
  listVerbReadings,
  type SentenceKey,
} from './words';

type AddressForm = (typeof addressForms)[number];

function followsComma(word: string | undefined, key: SentenceKey): boolean {
  return key.wordings.some((wording) => wording.replace(/[(¿]/g, '').includes(`, ${word}`));
}

/** The verb of a third-person subject has the form of a tú imperative. */
function canBeImperative(words: string[], index: number, key: SentenceKey): boolean {
  if (
    words[index] === grammarWords.unusedImperative ||
    key.english.endsWith('?') ||
    findInPrompt(key, 'thirdPersonSubject')
  )
    return false;
  return index === 0 || followsComma(words[index], key) || isInClass(words[index - 1], 'imperativeOpeners');
}

function isOnlyImperative(word: string | undefined): boolean {
  const isOnlyVerb = listPartsOfSpeech(word).every((partOfSpeech) => partOfSpeech === 'verb');
  return isOnlyVerb && listVerbReadings(word).every(({ tense }) => tense === 'imperativeAffirmative');
}

/** Many plurals are also tú forms: casas, notas. Such a word is a verb only after a word that introduces one. */
function isNominal(words: string[], index: number): boolean {
  const canBeNominal = listPartsOfSpeech(words[index]).some((part) => part === 'noun' || part === 'adjective');
  if (!canBeNominal || index === 0) return false;
  const previousWord = words[index - 1];
  const introducesVerb =
    previousWord === grammarWords.you ||
    isInClass(previousWord, 'clitics', 'preverbalAdverbs', 'conjunctions', 'questionWords', 'imperativeOpeners');
  return !introducesVerb || isInClass(previousWord, 'articles');
}

function findTuReading(words: string[], index: number, key: SentenceKey): VerbReading | undefined {
  if (isNominal(words, index) && !followsComma(words[index], key)) return undefined;
  return listFiniteReadings(words, index).find(
    ({ person, tense, pronouns }) =>
      person === '2s' &&
      (tense !== 'imperativeAffirmative' ||
        pronouns.length > 0 ||
        isOnlyImperative(words[index]) ||
        canBeImperative(words, index, key)),
  );
}

function convertAddress(
  words: string[],
  tuReadings: (VerbReading | undefined)[],
  address: AddressForm,
  objectPronoun: string,
): string[] {
  const person = address.person as PersonOrVos;
  const convertClitic = (clitic: string, isReflexive: boolean): string =>
    clitic === grammarWords.youClitic ? (isReflexive ? address.reflexivePronoun : objectPronoun) : clitic;

  return words.map((word, index) => {
    if (word === grammarWords.youClitic)
      return convertClitic(word, Boolean(tuReadings[isInClass(words[index + 1], 'clitics') ? index + 2 : index + 1]));

    const tuReading = tuReadings[index];
    const reading = tuReading
      ? { ...tuReading, person }
      : listVerbReadings(word).find(({ pronouns }) => pronouns.includes(grammarWords.youClitic));
    if (!reading) return (address.words as Record<string, string>)[word] ?? word;

    const hasNoFiniteVerb = words.every((_, wordIndex) => listFiniteReadings(words, wordIndex).length === 0);
    const hasTuSubject =
      tuReadings.slice(0, index + 1).some(Boolean) ||
      (hasNoFiniteVerb && !isInClass(reading.infinitive, 'accusativeVerbs'));
    // Before a second pronoun, le becomes se, which is also the reflexive.
    const clitics = reading.pronouns.map((clitic) =>
      convertClitic(clitic, hasTuSubject || reading.pronouns.length > 1),
    );
    return attachPronouns(getBareForm(reading) || word, clitics, reading.person);
  });
}

/** "You" can be tú, usted, vos or a plural, unless a predicate shows that it is one person. */
export function rewriteAddress(words: string[], key: SentenceKey): string[][] {
  if (!key.isAddressOpen) return [];
  const tuReadings = words.map((_, index) => findTuReading(words, index, key));
  const hasPredicate = words.some(
    (_, index) =>
      isInClass(tuReadings[index]?.infinitive, 'copulas') &&
      !isInClass(words[index + 1], 'prepositions') &&
      words
        .slice(index + 1, index + 3)
        .some((word) => ['adjective', 'noun'].includes(listPartsOfSpeech(word)[0] ?? '')),
  );
  // The first object pronoun is the dative. The others replace te only where it is the direct object.
  const hasDirectObjectTe = words.some(
    (word, index) => isFormOfClass(word, 'accusativeVerbs') && !isInClass(words[index + 1], 'articles', 'determiners'),
  );
  return addressForms
    .filter(({ isPlural }) => !(isPlural && hasPredicate))
    .flatMap((address) =>
      address.objectPronouns
        .slice(0, hasDirectObjectTe ? undefined : 1)
        .map((objectPronoun) => convertAddress(words, tuReadings, address, objectPronoun)),
    );
}
