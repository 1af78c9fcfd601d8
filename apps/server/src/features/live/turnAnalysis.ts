import type { Correction, Turn } from '@coach/contract';
import { computeFluency, type Fluency, type TextFeatures, type UiLang } from '@coach/domain';
import type { TextAnalysis } from '@coach/grammar';
import type { Dependencies } from '../../dependencies';
import { findCorrections } from '../corrections/service';
import { measureText } from '../corrections/textFeatures';
import { mentionsSelfHarm } from '../safety/rules';

export type CheckedTurn = Turn & { corrections: Correction[] };

/** A disclosure of self-harm is not corrected, so it never becomes the example of a mistake. */
export function checkTurns<T extends Turn>(
  dependencies: Dependencies,
  turns: T[],
  uiLang: UiLang,
): Promise<(T & CheckedTurn)[]> {
  return Promise.all(
    turns.map(async (turn) => {
      if (mentionsSelfHarm(turn.text)) return { ...turn, corrections: [] };

      const corrections = await findCorrections(dependencies, turn.text, {
        uiLang,
        mode: turn.timing ? 'speech' : 'writing',
      });
      return { ...turn, corrections: corrections ?? [] };
    }),
  );
}

export function analyzeTurns({ grammarChecker }: Dependencies, turns: Turn[]): TextAnalysis {
  return grammarChecker.analyzeText(turns.map(({ text }) => text).join('.\n'));
}

export function measureTurns(dependencies: Dependencies, turns: Turn[]): TextFeatures {
  return measureText(analyzeTurns(dependencies, turns));
}

export function countErrors(turns: CheckedTurn[]): number {
  return turns.reduce((sum, { corrections }) => sum + corrections.length, 0);
}

/** Typed turns do not count. */
export function measureFluency(dependencies: Dependencies, turns: CheckedTurn[]): Fluency | null {
  const spokenTurns = turns.filter(({ timing }) => timing);
  const timings = spokenTurns.flatMap(({ timing }) => timing ?? []);
  return computeFluency(measureTurns(dependencies, spokenTurns), timings, countErrors(spokenTurns)) ?? null;
}
