import type { LiveReport, Retraction } from '@coach/contract';
import type { EventDraft } from '@coach/domain';
import type { Database } from '../../database/schema';
import { buildRetractionDrafts } from '../corrections/retractions';
import type { StoredSession, StoredTurn } from './pipeline/storedSession';

/**
 * The session's turns with one correction marked as misheard, and the events that remove it from the mistake counts.
 * Returns undefined when reportedTurns has no such correction of a spoken turn, as after an earlier retraction.
 */
export async function retractCorrection(
  database: Database,
  userId: string,
  { turns, localDate }: StoredSession,
  reportedTurns: LiveReport['errors'],
  { turnIndex, start }: Retraction,
): Promise<{ turns: StoredTurn[]; drafts: EventDraft[] } | undefined> {
  const turn = turns[turnIndex];
  const correction = reportedTurns
    .find((reportedTurn) => reportedTurn.turnIndex === turnIndex)
    ?.corrections.find((candidate) => candidate.start === start);
  if (!turn?.timing || !correction) return undefined;

  return {
    turns: turns.with(turnIndex, { ...turn, retractedOffsets: [...(turn.retractedOffsets ?? []), start] }),
    drafts: await buildRetractionDrafts(database, userId, localDate, turn.text, correction),
  };
}
