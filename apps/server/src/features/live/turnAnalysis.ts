import type { Correction, Turn } from '@coach/contract';
import { computeFluency, type Fluency, type TextFeatures, type UiLang } from '@coach/domain';
import type { Dependencies } from '../../dependencies';
import { findCorrections } from '../corrections/service';
import { measureText } from '../corrections/textFeatures';

export type CheckedTurn = Turn & { corrections: Correction[] };

export function checkTurns(dependencies: Dependencies, turns: Turn[], uiLang: UiLang): Promise<CheckedTurn[]> {
  return Promise.all(
    turns.map(async (turn) => {
      const corrections = await findCorrections(dependencies, turn.text, {
        uiLang,
        mode: turn.timing ? 'speech' : 'writing',
      });
      return { ...turn, corrections: corrections ?? [] };
    }),
  );
}

export function measureTurns({ grammarChecker }: Dependencies, turns: Turn[]): TextFeatures {
  return measureText(grammarChecker.analyzeText(turns.map(({ text }) => text).join('.\n')));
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
