import adverbials from '../../data/language/adverbials.json';
import grammarWords from '../../data/language/grammarWords.json';
import wordClasses from '../../data/language/wordClasses.json';
import { findClauseSpan, startsQuestion } from './clauses';
import {
  isFormOfClass,
  isInClass,
  isParticipleOfPerfect,
  listPreverbalIndexes,
  listVerbIndexes,
  listVerbReadings,
  spliceWords,
  splitWords,
  type SentenceKey,
} from './words';

const ADVERBIAL_PATTERNS = adverbials.map((pattern) => new RegExp(`(?<=^| )(?:${pattern})(?= |$)`, 'g'));
const FINAL_CLAUSE_PATTERN = new RegExp(`^(.+?) ((${wordClasses.subordinators.join('|')}) .+)$`);

/** "El banco está" lacks the predicate that was moved away from it. */
function endsWithLinkingVerb(words: string[]): boolean {
  return isFormOfClass(words.at(-1), 'linkingVerbs');
}

/** Nothing separates a question phrase from its verb, except after "por qué". */
function followsQuestionPhrase(words: string[], verbIndex: number): boolean {
  const earlierWords = words.slice(0, verbIndex);
  return (
    earlierWords.some((word) => isInClass(word, 'questionWords')) && !earlierWords.join(' ').includes(grammarWords.why)
  );
}

/** Whether a word before index would part a preposition or an article from its noun, or "tengo" from "que ir". */
function splitsPhrase(words: string[], index: number): boolean {
  const precedesInfinitive = listVerbReadings(words[index + 1]).some(({ tense }) => tense === 'infinitive');
  return (
    isInClass(words[index - 1], 'prepositions', 'articles', 'clitics') ||
    (isInClass(words[index], 'verbLinks') && precedesInfinitive)
  );
}

/** The ends of the clause around gapIndex, and both sides of its verb. */
function listAdverbialIndexes(words: string[], gapIndex: number, key: SentenceKey): number[] {
  const { start, end } = findClauseSpan(words, gapIndex, key);
  const clause = words.slice(start, end);
  const innerIndexes = listVerbIndexes(clause).flatMap((index) => [
    ...(followsQuestionPhrase(clause, index) ? [] : listPreverbalIndexes(clause, index)),
    index + (isParticipleOfPerfect(clause, index + 1) ? 2 : 1),
  ]);
  const isPredicate = gapIndex === end && endsWithLinkingVerb(clause);
  return (isPredicate ? [] : [...new Set([0, ...innerIndexes, clause.length])])
    .filter((index) => !splitsPhrase(clause, index))
    .map((index) => start + index);
}

/** An adverbial of time, or "por favor", can stand at either end of its clause or beside the verb. */
export function rewriteAdverbialOrder(words: string[], key: SentenceKey): string[][] {
  const text = words.join(' ');
  return ADVERBIAL_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]).flatMap(({ 0: adverbial, index }) => {
    const earlierWords = splitWords(text.slice(0, index));
    // It is then part of a longer phrase, such as "desde ayer" or "casi siempre".
    if (isInClass(earlierWords.at(-1), 'prepositions', 'articles', 'degreeWords')) return [];
    const otherWords = [...earlierWords, ...splitWords(text.slice(index + adverbial.length))];
    return listAdverbialIndexes(otherWords, earlierWords.length, key)
      .filter((wordIndex) => !isInClass(adverbial, 'preverbalAdverbs') || !startsQuestion(otherWords, wordIndex))
      .map((wordIndex) => spliceWords(otherWords, wordIndex, 0, adverbial));
  });
}

/** An adverbial clause can come first. An indirect question cannot. */
export function rewriteClauseOrder(words: string[]): string[][] {
  const [, mainClause, finalClause, subordinator] = FINAL_CLAUSE_PATTERN.exec(words.join(' ')) ?? [];
  if (!mainClause || !finalClause) return [];
  const mainWords = splitWords(mainClause);
  const lastWord = mainWords.at(-1);
  const isIndirectQuestion = subordinator === grammarWords.if && isFormOfClass(lastWord, 'indirectQuestionVerbs');
  const isIncomplete =
    isInClass(lastWord, 'conjunctions', 'prepositions', 'comparisonMarkers') || endsWithLinkingVerb(mainWords);
  return isIndirectQuestion || isIncomplete ? [] : [[finalClause, mainClause]];
}

/** "Nunca como carne" is also "no como nunca carne" and "no como carne nunca", and likewise with tampoco. */
export function rewriteNegationOrder(words: string[], key: SentenceKey): string[][] {
  const adverbIndex = words.findIndex((word) => isInClass(word, 'negativeAdverbs'));
  const adverb = words[adverbIndex];
  if (!adverb || isInClass(words[adverbIndex - 1], 'degreeWords')) return [];

  const negatorIndex = words.lastIndexOf(grammarWords.not, adverbIndex);
  if (negatorIndex >= findClauseSpan(words, adverbIndex, key).start)
    return [spliceWords(spliceWords(words, adverbIndex, 1), negatorIndex, 1, adverb)];
  if (negatorIndex >= 0) return [];
  const negatedWords = spliceWords(words, adverbIndex, 1, grammarWords.not);
  return listAdverbialIndexes(negatedWords, adverbIndex, key)
    .filter((index) => index > adverbIndex + 1)
    .map((index) => spliceWords(negatedWords, index, 0, adverb));
}
