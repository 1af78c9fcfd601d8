import type { TextSpan } from '@coach/domain';
import { transcribeSounds } from '@coach/spanish';
import { diffChars } from 'diff';
import { distance } from 'fastest-levenshtein';
import { spellNumbers } from '../numbers';
import { splitWords } from './words';

/** The share of the expected sounds that may be missing, added or different in an understood sentence. */
const MAX_ERROR_RATE = 0.28;
/** Words before and after the sentence, such as a filler or a false start, that cost nothing. */
const MAX_EXTRA_WORD_COUNT = 4;
const TOKEN_PATTERN = /[\p{L}\p{M}]+|\d+/gu;

export interface SpeechComparison {
  isUnderstood: boolean;
  /** The words of the expected text whose sounds are not all in the transcript. */
  missedSpans: TextSpan[];
}

/** The sounds of transcript, with up to maxDroppedCount words dropped from its two ends. */
function listTrimmedSounds(transcript: string, maxDroppedCount: number): string[] {
  const words = splitWords(spellNumbers(transcript));
  const candidates: string[] = [];
  for (let startIndex = 0; startIndex <= maxDroppedCount; startIndex++) {
    for (let endOffset = 0; startIndex + endOffset <= maxDroppedCount; endOffset++)
      candidates.push(transcribeSounds(words.slice(startIndex, Math.max(words.length - endOffset, 0)).join(' ')));
  }
  return candidates;
}

function findMissedSpans(expectedText: string, heardSounds: string): TextSpan[] {
  let expectedSounds = '';
  const tokens = [...expectedText.matchAll(TOKEN_PATTERN)].map(({ 0: token, index }) => {
    const sounds = transcribeSounds(spellNumbers(token));
    // The first sound merges with an equal one that ends the previous word.
    const soundStart = expectedSounds.length - Number(sounds !== '' && expectedSounds.endsWith(sounds.charAt(0)));
    expectedSounds = expectedSounds.slice(0, soundStart) + sounds;
    return { span: { start: index, end: index + token.length }, soundStart, soundEnd: expectedSounds.length };
  });
  const soundMatches = diffChars(expectedSounds, heardSounds)
    .filter(({ added }) => !added)
    .flatMap(({ value, removed }) => [...value].map(() => !removed));
  return tokens
    .filter(({ soundStart, soundEnd }) => soundMatches.slice(soundStart, soundEnd).includes(false))
    .map(({ span }) => span);
}

/** Compares by sound, so the spelling and the word boundaries that a recognizer chose cost nothing. */
export function compareSpeech(transcript: string, expectedText: string): SpeechComparison {
  const expectedSounds = transcribeSounds(spellNumbers(expectedText));
  const wordCount = expectedText.match(TOKEN_PATTERN)?.length ?? 0;
  const [heard = { sounds: '', errorCount: Infinity }] = listTrimmedSounds(
    transcript,
    Math.min(wordCount, MAX_EXTRA_WORD_COUNT),
  )
    .map((sounds) => ({ sounds, errorCount: distance(sounds, expectedSounds) }))
    .sort((a, b) => a.errorCount - b.errorCount);
  const missedSpans = findMissedSpans(expectedText, heard.sounds);
  return {
    isUnderstood: heard.errorCount <= MAX_ERROR_RATE * expectedSounds.length && missedSpans.length < wordCount,
    missedSpans,
  };
}
