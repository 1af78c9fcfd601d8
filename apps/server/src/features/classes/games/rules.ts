import { TEAM_NAMES, type ClassQuestion, type GamePhase, type Standing } from '@coach/contract';
import { addSeconds } from 'date-fns/addSeconds';

const BASE_POINTS = 500;
const MAX_SPEED_POINTS = 500;

export interface GameStep {
  phase: GamePhase;
  questionIndex: number;
  deadline: Date | null;
}

export interface Game extends GameStep {
  title: string;
  questions: ClassQuestion[];
  questionSeconds: number;
  teamCount: number;
}

export interface Player {
  userId: string;
  name: string;
  joinIndex: number;
  /** Excludes the open question, whose points would reveal its answer. */
  points: number;
  /** The answer to the current question. */
  optionIndex: number | null;
}

export function getNextStep({ phase, questionIndex, questions, questionSeconds }: Game, now: Date): GameStep {
  if (phase === 'question') return { phase: 'reveal', questionIndex, deadline: null };
  const nextIndex = phase === 'lobby' ? 0 : questionIndex + 1;
  if (phase === 'finished' || nextIndex === questions.length)
    return { phase: 'finished', questionIndex, deadline: null };
  return { phase: 'question', questionIndex: nextIndex, deadline: addSeconds(now, questionSeconds) };
}

export function getRemainingMs({ deadline }: GameStep, now: Date): number {
  return deadline ? Math.max(deadline.getTime() - now.getTime(), 0) : 0;
}

/** For a correct answer: 1,000 at the start, decreasing linearly to 500 at the deadline. */
export function computePoints(remainingMs: number, questionSeconds: number): number {
  return BASE_POINTS + Math.round(MAX_SPEED_POINTS * Math.min(remainingMs / (1000 * questionSeconds), 1));
}

/** Sorts by points, descending. Equal points share a rank. */
export function rankByPoints<Entry extends { points: number }>(entries: Entry[]): (Entry & { rank: number })[] {
  const sortedEntries = entries.toSorted((a, b) => b.points - a.points);
  const sortedPoints = sortedEntries.map(({ points }) => points);
  return sortedEntries.map((entry) => ({ ...entry, rank: sortedPoints.indexOf(entry.points) + 1 }));
}

export function getTeamName({ joinIndex }: Player, teamCount: number): string | null {
  return teamCount === 0 ? null : (TEAM_NAMES[joinIndex % teamCount] ?? null);
}

/** A team's points are the mean of its players', so they do not depend on its size. */
export function rankTeams(players: Player[], teamCount: number): Standing[] {
  const teams = TEAM_NAMES.slice(0, teamCount).map((name) => {
    const members = players.filter((player) => getTeamName(player, teamCount) === name);
    const totalPoints = members.reduce((sum, { points }) => sum + points, 0);
    return { name, points: Math.round(totalPoints / Math.max(members.length, 1)) };
  });
  return rankByPoints(teams);
}
