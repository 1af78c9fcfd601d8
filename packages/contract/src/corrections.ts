import { findSentenceSpan, MISTAKE_PATTERNS } from '@coach/domain';
import * as v from 'valibot';
import { countSchema } from './fields';

export const correctionSchema = v.object({
  /** UTF-16 offsets into the corrected text; end is exclusive. */
  start: countSchema,
  end: countSchema,
  fix: v.string(),
  /** Other plausible fixes. When it is present, fix is a guess. */
  alternatives: v.optional(v.array(v.string())),
  message: v.string(),
  pattern: v.picklist(MISTAKE_PATTERNS),
});

export type Correction = v.InferOutput<typeof correctionSchema>;

/** The corrections that may become a card or a mistake: those of the sentences in which no fix is a guess. */
export function listCertainCorrections(text: string, corrections: Correction[]): Correction[] {
  const guessedSentences = corrections
    .filter(({ alternatives }) => alternatives)
    .map((guess) => findSentenceSpan(text, guess));
  return corrections.filter(
    ({ start }) => !guessedSentences.some((sentence) => sentence.start <= start && start < sentence.end),
  );
}

export function formatFixes({ fix, alternatives = [] }: Pick<Correction, 'fix' | 'alternatives'>): string {
  return [fix, ...alternatives].join(' / ');
}
