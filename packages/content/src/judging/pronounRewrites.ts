import { attachPronouns, removeAccents } from '@coach/spanish';
import grammarWords from '../../data/language/grammarWords.json';
import pronouns from '../../data/language/pronouns.json';
import { followsQuestionPhrase, precedesPunctuation, startsQuestion } from './clauses';
import { getBareForm } from './inflection';
import { followsNounSubject } from './subjects';
import {
  findCliticStart,
  findInfinitiveOrGerund,
  hasEnglishWord,
  isFormOfClass,
  isInClass,
  listFiniteReadings,
  listPreverbalIndexes,
  spliceWords,
  type SentenceKey,
} from './words';

/** Adds phrase at each of indexes, or removes it when it ends there. */
function togglePhrase(words: string[], indexes: number[], phrase: string[]): string[][] {
  return indexes.map((index) => {
    const startIndex = index - phrase.length;
    const isPresent =
      phrase.every((word, offset) => words[startIndex + offset] === word) &&
      !isInClass(words[startIndex - 1], 'prepositions');
    return isPresent ? spliceWords(words, startIndex, phrase.length) : spliceWords(words, index, 0, ...phrase);
  });
}

/** Whether the verb at verbIndex has no subject yet, and can have a personal one. */
function lacksSubject(part: string[], verbIndex: number): boolean {
  const adjacentIndexes = [...listPreverbalIndexes(part, verbIndex).map((index) => index - 1), verbIndex + 1];
  const hasPronoun = adjacentIndexes.some(
    (index) => isInClass(part[index], 'subjectPronouns') && !isInClass(part[index - 1], 'prepositions'),
  );
  const isThirdPerson = listFiniteReadings(part, verbIndex).some(({ person }) => person?.startsWith('3'));
  return (
    !hasPronoun &&
    !isInClass(part[verbIndex], 'impersonalForms') &&
    !(isThirdPerson && followsNounSubject(part, verbIndex))
  );
}

/** Adds pronoun as the subject of the verb at verbIndex, or removes it. It cannot follow a question phrase: "¿dónde tú vives?". */
function toggleSubject(
  words: string[],
  verbIndex: number,
  indexes: number[],
  pronoun: string,
  key: SentenceKey,
): string[][] {
  const partIndex = words.slice(0, verbIndex).findLastIndex((word) => precedesPunctuation(word, key)) + 1;
  const part = words.slice(partIndex);
  const canAdd = lacksSubject(part, verbIndex - partIndex);
  const isQuestion = followsQuestionPhrase(part, verbIndex - partIndex);
  const addedIndexes = indexes.filter((index) => canAdd && (!isQuestion || index === 0 || index > verbIndex));
  return [
    ...togglePhrase(words, indexes, [pronoun]).filter(({ length }) => length < words.length),
    ...addedIndexes.map((index) => spliceWords(words, index, 0, pronoun)),
  ];
}

/** A subject pronoun is optional, and so is the "a mí" of a verb like gustar. */
export function rewriteOptionalPronouns(words: string[], key: SentenceKey, answerLemmas: Set<string>): string[][] {
  const isInUse = (word: string): boolean => words.includes(word) || answerLemmas.has(removeAccents(word));
  const isInformal = words.some((word) => isInClass(word, 'informalPronouns'));
  const promptPronouns = pronouns
    .filter(({ word, stressed, english }) => [word, stressed].some(isInUse) && hasEnglishWord(key, english))
    .filter(({ word }) => !(isInformal && isInClass(word, 'formalPronouns')));
  if (promptPronouns.length === 0) return [];
  return words.flatMap((_, verbIndex) => {
    const readings = listFiniteReadings(words, verbIndex);
    if (readings.length === 0) return [];

    const clitics = words.slice(findCliticStart(words, verbIndex), verbIndex);
    const indexes = [...listPreverbalIndexes(words, verbIndex), ...(startsQuestion(words, 0) ? [0] : [])];
    if (
      clitics.some((clitic) => clitic !== grammarWords.reflexiveClitic) &&
      readings.some(({ infinitive, person }) => isInClass(infinitive, 'dativeVerbs') && person?.startsWith('3'))
    ) {
      return promptPronouns
        .filter(({ dative }) => clitics.includes(dative))
        .flatMap(({ stressed }) => togglePhrase(words, indexes, ['a', stressed]));
    }

    const isAuxiliary = readings.some(({ infinitive }) => infinitive === grammarWords.perfectAuxiliary);
    return promptPronouns
      .filter((pronoun) =>
        readings.some(({ person, tense }) => person === pronoun.person && tense !== 'imperativeAffirmative'),
      )
      .flatMap(({ word }) => {
        const postverbalIndex = words[verbIndex + 1] === word ? verbIndex + 2 : verbIndex + 1;
        return toggleSubject(words, verbIndex, isAuxiliary ? indexes : [...indexes, postverbalIndex], word, key);
      });
  });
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
