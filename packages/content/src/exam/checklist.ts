import type { ExamLevel, TimeFrame } from '@coach/domain';
import phrases from '../../data/exam/checklistPhrases.json';
import { guessTenses, listUsedTimeFrames } from './timeFrames';

/** What an examiner listens for in every answer. */
export const ANSWER_CHECKS = ['length', 'timeFrame', 'opinion', 'reason', 'connectors'] as const;
export type AnswerCheck = (typeof ANSWER_CHECKS)[number];

export const TARGET_ANSWER_WORD_COUNTS: Record<ExamLevel, number> = { higher: 50, ordinary: 30 };
/** Words that pass a check. Those of the tense check are under each time frame. */
export const CHECK_EXAMPLES = phrases.examples;
const MIN_CONNECTOR_COUNT = 2;

export interface Checklist {
  wordCount: number;
  passedChecks: AnswerCheck[];
}

/** Accents count, since they tell "para mí" from "para mi madre" and "habló" from "hablo". */
export function buildChecklist(text: string, timeFrame: TimeFrame, examLevel: ExamLevel): Checklist {
  const words: string[] =
    text
      .normalize()
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  const paddedText = ` ${words.join(' ')} `;
  const countPhrases = (list: string[]): number => list.filter((phrase) => paddedText.includes(` ${phrase} `)).length;
  const results: Record<AnswerCheck, boolean> = {
    length: words.length >= TARGET_ANSWER_WORD_COUNTS[examLevel],
    timeFrame: listUsedTimeFrames(text, guessTenses(words)).includes(timeFrame),
    opinion: countPhrases(phrases.opinion) > 0,
    reason: countPhrases(phrases.reason) > 0,
    connectors: countPhrases(phrases.connectors) >= MIN_CONNECTOR_COUNT,
  };
  return { wordCount: words.length, passedChecks: ANSWER_CHECKS.filter((check) => results[check]) };
}
