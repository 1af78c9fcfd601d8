import { randomUUID } from 'node:crypto';
import { ApiError, requireFound, type LiveSession } from '@coach/contract';
import PQueue from 'p-queue';
import { lockUser } from '../../database/lockUser';
import type { Dependencies } from '../../dependencies';
import { getEntitlements } from '../quota/entitlements';
import { addUsage, findSession, markSessionLive, updateOwnedSession } from './queries';
import { Meter, type Usage } from './pipeline/meter';
import type { SessionWriter, StoredTurn } from './pipeline/storedSession';

/** Makes this connection the learner's one live connection. */
export async function claimSession(
  { database, clock }: Dependencies,
  userId: string,
  id: string,
): Promise<SessionWriter> {
  const key = { userId, id, connectionId: randomUUID() };
  const claim = await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const session = requireFound(await findSession(transaction, userId, id));
    if (session.state === 'ended' || session.report) throw new ApiError('session_ended');
    const entitlements = await getEntitlements(transaction, userId, clock.now());
    const meter = new Meter(entitlements);
    if (meter.getRemainingMs() <= 0) throw new ApiError('quota_exceeded');
    await markSessionLive(transaction, key, clock.now());
    return { session, entitlements, meter };
  });

  let savedUsage: Usage = { allowanceSeconds: 0, extraSeconds: 0 };
  let savedTurns = claim.session.turns;
  const saveQueue = new PQueue({ concurrency: 1 });

  async function writeSession(turns: StoredTurn[], state: LiveSession['state']): Promise<void> {
    const usage = claim.meter.getUsage();
    const allowanceSeconds = usage.allowanceSeconds - savedUsage.allowanceSeconds;
    const extraSeconds = usage.extraSeconds - savedUsage.extraSeconds;
    const isRefund = allowanceSeconds + extraSeconds < 0;
    const isOwner = await database.transaction().execute(async (transaction) => {
      await lockUser(transaction, userId);
      const changes = { turns: turns === savedTurns ? undefined : turns, state };
      const isUpdated = await updateOwnedSession(transaction, key, clock.now(), changes);
      if (isUpdated || isRefund) await addUsage(transaction, key, clock.now(), { allowanceSeconds, extraSeconds });
      return isUpdated;
    });
    if (isOwner || isRefund) savedUsage = usage;
    if (!isOwner) throw new ApiError('session_ended', 'Another connection has taken over');
    savedTurns = turns;
  }

  return { ...claim, saveSession: (turns, state) => saveQueue.add(() => writeSession(turns, state)) };
}
