import type { SkillAttempt } from '@coach/contract';
import type { EventDraft } from '@coach/domain';
import type { Dependencies } from '../../dependencies';
import { recordEvents } from '../progress/service';
import { runCharged } from '../quota/reservations';
import { findAttempt, upsertAttempt } from './queries';

/** Charges one skill task and stores the attempt with its events. A repeated id returns the stored attempt. */
export async function chargeAndSaveAttempt(
  dependencies: Dependencies,
  userId: string,
  id: string,
  createAttempt: () => Promise<{ attempt: SkillAttempt; mistakeDrafts?: EventDraft[] }>,
): Promise<SkillAttempt> {
  const storedAttempt = await findAttempt(dependencies.database, userId, id);
  if (storedAttempt) return storedAttempt;

  const key = { userId, kind: 'skillTasks', idempotencyKey: id } as const;
  const result = await runCharged(
    dependencies,
    key,
    createAttempt,
    async (transaction, { attempt, mistakeDrafts = [] }) => {
      const now = dependencies.clock.now();
      const activity: EventDraft = {
        type: 'activityFinished',
        kind: 'skill',
        contentId: attempt.taskId,
        score: attempt.score ?? undefined,
      };
      await recordEvents(transaction, userId, [...mistakeDrafts, activity], { now, localDate: attempt.localDate });
      await upsertAttempt(transaction, userId, attempt, now);
    },
  );
  return result.attempt;
}
