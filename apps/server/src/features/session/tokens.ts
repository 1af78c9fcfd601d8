import { createHash, randomBytes } from 'node:crypto';
import { ApiError } from '@coach/contract';
import { addDays } from 'date-fns/addDays';
import type { Dependencies } from '../../dependencies';
import type { Caller } from '../../http/caller';
import { insertIssuedToken, isDeletedAccountToken } from './issuedTokens';
import { findSession, insertSession, updateSessionExpiry } from './queries';

const SESSION_IDLE_DAYS = 180;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function issueToken({ database, clock }: Dependencies, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addDays(clock.now(), SESSION_IDLE_DAYS);
  await insertIssuedToken(database, hashToken(token), userId);
  await insertSession(database, { tokenHash: hashToken(token), userId, expiresAt });
  return token;
}

export async function authenticateToken({ database, clock, logger }: Dependencies, token: string): Promise<Caller> {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const session = await findSession(database, tokenHash);
  if (!session && (await isDeletedAccountToken(database, tokenHash))) throw new ApiError('account_deleted');
  if (!session || session.expiresAt <= now) throw new ApiError('unauthenticated');

  // Use extends the session, with at most one write a day. A read-only database must not fail the request.
  if (session.expiresAt < addDays(now, SESSION_IDLE_DAYS - 1)) {
    await updateSessionExpiry(database, tokenHash, addDays(now, SESSION_IDLE_DAYS)).catch((err: unknown) =>
      logger.warn({ err }, 'session not extended'),
    );
  }
  return { userId: session.userId, tokenHash };
}
