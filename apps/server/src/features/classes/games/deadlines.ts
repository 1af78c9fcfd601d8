import type { ClassItemKey } from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import { getRemainingMs, type GameStep } from './rules';
import { advanceGame } from './service';

interface DeadlineTimers {
  /** Replaces the game's timer with one for step. */
  scheduleReveal(key: ClassItemKey, step: GameStep): void;
  close(): Promise<void>;
}

/**
 * Reveals the answer at a question's deadline, so that the game does not depend on the teacher's connection.
 * Every process with a socket of the game has a timer, and advanceGame ignores all but the first.
 */
export function createDeadlineTimers(dependencies: Dependencies): DeadlineTimers {
  const { clock, logger } = dependencies;
  const timersByGameId = new Map<string, NodeJS.Timeout>();

  function revealAnswer(key: ClassItemKey, step: GameStep): void {
    timersByGameId.delete(key.id);
    // A timer can fire before the clock reaches the deadline.
    if (getRemainingMs(step, clock.now()) > 0) return scheduleReveal(key, step);
    advanceGame(dependencies, { ...key, phase: step.phase, questionIndex: step.questionIndex }).catch((err) =>
      logger.error({ err }, 'game answer not revealed'),
    );
  }

  function scheduleReveal(key: ClassItemKey, step: GameStep): void {
    clearTimeout(timersByGameId.get(key.id));
    timersByGameId.delete(key.id);
    if (step.phase !== 'question') return;
    timersByGameId.set(key.id, setTimeout(() => revealAnswer(key, step), getRemainingMs(step, clock.now())).unref());
  }

  return { scheduleReveal, close: async () => timersByGameId.forEach((timer) => clearTimeout(timer)) };
}
