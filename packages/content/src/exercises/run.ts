import type { LocalizedText } from '../schemas';
import type { Exercise } from './exercise';

export type RunExercise = Exercise & {
  /** It was answered incorrectly earlier in the run. */
  isRepeat?: boolean;
  /** It is in the run because the learner often gets its pattern wrong. */
  isFromMistakes?: boolean;
};

export type TeachingStep =
  /** example is the lesson's own sentence with the item. */
  | { kind: 'item'; itemId: string; example?: LocalizedText }
  /** Items that are spelled as in the learner's language, on one page. */
  | { kind: 'cognates'; itemIds: string[] }
  | { kind: 'dialogue'; lessonId: string }
  /** The pattern of the lesson with lessonId or, without one, the whole note. */
  | { kind: 'note'; noteId?: string; lessonId?: string };

export type Step = RunExercise | TeachingStep;

/** A list of steps and the learner's position in it. It is plain data, so it can be saved and resumed. */
export interface Run {
  steps: Step[];
  stepIndex: number;
  /** First attempts only. */
  answerCount: number;
  correctCount: number;
  /** Correct first attempts since the last incorrect answer. */
  correctStreak: number;
  /** A test repeats no exercise, and takes no self-marked answer. */
  isTest?: boolean;
}

/** An exercise that was answered incorrectly returns once, after this many other steps, or last. */
const REPEAT_DISTANCE = 3;

export function startRun(steps: Step[]): Run {
  return { steps, stepIndex: 0, answerCount: 0, correctCount: 0, correctStreak: 0 };
}

export function isExercise(step: Step): step is RunExercise {
  return 'solution' in step;
}

export function advanceRun(run: Run, isCorrect: boolean): Run {
  const step = run.steps[run.stepIndex];
  const stepIndex = run.stepIndex + 1;
  if (!step || !isExercise(step)) return { ...run, stepIndex };

  const steps = [...run.steps];
  if (!isCorrect && !step.isRepeat && !run.isTest)
    steps.splice(stepIndex + REPEAT_DISTANCE, 0, { ...step, isRepeat: true });
  if (step.isRepeat) return { ...run, steps, stepIndex, correctStreak: isCorrect ? run.correctStreak : 0 };
  return {
    ...run,
    steps,
    stepIndex,
    answerCount: run.answerCount + 1,
    correctCount: run.correctCount + Number(isCorrect),
    correctStreak: isCorrect ? run.correctStreak + 1 : 0,
  };
}

/** Continues run in another version of its steps, with as many first attempts left as it had. */
export function replaceRunSteps(run: Run, steps: Step[]): Run {
  const remainingSteps = run.steps.slice(run.stepIndex).filter((step) => !(isExercise(step) && step.isRepeat));
  return { ...run, steps, stepIndex: Math.max(steps.length - Math.max(remainingSteps.length, 1), 0) };
}

export function isRunFinished({ steps, stepIndex }: Run): boolean {
  return stepIndex >= steps.length;
}

/** The percentage of first attempts that were correct. */
export function getRunScore({ answerCount, correctCount }: Run): number {
  return answerCount === 0 ? 100 : Math.round((100 * correctCount) / answerCount);
}
