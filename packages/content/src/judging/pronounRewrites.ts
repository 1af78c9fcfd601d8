import { attachPronouns, removeAccents } from '@coach/spanish';
import grammarWords from '../../data/language/grammarWords.json';
import pronouns from '../../data/language/pronouns.json';
import { startsQuestion } from './clauses';
import { getBareForm } from './inflection';
import {
  findCliticStart,
  hasEnglishWord,
  isInClass,
  listFiniteReadings,
  listPreverbalIndexes,
  listVerbReadings,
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

/** A subject pronoun is optional, and so is the "a mí" of a verb like gustar. */
export function rewriteOptionalPronouns(words: string[], key: SentenceKey, answerLemmas: Set<string>): string[][] {
  const isInUse = (word: string): boolean => words.includes(word) || answerLemmas.has(removeAccents(word));
  const promptPronouns = pronouns.filter(
    ({ word, stressed, english }) => [word, stressed].some(isInUse) && hasEnglishWord(key, english),
  );
  if (promptPronouns.length === 0) return [];
  return words.flatMap((_, verbIndex) => {
    const readings = listFiniteReadings(words, verbIndex);
    if (readings.length === 0) return [];

    const clitics = words.slice(findCliticStart(words, verbIndex), verbIndex);
    const indexes = [...listPreverbalIndexes(words, verbIndex), ...(startsQuestion(words, 0) ? [0] : [])];
    if (
      clitics.some((clitic) => clitic !== grammarWords.reflexiveClitic) &&
      readings.some(({ infinitive }) => isInClass(infinitive, 'dativeVerbs'))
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
        return togglePhrase(words, isAuxiliary ? indexes : [...indexes, postverbalIndex], [word]);
      });
  });
}

/** The pronouns of an infinitive or a gerund can stand before the verb that governs it: "lo quiero ver", "quiero verlo". */
export function rewriteCliticPosition(words: string[]): string[][] {
  return words.flatMap((_, verbIndex) => {
    if (!listFiniteReadings(words, verbIndex).some(({ infinitive }) => isInClass(infinitive, 'cliticClimbingVerbs')))
      return [];
    const hostIndex = isInClass(words[verbIndex + 1], 'verbLinks') ? verbIndex + 2 : verbIndex + 1;
    const host = listVerbReadings(words[hostIndex]).find(({ tense }) => tense === 'infinitive' || tense === 'gerund');
    if (!host) return [];
    if (host.pronouns.length > 0)
      return [spliceWords(spliceWords(words, hostIndex, 1, getBareForm(host)), verbIndex, 0, ...host.pronouns)];

    const startIndex = findCliticStart(words, verbIndex);
    const hostWithClitics = attachPronouns(host.form, words.slice(startIndex, verbIndex));
    return [spliceWords(spliceWords(words, hostIndex, 1, hostWithClitics), startIndex, verbIndex - startIndex)];
  });
}
