import type { TextSpan } from '@coach/domain';
import { transcribeSounds } from '@coach/spanish';
import { diffChars } from 'diff';
import { spellNumbers } from '../numbers';

/** The share of the expected sounds that must be heard, in order. */
const MIN_RECALL = 0.72;
/** The share of the heard sounds that must be expected. It leaves room for a filler or a false start. */
const MIN_PRECISION = 0.55;
const TOKEN_PATTERN = /[\p{L}\p{M}]+|\d+/gu;

export interface SpeechComparison {
  isUnderstood: boolean;
  /** The words of the expected text whose sounds are not all in the transcript. */
  missedSpans: TextSpan[];
}

/** The sounds of text, and the span of each word in text and in those sounds. */
function transcribeWords(text: string): { sounds: string; words: { textSpan: TextSpan; soundSpan: TextSpan }[] } {
  let sounds = '';
  const words = [...text.matchAll(TOKEN_PATTERN)].map(({ 0: word, index }) => {
    const wordSounds = transcribeSounds(spellNumbers(word));
    // The first sound merges with an equal one that ends the previous word.
    const start = sounds.length - Number(wordSounds !== '' && sounds.endsWith(wordSounds.charAt(0)));
    sounds = sounds.slice(0, start) + wordSounds;
    return { textSpan: { start: index, end: index + word.length }, soundSpan: { start, end: sounds.length } };
  });
  return { sounds, words };
}

/** Compares by sound, so the spelling and the word boundaries that a recognizer chose cost nothing. */
export function compareSpeech(transcript: string, expectedText: string): SpeechComparison {
  const { sounds: expectedSounds, words } = transcribeWords(expectedText);
  const heardSounds = transcribeWords(transcript).sounds;
  const soundMatches = diffChars(expectedSounds, heardSounds)
    .filter(({ added }) => !added)
    .flatMap(({ value, removed }) => [...value].map(() => !removed));
  const matchCount = soundMatches.filter(Boolean).length;
  const missedSpans = words
    .filter(({ soundSpan }) => soundMatches.slice(soundSpan.start, soundSpan.end).includes(false))
    .map(({ textSpan }) => textSpan);
  const minMatchCount = Math.max(MIN_RECALL * expectedSounds.length, MIN_PRECISION * heardSounds.length);
  return { isUnderstood: matchCount >= minMatchCount && missedSpans.length < words.length, missedSpans };
}
