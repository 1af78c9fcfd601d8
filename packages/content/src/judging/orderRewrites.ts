import type { TextSpan } from '@coach/domain';
import grammarWords from '../../data/language/grammarWords.json';
import wordClasses from '../../data/language/wordClasses.json';
import { listAdverbialSpans } from './adverbials';
import { findClauseSpan, followsQuestionPhrase, startsQuestion } from './clauses';
import { splitsFixedExpression } from './fixedExpressions';
import { followsNounSubject } from './subjects';
import {
  isFormOfClass,
  isInClass,
  isNonFiniteVerb,
  isOnlyVerb,
  isParticipleOfPerfect,
  listPartsOfSpeech,
  listPreverbalIndexes,
  listVerbIndexes,
  listVerbReadings,
  spliceWords,
  splitWords,
  type SentenceKey,
} from './words';

const FINAL_CLAUSE_PATTERN = new RegExp(`^(.+?) ((${wordClasses.subordinators.join('|')}) .+)$`);

/** "El banco está" lacks the predicate that was moved away from it. */
function endsWithLinkingVerb(words: string[]): boolean {
  return isFormOfClass(words.at(-1), 'linkingVerbs');
}

/** Whether a word before index would part a preposition or an article from its noun, or "tengo" from "que ir". */
function splitsPhrase(words: string[], index: number): boolean {
  const precedesInfinitive = listVerbReadings(words[index + 1]).some(({ tense }) => tense === 'infinitive');
  return (
    isInClass(words[index - 1], 'prepositions', 'articles', 'clitics') ||
    (isInClass(words[index], 'verbLinks') && precedesInfinitive) ||
    splitsFixedExpression(words, index, index)
  );
}

/** An infinitive, a gerund, or a participle that is not also an adjective or a noun. */
function isVerbComplement(word: string | undefined): boolean {
  return isNonFiniteVerb(word) && isOnlyVerb(word);
}

/**
 * Both sides of the verb at verbIndex. Only a light adverbial, such as "ya" or "por favor", can part a verb from its
 * infinitive or participle, or a noun from a verb that ends the clause.
 */
function listIndexesBesideVerb(clause: string[], verbIndex: number, adverbial: string): number[] {
  const isLight = isInClass(adverbial, 'preverbalAdverbs', 'parentheticals');
  const endIndex = verbIndex + (isParticipleOfPerfect(clause, verbIndex + 1) ? 2 : 1);
  const strandsVerb = adverbial.includes(' ') && endIndex === clause.length && followsNounSubject(clause, verbIndex);
  const canPrecede =
    !followsQuestionPhrase(clause, verbIndex) && (isLight || !strandsVerb || clause.includes(grammarWords.not));
  const canFollow = isLight || !isVerbComplement(clause[endIndex]);
  return [...(canPrecede ? listPreverbalIndexes(clause, verbIndex) : []), ...(canFollow ? [endIndex] : [])];
}

/** The ends of the clause at span, and both sides of its verb. */
function listAdverbialIndexes(words: string[], { start, end }: TextSpan, adverbial: string): number[] {
  const clause = words.slice(start, end);
  const verbIndexes = listVerbIndexes(clause);
  // The span then holds two clauses, whose boundary is unknown.
  if (verbIndexes.filter((index) => isOnlyVerb(clause[index])).length > 1) return [];
  const innerIndexes = verbIndexes
    .filter((index, verbNumber) => verbNumber === 0 || !listPartsOfSpeech(clause[index]).includes('adjective'))
    .flatMap((index) => listIndexesBesideVerb(clause, index, adverbial));
  return [...new Set([0, ...innerIndexes, clause.length])]
    .filter((index) => !splitsPhrase(clause, index))
    .map((index) => start + index);
}

/** An adverbial of time, or "por favor", can stand at either end of its clause or beside the verb. */
export function rewriteAdverbialOrder(words: string[], key: SentenceKey): string[][] {
  return listAdverbialSpans(words.join(' ')).flatMap(({ start, end }) => {
    // It is then part of a longer phrase, such as "desde ayer", "casi siempre" or "más que ayer".
    const isComparison = end === words.length && isInClass(words[start - 1], 'conjunctions');
    if (isComparison || isInClass(words[start - 1], 'prepositions', 'articles', 'degreeWords')) return [];
    if (splitsFixedExpression(words, start, end)) return [];

    const adverbial = words.slice(start, end).join(' ');
    const clauseSpan = findClauseSpan(spliceWords(words, start, end - start, adverbial), start, key);
    const otherSpan = { ...clauseSpan, end: clauseSpan.end - 1 };
    if (start === otherSpan.end && endsWithLinkingVerb(words.slice(0, start))) return [];
    const otherWords = spliceWords(words, start, end - start);
    return listAdverbialIndexes(otherWords, otherSpan, adverbial)
      .filter((index) => !isInClass(adverbial, 'preverbalAdverbs') || !startsQuestion(otherWords, index))
      .map((index) => spliceWords(otherWords, index, 0, adverbial));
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
  const clauseSpan = findClauseSpan(words, adverbIndex, key);
  if (negatorIndex >= clauseSpan.start)
    return [spliceWords(spliceWords(words, adverbIndex, 1), negatorIndex, 1, adverb)];
  if (negatorIndex >= 0) return [];
  const negatedWords = spliceWords(words, adverbIndex, 1, grammarWords.not);
  return listAdverbialIndexes(negatedWords, clauseSpan, adverb)
    .filter((index) => index > adverbIndex + 1)
    .map((index) => spliceWords(negatedWords, index, 0, adverb));
}
