import { findRegularizedForms, removeAccents, analyzeVerbForm } from '@coach/spanish';
import { findGlosses } from '../glosses';
import { hasPortugueseSpelling } from './faults';

const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
/** Adjacent keys that learners also confuse by sound. */
const SPELLING_CONFUSIONS = ['bv', 'vb', 'hj', 'jh', 'gh', 'hg', 'nm', 'mn', 'iu', 'ui', 'io', 'oi'];
const MIN_WORD_LENGTH = 4;
/** Gender, number, person and tense are in the last letters. */
const ENDING_LENGTH = 2;

function areKeysAdjacent(pair: string): boolean {
  const reversedPair = pair.charAt(1) + pair.charAt(0);
  return (
    !SPELLING_CONFUSIONS.includes(pair) && KEYBOARD_ROWS.some((row) => row.includes(pair) || row.includes(reversedPair))
  );
}

/** Whether the rest of each word, from their first different letter, differs by one key. */
function isOneKeyApart(actual: string, expected: string, previousLetter: string): boolean {
  const [actualLetter = '', expectedLetter = ''] = [actual[0], expected[0]];
  if (actual.slice(1) === expected.slice(1)) return areKeysAdjacent(actualLetter + expectedLetter);
  if (actual.slice(1) === expected)
    return (
      areKeysAdjacent(actualLetter + expectedLetter) ||
      areKeysAdjacent(actualLetter + previousLetter) ||
      (actualLetter === previousLetter && /[aeiou]/.test(actualLetter))
    );
  // A missing vowel can be a missing stem change, and a missing h or half of a double letter is a spelling mistake.
  if (actual === expected.slice(1)) return !/[eiuh]/.test(expectedLetter) && expectedLetter !== previousLetter;
  return actual === expected.charAt(1) + expectedLetter + expected.slice(2);
}

/** One slipped key is forgiven, unless it makes another Spanish word or lies in the ending. */
export function isSlippedKey(actualWord: string, expectedWord: string): boolean {
  const [actual, expected] = [removeAccents(actualWord), removeAccents(expectedWord)];
  const index = [...expected].findIndex((letter, letterIndex) => letter !== actual[letterIndex]);
  if (expected.length < MIN_WORD_LENGTH || index < 0 || index >= expected.length - ENDING_LENGTH) return false;
  if (!isOneKeyApart(actual.slice(index), expected.slice(index), expected.charAt(index - 1))) return false;
  const otherReadings = [findGlosses(actualWord), analyzeVerbForm(actualWord), findRegularizedForms(actualWord)];
  return !hasPortugueseSpelling(actualWord, expectedWord) && otherReadings.every(({ length }) => length === 0);
}
