import type { Entitlements, LiveSession, Turn } from '@coach/contract';
import type { RecognizedWord } from '../../../adapters/transcriber/transcriber';
import type { Meter } from './meter';

export interface StoredTurn extends Turn {
  /** The words of a spoken turn, between its pauses. They join to text. Missing in a turn of format 1. */
  segments?: RecognizedWord[][];
  /** The start offsets of the corrections that the learner has retracted as misheard. */
  retractedOffsets?: number[];
}

export interface StoredSession extends LiveSession {
  turns: StoredTurn[];
}

export interface SessionWriter {
  session: StoredSession;
  entitlements: Entitlements;
  meter: Meter;
  /** Saves the meter's usage too. Throws session_ended, and charges nothing, when another connection has taken over. */
  saveSession(turns: StoredTurn[], state: LiveSession['state']): Promise<void>;
}

/** The phone gets the whole transcript at every turn, so it is sent without the recognizer's data. */
export function toClientTurn({ speaker, text, timing, prompt }: StoredTurn): Turn {
  return { speaker, text, timing, prompt };
}
