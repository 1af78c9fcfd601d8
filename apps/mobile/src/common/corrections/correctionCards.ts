import { listCertainCorrections, type Correction } from '@coach/contract';
import { findSentenceSpan, getCorrectedSentence, MAX_EVENT_TEXT_LENGTH, type CardSource } from '@coach/domain';

type OwnCardSource = Extract<CardSource, { ownCard: unknown }>;

/** The card for the sentence that holds correction. Corrections in one sentence share a card. */
function getCorrectionCardSource(text: string, corrections: Correction[], correction: Correction): OwnCardSource {
  const sentence = getCorrectedSentence(text, corrections, correction);
  const { start, end } = findSentenceSpan(text, correction);
  const messages = corrections
    .filter((candidate) => start <= candidate.start && candidate.end <= end)
    .map(({ message }) => message);
  const note = messages.join('\n').slice(0, MAX_EVENT_TEXT_LENGTH);
  return { ownCard: { source: 'correction', prompt: sentence.text, es: sentence.correctedText, note } };
}

/** The cards for selectedCorrections. A sentence that holds a guess has none. */
export function listCorrectionCardSources(
  text: string,
  corrections: Correction[],
  selectedCorrections = corrections,
): OwnCardSource[] {
  return listCertainCorrections(text, corrections)
    .filter(({ start }) => selectedCorrections.some((selected) => selected.start === start))
    .map((correction) => getCorrectionCardSource(text, corrections, correction));
}
