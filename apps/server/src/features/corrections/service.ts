import type { Correction } from '@coach/contract';
import { getCorrectedSentence, type EventDraft, type UiLang } from '@coach/domain';
import type { Dependencies } from '../../dependencies';

/** Returns undefined when the checker fails, so that the caller can go on without corrections. */
export async function findCorrections(
  { grammarChecker, logger }: Dependencies,
  text: string,
  options: { uiLang: UiLang; mode: 'writing' | 'speech' },
): Promise<Correction[] | undefined> {
  try {
    const { matches } = await grammarChecker.checkText(text, options);
    return matches.map(({ offset, length, replacements, message, pattern }) => ({
      start: offset,
      end: offset + length,
      fix: replacements[0] ?? '',
      message,
      pattern,
    }));
  } catch (err) {
    logger.error({ err }, 'grammar checker failed');
    return undefined;
  }
}

export function buildMistakeDrafts(text: string, corrections: Correction[]): EventDraft[] {
  return corrections.map((correction) => ({
    type: 'mistakeMade',
    pattern: correction.pattern,
    ...getCorrectedSentence(text, corrections, correction),
  }));
}
