import type { Correction } from '@coach/contract';
import { findSentenceSpan, getCorrectedSentence, MAX_EVENT_TEXT_LENGTH, type CardSource } from '@coach/domain';

/** The card for the sentence that holds correction. Corrections in one sentence share a card. */
export function getCorrectionCardSource(text: string, corrections: Correction[], correction: Correction): CardSource {
  const sentence = getCorrectedSentence(text, corrections, correction);
  const { start, end } = findSentenceSpan(text, correction);
  const messages = corrections
    .filter((candidate) => start <= candidate.start && candidate.end <= end)
    .map(({ message }) => message);
  const note = messages.join('\n').slice(0, MAX_EVENT_TEXT_LENGTH);
  return { ownCard: { source: 'correction', prompt: sentence.text, es: sentence.correctedText, note } };
}
