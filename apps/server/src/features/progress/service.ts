import { randomUUID } from 'node:crypto';
import { applyProgressEvents, DERIVED_STATE_VERSION, EMPTY_PROGRESS, stampEvents } from '@coach/domain';
import type { EventDraft, LocalDate, Progress } from '@coach/domain';
import { lockUser } from '../../database/lockUser';
import type { Database } from '../../database/schema';
import { appendEvents } from '../sync/queries';
import { listProgressSources, upsertCheckpoint, type ProgressSource } from './queries';

/** Applying fewer events than this again costs less than writing a checkpoint. */
const MIN_CHECKPOINT_EVENT_COUNT = 50;

async function deriveProgress(database: Database, source: ProgressSource): Promise<Progress> {
  const { userId, events, sequence } = source;
  const progress = applyProgressEvents(source.progress ?? EMPTY_PROGRESS, events);
  if (events.length >= MIN_CHECKPOINT_EVENT_COUNT) {
    await upsertCheckpoint(database, userId, DERIVED_STATE_VERSION, { sequence, progress });
  }
  return progress;
}

/** Sync only appends events. They are applied here, from the last checkpoint, when a feature needs the result. */
export async function loadProgressByUserId(database: Database, userIds: string[]): Promise<Map<string, Progress>> {
  const progressByUserId = new Map<string, Progress>();
  for (const source of await listProgressSources(database, userIds, DERIVED_STATE_VERSION)) {
    progressByUserId.set(source.userId, await deriveProgress(database, source));
  }
  return progressByUserId;
}

export async function loadProgress(database: Database, userId: string): Promise<Progress> {
  return (await loadProgressByUserId(database, [userId])).get(userId) ?? EMPTY_PROGRESS;
}

/** Records what the server observed, such as a mistake in a chat message. Phones receive it at their next sync. */
export async function recordEvents(
  database: Database,
  userId: string,
  drafts: EventDraft[],
  context: { now: Date; localDate: LocalDate },
): Promise<void> {
  if (drafts.length === 0) return;
  // loadProgress can lock the checkpoint row, and every transaction must lock the users row before that one.
  await lockUser(database, userId);
  const { latestEventTime } = await loadProgress(database, userId);
  await appendEvents(database, userId, stampEvents(drafts, { ...context, latestEventTime, createId: randomUUID }));
}
