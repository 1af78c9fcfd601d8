import { attachPronouns, REFLEXIVE_PRONOUNS, removeAccents } from '@coach/spanish';
import grammarWords from '../../data/language/grammarWords.json';
import pronouns from '../../data/language/pronouns.json';
import { followsQuestionPhrase, precedesPunctuation, startsQuestion } from './clauses';
import { getBareForm } from './inflection';
import { followsNounSubject } from './subjects';
import {
  findCliticStart,
  findInfinitiveOrGerund,
  findMainVerbIndex,
  hasEnglishWord,
  isFormOfClass,
  isInClass,
  isParticipleOfPerfect,
  listFiniteReadings,
  listPreverbalIndexes,
  spliceWords,
  type SentenceKey,
} from './words';

type Pronoun = (typeof pronouns)[number];

/** Whether the verb at verbIndex is used like gustar, whose subject is not the person. */
function hasDativeSyntax(words: string[], verbIndex: number): boolean {
  const clitics = words.slice(findCliticStart(words, verbIndex), verbIndex);
  return (
    clitics.some((clitic) => clitic !== grammarWords.reflexiveClitic) &&
    listFiniteReadings(words, verbIndex).some(
      ({ infinitive, person }) => isInClass(infinitive, 'dativeVerbs') && person?.startsWith('3'),
    )
  );
}

/** The words from the last punctuation before the verb at verbIndex up to that verb, inclusive. */
function sliceToVerb(words: string[], verbIndex: number, key: SentenceKey): string[] {
  const startIndex = words.slice(0, verbIndex).findLastIndex((word) => precedesPunctuation(word, key)) + 1;
  return words.slice(startIndex, verbIndex + 1);
}

/** The indexes at which a pronoun of the verb at verbIndex can stand. It cannot follow a question phrase: "¿dónde tú vives?". */
function listPronounIndexes(words: string[], verbIndex: number, key: SentenceKey): number[] {
  const part = sliceToVerb(words, verbIndex, key);
  const isQuestionVerb = startsQuestion(words, 0) && !part.some((word) => isInClass(word, 'conjunctions'));
  return [
    ...(isQuestionVerb ? [0] : []),
    ...(followsQuestionPhrase(part, part.length - 1) ? [] : listPreverbalIndexes(words, verbIndex)),
    findMainVerbIndex(words, verbIndex) + 1,
  ];
}

/** Removes phrase where it starts or ends at one of indexes. Otherwise adds it at each of them, when canAdd is true. */
function togglePhrase(words: string[], indexes: number[], phrase: string[], canAdd: boolean): string[][] {
  const startIndex = indexes
    .flatMap((index) => [index - phrase.length, index])
    .find(
      (index) =>
        phrase.every((word, offset) => words[index + offset] === word) && !isInClass(words[index - 1], 'prepositions'),
    );
  if (startIndex !== undefined) return [spliceWords(words, startIndex, phrase.length)];
  return canAdd ? indexes.map((index) => spliceWords(words, index, 0, ...phrase)) : [];
}

/** Adds or removes pronoun as the subject of the verb at verbIndex, unless the verb is impersonal or has another subject. */
function toggleSubject(words: string[], verbIndex: number, pronoun: Pronoun, key: SentenceKey): string[][] {
  const readings = listFiniteReadings(words, verbIndex);
  const agrees = readings.some(({ person, tense }) => person === pronoun.person && tense !== 'imperativeAffirmative');
  if (!agrees || hasDativeSyntax(words, verbIndex) || isInClass(words[verbIndex], 'impersonalForms')) return [];

  const indexes = [...new Set([...listPronounIndexes(words, verbIndex, key), verbIndex + 1])].filter(
    (index) => !isParticipleOfPerfect(words, index),
  );
  const hasPronoun = indexes
    .filter((index) => !precedesPunctuation(words[index - 1], key))
    .flatMap((index) => [index - 1, index])
    .some((index) => isInClass(words[index], 'subjectPronouns') && !isInClass(words[index - 1], 'prepositions'));
  const part = sliceToVerb(words, verbIndex, key);
  const hasNoun = readings.some(({ person }) => person?.startsWith('3')) && followsNounSubject(part, part.length - 1);
  return togglePhrase(words, indexes, [pronoun.word], !hasPronoun && !hasNoun);
}

