import { formatFixes, type Correction } from '@coach/contract';
import { getProfile, listActiveMistakes } from '@coach/domain';
import type { Goal, Level, MistakePattern, Progress, UiLang } from '@coach/domain';

const MAX_MISTAKE_COUNT = 5;
const MAX_FINDING_COUNT = 8;
export const LANGUAGE_NAMES = { en: 'English', es: 'Spanish', pt: 'Portuguese' } as const;

export interface LearnerFacts {
  level: Level;
  goal: Goal;
  explanationLanguage: (typeof LANGUAGE_NAMES)[UiLang];
  topMistakes: { pattern: MistakePattern; count: number }[];
}

export interface Finding {
  text: string;
  fix: string;
  explanation: string;
}

export function describeLearner(progress: Progress, uiLang: UiLang): LearnerFacts {
  const { level, goal } = getProfile(progress.profile);
  const topMistakes = listActiveMistakes(progress.mistakes)
    .slice(0, MAX_MISTAKE_COUNT)
    .map(({ pattern, count }) => ({ pattern, count }));
  return { level, goal, explanationLanguage: LANGUAGE_NAMES[uiLang], topMistakes };
}

export function describeCorrections(text: string, corrections: Correction[]): Finding[] {
  return corrections.slice(0, MAX_FINDING_COUNT).map((correction) => ({
    text: text.slice(correction.start, correction.end),
    fix: formatFixes(correction),
    explanation: correction.message,
  }));
}
