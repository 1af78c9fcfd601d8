import { randomUUID } from 'node:crypto';
import { ApiError, requireFound, type Entitlements, type LiveSession, type Turn } from '@coach/contract';
import { lockUser } from '../../../database/lockUser';
import type { Dependencies } from '../../../dependencies';
import { getEntitlements } from '../../quota/entitlements';
import { addUsage, findSession, markSessionLive, updateOwnedSession } from '../queries';
import { Meter, type Usage } from './meter';

export interface SessionWriter {
  session: LiveSession;
  entitlements: Entitlements;
  meter: Meter;
  /** Saves the usage, and the turns and state unless another connection has taken over, in which case it throws. */
  saveSession(turns: Turn[], state: LiveSession['state']): Promise<void>;
}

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
  let previousSave = Promise.resolve();

  async function writeSession(turns: Turn[], state: LiveSession['state']): Promise<void> {
    const usage = claim.meter.getUsage();
    const isOwner = await database.transaction().execute(async (transaction) => {
      await addUsage(transaction, key, clock.now(), {
        allowanceSeconds: usage.allowanceSeconds - savedUsage.allowanceSeconds,
        extraSeconds: usage.extraSeconds - savedUsage.extraSeconds,
      });
      return updateOwnedSession(transaction, key, clock.now(), { turns, state });
    });
    savedUsage = usage;
    if (!isOwner) throw new ApiError('session_ended', 'Another connection has taken over');
  }

  return {
    ...claim,
    saveSession(turns, state) {
      const save = previousSave.then(() => writeSession(turns, state));
      previousSave = save.catch(() => undefined);
      return save;
    },
  };
}