/** A stressed pronoun can repeat an object pronoun that is not reflexive: "a mí me gusta", "le dije a él". */
function toggleStressedObject(
  words: string[],
  verbIndex: number,
  { dative, stressed }: Pronoun,
  key: SentenceKey,
): string[][] {
  if (!words.slice(findCliticStart(words, verbIndex), verbIndex).includes(dative)) return [];
  const isReflexive = listFiniteReadings(words, verbIndex).some(
    ({ person = '3s', tense }) => tense !== 'imperativeAffirmative' && REFLEXIVE_PRONOUNS[person] === dative,
  );
  if (isReflexive && !hasDativeSyntax(words, verbIndex)) return [];

  // The object can be named already, as in "le dije a Ana".
  const hasObject = words.some(
    (word, index) => isInClass(word, 'objectMarkers') && !findInfinitiveOrGerund(words[index + 1]),
  );
  const canAdd = !words.includes(stressed) && !(hasObject && isInClass(dative, 'thirdPersonDatives'));
  return togglePhrase(words, listPronounIndexes(words, verbIndex, key), [grammarWords.to, stressed], canAdd);
}

/** A subject pronoun is optional, and so is a stressed object pronoun. */
export function rewriteOptionalPronouns(words: string[], key: SentenceKey, answerLemmas: Set<string>): string[][] {
  const isInUse = (word: string): boolean => words.includes(word) || answerLemmas.has(removeAccents(word));
  const isInformal = words.some((word) => isInClass(word, 'informalPronouns'));
  return pronouns
    .filter(({ word, stressed, english }) => [word, stressed].some(isInUse) && hasEnglishWord(key, english))
    .filter(({ word }) => !(isInformal && isInClass(word, 'formalPronouns')))
    .flatMap((pronoun) =>
      [...words.keys()]
        .filter((index) => listFiniteReadings(words, index).length > 0)
        .flatMap((index) => [
          ...(isInUse(pronoun.word) ? toggleSubject(words, index, pronoun, key) : []),
          ...([grammarWords.to, pronoun.stressed].every(isInUse)
            ? toggleStressedObject(words, index, pronoun, key)
            : []),
        ]),
    );
}

/** The pronouns of an infinitive or a gerund can stand before the verb that governs it: "lo quiero ver", "quiero verlo". */
export function rewriteCliticPosition(words: string[]): string[][] {
  return words.flatMap((_, verbIndex) => {
    if (!listFiniteReadings(words, verbIndex).some(({ infinitive }) => isInClass(infinitive, 'cliticClimbingVerbs')))
      return [];
    const hostIndex = isInClass(words[verbIndex + 1], 'verbLinks') ? verbIndex + 2 : verbIndex + 1;
    const host = findInfinitiveOrGerund(words[hostIndex]);
    // In "nos dejaron dormir", the pronoun is the object of the first verb.
    const isCausative = hostIndex === verbIndex + 1 && isFormOfClass(words[verbIndex], 'causativeVerbs');
    if (!host || isCausative) return [];
    if (host.pronouns.length > 0)
      return [spliceWords(spliceWords(words, hostIndex, 1, getBareForm(host)), verbIndex, 0, ...host.pronouns)];

    const startIndex = findCliticStart(words, verbIndex);
    const hostWithClitics = attachPronouns(host.form, words.slice(startIndex, verbIndex));
    return [spliceWords(spliceWords(words, hostIndex, 1, hostWithClitics), startIndex, verbIndex - startIndex)];
  });
}
