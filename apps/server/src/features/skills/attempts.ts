import { createHash } from 'node:crypto';
import type { SkillAttempt } from '@coach/contract';
import type { EventDraft } from '@coach/domain';
import type { Database } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import { recordEvents } from '../progress/service';
import { deleteCharge, type ChargeKey } from '../quota/queries';
import { chargeForResult } from '../quota/reservations';
import { findAttempt, findRevision, updateRevision, upsertAttempt } from './queries';

/** One charge covers a submission and this many edits of it. */
const FREE_REVISION_COUNT = 3;

interface MarkedAttempt {
  attempt: SkillAttempt;
  mistakeDrafts?: EventDraft[];
}

function getChargeKey(userId: string, id: string, revisionIndex: number): ChargeKey {
  return { userId, kind: 'skillTasks', idempotencyKey: `${id}:${revisionIndex}` };
}

/**
 * Charges one skill task and stores the attempt with its events. A phone repeats an id until it has shown a result:
 * with the same answer that returns the stored attempt, and with an edited answer it replaces the attempt.
 */
export async function chargeAndSaveAttempt(
  dependencies: Dependencies,
  userId: string,
  { id, answer }: { id: string; answer: unknown },
  markAttempt: () => Promise<MarkedAttempt>,
): Promise<SkillAttempt> {
  const { database, clock } = dependencies;
  const answerHash = createHash('sha256').update(JSON.stringify(answer)).digest('hex');
  const revision = await findRevision(database, userId, id);
  const storedAttempt = revision?.answerHash === answerHash && (await findAttempt(database, userId, id));
  if (storedAttempt) return storedAttempt;

  const revisionCount = revision?.revisionCount ?? 0;
  async function saveAttempt(transaction: Database, { attempt, mistakeDrafts = [] }: MarkedAttempt): Promise<void> {
    const { taskId, score, localDate } = attempt;
    const activityDraft: EventDraft = {
      type: 'activityFinished',
      kind: 'skill',
      contentId: taskId,
      score: score ?? undefined,
      attemptId: id,
    };
    // The first submission has counted the mistakes.
    const drafts = revisionCount === 0 ? [...mistakeDrafts, activityDraft] : [activityDraft];
    await recordEvents(transaction, userId, drafts, { now: clock.now(), localDate });
    await upsertAttempt(transaction, userId, attempt, clock.now());
    await updateRevision(transaction, userId, id, { answerHash, revisionCount: revisionCount + 1 });
  }

  if (revisionCount === 0 || revisionCount > FREE_REVISION_COUNT) {
    const key = getChargeKey(userId, id, revisionCount);
    return (await chargeForResult(dependencies, key, markAttempt, saveAttempt)).attempt;
  }
  const markedAttempt = await markAttempt();
  await database.transaction().execute((transaction) => saveAttempt(transaction, markedAttempt));
  return markedAttempt.attempt;
}

/**
 * Refunds the attempt's latest submission, so that the next one counts as this one did.
 * Returns true when it was the first, which is the one that recorded mistakes.
 */
export async function refundSubmission(transaction: Database, userId: string, id: string): Promise<boolean> {
  const revision = await findRevision(transaction, userId, id);
  if (!revision?.revisionCount) return false;
  const revisionIndex = revision.revisionCount - 1;
  await deleteCharge(transaction, getChargeKey(userId, id, revisionIndex));
  await updateRevision(transaction, userId, id, { ...revision, revisionCount: revisionIndex });
  return revisionIndex === 0;
}
