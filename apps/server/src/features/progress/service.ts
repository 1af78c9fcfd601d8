import { randomUUID } from 'node:crypto';
import { applyProgressEvents, DERIVED_STATE_VERSION, EMPTY_PROGRESS, stampEvents } from '@coach/domain';
import type { EventDraft, LocalDate, Progress } from '@coach/domain';
import type { Database } from '../../database/schema';
import { appendEvents, listEventsAfter } from '../sync/queries';
import { findCheckpoint, upsertCheckpoint } from './queries';

/** Sync only appends events. They are applied here, from the last checkpoint, when a feature needs the result. */
export async function loadProgress(database: Database, userId: string): Promise<Progress> {
  const checkpoint = (await findCheckpoint(database, userId, DERIVED_STATE_VERSION)) ?? {
    sequence: 0,
    progress: EMPTY_PROGRESS,
  };
  const rows = await listEventsAfter(database, userId, checkpoint.sequence);
  const sequence = rows.at(-1)?.sequence;
  if (sequence === undefined) return checkpoint.progress;

  const events = rows.map(({ payload }) => payload);
  const progress = applyProgressEvents(checkpoint.progress, events);
  await upsertCheckpoint(database, userId, DERIVED_STATE_VERSION, { sequence, progress });
  return progress;
}

/** Records what the server observed, such as a mistake in a chat message. Phones receive it at their next sync. */
export async function recordEvents(
  database: Database,
  userId: string,
  drafts: EventDraft[],
  context: { now: Date; localDate: LocalDate },
): Promise<void> {
  if (drafts.length === 0) return;
  const { latestEventTime } = await loadProgress(database, userId);
  await appendEvents(database, userId, stampEvents(drafts, { ...context, latestEventTime, createId: randomUUID }));
}
