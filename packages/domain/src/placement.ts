import { LEVELS, type Level } from './learner';

export const PLACEMENT_QUESTION_COUNT = 10;
/** The first steps only move from the self-rated level toward the real one. */
const ESTIMATE_STEP_COUNT = 6;
const MIN_NET_CORRECT_COUNT = 3;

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

/** A level above A1 needs several correct answers above A1, and few incorrect ones up to A2. */
function couldBeGuessed(startLevel: Level, results: boolean[]): boolean {
  const levelIndexes = listLevelIndexes(startLevel, results);
  const advancedCorrectCount = results.filter((isCorrect, index) => isCorrect && levelIndexes[index] !== 0).length;
  const basicIncorrectCount = results.filter(
    (isCorrect, index) => !isCorrect && (levelIndexes[index] ?? 0) <= 1,
  ).length;
  return advancedCorrectCount - basicIncorrectCount < MIN_NET_CORRECT_COUNT;
}

/** A learner who alternates between two levels passes the lower and fails the higher, so a half rounds down. */
export function estimateLevel(startLevel: Level, results: boolean[]): Level {
  if (couldBeGuessed(startLevel, results)) return 'A1';
  const levelIndexes = listLevelIndexes(startLevel, results).slice(-ESTIMATE_STEP_COUNT);
  const meanIndex = levelIndexes.reduce((sum, levelIndex) => sum + levelIndex, 0) / levelIndexes.length;
  return LEVELS[Math.floor(meanIndex + 0.25)] ?? startLevel;
}
