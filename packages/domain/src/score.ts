import { getGradeCounts, type ActivityLog } from './activity';
import {
  compareEventStamps,
  getEventStamp,
  insertInEventOrder,
  pickLaterEntry,
  type EventOfType,
  type EventStamp,
  type LearnerEvent,
} from './events';
import { addLocalDays, type LocalDate } from './localDate';
import type { RowUpdate, Table } from './rowUpdate';

const RETENTION_WINDOW_DAYS = 30;
const SKILL_SCORE_COUNT = 10;

/** The points of the total that one point of each part is worth. */
export const SCORE_WEIGHTS = { retention: 4, skills: 3, fluency: 3 };

type ScoreEntry = EventStamp & { score: number; attemptId?: string };
type ScoreSeries = 'skills' | 'arcade' | 'fluency';

/** The entries of each series that can still count, oldest first. */
export type RecentScores = Table<{ entries: ScoreEntry[] }, ScoreSeries>;

export interface Score {
  /** 0–1000. The three parts are each 0–100. */
  total: number;
  retention: number;
  skills: number;
  fluency: number;
}

function insertSkillScore(entries: ScoreEntry[], entry: ScoreEntry): ScoreEntry[] {
  const revisedEntry = entries.find(({ attemptId }) => attemptId !== undefined && attemptId === entry.attemptId);
  const otherEntries = entries.filter((candidate) => candidate !== revisedEntry);
  return insertInEventOrder(otherEntries, pickLaterEntry(revisedEntry, entry)).slice(-SKILL_SCORE_COUNT);
}

function insertFluencyScore([storedEntry]: ScoreEntry[], entry: ScoreEntry): ScoreEntry[] {
  return [pickLaterEntry(storedEntry, entry)];
}

/** Keeps the best round of each of the latest dates. */
function insertArcadeRound(rounds: ScoreEntry[], round: ScoreEntry): ScoreEntry[] {
  const previousRound = rounds.find(({ localDate }) => localDate === round.localDate);
  if (previousRound && (previousRound.score - round.score || compareEventStamps(previousRound, round)) > 0)
    return rounds;
  return [...rounds.filter((candidate) => candidate !== previousRound), round]
    .sort((a, b) => (a.localDate < b.localDate ? -1 : 1))
    .slice(-SKILL_SCORE_COUNT);
}

const SCORE_INSERTERS = { skills: insertSkillScore, arcade: insertArcadeRound, fluency: insertFluencyScore };

function findScore({ kind, score, fluency }: EventOfType<'activityFinished'>): {
  series?: ScoreSeries;
  score?: number;
} {
  if (kind === 'skill') return { series: 'skills', score };
  if (kind === 'arcade') return { series: 'arcade', score };
  if (kind === 'live') return { series: 'fluency', score };
  return kind === 'exam' ? { series: 'fluency', score: fluency } : {};
}

export function listScoreUpdates(event: LearnerEvent): RowUpdate<{ entries: ScoreEntry[] }>[] {
  if (event.type !== 'activityFinished') return [];
  const { series, score } = findScore(event);
  if (!series || score === undefined) return [];
  const entry = { ...getEventStamp(event), score, attemptId: event.attemptId };
  return [{ rowId: series, updateRow: (row) => ({ entries: SCORE_INSERTERS[series](row?.entries ?? [], entry) }) }];
}

function computeMeanScore(entries: ScoreEntry[]): number {
  return entries.length === 0 ? 0 : entries.reduce((sum, { score }) => sum + score, 0) / entries.length;
}

function computeSkills({ skills, arcade }: RecentScores): number {
  let countedEntries = skills?.entries ?? [];
  for (const round of [...(arcade?.entries ?? [])].sort((a, b) => b.score - a.score)) {
    const entriesWithRound = insertInEventOrder(countedEntries, round).slice(-SKILL_SCORE_COUNT);
    if (computeMeanScore(entriesWithRound) > computeMeanScore(countedEntries)) countedEntries = entriesWithRound;
  }
  return computeMeanScore(countedEntries);
}

function computeRetention(log: ActivityLog, today: LocalDate): number {
  const days = Array.from({ length: RETENTION_WINDOW_DAYS }, (_, index) =>
    getGradeCounts(log[addLocalDays(today, -index)]),
  );
  const recalledCount = days.reduce((sum, day) => sum + day.recalledCount, 0);
  const gradeCount = days.reduce((sum, day) => sum + day.gradeCount, 0);
  return gradeCount === 0 ? 0 : (100 * recalledCount) / gradeCount;
}

export function computeScore(activityLog: ActivityLog, recentScores: RecentScores, today: LocalDate): Score {
  const retention = computeRetention(activityLog, today);
  const skills = computeSkills(recentScores);
  const fluency = computeMeanScore(recentScores.fluency?.entries ?? []);
  return {
    total: Math.round(
      SCORE_WEIGHTS.retention * retention + SCORE_WEIGHTS.skills * skills + SCORE_WEIGHTS.fluency * fluency,
    ),
    retention: Math.round(retention),
    skills: Math.round(skills),
    fluency: Math.round(fluency),
  };
}
