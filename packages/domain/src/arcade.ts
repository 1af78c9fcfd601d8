export const ARCADE_ROUND_SECONDS = 60;

const POINTS_PER_ANSWER = 10;
const MAX_COMBO_MULTIPLIER = 5;
/** The correct answers that earn a score of 100: one every three seconds. */
const TARGET_CORRECT_COUNT = 20;

export interface ArcadeTally {
  points: number;
  /** Correct answers in a row. */
  combo: number;
  correctCount: number;
  incorrectCount: number;
}

export const EMPTY_TALLY: ArcadeTally = { points: 0, combo: 0, correctCount: 0, incorrectCount: 0 };

export function getComboMultiplier(combo: number): number {
  return Math.min(combo + 1, MAX_COMBO_MULTIPLIER);
}

export function applyArcadeAnswer(tally: ArcadeTally, isCorrect: boolean): ArcadeTally {
  if (!isCorrect) return { ...tally, combo: 0, incorrectCount: tally.incorrectCount + 1 };
  const points = tally.points + POINTS_PER_ANSWER * getComboMultiplier(tally.combo);
  return { ...tally, points, combo: tally.combo + 1, correctCount: tally.correctCount + 1 };
}

/** 0–100. Each incorrect answer cancels a correct one, so fast guessing scores 0. */
export function computeArcadeScore({ correctCount, incorrectCount }: ArcadeTally): number {
  return Math.round(100 * Math.min(Math.max(correctCount - incorrectCount, 0) / TARGET_CORRECT_COUNT, 1));
}
