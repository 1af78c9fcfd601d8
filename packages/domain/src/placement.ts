import { LEVELS, type Level } from './learner';

export const PLACEMENT_QUESTION_COUNT = 10;
/** The first steps only move from the self-rated level toward the real one. */
const ESTIMATE_STEP_COUNT = 6;

/** The level index before each question and after the last: up after a correct answer, down after an incorrect one. */
function listLevelIndexes(startLevel: Level, results: boolean[]): number[] {
  let levelIndex = LEVELS.indexOf(startLevel);
  const levelIndexes = [levelIndex];
  for (const isCorrect of results) {
    levelIndex = isCorrect ? Math.min(levelIndex + 1, LEVELS.length - 1) : Math.max(levelIndex - 1, 0);
    levelIndexes.push(levelIndex);
  }
  return levelIndexes;
}

export function getNextQuestionLevel(startLevel: Level, results: boolean[]): Level {
  return LEVELS[listLevelIndexes(startLevel, results).at(-1) ?? 0] ?? startLevel;
}

/** A learner who alternates between two levels passes the lower and fails the higher, so a half rounds down. */
export function estimateLevel(startLevel: Level, results: boolean[]): Level {
  const levelIndexes = listLevelIndexes(startLevel, results).slice(-ESTIMATE_STEP_COUNT);
  const meanIndex = levelIndexes.reduce((sum, levelIndex) => sum + levelIndex, 0) / levelIndexes.length;
  return LEVELS[Math.floor(meanIndex + 0.25)] ?? startLevel;
}
