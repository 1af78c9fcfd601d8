import type { TextSpan } from '@coach/domain';
import { explainAnswer, removeAccents, type AnswerExplanation } from '@coach/spanish';
import { diffArrays } from 'diff';
import { findGlosses, findWordSpans } from '../glosses';
import { diagnoseFault, hasPortugueseSpelling, type Fault } from './faults';
import { isSlippedKey } from './slips';
import { isInClass, isPermutation, listVerbReadings, splitWords } from './words';

/** With more differences than this, the answer is another sentence and no reason is named. */
const MAX_DIAGNOSED_COUNT = 2;

export interface Comparison {
  isCorrect: boolean;
  explanation: AnswerExplanation;
  /** The changes that turn the answer into the nearest accepted one. On a correct answer, a forgiven slip. */
  fixes: (TextSpan & { fix: string })[];
  faults: Fault[];
}

/** A run of the answer's words from startIndex, and the words that should stand there. */
interface Difference {
  startIndex: number;
  actualWords: string[];
  expectedWords: string[];
}

/** Without its accent, a vos form such as tenés is far more often a tú form that lacks its stem change. */
function isVosForm(word: string): boolean {
  const readings = listVerbReadings(word);
  return (
    readings.length > 0 &&
    readings.every(({ person }) => person === 'vos') &&
    findGlosses(word).every((gloss) => gloss.readings.length > 0)
  );
}

function isSameWord(actual: string, expected: string): boolean {
  if (actual === expected) return true;
  return (
    removeAccents(actual) === removeAccents(expected) &&
    !hasPortugueseSpelling(actual, expected) &&
    !isVosForm(expected) &&
    explainAnswer(actual, [expected]).result !== 'incorrect'
  );
}

function listDifferences(actualWords: string[], expectedWords: string[]): Difference[] {
  const differences: Difference[] = [];
  let startIndex = 0;
  for (const { added, removed, value } of diffArrays(actualWords, expectedWords, { comparator: isSameWord })) {
    const lastDifference = differences.at(-1);
    const followsRemoval =
      lastDifference && lastDifference.startIndex + lastDifference.actualWords.length === startIndex;
    if (removed) differences.push({ startIndex, actualWords: value, expectedWords: [] });
    else if (added && followsRemoval) lastDifference.expectedWords = value;
    else if (added) differences.push({ startIndex, actualWords: [], expectedWords: value });
    if (!added) startIndex += value.length;
  }
  return differences;
}

/** Runs of equal length are compared word by word. */
function listFaults({ startIndex, actualWords, expectedWords }: Difference, answerWords: string[]): Fault[] {
  if (actualWords.length !== expectedWords.length)
    return [diagnoseFault(actualWords.join(' '), expectedWords.join(' '), false)];
  return actualWords.map((word, offset) =>
    diagnoseFault(
      word,
      expectedWords[offset] ?? '',
      isInClass(answerWords[startIndex + offset - 1], 'determiners', 'articles'),
    ),
  );
}

function buildFix(
  { startIndex, actualWords, expectedWords }: Difference,
  spans: TextSpan[],
): Comparison['fixes'][number] {
  const fix = expectedWords.join(' ');
  const start = spans[startIndex]?.start;
  const end = spans[startIndex + actualWords.length - 1]?.end ?? 0;
  if (start === undefined) return { start: end, end, fix: ` ${fix}` };
  return actualWords.length > 0 ? { start, end, fix } : { start, end: start, fix: `${fix} ` };
}

/** Compares answer with the accepted answer nearest to it, word by word. */
export function compareAnswer(answer: string, expected: string): Comparison {
  const spans = findWordSpans(answer);
  const answerWords = spans.map(({ start, end }) => answer.slice(start, end).toLowerCase());
  const expectedWords = splitWords(expected);
  const differences = listDifferences(answerWords, expectedWords);
  const result = {
    explanation: explainAnswer(answer, [expected]),
    fixes: differences.map((difference) => buildFix(difference, spans)),
  };
  if (differences.length === 0) return { ...result, isCorrect: true, faults: [] };

  if (!result.explanation.otherReading && differences.length > 1 && isPermutation(answerWords, expectedWords)) {
    return {
      ...result,
      isCorrect: false,
      faults: [{ kind: 'order', actual: answer, expected, pattern: 'word_order' }],
    };
  }

  const faults = differences.flatMap((difference) => listFaults(difference, answerWords));
  const isSlip =
    faults.length === 1 && faults.every(({ actual, expected: expectedWord }) => isSlippedKey(actual, expectedWord));
  return { ...result, isCorrect: isSlip, faults: isSlip || faults.length > MAX_DIAGNOSED_COUNT ? [] : faults };
}
