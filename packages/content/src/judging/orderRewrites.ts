import adverbials from '../../data/language/adverbials.json';
import wordClasses from '../../data/language/wordClasses.json';
import { listFiniteReadings, listPreverbalIndexes, spliceWords } from './words';

const ADVERBIAL_PATTERNS = adverbials.map((pattern) => new RegExp(`(?<=^| )(?:${pattern})(?= |$)`, 'g'));
const FINAL_CLAUSE_PATTERN = new RegExp(`^(.+?) ((?:${wordClasses.subordinators.join('|')}) .+)$`);

/** The ends of the sentence, and both sides of each verb. */
function listAdverbialIndexes(words: string[]): number[] {
  const verbIndexes = words.flatMap((_, index) => {
    const [reading] = listFiniteReadings(words, index);
    return reading ? [...listPreverbalIndexes(words, index), index + (reading.infinitive === 'haber' ? 2 : 1)] : [];
  });
  return [...new Set([0, ...verbIndexes, words.length])];
}

/** An adverbial of time, or "por favor", can stand at either end or beside the verb. */
export function rewriteAdverbialOrder(words: string[]): string[][] {
  const text = words.join(' ');
  return ADVERBIAL_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]).flatMap(({ 0: adverbial, index }) => {
    const otherWords = (text.slice(0, index) + text.slice(index + adverbial.length)).split(' ').filter(Boolean);
    return listAdverbialIndexes(otherWords).map((wordIndex) => spliceWords(otherWords, wordIndex, 0, adverbial));
  });
}

/** An adverbial clause can come first. */
export function rewriteClauseOrder(words: string[]): string[][] {
  const [, mainClause, finalClause] = FINAL_CLAUSE_PATTERN.exec(words.join(' ')) ?? [];
  return mainClause && finalClause ? [[finalClause, mainClause]] : [];
}

/** "Nunca como carne" is also "no como nunca carne" and "no como carne nunca", and likewise with tampoco. */
export function rewriteNegationOrder(words: string[]): string[][] {
  const adverbIndex = words.findIndex((word) => word === 'nunca' || word === 'tampoco');
  const adverb = words[adverbIndex];
  if (!adverb) return [];

  const negatorIndex = words.lastIndexOf('no', adverbIndex);
  if (negatorIndex >= 0) return [spliceWords(spliceWords(words, adverbIndex, 1), negatorIndex, 1, adverb)];
  const negatedWords = spliceWords(words, adverbIndex, 1, 'no');
  return listAdverbialIndexes(negatedWords)
    .filter((index) => index > adverbIndex + 1)
    .map((index) => spliceWords(negatedWords, index, 0, adverb));
}
