import { distance } from 'fastest-levenshtein';
import wordLists from '../../data/wordLists.json';
import { analyzeVerbForm } from '../lookup/analyze';
import { composeAccents, normalizeWords, removeAccents } from '../text/normalize';
import type { VerbReading } from '../types';

export type AnswerResult = 'correct' | 'accentError' | 'incorrect';

export interface AnswerExplanation {
  result: AnswerResult;
  /** The accepted answer closest to the one given, in NFC. */
  expected: string;
  /** Indexes into expected of the letters whose accent differs. Empty when anything but accents differs. */
  accentIndexes: number[];
  /** The reading of the answer, when its accents make it another form of the same verb. */
  otherReading?: VerbReading;
}

function findClosestAnswer(typedText: string, acceptedAnswers: readonly string[]): string | undefined {
  const rankedAnswers = acceptedAnswers.map((answer) => {
    const text = normalizeWords(answer);
    return {
      answer,
      letterDistance: distance(removeAccents(text), removeAccents(typedText)),
      exactDistance: distance(text, typedText),
    };
  });
  rankedAnswers.sort(
    (left, right) => left.letterDistance - right.letterDistance || left.exactDistance - right.exactDistance,
  );
  return rankedAnswers[0]?.answer;
}

function findAccentIndexes(typedText: string, expected: string): number[] {
  const typedLetters = typedText.replace(/ /g, '');
  return expected
    .split('')
    .map((character, index) => ({ letter: normalizeWords(character), index }))
    .filter(({ letter }) => letter !== '')
    .filter(({ letter }, letterIndex) => letter !== typedLetters[letterIndex])
    .map(({ index }) => index);
}

/** A vos form does not count: levantate for levántate is a missing accent far more often than a wrong person. */
function findOtherReading(typedWord: string, expectedWord: string): VerbReading | undefined {
  if (typedWord === expectedWord || wordLists.nounHomographs.words.includes(expectedWord)) return undefined;

  const expectedInfinitives = analyzeVerbForm(expectedWord)
    .filter((reading) => reading.isExact)
    .map((reading) => reading.infinitive);
  return analyzeVerbForm(typedWord).find(
    (reading) => reading.isExact && reading.person !== 'vos' && expectedInfinitives.includes(reading.infinitive),
  );
}

/** Judges a typed answer as checkAnswer does, and adds the closest accepted answer and the differing accents. */
export function explainAnswer(answer: string, acceptedAnswers: readonly string[]): AnswerExplanation {
  const typedText = normalizeWords(answer);
  const expected = composeAccents(findClosestAnswer(typedText, acceptedAnswers) ?? '');
  const expectedText = normalizeWords(expected);
  if (typedText === '' || removeAccents(typedText) !== removeAccents(expectedText)) {
    return { result: 'incorrect', expected, accentIndexes: [] };
  }
  if (typedText === expectedText) return { result: 'correct', expected, accentIndexes: [] };

  const accentIndexes = findAccentIndexes(typedText, expected);
  const expectedWords = expectedText.split(' ');
  const [otherReading] = typedText
    .split(' ')
    .flatMap((word, wordIndex) => findOtherReading(word, expectedWords[wordIndex] ?? '') ?? []);
  return otherReading
    ? { result: 'incorrect', expected, accentIndexes, otherReading }
    : { result: 'accentError', expected, accentIndexes };
}

/**
 * Ignores case, punctuation and spacing. A wrong accent is an accentError, unless it makes the answer another form
 * of the same verb (hablo for habló), which is incorrect. So is n for ñ.
 */
export function checkAnswer(answer: string, acceptedAnswers: readonly string[]): AnswerResult {
  return explainAnswer(answer, acceptedAnswers).result;
}
