import { createHmac } from 'node:crypto';
import { ApiError } from '@coach/contract';
import { addMinutes } from 'date-fns/addMinutes';
import type { Dependencies, Settings } from '../../dependencies';
import { decrementCounter, getCounter, incrementCounter } from './queries';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMinutes: number;
}

/** The key is hashed so that the table holds no email address, IP address or user id. */
function getCounterKey({ secret }: Settings, limit: RateLimit, subject: string): string {
  return createHmac('sha256', secret).update(`${limit.name}:${subject}`).digest('base64url');
}

/** Returns the count in the current window, this use included. */
export function recordUse(
  { database, clock, settings }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<number> {
  const now = clock.now();
  return incrementCounter(database, getCounterKey(settings, limit, subject), now, addMinutes(now, limit.windowMinutes));
}

export async function isLimitReached(
  { database, clock, settings }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<boolean> {
  return (await getCounter(database, getCounterKey(settings, limit, subject), clock.now())) >= limit.maxCount;
}

export async function consumeRateLimit(dependencies: Dependencies, limit: RateLimit, subject: string): Promise<void> {
  if ((await recordUse(dependencies, limit, subject)) > limit.maxCount) {
    throw new ApiError('rate_limited', `${limit.name} allows ${limit.maxCount} in ${limit.windowMinutes} minutes`);
  }
}

export function refundRateLimit(
  { database, settings }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  return decrementCounter(database, getCounterKey(settings, limit, subject));
}
