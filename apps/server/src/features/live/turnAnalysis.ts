import { isSupportTurn, type Correction, type Turn } from '@coach/contract';
import { computeFluency, type Fluency, type TextFeatures } from '@coach/domain';
import type { TextAnalysis } from '@coach/grammar';
import type { Dependencies } from '../../dependencies';
import { findCorrections, type CorrectionOptions } from '../corrections/service';
import { measureText } from '../corrections/textFeatures';
import { mentionsSelfHarm } from '../safety/rules';
import type { StoredTurn } from './pipeline/storedSession';
import { findSpeechCorrections } from './speechCorrections';

export interface CheckedTurn extends Turn {
  turnIndex: number;
  isSpoken: boolean;
  corrections: Correction[];
}

async function checkTurn(
  dependencies: Dependencies,
  { segments, retractedOffsets = [], ...turn }: StoredTurn,
  turnIndex: number,
  options: CorrectionOptions,
): Promise<CheckedTurn> {
  const isSpoken = turn.timing !== undefined;
  const allCorrections = segments
    ? await findSpeechCorrections(dependencies, segments, options)
    : await findCorrections(dependencies, turn.text, { ...options, mode: isSpoken ? 'speech' : 'writing' });
  const corrections = (allCorrections ?? []).filter(({ start }) => !retractedOffsets.includes(start));
  return { ...turn, turnIndex, isSpoken, corrections };
}

/** The learner's turns of a transcript. A disclosure of self-harm is left out, since a teacher can read a report. */
export function checkLearnerTurns(
  dependencies: Dependencies,
  transcript: StoredTurn[],
  options: CorrectionOptions,
): Promise<CheckedTurn[]> {
  return Promise.all(
    transcript.flatMap((turn, index) =>
      turn.speaker === 'coach' || isSupportTurn(transcript[index + 1]) || mentionsSelfHarm(turn.text)
        ? []
        : checkTurn(dependencies, turn, index, options),
    ),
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
  const spokenTurns = turns.filter(({ isSpoken }) => isSpoken);
  const timings = spokenTurns.flatMap(({ timing }) => timing ?? []);
  return computeFluency(measureTurns(dependencies, spokenTurns), timings, countErrors(spokenTurns)) ?? null;
}
