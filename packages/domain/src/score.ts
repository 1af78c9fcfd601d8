import { addDailyCount, sumDailyCounts, type DailyCounts } from './dailyCounts';
import { compareEventStamps, getEventStamp, insertInEventOrder, type EventStamp, type LearnerEvent } from './events';
import { addLocalDays, type LocalDate } from './localDate';
import type { Grade } from './scheduler';

const RETENTION_WINDOW_DAYS = 30;
const SKILL_SCORE_COUNT = 10;

/** The points of the total that one point of each part is worth. */
export const SCORE_WEIGHTS = { retention: 4, skills: 3, fluency: 3 };

type ScoreEntry = EventStamp & { score: number };

export interface GradeCounts {
  recalled: DailyCounts;
  forgotten: DailyCounts;
}

export interface RecentScores {
  skills: ScoreEntry[];
  /** The best round of each of the latest dates, oldest first. */
  arcade: ScoreEntry[];
  fluency: ScoreEntry[];
}

export interface Score {
  /** 0–1000. The three parts are each 0–100. */
  total: number;
  retention: number;
  skills: number;
  fluency: number;
}

function countGrade(counts: GradeCounts, grade: Grade, date: LocalDate, increment: number): GradeCounts {
  const outcome = grade === 'again' ? 'forgotten' : 'recalled';
  return { ...counts, [outcome]: addDailyCount(counts[outcome], date, increment) };
}

export function applyGradeCountEvent(counts: GradeCounts, event: LearnerEvent): GradeCounts {
  if (event.type === 'cardGraded') return countGrade(counts, event.grade, event.localDate, 1);
  if (event.type === 'gradeUndone') return countGrade(counts, event.grade, event.gradeDate, -1);
  return counts;
}

function insertArcadeRound(rounds: ScoreEntry[], round: ScoreEntry): ScoreEntry[] {
  const previous = rounds.find(({ localDate }) => localDate === round.localDate);
  if (previous && (previous.score - round.score || compareEventStamps(previous, round)) > 0) return rounds;
  return [...rounds.filter((other) => other !== previous), round]
    .sort((a, b) => (a.localDate < b.localDate ? -1 : 1))
    .slice(-SKILL_SCORE_COUNT);
}

export function applyScoreEvent(scores: RecentScores, event: LearnerEvent): RecentScores {
  if (event.type !== 'activityFinished' || event.score === undefined) return scores;
  const entry = { ...getEventStamp(event), score: event.score };
  switch (event.kind) {
    case 'skill':
      return { ...scores, skills: insertInEventOrder(scores.skills, entry).slice(-SKILL_SCORE_COUNT) };
    case 'arcade':
      return { ...scores, arcade: insertArcadeRound(scores.arcade, entry) };
    case 'live':
      return { ...scores, fluency: insertInEventOrder(scores.fluency, entry).slice(-1) };
    default:
      return scores;
  }
}

function computeMeanScore(entries: ScoreEntry[]): number {
  return entries.length === 0 ? 0 : entries.reduce((sum, { score }) => sum + score, 0) / entries.length;
}

function computeSkills({ skills, arcade }: RecentScores): number {
  let countedEntries = skills;
  for (const round of [...arcade].sort((a, b) => b.score - a.score)) {
    const entriesWithRound = insertInEventOrder(countedEntries, round).slice(-SKILL_SCORE_COUNT);
    if (computeMeanScore(entriesWithRound) > computeMeanScore(countedEntries)) countedEntries = entriesWithRound;
  }
  return computeMeanScore(countedEntries);
}

function computeRetention({ recalled, forgotten }: GradeCounts, today: LocalDate): number {
  const startDate = addLocalDays(today, 1 - RETENTION_WINDOW_DAYS);
  const recalledCount = sumDailyCounts(recalled, startDate, today);
  const gradeCount = recalledCount + sumDailyCounts(forgotten, startDate, today);
  return gradeCount <= 0 ? 0 : (100 * recalledCount) / gradeCount;
}

export function computeScore(gradeCounts: GradeCounts, recentScores: RecentScores, today: LocalDate): Score {
  const retention = computeRetention(gradeCounts, today);
  const skills = computeSkills(recentScores);
  const fluency = computeMeanScore(recentScores.fluency);
  return {
    total: Math.round(
      SCORE_WEIGHTS.retention * retention + SCORE_WEIGHTS.skills * skills + SCORE_WEIGHTS.fluency * fluency,
    ),
    retention: Math.round(retention),
    skills: Math.round(skills),
    fluency: Math.round(fluency),
  };
}
