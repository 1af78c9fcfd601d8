import { attachPronouns, type PersonOrVos, type VerbReading } from '@coach/spanish';
import addressForms from '../../data/language/addressForms.json';
import grammarWords from '../../data/language/grammarWords.json';
import { startsAdverbial } from './adverbials';
import { findGender, findOppositeGender, guessGender, isCopula } from './agreement';
import { getBareForm } from './inflection';
import {
  findInPrompt,
  findMainVerbIndex,
  isFormOfClass,
  isInClass,
  isOnlyVerb,
  listFiniteReadings,
  listPartsOfSpeech,
  listVerbReadings,
  type SentenceKey,
} from './words';

type AddressForm = (typeof addressForms)[number];

function followsComma(word: string | undefined, key: SentenceKey): boolean {
  return key.wordings.some((wording) => wording.replace(/[(¿]/g, '').includes(`, ${word}`));
}

/** "Por favor" introduces a verb only at the start: "agua" is a noun in "quisiera por favor agua". */
function followsImperativeOpener(words: string[], index: number): boolean {
  return (
    isInClass(words[index - 1], 'imperativeOpeners') || isInClass(words.slice(0, index).join(' '), 'parentheticals')
  );
}

/** The verb of a third-person subject has the form of a tú imperative. */
function canBeImperative(words: string[], index: number, key: SentenceKey): boolean {
  if (
    words[index] === grammarWords.unusedImperative ||
    key.english.endsWith('?') ||
    findInPrompt(key, 'thirdPersonSubject')
  )
    return false;
  return index === 0 || followsComma(words[index], key) || followsImperativeOpener(words, index);
}

function isOnlyImperative(word: string | undefined): boolean {
  return isOnlyVerb(word) && listVerbReadings(word).every(({ tense }) => tense === 'imperativeAffirmative');
}

/** Many plurals are also tú forms: casas, notas. Such a word is a verb only after a word that introduces one. */
function isNominal(words: string[], index: number): boolean {
  const canBeNominal = listPartsOfSpeech(words[index]).some((part) => part === 'noun' || part === 'adjective');
  if (!canBeNominal || index === 0) return false;
  const previousWord = words[index - 1];
  const introducesVerb =
    previousWord === grammarWords.you ||
    isInClass(previousWord, 'clitics', 'preverbalAdverbs', 'conjunctions', 'questionWords') ||
    followsImperativeOpener(words, index);
  return !introducesVerb || isInClass(previousWord, 'articles');
}

function findTuReading(words: string[], index: number, key: SentenceKey): VerbReading | undefined {
  const reading = listFiniteReadings(words, index).find(
    ({ person, tense, pronouns }) =>
      person === '2s' &&
      (tense !== 'imperativeAffirmative' ||
        pronouns.length > 0 ||
        isOnlyImperative(words[index]) ||
        canBeImperative(words, index, key)),
  );
  return reading && (!isNominal(words, index) || followsComma(words[index], key)) ? reading : undefined;
}

function refersToListener(word: string): boolean {
  return (
    isInClass(word, 'informalPronouns') ||
    listVerbReadings(word).some(({ pronouns }) => pronouns.includes(grammarWords.youClitic))
  );
}

function startsObject(words: string[], index: number): boolean {
  const isAdverb = words[index] === grammarWords.much || startsAdverbial(words, index);
  return isInClass(words[index], 'articles', 'determiners') && !isAdverb;
}

/** Whether te, at index or attached to the verb at index, is a direct object. */
function isDirectObject(words: string[], index: number): boolean {
  const verbIndex = findMainVerbIndex(words, words[index] === grammarWords.youClitic ? index + 1 : index);
  return isFormOfClass(words[verbIndex], 'accusativeVerbs') && !startsObject(words, verbIndex + 1);
}

/** The pronoun or possessive at index in the form of address. Vuestro agrees with its noun, which tu does not show. */
function convertPronoun(words: string[], index: number, address: AddressForm): string {
  const [word = '', ...laterWords] = words.slice(index, index + 3);
  const newWord = (address.words as Record<string, string>)[word];
  if (!newWord) return word;
  const gender = laterWords.map(findGender).find(Boolean) ?? guessGender(laterWords[0] ?? '');
  const isFeminine = isInClass(word, 'determiners') && gender === 'f';
  return (isFeminine && findOppositeGender(newWord)) || newWord;
}

/** Whether the verb at index links its subject to an adjective or a noun, which then shows its number. */
function hasPredicate(words: string[], index: number): boolean {
  const verbIndex = findMainVerbIndex(words, index);
  const precedesAdjunct = isInClass(words[verbIndex + 1], 'prepositions') || startsAdverbial(words, verbIndex + 1);
  if (!isCopula(words[verbIndex]) || precedesAdjunct) return false;
  const isAdjective = (word: string): boolean => listPartsOfSpeech(word).includes('adjective');
  if (verbIndex === words.length - 1) return words.slice(-3, -1).some(isAdjective);

  const laterWords = words.slice(verbIndex + 1, verbIndex + 3);
  return isFormOfClass(words[verbIndex], 'linkingVerbs')
    ? laterWords.some((word) => isAdjective(word) || listPartsOfSpeech(word)[0] === 'noun')
    : laterWords.some(isAdjective) && !startsObject(words, verbIndex + 1);
}

function convertAddress(
  words: string[],
  tuReadings: (VerbReading | undefined)[],
  address: AddressForm,
  objectPronoun: string,
): string[] {
  const person = address.person as PersonOrVos;
  function convertClitic(clitic: string, index: number, isReflexive: boolean): string {
    if (clitic !== grammarWords.youClitic) return clitic;
    if (isReflexive) return address.reflexivePronoun;
    // The first object pronoun is the dative.
    return isDirectObject(words, index) ? objectPronoun : (address.objectPronouns[0] ?? clitic);
  }

  return words.map((word, index) => {
    if (word === grammarWords.youClitic)
      return convertClitic(
        word,
        index,
        Boolean(tuReadings[isInClass(words[index + 1], 'clitics') ? index + 2 : index + 1]),
      );

    const tuReading = tuReadings[index];
    const reading = tuReading
      ? { ...tuReading, person }
      : listVerbReadings(word).find(({ pronouns }) => pronouns.includes(grammarWords.youClitic));
    if (!reading || isInClass(word, 'nonVerbs')) return convertPronoun(words, index, address);

    const hasNoFiniteVerb = words.every((_, wordIndex) => listFiniteReadings(words, wordIndex).length === 0);
    const hasTuSubject =
      tuReadings.slice(0, index + 1).some(Boolean) ||
      (hasNoFiniteVerb && !isInClass(reading.infinitive, 'accusativeVerbs'));
    // Before a second pronoun, le becomes se, which is also the reflexive.
    const clitics = reading.pronouns.map((clitic) =>
      convertClitic(clitic, index, hasTuSubject || reading.pronouns.length > 1),
    );
    return attachPronouns(getBareForm(reading) || word, clitics, reading.person);
  });
}

/** "You" can be tú, usted, vos or a plural, unless a predicate shows that it is one person. */
export function rewriteAddress(words: string[], key: SentenceKey): string[][] {
  if (!key.isAddressOpen) return [];
  const tuReadings = words.map((_, index) => findTuReading(words, index, key));
  if (!tuReadings.some(Boolean) && !words.some(refersToListener)) return [];
  const isSingular = tuReadings.some((reading, index) => reading && hasPredicate(words, index));
  const hasDirectObjectTe = words.some((word, index) => refersToListener(word) && isDirectObject(words, index));
  return addressForms
    .filter(({ isPlural }) => !(isPlural && isSingular))
    .flatMap((address) =>
      address.objectPronouns
        .slice(0, hasDirectObjectTe ? undefined : 1)
        .map((objectPronoun) => convertAddress(words, tuReadings, address, objectPronoun)),
    );
}
