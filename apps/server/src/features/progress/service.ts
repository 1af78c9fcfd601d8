import { randomUUID } from 'node:crypto';
import {
  applyProgressEvents,
  DERIVED_STATE_VERSION,
  EMPTY_PROGRESS,
  stampEvents,
  type EventDraft,
  type LocalDate,
  type Progress,
  type Table,
} from '@coach/domain';
import type { Database } from '../../database/schema';
import { createKeyedQueues } from '../../keyedQueues';
import { appendEvents, listEventPage, lockEventLog, type EventRow } from './eventQueries';
import { findCheckpoint, listRecentCheckpoints, upsertCheckpoint, type Checkpoint } from './queries';

/** Applying fewer events than this again costs less than writing a checkpoint. */
const MIN_CHECKPOINT_EVENT_COUNT = 50;
const RECENT_EVENT_LIMITS = { eventCount: MIN_CHECKPOINT_EVENT_COUNT, byteCount: 50_000 };

/** These bound a checkpoint whatever dates and content ids a phone sends: 11 years, and more than the course has. */
const MAX_DAY_COUNT = 4000;
const MAX_COMPLETION_COUNT = 2000;

const EMPTY_CHECKPOINT: Checkpoint = { sequence: 0, progress: EMPTY_PROGRESS };

function keepNewestRows<Row>(table: Table<Row>, maxCount: number): Table<Row> {
  const rowIds = Object.keys(table);
  if (rowIds.length <= maxCount) return table;
  return Object.fromEntries(rowIds.slice(-maxCount).map((rowId) => [rowId, table[rowId]]));
}

function applyEventPage(checkpoint: Checkpoint, rows: EventRow[]): Checkpoint {
  const events = rows.flatMap(({ payload }) => payload ?? []);
  const progress = applyProgressEvents(checkpoint.progress, events);
  return {
    sequence: rows.at(-1)?.sequence ?? checkpoint.sequence,
    progress: {
      ...progress,
      activityLog: keepNewestRows(progress.activityLog, MAX_DAY_COUNT),
      completions: keepNewestRows(progress.completions, MAX_COMPLETION_COUNT),
      examRecords: keepNewestRows(progress.examRecords, MAX_COMPLETION_COUNT),
      // No server feature reads these.
      ownRolePlays: {},
      snapshots: {},
      capsuleEntries: {},
      savedTexts: {},
    },
  };
}

async function advanceCheckpoint(database: Database, userId: string): Promise<Progress> {
  const storedCheckpoint = (await findCheckpoint(database, userId, DERIVED_STATE_VERSION)) ?? EMPTY_CHECKPOINT;
  let checkpoint = storedCheckpoint;
  let rows: EventRow[];
  do {
    rows = await listEventPage(database, userId, checkpoint.sequence + 1);
    checkpoint = applyEventPage(checkpoint, rows);
  } while (checkpoint.sequence < (rows[0]?.latestSequence ?? 0));

  if (checkpoint.sequence - storedCheckpoint.sequence >= MIN_CHECKPOINT_EVENT_COUNT) {
    await upsertCheckpoint(database, userId, DERIVED_STATE_VERSION, checkpoint);
  }
  return checkpoint.progress;
}

/** One call at a time for a user, so that concurrent requests do not each replay a long history. */
const getUserQueue = createKeyedQueues(1);

/** Sync only appends events. They are applied here, a page at a time from the last checkpoint. */
export function loadProgress(database: Database, userId: string): Promise<Progress> {
  // A transaction holds a connection, so it must not wait behind a queued call that needs one.
  if (database.isTransaction) return advanceCheckpoint(database, userId);
  return getUserQueue(userId).add(() => advanceCheckpoint(database, userId));
}

/** The progress of each of userIds. One statement serves all those whose checkpoint is recent. */
export async function loadProgressByUserId(database: Database, userIds: string[]): Promise<Map<string, Progress>> {
  const checkpoints = await listRecentCheckpoints(database, userIds, DERIVED_STATE_VERSION, RECENT_EVENT_LIMITS);
  const progressByUserId = new Map(
    checkpoints.map(({ userId, progress, laterEvents }) => [
      userId,
      applyProgressEvents(progress ?? EMPTY_PROGRESS, laterEvents),
    ]),
  );
  for (const userId of userIds.filter((id) => !progressByUserId.has(id))) {
    progressByUserId.set(userId, await loadProgress(database, userId));
  }
  return progressByUserId;
}

/** Records what the server observed, such as a mistake in a chat message. Phones receive it at their next sync. */
export async function recordEvents(
  database: Database,
  userId: string,
  drafts: EventDraft[],
  context: { now: Date; localDate: LocalDate },
): Promise<void> {
  if (drafts.length === 0) return;
  const { latestEventTime } = await lockEventLog(database, userId);
  await appendEvents(database, userId, stampEvents(drafts, { ...context, latestEventTime, createId: randomUUID }));
}
