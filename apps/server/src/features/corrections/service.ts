import { listCertainCorrections, type Correction } from '@coach/contract';
import { getCorrectedSentence, type EventDraft, type UiLang } from '@coach/domain';
import type { Dependencies } from '../../dependencies';
import { mentionsSelfHarm, violatesSafetyRules } from '../safety/rules';

export interface CorrectionOptions {
  uiLang: UiLang;
  /** Leaves a vulgar or unsafe sentence uncorrected, so that it becomes no card and no example of a mistake. */
  schoolMode?: boolean;
}

/** The sentence is also checked with its fix, which can be the spelling of a vulgar word. */
export function isInUnsafeSentence(text: string, correction: Correction): boolean {
  const sentences = Object.values(getCorrectedSentence(text, [correction], correction));
  return sentences.some((sentence) => violatesSafetyRules(sentence, true));
}

/** Returns undefined when the checker fails, so that the caller can go on without corrections. */
export async function findCorrections(
  { grammarChecker, logger }: Dependencies,
  text: string,
  { uiLang, mode, schoolMode }: CorrectionOptions & { mode: 'writing' | 'speech' },
): Promise<Correction[] | undefined> {
  try {
    const { matches } = await grammarChecker.checkText(text, { uiLang, mode });
    const corrections = matches.map(({ offset, length, replacements, message, pattern }) => ({
      start: offset,
      end: offset + length,
      fix: replacements[0] ?? '',
      ...(replacements.length > 1 && { alternatives: replacements.slice(1) }),
      message,
      pattern,
    }));
    return corrections.filter((correction) => !(schoolMode && isInUnsafeSentence(text, correction)));
  } catch (err) {
    logger.error({ err }, 'grammar checker failed');
    return undefined;
  }
}

/** Neither a guess nor a disclosure of self-harm becomes the example of a mistake. */
export function buildMistakeDrafts(text: string, corrections: Correction[]): EventDraft[] {
  if (mentionsSelfHarm(text)) return [];
  return listCertainCorrections(text, corrections).map((correction) => ({
    type: 'mistakeMade',
    pattern: correction.pattern,
    ...getCorrectedSentence(text, corrections, correction),
  }));
}
